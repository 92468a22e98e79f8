import {createSelector} from '@reduxjs/toolkit';
import {nanoid} from 'nanoid';

import type {AppThunk, RootState} from '../../redux/store';
import {describeCode} from '../../src/api/errors';
import {getServerTime} from './clock';
import {
  getTarget,
  type Operation,
  operationQueued,
  type QueueEntry,
  selectQueue,
} from './queueSlice';
import {selectIsOnline, selectSyncFailure} from './sessionSlice';

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

export type Change = OmitFromEach<Operation, 'id' | 'updatedAt'>;

export interface WriteStatus {
  /** `unsynced` is retried automatically; `rejected` waits for the user. */
  state: 'synced' | 'syncing' | 'unsynced' | 'rejected';
  /** Why the write was rejected, in the user's words. */
  message: string | null;
  /** The argument of `writeRetried` and `writeDiscarded`. */
  target: string;
}

interface QueueOptions {
  place?: QueueEntry['place'];
  /** The `updatedAt` of the value that the user saw and replaced. */
  previousUpdatedAt?: string;
}

/**
 * Timestamps `change` and queues it. The timestamp exceeds `previousUpdatedAt` whatever the
 * clock says, so that an edit never loses to the value that it replaced.
 */
export const queueOperation =
  (change: Change, {place, previousUpdatedAt}: QueueOptions = {}): AppThunk =>
  dispatch => {
    const updatedAt = new Date(
      Math.max(
        dispatch(getServerTime()),
        previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0,
      ),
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
