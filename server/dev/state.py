"""The state of the stand-ins. It is stored in the dev database, whose rows depend on it."""

from datetime import timedelta

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.fake_overpass import RawElement

# Higher than any real OpenStreetMap id, so that added places count as the newest.
FIRST_ELEMENT_ID = 100_000_000_000


class DevState(BaseModel):
    map_source: str
    clock_offset: timedelta = timedelta()
    next_element_id: int = FIRST_ELEMENT_ID
    added_elements: dict[str, RawElement] = {}
    invented_name_count: int = 0


async def load_state(engine: AsyncEngine) -> DevState | None:
    """The table has its own schema, which migrations and `alembic check` ignore."""
    async with engine.begin() as connection:
        await connection.execute(text("CREATE SCHEMA IF NOT EXISTS dev"))
        await connection.execute(text("CREATE TABLE IF NOT EXISTS dev.state (document text)"))
        document = await connection.scalar(text("SELECT document FROM dev.state"))
    return DevState.model_validate_json(document) if document else None


async def save_state(engine: AsyncEngine, state: DevState) -> None:
    async with engine.begin() as connection:
        await connection.execute(text("DELETE FROM dev.state"))
        statement = text("INSERT INTO dev.state VALUES (:document)")
        await connection.execute(statement, {"document": state.model_dump_json()})
