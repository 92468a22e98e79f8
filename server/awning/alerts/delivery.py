"""Sends pushes to devices, with retries. Any number of workers can do so at once."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

import structlog
from prometheus_client import Counter
from sqlalchemy import ColumnElement, delete, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.models import Delivery, Push, PushKind
from awning.alerts.outbox import load_schedules
from awning.alerts.push_service import InvalidPushTokenError
from awning.alerts.schedule import AlertSchedule, get_delivery_time
from awning.alerts.schemas import PushPayload
from awning.bulk import build_recordset
from awning.context import Context
from awning.sync_sets.models import Device

RETRY_DELAYS = (timedelta(seconds=10), timedelta(minutes=1), timedelta(minutes=5))
# A delivery that quiet hours hold is checked this often, in case the settings have changed.
HOLD_CHECK_INTERVAL = timedelta(minutes=5)
CLAIM_SIZE = 250
MAX_IN_FLIGHT_COUNT = 500
# How long a batch may delay the next one. Slower sends continue in the background.
BATCH_TIMEOUT_SECONDS = 0.1
# A claim lasts this many push timeouts, which leaves time to record the outcome.
LEASE_FACTOR = 3

logger = structlog.get_logger()
attempt_counter = Counter("awning_push_attempts", "Calls of PushService.send.", ["outcome"])


class Outcome(StrEnum):
    SENT = "sent"
    FAILED = "failed"
    INVALID_TOKEN = "invalid_token"
    SKIPPED = "skipped"


@dataclass(frozen=True)
class Attempt:
    """`token` is None if the device has lost it. `quiet_until` is set inside quiet hours."""

    device_id: str
    token: str | None
    payload: PushPayload
    failure_count: int
    quiet_until: datetime | None


class PushSender:
    """Keeps sends in flight between runs, so that a slow token delays no other."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._attempts: dict[asyncio.Task[Outcome], Attempt] = {}

    async def send_pushes(self) -> None:
        """Start every due delivery that fits, and record the outcomes known so far."""
        await self._record_outcomes()
        while attempts := await self._claim_attempts():
            batch = {asyncio.create_task(self._send(attempt)): attempt for attempt in attempts}
            self._attempts |= batch
            await asyncio.wait(batch, timeout=BATCH_TIMEOUT_SECONDS)
            await self._record_outcomes()

    async def drain(self) -> None:
        """Wait for the sends in flight, at most `push_timeout_seconds`, and record them."""
        await asyncio.gather(*self._attempts)
        await self._record_outcomes()

    async def _claim_attempts(self) -> list[Attempt]:
        now = self._context.services.clock.now()
        lease = timedelta(seconds=LEASE_FACTOR * self._context.settings.push_timeout_seconds)
        limit = min(CLAIM_SIZE, MAX_IN_FLIGHT_COUNT - len(self._attempts))
        async with self._context.session_factory.begin() as session:
            return await claim_deliveries(session, limit, now, now + lease)

    async def _send(self, attempt: Attempt) -> Outcome:
        if attempt.token is None or attempt.quiet_until is not None:
            return Outcome.SKIPPED
        outcome = Outcome.SENT
        try:
            async with asyncio.timeout(self._context.settings.push_timeout_seconds):
                await self._context.services.push.send(attempt.token, attempt.payload)
        except InvalidPushTokenError:
            outcome = Outcome.INVALID_TOKEN
        except Exception:
            outcome = Outcome.FAILED
            logger.warning(
                "push_failed",
                push_id=attempt.payload.id,
                attempt_number=attempt.failure_count + 1,
                exc_info=True,
            )
        attempt_counter.labels(outcome).inc()
        return outcome

    async def _record_outcomes(self) -> None:
        finished_tasks = [task for task in self._attempts if task.done()]
        if not finished_tasks:
            return
        results = [(self._attempts[task], task.result()) for task in finished_tasks]
        async with self._context.session_factory.begin() as session:
            await record_outcomes(session, results, self._context.services.clock.now())
        for task in finished_tasks:
            del self._attempts[task]


async def claim_deliveries(
    session: AsyncSession, limit: int, now: datetime, lease_expires_at: datetime
) -> list[Attempt]:
    due = (
        select(Delivery.push_id, Delivery.device_id)
        .where(Delivery.due_at <= now)
        # Newest first, so that a real-time push does not queue behind a wave of digests.
        .order_by(Delivery.due_at.desc())
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    claimed = (
        update(Delivery)
        .where(Delivery.push_id == due.c.push_id, Delivery.device_id == due.c.device_id)
        .values(due_at=lease_expires_at)
        .returning(Delivery.push_id, Delivery.device_id, Delivery.failure_count)
        .cte()
    )
    result = await session.execute(
        select(claimed.c.device_id, Device.push_token, Push, claimed.c.failure_count)
        .select_from(claimed)
        .join(Push, Push.id == claimed.c.push_id)
        .join(Device, Device.id == claimed.c.device_id)
    )
    rows = result.all()
    if not rows:
        return []
    schedules = await load_schedules(session, {row.Push.sync_set_id for row in rows})
    return [
        Attempt(
            device_id,
            token,
            PushPayload.model_validate(push),
            failure_count,
            get_quiet_until(push, schedules[push.sync_set_id], now),
        )
        for device_id, token, push, failure_count in rows
    ]


def get_quiet_until(push: Push, schedule: AlertSchedule, now: datetime) -> datetime | None:
    """A retry or an outage can delay a push into quiet hours. A test push ignores them."""
    delivery_time = get_delivery_time(now, schedule)
    return delivery_time if delivery_time > now and push.kind is not PushKind.TEST else None


def match_deliveries(attempts: Sequence[Attempt]) -> ColumnElement[bool]:
    rows = [{"push_id": attempt.payload.id, "device_id": attempt.device_id} for attempt in attempts]
    keys = build_recordset(Delivery, rows)
    return (Delivery.push_id == keys.c.push_id) & (Delivery.device_id == keys.c.device_id)


async def record_outcomes(
    session: AsyncSession, results: Sequence[tuple[Attempt, Outcome]], now: datetime
) -> None:
    """Drop invalid tokens, postpone retries and held deliveries, and delete the others."""
    invalid_tokens = [
        (attempt.device_id, attempt.token)
        for attempt, outcome in results
        if outcome is Outcome.INVALID_TOKEN
    ]
    if invalid_tokens:
        # A token that the device registered during the send is kept.
        has_invalid_token = tuple_(Device.id, Device.push_token).in_(invalid_tokens)
        await session.execute(update(Device).where(has_invalid_token).values(push_token=None))

    finished: list[Attempt] = []
    # Keyed by the new failure count and due time.
    postponed: defaultdict[tuple[int, datetime], list[Attempt]] = defaultdict(list)
    for attempt, outcome in results:
        failure_count = attempt.failure_count
        if attempt.quiet_until is not None:
            due_at = min(attempt.quiet_until, now + HOLD_CHECK_INTERVAL)
            postponed[failure_count, due_at].append(attempt)
        elif outcome is Outcome.FAILED and failure_count < len(RETRY_DELAYS):
            postponed[failure_count + 1, now + RETRY_DELAYS[failure_count]].append(attempt)
        else:
            finished.append(attempt)
    if finished:
        await session.execute(
            delete(Delivery)
            .where(match_deliveries(finished))
            .execution_options(synchronize_session=False)
        )
    for (failure_count, due_at), attempts in postponed.items():
        await session.execute(
            update(Delivery)
            .where(match_deliveries(attempts))
            .values(failure_count=failure_count, due_at=due_at)
            .execution_options(synchronize_session=False)
        )
