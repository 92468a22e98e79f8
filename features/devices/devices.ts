import {createSelector} from '@reduxjs/toolkit';
import * as z from 'zod';

import type {AppThunk, RootState} from '../../redux/store';
import {ApiError, getFailure} from '../../src/api/errors';
import type {SyncSetSummary} from '../../src/api/generated';
import {zSyncSetSummary} from '../../src/api/generated/zod.gen';
import {buildAuthHeaders} from '../../src/api/request';
import {syncRequested} from '../sync/actions';
import {sendRequest} from '../sync/requests';
import {selectSnapshot} from '../sync/serverSlice';
import {syncState} from '../sync/synchronize';
import {
  loadCredentials,
  saveCredentials,
  selectMembership,
} from './credentials';
import {
  endMembership,
  ensureMembership,
  registerDevice,
  sendMemberRequest,
} from './membership';
import {isValidSyncCode} from './syncCode';

/** Null until the server has issued a code. */
export function selectSyncCode(state: RootState): string | null {
  return selectMembership(state)?.syncCode ?? null;
}

/** The linked devices, this one first. */
export const selectDevices = createSelector([selectSnapshot], snapshot =>
  (snapshot?.devices ?? [])
    .map(device => ({...device, isCurrent: device.id === snapshot?.deviceId}))
    .sort((left, right) => Number(right.isCurrent) - Number(left.isCurrent)),
);

/** Validates the normalized `syncCode` and changes nothing. */
export const fetchSyncSetSummary =
  (syncCode: string): AppThunk<Promise<SyncSetSummary>> =>
  async dispatch => {
    // A header cannot carry arbitrary text.
    if (!isValidSyncCode(syncCode)) {
      throw new ApiError('invalid_credentials');
    }
    return dispatch(
      sendRequest({
        url: '/sync-set/summary',
        headers: buildAuthHeaders({syncCode}),
        schema: zSyncSetSummary,
      }),
    );
  };

/** Replaces this device's areas and queued writes with the set of the normalized `syncCode`. */
export const joinSyncSet =
  (syncCode: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {syncTasks}) => {
    try {
      await syncTasks.run(async () => {
        // After a lost reply, only a known previous set shows whether the join took place.
        await dispatch(ensureMembership());
        const credentials = await dispatch(loadCredentials());
        await dispatch(saveCredentials({...credentials, isJoining: true}));
        await dispatch(registerDevice(syncCode));
      });
      await dispatch(syncState());
    } finally {
      dispatch(syncRequested());
    }
  };

/** Revokes another device. The sync that follows brings the set's new code. */
export const removeDevice =
  (deviceId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(
      sendMemberRequest({
        method: 'DELETE',
        url: `/sync-set/devices/${encodeURIComponent(deviceId)}`,
        schema: z.unknown(),
      }),
    );
    await dispatch(syncState());
  };

/** Deletes the sync set on the server, for every device, and then clears this device. */
export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {syncTasks}) => {
    await syncTasks.run(async () => {
      const headers = buildAuthHeaders(await dispatch(ensureMembership()));
      await dispatch(
        sendRequest({
          method: 'DELETE',
          url: '/sync-set',
          headers,
          schema: z.unknown(),
        }),
      ).catch(error => {
        // An earlier attempt succeeded and its reply was lost.
        if (getFailure(error).code !== 'sync_set_deleted') {
          throw error;
        }
      });
      await dispatch(endMembership(null));
    });
    dispatch(syncRequested());
  };
