"""Keeps `area_cells` equal to the cells that the active areas touch."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.bulk import build_bulk_insert, build_recordset, is_any_of
from awning.openings.relocation import relocate_openings
from awning.places.duplicates import DUPLICATE_RADIUS_M
from awning.sync_sets.models import Device
from awning.wakeups import WakeableJob, wake_job
from awning.watch.grid import get_circle_cell_ids
from awning.watch.models import AreaCell, AreaPlaceCount


async def update_coverage(session: AsyncSession, area_ids: Collection[str], now: datetime) -> None:
    """Derive the watched cells of `area_ids` from their rows. Idempotent.

    Call this after areas were created, edited, deleted, paused or resumed, and after their sync
    set lost its last device or regained one. A cell that an area keeps retains its
    `watched_since`, so an edit leaves no gap.
    """
    if not area_ids:
        return
    active_areas = await session.execute(
        select(Area.id, Area.lat, Area.lon, Area.radius_m).where(
            is_any_of(Area.id, area_ids),
            Area.deleted_at.is_(None),
            ~Area.paused,
            exists().where(Device.sync_set_id == Area.sync_set_id),
        )
    )
    expected_keys = {
        (area_id, cell_id)
        for area_id, lat, lon, radius_m in active_areas
        # The margin makes every possible duplicate of a place in the area known.
        for cell_id in get_circle_cell_ids(lat, lon, radius_m + DUPLICATE_RADIUS_M)
    }
    stored_rows = await session.execute(
        select(AreaCell.area_id, AreaCell.cell_id).where(is_any_of(AreaCell.area_id, area_ids))
    )
    stored_keys = {(area_id, cell_id) for area_id, cell_id in stored_rows}

    await delete_area_cells(session, stored_keys - expected_keys)
    await insert_area_cells(session, expected_keys - stored_keys, now)
    await session.execute(delete(AreaPlaceCount).where(is_any_of(AreaPlaceCount.area_id, area_ids)))
    await relocate_openings(session, area_ids)


async def delete_area_cells(session: AsyncSession, keys: set[tuple[str, int]]) -> None:
    if not keys:
        return
    rows = [{"area_id": area_id, "cell_id": cell_id} for area_id, cell_id in keys]
    obsolete = build_recordset(AreaCell, rows)
    await session.execute(
        delete(AreaCell)
        .where(AreaCell.area_id == obsolete.c.area_id, AreaCell.cell_id == obsolete.c.cell_id)
        .execution_options(synchronize_session=False)
    )


async def insert_area_cells(
    session: AsyncSession, keys: set[tuple[str, int]], now: datetime
) -> None:
    if not keys:
        return
    rows = [
        {"area_id": area_id, "cell_id": cell_id, "watched_since": now}
        for area_id, cell_id in sorted(keys)
    ]
    await session.execute(build_bulk_insert(AreaCell, rows).on_conflict_do_nothing())
    await wake_job(session, WakeableJob.POLL_OVERPASS)
