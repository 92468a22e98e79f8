import {isAnyOf} from '@reduxjs/toolkit';

import {
  combineSubscriptions,
  subscribeToActions,
  subscribeToChanges,
} from '../../redux/listeners';
import type {AppThunk, RootState} from '../../redux/store';
import type {Topic} from '../../src/api/generated';
import type {Unsubscribe} from '../../src/services/types';
import {loadFeedTail} from '../openings/feed';
import {feedInvalidated} from '../openings/feedSlice';
import {membershipEnded, syncRequested, syncSetJoined} from './actions';
import {api} from './api';
import {getBackoffMs} from './backoff';
import {operationQueued, writeRetried} from './queueSlice';
import {selectSnapshot} from './serverSlice';
import {
  pushTokenReceived,
  selectIsActive,
  selectSyncFailure,
} from './sessionSlice';
import {synchronize} from './synchronize';

/** Keeps "checked 1 min ago" true, and resends the operations that a rate limit deferred. */
const SYNC_INTERVAL_MS = 60_000;

const invalidatePlaces = (): AppThunk => dispatch => {
  dispatch(feedInvalidated());
  dispatch(api.util.invalidateTags(['Places']));
};

/** Marks the data of `topics` as stale and requests a sync. */
export const invalidateTopics =
  (topics: readonly Topic[] = ['state', 'feed', 'pushes']): AppThunk =>
  dispatch => {
    if (topics.includes('feed')) {
      dispatch(invalidatePlaces());
    }
    if (topics.includes('pushes')) {
      dispatch(api.util.invalidateTags(['Pushes']));
    }
    dispatch(syncRequested());
  };

/** Changes whenever the places inside the areas may have changed. */
function selectAreaRevision(state: RootState): string | undefined {
  return selectSnapshot(state)
    ?.areas.map(area => [area.id, area.updatedAt, area.watchStatus.placeCount])
    .join();
}

/** Syncs now, after each write, on reconnection, on return to the foreground, and on a timer. */
export const startSyncScheduler =
  (): AppThunk<Unsubscribe> => (dispatch, getState) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let latestRunId = 0;

    async function runSync() {
      clearTimeout(timer);
      const runId = ++latestRunId;
      const hasSucceeded = await dispatch(synchronize());
      if (runId !== latestRunId) {
        return;
      }
      failureCount = hasSucceeded ? 0 : failureCount + 1;
      const retryAfterSeconds =
        selectSyncFailure(getState())?.retryAfterSeconds ?? 0;
      if (!hasSucceeded) {
        const delayMs = getBackoffMs(failureCount);
        timer = setTimeout(
          runSync,
          Math.max(delayMs, retryAfterSeconds * 1000),
        );
      } else if (selectIsActive(getState())) {
        timer = setTimeout(runSync, SYNC_INTERVAL_MS);
      }
    }

    const stop = combineSubscriptions(
      () => {
        latestRunId++;
        clearTimeout(timer);
      },
      dispatch(
        subscribeToActions(
          isAnyOf(
            syncRequested,
            operationQueued,
            writeRetried,
            pushTokenReceived,
          ),
          runSync,
        ),
      ),
      dispatch(
        subscribeToActions(
          (_action, {session}, {session: previous}) =>
            (session.isActive && !previous.isActive) ||
            (session.isNetworkConnected && !previous.isNetworkConnected),
          () => dispatch(invalidateTopics()),
        ),
      ),
      dispatch(
        subscribeToActions(isAnyOf(syncSetJoined, membershipEnded), () =>
          dispatch(api.util.resetApiState()),
        ),
      ),
      dispatch(
        subscribeToChanges(selectAreaRevision, () =>
          dispatch(invalidatePlaces()),
        ),
      ),
    );
    dispatch(loadFeedTail());
    runSync();
    return stop;
  };
