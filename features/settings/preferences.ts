import {createSelector} from '@reduxjs/toolkit';

import type {AppThunk} from '../../redux/store';
import type {AlertPreferences, DeliveryMode} from '../../src/api/generated';
import {selectPlanStatus} from '../plans/planStatus';
import {PREFERENCES_TARGET, selectQueue} from '../sync/queueSlice';
import {selectSnapshot} from '../sync/serverSlice';
import {
  getWriteStatus,
  queueOperation,
  selectIsSyncFailing,
  type WriteStatus,
} from '../sync/writes';

/** The server's defaults, for a first launch with no network. */
export const DEFAULT_PREFERENCES: AlertPreferences = {
  mode: 'realtime',
  digestTime: '09:00',
  preopening: true,
  quietEnabled: false,
  quietStart: '22:00',
  quietEnd: '07:00',
};

export interface AlertSettings {
  preferences: AlertPreferences;
  effectiveMode: DeliveryMode;
  /** Null until the first sync. */
  timezone: string | null;
  /** Null in real-time mode, and while an unsynced change may have moved it. */
  nextDigestAt: string | null;
  write: WriteStatus;
}

export const selectAlertSettings = createSelector(
  [selectSnapshot, selectQueue, selectPlanStatus, selectIsSyncFailing],
  (snapshot, queue, {plan}, isSyncFailing): AlertSettings => {
    const stored = snapshot?.alertSettings;
    const queued = queue
      .map(entry => entry.operation)
      .find(operation => operation.type === 'updatePreferences');
    const preferences = (queued ?? stored)?.preferences ?? DEFAULT_PREFERENCES;
    const write = getWriteStatus(queue, PREFERENCES_TARGET, isSyncFailing);
    const isDigestTimeKnown = !queued || write.state === 'syncing';
    return {
      preferences,
      effectiveMode: plan === 'free' ? 'monthly' : preferences.mode,
      timezone: stored?.timezone ?? null,
      nextDigestAt: (isDigestTimeKnown && stored?.nextDigestAt) || null,
      write,
    };
  },
);

/** Applies `changes`, or changes nothing and returns the message that says why. */
export const updatePreferences =
  (changes: Partial<AlertPreferences>): AppThunk<string | null> =>
  (dispatch, getState) => {
    const current = selectAlertSettings(getState());
    const preferences = {...current.preferences, ...changes};
    if (preferences.quietStart === preferences.quietEnd) {
      return 'Quiet hours need different start and end times.';
    }
    dispatch(queueOperation({type: 'updatePreferences', preferences}));
    return null;
  };
