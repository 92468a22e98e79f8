import axios from 'axios';
import fc from 'fast-check';

import type {DevServerClient} from '../dev/devServerClient';
import {deleteArea, saveArea, selectAreas} from '../features/areas/areas';
import {selectMembership} from '../features/devices/credentials';
import {joinSyncSet} from '../features/devices/devices';
import {
  reportPlace,
  selectPlaceFlags,
  setPlaceHidden,
} from '../features/openings/placeFlags';
import {
  selectAlertSettings,
  updatePreferences,
} from '../features/settings/preferences';
import {getTarget, writeDiscarded} from '../features/sync/queueSlice';
import {refreshAll} from '../features/sync/synchronize';
import {buildAreaFields} from '../jest/builders';
import type {FeedItem, SyncResponse} from '../src/api/generated';
import {buildAuthHeaders} from '../src/api/request';
import {expect, test} from './support/fixtures';
import {FAULTS, HeadlessDevice} from './support/HeadlessDevice';

const DAY_MS = 86_400_000;
const SEEDS = [1, 2, 3, 4, 5, 6];
const STEP_COUNT = 60;

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'delete',
    'preferences',
    'hide',
    'unhide',
    'report',
    'sync',
    'sync',
    'sync',
    'sync',
    'replay',
    'skew',
    'restart',
  ),
  index: fc.nat(9),
  fault: fc.constantFrom(...FAULTS),
  skewMs: fc.integer({min: -3 * DAY_MS, max: 3 * DAY_MS}),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

/** The name that each device last gave an area, or null if it last deleted the area. */
type LastWrites = Map<string, Map<HeadlessDevice, string | null>>;

async function createLinkedDevices(server: DevServerClient) {
  const devices = [0, 1].map(() => new HeadlessDevice(server.apiUrl));
  await devices[0].synchronize();
  await server.setPlan('premium');
  await server.addArea({name: 'Home'});
  await server.addPlace();
  await server.addPlace({bearingDegrees: 180});
  await devices[1].store.dispatch(joinSyncSet(devices[0].getSyncCode()));
  for (const {store} of devices) {
    await store.dispatch(refreshAll());
  }
  return devices;
}

async function applyStep(
  device: HeadlessDevice,
  {action, index, fault, skewMs}: Step,
  {
    name,
    items,
    lastWrites,
  }: {name: string; items: FeedItem[]; lastWrites: LastWrites},
) {
  const {dispatch, getState} = device.store;
  const areas = selectAreas(getState());
  const area = areas.at(index % areas.length);
  const {eventId, place} = items[index % items.length];
  const recordWrite = (areaId: string, value: string | null) =>
    lastWrites.set(areaId, new Map(lastWrites.get(areaId)).set(device, value));

  switch (action) {
    case 'create':
    case 'edit': {
      const fields = buildAreaFields({name, radiusM: 400 + index * 50});
      const areaId = action === 'edit' ? area?.id : undefined;
      return recordWrite(dispatch(saveArea(fields, areaId)), name);
    }
    case 'delete':
      if (area) {
        dispatch(deleteArea(area.id));
        recordWrite(area.id, null);
      }
      return;
    case 'preferences':
      return dispatch(updatePreferences({digestTime: `0${index}:30`}));
    case 'hide':
    case 'unhide':
      return dispatch(setPlaceHidden(eventId, place, action === 'hide'));
    case 'report':
      return dispatch(
        reportPlace(eventId, place, {reason: 'other', note: name}),
      );
    case 'sync':
      return device.synchronize(fault);
    case 'replay':
      return device.replayRequest(index);
    case 'skew':
      device.clockSkewMs = skewMs;
      return;
    case 'restart':
      return device.restart();
  }
}

/** Syncs without faults, and discards the rejected writes as the user would. */
async function settleDevices(devices: HeadlessDevice[]) {
  for (const device of [...devices, ...devices]) {
    expect(await device.synchronize()).toBe(true);
    for (const {operation, rejection} of device.store.getState().queue) {
      // Another device deleted the area, and the openings in it, first.
      expect(['area_not_found', 'place_not_found']).toContain(rejection);
      device.store.dispatch(writeDiscarded(getTarget(operation)));
    }
  }
}

async function fetchServerState(apiUrl: string, device: HeadlessDevice) {
  const headers = buildAuthHeaders(selectMembership(device.store.getState())!);
  const response = await axios.post<SyncResponse>(
    `${apiUrl}/sync`,
    {},
    {headers},
  );
  return response.data.state;
}

for (const seed of SEEDS) {
  test(`two devices with random edits, skewed clocks and a faulty network end equal to the server (seed ${seed})`, async ({
    server,
  }) => {
    const steps = fc.sample(stepArbitrary, {
      seed,
      numRuns: STEP_COUNT,
      unbiased: true,
    });
    const devices = await createLinkedDevices(server);
    const {items} = devices[0].store.getState().feed;
    const lastWrites: LastWrites = new Map();

    for (const [stepIndex, step] of steps.entries()) {
      const name = `Step ${stepIndex}`;
      await applyStep(devices[step.deviceIndex], step, {
        name,
        items,
        lastWrites,
      });
    }
    await settleDevices(devices);

    const expected = await fetchServerState(server.apiUrl, devices[0]);
    for (const {store} of devices) {
      const state = store.getState();
      expect(selectAreas(state)).toMatchObject(
        // The worker may check an area between the requests.
        expected.areas.map(area => ({...area, watchStatus: {}})),
      );
      expect(selectAlertSettings(state).preferences).toEqual(
        expected.alertSettings.preferences,
      );
      expect([...selectPlaceFlags(state).values()]).toEqual(
        expected.placeFlags,
      );
    }
    // Agreement on an outdated value would be a lost write.
    for (const [areaId, names] of lastWrites) {
      const area = expected.areas.find(({id}) => id === areaId);
      expect([...names.values()]).toContain(area?.name ?? null);
    }
  });
}
