"""Mutual exclusion between processes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from awning.config import DatabaseSettings
from awning.database import connect_outside_pool


@asynccontextmanager
async def hold_advisory_lock(settings: DatabaseSettings, name: str) -> AsyncIterator[None]:
    """Wait for the lock `name` and hold it. PostgreSQL releases it if the process dies.

    The lock has its own connection, so holders cannot exhaust the pool that their work needs.
    """
    async with await connect_outside_pool(settings) as connection:
        await connection.execute("SELECT pg_advisory_lock(hashtextextended(%s, 0))", [name])
        yield
