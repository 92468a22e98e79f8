"""Serializes the writers of places, place events and cells."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def lock_places(session: AsyncSession) -> None:
    """Wait for the other writers, and exclude them until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("awning.places"))))
