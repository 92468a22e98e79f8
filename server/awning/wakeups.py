"""Starts a worker job ahead of its interval."""

from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

WAKEUP_CHANNEL = "awning_wakeups"


class WakeableJob(StrEnum):
    """Each value is the name of a job function."""

    POLL_OVERPASS = "poll_overpass"
    CREATE_PUSHES = "create_pushes"
    SEND_PUSHES = "send_pushes"


async def wake_job(session: AsyncSession, job: WakeableJob) -> None:
    """Make the workers run `job` when the transaction commits."""
    await session.execute(select(func.pg_notify(WAKEUP_CHANNEL, job.value)))
