import pytest

from awning.alerts.settings import change_timezone


@pytest.fixture(autouse=True)
async def quiet_hours(scenario):
    await scenario.set_preferences(quiet_enabled=True, quiet_start="22:00", quiet_end="07:00")


async def test_alert_at_2300_is_sent_once_at_0700(scenario):
    scenario.set_time("2027-03-10T23:00Z")
    await scenario.announce()

    assert await scenario.run_jobs() == []
    assert await scenario.run_jobs("2027-03-11T06:59Z") == []
    assert await scenario.collect_titles("2027-03-11T07:00Z") == ["Now open: Kiln"]
    assert await scenario.run_jobs("2027-03-11T08:00Z") == []


async def test_alerts_held_before_and_after_midnight_go_out_as_one_push(scenario):
    scenario.set_time("2027-03-10T23:00Z")
    await scenario.announce("Kiln")
    scenario.set_time("2027-03-11T03:00Z")
    await scenario.announce("Korn")

    assert await scenario.collect_titles("2027-03-11T07:00Z") == ["2 new places in Home"]


@pytest.mark.parametrize(
    ("created_at", "minute_before_end", "quiet_end"),
    [
        ("2027-03-27T23:00+01:00", "2027-03-28T06:59+02:00", "2027-03-28T07:00+02:00"),
        ("2027-10-30T23:00+02:00", "2027-10-31T06:59+01:00", "2027-10-31T07:00+01:00"),
    ],
)
async def test_alert_is_held_until_local_0700_across_a_daylight_saving_change(
    scenario, session, created_at, minute_before_end, quiet_end
):
    await change_timezone(session, scenario.sync_set.id, "Europe/Berlin", scenario.now)
    scenario.set_time(created_at)
    await scenario.announce()

    assert await scenario.run_jobs(minute_before_end) == []
    assert await scenario.collect_titles(quiet_end) == ["Now open: Kiln"]


async def test_turning_quiet_hours_off_releases_held_alerts(scenario):
    scenario.set_time("2027-03-10T23:00Z")
    await scenario.announce()

    await scenario.set_preferences(quiet_enabled=False)

    assert await scenario.collect_titles() == ["Now open: Kiln"]


async def test_earlier_quiet_end_reschedules_held_alerts(scenario):
    scenario.set_time("2027-03-10T23:00Z")
    await scenario.announce()

    await scenario.set_preferences(quiet_end="05:00")

    assert await scenario.run_jobs("2027-03-11T04:59Z") == []
    assert await scenario.collect_titles("2027-03-11T05:00Z") == ["Now open: Kiln"]


async def test_zone_change_moves_held_alerts_to_0700_in_the_new_zone(scenario, session):
    scenario.set_time("2027-03-10T23:00Z")
    await scenario.announce()

    await change_timezone(session, scenario.sync_set.id, "Asia/Dubai", scenario.now)

    assert await scenario.run_jobs("2027-03-11T06:59+04:00") == []
    assert await scenario.collect_titles("2027-03-11T07:00+04:00") == ["Now open: Kiln"]


async def test_alert_that_an_outage_delayed_into_quiet_hours_is_held(scenario):
    scenario.set_time("2027-03-10T21:00Z")
    await scenario.announce()

    assert await scenario.run_jobs("2027-03-10T23:00Z") == []
    assert await scenario.collect_titles("2027-03-11T07:00Z") == ["Now open: Kiln"]


async def test_digest_inside_quiet_hours_moves_to_their_end(scenario):
    await scenario.set_preferences(mode="daily", digest_time="23:00")
    await scenario.announce("Kiln")
    assert await scenario.run_jobs("2027-03-10T23:00Z") == []
    scenario.set_time("2027-03-11T02:00Z")
    await scenario.announce("Korn")

    titles = await scenario.collect_titles("2027-03-11T07:00Z")

    assert titles == ["Daily digest: 2 new places in Home"]
