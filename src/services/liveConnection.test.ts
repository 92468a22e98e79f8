import {buildPush} from '../../jest/builders';
import {createMemoryStorage} from '../../jest/memoryStorage';
import {zPushPayload} from '../api/generated/zod.gen';
import {createLiveConnection} from './liveConnection';
import {createSocketPush} from './socketPush';

const CREDENTIALS = {syncCode: 'code', deviceToken: 'token'};

function openConnection() {
  const socket: any = {
    send: jest.fn(),
    close: jest.fn(() => socket.onclose?.({reason: ''})),
  };
  global.WebSocket = jest.fn(() => socket) as any;
  const live = createLiveConnection('https://api.example/');
  const onClose = jest.fn();
  const close = live.open(CREDENTIALS, onClose);
  const receive = (message: object) =>
    socket.onmessage({data: JSON.stringify(message)});
  return {live, socket, onClose, close, receive};
}

test('credentials travel in the first message and not in the URL', () => {
  const {socket} = openConnection();

  socket.onopen();

  expect(global.WebSocket).toHaveBeenCalledWith('wss://api.example/live');
  expect(socket.send).toHaveBeenCalledWith(JSON.stringify(CREDENTIALS));
});

test('a message of an unknown type is ignored', () => {
  const {live, receive} = openConnection();
  const handler = jest.fn();
  live.onMessage(handler);

  receive({type: 'future'});
  receive({type: 'ready'});

  expect(handler.mock.calls).toEqual([[{type: 'ready'}]]);
});

test("the server's close reason is reported", () => {
  const {socket, onClose} = openConnection();

  socket.onclose({code: 4401, reason: 'device_removed'});

  expect(onClose).toHaveBeenCalledWith('device_removed');
});

test('closing from the app is not reported as a drop', () => {
  const {socket, onClose, close} = openConnection();

  close();

  expect(socket.close).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('a socket that opens after it was closed is closed again without credentials', () => {
  const {socket, close} = openConnection();
  close();

  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(2);
  expect(socket.send).not.toHaveBeenCalled();
});

describe('socket push', () => {
  test('delivers only push messages', () => {
    const {live, receive} = openConnection();
    const handler = jest.fn();
    createSocketPush(live, createMemoryStorage()).onMessage(handler);
    const payload = zPushPayload.parse(buildPush());

    receive({type: 'ready'});
    receive({type: 'push', payload});

    expect(handler.mock.calls).toEqual([[payload]]);
  });

  test('keeps its token across launches', async () => {
    const {live} = openConnection();
    const storage = createMemoryStorage();

    const token = await createSocketPush(live, storage).register();

    expect(await createSocketPush(live, storage).register()).toBe(token);
  });
});
