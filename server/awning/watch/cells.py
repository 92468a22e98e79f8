"""Derives the cells to poll from `area_cells`."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import Select, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.bulk import is_any_of
from awning.plans.models import Plan
from awning.sync_sets.models import SyncSet
from awning.watch.models import AreaCell, Cell

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def build_watched_cell_query() -> Select[int]:
    """Select the distinct cell ids with one index probe each, however many areas share them."""
    first = select(func.min(AreaCell.cell_id).label("id")).cte("watched", recursive=True)
    next_id = select(func.min(AreaCell.cell_id)).where(AreaCell.cell_id > first.c.id)
    watched = first.union_all(select(next_id.scalar_subquery()).where(first.c.id.is_not(None)))
    return select(watched.c.id).where(watched.c.id.is_not(None))


async def reconcile_cells(session: AsyncSession, now: datetime) -> None:
    """Start the newly watched cells, and reset those that nobody watches, so they start over."""
    watched = build_watched_cell_query()
    is_started = exists().where(Cell.id == watched.selected_columns.id, Cell.unwatched_at.is_(None))
    await session.execute(
        insert(Cell)
        .from_select([Cell.id], watched.where(~is_started))
        .on_conflict_do_update(index_elements=[Cell.id], set_={Cell.unwatched_at: None})
    )
    await session.execute(
        update(Cell)
        .where(Cell.unwatched_at.is_(None), Cell.id.not_in(watched))
        .values(
            unwatched_at=now, cursor=None, baselined_at=None, refreshed_at=None, checked_at=None
        )
        .execution_options(synchronize_session=False)
    )


async def load_due_cells(
    session: AsyncSession, poll_interval: timedelta, now: datetime
) -> Sequence[Cell]:
    """Intervals are counted from the epoch, so all cells fall due together and share requests."""
    interval_start = now - (now - EPOCH) % poll_interval
    cells = await session.scalars(
        select(Cell).where(
            Cell.unwatched_at.is_(None),
            or_(Cell.checked_at.is_(None), Cell.checked_at < interval_start),
            or_(Cell.retry_at.is_(None), Cell.retry_at <= now),
        )
    )
    return cells.all()


async def get_paid_cell_ids(session: AsyncSession, cell_ids: Collection[int]) -> set[int]:
    paid_area_id = (
        select(Area.id)
        .join(AreaCell)
        .join(SyncSet)
        .where(AreaCell.cell_id == Cell.id, SyncSet.plan != Plan.FREE)
        .limit(1)
        .scalar_subquery()
    )
    query = select(Cell.id).where(is_any_of(Cell.id, cell_ids), paid_area_id.is_not(None))
    return set(await session.scalars(query))


async def get_request_times(
    session: AsyncSession, cell_ids: Collection[int]
) -> dict[int, datetime]:
    """Return since when each cell has been watched by any of its present areas."""
    rows = await session.execute(
        select(AreaCell.cell_id, func.min(AreaCell.watched_since))
        .where(is_any_of(AreaCell.cell_id, cell_ids))
        .group_by(AreaCell.cell_id)
    )
    return dict(rows.all())


async def get_watching_set_ids(session: AsyncSession, cell_ids: Collection[int]) -> Sequence[str]:
    query = select(Area.sync_set_id).join(AreaCell).where(is_any_of(AreaCell.cell_id, cell_ids))
    return (await session.scalars(query.distinct())).all()
