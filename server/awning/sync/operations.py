"""Applies a device's queued writes in order, each at most once."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.settings import update_preferences
from awning.areas.editor import load_area_editor
from awning.bulk import build_bulk_insert
from awning.config import Settings
from awning.errors import ApiError
from awning.live.notifications import notify_changed
from awning.live.schemas import Topic
from awning.openings.flags import load_flag_editor
from awning.sync.models import AppliedOperation
from awning.sync.schemas import (
    CreateArea,
    DeleteArea,
    Operation,
    Rejection,
    ReportPlace,
    SetPlaceHidden,
    UpdateArea,
    UpdatePreferences,
)

EARLIEST_WRITE_TIME = datetime.fromtimestamp(0, UTC)


def clamp_write_time(updated_at: datetime, now: datetime) -> datetime:
    """A device with a fast clock must not win against writes that are made later."""
    return min(max(updated_at, EARLIEST_WRITE_TIME), now).astimezone(UTC)


def build_deletion_id(area_id: str) -> str:
    """Return the id under which any delete of `area_id` is recorded, besides its own."""
    return f"deleteArea:{area_id}"


async def exclude_applied_operations(
    session: AsyncSession, sync_set_id: str, operations: Sequence[Operation]
) -> list[Operation]:
    """Also exclude a create that its delete overtook, which left no tombstone."""
    operations_by_id = {operation.id: operation for operation in operations}
    create_ids = {
        build_deletion_id(operation.area_id): operation.id
        for operation in operations
        if isinstance(operation, CreateArea)
    }
    query = select(AppliedOperation.operation_id).where(
        AppliedOperation.sync_set_id == sync_set_id,
        AppliedOperation.operation_id.in_([*operations_by_id, *create_ids]),
    )
    for applied_id in await session.scalars(query):
        operations_by_id.pop(create_ids.get(applied_id, applied_id), None)
    return list(operations_by_id.values())


async def record_operations(
    session: AsyncSession, sync_set_id: str, operations: Sequence[Operation], now: datetime
) -> None:
    operation_ids = [operation.id for operation in operations] + [
        build_deletion_id(operation.area_id)
        for operation in operations
        if isinstance(operation, DeleteArea)
    ]
    rows = [
        {"sync_set_id": sync_set_id, "operation_id": operation_id, "applied_at": now}
        for operation_id in operation_ids
    ]
    await session.execute(build_bulk_insert(AppliedOperation, rows).on_conflict_do_nothing())


async def apply_operations(
    session: AsyncSession,
    settings: Settings,
    sync_set_id: str,
    operations: Sequence[Operation],
    now: datetime,
) -> list[Rejection]:
    """A rejected operation changes nothing and does not affect the others."""
    operations = await exclude_applied_operations(session, sync_set_id, operations)
    area_ids = {
        operation.area_id
        for operation in operations
        if isinstance(operation, CreateArea | UpdateArea | DeleteArea)
    }
    event_ids = {
        operation.event_id
        for operation in operations
        if isinstance(operation, SetPlaceHidden | ReportPlace)
    }
    area_editor = await load_area_editor(session, settings, sync_set_id, area_ids, now)
    flag_editor = await load_flag_editor(session, sync_set_id, event_ids)

    preferences_by_time = {}
    applied_operations = []
    rejections = []
    for operation in operations:
        updated_at = clamp_write_time(operation.updated_at, now)
        try:
            match operation:
                case CreateArea():
                    area_editor.create_area(operation.area_id, operation.area, updated_at)
                case UpdateArea():
                    area_editor.update_area(operation.area_id, operation.area, updated_at)
                case DeleteArea():
                    area_editor.delete_area(operation.area_id, updated_at, now)
                case UpdatePreferences():
                    preferences_by_time[updated_at] = operation.preferences
                case SetPlaceHidden():
                    flag_editor.set_hidden(operation.event_id, operation.hidden, updated_at)
                case ReportPlace():
                    flag_editor.report_place(
                        operation.event_id, operation.reason, operation.note, updated_at
                    )
        except ApiError as error:
            rejections.append(
                Rejection(
                    operation_id=operation.id,
                    code=error.code,
                    message=error.message,
                    retry_after_seconds=error.retry_after_seconds,
                )
            )
        else:
            applied_operations.append(operation)

    await flag_editor.save(session)
    await area_editor.save(session, now)
    if preferences_by_time:
        latest_time = max(preferences_by_time)
        preferences = preferences_by_time[latest_time]
        await update_preferences(session, sync_set_id, preferences, latest_time, now)
    if applied_operations:
        await record_operations(session, sync_set_id, applied_operations, now)
        topics = [Topic.STATE, Topic.FEED] if area_editor.changes_feed else [Topic.STATE]
        await notify_changed(session, [sync_set_id], topics)
    return rejections
