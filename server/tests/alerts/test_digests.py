from datetime import datetime

import pytest

from awning.alerts.models import AlertKind, PushKind
from awning.alerts.settings import change_timezone
from awning.openings.models import OpeningState
from awning.plans.models import Plan
from awning.plans.service import grant_plan
from tests.alerts.scenario import create_scenario

DAILY_TITLE = "Daily digest: 1 new place in Home"
MONTHLY_TITLE = "Monthly digest: 1 new place in Home"


@pytest.fixture
async def daily(scenario):
    await scenario.set_preferences(mode="daily", digest_time="09:00")
    return scenario


@pytest.fixture
async def free(context, session):
    return await create_scenario(context, session, plan=Plan.FREE)


async def test_daily_digest_is_sent_once_at_the_digest_time(daily):
    await daily.announce()

    assert await daily.run_jobs("2027-03-11T08:59Z") == []
    [payload] = await daily.run_jobs("2027-03-11T09:00Z")
    assert (payload.kind, payload.title, payload.event_id) == (PushKind.DIGEST, DAILY_TITLE, None)
    assert await daily.run_jobs("2027-03-12T09:00Z") == []


async def test_digest_whose_only_place_was_withdrawn_is_not_sent(daily):
    opening = await daily.announce(kind=AlertKind.HEADS_UP)
    opening.state = OpeningState.WITHDRAWN

    assert await daily.run_jobs("2027-03-11T09:00Z") == []


async def test_digest_includes_heads_ups_and_renames(daily):
    await daily.announce("Verre", kind=AlertKind.HEADS_UP)
    await daily.announce("Renamed", is_digest_only=True)

    [payload] = await daily.run_jobs("2027-03-11T09:00Z")

    assert payload.body.splitlines() == [
        "Renamed · Cafe · 240 m from Home",
        "Verre (soon) · Cafe · 240 m from Home",
    ]


async def test_places_beyond_the_twentieth_are_not_repeated_in_the_next_digest(daily):
    for index in range(22):
        await daily.announce(f"Cafe {index}")

    [payload] = await daily.run_jobs("2027-03-11T09:00Z")

    assert payload.body.endswith("\nand 2 more")
    assert await daily.run_jobs("2027-03-12T09:00Z") == []


async def test_worker_that_was_down_over_the_digest_time_sends_one_digest(daily):
    await daily.announce("Kiln")
    daily.set_time("2027-03-13T11:00Z")
    await daily.announce("Korn")

    assert await daily.collect_titles() == ["Daily digest: 2 new places in Home"]
    assert await daily.run_jobs("2027-03-14T09:00Z") == []


async def test_settings_change_during_an_outage_does_not_postpone_an_overdue_digest(free):
    await free.announce()
    free.set_time("2027-04-01T10:00Z")

    await free.set_preferences(digest_time="08:00")

    assert await free.collect_titles() == [MONTHLY_TITLE]


async def test_digest_follows_a_new_digest_time(daily):
    await daily.announce()

    await daily.set_preferences(digest_time="18:00")

    assert await daily.collect_titles("2027-03-10T18:00Z") == [DAILY_TITLE]


async def test_digest_follows_a_zone_change(daily, session):
    await daily.announce()

    await change_timezone(session, daily.sync_set.id, "America/Los_Angeles", daily.now)

    assert await daily.run_jobs("2027-03-10T08:59-08:00") == []
    assert await daily.collect_titles("2027-03-10T09:00-08:00") == [DAILY_TITLE]


async def test_digest_that_quiet_hours_hold_is_sent_when_they_are_turned_off(free):
    await free.set_preferences(digest_time="23:00", quiet_enabled=True)
    await free.announce()
    assert await free.run_jobs("2027-04-01T23:30Z") == []

    await free.set_preferences(quiet_enabled=False)

    assert await free.collect_titles() == [MONTHLY_TITLE]


async def test_digest_that_an_outage_delayed_into_quiet_hours_survives_a_settings_change(free):
    await free.set_preferences(quiet_enabled=True)
    await free.announce()
    assert await free.run_jobs("2027-04-01T23:00Z") == []

    await free.set_preferences(preopening=False)

    assert await free.collect_titles("2027-04-02T07:00Z") == [MONTHLY_TITLE]


async def test_zone_change_past_the_digest_time_does_not_skip_a_month(free, session):
    await free.announce()
    free.set_time("2027-04-01T08:00Z")

    await change_timezone(session, free.sync_set.id, "Asia/Dubai", free.now)

    assert await free.collect_titles() == [MONTHLY_TITLE]


async def test_digest_time_that_has_passed_today_applies_from_tomorrow(daily):
    await daily.announce()
    daily.set_time("2027-03-10T20:00Z")

    await daily.set_preferences(digest_time="18:00")

    assert await daily.run_jobs("2027-03-11T17:59Z") == []
    assert await daily.collect_titles("2027-03-11T18:00Z") == [DAILY_TITLE]


async def test_switch_to_realtime_leaves_the_pending_digest_as_scheduled(daily):
    await daily.announce("Kiln")

    await daily.set_preferences(mode="realtime")
    await daily.announce("Korn")

    assert await daily.collect_titles() == ["Now open: Korn"]
    [digest] = await daily.run_jobs("2027-03-11T09:00Z")
    assert digest.body == "Kiln · Cafe · 240 m from Home"


async def test_switch_to_daily_takes_what_is_not_announced_and_repeats_nothing(scenario):
    await scenario.set_preferences(quiet_enabled=True)
    await scenario.announce("Announced")
    await scenario.announce("Renamed", is_digest_only=True)
    await scenario.run_jobs()
    scenario.set_time("2027-03-10T23:00Z")
    await scenario.announce("Held")

    await scenario.set_preferences(mode="daily")

    assert await scenario.run_jobs("2027-03-11T07:00Z") == []
    [digest] = await scenario.run_jobs("2027-03-11T09:00Z")
    assert [line.split()[0] for line in digest.body.splitlines()] == ["Held", "Renamed"]


async def test_free_gets_a_monthly_digest_without_preopening_places(free):
    await free.announce("Kiln")
    await free.announce("Verre", kind=AlertKind.HEADS_UP)

    assert await free.run_jobs("2027-04-01T08:59Z") == []
    assert await free.collect_titles("2027-04-01T09:00Z") == [MONTHLY_TITLE]


async def test_upgrade_pushes_no_backlog_and_keeps_the_pending_digest(free, session):
    await free.announce()

    expires_at = datetime.fromisoformat("2028-01-01T00:00Z")
    await grant_plan(session, free.sync_set.id, Plan.PRO, expires_at, free.now)

    assert await free.run_jobs("2027-04-01T08:59Z") == []
    assert await free.collect_titles("2027-04-01T09:00Z") == [MONTHLY_TITLE]


async def test_downgrade_moves_held_alerts_to_the_monthly_digest(context, session):
    expires_at = datetime.fromisoformat("2027-03-11T02:00Z")
    scenario = await create_scenario(context, session, plan_expires_at=expires_at)
    await scenario.set_preferences(quiet_enabled=True)
    scenario.set_time("2027-03-10T23:00Z")
    await scenario.announce()

    assert await scenario.run_jobs("2027-03-11T07:00Z") == []
    assert await scenario.collect_titles("2027-04-01T09:00Z") == [MONTHLY_TITLE]
