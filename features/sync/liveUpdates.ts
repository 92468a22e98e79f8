import {combineSubscriptions, subscribeToChanges} from '../../redux/listeners';
import type {AppThunk, RootState} from '../../redux/store';
import type {Unsubscribe} from '../../src/services/types';
import {selectMembership} from '../devices/credentials';
import {feedInvalidated} from '../openings/feedSlice';
import {syncRequested} from './actions';
import {getBackoffMs} from './backoff';
import {invalidateTopics} from './scheduler';
import {selectIsActive} from './sessionSlice';

/** Identifies the connection to hold, or is null while there should be none. */
function selectConnectionKey(state: RootState): string | null {
  const {credentials, isNetworkConnected} = state.session;
  const membership = selectMembership(state);
  return membership && isNetworkConnected
    ? `${credentials?.membership?.syncSetId}:${membership.deviceToken}`
    : null;
}

/** Holds the WebSocket open, and refetches whatever the server reports as changed. */
export const startLiveUpdates =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, {services}) => {
    let closeSocket: (() => void) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    function closeConnection() {
      clearTimeout(timer);
      closeSocket?.();
      closeSocket = undefined;
    }

    function openConnection() {
      closeConnection();
      const membership = selectMembership(getState());
      if (membership && selectConnectionKey(getState())) {
        closeSocket = services.live.open(membership, handleClose);
      }
    }

    function handleClose(reason: string) {
      closeSocket = undefined;
      timer = setTimeout(openConnection, getBackoffMs(++failureCount));
      // Without the socket, the periodic sync refetches the feed.
      dispatch(feedInvalidated());
      // The sync reveals at once whether the device was removed or the server is down.
      if (reason || failureCount === 1) {
        dispatch(syncRequested());
      }
    }

    openConnection();
    return combineSubscriptions(
      closeConnection,
      services.live.onMessage(message => {
        if (message.type === 'ready') {
          failureCount = 0;
          dispatch(invalidateTopics());
        } else if (message.type === 'changed') {
          dispatch(invalidateTopics(message.topics));
        }
      }),
      dispatch(subscribeToChanges(selectConnectionKey, openConnection)),
      dispatch(
        // A socket can die unnoticed while the system suspends the app.
        subscribeToChanges(selectIsActive, () => {
          if (selectIsActive(getState())) {
            openConnection();
          }
        }),
      ),
    );
  };
