import {
  buildArea,
  buildAreaFields,
  buildFeedItem,
  buildQueueEntry,
  buildSyncResponse,
  DEVICE_TOKEN,
  HOME_ID,
  SYNC_CODE,
} from '../../jest/builders';
import {buildErrorReply, NETWORK_FAILURE} from '../../jest/ScriptedServer';
import {getSentBatches, setSyncReplies} from '../../jest/syncReplies';
import {createSyncingStore, relaunchApp} from '../../jest/testStore';
import {persistState} from '../../redux/persistence';
import {saveArea, selectAreas} from '../areas/areas';
import {selectMembershipEndReason} from '../settings/localSlice';
import {selectSyncFailure} from '../sync/sessionSlice';
import {syncState} from '../sync/synchronize';
import {selectMembership} from './credentials';
import {
  deleteAllData,
  fetchSyncSetSummary,
  joinSyncSet,
  removeDevice,
  selectSyncCode,
} from './devices';

const OTHER_CODE = 'ABCD2345WXYZ';
const OTHER_MEMBERSHIP = {
  syncSetId: 'set-2',
  deviceId: 'device-2',
  syncCode: OTHER_CODE,
};
const OTHER_SET_RESPONSE = buildSyncResponse(
  {syncSetId: 'set-2', areas: [buildArea({id: 'work', name: 'Work'})]},
  {syncCode: OTHER_CODE},
);

/** A device with an area, a cached opening, a saved place and a queued edit. */
function createUsedStore() {
  return createSyncingStore({
    snapshot: {areas: [buildArea()]},
    feed: {items: [buildFeedItem()]},
    savedPlaces: [{...buildFeedItem(), areas: []}],
    queue: [
      buildQueueEntry({
        type: 'updateArea',
        areaId: HOME_ID,
        area: buildAreaFields(),
      }),
    ],
  });
}

describe('credentials', () => {
  test('a lost reply to create is repeated with the same token after a restart', async () => {
    const context = createSyncingStore({snapshot: null, isOffline: true});
    await context.store.dispatch(syncState());
    context.server.isOffline = false;

    const store = await relaunchApp(context);
    await store.dispatch(syncState());

    const [first, second] = context.server.getRequests('POST /sync-sets');
    expect(first.headers['X-Device-Token']).toMatch(/^[\w-]{43}$/);
    expect(second.headers).toEqual(first.headers);
  });

  test('a locked keychain sends nothing, and the same set resumes once it unlocks', async () => {
    const context = createSyncingStore();
    const store = await relaunchApp(context);
    jest
      .spyOn(context.services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('locked'));

    await store.dispatch(syncState());
    const failure = selectSyncFailure(store.getState());
    await store.dispatch(syncState());

    expect(failure?.code).toBe('keychain_unavailable');
    expect(context.server.requests).toMatchObject([
      {
        route: 'POST /sync',
        headers: {
          Authorization: `Bearer ${SYNC_CODE}`,
          'X-Device-Token': DEVICE_TOKEN,
        },
      },
    ]);
  });

  test('a token that the keychain could not store is never used', async () => {
    const {store, server, services} = createSyncingStore({snapshot: null});
    jest
      .spyOn(services.secureStorage, 'setItem')
      .mockRejectedValue(new Error('locked'));

    await store.dispatch(syncState());

    expect(server.requests).toEqual([]);
  });

  test('the code and token never reach ordinary storage', async () => {
    const {store, services} = createSyncingStore({snapshot: null});

    await store.dispatch(syncState());
    await store.dispatch(persistState());

    const storedText = [...services.storage.rows.values()].join();
    expect(storedText).toContain('set-1');
    expect(storedText).not.toContain(SYNC_CODE);
    expect(storedText).not.toContain(
      selectMembership(store.getState())!.deviceToken,
    );
  });

  test('a fixed-offset time zone does not prevent creating the set', async () => {
    const {store, server, services} = createSyncingStore({snapshot: null});
    services.device.getTimeZone.mockReturnValue('GMT+01:00');
    server.setReplies('POST /sync-sets', ({body}) =>
      body.timezone === 'UTC'
        ? OTHER_MEMBERSHIP
        : buildErrorReply(422, 'invalid_request'),
    );
    server.setReplies('POST /sync', OTHER_SET_RESPONSE);

    await store.dispatch(syncState());

    expect(selectSyncCode(store.getState())).toBe(OTHER_CODE);
  });

  test('removing a device brings the new sync code', async () => {
    const {store, server} = createSyncingStore();
    server.setReplies('DELETE /sync-set/devices/device-2', '');
    server.setReplies(
      'POST /sync',
      buildSyncResponse({}, {syncCode: OTHER_CODE}),
    );

    await store.dispatch(removeDevice('device-2'));

    expect(selectSyncCode(store.getState())).toBe(OTHER_CODE);
  });
});

