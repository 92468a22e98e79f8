"""Writes edited instances in one statement, where a flush needs one per set of changed columns."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from awning.bulk import build_bulk_insert
from awning.database import Base


async def upsert_instances(session: AsyncSession, instances: Sequence[Base]) -> None:
    """Store every column of `instances`, which have one type and are not in `session`."""
    if not instances:
        return
    model = type(instances[0])
    table = model.__table__
    rows = [{column.key: getattr(item, column.key) for column in table.c} for item in instances]
    statement = build_bulk_insert(model, rows)
    # Assigning a key column would wait for every transaction that inserts a reference to the row.
    values = {
        column: statement.excluded[column.key] for column in table.c if not column.primary_key
    }
    await session.execute(
        statement.on_conflict_do_update(index_elements=list(table.primary_key), set_=values)
    )
