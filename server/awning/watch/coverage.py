"""Keeps `area_cells` equal to the cells that the active areas touch."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.bulk import build_unnested_insert, is_any_of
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
    deleted_rows = await session.execute(
        delete(AreaCell)
        .where(is_any_of(AreaCell.area_id, area_ids))
        .returning(AreaCell.area_id, AreaCell.cell_id, AreaCell.watched_since)
        .execution_options(synchronize_session=False)
    )
    start_times = {(area_id, cell_id): since for area_id, cell_id, since in deleted_rows}
    active_areas = await session.execute(
        select(
            Area.id.label("area_id"),
            Area.sync_set_id,
            Area.lat,
            Area.lon,
            Area.radius_m,
            Area.categories,
        ).where(
            is_any_of(Area.id, area_ids),
            Area.deleted_at.is_(None),
            ~Area.paused,
            exists().where(Device.sync_set_id == Area.sync_set_id),
        )
    )
    groups = []
    has_new_cell = False
    for area in active_areas:
        # The margin makes every possible duplicate of a place in the area known.
        cell_ids = get_circle_cell_ids(area.lat, area.lon, area.radius_m + DUPLICATE_RADIUS_M)
        kept_times = [start_times.get((area.area_id, cell_id)) for cell_id in cell_ids]
        has_new_cell |= None in kept_times
        watched_since = [kept_time or now for kept_time in kept_times]
        groups.append(area._asdict() | {"cell_id": cell_ids, "watched_since": watched_since})
    if groups:
        insertion = build_unnested_insert(AreaCell, groups, ["cell_id", "watched_since"])
        await session.execute(insertion.on_conflict_do_nothing())
    if has_new_cell:
        await wake_job(session, WakeableJob.POLL_OVERPASS)
    await session.execute(delete(AreaPlaceCount).where(is_any_of(AreaPlaceCount.area_id, area_ids)))
    await relocate_openings(session, area_ids)
