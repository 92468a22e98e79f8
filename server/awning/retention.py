"""Deletes the expired rows that requests to the API leave behind."""

from datetime import timedelta

from sqlalchemy import delete, or_

from awning.areas.models import Area
from awning.context import Context
from awning.geocoding.models import CachedSearch
from awning.openings.flags import FLAG_HAS_OPENING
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
    """Delete old tombstones and operation ids, and flags that outlived their openings."""
    now = context.services.clock.now()
    has_no_recent_report = or_(
        PlaceFlag.reported_at.is_(None), PlaceFlag.reported_at < now - REPORT_RETENTION
    )
    for statement in (
        delete(Area).where(Area.deleted_at < now - TOMBSTONE_RETENTION),
        delete(AppliedOperation).where(AppliedOperation.applied_at < now - OPERATION_RETENTION),
        delete(PlaceFlag).where(has_no_recent_report, ~FLAG_HAS_OPENING),
    ):
        async with context.session_factory.begin() as session:
            await session.execute(statement, execution_options={"synchronize_session": False})
