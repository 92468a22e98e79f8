import NetInfo from '@react-native-community/netinfo';

import {createNetworkService} from './network';

test('turns off the reachability probe', () => {
  createNetworkService();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const handler = jest.fn();
  createNetworkService().onChange(handler);

  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({isConnected});

  expect(handler).toHaveBeenCalledWith(expected);
});
