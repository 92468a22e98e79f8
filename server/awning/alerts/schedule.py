"""When a sync set's alerts are due."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from awning.alerts.models import DeliveryMode
from awning.plans.models import Plan

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class AlertSchedule:
    """A sync set's alert settings, with the plan and time zone that they depend on."""

    plan: Plan
    timezone: str
    mode: DeliveryMode
    digest_time: time
    preopening: bool
    quiet_enabled: bool
    quiet_start: time
    quiet_end: time

    @property
    def effective_mode(self) -> DeliveryMode:
        return DeliveryMode.MONTHLY if self.plan is Plan.FREE else self.mode

    @property
    def allows_heads_ups(self) -> bool:
        return self.preopening and self.plan is not Plan.FREE

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.timezone)).date()

    def convert_to_utc(self, local_date: date, local_time: time) -> datetime:
        """A time that daylight saving skips moves forward; one that repeats is the first."""
        return datetime.combine(local_date, local_time, ZoneInfo(self.timezone)).astimezone(UTC)


def get_delivery_time(instant: datetime, schedule: AlertSchedule) -> datetime:
    """Return `instant`, or the next `quiet_end` if it falls inside quiet hours."""
    if not schedule.quiet_enabled:
        return instant
    today = schedule.get_local_date(instant)
    crosses_midnight = schedule.quiet_end < schedule.quiet_start
    for start_date in (today - ONE_DAY, today):
        end_date = start_date + ONE_DAY if crosses_midnight else start_date
        start = schedule.convert_to_utc(start_date, schedule.quiet_start)
        end = schedule.convert_to_utc(end_date, schedule.quiet_end)
        if start <= instant < end:
            return end
    return instant


def iterate_digest_dates(first_date: date, mode: DeliveryMode) -> Iterator[date]:
    digest_date = first_date
    while True:
        if mode is DeliveryMode.DAILY or digest_date.day == 1:
            yield digest_date
        digest_date += ONE_DAY


def get_digest_time(digest_date: date, schedule: AlertSchedule) -> datetime:
    return get_delivery_time(schedule.convert_to_utc(digest_date, schedule.digest_time), schedule)


def get_next_digest_date(now: datetime, mode: DeliveryMode, schedule: AlertSchedule) -> date:
    # Quiet hours can hold yesterday's digest until today.
    digest_dates = iterate_digest_dates(schedule.get_local_date(now) - ONE_DAY, mode)
    return next(each for each in digest_dates if get_digest_time(each, schedule) > now)


def get_next_digest_time(now: datetime, mode: DeliveryMode, schedule: AlertSchedule) -> datetime:
    """Return the time of the first daily or monthly digest after `now`."""
    return get_digest_time(get_next_digest_date(now, mode, schedule), schedule)


class DueTime(NamedTuple):
    """`due_at` is None for a digest-only alert that has no digest to join."""

    due_at: datetime | None
    digest_date: date | None = None


def get_due_time(
    now: datetime,
    mode: DeliveryMode,
    schedule: AlertSchedule,
    *,
    is_digest_only: bool,
    latest_digest_date: date = date.max,
) -> DueTime:
    """Return when an alert in `mode` is due. An overdue digest is due as soon as possible."""
    if mode is DeliveryMode.REALTIME:
        return DueTime(None if is_digest_only else get_delivery_time(now, schedule))
    digest_date = min(get_next_digest_date(now, mode, schedule), latest_digest_date)
    due_at = get_delivery_time(max(now, get_digest_time(digest_date, schedule)), schedule)
    return DueTime(due_at, digest_date)
