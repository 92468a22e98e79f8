"""Dates and periods in OpenStreetMap tags, and their arrival in each time zone."""

import re
from calendar import monthrange
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta, timezone, tzinfo

from awning.places.models import DatePrecision

# A date arrives first in the former and last in the latter.
EARLIEST_TIME_ZONE = timezone(timedelta(hours=14))
LATEST_TIME_ZONE = timezone(timedelta(hours=-12))

YEAR_PATTERN = re.compile(r"(?<!\d)[12]\d{3}(?!\d)", re.ASCII)
YEAR_FIRST_PATTERN = re.compile(
    r"(?P<year>[12]\d{3})(?:[-/.](?P<month>\d\d?)(?:[-/.](?P<day>\d\d?)(?:[T ]\d\d:\S+)?)?)?",
    re.ASCII,
)
# Only with dots, because the order of day and month between slashes differs by country.
DAY_FIRST_PATTERN = re.compile(r"(?P<day>\d\d?)\.(?P<month>\d\d?)\.(?P<year>[12]\d{3})", re.ASCII)


@dataclass(frozen=True)
class Period:
    first_day: date
    last_day: date
    precision: DatePrecision

    @property
    def opens_on(self) -> date:
        """The first day on which a place that opens in this period is known to be open."""
        if self.precision is DatePrecision.DAY:
            return self.first_day
        return self.last_day + timedelta(days=1)


def parse_period(value: str) -> Period | None:
    """Parse `YYYY`, `YYYY-MM`, `YYYY-MM-DD` or an unambiguous variant. Otherwise return None."""
    text = value.strip()
    match = YEAR_FIRST_PATTERN.fullmatch(text) or DAY_FIRST_PATTERN.fullmatch(text)
    if match is None:
        return None
    year, month, day = int(match["year"]), match["month"], match["day"]
    try:
        first_day = date(year, int(month or 1), int(day or 1))
    except ValueError:
        return None
    if day:
        return Period(first_day, first_day, DatePrecision.DAY)
    if month:
        last_day = first_day.replace(day=monthrange(year, first_day.month)[1])
        return Period(first_day, last_day, DatePrecision.MONTH)
    return Period(first_day, date(year, 12, 31), DatePrecision.YEAR)


def parse_latest_year(value: str) -> Period | None:
    """Return the latest year in an inexact date, such as `~1920` or `1886..1888`."""
    return parse_period(max(YEAR_PATTERN.findall(value), default=""))


def get_opening_period(tags: dict[str, str], edited_at: datetime) -> Period | None:
    """Return `opening_date`, or else a `start_date` that lay in the future at `edited_at`."""
    if opening_period := parse_period(tags.get("opening_date", "")):
        return opening_period
    start_period = parse_period(tags.get("start_date", ""))
    if start_period and start_period.first_day > get_local_date(edited_at, UTC):
        return start_period
    return None


def get_local_date(time: datetime, time_zone: tzinfo) -> date:
    return time.astimezone(time_zone).date()
