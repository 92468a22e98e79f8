import {useState} from 'react';
import {useStore} from 'react-redux';

import {selectPlanStatus} from '../../../features/plans/planStatus';
import {
  buyPlan,
  restorePurchases,
  type PurchaseOutcome,
} from '../../../features/plans/purchases';
import {useAppDispatch} from '../../../redux/hooks';
import type {RootState} from '../../../redux/store';
import {useToast} from '../../components/Toast';
import type {PaidPlan} from '../../services/types';
import {PLAN_DETAILS} from './planText';

type Activity = 'buying' | 'restoring';

export const OUTCOME_TOASTS = {
  pending: {
    message: 'Purchase received. Your plan starts as soon as we confirm it.',
    isError: false,
  },
  nothingToRestore: {
    message: 'No active purchases were found for this store account.',
    isError: true,
  },
  cancelled: {
    message: "Cancelled. You haven't been charged.",
    isError: false,
  },
  refused: {
    message: "The purchase was declined. Your plan hasn't changed.",
    isError: true,
  },
  offline: {
    message: "Couldn't reach the store. Your plan hasn't changed.",
    isError: true,
  },
  unavailable: {
    message: "Purchases aren't available in this version of Awning.",
    isError: true,
  },
} satisfies Record<Exclude<PurchaseOutcome, 'confirmed'>, unknown>;

/** Buys and restores with a toast for each outcome. Both resolve to whether they succeeded. */
export function usePurchases() {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const showToast = useToast();
  const [activity, setActivity] = useState<Activity | null>(null);

  async function trackPurchase(
    newActivity: Activity,
    purchase: Promise<PurchaseOutcome>,
  ): Promise<boolean> {
    setActivity(newActivity);
    const outcome = await purchase;
    setActivity(null);
    const {plan} = selectPlanStatus(store.getState());
    if (outcome !== 'confirmed') {
      showToast(OUTCOME_TOASTS[outcome]);
      return outcome === 'pending';
    }
    if (plan !== 'free') {
      showToast({message: `You're on ${PLAN_DETAILS[plan].name}.`});
      return true;
    }
    // A restored receipt may have expired; after a purchase, only the sync is missing.
    const isBuying = newActivity === 'buying';
    showToast(OUTCOME_TOASTS[isBuying ? 'pending' : 'nothingToRestore']);
    return isBuying;
  }

  return {
    activity,
    buyPlan: (plan: PaidPlan) =>
      trackPurchase('buying', dispatch(buyPlan(plan))),
    restorePurchases: () =>
      trackPurchase('restoring', dispatch(restorePurchases())),
  };
}
