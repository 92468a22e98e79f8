from typing import Annotated

from fastapi import APIRouter, Path, Request

from awning.dependencies import AppContext, RequestTime, Transaction
from awning.rate_limits.limits import build_new_sync_set_limit, get_client_address
from awning.rate_limits.service import enforce_rate_limit
from awning.schemas import NanoId
from awning.sync_sets import service
from awning.sync_sets.authentication import CodeSyncSet, CurrentDevice, TokenDigest
from awning.sync_sets.schemas import DeviceRegistration, Membership, SyncSetSummary

router = APIRouter(tags=["sync sets"])


@router.post("/sync-sets")
async def create_sync_set(
    registration: DeviceRegistration,
    request: Request,
    session: Transaction,
    context: AppContext,
    token_digest: TokenDigest,
    now: RequestTime,
) -> Membership:
    """Create a sync set. A token that already belongs to one gets that membership instead."""
    settings = context.settings
    device = await service.lock_token(session, token_digest)
    if device is None:
        limit = build_new_sync_set_limit(settings, get_client_address(request))
        await enforce_rate_limit(session, limit, now)
        sync_set = await service.insert_sync_set(session, settings, registration.timezone, now)
        device = await service.insert_device(session, sync_set.id, token_digest, registration, now)
    return await service.get_membership(session, settings, device)


@router.get("/sync-set/summary")
async def get_sync_set_summary(session: Transaction, sync_set: CodeSyncSet) -> SyncSetSummary:
    """Check a sync code before joining."""
    return await service.get_summary(session, sync_set)


@router.post("/sync-set/devices")
async def join_sync_set(
    registration: DeviceRegistration,
    session: Transaction,
    context: AppContext,
    token_digest: TokenDigest,
    sync_set: CodeSyncSet,
    now: RequestTime,
) -> Membership:
    """Join the sync set that has this code, and end the device's previous membership."""
    device = await service.add_device(session, sync_set, token_digest, registration, now)
    return await service.get_membership(session, context.settings, device)


@router.delete("/sync-set/devices/{deviceId}", status_code=204)
async def remove_device(
    session: Transaction,
    context: AppContext,
    device: CurrentDevice,
    device_id: Annotated[NanoId, Path(alias="deviceId")],
) -> None:
    """Revoke another device and replace the sync code. The next sync returns the new code."""
    await service.remove_device(session, context.settings, device, device_id)


@router.delete("/sync-set", status_code=204)
async def delete_sync_set(session: Transaction, device: CurrentDevice, now: RequestTime) -> None:
    """Delete the sync set and all of its rows, for every device."""
    await service.erase_sync_set(session, device, now)