describe('joining', () => {
  test('replaces the areas and the feed, discards the queue and keeps saved places', async () => {
    const {store, server} = createUsedStore();
    server.setReplies('POST /sync-set/devices', OTHER_MEMBERSHIP);
    server.setReplies('POST /sync', OTHER_SET_RESPONSE);

    await store.dispatch(joinSyncSet(OTHER_CODE));

    expect(getSentBatches(server)).toEqual([[]]);
    expect(selectAreas(store.getState())).toMatchObject([{name: 'Work'}]);
    expect(store.getState()).toMatchObject({
      feed: {items: []},
      savedPlaces: [{eventId: 1}],
    });
  });

  test('a malformed code is refused without a request', async () => {
    const {store, server} = createUsedStore();

    await expect(store.dispatch(fetchSyncSetSummary('КОД'))).rejects.toThrow(
      'invalid_credentials',
    );
    expect(server.requests).toEqual([]);
  });

  test.each([
    ['a wrong code', buildErrorReply(401, 'invalid_credentials')],
    ['a request that never arrived', NETWORK_FAILURE],
  ])('%s keeps the set and the queue', async (_name, reply) => {
    const {store, server} = createUsedStore();
    server.setReplies('POST /sync-set/devices', reply);

    await expect(store.dispatch(joinSyncSet(OTHER_CODE))).rejects.toThrow();
    await store.dispatch(syncState());

    expect(getSentBatches(server)).toMatchObject([[{type: 'updateArea'}]]);
    expect(selectSyncCode(store.getState())).toBe(SYNC_CODE);
  });

  test('a join whose reply was lost completes after a restart, without the old queue', async () => {
    const context = createSyncingStore();
    context.store.dispatch(saveArea(buildAreaFields()));
    context.server.setReplies('POST /sync-set/devices', NETWORK_FAILURE);
    await expect(
      context.store.dispatch(joinSyncSet(OTHER_CODE)),
    ).rejects.toThrow('offline');
    context.server.setReplies('POST /sync-sets', OTHER_MEMBERSHIP);
    context.server.setReplies('POST /sync', OTHER_SET_RESPONSE);

    const store = await relaunchApp(context);
    await store.dispatch(syncState());

    expect(getSentBatches(context.server)).toEqual([[]]);
    expect(selectSyncCode(store.getState())).toBe(OTHER_CODE);
  });
});

describe('the end of a membership', () => {
  const CLEARED_STATE = {queue: [], savedPlaces: [], feed: {items: []}};

  test.each(['device_removed', 'sync_set_deleted'] as const)(
    '%s clears the data, says why and starts a new set',
    async code => {
      const context = createUsedStore();
      context.server.setReplies(
        'POST /sync',
        buildErrorReply(401, code),
        buildSyncResponse(),
      );

      await context.store.dispatch(syncState());

      const state = (await relaunchApp(context)).getState();
      expect(state).toMatchObject(CLEARED_STATE);
      expect(selectMembershipEndReason(state)).toBe(code);
      const [creation] = context.server.getRequests('POST /sync-sets');
      expect(creation.headers['X-Device-Token']).not.toBe(DEVICE_TOKEN);
    },
  );

  test('another 401 clears nothing', async () => {
    const {store, server} = createUsedStore();
    server.setReplies(
      'POST /sync',
      buildErrorReply(401, 'invalid_credentials'),
    );

    await store.dispatch(syncState());

    expect(store.getState().queue).toHaveLength(1);
    expect(selectSyncCode(store.getState())).toBe(SYNC_CODE);
  });

  test.each([
    ['its first reply', ''],
    ['a retry of a lost reply', buildErrorReply(401, 'sync_set_deleted')],
  ])(
    '"Delete my data" clears the device on %s, with no notice',
    async (_name, reply) => {
      const {store, server} = createUsedStore();
      setSyncReplies(server);
      server.setReplies('DELETE /sync-set', reply);

      await store.dispatch(deleteAllData());

      expect(store.getState()).toMatchObject(CLEARED_STATE);
      expect(selectSyncCode(store.getState())).toBeNull();
      expect(selectMembershipEndReason(store.getState())).toBeNull();
    },
  );

  test('"Delete my data" clears nothing while offline', async () => {
    const {store, server} = createUsedStore();
    server.isOffline = true;

    await expect(store.dispatch(deleteAllData())).rejects.toThrow('offline');

    expect(selectAreas(store.getState())).toHaveLength(1);
  });
});
