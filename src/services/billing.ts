import type {BillingService} from './types';

export type BillingFailure =
  | 'cancelled'
  | 'refused'
  | 'offline'
  | 'unavailable';

export class BillingError extends Error {
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure) {
    super(`Billing request failed: reason=${reason}`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('unavailable');
}

/** The `BillingService` of a build without a billing vendor. */
export const unavailableBilling: BillingService = {
  getPlans: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  onEntitlement: () => () => {},
};

/** Classifies a rejection of `BillingService`. An unknown one counts as a refusal. */
export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.reason : 'refused';
}
