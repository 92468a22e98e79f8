import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Coordinates} from '../../src/components/map/types';
import type {PermissionStatus} from '../../src/services/types';

export type PermissionName = 'notifications' | 'location';

/** A status is null until the system has reported it. */
export interface PermissionsState
  extends Record<PermissionName, PermissionStatus | null> {
  /** Stays in memory: it is never persisted or sent. */
  position: Coordinates | null;
}

const initialState: PermissionsState = {
  notifications: null,
  location: null,
  position: null,
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionChanged(
      state,
      {
        payload,
      }: PayloadAction<{name: PermissionName; status: PermissionStatus}>,
    ) {
      state[payload.name] = payload.status;
      if (state.location !== 'granted') {
        state.position = null;
      }
    },
    positionChanged(state, {payload}: PayloadAction<Coordinates | null>) {
      state.position = payload;
    },
  },
  selectors: {
    selectPermission: (state, name: PermissionName) => state[name],
    selectPosition: state => state.position,
  },
});

export const {permissionChanged, positionChanged} = permissionsSlice.actions;
export const {selectPermission, selectPosition} = permissionsSlice.selectors;
