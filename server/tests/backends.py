"""Observes and terminates the PostgreSQL backends of the test's own temporary database."""

from contextlib import asynccontextmanager

from sqlalchemy import text

from tests.processes import wait_until

OTHER_BACKENDS = (
    "pg_stat_activity WHERE datname = current_database() AND usename = current_user "
    "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)
IS_LISTENING = "query LIKE 'LISTEN %' AND state = 'idle'"
IS_BLOCKED = "wait_event_type = 'Lock'"


def build_blocked_condition(table_name):
    requests = f"pg_locks WHERE relation = '{table_name}'::regclass AND NOT granted"
    return f"pid IN (SELECT pid FROM {requests})"


@asynccontextmanager
async def block_writes(context, table_name):
    """Stop every other transaction at its first write to the table."""
    async with context.engine.begin() as connection:
        await connection.execute(text(f"LOCK {table_name} IN SHARE MODE"))
        yield


async def count_backends(context, condition):
    async with context.engine.connect() as connection:
        return await connection.scalar(
            text(f"SELECT count(*) FROM {OTHER_BACKENDS} AND {condition}")
        )


async def wait_for_backends(context, condition, backend_count=1):
    async def has_backends():
        return await count_backends(context, condition) >= backend_count

    await wait_until(has_backends)


async def terminate_backends(context, condition="true"):
    statement = text(f"SELECT pg_terminate_backend(pid) FROM {OTHER_BACKENDS} AND {condition}")
    async with context.engine.connect() as connection:
        await connection.execute(statement)
