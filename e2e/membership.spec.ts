import {saveArea, selectAreas} from '../features/areas/areas';
import {
  deleteAllData,
  joinSyncSet,
  removeDevice,
  selectDevices,
} from '../features/devices/devices';
import {selectMembershipEndReason} from '../features/settings/localSlice';
import {buildAreaFields} from '../jest/builders';
import {expect, test} from './support/fixtures';
import {HeadlessDevice} from './support/HeadlessDevice';

async function createDeviceWithArea(apiUrl: string, name: string) {
  const device = new HeadlessDevice(apiUrl);
  device.store.dispatch(saveArea(buildAreaFields({name})));
  await device.synchronize();
  return device;
}

async function createLinkedDevice(apiUrl: string, member: HeadlessDevice) {
  const device = new HeadlessDevice(apiUrl);
  await device.store.dispatch(joinSyncSet(member.getSyncCode()));
  return device;
}

function getAreaNames(device: HeadlessDevice) {
  return selectAreas(device.store.getState()).map(area => area.name);
}

test('a lost reply to the first request loses no write', async ({server}) => {
  const device = new HeadlessDevice(server.apiUrl);
  device.store.dispatch(saveArea(buildAreaFields()));

  await device.synchronize('lostReply');
  await device.restart();
  await device.synchronize();

  expect(selectAreas(device.store.getState())).toMatchObject([
    {name: 'Home', isOnServer: true},
  ]);
});

test('a join whose reply was lost completes, and the old queue stays out of the set', async ({
  server,
}) => {
  const owner = await createDeviceWithArea(server.apiUrl, 'Home');
  const device = await createDeviceWithArea(server.apiUrl, 'Old');
  device.store.dispatch(saveArea(buildAreaFields({name: 'Queued'})));

  device.nextFault = 'lostReply';
  await expect(
    device.store.dispatch(joinSyncSet(owner.getSyncCode())),
  ).rejects.toThrow('offline');
  await device.restart();
  await device.synchronize();

  expect(getAreaNames(device)).toEqual(['Home']);
  expect(device.getSyncCode()).toBe(owner.getSyncCode());
});

test('a removed device is cleared, while one that was offline carries on', async ({
  server,
}) => {
  const owner = await createDeviceWithArea(server.apiUrl, 'Home');
  const removed = await createLinkedDevice(server.apiUrl, owner);
  const offline = await createLinkedDevice(server.apiUrl, owner);
  offline.store.dispatch(saveArea(buildAreaFields({name: 'Work'})));

  const [{id}] = selectDevices(removed.store.getState());
  await owner.store.dispatch(removeDevice(id));
  await removed.synchronize();
  await offline.synchronize();

  expect(getAreaNames(removed)).toEqual([]);
  expect(selectMembershipEndReason(removed.store.getState())).toBe(
    'device_removed',
  );
  expect(getAreaNames(offline)).toEqual(['Home', 'Work']);
  expect(offline.getSyncCode()).toBe(owner.getSyncCode());
});

test('deleted data is cleared from both devices even if the reply is lost', async ({
  server,
}) => {
  const owner = await createDeviceWithArea(server.apiUrl, 'Home');
  const other = await createLinkedDevice(server.apiUrl, owner);

  owner.nextFault = 'lostReply';
  await expect(owner.store.dispatch(deleteAllData())).rejects.toThrow(
    'offline',
  );

  for (const device of [owner, other]) {
    expect(await device.synchronize()).toBe(true);
    expect(getAreaNames(device)).toEqual([]);
  }
});
