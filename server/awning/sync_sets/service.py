"""Creates, joins and deletes sync sets, and removes devices.

Every write holds the sync set's row lock, so the writes of its devices never interleave.
"""

from datetime import datetime

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.settings import create_alert_settings
from awning.areas.models import Area
from awning.config import Settings
from awning.errors import ApiError, ErrorCode
from awning.live.notifications import Notification, notify_changed, send_notifications
from awning.live.schemas import Topic
from awning.places.locking import lock_places
from awning.plans.service import lock_sync_sets
from awning.sync_sets.authentication import (
    AuthenticatedDevice,
    build_credentials_error,
    verify_membership,
)
from awning.sync_sets.credentials import assign_sync_code, decrypt_sync_code, generate_sync_code
from awning.sync_sets.models import Device, RetiredSyncCode, RevocationReason, RevokedToken, SyncSet
from awning.sync_sets.schemas import DeviceRegistration, Membership, SyncSetSummary
from awning.watch.coverage import update_coverage

MAX_DEVICE_COUNT = 20


async def lock_membership(
    session: AsyncSession, device: AuthenticatedDevice
) -> tuple[SyncSet, Device]:
    """Lock the device's sync set, and raise if the device was removed while it waited."""
    sync_sets = await lock_sync_sets(session, [device.sync_set_id])
    member = await verify_membership(session, device)
    return sync_sets[0], member


async def lock_token(session: AsyncSession, token_digest: bytes) -> Device | None:
    """Serialize the registrations of a token, and return the device that has it."""
    lock_key = int.from_bytes(token_digest[:8], signed=True)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    return await session.scalar(select(Device).filter_by(token_digest=token_digest))


async def get_membership(session: AsyncSession, settings: Settings, device: Device) -> Membership:
    """Return the current code, which a device that is removed concurrently must not learn."""
    sync_set, _ = await lock_membership(
        session, AuthenticatedDevice(device.id, device.sync_set_id, device.token_digest)
    )
    sync_code = decrypt_sync_code(settings, sync_set)
    return Membership(sync_set_id=sync_set.id, device_id=device.id, sync_code=sync_code)


async def get_summary(session: AsyncSession, sync_set: SyncSet) -> SyncSetSummary:
    area_count = select(func.count(Area.id)).filter_by(sync_set_id=sync_set.id, deleted_at=None)
    device_count = select(func.count(Device.id)).filter_by(sync_set_id=sync_set.id)
    query = select(area_count.scalar_subquery(), device_count.scalar_subquery())
    counts = (await session.execute(query)).one()
    return SyncSetSummary(area_count=counts[0], device_count=counts[1], plan=sync_set.plan)


async def insert_sync_set(
    session: AsyncSession, settings: Settings, timezone: str, now: datetime
) -> SyncSet:
    sync_set = SyncSet(timezone=timezone, created_at=now)
    assign_sync_code(settings, sync_set, generate_sync_code())
    session.add(sync_set)
    await session.flush()
    await create_alert_settings(session, sync_set.id)
    return sync_set


async def insert_device(
    session: AsyncSession,
    sync_set_id: str,
    token_digest: bytes,
    registration: DeviceRegistration,
    now: datetime,
) -> Device:
    """Register a token. A revocation only explains how its last membership ended, so it goes."""
    await session.execute(delete(RevokedToken).filter_by(token_digest=token_digest))
    device = Device(
        sync_set_id=sync_set_id,
        token_digest=token_digest,
        platform=registration.platform,
        label=registration.label,
        timezone=registration.timezone,
        last_seen_at=now,
    )
    session.add(device)
    await session.flush()
    return device


