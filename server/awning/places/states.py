"""Whether a place is in business, for loaded rows and as SQL conditions."""

from datetime import date, datetime, tzinfo

from sqlalchemy import ColumnElement, and_, func

from awning.places.dates import LATEST_TIME_ZONE, get_local_date
from awning.places.models import Lifecycle, Place


def is_present(place: Place) -> bool:
    """Return whether the place is open or pre-opening, as opposed to closed or deleted."""
    return place.deleted_at is None and place.lifecycle is not Lifecycle.CLOSED


def is_preopening(place: Place, now: datetime, time_zone: tzinfo = LATEST_TIME_ZONE) -> bool:
    """Without a `time_zone`, return whether the place is still pre-opening anywhere on Earth."""
    if place.opens_on is None:
        return place.lifecycle is Lifecycle.PLANNED
    return get_local_date(now, time_zone) < place.opens_on


def build_is_listed() -> ColumnElement[bool]:
    """Return the condition for places that are present and not suppressed."""
    return and_(
        Place.deleted_at.is_(None),
        Place.lifecycle != Lifecycle.CLOSED,
        Place.suppressed_at.is_(None),
    )


def build_is_preopening(local_date: date) -> ColumnElement[bool]:
    return func.coalesce(Place.opens_on > local_date, Place.lifecycle == Lifecycle.PLANNED)
