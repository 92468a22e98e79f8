import {nanoid} from 'nanoid';

import {FREE_PLAN_STATUS} from '../features/plans/planStatus';
import {DEFAULT_PREFERENCES} from '../features/settings/preferences';
import type {Change, QueueEntry} from '../features/sync/queueSlice';
import type {
  AlertPreferences,
  AlertSettingsView,
  AreaFields,
  AreaView,
  DeviceView,
  FeedItem,
  PlaceView,
  Plan,
  PlanStatus,
  PushSummary,
  SyncResponse,
  SyncState,
} from '../src/api/generated';

/** The time of the test clock: a Wednesday. */
export const NOW = '2027-03-10T12:00:00.000Z';
export const SYNC_CODE = '7K4M9QXD2HTB';
export const DEVICE_TOKEN = 'device-token'.padEnd(43, '0');

/** Pads `name` to the 21 characters of an id. */
export function buildId(name: string): string {
  return name.padEnd(21, '_');
}

export const HOME_ID = buildId('home');

export function getTimeBefore({days = 0, hours = 0, minutes = 0}): string {
  const offsetMs = ((days * 24 + hours) * 60 + minutes) * 60_000;
  return new Date(Date.parse(NOW) - offsetMs).toISOString();
}

export function buildAreaFields(fields?: Partial<AreaFields>): AreaFields {
  return {
    name: 'Home',
    lat: 52.5268,
    lon: 13.3962,
    radiusM: 500,
    categories: ['cafe'],
    ...fields,
  };
}

export function buildArea(fields?: Partial<AreaView>): AreaView {
  return {
    id: HOME_ID,
    ...buildAreaFields(),
    createdAt: getTimeBefore({days: 30}),
    updatedAt: getTimeBefore({days: 30}),
    paused: false,
    watchStatus: {
      placeCount: 143,
      lastCheckedAt: getTimeBefore({minutes: 1}),
      isDelayed: false,
    },
    recentOpeningCount: 0,
    ...fields,
  };
}

export function buildPlace(fields?: Partial<PlaceView>): PlaceView {
  return {
    id: 'node/1',
    name: 'Kiln',
    category: 'cafe',
    lat: 52.529,
    lon: 13.3962,
    addressText: 'Auguststraße 21',
    openingDate: null,
    openingDatePrecision: null,
    firstSeenAt: NOW,
    tags: {amenity: 'cafe'},
    ...fields,
  };
}

export function buildFeedItem({
  eventId = 1,
  place,
  ...fields
}: Partial<Omit<FeedItem, 'place'>> & {
  place?: Partial<PlaceView>;
} = {}): FeedItem {
  return {
    eventId,
    state: 'open',
    debutAt: NOW,
    formerName: null,
    place: buildPlace({id: `node/${eventId}`, ...place}),
    areas: [{areaId: HOME_ID, distanceM: 240}],
    ...fields,
  };
}

/** Returns the events `count` down to 1, newest first and a minute apart. */
export function buildFeedItems(count: number): FeedItem[] {
  return Array.from({length: count}, (_, index) =>
    buildFeedItem({
      eventId: count - index,
      debutAt: getTimeBefore({minutes: index}),
      place: {name: `Cafe ${count - index}`},
    }),
  );
}

export function buildPlanStatus(
  plan: Plan = 'free',
  fields?: Partial<PlanStatus>,
): PlanStatus {
  return {
    ...FREE_PLAN_STATUS,
    ...(plan !== 'free' && {
      plan,
      areaLimit: plan === 'pro' ? 10 : 25,
      expiresAt: '2027-04-10T12:00:00.000Z',
      willRenew: true,
    }),
    ...fields,
  };
}

export function buildAlertSettings(
  preferences?: Partial<AlertPreferences>,
  fields?: Partial<AlertSettingsView>,
): AlertSettingsView {
  return {
    preferences: {...DEFAULT_PREFERENCES, ...preferences},
    effectiveMode: 'monthly',
    timezone: 'UTC',
    nextDigestAt: '2027-04-01T09:00:00.000Z',
    updatedAt: getTimeBefore({days: 30}),
    ...fields,
  };
}

export function buildDevice(fields?: Partial<DeviceView>): DeviceView {
  return {
    id: 'device-1',
    platform: 'ios',
    label: 'iPhone',
    lastSeenAt: NOW,
    ...fields,
  };
}

export function buildSyncState(fields?: Partial<SyncState>): SyncState {
  return {
    syncSetId: 'set-1',
    deviceId: 'device-1',
    planStatus: buildPlanStatus(),
    areas: [],
    alertSettings: buildAlertSettings(),
    devices: [buildDevice()],
    placeFlags: [],
    ...fields,
  };
}

export function buildSyncResponse(
  state?: Partial<SyncState>,
  fields?: Partial<SyncResponse>,
): SyncResponse {
  return {
    serverTime: NOW,
    syncCode: SYNC_CODE,
    rejections: [],
    state: buildSyncState(state),
    ...fields,
  };
}

export function buildPush(fields?: Partial<PushSummary>): PushSummary {
  return {
    id: 'push-1',
    kind: 'opening',
    title: 'Kiln just opened',
    body: 'Cafe · 240 m from Home',
    eventId: 1,
    isSilent: false,
    placeCount: 1,
    sentAt: NOW,
    ...fields,
  };
}

export function buildQueueEntry(
  change: Change,
  fields?: Partial<QueueEntry>,
): QueueEntry {
  return {operation: {...change, id: nanoid(), updatedAt: NOW}, ...fields};
}
