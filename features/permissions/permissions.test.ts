import {buildArea, buildFeedItem} from '../../jest/builders';
import {setFeedReplies} from '../../jest/syncReplies';
import {USER_POSITION} from '../../jest/testServices';
import {
  advanceTime,
  createSyncingStore,
  startTasks,
} from '../../jest/testStore';
import {persistState} from '../../redux/persistence';
import {selectFeedEntries} from '../openings/entries';
import {placeSaved} from '../openings/savedPlacesSlice';
import {refreshAll} from '../sync/synchronize';
import {enablePermission, refreshPosition} from './permissions';
import {selectPosition} from './permissionsSlice';

jest.useFakeTimers();

test('start-up neither prompts nor reads the position without permission', async () => {
  const {store, services} = createSyncingStore();

  startTasks(store);
  await advanceTime();

  expect(services.location.requestPermission).not.toHaveBeenCalled();
  expect(services.location.getPosition).not.toHaveBeenCalled();
});

test('granting location reads the position', async () => {
  const {store} = createSyncingStore();

  await store.dispatch(enablePermission('location'));
  await advanceTime();

  expect(selectPosition(store.getState())).toEqual(USER_POSITION);
});

test('revoking location in the system settings forgets the position', async () => {
  const {store, services, events} = createSyncingStore({
    permissions: {position: USER_POSITION},
  });
  startTasks(store);
  await advanceTime();

  events.appState.emit(false);
  services.location.getPermission.mockResolvedValue('blocked');
  events.appState.emit(true);
  await advanceTime();

  expect(selectPosition(store.getState())).toBeNull();
});

test('a failed position fix gives no position', async () => {
  const {store, services} = createSyncingStore({
    permissions: {position: USER_POSITION},
  });
  services.location.getPosition.mockRejectedValue(new Error('timeout'));

  expect(await store.dispatch(refreshPosition())).toBeNull();
});

test.each([
  ['undetermined', 'blocked', 0],
  ['denied', 'granted', 0],
  ['denied', 'blocked', 0],
  ['blocked', 'granted', 0],
  ['blocked', 'blocked', 1],
] as const)(
  'enabling from %s with the answer %s opens the settings %d times',
  async (previous, answer, expected) => {
    const {store, services} = createSyncingStore({
      permissions: {notifications: previous},
    });
    services.notifications.requestPermission.mockResolvedValue(answer);

    await store.dispatch(enablePermission('notifications'));

    expect(services.links.openSettings).toHaveBeenCalledTimes(expected);
  },
);

test('neither the position nor a distance from it is stored or sent', async () => {
  const {store, server, services} = createSyncingStore({
    snapshot: {areas: [buildArea()]},
    permissions: {location: 'granted'},
  });
  setFeedReplies(server, [buildFeedItem()]);
  await store.dispatch(refreshAll());
  const [entry] = selectFeedEntries(store.getState());

  store.dispatch(placeSaved(entry));
  await store.dispatch(refreshAll());
  await store.dispatch(persistState());

  expect(entry.userDistanceM).toBeCloseTo(497, -1);
  const text = JSON.stringify([
    server.requests,
    [...services.storage.rows],
    [...services.secureStorage.rows],
  ]);
  expect(text).not.toMatch(/52\.53|13\.40|userDistance/);
});
