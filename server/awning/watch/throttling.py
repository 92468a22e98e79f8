"""The request budget and the backoff after failures. Both hold across workers and restarts."""

import random
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from awning.bulk import is_any_of
from awning.config import Settings
from awning.watch.models import Cell, OverpassBackoff, OverpassRequest
from awning.watch.planning import Fetch, FetchKind

BUDGET_WINDOW = timedelta(days=1)
BASELINE_BUDGET_SHARE = 0.5
# The rest of the budget is reserved for requests that serve a paid area.
FREE_BUDGET_SHARE = 0.8

INITIAL_BACKOFF = timedelta(seconds=30)
MAX_BACKOFF_DOUBLINGS = 5
MAX_JITTER_FACTOR = 1.25


async def spend_budget(session: AsyncSession, budget: int, fetch: Fetch, now: datetime) -> bool:
    """Record the request and return True, or return False if the budget does not allow it."""
    result = await session.execute(
        select(func.count(), func.count().filter(OverpassRequest.is_baseline)).where(
            OverpassRequest.sent_at > now - BUDGET_WINDOW
        )
    )
    request_count, baseline_count = result.one()
    is_baseline = fetch.kind is FetchKind.BASELINE
    if request_count >= budget * (1 if fetch.is_paid else FREE_BUDGET_SHARE):
        return False
    if is_baseline and baseline_count >= budget * BASELINE_BUDGET_SHARE:
        return False
    session.add(OverpassRequest(sent_at=now, is_baseline=is_baseline))
    return True


def get_backoff_delay(failure_count: int) -> timedelta:
    doubling_count = min(failure_count - 1, MAX_BACKOFF_DOUBLINGS)
    return INITIAL_BACKOFF * (1 << doubling_count) * random.uniform(1, MAX_JITTER_FACTOR)


async def get_backoff(session: AsyncSession, settings: Settings) -> OverpassBackoff | None:
    return await session.get(OverpassBackoff, settings.overpass_url.host)


async def clear_backoff(session: AsyncSession) -> None:
    await session.execute(delete(OverpassBackoff))


async def record_failure(session: AsyncSession, settings: Settings, now: datetime) -> None:
    backoff = await get_backoff(session, settings)
    backoff = backoff or OverpassBackoff(host=settings.overpass_url.host, failure_count=0)
    backoff.failure_count += 1
    backoff.retry_at = now + get_backoff_delay(backoff.failure_count)
    session.add(backoff)


async def defer_cells(session: AsyncSession, fetch: Fetch, now: datetime) -> None:
    """Order the cells after the others in the next poll, in case they cause the failure."""
    await session.execute(
        update(Cell).where(is_any_of(Cell.id, fetch.cell_ids)).values(retry_at=now)
    )


async def record_timeout(session: AsyncSession, fetch: Fetch, now: datetime) -> None:
    """Give the cells a backoff of their own, which the success of other regions does not end."""
    cells = (await session.scalars(select(Cell).where(is_any_of(Cell.id, fetch.cell_ids)))).all()
    timeout_count = max(cell.timeout_count for cell in cells) + 1
    retry_at = now + get_backoff_delay(timeout_count)
    for cell in cells:
        cell.timeout_count = timeout_count
        cell.retry_at = retry_at
