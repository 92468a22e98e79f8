from datetime import timedelta

import pytest
from sqlalchemy import select

from awning.areas.models import Area
from awning.plans.models import Plan
from awning.plans.service import apply_area_limit, get_plan_status, grant_plan
from awning.watch.coverage import update_coverage
from awning.watch.models import AreaCell
from tests.alerts.scenario import create_scenario
from tests.factories import START_TIME, create_area

PREMIUM_EXPIRY = "2027-03-11T12:00Z"
GRACE_EXPIRY = "2027-04-10T12:00Z"


@pytest.fixture
async def scenario(context, session):
    expires_at = START_TIME + timedelta(days=1)
    return await create_scenario(context, session, plan=Plan.PREMIUM, plan_expires_at=expires_at)


@pytest.fixture
async def areas(scenario, session):
    """Twelve watched areas, oldest first."""
    areas = [scenario.area]
    for index in range(1, 12):
        created_at = START_TIME + timedelta(minutes=index)
        areas.append(await create_area(session, scenario.sync_set, created_at=created_at))
    await update_coverage(session, [area.id for area in areas], START_TIME)
    await session.commit()
    return areas


async def get_paused_flags(session):
    query = select(Area.paused).where(Area.deleted_at.is_(None)).order_by(Area.created_at)
    return list(await session.scalars(query))


async def get_watched_area_ids(session):
    return set(await session.scalars(select(AreaCell.area_id)))


async def test_expired_premium_pauses_the_two_newest_of_twelve_areas(scenario, areas, session):
    await scenario.run_jobs(PREMIUM_EXPIRY)

    assert await get_paused_flags(session) == [False] * 10 + [True] * 2
    assert await get_watched_area_ids(session) == {area.id for area in areas[:10]}


async def test_no_alert_comes_from_an_area_that_the_expiry_paused(scenario, areas):
    await scenario.announce("In a paused area", area=areas[11])
    await scenario.announce("Kiln", area=areas[9])

    assert await scenario.collect_titles(PREMIUM_EXPIRY) == ["Now open: Kiln"]


@pytest.mark.parametrize("run_times", [[PREMIUM_EXPIRY, GRACE_EXPIRY], [GRACE_EXPIRY]])
async def test_end_of_the_grace_period_leaves_two_areas(scenario, areas, session, run_times):
    for run_time in run_times:
        await scenario.run_jobs(run_time)

    assert await get_paused_flags(session) == [False] * 2 + [True] * 10


async def test_deleting_an_area_resumes_the_oldest_paused_one(scenario, areas, session):
    await scenario.run_jobs(PREMIUM_EXPIRY)

    areas[0].deleted_at = scenario.now
    await apply_area_limit(session, [scenario.sync_set.id], scenario.now)

    assert await get_paused_flags(session) == [False] * 10 + [True]


async def test_upgrade_resumes_areas_from_the_time_of_the_upgrade(scenario, areas, session):
    await scenario.run_jobs(GRACE_EXPIRY)
    now = scenario.now

    await grant_plan(session, scenario.sync_set.id, Plan.PRO, now + timedelta(days=30), now)

    assert await get_paused_flags(session) == [False] * 10 + [True] * 2
    query = select(AreaCell.watched_since).filter_by(area_id=areas[2].id)
    assert set(await session.scalars(query)) == {now}


async def test_granting_free_revokes_a_premium_grant_without_a_grace_period(session, sync_set):
    expires_at = START_TIME + timedelta(days=30)
    await grant_plan(session, sync_set.id, Plan.PREMIUM, expires_at, START_TIME)

    await grant_plan(session, sync_set.id, Plan.FREE, START_TIME, START_TIME)

    assert (await get_plan_status(session, sync_set.id, START_TIME)).plan is Plan.FREE
    assert (sync_set.plan, sync_set.plan_expires_at) == (Plan.FREE, None)


async def test_granting_free_leaves_a_purchase(scenario, session):
    await grant_plan(session, scenario.sync_set.id, Plan.FREE, START_TIME, START_TIME)

    assert scenario.sync_set.plan is Plan.PREMIUM
