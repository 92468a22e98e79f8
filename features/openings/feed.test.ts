import {
  buildFeedItem,
  buildFeedItems,
  getTimeBefore,
  NOW,
} from '../../jest/builders';
import {buildErrorReply} from '../../jest/ScriptedServer';
import {setFeedReplies} from '../../jest/syncReplies';
import {createSyncingStore} from '../../jest/testStore';
import {syncSetJoined} from '../sync/actions';
import {refreshAll, syncState} from '../sync/synchronize';
import {loadMoreFeed} from './feed';

const NEW_ITEM = buildFeedItem({
  eventId: 9999,
  debutAt: getTimeBefore({minutes: -1}),
});

test('the first refresh loads one page', async () => {
  const {store, server} = createSyncingStore();
  setFeedReplies(server, buildFeedItems(300));

  await store.dispatch(refreshAll());

  expect(store.getState().feed.items).toEqual(buildFeedItems(300).slice(0, 50));
});

test('paging reaches the end with no gap or repeat', async () => {
  const {store, server} = createSyncingStore();
  setFeedReplies(server, buildFeedItems(230));
  await store.dispatch(refreshAll());

  for (let page = 0; page < 3; page++) {
    await Promise.all([
      store.dispatch(loadMoreFeed()),
      store.dispatch(loadMoreFeed()),
    ]);
  }

  expect(store.getState().feed).toMatchObject({
    items: buildFeedItems(230),
    nextCursor: null,
  });
  expect(server.getRequests('GET /feed')).toHaveLength(3);
});

test('a refresh adds new items and drops a withdrawn one beyond the first page', async () => {
  const cached = buildFeedItems(450);
  const current = [NEW_ITEM, ...cached.filter((_item, index) => index !== 300)];
  const {store, server} = createSyncingStore({feed: {items: cached}});
  setFeedReplies(server, current);

  await store.dispatch(refreshAll());

  expect(store.getState().feed.items).toEqual(current);
});

test('a refresh does not grow a partly loaded feed', async () => {
  const items = buildFeedItems(300);
  const {store, server} = createSyncingStore({
    feed: {items: items.slice(0, 150), nextCursor: '150'},
  });
  setFeedReplies(server, [NEW_ITEM, ...items]);

  await store.dispatch(refreshAll());

  expect(store.getState().feed.items).toHaveLength(150);
});

test('an unchanged item keeps its identity across a refresh', async () => {
  const {store, server} = createSyncingStore({
    feed: {items: buildFeedItems(1)},
  });
  const [before] = store.getState().feed.items;
  setFeedReplies(server, [NEW_ITEM, ...buildFeedItems(1)]);

  await store.dispatch(refreshAll());

  expect(store.getState().feed.items[1]).toBe(before);
});

test('a refresh that fails after its first page keeps the new and the cached items', async () => {
  const cached = buildFeedItems(450);
  const {store, server} = createSyncingStore({
    feed: {items: cached, updatedAt: 1},
  });
  server.setReplies(
    'GET /feed',
    {items: [NEW_ITEM, ...cached.slice(0, 199)], nextCursor: '200'},
    buildErrorReply(503, 'service_unavailable'),
  );

  await store.dispatch(refreshAll());

  expect(store.getState().feed).toMatchObject({
    items: [NEW_ITEM, ...cached],
    updatedAt: 1,
    refreshFailure: {code: 'service_unavailable'},
  });
});

test('a response that fails validation keeps the cached items', async () => {
  const {store, server} = createSyncingStore({feed: {items: [NEW_ITEM]}});
  server.setReplies('GET /feed', {items: [{eventId: 'one'}], nextCursor: null});

  await store.dispatch(refreshAll());

  expect(store.getState().feed).toMatchObject({
    items: [NEW_ITEM],
    refreshFailure: {code: 'invalid_response'},
  });
});

test('a page of the previous set is discarded after a join', async () => {
  const {store, server} = createSyncingStore();
  server.setReplies('GET /feed', () => {
    store.dispatch(syncSetJoined());
    return {items: [NEW_ITEM], nextCursor: null};
  });

  await store.dispatch(refreshAll());

  expect(store.getState().feed).toMatchObject({items: [], isStale: true});
});

test.each([
  [false, Date.parse(NOW)],
  [true, 1],
])(
  'a sync with isStale=%s leaves the last-updated time at %d',
  async (isStale, expected) => {
    const {store} = createSyncingStore({feed: {updatedAt: 1, isStale}});

    await store.dispatch(syncState());

    expect(store.getState().feed.updatedAt).toBe(expected);
  },
);
