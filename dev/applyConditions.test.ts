import {createMemoryStorage} from '../jest/memoryStorage';
import type {PermissionService} from '../src/services/types';
import {
  applyOfflineCondition,
  applyPermissionCondition,
  createConditionalHttp,
} from './applyConditions';
import {loadConditionStore} from './conditions';

const grantedPermission: PermissionService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
};

test('conditions survive a restart', async () => {
  const storage = createMemoryStorage();
  await (await loadConditionStore(storage)).update({isOffline: true});

  const conditions = await loadConditionStore(storage);

  expect(conditions.get().isOffline).toBe(true);
});

test('an offline device sends no request', async () => {
  const conditions = await loadConditionStore(createMemoryStorage());
  const http = createConditionalHttp('http://127.0.0.1', conditions);
  const adapter = jest.fn();
  await conditions.update({isOffline: true});

  await expect(http.get('/feed', {adapter})).rejects.toMatchObject({
    code: 'ERR_NETWORK',
  });
  expect(adapter).not.toHaveBeenCalled();
});

test('the network status follows the offline condition', async () => {
  const conditions = await loadConditionStore(createMemoryStorage());
  const handler = jest.fn();
  const network = {
    onChange(report: (isConnected: boolean) => void) {
      report(true);
      return () => {};
    },
  };
  applyOfflineCondition(network, conditions).onChange(handler);

  await conditions.update({isOffline: true});
  await conditions.update({isOffline: false});

  expect(handler.mock.calls.flat()).toEqual([true, false, true]);
});

test("a permission override replaces the system's answer until it is cleared", async () => {
  const conditions = await loadConditionStore(createMemoryStorage());
  const location = applyPermissionCondition(
    grantedPermission,
    'location',
    conditions,
  );

  await conditions.setPermissions({location: 'blocked'});
  expect(await location.getPermission()).toBe('blocked');
  expect(await location.requestPermission()).toBe('blocked');

  await conditions.setPermissions({location: undefined});
  expect(await location.getPermission()).toBe('granted');
});
