import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import {readRecord} from '../../redux/records';
import type {AppThunk, RootState} from '../../redux/store';
import {getFailure} from '../../src/api/errors';
import type {FeedItem, FeedPage} from '../../src/api/generated';
import {zFeedPage} from '../../src/api/generated/zod.gen';
import {sendMemberRequest} from '../devices/membership';
import {getServerTime} from '../sync/clock';
import {selectSnapshot} from '../sync/serverSlice';
import {
  FEED_PAGE_SIZE,
  feedItemsReplaced,
  loadMoreFinished,
  loadMoreStarted,
  refreshFailed,
  refreshStarted,
  refreshSucceeded,
  selectFeed,
} from './feedSlice';

const NEXT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 200;
/** Lets the first cards render before the tail's parsing occupies the thread. */
const TAIL_DELAY_MS = 500;

function selectSyncSetId(state: RootState): string | undefined {
  return selectSnapshot(state)?.syncSetId;
}

/** Appends the `older` items that follow the last of `newer` and are not among them. */
function appendOlderItems(newer: FeedItem[], older: FeedItem[]): FeedItem[] {
  const eventIds = new Set(newer.map(item => item.eventId));
  const boundary = newer.length
    ? Date.parse(newer[newer.length - 1].debutAt)
    : Infinity;
  return newer.concat(
    older.filter(
      item =>
        !eventIds.has(item.eventId) && Date.parse(item.debutAt) <= boundary,
    ),
  );
}

/** Resolves to null if the device changed its sync set during the request. */
const fetchPage =
  (cursor: string | null, limit: number): AppThunk<Promise<FeedPage | null>> =>
  async (dispatch, getState) => {
    const syncSetId = selectSyncSetId(getState());
    const page = await dispatch(
      sendMemberRequest({
        url: '/feed',
        params: {cursor, limit},
        schema: zFeedPage,
      }),
    );
    if (syncSetId !== selectSyncSetId(getState())) {
      return null;
    }
    // An unchanged item keeps its identity, so its card does not render again.
    const cached = new Map(
      selectFeed(getState()).items.map(item => [item.eventId, item]),
    );
    const items = page.items.map(item =>
      copyWithStructuralSharing(cached.get(item.eventId), item),
    );
    return {...page, items};
  };

/** Reads the stored items after the first page. Runs inside `feedTasks`. */
const readTail =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    if (!selectFeed(getState()).isTailStored) {
      return;
    }
    await new Promise<void>(resolve => setTimeout(resolve, TAIL_DELAY_MS));
    const tail = await readRecord(services.storage, 'feedTail').then(
      record => record.data,
      () => undefined,
    );
    const {items, nextCursor, isTailStored} = selectFeed(getState());
    if (isTailStored) {
      dispatch(
        feedItemsReplaced({
          items: appendOlderItems(items, tail ?? []),
          // Without the tail the cursor would skip items. The next refresh supplies one.
          nextCursor: tail ? nextCursor : null,
        }),
      );
    }
  };

export const loadFeedTail =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, {feedTasks}) =>
    feedTasks.run(() => dispatch(readTail()));

/** Refetches as many items as are cached, because any of them may have changed or left. */
const replaceItems =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const cached = selectFeed(getState());
    // A feed that was loaded to its end stays so.
    const targetCount =
      cached.items.length + (cached.nextCursor ? 0 : FEED_PAGE_SIZE);
    let items: FeedItem[] = [];
    let cursor: string | null = null;
    for (;;) {
      const limit = Math.min(targetCount - items.length, MAX_PAGE_SIZE);
      const page: FeedPage | null = await dispatch(
        fetchPage(cursor, Math.max(limit, FEED_PAGE_SIZE)),
      );
      if (!page) {
        return;
      }
      const isFirstPage = cursor === null;
      items = appendOlderItems(items, page.items);
      cursor = page.nextCursor;
      if (cursor === null || items.length >= targetCount) {
        dispatch(feedItemsReplaced({items, nextCursor: cursor}));
        dispatch(refreshSucceeded(dispatch(getServerTime())));
        return;
      }
      if (isFirstPage) {
        // New cards appear without waiting for the remaining pages.
        dispatch(
          feedItemsReplaced({
            items: appendOlderItems(items, cached.items),
            nextCursor: cached.nextCursor,
          }),
        );
      }
    }
  };

/** Refreshes the feed if it is stale. Resolves to false if that failed. */
export const refreshFeed =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, getState, {feedTasks}) =>
    feedTasks.coalesce('refreshFeed', async () => {
      await dispatch(readTail());
      if (!selectFeed(getState()).isStale) {
        return true;
      }
      dispatch(refreshStarted());
      try {
        await dispatch(replaceItems());
        return true;
      } catch (error) {
        dispatch(refreshFailed(getFailure(error)));
        return false;
      }
    });

const appendNextPage =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const {items, nextCursor, isTailStored} = selectFeed(getState());
    if (isTailStored) {
      return dispatch(readTail());
    }
    const page =
      nextCursor && (await dispatch(fetchPage(nextCursor, NEXT_PAGE_SIZE)));
    if (page) {
      dispatch(
        feedItemsReplaced({
          ...page,
          items: appendOlderItems(items, page.items),
        }),
      );
    }
  };

export const loadMoreFeed =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {feedTasks}) => {
    const {nextCursor, isTailStored, isLoadingMore} = selectFeed(getState());
    if (isLoadingMore || !(nextCursor || isTailStored)) {
      return;
    }
    dispatch(loadMoreStarted());
    const failure = await feedTasks
      .run(() => dispatch(appendNextPage()))
      .then(() => null, getFailure);
    dispatch(loadMoreFinished(failure));
  };
