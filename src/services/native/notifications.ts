import notifee, {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Platform} from 'react-native';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';

import {createEmitter} from '../emitter';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationService,
} from '../types';
import {createPermissionService} from './permissions';

const CHANNELS: Record<NotificationChannel, Omit<AndroidChannel, 'id'>> = {
  openings: {
    name: 'New places',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  headsUps: {
    name: 'Opening soon',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  digests: {
    name: 'Digests',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  quietHours: {name: 'Quiet hours', importance: AndroidImportance.LOW},
};

/** Android sets the sound per channel, so silent alerts need a channel of their own. */
const SILENT_ALERT_CHANNEL: AndroidChannel = {
  id: 'silentAlerts',
  name: 'Opening day',
  importance: AndroidImportance.LOW,
};

function getAndroidChannel({
  channel,
  isSilent,
}: LocalNotification): AndroidChannel {
  return isSilent && CHANNELS[channel].sound
    ? SILENT_ALERT_CHANNEL
    : {id: channel, ...CHANNELS[channel]};
}

/** notifee renders text as HTML on Android, where names from the map must stay text. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? escapeHtml(text).replace(/\n/g, '<br>')
    : text;
}

function getLink(notification: Notification | undefined): string | null {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
}

async function showNotification(notification: LocalNotification) {
  const {id, isSilent, link, timeoutMs} = notification;
  const channel = getAndroidChannel(notification);
  const body = formatText(notification.body);
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    id,
    title: formatText(notification.title),
    body,
    data: {link},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: body},
      // notifee rejects this key if it is present and undefined.
      ...(timeoutMs && {timeoutAfter: Math.ceil(timeoutMs)}),
    },
    ios: isSilent ? {} : {sound: 'default'},
  });
}

/** Call this from the entry module: notifee needs its background handler at start-up. */
export function createNotificationService(): NotificationService {
  const presses = createEmitter<string>();

  async function handleEvent({type, detail}: Event) {
    const link = getLink(detail.notification);
    if (type === EventType.PRESS && link) {
      presses.emit(link);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createPermissionService({
      name: 'notifications',
      check: async () => (await checkNotifications()).status,
      request: async () =>
        (await requestNotifications(['alert', 'sound'])).status,
    }),
    show: showNotification,
    cancel: id => notifee.cancelNotification(id),
    onPress: presses.subscribe,
    getInitialLink: async () =>
      getLink((await notifee.getInitialNotification())?.notification),
  };
}
