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

test('a refused permission is still denied after a restart', async () => {
  await createService('denied').requestPermission();

  expect(await createService('denied').getPermission()).toBe('denied');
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
