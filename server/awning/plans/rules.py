"""Which plan a sync set's entitlements give, and what each plan allows."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from awning.plans.models import Entitlement, Plan
from awning.plans.schemas import PlanStatus

AREA_LIMITS = {Plan.FREE: 2, Plan.PRO: 10, Plan.PREMIUM: 25}
GRACE_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class PlanPeriod:
    plan: Plan
    expires_at: datetime
    will_renew: bool
    is_grace_period: bool


def iterate_periods(entitlements: Iterable[Entitlement]) -> Iterator[PlanPeriod]:
    for entitlement in entitlements:
        expires_at = entitlement.expires_at
        yield PlanPeriod(
            entitlement.plan, expires_at, entitlement.will_renew, is_grace_period=False
        )
        if entitlement.plan is Plan.PREMIUM:
            yield PlanPeriod(
                Plan.PRO, expires_at + GRACE_PERIOD, will_renew=False, is_grace_period=True
            )


def find_active_period(periods: Iterable[PlanPeriod], instant: datetime) -> PlanPeriod | None:
    """Return the unexpired period of the highest plan, preferring one that renews."""
    return max(
        (period for period in periods if period.expires_at > instant),
        key=lambda period: (AREA_LIMITS[period.plan], period.will_renew, period.expires_at),
        default=None,
    )


def compute_plan_status(entitlements: Iterable[Entitlement], now: datetime) -> PlanStatus:
    periods = list(iterate_periods(entitlements))
    period = find_active_period(periods, now)
    if period is None:
        return PlanStatus(
            plan=Plan.FREE,
            area_limit=AREA_LIMITS[Plan.FREE],
            expires_at=None,
            will_renew=False,
            is_grace_period=False,
            next_plan=None,
            next_plan_expires_at=None,
        )
    status = PlanStatus(
        plan=period.plan,
        area_limit=AREA_LIMITS[period.plan],
        expires_at=period.expires_at,
        will_renew=period.will_renew,
        is_grace_period=period.is_grace_period,
        next_plan=None if period.will_renew else Plan.FREE,
        next_plan_expires_at=None,
    )
    next_period = find_active_period(periods, period.expires_at)
    if next_period and not period.will_renew:
        status.next_plan = next_period.plan
        status.next_plan_expires_at = next_period.expires_at
    return status
