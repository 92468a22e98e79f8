import {buildPush} from '../../jest/builders';
import {
  advanceTime,
  createSyncingStore,
  relaunchApp,
  startTasks,
} from '../../jest/testStore';

jest.useFakeTimers();

test('the push token is sent to the server', async () => {
  const {store, server} = createSyncingStore();

  startTasks(store);
  await advanceTime();

  expect(server.getRequests('POST /sync').pop()?.body.pushToken).toBe(
    'push-token',
  );
});

test('a failed registration is repeated after a sync', async () => {
  const {store, server, services} = createSyncingStore();
  services.push.register.mockRejectedValueOnce(new Error('offline'));

  startTasks(store);
  await advanceTime();

  expect(
    server.getRequests('POST /sync').map(({body}) => body.pushToken),
  ).toEqual([null, 'push-token']);
});

test.each([
  [{kind: 'opening', eventId: 7}, 'openings', 'awning://places/7'],
  [{kind: 'opening', eventId: null}, 'openings', 'awning://alerts/push-1'],
  [{kind: 'heads_up', eventId: 7}, 'headsUps', 'awning://places/7'],
  [{kind: 'digest', eventId: 7}, 'digests', 'awning://alerts/push-1'],
  [{kind: 'test', eventId: null}, 'openings', 'awning://alerts'],
] as const)('%j is shown on %s and opens %s', (fields, channel, link) => {
  const {store, services, events} = createSyncingStore();
  startTasks(store);

  events.push.emit(
    buildPush({...fields, title: 'Title', body: 'Body', isSilent: true}),
  );

  expect(services.notifications.show.mock.calls).toEqual([
    [
      {
        id: 'push-1',
        title: 'Title',
        body: 'Body',
        isSilent: true,
        channel,
        link,
      },
    ],
  ]);
});

test('a repeated push is shown once', () => {
  const {store, services, events} = createSyncingStore();
  startTasks(store);

  ['first', 'second', 'first'].forEach(id => events.push.emit(buildPush({id})));

  expect(services.notifications.show.mock.calls).toMatchObject([
    [{id: 'first'}],
    [{id: 'second'}],
  ]);
});

test('a push repeated after a restart is not shown again', async () => {
  const context = createSyncingStore();
  const stopTasks = startTasks(context.store);
  context.events.push.emit(buildPush());
  stopTasks();

  startTasks(await relaunchApp(context));
  context.events.push.emit(buildPush());

  expect(context.services.notifications.show).toHaveBeenCalledTimes(1);
});
