import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';

import type {Failure} from '../../src/api/errors';
import type {FeedPage} from '../../src/api/generated';
import {zFeedPage} from '../../src/api/generated/zod.gen';
import {batchSynced, membershipEnded, syncSetJoined} from '../sync/actions';

export const FEED_PAGE_SIZE = 50;

/** The first page, which is stored apart from the tail and read at start-up. */
export const zFeedHead = zFeedPage.extend({
  /** When the items were last known to be current; null if they were never fetched. */
  updatedAt: z.number().nullable(),
  /** Whether storage holds further items that are not in `items`. */
  isTailStored: z.boolean(),
});

export interface FeedState extends z.infer<typeof zFeedHead> {
  /** Whether the server's feed may have changed since the last refresh began. */
  isStale: boolean;
  isLoadingMore: boolean;
  refreshFailure: Failure | null;
  loadMoreFailure: Failure | null;
}

export const initialFeedState: FeedState = {
  items: [],
  nextCursor: null,
  updatedAt: null,
  isTailStored: false,
  isStale: true,
  isLoadingMore: false,
  refreshFailure: null,
  loadMoreFailure: null,
};

export const feedSlice = createSlice({
  name: 'feed',
  initialState: initialFeedState,
  reducers: {
    feedInvalidated(state) {
      state.isStale = true;
    },
    feedItemsReplaced(state, {payload}: PayloadAction<FeedPage>) {
      state.items = payload.items;
      state.nextCursor = payload.nextCursor;
      state.isTailStored = false;
    },
    refreshStarted(state) {
      state.isStale = false;
    },
    refreshSucceeded(state, {payload}: PayloadAction<number>) {
      state.updatedAt = payload;
      state.refreshFailure = null;
      state.loadMoreFailure = null;
    },
    refreshFailed(state, {payload}: PayloadAction<Failure>) {
      state.isStale = true;
      state.refreshFailure = payload;
    },
    loadMoreStarted(state) {
      state.isLoadingMore = true;
      state.loadMoreFailure = null;
    },
    loadMoreFinished(state, {payload}: PayloadAction<Failure | null>) {
      state.isLoadingMore = false;
      state.loadMoreFailure = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(batchSynced, (state, {payload}) => {
        if (!state.isStale && !state.refreshFailure && state.updatedAt) {
          state.updatedAt = payload.serverTime;
        }
      })
      .addMatcher(
        isAnyOf(syncSetJoined, membershipEnded),
        () => initialFeedState,
      ),
  selectors: {selectFeed: state => state},
});

export const {
  feedInvalidated,
  feedItemsReplaced,
  refreshStarted,
  refreshSucceeded,
  refreshFailed,
  loadMoreStarted,
  loadMoreFinished,
} = feedSlice.actions;
export const {selectFeed} = feedSlice.selectors;
