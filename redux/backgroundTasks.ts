import {startPushReceiver} from '../features/alerts/pushReceiver';
import {startQuietHoursNotification} from '../features/alerts/quietHoursNotification';
import {startPermissionUpdates} from '../features/permissions/permissions';
import {startEntitlementUpdates} from '../features/plans/purchases';
import {startLiveUpdates} from '../features/sync/liveUpdates';
import {startSyncScheduler} from '../features/sync/scheduler';
import {appStateChanged, networkChanged} from '../features/sync/sessionSlice';
import type {Unsubscribe} from '../src/services/types';
import {combineSubscriptions} from './listeners';
import type {AppThunk} from './store';

/** Starts everything that runs without user input, and returns the function that stops it. */
export const startBackgroundTasks =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _getState, {services}) =>
    combineSubscriptions(
      services.network.onChange(isConnected =>
        dispatch(networkChanged(isConnected)),
      ),
      services.appState.onChange(isActive =>
        dispatch(appStateChanged(isActive)),
      ),
      dispatch(startSyncScheduler()),
      dispatch(startLiveUpdates()),
      dispatch(startPushReceiver()),
      dispatch(startPermissionUpdates()),
      dispatch(startEntitlementUpdates()),
      dispatch(startQuietHoursNotification()),
    );
