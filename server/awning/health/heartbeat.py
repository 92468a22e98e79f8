from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from awning.context import Context
from awning.health.models import Heartbeat

WORKER_ROLE = "worker"
HEARTBEAT_INTERVAL = timedelta(seconds=10)
MAX_HEARTBEAT_AGE = 6 * HEARTBEAT_INTERVAL


async def record_heartbeat(context: Context) -> None:
    values = {"recorded_at": context.services.clock.now()}
    async with context.session_factory.begin() as session:
        await session.execute(
            insert(Heartbeat)
            .values(role=WORKER_ROLE, **values)
            .on_conflict_do_update(index_elements=[Heartbeat.role], set_=values)
        )


async def get_heartbeat_age(session: AsyncSession, now: datetime) -> timedelta | None:
    """Return None if no worker has ever run."""
    recorded_at = await session.scalar(select(Heartbeat.recorded_at).filter_by(role=WORKER_ROLE))
    return None if recorded_at is None else now - recorded_at
