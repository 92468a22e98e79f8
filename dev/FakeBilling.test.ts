import {createMemoryStorage} from '../jest/memoryStorage';
import {type Conditions, loadConditionStore} from './conditions';
import {FakeBilling} from './FakeBilling';

async function createBilling(changes: Partial<Conditions> = {}) {
  const conditions = await loadConditionStore(createMemoryStorage());
  await conditions.update(changes);
  const billing = new FakeBilling(
    conditions,
    async () => '2027-03-10T12:00:00Z',
  );
  return {billing, conditions};
}

test('a purchase expires 30 days after the dev clock time', async () => {
  const {billing} = await createBilling();

  const {receipt} = await billing.buy('pro');

  expect(JSON.parse(receipt)).toMatchObject({
    plan: 'pro',
    expiresAt: '2027-04-09T12:00:00.000Z',
    willRenew: true,
  });
});

test('restore returns the latest purchase', async () => {
  const {billing} = await createBilling();
  await billing.buy('pro');
  const upgrade = await billing.buy('premium');

  expect(await billing.restore()).toEqual([upgrade]);
});

test.each([
  [{billingOutcome: 'cancel'}, 'cancelled'],
  [{billingOutcome: 'refusal'}, 'refused'],
  [{billingOutcome: 'offline'}, 'offline'],
  [{billingOutcome: 'unavailable'}, 'unavailable'],
  [{isOffline: true}, 'offline'],
] as const)('with %j a purchase fails as %s', async (changes, reason) => {
  const {billing, conditions} = await createBilling(changes);

  await expect(billing.buy('pro')).rejects.toMatchObject({reason});
  expect(conditions.get().receipt).toBeNull();
});

test('a pending purchase ends with the next outcome', async () => {
  const {billing, conditions} = await createBilling({
    billingOutcome: 'pending',
  });
  const purchase = billing.buy('pro').catch(error => error.reason);

  await conditions.update({billingOutcome: 'refusal'});

  expect(await purchase).toBe('refused');
});

test('cancelling reports an entitlement that will not renew', async () => {
  const {billing} = await createBilling();
  const handler = jest.fn();
  billing.onEntitlement(handler);
  await billing.buy('pro');

  await billing.cancelSubscription();

  expect(JSON.parse(handler.mock.calls[0][0].receipt).willRenew).toBe(false);
});
