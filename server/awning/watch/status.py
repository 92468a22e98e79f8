"""Reports how current the watch is, per area and for the whole service."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta

from sqlalchemy import any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.areas.schemas import WatchStatus
from awning.bulk import build_bulk_insert, is_any_of
from awning.config import Settings
from awning.geo import build_distance_m
from awning.places.dates import get_local_date
from awning.places.models import Place
from awning.places.states import build_is_listed, build_is_preopening
from awning.watch.models import AreaCell, AreaPlaceCount, Cell
from awning.watch.settings import get_delay_threshold

UNWATCHED_STATUS = WatchStatus(place_count=None, last_checked_at=None, is_delayed=False)

# A lagging instance answers with old data, so a check is only as recent as its cursor.
CURRENT_AS_OF = func.least(Cell.checked_at, Cell.cursor)


async def get_watch_statuses(
    session: AsyncSession, settings: Settings, area_ids: Collection[str], now: datetime
) -> dict[str, WatchStatus]:
    """Return a status for each of `area_ids`. An area is as current as its oldest cell."""
    result = await session.execute(
        select(
            AreaCell.area_id,
            func.bool_and(Cell.cursor.is_not(None)).label("has_baseline"),
            func.min(func.coalesce(CURRENT_AS_OF, AreaCell.watched_since)).label("current_as_of"),
            func.sum(Cell.revision).label("revision_sum"),
        )
        .outerjoin(Cell, Cell.id == AreaCell.cell_id)
        .where(is_any_of(AreaCell.area_id, area_ids))
        .group_by(AreaCell.area_id)
    )
    rows = result.all()
    revision_sums = {row.area_id: row.revision_sum for row in rows if row.has_baseline}
    place_counts = await get_place_counts(session, revision_sums, now)
    delay_threshold = get_delay_threshold(settings)
    return dict.fromkeys(area_ids, UNWATCHED_STATUS) | {
        row.area_id: WatchStatus(
            place_count=place_counts.get(row.area_id),
            last_checked_at=row.current_as_of if row.has_baseline else None,
            is_delayed=now - row.current_as_of > delay_threshold,
        )
        for row in rows
    }


async def get_place_counts(
    session: AsyncSession, revision_sums: dict[str, int], now: datetime
) -> dict[str, int]:
    """Count the open places of each area's categories, unless the cached count is valid."""
    today = get_local_date(now, UTC)
    cached_rows = await session.execute(
        select(
            AreaPlaceCount.area_id, AreaPlaceCount.place_count, AreaPlaceCount.revision_sum
        ).where(
            is_any_of(AreaPlaceCount.area_id, revision_sums), AreaPlaceCount.counted_on == today
        )
    )
    place_counts = {
        area_id: place_count
        for area_id, place_count, revision_sum in cached_rows
        if revision_sum == revision_sums[area_id]
    }
    stale_area_ids = sorted(revision_sums.keys() - place_counts.keys())
    if not stale_area_ids:
        return place_counts

    counted_rows = await session.execute(
        select(Area.id, func.count())
        .join(AreaCell)
        .join(Place, Place.cell_id == AreaCell.cell_id)
        .where(
            is_any_of(Area.id, stale_area_ids),
            Place.category == any_(Area.categories),
            build_is_listed(),
            ~build_is_preopening(today),
            build_distance_m(Place.lat, Place.lon, Area.lat, Area.lon) <= Area.radius_m,
        )
        .group_by(Area.id)
    )
    place_counts |= dict.fromkeys(stale_area_ids, 0)
    place_counts |= dict(counted_rows.all())
    rows = [
        {
            "area_id": area_id,
            "place_count": place_counts[area_id],
            "revision_sum": revision_sums[area_id],
            "counted_on": today,
        }
        for area_id in stale_area_ids
    ]
    insertion = build_bulk_insert(AreaPlaceCount, rows)
    await session.execute(
        insertion.on_conflict_do_update(
            index_elements=[AreaPlaceCount.area_id], set_=insertion.excluded
        )
    )
    return place_counts


async def get_overpass_lag(session: AsyncSession, now: datetime) -> timedelta | None:
    """Return the age of the oldest data of any watched cell, or None if no cell is watched.

    A cell without data counts from the time it was requested.
    """
    data_time = select(func.min(CURRENT_AS_OF)).scalar_subquery()
    request_time = (
        select(func.min(AreaCell.watched_since))
        .join(Cell, Cell.id == AreaCell.cell_id)
        .where(Cell.cursor.is_(None))
        .scalar_subquery()
    )
    oldest_time: datetime | None = await session.scalar(select(func.least(data_time, request_time)))
    return None if oldest_time is None else now - oldest_time
