import {loadFeedTail, loadMoreFeed} from '../features/openings/feed';
import {deleteArea, selectAreas} from '../features/areas/areas';
import {membershipEnded} from '../features/sync/actions';
import {
  selectHasLostData,
  selectIsStorageFailing,
} from '../features/sync/sessionSlice';
import {synchronize} from '../features/sync/synchronize';
import {
  buildArea,
  buildAreaFields,
  buildFeedItems,
  buildId,
  buildQueueEntry,
  HOME_ID,
} from '../jest/builders';
import {setFeedReplies, setSyncReplies} from '../jest/syncReplies';
import {
  createStoredContext,
  createTestStore,
  relaunchApp,
} from '../jest/testStore';
import {persistState} from './persistence';
import {getRecordKey} from './records';

const QUEUE = ['one', 'two'].map(name =>
  buildQueueEntry({
    type: 'createArea',
    areaId: buildId(name),
    area: buildAreaFields({name: '🍰'.repeat(40)}),
  }),
);

describe('the feed cache', () => {
  const items = buildFeedItems(2000);

  test('start-up reads the same amount for 2,000 items as for one page', async () => {
    const context = await createStoredContext({feed: {items}});
    const getItem = jest.spyOn(context.services.storage, 'getItem');

    const store = await relaunchApp(context);

    expect(store.getState().feed.items).toEqual(items.slice(0, 50));
    expect(getItem).not.toHaveBeenCalledWith(getRecordKey('feedTail'));
  });

  test('the tail is available offline, also after a launch that never read it', async () => {
    const context = await createStoredContext({feed: {items}, isOffline: true});
    const firstLaunch = await relaunchApp(context);
    firstLaunch.dispatch(deleteArea(HOME_ID));

    const store = await relaunchApp({...context, store: firstLaunch});
    await store.dispatch(loadMoreFeed());

    expect(store.getState().feed.items).toEqual(items);
  });

  test('a corrupt tail keeps the first page and drops the cursor that would skip items', async () => {
    const context = await createStoredContext({
      feed: {items: items.slice(0, 150), nextCursor: '150'},
    });
    context.services.storage.rows.set(getRecordKey('feedTail'), '[');

    const store = await relaunchApp(context);
    await store.dispatch(loadFeedTail());

    expect(store.getState().feed).toMatchObject({
      items: items.slice(0, 50),
      nextCursor: null,
    });
  });

  test('clearing the data also erases a tail that was not read', async () => {
    const context = await createStoredContext({feed: {items}});
    const store = await relaunchApp(context);

    store.dispatch(membershipEnded(null));
    await store.dispatch(persistState());

    expect([...context.services.storage.rows.values()].join()).not.toContain(
      'Cafe',
    );
  });
});

describe('damaged storage', () => {
  test.each([
    ['truncated JSON', '{"version":1,"da'],
    ['the wrong shape', '{"version":1,"data":{"items":7}}'],
    ['an unknown version', '{"version":99,"data":null}'],
  ])(
    'a cache with %s is rebuilt, and the queue survives',
    async (_name, text) => {
      const context = await createStoredContext({queue: QUEUE});
      context.services.storage.rows
        .set(getRecordKey('server'), text)
        .set(getRecordKey('feedHead'), text);
      setSyncReplies(context.server, {areas: [buildArea()]});
      setFeedReplies(context.server, buildFeedItems(3));

      const store = await relaunchApp(context);
      const {queue} = store.getState();
      await store.dispatch(synchronize());

      expect(queue).toEqual(QUEUE);
      expect(selectAreas(store.getState())).toMatchObject([{name: 'Home'}]);
      expect(store.getState().feed.items).toHaveLength(3);
      expect(selectHasLostData(store.getState())).toBe(false);
    },
  );

  test('a damaged queue entry spares the others and is reported once', async () => {
    const context = await createStoredContext();
    context.services.storage.rows.set(
      getRecordKey('queue'),
      JSON.stringify({version: 1, data: [{operation: 7}, ...QUEUE]}),
    );

    const store = await relaunchApp(context);
    const nextStore = await relaunchApp({...context, store});

    expect(selectHasLostData(store.getState())).toBe(true);
    expect(nextStore.getState()).toMatchObject({
      queue: QUEUE,
      session: {hasLostData: false},
    });
  });

  test('unreadable storage fails the launch instead of starting empty', async () => {
    const context = await createStoredContext({queue: QUEUE});
    jest
      .spyOn(context.services.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));

    await expect(relaunchApp(context)).rejects.toThrow('I/O error');
  });

  test('a failed write is reported and repeated', async () => {
    const context = createTestStore();
    const {store, services} = context;
    const setItem = jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('disk full'));
    store.dispatch(deleteArea(HOME_ID));
    await store.dispatch(persistState());
    const wasFailing = selectIsStorageFailing(store.getState());

    setItem.mockRestore();
    const nextStore = await relaunchApp(context);

    expect([wasFailing, selectIsStorageFailing(store.getState())]).toEqual([
      true,
      false,
    ]);
    expect(nextStore.getState().queue).toHaveLength(1);
  });
});
