import {
  buildArea,
  buildAreaFields,
  buildPlace,
  buildSyncResponse,
  HOME_ID,
  NOW,
} from '../../jest/builders';
import {
  buildErrorReply,
  NETWORK_FAILURE,
  type RecordedRequest,
} from '../../jest/ScriptedServer';
import {getSentBatches} from '../../jest/syncReplies';
import {createSyncingStore, relaunchApp} from '../../jest/testStore';
import type {ErrorCode} from '../../src/api/generated';
import {deleteArea, saveArea, selectArea, selectAreas} from '../areas/areas';
import {reportPlace, setPlaceHidden} from '../openings/placeFlags';
import {writeDiscarded, writeRetried} from './queueSlice';
import {syncState} from './synchronize';
import {selectRejectedPlaceWrites} from './writes';

const WITH_HOME = {snapshot: {areas: [buildArea()]}};
const RENAMED = buildAreaFields({name: 'Flat'});

function rejectOperations(
  code: ErrorCode,
  retryAfterSeconds: number | null = null,
) {
  return ({body}: RecordedRequest) =>
    buildSyncResponse(WITH_HOME.snapshot, {
      rejections: body.operations.map(({id}: {id: string}) => ({
        operationId: id,
        code,
        message: code,
        retryAfterSeconds,
      })),
    });
}

describe('sending', () => {
  test('an acknowledged write leaves the queue', async () => {
    const {store, server} = createSyncingStore(WITH_HOME);
    store.dispatch(saveArea(RENAMED, HOME_ID));

    await store.dispatch(syncState());

    expect(getSentBatches(server)).toMatchObject([
      [{type: 'updateArea', areaId: HOME_ID, area: RENAMED}],
    ]);
    expect(store.getState().queue).toEqual([]);
  });

  test('a write made offline is shown as unsynced after a restart', async () => {
    const context = createSyncingStore({snapshot: null, isOffline: true});
    context.store.dispatch(saveArea(buildAreaFields()));

    const store = await relaunchApp(context);
    await store.dispatch(syncState());

    expect(selectAreas(store.getState())).toMatchObject([
      {name: 'Home', write: {state: 'unsynced'}},
    ]);
  });

  test('after a lost reply the identical operation is sent again', async () => {
    const {store, server} = createSyncingStore();
    server.setReplies('POST /sync', NETWORK_FAILURE, buildSyncResponse());
    store.dispatch(saveArea(buildAreaFields()));

    await store.dispatch(syncState());
    await store.dispatch(syncState());

    const [first, second] = getSentBatches(server);
    expect(first).toHaveLength(1);
    expect(second).toEqual(first);
  });

  test('120 of the longest reports go out in batches below 256 KiB', async () => {
    const {store, server} = createSyncingStore();
    const report = {reason: 'other', note: '\u0001'.repeat(500)} as const;
    for (let eventId = 1; eventId <= 120; eventId++) {
      store.dispatch(reportPlace(eventId, buildPlace(), report));
    }

    await store.dispatch(syncState());

    const batches = getSentBatches(server);
    expect(batches.map(batch => batch.length)).toEqual([50, 50, 20]);
    expect(JSON.stringify(batches[0]).length).toBeLessThan(256 * 1024);
  });

  test('an edit made during a request is not acknowledged by its reply', async () => {
    const {store, server} = createSyncingStore(WITH_HOME);
    server.setReplies(
      'POST /sync',
      () => {
        store.dispatch(saveArea(buildAreaFields({name: 'Later'}), HOME_ID));
        return buildSyncResponse(WITH_HOME.snapshot);
      },
      NETWORK_FAILURE,
    );
    store.dispatch(saveArea(RENAMED, HOME_ID));

    await store.dispatch(syncState());

    expect(selectArea(store.getState(), HOME_ID)?.name).toBe('Later');
  });

  test('offline edits of a new area send its create and then only the last update', async () => {
    const {store, server} = createSyncingStore();
    const areaId = store.dispatch(saveArea(buildAreaFields()));
    store.dispatch(saveArea(buildAreaFields({name: 'Draft'}), areaId));
    store.dispatch(saveArea(RENAMED, areaId));

    await store.dispatch(syncState());

    expect(getSentBatches(server)).toMatchObject([
      [{type: 'createArea'}],
      [{type: 'updateArea', area: RENAMED}],
    ]);
  });

  test('a delete replaces the queued writes of its area', async () => {
    const {store, server} = createSyncingStore();
    store.dispatch(deleteArea(store.dispatch(saveArea(buildAreaFields()))));

    await store.dispatch(syncState());

    expect(getSentBatches(server)).toMatchObject([[{type: 'deleteArea'}]]);
  });
});

