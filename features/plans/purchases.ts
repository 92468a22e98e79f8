import {combineSubscriptions, subscribeToActions} from '../../redux/listeners';
import type {AppThunk} from '../../redux/store';
import {type FailureCode, getFailure} from '../../src/api/errors';
import {zPlanStatus} from '../../src/api/generated/zod.gen';
import {
  type BillingFailure,
  getBillingFailure,
} from '../../src/services/billing';
import type {
  Entitlement,
  PaidPlan,
  Unsubscribe,
} from '../../src/services/types';
import {sendMemberRequest} from '../devices/membership';
import {syncFinished} from '../sync/sessionSlice';
import {syncState} from '../sync/synchronize';
import {
  receiptReceived,
  receiptSettled,
  restoreFinished,
} from './purchasesSlice';

/** `pending`: the store took the purchase, and the server will receive its receipt later. */
export type PurchaseOutcome =
  | 'confirmed'
  | 'pending'
  | 'nothingToRestore'
  | BillingFailure;

const FINAL_REFUSALS: FailureCode[] = [
  'receipt_refused',
  'invalid_request',
  'body_too_large',
];

const submitReceipt =
  (receipt: string): AppThunk<Promise<PurchaseOutcome>> =>
  async dispatch => {
    const outcome = await dispatch(
      sendMemberRequest({
        method: 'POST',
        url: '/receipts',
        data: {receipt},
        schema: zPlanStatus,
      }),
    ).then(
      (): PurchaseOutcome => 'confirmed',
      (error): PurchaseOutcome =>
        FINAL_REFUSALS.includes(getFailure(error).code) ? 'refused' : 'pending',
    );
    if (outcome !== 'pending') {
      dispatch(receiptSettled(receipt));
    }
    return outcome;
  };

/** Stores the receipts, submits them, and returns the best of their outcomes. */
const redeemEntitlements =
  (entitlements: Entitlement[]): AppThunk<Promise<PurchaseOutcome>> =>
  async dispatch => {
    const outcomes = await Promise.all(
      entitlements.map(({receipt}) => {
        dispatch(receiptReceived(receipt));
        return dispatch(submitReceipt(receipt));
      }),
    );
    if (outcomes.includes('confirmed')) {
      await dispatch(syncState());
      return 'confirmed';
    }
    return outcomes.includes('pending')
      ? 'pending'
      : outcomes[0] ?? 'nothingToRestore';
  };

export const buyPlan =
  (planId: PaidPlan): AppThunk<Promise<PurchaseOutcome>> =>
  (dispatch, _getState, {services}) =>
    services.billing
      .buy(planId)
      .then(
        entitlement => dispatch(redeemEntitlements([entitlement])),
        getBillingFailure,
      );

export const restorePurchases =
  (): AppThunk<Promise<PurchaseOutcome>> =>
  (dispatch, _getState, {services}) =>
    services.billing
      .restore()
      .then(
        entitlements => dispatch(redeemEntitlements(entitlements)),
        getBillingFailure,
      );

/** Completes the restore that follows a join, and resubmits the pending receipts. */
const resumePurchases =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {receiptTasks}) =>
    receiptTasks.coalesce('resumePurchases', async () => {
      const {isRestoreDue, pendingReceipts} = getState().purchases;
      await dispatch(
        redeemEntitlements(pendingReceipts.map(receipt => ({receipt}))),
      );
      if (isRestoreDue && (await dispatch(restorePurchases())) !== 'offline') {
        dispatch(restoreFinished());
      }
    });

export const startEntitlementUpdates =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _getState, {services}) =>
    combineSubscriptions(
      services.billing.onEntitlement(entitlement =>
        dispatch(redeemEntitlements([entitlement])),
      ),
      dispatch(
        subscribeToActions(
          action => syncFinished.match(action) && action.payload === null,
          () => dispatch(resumePurchases()),
        ),
      ),
    );
