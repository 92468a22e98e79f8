"""The text of a push: what opened, where and how far away."""

import re
from bisect import bisect_right
from collections.abc import Sequence
from datetime import date
from functools import lru_cache

from pydantic_core import to_json

from awning.alerts.models import AlertKind, DeliveryMode
from awning.alerts.pending import PendingAlert
from awning.places.models import DatePrecision

MAX_LISTED_PLACE_COUNT = 20
# With these limits a full list stays below the 4,096 bytes that APNs and FCM accept.
MAX_NAME_BYTE_COUNT = 80
MAX_AREA_NAME_BYTE_COUNT = 48

ELLIPSIS = "…"
SEPARATOR = " · "
DIGEST_LABELS = {DeliveryMode.DAILY: "Daily digest", DeliveryMode.MONTHLY: "Monthly digest"}
CONTROL_AND_BIDI_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def count_json_bytes(text: str) -> int:
    return len(to_json(text)) - len('""')


@lru_cache(maxsize=20_000)
def shorten_text(text: str, max_byte_count: int = MAX_NAME_BYTE_COUNT) -> str:
    """Return untrusted `text` as one line of at most `max_byte_count` bytes of UTF-8 JSON."""
    line = " ".join(CONTROL_AND_BIDI_CHARACTERS.sub(" ", text).split())
    if count_json_bytes(line) <= max_byte_count:
        return line
    length = bisect_right(
        range(1, len(line)),
        max_byte_count,
        key=lambda prefix_length: count_json_bytes(line[:prefix_length] + ELLIPSIS),
    )
    return line[:length].rstrip() + ELLIPSIS


def format_name(alert: PendingAlert) -> str:
    return shorten_text(alert.name or "")


def format_area_name(alert: PendingAlert) -> str:
    return shorten_text(alert.area_name, MAX_AREA_NAME_BYTE_COUNT)


def format_category(alert: PendingAlert) -> str:
    return alert.category.replace("_", " ").capitalize()


def format_distance(distance_m: int) -> str:
    if distance_m < 1000:
        return f"{distance_m} m"
    return f"{(distance_m + 50) // 100 / 10:.1f} km"


def format_location(alert: PendingAlert) -> str:
    return f"{format_distance(alert.distance_m)} from {format_area_name(alert)}"


def format_opening_date(opening_date: date, precision: DatePrecision | None, today: date) -> str:
    year_suffix = "" if opening_date.year == today.year else f" {opening_date.year}"
    if precision is DatePrecision.YEAR:
        return f"Opens in {opening_date.year}"
    if precision is DatePrecision.MONTH:
        return f"Opens in {opening_date:%B}{year_suffix}"
    return f"Opens {opening_date.day} {opening_date:%B}{year_suffix}"


def format_place_title(alert: PendingAlert, today: date) -> str:
    if alert.kind is AlertKind.HEADS_UP:
        return f"Coming soon: {format_name(alert)}"
    if alert.opening_date == today and alert.opening_date_precision is DatePrecision.DAY:
        return f"Opens today: {format_name(alert)}"
    return f"Now open: {format_name(alert)}"


def format_place_body(alert: PendingAlert, today: date) -> str:
    parts = [format_category(alert), format_location(alert)]
    if alert.kind is AlertKind.HEADS_UP and alert.opening_date:
        parts.append(format_opening_date(alert.opening_date, alert.opening_date_precision, today))
    if alert.address_text:
        parts.append(shorten_text(alert.address_text))
    if alert.former_name:
        parts.append(f"Formerly {shorten_text(alert.former_name)}")
    return SEPARATOR.join(parts)


def format_list_title(alerts: Sequence[PendingAlert], mode: DeliveryMode) -> str:
    noun = "place" if len(alerts) == 1 else "places"
    if all(alert.kind is AlertKind.HEADS_UP for alert in alerts):
        subject = f"{len(alerts)} {noun} coming soon"
    else:
        subject = f"{len(alerts)} new {noun}"
    is_one_area = len({alert.area_name for alert in alerts}) == 1
    title = f"{subject} in {format_area_name(alerts[0]) if is_one_area else 'your areas'}"
    return title if mode is DeliveryMode.REALTIME else f"{DIGEST_LABELS[mode]}: {title}"


def format_list_line(alert: PendingAlert) -> str:
    suffix = " (soon)" if alert.kind is AlertKind.HEADS_UP else ""
    parts = [format_name(alert) + suffix, format_category(alert), format_location(alert)]
    return SEPARATOR.join(parts)


def format_list_body(alerts: Sequence[PendingAlert]) -> str:
    lines = [format_list_line(alert) for alert in alerts[:MAX_LISTED_PLACE_COUNT]]
    if len(alerts) > MAX_LISTED_PLACE_COUNT:
        lines.append(f"and {len(alerts) - MAX_LISTED_PLACE_COUNT} more")
    return "\n".join(lines)


def format_push_text(
    alerts: Sequence[PendingAlert], mode: DeliveryMode, today: date
) -> tuple[str, str]:
    """Return the title and body of the push that announces `alerts`."""
    if mode is DeliveryMode.REALTIME and len(alerts) == 1:
        return format_place_title(alerts[0], today), format_place_body(alerts[0], today)
    return format_list_title(alerts, mode), format_list_body(alerts)
