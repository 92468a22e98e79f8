import type {PushPayload} from '../src/api/generated';
import {createEmitter} from '../src/services/emitter';
import {FakePush} from './FakePush';

const PAYLOAD: PushPayload = {
  id: 'push-1',
  kind: 'opening',
  title: 'Now open: Kiln',
  body: 'Cafe',
  eventId: 1,
  isSilent: false,
};

function createPush() {
  const serverMessages = createEmitter<PushPayload>();
  const push = new FakePush({
    register: async () => 'own-token',
    onMessage: serverMessages.subscribe,
  });
  const handler = jest.fn();
  push.onMessage(handler);
  return {push, handler, serverMessages};
}

test("delivers the server's pushes", () => {
  const {handler, serverMessages} = createPush();

  serverMessages.emit(PAYLOAD);

  expect(handler.mock.calls).toEqual([[PAYLOAD]]);
});

test('records every send and delivers those for its own token', async () => {
  const {push, handler} = createPush();

  await push.send('own-token', PAYLOAD);
  await push.send('other-token', PAYLOAD);

  expect(push.sent.map(({token}) => token)).toEqual([
    'own-token',
    'other-token',
  ]);
  expect(handler.mock.calls).toEqual([[PAYLOAD]]);
});
