"""Tells from an element's id when it was created, which its timestamp does not.

Ids grow with creation time. An element was created after a given time if its id is higher than
every id of its type that the server knew then.
"""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.bulk import build_bulk_insert, build_recordset
from awning.openings.matching import WatchWindow
from awning.places.elements import Element
from awning.watch.models import IdWatermark


async def record_watermarks(
    session: AsyncSession, elements: Collection[Element], now: datetime
) -> None:
    highest_ids: dict[str, int] = {}
    for element in elements:
        highest_ids[element.type] = max(highest_ids.get(element.type, 0), element.id)
    rows = []
    for element_type, element_id in highest_ids.items():
        known_id = await session.scalar(
            select(func.max(IdWatermark.element_id)).where(IdWatermark.element_type == element_type)
        )
        if element_id > (known_id or 0):
            rows.append(
                {"element_type": element_type, "element_id": element_id, "recorded_at": now}
            )
    if rows:
        await session.execute(build_bulk_insert(IdWatermark, rows))


async def get_creation_windows(
    session: AsyncSession, elements: Collection[Element]
) -> dict[str, WatchWindow]:
    """Map place ids to the period in which the server knew ids of their type, but only lower ones.

    An element is left out if no id of its type is known.
    """
    if not elements:
        return {}
    rows = [{"element_type": element.type, "element_id": element.id} for element in elements]
    candidate = build_recordset(IdWatermark, rows)
    first_watermark_time = (
        select(IdWatermark.recorded_at)
        .where(IdWatermark.element_type == candidate.c.element_type)
        .order_by(IdWatermark.element_id)
        .limit(1)
    )
    overtaken_time = first_watermark_time.where(IdWatermark.element_id >= candidate.c.element_id)
    result = await session.execute(
        select(candidate, first_watermark_time.scalar_subquery(), overtaken_time.scalar_subquery())
    )
    return {
        f"{element_type}/{element_id}": WatchWindow(start, end)
        for element_type, element_id, start, end in result
        if start is not None
    }
