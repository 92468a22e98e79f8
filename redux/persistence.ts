import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {
  FEED_PAGE_SIZE,
  type FeedState,
  initialFeedState,
} from '../features/openings/feedSlice';
import {
  initialSessionState,
  storageWriteFinished,
} from '../features/sync/sessionSlice';
import type {KeyValueStorage} from '../src/services/types';
import {
  readRecord,
  type RecordName,
  type Records,
  writeRecord,
} from './records';
import type {AppThunk, RootState} from './store';

const selectFeedHead = createSelector(
  [(state: RootState) => state.feed],
  ({items, nextCursor, updatedAt, isTailStored}: FeedState) => ({
    items: items.slice(0, FEED_PAGE_SIZE),
    nextCursor,
    updatedAt,
    isTailStored: isTailStored || items.length > FEED_PAGE_SIZE,
  }),
);

/**
 * Returns the records to store, in write order. The server's state precedes the queue, so
 * that an acknowledged write is in at least one of the two if the app dies between them.
 */
export function selectRecords(state: RootState): Partial<Records> {
  const {server, queue, purchases, savedPlaces, local, feed} = state;
  return {
    server,
    queue,
    purchases,
    savedPlaces,
    local,
    ...(!feed.isTailStored && {feedTail: feed.items.slice(FEED_PAGE_SIZE)}),
    feedHead: selectFeedHead(state),
  };
}

/** Reads everything but the feed's tail, so that start-up time is independent of its size. */
export async function readStoredState(
  storage: KeyValueStorage,
): Promise<Partial<RootState>> {
  const [server, queue, purchases, savedPlaces, local, feedHead] =
    await Promise.all([
      readRecord(storage, 'server'),
      readRecord(storage, 'queue'),
      readRecord(storage, 'purchases'),
      readRecord(storage, 'savedPlaces'),
      readRecord(storage, 'local'),
      readRecord(storage, 'feedHead'),
    ]);
  const hasLostData = [queue, savedPlaces].some(
    ({data, isCorrupt}) => isCorrupt || data?.some(element => !element),
  );
  return {
    server: server.data,
    queue: queue.data?.filter(entry => entry !== null),
    purchases: purchases.data,
    savedPlaces: savedPlaces.data?.filter(place => place !== null),
    local: local.data,
    feed: {...initialFeedState, ...feedHead.data},
    session: {...initialSessionState, hasLostData},
  };
}

/** Writes the records that changed. A failure is shown, and the next call tries again. */
export const persistState =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {services, storageTasks, writtenRecords}) =>
    storageTasks.coalesce('persistState', async () => {
      const records = selectRecords(getState());
      let hasFailed = false;
      for (const name of Object.keys(records) as RecordName[]) {
        const data = records[name]!;
        if (!shallowEqual(data, writtenRecords.get(name))) {
          try {
            await writeRecord(services.storage, name, data);
            writtenRecords.set(name, data);
          } catch {
            hasFailed = true;
          }
        }
      }
      if (hasFailed !== getState().session.isStorageFailing) {
        dispatch(storageWriteFinished({hasFailed}));
      }
    });
