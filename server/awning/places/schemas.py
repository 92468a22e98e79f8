from datetime import date, datetime

from pydantic import Field

from awning.places.models import Category, DatePrecision
from awning.schemas import Schema


class PlaceView(Schema):
    id: str = Field(description="The OpenStreetMap element, such as `node/123`.")
    name: str | None
    category: Category
    lat: float
    lon: float
    address_text: str | None
    opening_date: date | None = Field(description="The first day of the opening period.")
    opening_date_precision: DatePrecision | None
    first_seen_at: datetime
    tags: dict[str, str]


class NearbyPlace(Schema):
    place: PlaceView
    distance_m: int


class CategoryCount(Schema):
    category: Category
    count: int


class AreaPlacesPage(Schema):
    """The open places in an area, nearest first.

    `category_counts` and `coming_soon` cover the whole area and ignore the filters.
    """

    places: list[NearbyPlace]
    next_offset: int | None
    category_counts: list[CategoryCount]
    coming_soon: list[NearbyPlace]
