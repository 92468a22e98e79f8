import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Failure} from '../../src/api/errors';
import type {Credentials} from '../devices/credentials';

/** State that lasts only as long as the process. None of it is persisted. */
export interface SessionState {
  /** The keychain's content; null until it has been read. */
  credentials: Credentials | null;
  pushToken: string | null;
  isActive: boolean;
  isNetworkConnected: boolean;
  /** Whether the last request received a response. */
  isServerReachable: boolean;
  syncFailure: Failure | null;
  isStorageFailing: boolean;
  /** Whether queued writes or saved places were corrupt at start-up. */
  hasLostData: boolean;
}

export const initialSessionState: SessionState = {
  credentials: null,
  pushToken: null,
  isActive: true,
  isNetworkConnected: true,
  isServerReachable: true,
  syncFailure: null,
  isStorageFailing: false,
  hasLostData: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: initialSessionState,
  reducers: {
    credentialsChanged(state, {payload}: PayloadAction<Credentials>) {
      state.credentials = payload;
    },
    pushTokenReceived(state, {payload}: PayloadAction<string>) {
      state.pushToken = payload;
    },
    appStateChanged(state, {payload}: PayloadAction<boolean>) {
      state.isActive = payload;
    },
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.isNetworkConnected = payload;
      state.isServerReachable &&= payload;
    },
    reachabilityChanged(state, {payload}: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    syncFinished(state, {payload}: PayloadAction<Failure | null>) {
      state.syncFailure = payload;
    },
    storageWriteFinished(
      state,
      {payload}: PayloadAction<{hasFailed: boolean}>,
    ) {
      state.isStorageFailing = payload.hasFailed;
    },
    dataLossAcknowledged(state) {
      state.hasLostData = false;
    },
  },
  selectors: {
    /** A response proves that the device is online, even if the system reports otherwise. */
    selectIsOnline: state => state.isServerReachable,
    selectIsActive: state => state.isActive,
    selectSyncFailure: state => state.syncFailure,
    selectIsStorageFailing: state => state.isStorageFailing,
    selectHasLostData: state => state.hasLostData,
  },
});

export const {
  credentialsChanged,
  pushTokenReceived,
  appStateChanged,
  networkChanged,
  reachabilityChanged,
  syncFinished,
  storageWriteFinished,
  dataLossAcknowledged,
} = sessionSlice.actions;
export const {
  selectIsOnline,
  selectIsActive,
  selectSyncFailure,
  selectIsStorageFailing,
  selectHasLostData,
} = sessionSlice.selectors;
