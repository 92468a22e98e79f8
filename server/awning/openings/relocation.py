"""Keeps existing openings true to an area or a place that was moved."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.bulk import is_any_of
from awning.geo import build_distance_m, build_rounded_distance_m
from awning.openings.models import Opening
from awning.places.models import Place, PlaceEvent

DISTANCE_M = build_distance_m(Place.lat, Place.lon, Area.lat, Area.lon)
JOIN_CONDITIONS = (
    Opening.area_id == Area.id,
    Opening.event_id == PlaceEvent.id,
    PlaceEvent.place_id == Place.id,
)


async def relocate_openings(session: AsyncSession, area_ids: Collection[str]) -> None:
    """Delete the openings outside their area's circle and correct the others' distances."""
    is_in_areas = is_any_of(Opening.area_id, area_ids)
    await session.execute(
        delete(Opening)
        .where(is_in_areas, *JOIN_CONDITIONS, Area.radius_m < DISTANCE_M)
        .execution_options(synchronize_session=False)
    )
    await update_distances(session, is_in_areas)


async def update_distances(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Correct the distances of the openings that match `condition`."""
    rounded_distance_m = build_rounded_distance_m(DISTANCE_M)
    await session.execute(
        update(Opening)
        .where(condition, *JOIN_CONDITIONS, Opening.distance_m != rounded_distance_m)
        .values(distance_m=rounded_distance_m)
        .execution_options(synchronize_session=False)
    )
