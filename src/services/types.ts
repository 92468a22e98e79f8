import type {AxiosInstance} from 'axios';
import type {ComponentType} from 'react';

import type {
  LiveCredentials,
  LiveMessage,
  Plan,
  Platform,
  PushPayload,
} from '../api/generated';
import type {Coordinates, MapComponent} from '../components/map/types';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus =
  | 'undetermined'
  | 'granted'
  | 'denied'
  | 'blocked';

export interface PermissionService {
  /** Reads the status without prompting. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** The receiving half of push. The server's `PushService` has `send`. */
export interface PushService {
  /** Returns the token under which the server reaches this installation. */
  register(): Promise<string>;
  onMessage(handler: (payload: PushPayload) => void): Unsubscribe;
}

export type PaidPlan = Exclude<Plan, 'free'>;

export interface PlanOffer {
  planId: PaidPlan;
  /** The monthly price as the store formats it, such as `€2.99`. */
  price: string;
}

/** A proof of purchase. Only the server decides which plan it grants. */
export interface Entitlement {
  receipt: string;
}

/** Methods reject with a `BillingError`. */
export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  buy(planId: PaidPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement[]>;
  /** Reports renewals, cancellations and purchases completed outside `buy`. */
  onEntitlement(handler: (entitlement: Entitlement) => void): Unsubscribe;
}

export type NotificationChannel =
  | 'openings'
  | 'headsUps'
  | 'digests'
  | 'quietHours';

export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  isSilent: boolean;
  /** The `awning://` URL that a press opens. */
  link: string;
  /** Removes the notification after this time, where the platform can. */
  timeoutMs?: number;
}

export interface NotificationService extends PermissionService {
  /** Replaces a displayed notification that has the same `id`. */
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Calls `handler` with the `link` of each notification pressed while the app runs. */
  onPress(handler: (link: string) => void): Unsubscribe;
  /** Returns the `link` of the notification whose press started the app. */
  getInitialLink(): Promise<string | null>;
}

/** `getItem` resolves to null only for an absent key, and rejects for an unreadable one. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `handler` with the current status and after each change. */
  onChange(handler: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateService {
  /** Calls `handler` when the app enters or leaves the foreground. */
  onChange(handler: (isActive: boolean) => void): Unsubscribe;
}

export interface LocationService extends PermissionService {
  /** Rejects without permission or a position fix. */
  getPosition(): Promise<Coordinates>;
}

export interface ClipboardService {
  copyText(text: string): void;
}

export interface ShareService {
  /** Resolves when the user shares or dismisses the sheet. */
  shareText(message: string): Promise<void>;
}

export interface LinkService {
  /** Rejects if no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Clock {
  /** Returns the device's time in epoch milliseconds. Screens call `useNow` instead. */
  now(): number;
}

/** The user can change the last three values while the app runs. */
export interface DeviceService {
  platform: Platform;
  /** The name in the list of linked devices, 1 to 60 characters. */
  label: string;
  /** Returns a BCP 47 tag. */
  getLocale(): string;
  /** Returns an IANA name. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface LiveConnection {
  /**
   * Opens the socket and returns the function that closes it. `onClose` receives the
   * server's reason, and is called only if the server or the network ends the connection.
   */
  open(
    credentials: LiveCredentials,
    onClose: (reason: string) => void,
  ): () => void;
  onMessage(handler: (message: LiveMessage) => void): Unsubscribe;
}

/** The picker is displayed for as long as it is mounted. Times are `HH:mm`. */
export interface TimePickerProps {
  label: string;
  value: string;
  is24Hour: boolean;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Everything outside the JavaScript runtime. Each entry point supplies its own. */
export interface Services {
  /** `createHttpClient(apiUrl)`. */
  http: AxiosInstance;
  /** `createLiveConnection(apiUrl)`. */
  live: LiveConnection;
  push: PushService;
  billing: BillingService;
  notifications: NotificationService;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  network: NetworkService;
  appState: AppStateService;
  location: LocationService;
  clipboard: ClipboardService;
  share: ShareService;
  links: LinkService;
  clock: Clock;
  device: DeviceService;
  /** Null in a build without a Maps key. */
  Map: MapComponent | null;
  TimePicker: ComponentType<TimePickerProps>;
}
