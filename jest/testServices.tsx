import type {AxiosInstance} from 'axios';
import {Platform, TextInput} from 'react-native';

import type {LiveMessage, PushPayload} from '../src/api/generated';
import {createEmitter} from '../src/services/emitter';
import type {
  BillingService,
  Entitlement,
  LiveConnection,
  NotificationService,
  PermissionStatus,
  Services,
  TimePickerProps,
} from '../src/services/types';
import {NOW} from './builders';
import {createMemoryStorage} from './memoryStorage';

export const USER_POSITION = {lat: 52.531987, lon: 13.401654};

/** `fireEvent.changeText(screen.getByTestId('time-picker'), '08:30')` picks a time. */
function TimePicker({label, value, onConfirm, onCancel}: TimePickerProps) {
  return (
    <TextInput
      testID="time-picker"
      aria-label={label}
      value={value}
      onChangeText={onConfirm}
      onBlur={onCancel}
    />
  );
}

function createPermissionMocks(status: PermissionStatus | null) {
  return {
    getPermission: jest.fn(async () => status ?? 'undetermined'),
    requestPermission: jest.fn(
      async (): Promise<PermissionStatus> =>
        status === 'blocked' ? status : 'granted',
    ),
  };
}

/** Returns services whose methods are mocks, and the emitters that play the system's part. */
export function createTestServices(
  http: AxiosInstance,
  permissions: Record<'notifications' | 'location', PermissionStatus | null>,
) {
  const events = {
    live: createEmitter<LiveMessage>(),
    push: createEmitter<PushPayload>(),
    entitlement: createEmitter<Entitlement>(),
    notificationPress: createEmitter<string>(),
    network: createEmitter<boolean>(),
    appState: createEmitter<boolean>(),
  };
  const live: LiveConnection = {
    open: jest.fn(() => jest.fn()),
    onMessage: events.live.subscribe,
  };
  const billing: BillingService = {
    getPlans: jest.fn(async () => [
      {planId: 'pro' as const, price: '€2.99'},
      {planId: 'premium' as const, price: '€5.99'},
    ]),
    buy: jest.fn(async planId => ({receipt: `${planId}-receipt`})),
    restore: jest.fn(async () => []),
    onEntitlement: events.entitlement.subscribe,
  };
  const notifications: NotificationService = {
    ...createPermissionMocks(permissions.notifications),
    show: jest.fn(async () => {}),
    cancel: jest.fn(async () => {}),
    onPress: events.notificationPress.subscribe,
    getInitialLink: jest.fn(async () => null),
  };
  const services = {
    http,
    live: jest.mocked(live),
    push: {
      register: jest.fn(async () => 'push-token'),
      onMessage: events.push.subscribe,
    },
    billing: jest.mocked(billing),
    notifications: jest.mocked(notifications),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: {onChange: events.network.subscribe},
    appState: {onChange: events.appState.subscribe},
    location: {
      ...createPermissionMocks(permissions.location),
      getPosition: jest.fn(async () => USER_POSITION),
    },
    clipboard: {copyText: jest.fn()},
    share: {shareText: jest.fn(async (_message: string) => {})},
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      openSettings: jest.fn(async () => {}),
    },
    clock: {now: jest.fn(() => Date.parse(NOW))},
    device: {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      label: 'iPhone',
      getLocale: jest.fn(() => 'en-GB'),
      getTimeZone: jest.fn(() => 'UTC'),
      uses24HourClock: jest.fn(() => true),
    },
    Map: null as Services['Map'],
    TimePicker,
  } satisfies Services;
  return {services, events};
}
