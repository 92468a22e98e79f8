import {useAppSelector} from '../../redux/hooks';
import {useNow} from '../../src/hooks/useNow';
import {useServices} from '../../src/services/ServicesContext';
import {selectAlertSettings} from '../settings/preferences';
import {getQuietWindow, type QuietWindow} from './quietHours';

/** Returns the quiet-hours window that is running, or null. */
export function useQuietWindow(): QuietWindow | null {
  const {device} = useServices();
  const {preferences, timezone} = useAppSelector(selectAlertSettings);
  return getQuietWindow(
    preferences,
    timezone ?? device.getTimeZone(),
    useNow(),
  );
}
