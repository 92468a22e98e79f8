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
import type {Plan} from '../../api/generated';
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

/** `boughtPlan` is null for a restore. `plan` is the plan in force after the outcome. */
function describeOutcome(
  outcome: PurchaseOutcome,
  plan: Plan,
  boughtPlan: PaidPlan | null,
) {
  if (outcome !== 'confirmed') {
    return OUTCOME_TOASTS[outcome];
  }
  if (boughtPlan === 'pro' && plan === 'premium') {
    return {message: 'Pro starts when Premium ends.', isError: false};
  }
  if (boughtPlan && boughtPlan !== plan) {
    // The server accepted the receipt, and the sync that follows it failed.
    return OUTCOME_TOASTS.pending;
  }
  return plan === 'free'
    ? OUTCOME_TOASTS.nothingToRestore
    : {message: `You're on ${PLAN_DETAILS[plan].name}.`, isError: false};
}

/** Buys and restores with a toast for each outcome. Both resolve to whether they succeeded. */
export function usePurchases({hasPurchaseBar = false} = {}) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const showToast = useToast();
  const [activity, setActivity] = useState<Activity | null>(null);

  async function runPurchase(boughtPlan: PaidPlan | null): Promise<boolean> {
    setActivity(boughtPlan ? 'buying' : 'restoring');
    const outcome = await dispatch(
      boughtPlan ? buyPlan(boughtPlan) : restorePurchases(),
    );
    setActivity(null);
    const {plan} = selectPlanStatus(store.getState());
    const toast = describeOutcome(outcome, plan, boughtPlan);
    const isSuccess = outcome !== 'cancelled' && !toast.isError;
    // The purchase bar stays on screen only after a failure.
    showToast({...toast, isRaised: hasPurchaseBar && !isSuccess});
    return isSuccess;
  }

  return {
    activity,
    buyPlan: (plan: PaidPlan) => runPurchase(plan),
    restorePurchases: () => runPurchase(null),
  };
}
