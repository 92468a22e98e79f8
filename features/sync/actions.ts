import {createAction} from '@reduxjs/toolkit';
import * as z from 'zod';

import type {Rejection, SyncState} from '../../src/api/generated';

export const zMembershipEndReason = z.enum([
  'device_removed',
  'sync_set_deleted',
  // Storage came from a backup, which excludes the keychain.
  'credentials_missing',
]);

export type MembershipEndReason = z.infer<typeof zMembershipEndReason>;

/** The server processed `operationIds`, and all but the `rejections` took effect. */
export const batchSynced = createAction<{
  state: SyncState;
  operationIds: string[];
  rejections: Rejection[];
  serverTime: number;
  clockOffsetMs: number;
}>('sync/batchSynced');

/** The device joined another sync set, so the previous set's data is void. */
export const syncSetJoined = createAction('sync/syncSetJoined');

/** The sync set's data is cleared. The payload is null if the user asked for it on this device. */
export const membershipEnded = createAction<MembershipEndReason | null>(
  'sync/membershipEnded',
);

/** Asks the scheduler to sync now, and to retry if that fails. */
export const syncRequested = createAction('sync/syncRequested');
