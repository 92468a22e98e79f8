import type {RootState} from '../../redux/store';
import type {PlanStatus} from '../../src/api/generated';
import {selectSnapshot} from '../sync/serverSlice';

/** The plan of a new sync set, for a first launch with no network. */
export const FREE_PLAN_STATUS: PlanStatus = {
  plan: 'free',
  areaLimit: 2,
  expiresAt: null,
  willRenew: false,
  isGracePeriod: false,
  nextPlan: null,
  nextPlanExpiresAt: null,
};

/** The plan as the server last reported it. The app never derives one from a receipt. */
export function selectPlanStatus(state: RootState): PlanStatus {
  return selectSnapshot(state)?.planStatus ?? FREE_PLAN_STATUS;
}
