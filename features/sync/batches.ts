import type {AppThunk} from '../../redux/store';
import {getFailure} from '../../src/api/errors';
import {zSyncResponse} from '../../src/api/generated/zod.gen';
import {buildAuthHeaders} from '../../src/api/request';
import {saveSyncCode} from '../devices/credentials';
import {ensureMembership} from '../devices/membership';
import {batchSynced} from './actions';
import {getServerTime} from './clock';
import {
  getTarget,
  type Operation,
  operationRejected,
  type QueueEntry,
  selectQueue,
} from './queueSlice';
import {sendRequest} from './requests';

/** Fifty reports with the longest notes stay below the server's 256 KiB body limit. */
const MAX_BATCH_SIZE = 50;

/** Returns the due operations. Each waits for the earlier operation on its target. */
function getNextBatch(queue: QueueEntry[], now: number): Operation[] {
  const seenTargets = new Set<string>();
  const batch = [];
  for (const {operation, rejection, retryAt = now} of queue) {
    const target = getTarget(operation);
    if (!seenTargets.has(target) && !rejection && retryAt <= now) {
      batch.push(operation);
    }
    seenTargets.add(target);
  }
  return batch.slice(0, MAX_BATCH_SIZE);
}

const postBatch =
  (operations: Operation[], timezone?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    const headers = buildAuthHeaders(await dispatch(ensureMembership()));
    const {pushToken} = getState().session;
    const sentAt = services.clock.now();
    const response = await dispatch(
      sendRequest({
        method: 'POST',
        url: '/sync',
        headers,
        data: {operations, timezone, pushToken},
        schema: zSyncResponse,
      }),
    );
    const serverTime = Date.parse(response.serverTime);
    const midpoint = Math.round((sentAt + services.clock.now()) / 2);
    dispatch(
      batchSynced({
        state: response.state,
        operationIds: operations.map(operation => operation.id),
        rejections: response.rejections,
        serverTime,
        clockOffsetMs: serverTime - midpoint,
      }),
    );
    await dispatch(saveSyncCode(response.syncCode));
  };

/**
 * Posts `operations`. The server refuses a request as a whole if any part of it is
 * malformed, so a refused request is bisected until the cause stands alone.
 */
const sendBatch =
  (operations: Operation[], timezone?: string): AppThunk<Promise<void>> =>
  async dispatch => {
    try {
      await dispatch(postBatch(operations, timezone));
    } catch (error) {
      const {code} = getFailure(error);
      if (code !== 'invalid_request' && code !== 'body_too_large') {
        throw error;
      }
      if (timezone) {
        await dispatch(sendBatch(operations));
      } else if (operations.length > 1) {
        const middle = Math.ceil(operations.length / 2);
        await dispatch(sendBatch(operations.slice(0, middle)));
        await dispatch(sendBatch(operations.slice(middle)));
      } else if (operations.length === 1) {
        // An accepted empty batch proves that the operation was the cause.
        await dispatch(postBatch([]));
        dispatch(operationRejected({operationId: operations[0].id, code}));
      } else {
        throw error;
      }
    }
  };

/** Sends every due operation and fetches the server's state, even with an empty queue. */
export const flushQueue =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    // Recovering an interrupted join discards the queue, so it precedes reading it.
    await dispatch(ensureMembership());
    const readBatch = () =>
      getNextBatch(selectQueue(getState()), dispatch(getServerTime()));
    let batch = readBatch();
    do {
      await dispatch(sendBatch(batch, services.device.getTimeZone()));
      batch = readBatch();
    } while (batch.length > 0);
  };
