import {combineSubscriptions, subscribeToActions} from '../../redux/listeners';
import type {AppThunk} from '../../redux/store';
import type {Unsubscribe} from '../../src/services/types';
import {formatLocalTime} from '../../src/utils/dates';
import {selectPermission} from '../permissions/permissionsSlice';
import {quietWindowNotified} from '../settings/localSlice';
import {selectAlertSettings} from '../settings/preferences';
import {getServerTime} from '../sync/clock';
import {selectIsActive} from '../sync/sessionSlice';
import {getQuietWindow} from './quietHours';

const NOTIFICATION_ID = 'quiet-hours';

/** Posts "Quiet until 07:00" once per window while the app is open, and clears it at the end. */
export const startQuietHoursNotification =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, {services: {device, notifications}}) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateNotification() {
      const state = getState();
      const {preferences, timezone} = selectAlertSettings(state);
      const quietWindow = getQuietWindow(
        preferences,
        timezone ?? device.getTimeZone(),
        dispatch(getServerTime()),
      );
      const notifiedId = state.local.notifiedQuietWindowId;
      clearTimeout(timer);
      if (!quietWindow) {
        if (notifiedId !== null) {
          dispatch(quietWindowNotified(null));
          notifications.cancel(NOTIFICATION_ID);
        }
        return;
      }
      timer = setTimeout(updateNotification, quietWindow.remainingMs);
      const canNotify =
        selectIsActive(state) &&
        selectPermission(state, 'notifications') === 'granted';
      if (canNotify && quietWindow.id !== notifiedId) {
        dispatch(quietWindowNotified(quietWindow.id));
        const end = formatLocalTime(quietWindow.end, device.uses24HourClock());
        notifications.show({
          id: NOTIFICATION_ID,
          channel: 'quietHours',
          title: `Quiet until ${end}`,
          body: 'Alerts wait until then. Your feed stays up to date.',
          isSilent: true,
          link: 'awning://feed',
          timeoutMs: quietWindow.remainingMs,
        });
      }
    }

    updateNotification();
    return combineSubscriptions(
      () => clearTimeout(timer),
      dispatch(
        subscribeToActions(
          (_action, state, previous) =>
            state.server !== previous.server ||
            state.queue !== previous.queue ||
            state.permissions !== previous.permissions ||
            selectIsActive(state) !== selectIsActive(previous),
          updateNotification,
        ),
      ),
    );
  };
