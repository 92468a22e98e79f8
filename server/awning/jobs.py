"""The worker's jobs, in the order in which data flows through them."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from awning.alerts.delivery import PushSender
from awning.alerts.history import delete_expired_alerts
from awning.alerts.outbox import release_named_alerts
from awning.alerts.pushes import create_pushes
from awning.context import Context
from awning.health.heartbeat import HEARTBEAT_INTERVAL, record_heartbeat
from awning.locks import hold_advisory_lock
from awning.openings.transitions import open_due_places
from awning.plans.service import expire_plans
from awning.retention import (
    delete_expired_rate_limits,
    delete_expired_searches,
    delete_expired_sync_records,
)
from awning.watch.polling import poll_overpass
from awning.watch.retention import delete_expired_watch_data
from awning.watch.settings import get_poll_job_interval

SECOND = timedelta(seconds=1)
HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class Job:
    """A job finds its due work in the database, so `interval` only bounds its delay."""

    name: str
    run: Callable[[], Awaitable[None]]
    interval: timedelta


def build_jobs(context: Context, sender: PushSender) -> list[Job]:
    def build_exclusive_job(
        function: Callable[[Context], Awaitable[None]], interval: timedelta
    ) -> Job:
        async def run_under_lock() -> None:
            async with hold_advisory_lock(context.settings, function.__name__):
                await function(context)

        return Job(function.__name__, run_under_lock, interval)

    return [
        build_exclusive_job(expire_plans, 5 * SECOND),
        build_exclusive_job(poll_overpass, get_poll_job_interval(context.settings)),
        build_exclusive_job(open_due_places, 30 * SECOND),
        build_exclusive_job(release_named_alerts, 5 * SECOND),
        # These two claim rows with SKIP LOCKED, so every worker takes a share.
        Job("create_pushes", partial(create_pushes, context), SECOND),
        Job("send_pushes", sender.send_pushes, SECOND),
        build_exclusive_job(delete_expired_alerts, HOUR),
        build_exclusive_job(delete_expired_rate_limits, 60 * SECOND),
        build_exclusive_job(delete_expired_searches, HOUR),
        build_exclusive_job(delete_expired_sync_records, HOUR),
        build_exclusive_job(delete_expired_watch_data, HOUR),
        build_exclusive_job(record_heartbeat, HEARTBEAT_INTERVAL),
    ]
