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

/** Shows the system prompt, unless the permission is granted or blocked. */
export const requestPermission =
  (name: PermissionName): AppThunk<Promise<PermissionStatus>> =>
  async (dispatch, _getState, {services}) => {
    const status = await services[name].requestPermission();
    dispatch(recordPermission(name, status));
    return status;
  };

/** Prompts where the system still allows it, and otherwise opens the system settings. */
export const enablePermission =
  (name: PermissionName): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    const previous = selectPermission(getState(), name);
    // Android reveals "don't ask again" only in response to a request.
    const status = await dispatch(requestPermission(name));
    if (status === 'blocked' && previous !== 'undetermined') {
      await services.links.openSettings();
    }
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
