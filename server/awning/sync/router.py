from fastapi import APIRouter

from awning.dependencies import AppContext, RequestTime, Transaction
from awning.sync.schemas import SyncRequest, SyncResponse
from awning.sync.service import synchronize_device
from awning.sync_sets.authentication import CurrentDevice

router = APIRouter(tags=["sync"])


@router.post("/sync")
async def sync_device(
    sync_request: SyncRequest,
    session: Transaction,
    context: AppContext,
    device: CurrentDevice,
    now: RequestTime,
) -> SyncResponse:
    """Apply queued writes in order, and return the sync set's whole state."""
    return await synchronize_device(session, context.settings, device, sync_request, now)
