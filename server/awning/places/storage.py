"""Writes the elements of a response to `places` and reports what changed."""

from collections.abc import Collection, Mapping
from datetime import datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.bulk import build_bulk_insert, is_any_of
from awning.places.categories import is_vacant
from awning.places.changes import (
    CellHistory,
    PlaceChange,
    PlaceSnapshot,
    is_created_after_request,
)
from awning.places.elements import Element, build_place_values
from awning.places.models import Lifecycle, Place
from awning.places.names import get_first_value

INSERT_BATCH_SIZE = 2000


async def store_elements(
    session: AsyncSession,
    elements: Mapping[str, Element],
    absent_ids: Collection[str],
    cells: Mapping[int, CellHistory],
    now: datetime,
) -> list[PlaceChange]:
    """Store what concerns `cells`. Return the changes that may be news, in response order."""
    unseen, edited = await partition_elements(session, elements, cells)
    candidates = await insert_baseline_places(session, unseen, cells, now)
    query = select(Place).where(is_any_of(Place.id, [*edited, *absent_ids]))
    known_places = {place.id: place for place in await session.scalars(query)}

    changes = []
    for place_id, element in elements.items():
        if place_id in candidates:
            place = Place(**candidates[place_id])
            session.add(place)
            changes.append(PlaceChange(place, None, cells[place.cell_id], element.timestamp))
        elif place_id in edited:
            place = known_places[place_id]
            cell = cells.get(element.cell_id) or cells[place.cell_id]
            changes.append(update_place(place, element, cell, now))
    for place_id in sorted(absent_ids):
        place = known_places[place_id]
        previous = PlaceSnapshot.from_place(place, now)
        place.deleted_at = now
        changes.append(PlaceChange(place, previous, cells[place.cell_id], now))
    await session.flush()
    return changes


async def partition_elements(
    session: AsyncSession, elements: Mapping[str, Element], cells: Collection[int]
) -> tuple[list[Element], set[str]]:
    """Return the unseen elements in `cells`, and the ids of the known ones that differ.

    A response also holds elements just outside `cells`. They are left to their own cell's fetch.
    """
    if not elements:
        return [], set()
    rows = await session.execute(
        select(
            Place.id, Place.source_version, Place.lat, Place.lon, Place.cell_id, Place.deleted_at
        ).where(is_any_of(Place.id, elements))
    )
    known_ids, edited_ids = set(), set()
    for place_id, version, lat, lon, cell_id, deleted_at in rows:
        known_ids.add(place_id)
        element = elements[place_id]
        # A way keeps its version when its nodes move.
        is_changed = element.version > version or (
            element.version == version and (deleted_at or (element.lat, element.lon) != (lat, lon))
        )
        if is_changed and (cell_id in cells or element.cell_id in cells):
            edited_ids.add(place_id)
    unseen = [
        element
        for place_id, element in elements.items()
        if place_id not in known_ids and element.cell_id in cells
    ]
    return unseen, edited_ids


async def insert_baseline_places(
    session: AsyncSession, elements: list[Element], cells: Mapping[int, CellHistory], now: datetime
) -> dict[str, dict[str, Any]]:
    """Insert in bulk the unseen places that cannot be news. Return the others' column values."""
    candidates = {}
    for start in range(0, len(elements), INSERT_BATCH_SIZE):
        rows = []
        for element in elements[start : start + INSERT_BATCH_SIZE]:
            values = build_place_values(element)
            if values is None:
                continue
            values |= {"first_seen_at": now, "is_opening_pending": False}
            cell = cells[values["cell_id"]]
            if (
                cell.is_baseline
                and not is_created_after_request(element.version, element.timestamp, cell)
                and values["lifecycle"] is not Lifecycle.PLANNED
                and values["opens_on"] is None
            ):
                rows.append(values)
            else:
                candidates[element.place_id] = values
        if rows:
            await session.execute(build_bulk_insert(Place, rows))
    return candidates


def update_place(place: Place, element: Element, cell: CellHistory, now: datetime) -> PlaceChange:
    previous = PlaceSnapshot.from_place(place, now)
    values = build_place_values(element)
    if values is None:
        place.source_version = element.version
        place.deleted_at = place.deleted_at or now
    else:
        for name, value in values.items():
            setattr(place, name, value)
        place.deleted_at = None
        # The name of a vacant unit is often a placeholder, such as "To let".
        if not get_first_value(element.tags, "name") or is_vacant(element.tags):
            place.last_name = previous.last_name or place.last_name
    return PlaceChange(place, previous, cell, element.timestamp)
