import {persistState} from '../../redux/persistence';
import type {AppThunk} from '../../redux/store';
import {getFailure} from '../../src/api/errors';
import type {
  DeviceRegistration,
  LiveCredentials,
} from '../../src/api/generated';
import {zMembership} from '../../src/api/generated/zod.gen';
import {type ApiRequest, buildAuthHeaders} from '../../src/api/request';
import {
  type MembershipEndReason,
  membershipEnded,
  syncSetJoined,
} from '../sync/actions';
import {sendRequest} from '../sync/requests';
import {
  loadCredentials,
  resetCredentials,
  saveCredentials,
  selectMembership,
} from './credentials';

/**
 * Joins the set of `syncCode`. Without a code, the server returns the set that the device
 * token already belongs to, or creates one. Runs inside `syncTasks`.
 */
export const registerDevice =
  (syncCode?: string): AppThunk<Promise<LiveCredentials>> =>
  async (dispatch, _getState, {services: {device}}) => {
    const {deviceToken, membership: previous} = await dispatch(
      loadCredentials(),
    );
    const postRegistration = (timezone: string) => {
      const {platform, label} = device;
      return dispatch(
        sendRequest({
          method: 'POST',
          url: syncCode ? '/sync-set/devices' : '/sync-sets',
          headers: buildAuthHeaders({syncCode, deviceToken}),
          data: {platform, label, timezone} satisfies DeviceRegistration,
          schema: zMembership,
        }),
      );
    };
    const membership = await postRegistration(device.getTimeZone()).catch(
      error => {
        // Android reports a manually set offset as `GMT+01:00`, which is not an IANA name.
        if (getFailure(error).code !== 'invalid_request') {
          throw error;
        }
        return postRegistration('UTC');
      },
    );
    if (previous && previous.syncSetId !== membership.syncSetId) {
      // Storage is cleared first, so that the old queue can never reach the new set.
      dispatch(syncSetJoined());
      await dispatch(persistState());
    }
    await dispatch(
      saveCredentials({deviceToken, membership, isJoining: false}),
    );
    return {syncCode: membership.syncCode, deviceToken};
  };

/** Creates the set on first contact, or settles an interrupted join. Runs inside `syncTasks`. */
export const ensureMembership =
  (): AppThunk<Promise<LiveCredentials>> => async (dispatch, getState) => {
    await dispatch(loadCredentials());
    return selectMembership(getState()) ?? dispatch(registerDevice());
  };

/** Clears the user's data and forgets the credentials. Runs inside `syncTasks`. */
export const endMembership =
  (reason: MembershipEndReason | null): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(membershipEnded(reason));
    await dispatch(persistState());
    await dispatch(resetCredentials());
  };

/** Sends `request` with the device's credentials. Must not run inside `syncTasks`. */
export const sendMemberRequest =
  <Body>(request: ApiRequest<Body>): AppThunk<Promise<Body>> =>
  async (dispatch, getState, {syncTasks}) => {
    const credentials =
      selectMembership(getState()) ??
      (await syncTasks.coalesce('ensureMembership', () =>
        dispatch(ensureMembership()),
      ));
    const headers = {...request.headers, ...buildAuthHeaders(credentials)};
    return dispatch(sendRequest({...request, headers}));
  };
