"""Finds the areas that a place event concerns."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import any_, column, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.bulk import build_json_table
from awning.geo import build_distance_m, build_rounded_distance_m
from awning.places.models import Place, PlaceEvent
from awning.sync_sets.models import SyncSet
from awning.watch.models import AreaCell


@dataclass(frozen=True)
class WatchWindow:
    """Selects the areas that started to watch the place's cell in `[start, end)`."""

    start: datetime | None = None
    end: datetime | None = None


class AreaMatch(NamedTuple):
    event_id: int
    area_id: str
    sync_set_id: str
    time_zone: str
    watched_since: datetime
    distance_m: int


async def match_areas(session: AsyncSession, windows: Mapping[int, WatchWindow]) -> list[AreaMatch]:
    """Return the active areas that contain each event's place and watch its category.

    `windows` is keyed by event id.
    """
    if not windows:
        return []
    window = build_json_table(
        [
            column("event_id", PlaceEvent.id.type),
            column("start_at", AreaCell.watched_since.type),
            column("end_at", AreaCell.watched_since.type),
        ],
        [
            {"event_id": event_id, "start_at": window.start, "end_at": window.end}
            for event_id, window in windows.items()
        ],
    )
    distance_m = build_distance_m(Place.lat, Place.lon, AreaCell.lat, AreaCell.lon)
    rows = await session.execute(
        select(
            PlaceEvent.id,
            AreaCell.area_id,
            AreaCell.sync_set_id,
            SyncSet.timezone,
            AreaCell.watched_since,
            build_rounded_distance_m(distance_m),
        )
        .join_from(window, PlaceEvent, PlaceEvent.id == window.c.event_id)
        .join(Place, Place.id == PlaceEvent.place_id)
        .join(AreaCell, AreaCell.cell_id == Place.cell_id)
        .join(SyncSet, SyncSet.id == AreaCell.sync_set_id)
        .where(
            or_(window.c.start_at.is_(None), AreaCell.watched_since >= window.c.start_at),
            or_(window.c.end_at.is_(None), AreaCell.watched_since < window.c.end_at),
            Place.category == any_(AreaCell.categories),
            distance_m <= AreaCell.radius_m,
        )
    )
    return [AreaMatch._make(row) for row in rows.all()]
