"""What a response changed about a place, and the rules that need nothing but that."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from awning.openings.matching import WatchWindow
from awning.places.dates import get_local_date, parse_latest_year, parse_period
from awning.places.models import Place
from awning.places.names import do_names_match, get_first_value, is_extension, is_translation
from awning.places.states import is_preopening, is_present

ESTABLISHED_AGE = timedelta(days=90)


@dataclass(frozen=True)
class CellHistory:
    """A cell's state before the response. `cursor` is None in its baseline."""

    cursor: datetime | None
    baselined_at: datetime
    # When the first of its present areas asked for the baseline.
    requested_at: datetime

    @property
    def is_baseline(self) -> bool:
        return self.cursor is None


@dataclass(frozen=True)
class PlaceSnapshot:
    name: str | None
    last_name: str | None
    tags: dict[str, str]
    was_present: bool
    was_deleted: bool
    was_preopening: bool

    @classmethod
    def from_place(cls, place: Place, now: datetime) -> "PlaceSnapshot":
        return cls(
            name=place.name,
            last_name=place.last_name,
            tags=place.tags,
            was_present=is_present(place),
            was_deleted=place.deleted_at is not None,
            was_preopening=is_preopening(place, now),
        )

    @property
    def business_name(self) -> str | None:
        return self.last_name or self.name


@dataclass(frozen=True)
class PlaceChange:
    # Already holds the new values.
    place: Place
    # None if the element was unseen.
    previous: PlaceSnapshot | None
    cell: CellHistory
    # The element's timestamp, or the time of the response if it was deleted.
    edited_at: datetime


def is_created_after_request(version: int, edited_at: datetime, cell: CellHistory) -> bool:
    return version == 1 and edited_at > cell.requested_at


def is_established(tags: dict[str, str], now: datetime) -> bool:
    """Return whether the tags date the business to more than 90 days ago."""
    start_date = tags.get("start_date", "")
    periods = (
        parse_period(start_date) or parse_latest_year(start_date),
        parse_period(tags.get("opening_date", "")),
    )
    cutoff = get_local_date(now - ESTABLISHED_AGE, UTC)
    return any(period and period.last_day < cutoff for period in periods)


def is_new_business(place: Place, previous: PlaceSnapshot) -> bool:
    """Return whether a known, present place now hosts a different business."""
    if not previous.was_present:
        is_restored = previous.was_deleted and place.name == previous.name
        return not is_restored and not do_names_match(place.name, previous.business_name)
    if place.is_opening_pending:
        return False
    # Only `name` is compared, because a stale `brand` would hide a real change.
    name = get_first_value(place.tags, "name")
    if not name or not previous.last_name:
        return False
    return not (
        do_names_match(name, previous.last_name)
        or is_extension(name, previous.last_name)
        or is_translation(previous.tags, place.tags)
    )


def get_edit_window(change: PlaceChange) -> WatchWindow:
    """Select the areas for which the edit is news.

    Those are the areas that were watching at the previous fetch, and the newer ones that
    predate the edit.
    """
    if change.cell.cursor is None:
        return WatchWindow(end=change.edited_at)
    return WatchWindow(end=max(change.edited_at, change.cell.cursor + timedelta.resolution))


def get_unseen_window(
    change: PlaceChange, creation_window: WatchWindow | None, now: datetime
) -> WatchWindow | None:
    """Select the areas for which an unseen element is an opening. None means no area."""
    place, cell = change.place, change.cell
    if is_established(place.tags, now):
        return None
    edit_window = get_edit_window(change)
    if cell.is_baseline:
        is_new = is_created_after_request(place.source_version, change.edited_at, cell)
        return edit_window if is_new else None
    if place.source_version == 1 or is_preopening(place, now):
        return edit_window
    if creation_window is None or creation_window.start is None:
        return None

    # An area's baseline completes when it starts to watch or when the cell's does, if later.
    start, end = creation_window.start, creation_window.end
    if end is not None and end <= max(start, cell.baselined_at):
        return None
    return WatchWindow(
        start=start if start > cell.baselined_at else None,
        end=min(time for time in (end, edit_window.end) if time),
    )
