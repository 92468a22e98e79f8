import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';

import type {ErrorCode} from '../../src/api/generated';
import {
  zErrorCode,
  zPlaceView,
  zSyncRequest,
} from '../../src/api/generated/zod.gen';
import {batchSynced, membershipEnded, syncSetJoined} from './actions';

export const zQueueEntry = z.object({
  operation: zSyncRequest.shape.operations.unwrap().element,
  /** Names the place of a hide or report after it has left the feed. */
  place: zPlaceView.pick({name: true, category: true}).optional(),
  /** A rejected entry stays in the queue until the user retries or discards it. */
  rejection: zErrorCode.optional(),
  /** The server time, in epoch milliseconds, until which a rate limit defers the entry. */
  retryAt: z.number().optional(),
});

export type QueueEntry = z.infer<typeof zQueueEntry>;
export type Operation = QueueEntry['operation'];

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** An operation before it is queued. */
export type Change = OmitFromEach<Operation, 'id' | 'updatedAt'>;

export const PREFERENCES_TARGET = 'preferences';

export function getAreaTarget(areaId: string): string {
  return `area:${areaId}`;
}

/** Returns the key of the value that `operation` writes. */
export function getTarget(operation: Change): string {
  if ('areaId' in operation) {
    return getAreaTarget(operation.areaId);
  }
  return 'eventId' in operation
    ? `${operation.type}:${operation.eventId}`
    : PREFERENCES_TARGET;
}

function isSuperseded(earlier: Operation, later: Operation): boolean {
  // An update needs its create, and cannot replace it: the create may have been applied.
  const isPrerequisite =
    earlier.type === 'createArea' && later.type === 'updateArea';
  return getTarget(earlier) === getTarget(later) && !isPrerequisite;
}

/** The writes that the server has not acknowledged, oldest first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as QueueEntry[],
  reducers: {
    operationQueued: (queue, {payload}: PayloadAction<QueueEntry>) => [
      ...queue.filter(
        entry => !isSuperseded(entry.operation, payload.operation),
      ),
      payload,
    ],
    operationRejected(
      queue,
      {payload}: PayloadAction<{operationId: string; code: ErrorCode}>,
    ) {
      const entry = queue.find(
        ({operation}) => operation.id === payload.operationId,
      );
      if (entry) {
        entry.rejection = payload.code;
      }
    },
    writeRetried(queue, {payload: target}: PayloadAction<string>) {
      for (const entry of queue) {
        if (getTarget(entry.operation) === target) {
          delete entry.rejection;
          delete entry.retryAt;
        }
      }
    },
    writeDiscarded: (queue, {payload: target}: PayloadAction<string>) =>
      queue.filter(entry => getTarget(entry.operation) !== target),
  },
  extraReducers: builder =>
    builder
      .addCase(batchSynced, (queue, {payload}) =>
        queue.flatMap(entry => {
          const {id} = entry.operation;
          const rejection = payload.rejections.find(
            ({operationId}) => operationId === id,
          );
          if (!rejection) {
            return payload.operationIds.includes(id) ? [] : entry;
          }
          const {code, retryAfterSeconds} = rejection;
          return retryAfterSeconds === null
            ? {...entry, rejection: code}
            : {
                ...entry,
                retryAt: payload.serverTime + retryAfterSeconds * 1000,
              };
        }),
      )
      .addMatcher(isAnyOf(syncSetJoined, membershipEnded), () => []),
  selectors: {selectQueue: queue => queue},
});

export const {
  operationQueued,
  operationRejected,
  writeRetried,
  writeDiscarded,
} = queueSlice.actions;
export const {selectQueue} = queueSlice.selectors;
