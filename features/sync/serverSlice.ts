import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import * as z from 'zod';

import {zSyncState} from '../../src/api/generated/zod.gen';
import {batchSynced, membershipEnded, syncSetJoined} from './actions';

export const zServerState = z.object({
  /** Null until the first sync with the current sync set. */
  snapshot: zSyncState.nullable(),
  /** The server's time when it took `snapshot`, in epoch milliseconds. */
  syncedAt: z.number(),
  /** The server's time minus the device's. */
  clockOffsetMs: z.number(),
});

const initialState: z.infer<typeof zServerState> = {
  snapshot: null,
  syncedAt: 0,
  clockOffsetMs: 0,
};

/** What the server last reported. Selectors overlay the queued writes on it. */
export const serverSlice = createSlice({
  name: 'server',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(batchSynced, (state, {payload}) => ({
        snapshot: copyWithStructuralSharing(
          original(state)?.snapshot,
          payload.state,
        ),
        syncedAt: payload.serverTime,
        clockOffsetMs: payload.clockOffsetMs,
      }))
      .addMatcher(isAnyOf(syncSetJoined, membershipEnded), state => {
        state.snapshot = null;
      }),
  selectors: {
    selectSnapshot: state => state.snapshot,
    selectClockOffset: state => state.clockOffsetMs,
  },
});

export const {selectSnapshot, selectClockOffset} = serverSlice.selectors;
