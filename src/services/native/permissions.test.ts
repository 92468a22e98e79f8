import {Platform} from 'react-native';

import {createPermissionService} from './permissions';
import {storage} from './storage';

function createService(checkStatus, requestStatus = checkStatus) {
  return createPermissionService({
    name: 'location',
    check: async () => checkStatus,
    request: async () => requestStatus,
  });
}

beforeEach(() => storage.clear());

test('a permission that was never requested is undetermined', async () => {
  expect(await createService('denied').getPermission()).toBe('undetermined');
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['granted', 'denied'],
])(
  'after the result %s and a restart, a failed check is %s on Android and undetermined on iOS',
  async (result, expected) => {
    await createService('denied', result).requestPermission();

    expect(await createService('denied').getPermission()).toBe(
      Platform.select({android: expected, ios: 'undetermined'}),
    );
  },
);

test('the result of a request is returned when storage is full', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('full'));

  expect(await createService('granted').requestPermission()).toBe('granted');
});

test('a request after "don\'t ask again" is blocked', async () => {
  const service = createService('denied', 'blocked');

  expect(await service.requestPermission()).toBe('blocked');
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the system status %s as %s', async (systemStatus, expected) => {
  expect(await createService(systemStatus).getPermission()).toBe(expected);
});
