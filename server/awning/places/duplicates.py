"""Finds the other elements that map the same business as a place."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.bulk import build_recordset
from awning.geo import METERS_PER_DEGREE, build_distance_m
from awning.places.categories import FOOD_AND_DRINK
from awning.places.models import Place
from awning.places.names import do_names_match, get_other_names
from awning.watch.grid import get_circle_cell_ids

DUPLICATE_RADIUS_M = 50
DELETED_PLACE_RETENTION = timedelta(days=365)


def is_same_business(place: Place, other: Place) -> bool:
    if (place.category in FOOD_AND_DRINK) != (other.category in FOOD_AND_DRINK):
        return False
    other_name = other.name or other.last_name
    # Translations are not compared with each other, because they are often only a generic word.
    return (
        do_names_match(place.name, other_name)
        or any(do_names_match(place.name, name) for name in get_other_names(other.tags))
        or any(do_names_match(name, other_name) for name in get_other_names(place.tags))
    )


async def find_duplicates(
    session: AsyncSession, places: Collection[Place], now: datetime
) -> defaultdict[str, list[Place]]:
    """Map each place's id to the nearby places of the same business, nearest first.

    These include closed places and recently deleted ones.
    """
    duplicates: defaultdict[str, list[Place]] = defaultdict(list)
    named_places = {place.id: place for place in places if place.name}
    if not named_places:
        return duplicates
    rows = [
        {"id": place.id, "lat": place.lat, "lon": place.lon, "cell_id": cell_id}
        for place in named_places.values()
        for cell_id in get_circle_cell_ids(place.lat, place.lon, DUPLICATE_RADIUS_M)
    ]
    origin = build_recordset(Place, rows)
    lat_offset = DUPLICATE_RADIUS_M / METERS_PER_DEGREE
    distance_m = build_distance_m(Place.lat, Place.lon, origin.c.lat, origin.c.lon)
    neighbors = await session.execute(
        select(origin.c.id, Place)
        .join_from(origin, Place, Place.cell_id == origin.c.cell_id)
        .where(
            Place.lat.between(origin.c.lat - lat_offset, origin.c.lat + lat_offset),
            distance_m <= DUPLICATE_RADIUS_M,
            Place.id != origin.c.id,
            or_(Place.deleted_at.is_(None), Place.deleted_at > now - DELETED_PLACE_RETENTION),
        )
        .order_by(distance_m, Place.id)
    )
    for place_id, neighbor in neighbors:
        if is_same_business(named_places[place_id], neighbor):
            duplicates[place_id].append(neighbor)
    return duplicates
