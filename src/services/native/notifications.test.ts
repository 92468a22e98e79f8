import notifee, {AndroidImportance, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {Platform} from 'react-native';
import {requestNotifications} from 'react-native-permissions';

import {createNotificationService} from './notifications';

const NOTIFICATION = {
  id: 'push-1',
  channel: 'openings',
  title: 'Kiln just opened',
  body: 'Cafe, 240 m from Home',
  isSilent: false,
  link: 'awning://places/7',
};
const DISPLAYED = {data: {link: 'awning://places/7'}};

async function showNotification(overrides = {}) {
  await createNotificationService().show({...NOTIFICATION, ...overrides});
  return {
    channel: notifee.createChannel.mock.lastCall[0],
    displayed: notifee.displayNotification.mock.lastCall[0],
  };
}

test.each([{}, {isSilent: true}, {channel: 'quietHours', timeoutMs: 1500.5}])(
  "passes notifee's validation with %j",
  async overrides => {
    const {displayed} = await showNotification(overrides);

    expect(validateNotification(displayed).id).toBe('push-1');
  },
);

test.each(['openings', 'headsUps', 'digests'])(
  'creates and uses the %s channel',
  async channelId => {
    const {channel, displayed} = await showNotification({channel: channelId});

    expect(channel.id).toBe(channelId);
    expect(displayed.android.channelId).toBe(channelId);
  },
);

test('a silent alert makes no sound on either platform', async () => {
  const {channel, displayed} = await showNotification({isSilent: true});

  expect(channel.importance).toBe(AndroidImportance.LOW);
  expect(displayed.ios.sound).toBeUndefined();
});

test('markup in a name is shown as text', async () => {
  const {displayed} = await showNotification({title: '<b>Salt & Co</b>'});

  expect(displayed.title).toBe(
    Platform.select({
      ios: '<b>Salt & Co</b>',
      android: '&lt;b&gt;Salt &amp; Co&lt;/b&gt;',
    }),
  );
});

test('rejects if the notification cannot be displayed', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('refused'));

  await expect(showNotification()).rejects.toThrow('refused');
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('%s', method => {
  async function emitEvent(type) {
    const handler = jest.fn();
    createNotificationService().onPress(handler);
    const [observer] = notifee[method].mock.lastCall;
    await observer({type, detail: {notification: DISPLAYED}});
    return handler;
  }

  test('reports the link of a press', async () => {
    const handler = await emitEvent(EventType.PRESS);

    expect(handler).toHaveBeenCalledWith('awning://places/7');
  });

  test('ignores a dismissal', async () => {
    expect(await emitEvent(EventType.DISMISSED)).not.toHaveBeenCalled();
  });
});

test.each([
  [{notification: DISPLAYED}, 'awning://places/7'],
  [null, null],
])('initial notification %j gives the link %s', async (initial, expected) => {
  notifee.getInitialNotification.mockResolvedValueOnce(initial);

  expect(await createNotificationService().getInitialLink()).toBe(expected);
});

test('reports a blocked permission request', async () => {
  requestNotifications.mockResolvedValueOnce({status: 'blocked'});

  expect(await createNotificationService().requestPermission()).toBe('blocked');
});
