import type {Plan, PlanStatus} from '../../api/generated';
import {formatDate, type Instant} from '../../utils/dates';
import {formatCount} from '../../utils/text';

interface PlanDetails {
  name: string;
  areaLimit: number;
  features: string[];
}

export const PLAN_DETAILS: Record<Plan, PlanDetails> = {
  free: {name: 'Free', areaLimit: 2, features: ['Monthly digest']},
  pro: {
    name: 'Pro',
    areaLimit: 10,
    features: [
      'Real-time alerts or a daily digest',
      'Heads-up before opening day',
    ],
  },
  premium: {name: 'Premium', areaLimit: 25, features: ['Everything in Pro']},
};

/** Returns "Renews 10 Feb" or "Ends 10 Feb", and undefined for a plan with no expiry. */
export function describeExpiry(
  {expiresAt, willRenew}: PlanStatus,
  now: Instant,
): string | undefined {
  return expiresAt
    ? `${willRenew ? 'Renews' : 'Ends'} ${formatDate(expiresAt, now)}`
    : undefined;
}

/** Describes the plans that follow one that does not renew, with their dates. */
export function describeDowngrade(
  {plan, expiresAt, isGracePeriod, nextPlan, nextPlanExpiresAt}: PlanStatus,
  now: Instant,
): string | null {
  if (!expiresAt || !nextPlan) {
    return null;
  }
  const endDate = formatDate(expiresAt, now);
  const nextName = PLAN_DETAILS[nextPlan].name;
  if (isGracePeriod) {
    return `Premium has ended. You keep Pro until ${endDate}, then move to ${nextName}.`;
  }
  const nextPeriod = nextPlanExpiresAt
    ? `${nextName} until ${formatDate(nextPlanExpiresAt, now)}`
    : nextName;
  return `${PLAN_DETAILS[plan].name} ends on ${endDate}. Then you're on ${nextPeriod}.`;
}

/** Says how many of `areaCount` areas `plan` pauses, or returns null if all of them fit. */
export function describeExcessAreas(
  plan: Plan,
  areaCount: number,
): string | null {
  const {name, areaLimit} = PLAN_DETAILS[plan];
  const excessCount = areaCount - areaLimit;
  if (excessCount <= 0) {
    return null;
  }
  const areas =
    excessCount === 1 ? 'newest area' : `${excessCount} newest areas`;
  return `${name} watches ${areaLimit} areas, so your ${areas} will pause.`;
}

export function describeUsage(areaCount: number, areaLimit: number): string {
  const pausedCount = areaCount - areaLimit;
  return pausedCount > 0
    ? `You're using all ${areaLimit} areas, with ${pausedCount} more paused.`
    : `You're using ${areaCount} of ${formatCount(areaLimit, 'area')}.`;
}
