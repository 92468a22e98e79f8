import {addDays} from 'date-fns';
import {nanoid} from 'nanoid';

import {BillingError, type BillingFailure} from '../src/services/billing';
import {createEmitter} from '../src/services/emitter';
import type {
  BillingService,
  Entitlement,
  PaidPlan,
  PlanOffer,
  Unsubscribe,
} from '../src/services/types';
import type {BillingOutcome, ConditionStore} from './conditions';

const BILLING_PERIOD_DAYS = 30;

const OFFERS: PlanOffer[] = [
  {planId: 'pro', price: '€2.99'},
  {planId: 'premium', price: '€5.99'},
];

const FAILURES: Partial<Record<BillingOutcome, BillingFailure>> = {
  cancel: 'cancelled',
  refusal: 'refused',
  offline: 'offline',
  unavailable: 'unavailable',
};

/** A receipt is this object as JSON, which server/dev/fake_receipts.py accepts. */
interface Subscription {
  subscriptionId: string;
  plan: PaidPlan;
  expiresAt: string;
  willRenew: boolean;
}

/** A store with one account per device, whose answers follow `billingOutcome`. */
export class FakeBilling implements BillingService {
  private readonly entitlements = createEmitter<Entitlement>();
  private readonly conditions: ConditionStore;
  private readonly getServerTime: () => Promise<string>;

  constructor(
    conditions: ConditionStore,
    getServerTime: () => Promise<string>,
  ) {
    this.conditions = conditions;
    this.getServerTime = getServerTime;
  }

  async getPlans(): Promise<PlanOffer[]> {
    await this.simulateRequest(['offline', 'unavailable']);
    return OFFERS;
  }

  async buy(plan: PaidPlan): Promise<Entitlement> {
    await this.simulateRequest([
      'offline',
      'unavailable',
      'refused',
      'cancelled',
    ]);
    const now = await this.getServerTime();
    return this.saveSubscription({
      subscriptionId: this.getSubscription()?.subscriptionId ?? nanoid(),
      plan,
      expiresAt: addDays(now, BILLING_PERIOD_DAYS).toISOString(),
      willRenew: true,
    });
  }

  async restore(): Promise<Entitlement[]> {
    await this.simulateRequest(['offline', 'unavailable', 'refused']);
    const {receipt} = this.conditions.get();
    return receipt ? [{receipt}] : [];
  }

  onEntitlement(handler: (entitlement: Entitlement) => void): Unsubscribe {
    return this.entitlements.subscribe(handler);
  }

  /** Extends the subscription by one period, as the store does at its expiry. */
  renewSubscription(): Promise<void> {
    return this.changeSubscription(({expiresAt}) => ({
      expiresAt: addDays(expiresAt, BILLING_PERIOD_DAYS).toISOString(),
      willRenew: true,
    }));
  }

  /** Turns off renewal, as the user does in the store. */
  cancelSubscription(): Promise<void> {
    return this.changeSubscription(() => ({willRenew: false}));
  }

  /** Waits while the outcome is `pending`, then throws it if it is in `possibleFailures`. */
  private async simulateRequest(possibleFailures: BillingFailure[]) {
    while (this.conditions.get().billingOutcome === 'pending') {
      await this.waitForConditionChange();
    }
    const {isOffline, billingOutcome} = this.conditions.get();
    const failure = isOffline ? 'offline' : FAILURES[billingOutcome];
    if (failure && possibleFailures.includes(failure)) {
      throw new BillingError(failure);
    }
  }

  private waitForConditionChange(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = this.conditions.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  private getSubscription(): Subscription | null {
    return JSON.parse(this.conditions.get().receipt ?? 'null');
  }

  private async saveSubscription(subscription: Subscription) {
    const receipt = JSON.stringify(subscription);
    await this.conditions.update({receipt});
    return {receipt};
  }

  private async changeSubscription(
    getChanges: (subscription: Subscription) => Partial<Subscription>,
  ) {
    const subscription = this.getSubscription();
    if (!subscription) {
      throw new Error('The store account has no subscription');
    }
    const changed = {...subscription, ...getChanges(subscription)};
    this.entitlements.emit(await this.saveSubscription(changed));
  }
}
