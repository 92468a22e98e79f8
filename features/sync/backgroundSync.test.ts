import {
  buildAreaFields,
  buildFeedItem,
  DEVICE_TOKEN,
  SYNC_CODE,
} from '../../jest/builders';
import {buildErrorReply} from '../../jest/ScriptedServer';
import {setFeedReplies} from '../../jest/syncReplies';
import {
  advanceTime,
  createSyncingStore,
  startTasks,
  type TestState,
} from '../../jest/testStore';
import {saveArea} from '../areas/areas';
import {selectMembershipEndReason} from '../settings/localSlice';
import {selectIsOnline} from './sessionSlice';

jest.useFakeTimers();

async function launchApp(state?: TestState) {
  const context = createSyncingStore(state);
  startTasks(context.store);
  await advanceTime();
  context.server.requests.length = 0;
  const {open} = context.services.live;
  return {
    ...context,
    getRoutes: () => context.server.requests.map(request => request.route),
    dropSocket: (reason = '') => open.mock.lastCall![1](reason),
  };
}

describe('scheduler', () => {
  test('a write is sent at once', async () => {
    const {store} = await launchApp();

    store.dispatch(saveArea(buildAreaFields()));
    await advanceTime();

    expect(store.getState().queue).toEqual([]);
  });

  test('a first launch with no network creates the set when the network returns', async () => {
    const {store, server, events, getRoutes} = await launchApp({
      snapshot: null,
      isOffline: true,
    });
    events.network.emit(false);
    store.dispatch(saveArea(buildAreaFields()));
    await advanceTime();
    server.requests.length = 0;

    server.isOffline = false;
    events.network.emit(true);
    await advanceTime();

    expect(getRoutes()).toEqual(['POST /sync-sets', 'POST /sync', 'GET /feed']);
    expect(store.getState().queue).toEqual([]);
  });

  test('failed syncs back off and never give up', async () => {
    const {store, server} = await launchApp({isOffline: true});
    store.dispatch(saveArea(buildAreaFields()));

    await advanceTime(600_000);
    const attemptCount = server.requests.length;
    server.isOffline = false;
    await advanceTime(60_000);

    expect(attemptCount).toBeLessThan(30);
    expect(store.getState().queue).toEqual([]);
  });

  test('Retry-After delays the next attempt', async () => {
    const {store, server, getRoutes} = await launchApp();
    server.setReplies(
      'POST /sync',
      buildErrorReply(429, 'rate_limited', {'retry-after': '300'}),
    );

    store.dispatch(saveArea(buildAreaFields()));
    await advanceTime(299_000);

    expect(getRoutes()).toEqual(['POST /sync']);
  });

  test('the periodic sync leaves a current feed alone', async () => {
    const {getRoutes} = await launchApp();

    await advanceTime(60_000);

    expect(getRoutes()).toEqual(['POST /sync']);
  });

  test('the periodic sync stops in the background', async () => {
    const {events, getRoutes} = await launchApp();

    events.appState.emit(false);
    await advanceTime(3_600_000);

    expect(getRoutes()).toEqual(['POST /sync']);
  });

  test('returning to the foreground refetches the state and the feed', async () => {
    const {events, getRoutes} = await launchApp();

    events.appState.emit(false);
    events.appState.emit(true);
    await advanceTime();

    expect(getRoutes()).toEqual(['POST /sync', 'GET /feed']);
  });
});

describe('online status', () => {
  test('is offline as soon as the system reports it', async () => {
    const {store, events} = await launchApp();

    events.network.emit(false);

    expect(selectIsOnline(store.getState())).toBe(false);
  });

  test('is offline after a failed request, although the system reports a network', async () => {
    const {store, server} = await launchApp();

    server.isOffline = true;
    await advanceTime(60_000);

    expect(selectIsOnline(store.getState())).toBe(false);
  });

  test('is online after a response, although the system reports no network', async () => {
    const {store, events} = await launchApp();

    events.network.emit(false);
    await advanceTime(60_000);

    expect(selectIsOnline(store.getState())).toBe(true);
  });
});

describe('live updates', () => {
  test('the socket opens once the set exists', async () => {
    const {services} = await launchApp({snapshot: null});

    expect(services.live.open.mock.calls).toMatchObject([
      [{syncCode: SYNC_CODE}, {}],
    ]);
  });

  test('a changed feed is refetched', async () => {
    const {store, server, events} = await launchApp();
    setFeedReplies(server, [buildFeedItem()]);

    events.live.emit({type: 'changed', topics: ['feed']});
    await advanceTime();

    expect(store.getState().feed.items).toEqual([buildFeedItem()]);
  });

  test('a burst of changes causes one refetch', async () => {
    const {events, getRoutes} = await launchApp();

    for (let index = 0; index < 20; index++) {
      events.live.emit({type: 'changed', topics: ['state', 'feed']});
    }
    await advanceTime();

    expect(getRoutes()).toEqual(['POST /sync', 'GET /feed']);
  });

  test('a dropped socket reconnects', async () => {
    const {services, dropSocket} = await launchApp();

    dropSocket();
    await advanceTime(1000);

    expect(services.live.open).toHaveBeenNthCalledWith(
      2,
      {syncCode: SYNC_CODE, deviceToken: DEVICE_TOKEN},
      expect.any(Function),
    );
  });

  test('changes missed before a reconnection are refetched', async () => {
    const {events, getRoutes} = await launchApp();

    events.live.emit({type: 'ready'});
    await advanceTime();

    expect(getRoutes()).toEqual(['POST /sync', 'GET /feed']);
  });

  test('the socket closes without a network and stays closed', async () => {
    const {services, events} = await launchApp();

    events.network.emit(false);
    await advanceTime(120_000);

    expect(services.live.open).toHaveBeenCalledTimes(1);
    expect(services.live.open.mock.results[0].value).toHaveBeenCalled();
  });

  test('a removed device learns of it when its socket closes', async () => {
    const {store, server, dropSocket} = await launchApp();
    server.setReplies(
      'POST /sync',
      buildErrorReply(401, 'device_removed'),
      new Promise(() => {}),
    );

    dropSocket('device_removed');
    await advanceTime();

    expect(selectMembershipEndReason(store.getState())).toBe('device_removed');
  });
});
