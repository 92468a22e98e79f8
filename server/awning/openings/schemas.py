from datetime import datetime

from awning.openings.models import OpeningState
from awning.places.models import Category
from awning.places.schemas import PlaceView
from awning.schemas import Schema


class AreaDistance(Schema):
    area_id: str
    distance_m: int


class FeedItem(Schema):
    """One place event with every area of the sync set that contains it, nearest first."""

    event_id: int
    state: OpeningState
    debut_at: datetime
    former_name: str | None
    place: PlaceView
    areas: list[AreaDistance]


class FeedPage(Schema):
    """Newest first, by `debut_at` and then `event_id`. Hidden items are included."""

    items: list[FeedItem]
    next_cursor: str | None


class PlaceFlagView(Schema):
    event_id: int
    name: str | None
    category: Category
    hidden: bool
    reported: bool
