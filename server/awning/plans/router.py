import asyncio

import structlog
from fastapi import APIRouter

from awning.dependencies import AppContext, RequestTime, Transaction
from awning.errors import ApiError, ErrorCode
from awning.plans.receipt_verifier import Purchase, ReceiptVerifier
from awning.plans.schemas import PlanStatus, ReceiptSubmission
from awning.plans.service import apply_purchase, get_plan_status
from awning.sync_sets.authentication import DetachedDevice, verify_membership

VERIFICATION_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()
router = APIRouter(tags=["plans"])


async def verify_receipt(verifier: ReceiptVerifier, receipt: str) -> Purchase:
    try:
        async with asyncio.timeout(VERIFICATION_TIMEOUT_SECONDS):
            purchase = await verifier.verify(receipt)
    except Exception as error:
        logger.exception("receipt_verification_failed")
        message = "The billing vendor is unavailable"
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message) from error
    if purchase is None:
        raise ApiError(422, ErrorCode.RECEIPT_REFUSED, "body.receipt proves no purchase")
    return purchase


@router.post("/receipts")
async def submit_receipt(
    submission: ReceiptSubmission,
    session: Transaction,
    device: DetachedDevice,
    context: AppContext,
    now: RequestTime,
) -> PlanStatus:
    """Apply a purchase or restore one. A receipt that another sync set holds moves to this one."""
    purchase = await verify_receipt(context.services.receipt_verifier, submission.receipt)
    await apply_purchase(session, device.sync_set_id, purchase, now)
    # Only now is the sync set locked. If the membership has ended, the purchase rolls back.
    await verify_membership(session, device)
    return await get_plan_status(session, device.sync_set_id, now)