describe('rejections', () => {
  async function createStoreWithRejectedEdit() {
    const context = createSyncingStore(WITH_HOME);
    context.server.setReplies('POST /sync', rejectOperations('area_paused'));
    context.store.dispatch(saveArea(RENAMED, HOME_ID));
    await context.store.dispatch(syncState());
    return {
      ...context,
      write: selectArea(context.store.getState(), HOME_ID)!.write,
    };
  }

  test('a rejected write stays visible with its reason after a restart', async () => {
    const store = await relaunchApp(await createStoreWithRejectedEdit());

    expect(selectArea(store.getState(), HOME_ID)).toMatchObject({
      name: 'Flat',
      write: {
        state: 'rejected',
        message: "This area is paused, so it can't be edited.",
      },
    });
  });

  test('a rejected write is sent again only after Retry', async () => {
    const {store, server, write} = await createStoreWithRejectedEdit();

    await store.dispatch(syncState());
    store.dispatch(writeRetried(write.target));
    await store.dispatch(syncState());

    expect(getSentBatches(server).map(batch => batch.length)).toEqual([
      1, 0, 1,
    ]);
  });

  test("Discard restores the server's value", async () => {
    const {store, write} = await createStoreWithRejectedEdit();

    store.dispatch(writeDiscarded(write.target));

    expect(selectArea(store.getState(), HOME_ID)).toMatchObject({
      name: 'Home',
      write: {state: 'synced'},
    });
  });

  test('a rejected hide is listed with its place', async () => {
    const {store, server} = createSyncingStore();
    server.setReplies('POST /sync', rejectOperations('place_not_found'));
    store.dispatch(setPlaceHidden(1, buildPlace({name: 'Kiln'}), true));

    await store.dispatch(syncState());

    expect(selectRejectedPlaceWrites(store.getState())).toMatchObject([
      {
        type: 'hide',
        place: {name: 'Kiln'},
        message: 'This place is no longer in your feed.',
      },
    ]);
  });

  test('a rate-limited write waits for retryAfterSeconds', async () => {
    const {store, server, services} = createSyncingStore(WITH_HOME);
    server.setReplies(
      'POST /sync',
      rejectOperations('rate_limited', 600),
      buildSyncResponse(),
    );
    store.dispatch(saveArea(RENAMED, HOME_ID));

    await store.dispatch(syncState());
    await store.dispatch(syncState());
    services.clock.now.mockReturnValue(Date.parse(NOW) + 600_000);
    await store.dispatch(syncState());

    expect(getSentBatches(server).map(batch => batch.length)).toEqual([
      1, 0, 1,
    ]);
  });

  test('one malformed operation does not block the others', async () => {
    const {store, server} = createSyncingStore();
    server.setReplies('POST /sync', ({body}) =>
      JSON.stringify(body).includes('Malformed')
        ? buildErrorReply(422, 'invalid_request')
        : buildSyncResponse(),
    );
    for (const name of ['A', 'B', 'Malformed', 'C', 'D']) {
      store.dispatch(saveArea(buildAreaFields({name})));
    }

    await store.dispatch(syncState());

    expect(store.getState().queue).toMatchObject([
      {operation: {area: {name: 'Malformed'}}, rejection: 'invalid_request'},
    ]);
  });

  test('a time zone that the server does not know rejects no operation', async () => {
    const {store, server} = createSyncingStore();
    server.setReplies('POST /sync', ({body}) =>
      body.timezone
        ? buildErrorReply(422, 'invalid_request')
        : buildSyncResponse(),
    );
    store.dispatch(saveArea(buildAreaFields()));

    await store.dispatch(syncState());

    expect(store.getState().queue).toEqual([]);
  });

  test.each([
    [422, 'invalid_request'],
    [500, 'internal_error'],
  ] as const)(
    'status %d for every request rejects no operation',
    async (status, code) => {
      const {store, server} = createSyncingStore();
      server.setReplies('POST /sync', buildErrorReply(status, code));
      store.dispatch(saveArea(buildAreaFields()));

      await store.dispatch(syncState());

      expect(selectAreas(store.getState())[0].write.state).toBe('unsynced');
    },
  );
});
