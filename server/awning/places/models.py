from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class Category(StrEnum):
    CAFE = "cafe"
    RESTAURANT = "restaurant"
    BAR = "bar"
    BAKERY = "bakery"
    WINE_BAR = "wine_bar"
    GALLERY = "gallery"
    SHOP = "shop"
    FITNESS = "fitness"


class DatePrecision(StrEnum):
    DAY = "day"
    MONTH = "month"
    YEAR = "year"


class Lifecycle(StrEnum):
    """What an element's tag prefixes say, regardless of its dates."""

    ACTIVE = "active"
    PLANNED = "planned"
    CLOSED = "closed"


class Place(Base):
    """An OpenStreetMap element that is or was a venue. Its id has the form `node/123`."""

    __tablename__ = "places"
    __table_args__ = (
        Index(None, "cell_id", "lat"),
        Index(None, "opens_on", postgresql_where=text("is_opening_pending")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str | None]
    category: Mapped[Category]
    lat: Mapped[float]
    lon: Mapped[float]
    address_text: Mapped[str | None]
    opening_date: Mapped[date | None]
    opening_date_precision: Mapped[DatePrecision | None]
    first_seen_at: Mapped[datetime]
    source_version: Mapped[int]
    tags: Mapped[dict[str, str]] = mapped_column(JSONB)
    cell_id: Mapped[int]
    lifecycle: Mapped[Lifecycle]
    # The first local date on which the place counts as open: `opening_date` if that is a day, and
    # the day after the period otherwise.
    opens_on: Mapped[date | None]
    # The `name` tag of the last business here. It outlives the removal of the tag.
    last_name: Mapped[str | None]
    search_text: Mapped[str]
    # True for a pre-opening business whose opening is to be announced, unlike a reopening.
    is_opening_pending: Mapped[bool] = mapped_column(default=False)
    # The time zones in which `opens_on` had arrived by this time have been announced.
    opening_checked_at: Mapped[datetime | None]
    # When the element was found to be deleted or no longer tagged as a venue.
    deleted_at: Mapped[datetime | None]
    suppressed_at: Mapped[datetime | None]


class PlaceEvent(Base):
    """The arrival of one business at a place. A place can host several over the years."""

    __tablename__ = "place_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"), index=True)
    former_name: Mapped[str | None]
    detected_at: Mapped[datetime]
    # Set when another business took the place, or the event turned out not to be an opening.
    cancelled_at: Mapped[datetime | None]
