import {combineSubscriptions, subscribeToActions} from '../../redux/listeners';
import type {AppThunk} from '../../redux/store';
import type {PushKind, PushPayload} from '../../src/api/generated';
import type {NotificationChannel, Unsubscribe} from '../../src/services/types';
import {pushSeen} from '../settings/localSlice';
import {invalidateTopics} from '../sync/scheduler';
import {pushTokenReceived, syncFinished} from '../sync/sessionSlice';

const CHANNELS: Record<PushKind, NotificationChannel> = {
  opening: 'openings',
  heads_up: 'headsUps',
  digest: 'digests',
  test: 'openings',
};

function getLink({id, kind, eventId}: PushPayload): string {
  if (kind === 'test') {
    return 'awning://alerts';
  }
  return eventId === null || kind === 'digest'
    ? `awning://alerts/${encodeURIComponent(id)}`
    : `awning://places/${eventId}`;
}

/** Shows `push` unless it was shown before: the server delivers at least once. */
const receivePush =
  (push: PushPayload): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    if (getState().local.seenPushIds.includes(push.id)) {
      return;
    }
    dispatch(pushSeen(push.id));
    dispatch(invalidateTopics());
    const {id, title, body, isSilent} = push;
    const channel = CHANNELS[push.kind];
    await services.notifications.show({
      id,
      title,
      body,
      isSilent,
      channel,
      link: getLink(push),
    });
  };

const registerForPush =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    // A vendor's registration needs the network. It is tried again after each sync.
    const token = await services.push.register().catch(() => null);
    if (token) {
      dispatch(pushTokenReceived(token));
    }
  };

export const startPushReceiver =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _getState, {services}) => {
    dispatch(registerForPush());
    return combineSubscriptions(
      services.push.onMessage(push => dispatch(receivePush(push))),
      dispatch(
        subscribeToActions(
          (action, {session}) =>
            syncFinished.match(action) && session.pushToken === null,
          () => dispatch(registerForPush()),
        ),
      ),
    );
  };
