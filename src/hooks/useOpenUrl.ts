import {useToast} from '../components/Toast';
import {useServices} from '../services/ServicesContext';

/** Returns a function that opens `url` in another app, and shows a toast if none can. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const {links} = useServices();
  const showToast = useToast();
  return url =>
    links.openUrl(url).catch(() =>
      showToast({
        message: 'No app on this phone can open that.',
        isError: true,
      }),
    );
}
