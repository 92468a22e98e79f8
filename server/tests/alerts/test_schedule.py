from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from awning.alerts.models import DeliveryMode
from awning.alerts.schedule import get_delivery_time, get_next_digest_time
from tests.alerts.builders import build_schedule

parse = datetime.fromisoformat


@pytest.mark.parametrize(
    ("quiet_hours", "created_at", "expected"),
    [
        (None, "2027-03-01T23:00Z", "2027-03-01T23:00Z"),
        ("22:00-07:00", "2027-03-01T21:59Z", "2027-03-01T21:59Z"),
        ("22:00-07:00", "2027-03-01T22:00Z", "2027-03-02T07:00Z"),
        ("22:00-07:00", "2027-03-01T23:00Z", "2027-03-02T07:00Z"),
        ("22:00-07:00", "2027-03-02T06:59Z", "2027-03-02T07:00Z"),
        ("22:00-07:00", "2027-03-02T07:00Z", "2027-03-02T07:00Z"),
        ("13:00-15:00", "2027-03-01T14:00Z", "2027-03-01T15:00Z"),
        ("13:00-15:00", "2027-03-01T23:00Z", "2027-03-01T23:00Z"),
    ],
)
def test_quiet_hours_include_their_start_and_exclude_their_end(quiet_hours, created_at, expected):
    schedule = build_schedule(quiet_hours=quiet_hours)

    assert get_delivery_time(parse(created_at), schedule) == parse(expected)


@pytest.mark.parametrize(
    ("created_at", "expected"),
    [
        ("2027-03-27T23:00+01:00", "2027-03-28T07:00+02:00"),
        ("2027-10-30T23:00+02:00", "2027-10-31T07:00+01:00"),
    ],
)
def test_quiet_hours_end_at_local_time_across_a_daylight_saving_change(created_at, expected):
    schedule = build_schedule(timezone="Europe/Berlin", quiet_hours="22:00-07:00")

    assert get_delivery_time(parse(created_at), schedule) == parse(expected)


def test_quiet_end_that_daylight_saving_skips_moves_forward():
    schedule = build_schedule(timezone="Europe/Berlin", quiet_hours="22:00-02:30")

    delivery_time = get_delivery_time(parse("2027-03-27T23:00+01:00"), schedule)

    assert delivery_time == parse("2027-03-28T03:30+02:00")


def test_quiet_hours_do_not_resume_in_the_repeated_hour():
    schedule = build_schedule(timezone="Europe/Berlin", quiet_hours="22:00-02:30")
    second_0215 = parse("2027-10-31T02:15+01:00")

    assert get_delivery_time(second_0215, schedule) == second_0215


def test_digest_time_that_daylight_saving_skips_moves_forward():
    schedule = build_schedule(timezone="Europe/Berlin", digest_time="02:30")

    digest_time = get_next_digest_time(parse("2027-03-27T12:00Z"), DeliveryMode.DAILY, schedule)

    assert digest_time == parse("2027-03-28T03:30+02:00")


def test_digest_time_that_repeats_fires_once():
    schedule = build_schedule(timezone="Europe/Berlin", digest_time="02:30")

    first_time = get_next_digest_time(parse("2027-10-30T12:00Z"), DeliveryMode.DAILY, schedule)
    second_time = get_next_digest_time(first_time, DeliveryMode.DAILY, schedule)

    assert first_time == parse("2027-10-31T02:30+02:00")
    assert second_time == parse("2027-11-01T02:30+01:00")


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-01-31T12:00+09:00", "2027-02-01T09:00+09:00"),
        ("2027-02-01T08:59+09:00", "2027-02-01T09:00+09:00"),
        ("2027-02-01T09:00+09:00", "2027-03-01T09:00+09:00"),
        ("2027-12-02T00:00+09:00", "2028-01-01T09:00+09:00"),
    ],
)
def test_monthly_digest_is_on_the_local_first(now, expected):
    schedule = build_schedule(timezone="Asia/Tokyo")

    assert get_next_digest_time(parse(now), DeliveryMode.MONTHLY, schedule) == parse(expected)


@pytest.mark.parametrize("mode", [DeliveryMode.DAILY, DeliveryMode.MONTHLY])
def test_digest_that_quiet_hours_hold_past_midnight_is_still_the_next_one(mode):
    schedule = build_schedule(digest_time="23:00", quiet_hours="22:00-07:00")

    digest_time = get_next_digest_time(parse("2027-04-02T03:00Z"), mode, schedule)

    assert digest_time == parse("2027-04-02T07:00Z")


@settings(derandomize=True, deadline=None)
@given(
    minute_count=st.integers(0, 365 * 24 * 60),
    timezone=st.sampled_from(["Europe/Berlin", "America/Santiago", "Australia/Lord_Howe"]),
    hours=st.lists(st.integers(0, 23), min_size=2, max_size=2, unique=True),
)
def test_delivery_time_is_outside_quiet_hours_and_within_a_day(minute_count, timezone, hours):
    created_at = datetime(2027, 1, 1, tzinfo=UTC) + timedelta(minutes=minute_count)
    schedule = build_schedule(timezone=timezone, quiet_hours="{:02}:30-{:02}:30".format(*hours))

    delivery_time = get_delivery_time(created_at, schedule)

    assert created_at <= delivery_time <= created_at + timedelta(days=1)
    assert get_delivery_time(delivery_time, schedule) == delivery_time
