from datetime import timedelta

from fastapi import APIRouter

from awning.dependencies import AppContext, RequestTime, Transaction
from awning.health.heartbeat import MAX_HEARTBEAT_AGE, get_heartbeat_age
from awning.health.schemas import Liveness, Readiness
from awning.watch.settings import get_delay_threshold
from awning.watch.status import get_overpass_lag

router = APIRouter(prefix="/health", tags=["health"])


def convert_to_seconds(duration: timedelta | None) -> int | None:
    return None if duration is None else round(duration.total_seconds())


@router.get("/live")
async def get_liveness() -> Liveness:
    """Answer while the process runs."""
    return Liveness()


@router.get("/ready")
async def get_readiness(session: Transaction, context: AppContext, now: RequestTime) -> Readiness:
    """Answer 503 only without a database: sync and the feed need neither worker nor Overpass."""
    heartbeat_age = await get_heartbeat_age(session, now)
    overpass_lag = await get_overpass_lag(session, now)
    is_worker_down = heartbeat_age is None or heartbeat_age > MAX_HEARTBEAT_AGE
    is_delayed = overpass_lag is not None and overpass_lag > get_delay_threshold(context.settings)
    return Readiness(
        status="degraded" if is_worker_down or is_delayed else "ok",
        worker_heartbeat_age_seconds=convert_to_seconds(heartbeat_age),
        overpass_lag_seconds=convert_to_seconds(overpass_lag),
    )
