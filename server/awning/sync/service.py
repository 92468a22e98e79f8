"""One round of synchronization: the device's writes in, the sync set's state out."""

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.settings import change_timezone, get_alert_settings_view
from awning.areas.views import get_area_views
from awning.config import Settings
from awning.live.notifications import notify_changed
from awning.live.schemas import Topic
from awning.openings.flags import get_place_flag_views
from awning.plans.service import get_plan_status
from awning.sync.operations import apply_operations
from awning.sync.schemas import Rejection, SyncRequest, SyncResponse, SyncState
from awning.sync_sets.authentication import AuthenticatedDevice
from awning.sync_sets.credentials import decrypt_sync_code
from awning.sync_sets.models import Device
from awning.sync_sets.schemas import DeviceView
from awning.sync_sets.service import list_devices, lock_membership


async def synchronize_device(
    session: AsyncSession,
    settings: Settings,
    caller: AuthenticatedDevice,
    request: SyncRequest,
    now: datetime,
) -> SyncResponse:
    sync_set, device = await lock_membership(session, caller)
    await update_device(session, device, request, now)
    rejections: list[Rejection] = []
    if request.operations:
        rejections = await apply_operations(session, settings, sync_set.id, request.operations, now)
    return SyncResponse(
        server_time=now,
        sync_code=decrypt_sync_code(settings, sync_set),
        rejections=rejections,
        state=await get_sync_state(session, settings, device, now),
    )


async def update_device(
    session: AsyncSession, device: Device, request: SyncRequest, now: datetime
) -> None:
    """The sync set takes the time zone of the device whose zone changed last."""
    device.last_seen_at = now
    if request.push_token not in (None, device.push_token):
        # A token outlives a reinstallation, and the former sync set's pushes must not follow it.
        await session.execute(
            update(Device).filter_by(push_token=request.push_token).values(push_token=None)
        )
        device.push_token = request.push_token
    if request.timezone is not None and request.timezone != device.timezone:
        device.timezone = request.timezone
        await change_timezone(session, device.sync_set_id, request.timezone, now)
        await notify_changed(session, [device.sync_set_id], [Topic.STATE])


async def get_sync_state(
    session: AsyncSession, settings: Settings, device: Device, now: datetime
) -> SyncState:
    sync_set_id = device.sync_set_id
    members = await list_devices(session, sync_set_id)
    return SyncState(
        sync_set_id=sync_set_id,
        device_id=device.id,
        plan_status=await get_plan_status(session, sync_set_id, now),
        areas=await get_area_views(session, settings, sync_set_id, now),
        alert_settings=await get_alert_settings_view(session, sync_set_id, now),
        devices=[DeviceView.model_validate(member) for member in members],
        place_flags=await get_place_flag_views(session, sync_set_id),
    )
