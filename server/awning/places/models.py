from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Identity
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


class Place(Base):
    """An OpenStreetMap element that is or was a venue. Its id has the form `node/123`."""

    __tablename__ = "places"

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


class PlaceEvent(Base):
    """The arrival of one business at a place. A place can host several over the years."""

    __tablename__ = "place_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"), index=True)
    former_name: Mapped[str | None]
    detected_at: Mapped[datetime]