async def add_device(
    session: AsyncSession,
    sync_set: SyncSet,
    token_digest: bytes,
    registration: DeviceRegistration,
    now: datetime,
) -> Device:
    """Move the token's device to `sync_set`, evicting the least recently seen one at the limit."""
    sync_set_id, presented_code_digest = sync_set.id, sync_set.code_digest
    previous_device = await lock_token(session, token_digest)
    previous_set_ids = [previous_device.sync_set_id] if previous_device else []
    locked_sets = await lock_sync_sets(session, [sync_set_id, *previous_set_ids])
    if sync_set not in locked_sets or sync_set.code_digest != presented_code_digest:
        raise build_credentials_error("The sync code was replaced during the request")

    members = await list_devices(session, sync_set_id)
    if previous_device is not None:
        if previous_device in members:
            return previous_device
        await leave_sync_set(session, previous_device, now)
    if len(members) >= MAX_DEVICE_COUNT:
        await revoke_devices(session, members[-1:], RevocationReason.DEVICE_REMOVED)

    device = await insert_device(session, sync_set_id, token_digest, registration, now)
    if not members:
        await update_sync_set_coverage(session, sync_set_id, now)
    await notify_changed(session, [sync_set_id], [Topic.STATE])
    return device


async def remove_device(
    session: AsyncSession, settings: Settings, caller: AuthenticatedDevice, device_id: str
) -> None:
    """Revoke a device and replace the sync code that it knows. An unknown device is ignored."""
    if device_id == caller.id:
        message = f"deviceId={device_id} is the device that sent the request"
        raise ApiError(422, ErrorCode.CANNOT_REMOVE_SELF, message)
    sync_set, _ = await lock_membership(session, caller)
    device = await session.scalar(select(Device).filter_by(id=device_id, sync_set_id=sync_set.id))
    if device is None:
        return
    await revoke_devices(session, [device], RevocationReason.DEVICE_REMOVED)
    session.add(RetiredSyncCode(sync_set_id=sync_set.id, code_digest=sync_set.code_digest))
    assign_sync_code(settings, sync_set, generate_sync_code())
    await notify_changed(session, [sync_set.id], [Topic.STATE])


async def erase_sync_set(session: AsyncSession, caller: AuthenticatedDevice, now: datetime) -> None:
    # A poll that has matched the sync set's areas would deadlock or lose its foreign keys.
    await lock_places(session)
    sync_set, _ = await lock_membership(session, caller)
    devices = await list_devices(session, sync_set.id)
    await revoke_devices(session, devices, RevocationReason.SYNC_SET_DELETED)
    await update_sync_set_coverage(session, sync_set.id, now)
    await session.execute(delete(SyncSet).filter_by(id=sync_set.id))


async def list_devices(session: AsyncSession, sync_set_id: str) -> list[Device]:
    """Return the members, most recently seen first."""
    query = select(Device).filter_by(sync_set_id=sync_set_id)
    return list(await session.scalars(query.order_by(Device.last_seen_at.desc(), Device.id)))


async def leave_sync_set(session: AsyncSession, device: Device, now: datetime) -> None:
    await delete_devices(session, [device], ErrorCode.INVALID_CREDENTIALS)
    if await session.scalar(select(exists().where(Device.sync_set_id == device.sync_set_id))):
        await notify_changed(session, [device.sync_set_id], [Topic.STATE])
    else:
        await update_sync_set_coverage(session, device.sync_set_id, now)


async def revoke_devices(
    session: AsyncSession, devices: list[Device], reason: RevocationReason
) -> None:
    session.add_all(
        RevokedToken(token_digest=device.token_digest, reason=reason) for device in devices
    )
    await delete_devices(session, devices, ErrorCode(reason))


async def delete_devices(
    session: AsyncSession, devices: list[Device], close_reason: ErrorCode
) -> None:
    """Delete `devices` with their push tokens, and close their sockets."""
    notifications = [
        Notification(
            sync_set_ids=[device.sync_set_id], device_id=device.id, close_reason=close_reason
        )
        for device in devices
    ]
    await send_notifications(session, notifications)
    await session.execute(delete(Device).where(Device.id.in_([device.id for device in devices])))


async def update_sync_set_coverage(session: AsyncSession, sync_set_id: str, now: datetime) -> None:
    """Start or stop watching a sync set that gained its first device or lost its last."""
    query = select(Area.id).filter_by(sync_set_id=sync_set_id, deleted_at=None)
    if area_ids := list(await session.scalars(query)):
        await update_coverage(session, area_ids, now)
