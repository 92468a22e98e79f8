"""Changes to a sync set, made through the production services."""

from datetime import datetime
from typing import Any

from fastapi.exceptions import RequestValidationError
from nanoid import generate
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.settings import get_alert_settings_view
from awning.areas.models import Area
from awning.context import Context
from awning.errors import ApiError, ErrorCode
from awning.places.models import Category
from awning.plans.models import Entitlement, Plan
from awning.plans.service import grant_plan, lock_sync_sets
from awning.sync.operations import apply_operations
from awning.sync.schemas import Operation
from awning.sync_sets.models import Device, SyncSet

DEFAULT_AREA_FIELDS = {"lat": 52.5268, "lon": 13.3962, "radiusM": 500, "categories": [*Category]}

_operation_adapter: TypeAdapter[Operation] = TypeAdapter(Operation)


async def find_current_sync_set(session: AsyncSession) -> SyncSet | None:
    """Return the sync set of the device that synced last."""
    query = select(SyncSet).join(Device).order_by(Device.last_seen_at.desc()).limit(1)
    return await session.scalar(query)


async def get_current_sync_set_id(session: AsyncSession) -> str:
    sync_set = await find_current_sync_set(session)
    if sync_set is None:
        raise ApiError(409, ErrorCode.NOT_FOUND, "No sync set exists; finish onboarding first")
    return sync_set.id


async def list_areas(session: AsyncSession, sync_set_id: str) -> list[Area]:
    """Return the undeleted areas, oldest first."""
    query = select(Area).filter_by(sync_set_id=sync_set_id, deleted_at=None)
    return list(await session.scalars(query.order_by(Area.created_at)))


async def get_area_center(session: AsyncSession, area_name: str | None) -> tuple[float, float]:
    """Return the centre of the current set's area `area_name`, by default of its first."""
    for area in await list_areas(session, await get_current_sync_set_id(session)):
        if area_name in (None, area.name):
            return area.lat, area.lon
    raise ApiError(404, ErrorCode.AREA_NOT_FOUND, f"No area matches areaName={area_name}")


async def replace_plan(
    session: AsyncSession, sync_set_id: str, plan: Plan, expires_at: datetime, now: datetime
) -> None:
    """Grant `plan` in place of every purchase, so that a lower plan takes effect too."""
    await session.execute(delete(Entitlement).filter_by(sync_set_id=sync_set_id))
    await grant_plan(session, sync_set_id, plan, expires_at, now)


async def apply_operation(
    context: Context, session: AsyncSession, sync_set_id: str, **fields: Any
) -> None:
    """Apply one write as a device's sync does. Raise if it is invalid or rejected."""
    now = context.services.clock.now()
    try:
        operation = _operation_adapter.validate_python(
            {"id": generate(), "updated_at": now, **fields}
        )
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    await lock_sync_sets(session, [sync_set_id])
    rejections = await apply_operations(session, context.settings, sync_set_id, [operation], now)
    if rejections:
        raise ApiError(422, rejections[0].code, rejections[0].message)


async def create_area(
    context: Context, session: AsyncSession, sync_set_id: str, fields: dict[str, Any]
) -> None:
    area = DEFAULT_AREA_FIELDS | fields
    await apply_operation(
        context, session, sync_set_id, type="createArea", area_id=generate(), area=area
    )


async def merge_preferences(
    context: Context, session: AsyncSession, sync_set_id: str, changes: dict[str, Any]
) -> None:
    view = await get_alert_settings_view(session, sync_set_id, context.services.clock.now())
    preferences = view.preferences.model_dump() | changes
    await apply_operation(
        context, session, sync_set_id, type="updatePreferences", preferences=preferences
    )
