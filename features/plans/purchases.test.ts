import {buildPlanStatus, buildSyncResponse} from '../../jest/builders';
import {buildErrorReply, NETWORK_FAILURE} from '../../jest/ScriptedServer';
import {
  advanceTime,
  createSyncingStore,
  relaunchApp,
  startTasks,
} from '../../jest/testStore';
import {BillingError} from '../../src/services/billing';
import {joinSyncSet} from '../devices/devices';
import {selectPlanStatus} from './planStatus';
import {buyPlan, restorePurchases} from './purchases';

jest.useFakeTimers();

/** Returns a store on Free whose server grants Pro for any receipt but `forged`. */
function createFreeStore() {
  const context = createSyncingStore();
  const {server} = context;
  server.setReplies('POST /receipts', ({body}) => {
    if (body.receipt === 'forged') {
      return buildErrorReply(422, 'receipt_refused');
    }
    const planStatus = buildPlanStatus('pro');
    server.setReplies('POST /sync', buildSyncResponse({planStatus}));
    return planStatus;
  });
  return {
    ...context,
    getPlan: () => selectPlanStatus(context.store.getState()).plan,
  };
}

test('a purchase resolves once the server reports the plan', async () => {
  const {store, getPlan} = createFreeStore();

  expect(await store.dispatch(buyPlan('pro'))).toBe('confirmed');
  expect(getPlan()).toBe('pro');
});

test.each(['cancelled', 'refused', 'offline', 'unavailable'] as const)(
  'the store outcome %s reaches no server',
  async reason => {
    const {store, server, services} = createFreeStore();
    services.billing.buy.mockRejectedValue(new BillingError(reason));

    expect(await store.dispatch(buyPlan('pro'))).toBe(reason);
    expect(server.requests).toEqual([]);
  },
);

test('a refused receipt changes no plan and is not kept', async () => {
  const {store, services, getPlan} = createFreeStore();
  services.billing.buy.mockResolvedValue({receipt: 'forged'});

  expect(await store.dispatch(buyPlan('pro'))).toBe('refused');
  expect(getPlan()).toBe('free');
  expect(store.getState().purchases.pendingReceipts).toEqual([]);
});

test('a receipt that could not reach the server is submitted after a restart', async () => {
  const context = createFreeStore();
  context.server.isOffline = true;
  const outcome = await context.store.dispatch(buyPlan('pro'));
  context.server.isOffline = false;

  const store = await relaunchApp(context);
  startTasks(store);
  await advanceTime();

  expect(outcome).toBe('pending');
  expect(selectPlanStatus(store.getState()).plan).toBe('pro');
});

test('a pending receipt is retried once per sync', async () => {
  const {store, server} = createFreeStore();
  server.setReplies('POST /receipts', NETWORK_FAILURE);
  startTasks(store);
  await advanceTime();

  await store.dispatch(buyPlan('pro'));
  await advanceTime(120_000);

  expect(server.getRequests('POST /receipts')).toHaveLength(3);
});

test.each([
  [[], 'nothingToRestore'],
  [['forged'], 'refused'],
  [['forged', 'genuine'], 'confirmed'],
])('restoring %j gives %s', async (receipts, expected) => {
  const {store, services} = createFreeStore();
  services.billing.restore.mockResolvedValue(
    receipts.map(receipt => ({receipt})),
  );

  expect(await store.dispatch(restorePurchases())).toBe(expected);
});

test('an entitlement that the store reports by itself is submitted', async () => {
  const {store, events, getPlan} = createFreeStore();
  startTasks(store);

  events.entitlement.emit({receipt: 'renewal'});
  await advanceTime();

  expect(getPlan()).toBe('pro');
});

test('purchases are restored after joining, once the store is reachable', async () => {
  const {store, server, services, getPlan} = createFreeStore();
  server.setReplies('POST /sync-set/devices', {
    syncSetId: 'set-2',
    deviceId: 'device-2',
    syncCode: 'ABCD2345WXYZ',
  });
  services.billing.restore.mockRejectedValue(new BillingError('offline'));
  startTasks(store);
  await store.dispatch(joinSyncSet('ABCD2345WXYZ'));
  await advanceTime();

  services.billing.restore
    .mockClear()
    .mockResolvedValue([{receipt: 'genuine'}]);
  await advanceTime(180_000);

  expect(getPlan()).toBe('pro');
  expect(services.billing.restore).toHaveBeenCalledTimes(1);
});
