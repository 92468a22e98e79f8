import {useToast} from '../../components/Toast';
import {useServices} from '../../services/ServicesContext';

/** Returns a function that hands a URL to another app, and says so if none accepts it. */
export function useOpenUrl(): (url: string) => void {
  const {links} = useServices();
  const showToast = useToast();
  return url =>
    links
      .openUrl(url)
      .catch(() =>
        showToast({
          message: 'No app on this phone can open that.',
          isError: true,
        }),
      );
}
