from datetime import timedelta

import pytest

from awning.plans.models import Entitlement, Plan
from awning.plans.rules import compute_plan_status
from tests.factories import START_TIME


def build_entitlement(plan, *, days_left, will_renew=False):
    expires_at = START_TIME + timedelta(days=days_left)
    return Entitlement(plan=plan, expires_at=expires_at, will_renew=will_renew)


@pytest.mark.parametrize(
    ("plan", "days_left", "expected_plan", "area_limit", "is_grace_period"),
    [
        (Plan.PRO, 1, Plan.PRO, 10, False),
        (Plan.PRO, 0, Plan.FREE, 2, False),
        (Plan.PREMIUM, 1, Plan.PREMIUM, 25, False),
        (Plan.PREMIUM, 0, Plan.PRO, 10, True),
        (Plan.PREMIUM, -29, Plan.PRO, 10, True),
        (Plan.PREMIUM, -30, Plan.FREE, 2, False),
    ],
)
def test_plan_follows_the_expiry(plan, days_left, expected_plan, area_limit, is_grace_period):
    status = compute_plan_status([build_entitlement(plan, days_left=days_left)], START_TIME)

    assert status.plan is expected_plan
    assert status.area_limit == area_limit
    assert status.is_grace_period is is_grace_period


def test_highest_active_entitlement_wins():
    pro = build_entitlement(Plan.PRO, days_left=300, will_renew=True)
    premium = build_entitlement(Plan.PREMIUM, days_left=5)

    status = compute_plan_status([pro, premium], START_TIME)

    assert (status.plan, status.expires_at) == (Plan.PREMIUM, premium.expires_at)
    assert (status.next_plan, status.next_plan_expires_at) == (Plan.PRO, pro.expires_at)


def test_expiring_premium_shows_the_end_of_its_grace_period():
    status = compute_plan_status([build_entitlement(Plan.PREMIUM, days_left=5)], START_TIME)

    assert status.next_plan is Plan.PRO
    assert status.next_plan_expires_at == START_TIME + timedelta(days=35)


def test_expiring_pro_is_followed_by_free():
    status = compute_plan_status([build_entitlement(Plan.PRO, days_left=5)], START_TIME)

    assert (status.next_plan, status.next_plan_expires_at) == (Plan.FREE, None)


def test_renewing_plan_has_no_next_plan():
    premium = build_entitlement(Plan.PREMIUM, days_left=5, will_renew=True)

    status = compute_plan_status([premium], START_TIME)

    assert (status.will_renew, status.next_plan) == (True, None)


def test_pro_bought_during_the_grace_period_shows_as_renewing():
    expired_premium = build_entitlement(Plan.PREMIUM, days_left=-1)
    pro = build_entitlement(Plan.PRO, days_left=28, will_renew=True)

    status = compute_plan_status([expired_premium, pro], START_TIME)

    assert (status.will_renew, status.is_grace_period) == (True, False)
