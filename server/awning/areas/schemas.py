from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from awning.places.models import Category
from awning.schemas import NO_CONTROL_CHARACTERS, Schema

MAX_NAME_LENGTH = 40
MAX_LATITUDE = 85


class AreaFields(Schema):
    """The fields of an area that a user edits."""

    name: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True,
            min_length=1,
            max_length=MAX_NAME_LENGTH,
            pattern=NO_CONTROL_CHARACTERS,
        ),
    ]
    lat: float = Field(ge=-MAX_LATITUDE, le=MAX_LATITUDE)
    lon: float = Field(ge=-180, le=180)
    radius_m: int = Field(ge=100, le=3000, multiple_of=50)
    categories: list[Category] = Field(min_length=1, max_length=len(Category))


class WatchStatus(Schema):
    """`last_checked_at` and `place_count` are null until the area's first check completes."""

    place_count: int | None
    last_checked_at: datetime | None
    is_delayed: bool


class AreaView(Schema):
    id: str
    name: str
    lat: float
    lon: float
    radius_m: int
    categories: list[Category]
    created_at: datetime
    updated_at: datetime
    paused: bool
    watch_status: WatchStatus
    recent_opening_count: int = Field(description="Visible openings of the last 7 days.")
