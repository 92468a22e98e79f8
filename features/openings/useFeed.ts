import {useCallback, useEffect, useMemo, useState} from 'react';

import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/store';
import type {Failure} from '../../src/api/errors';
import {selectIsOnline, selectSyncFailure} from '../sync/sessionSlice';
import {refreshAll} from '../sync/synchronize';
import {
  type FeedFilter,
  filterEntries,
  type PlaceEntry,
  selectFeedEntries,
  selectSavedEntries,
} from './entries';
import {loadMoreFeed} from './feed';
import {selectFeed} from './feedSlice';

/** A list shorter than this may not scroll, and so would never ask for the next page. */
const MIN_ENTRY_COUNT = 10;
const OFFLINE_FAILURE: Failure = {code: 'offline', retryAfterSeconds: null};

export interface Feed {
  entries: PlaceEntry[];
  /** Nothing can be shown yet, and a request may still bring entries. */
  isLoading: boolean;
  /** Why `entries` may be outdated. The code is `offline` without a connection. */
  failure: Failure | null;
  /** When the feed was last current, in epoch milliseconds; null if it never loaded. */
  updatedAt: number | null;
  /** True only during a refresh that the user started. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreFailure: Failure | null;
  loadMore(): void;
}

function selectFeedFailure(state: RootState): Failure | null {
  return selectIsOnline(state)
    ? selectSyncFailure(state) ?? selectFeed(state).refreshFailure
    : OFFLINE_FAILURE;
}

/** Filters the cached feed, and loads further pages while too few entries match. */
export function useFeed({areaId, category, isSaved}: FeedFilter = {}): Feed {
  const dispatch = useAppDispatch();
  const feed = useAppSelector(selectFeed);
  const failure = useAppSelector(selectFeedFailure);
  const allEntries = useAppSelector(
    isSaved ? selectSavedEntries : selectFeedEntries,
  );
  const entries = useMemo(
    () => filterEntries(allEntries, {areaId, category}),
    [allEntries, areaId, category],
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(refreshAll());
    setIsRefreshing(false);
  }, [dispatch]);

  const hasMore = !isSaved && (feed.isTailStored || feed.nextCursor !== null);
  const loadMore = useCallback(() => {
    if (hasMore) {
      dispatch(loadMoreFeed());
    }
  }, [dispatch, hasMore]);

  const {isLoadingMore, loadMoreFailure, updatedAt} = feed;
  const needsMore =
    hasMore && !loadMoreFailure && entries.length < MIN_ENTRY_COUNT;
  useEffect(() => {
    if (needsMore && !isLoadingMore) {
      loadMore();
    }
  }, [needsMore, isLoadingMore, loadMore, feed.nextCursor]);

  const awaitsFirstPage = !isSaved && updatedAt === null && !failure;
  return {
    entries,
    isLoading: entries.length === 0 && (awaitsFirstPage || needsMore),
    failure,
    updatedAt,
    isRefreshing,
    refresh,
    hasMore,
    isLoadingMore,
    loadMoreFailure,
    loadMore,
  };
}
