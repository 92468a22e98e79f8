"""Deletes the expired rows that requests to the API leave behind."""

from datetime import timedelta

from sqlalchemy import delete, update

from awning.areas.models import Area
from awning.context import Context
from awning.geocoding.models import CachedSearch
from awning.openings.models import PlaceFlag
from awning.rate_limits.models import RateLimitCounter
from awning.sync.models import AppliedOperation

TOMBSTONE_RETENTION = timedelta(days=30)
REPORT_RETENTION = timedelta(days=90)
# Longer than a tombstone, so that a replayed create cannot bring back a purged area.
OPERATION_RETENTION = timedelta(days=365)


async def delete_expired_rate_limits(context: Context) -> None:
    now = context.services.clock.now()
    async with context.session_factory.begin() as session:
        await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))


async def delete_expired_searches(context: Context) -> None:
    now = context.services.clock.now()
    async with context.session_factory.begin() as session:
        await session.execute(delete(CachedSearch).where(CachedSearch.expires_at <= now))


async def delete_expired_sync_records(context: Context) -> None:
    """Delete old tombstones, operation ids and reports.

    A hidden flag lasts as long as its event, because a pre-opening place can return to the feed.
    """
    now = context.services.clock.now()
    for statement in (
        delete(Area).where(Area.deleted_at < now - TOMBSTONE_RETENTION),
        delete(AppliedOperation).where(AppliedOperation.applied_at < now - OPERATION_RETENTION),
        update(PlaceFlag)
        .where(PlaceFlag.reported_at < now - REPORT_RETENTION)
        .values(report_reason=None, report_note=None, reported_at=None),
    ):
        async with context.session_factory.begin() as session:
            await session.execute(statement, execution_options={"synchronize_session": False})
