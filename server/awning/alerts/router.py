from typing import Annotated

from fastapi import APIRouter, Path, Query

from awning.alerts import history
from awning.alerts.schemas import PushDetail, PushHistoryPage, PushSummary
from awning.dependencies import AppContext, RequestTime, Transaction
from awning.rate_limits.limits import build_test_push_limit
from awning.rate_limits.service import enforce_rate_limit
from awning.schemas import NanoId
from awning.sync_sets.authentication import CurrentDevice
from awning.sync_sets.service import lock_membership

router = APIRouter(tags=["pushes"])


@router.get("/pushes")
async def get_push_history(
    session: Transaction,
    device: CurrentDevice,
    now: RequestTime,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")] = None,
) -> PushHistoryPage:
    """List the pushes of the last 90 days, newest first."""
    return await history.get_push_page(session, device.sync_set_id, cursor, now)


@router.get("/pushes/{pushId}")
async def get_push(
    session: Transaction, device: CurrentDevice, push_id: Annotated[NanoId, Path(alias="pushId")]
) -> PushDetail:
    """Return a push with those of its places that are still in one of the sync set's areas."""
    return await history.get_push_detail(session, device.sync_set_id, push_id)


@router.post("/pushes/test")
async def send_test_push(
    session: Transaction, device: CurrentDevice, context: AppContext, now: RequestTime
) -> PushSummary:
    """Send a test notification to every device of the sync set."""
    await lock_membership(session, device)
    limit = build_test_push_limit(context.settings, device.sync_set_id)
    await enforce_rate_limit(session, limit, now)
    return await history.create_test_push(session, device.sync_set_id, now)
