import {createSelector} from '@reduxjs/toolkit';
import {nanoid} from 'nanoid';

import type {AppThunk, RootState} from '../../redux/store';
import {describeCode} from '../../src/api/errors';
import {getServerTime} from './clock';
import {
  type Change,
  getTarget,
  operationQueued,
  type QueueEntry,
  selectQueue,
} from './queueSlice';
import {selectIsOnline, selectSyncFailure} from './sessionSlice';

export interface WriteStatus {
  /** `unsynced` is retried automatically; `rejected` waits for the user. */
  state: 'synced' | 'syncing' | 'unsynced' | 'rejected';
  /** Why the write was rejected, in the user's words. */
  message: string | null;
  /** The argument of `writeRetried` and `writeDiscarded`. */
  target: string;
}

/**
 * Timestamps `change` and queues it. Whatever the clock says, the timestamp is no earlier than
 * the last sync or a queued write of the same target, so an edit never loses to a value that
 * the user saw. The server resolves a tie in favour of the later arrival.
 */
export const queueOperation =
  (change: Change, place?: QueueEntry['place']): AppThunk =>
  (dispatch, getState) => {
    const {server, queue} = getState();
    const queuedTimes = queue
      .filter(entry => getTarget(entry.operation) === getTarget(change))
      .map(entry => Date.parse(entry.operation.updatedAt));
    const updatedAt = new Date(
      Math.max(dispatch(getServerTime()), server.syncedAt, ...queuedTimes),
    ).toISOString();
    const operation = {...change, id: nanoid(), updatedAt};
    dispatch(operationQueued({operation, place}));
  };

export function selectIsSyncFailing(state: RootState): boolean {
  return !selectIsOnline(state) || selectSyncFailure(state) !== null;
}

export function getWriteStatus(
  queue: QueueEntry[],
  target: string,
  isSyncFailing: boolean,
): WriteStatus {
  const entry = queue.find(({operation}) => getTarget(operation) === target);
  if (!entry) {
    return {state: 'synced', message: null, target};
  }
  if (entry.rejection) {
    return {state: 'rejected', message: describeCode(entry.rejection), target};
  }
  const isDelayed = isSyncFailing || entry.retryAt !== undefined;
  return {state: isDelayed ? 'unsynced' : 'syncing', message: null, target};
}

export interface RejectedPlaceWrite {
  type: 'hide' | 'unhide' | 'report';
  place: NonNullable<QueueEntry['place']>;
  message: string;
  target: string;
}

/** Rejected hides and reports. Areas and preferences carry their own `WriteStatus`. */
export const selectRejectedPlaceWrites = createSelector([selectQueue], queue =>
  queue.flatMap(({operation, place, rejection}): RejectedPlaceWrite[] => {
    if (!rejection || !place) {
      return [];
    }
    const type =
      operation.type !== 'setPlaceHidden'
        ? 'report'
        : operation.hidden
        ? 'hide'
        : 'unhide';
    const message = describeCode(rejection);
    return [{type, place, message, target: getTarget(operation)}];
  }),
);
