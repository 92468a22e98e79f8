import type {AppThunk} from '../../redux/store';
import {getFailure} from '../../src/api/errors';
import {endMembership} from '../devices/membership';
import {refreshFeed} from '../openings/feed';
import {feedInvalidated} from '../openings/feedSlice';
import {refreshPosition} from '../permissions/permissions';
import {flushQueue} from './batches';
import {syncFinished} from './sessionSlice';

const flushQueueOrEndMembership =
  (): AppThunk<Promise<void>> => async dispatch => {
    try {
      await dispatch(flushQueue());
    } catch (error) {
      const {code} = getFailure(error);
      if (code !== 'device_removed' && code !== 'sync_set_deleted') {
        throw error;
      }
      await dispatch(endMembership(code));
      await dispatch(flushQueue());
    }
  };

/** Exchanges the queue for the server's state. Resolves to whether that succeeded. */
export const syncState =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {syncTasks}) =>
    syncTasks.coalesce('syncState', async () => {
      const failure = await dispatch(flushQueueOrEndMembership()).then(
        () => null,
        getFailure,
      );
      dispatch(syncFinished(failure));
      return failure === null;
    });

/** Syncs the state and then, if it is stale, the feed. Resolves to whether both succeeded. */
export const synchronize = (): AppThunk<Promise<boolean>> => async dispatch =>
  (await dispatch(syncState())) && dispatch(refreshFeed());

/** Refetches everything, as pull to refresh and Retry do. */
export const refreshAll = (): AppThunk<Promise<boolean>> => dispatch => {
  dispatch(feedInvalidated());
  dispatch(refreshPosition());
  return dispatch(synchronize());
};
