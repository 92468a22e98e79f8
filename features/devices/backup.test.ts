import {
  buildAlertSettings,
  buildArea,
  buildFeedItem,
  HOME_ID,
} from '../../jest/builders';
import {getSentBatches, setSyncReplies} from '../../jest/syncReplies';
import {
  createStoredContext,
  relaunchApp,
  type TestState,
} from '../../jest/testStore';
import {selectAreas} from '../areas/areas';
import {selectSavedPlaces} from '../openings/savedPlacesSlice';
import {selectMembershipEndReason} from '../settings/localSlice';
import {syncState} from '../sync/synchronize';
import {selectSyncCode} from './devices';

const USED_DEVICE: TestState = {
  snapshot: {
    areas: [buildArea({name: 'Home'})],
    alertSettings: buildAlertSettings({digestTime: '18:30'}),
  },
  savedPlaces: [{...buildFeedItem(), areas: []}],
};

describe('a backup restored without the keychain', () => {
  async function restoreBackup(state: TestState) {
    const context = await createStoredContext(state);
    context.services.secureStorage.rows.clear();
    setSyncReplies(context.server, {syncSetId: 'set-2'});
    const store = await relaunchApp(context);
    await store.dispatch(syncState());
    return {...context, store};
  }

  test('copies the areas and preferences into a new set', async () => {
    const {server} = await restoreBackup(USED_DEVICE);

    const operations = getSentBatches(server).flat();

    expect(operations).toMatchObject([
      {type: 'createArea', area: {name: 'Home'}},
      {type: 'updatePreferences', preferences: {digestTime: '18:30'}},
    ]);
    expect(operations[0].areaId).not.toBe(HOME_ID);
  });

  test('keeps the saved places and says what happened', async () => {
    const state = (await restoreBackup(USED_DEVICE)).store.getState();

    expect(selectSavedPlaces(state)).toHaveLength(1);
    expect(selectMembershipEndReason(state)).toBe('credentials_missing');
  });

  test('keeps one copy of each area across an offline restart', async () => {
    const context = await restoreBackup({...USED_DEVICE, isOffline: true});

    const store = await relaunchApp(context);
    await store.dispatch(syncState());

    expect(selectAreas(store.getState())).toMatchObject([{name: 'Home'}]);
  });
});

test('a reinstall that keeps the keychain resumes the same set', async () => {
  const context = await createStoredContext(USED_DEVICE);
  context.services.storage.rows.clear();
  setSyncReplies(context.server, USED_DEVICE.snapshot!);
  const store = await relaunchApp(context);

  await store.dispatch(syncState());

  const state = store.getState();
  expect(selectSyncCode(state)).toBe(selectSyncCode(context.store.getState()));
  expect(selectAreas(state)).toMatchObject([{id: HOME_ID}]);
  expect(context.server.getRequests('POST /sync-sets')).toEqual([]);
});
