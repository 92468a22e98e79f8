import {subscribeToChanges} from '../../redux/listeners';
import type {AppThunk} from '../../redux/store';
import type {Coordinates} from '../../src/components/map/types';
import type {PermissionStatus, Unsubscribe} from '../../src/services/types';
import {selectIsActive} from '../sync/sessionSlice';
import {
  permissionChanged,
  type PermissionName,
  positionChanged,
  selectPermission,
} from './permissionsSlice';

/** Never prompts. Resolves to null without permission or a position fix. */
export const refreshPosition =
  (): AppThunk<Promise<Coordinates | null>> =>
  async (dispatch, getState, {services}) => {
    if (selectPermission(getState(), 'location') !== 'granted') {
      return null;
    }
    const position = await services.location.getPosition().catch(() => null);
    dispatch(positionChanged(position));
    return position;
  };

const recordPermission =
  (name: PermissionName, status: PermissionStatus): AppThunk =>
  dispatch => {
    dispatch(permissionChanged({name, status}));
    if (name === 'location') {
      dispatch(refreshPosition());
    }
  };

/**
 * Prompts where the system allows it, and opens the system settings for a permission that was
 * already blocked. A refusal of the prompt never opens them.
 */
export const enablePermission =
  (name: PermissionName): AppThunk<Promise<PermissionStatus>> =>
  async (dispatch, getState, {services}) => {
    const wasBlocked = selectPermission(getState(), name) === 'blocked';
    // Android reveals only in response to a request that it would prompt again.
    const status = await services[name].requestPermission();
    dispatch(recordPermission(name, status));
    if (wasBlocked && status === 'blocked') {
      await services.links.openSettings();
    }
    return status;
  };

/** Reads the permissions now and on each return from the system settings or another app. */
export const startPermissionUpdates =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, {services}) => {
    function refreshPermissions() {
      if (selectIsActive(getState())) {
        (['notifications', 'location'] as const).forEach(async name =>
          dispatch(
            recordPermission(name, await services[name].getPermission()),
          ),
        );
      }
    }
    refreshPermissions();
    return dispatch(subscribeToChanges(selectIsActive, refreshPermissions));
  };
