"""Keeps existing openings true to an area that was moved or resized."""

from collections.abc import Collection

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.bulk import is_any_of
from awning.geo import build_distance_m, build_rounded_distance_m
from awning.openings.models import Opening
from awning.places.models import Place, PlaceEvent


async def relocate_openings(session: AsyncSession, area_ids: Collection[str]) -> None:
    """Delete the openings outside their area's circle and correct the others' distances."""
    distance_m = build_distance_m(Place.lat, Place.lon, Area.lat, Area.lon)
    rounded_distance_m = build_rounded_distance_m(distance_m)
    conditions = (
        is_any_of(Opening.area_id, area_ids),
        Opening.area_id == Area.id,
        Opening.event_id == PlaceEvent.id,
        PlaceEvent.place_id == Place.id,
    )
    await session.execute(
        delete(Opening)
        .where(*conditions, distance_m > Area.radius_m)
        .execution_options(synchronize_session=False)
    )
    await session.execute(
        update(Opening)
        .where(*conditions, Opening.distance_m != rounded_distance_m)
        .values(distance_m=rounded_distance_m)
        .execution_options(synchronize_session=False)
    )
