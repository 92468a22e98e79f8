"""Turns due alerts into pushes, which are committed before anything is sent."""

import asyncio
from collections.abc import Collection, Sequence
from datetime import date, datetime
from typing import Any

from nanoid import generate
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.models import (
    Alert,
    AlertKind,
    Delivery,
    DeliveryMode,
    Push,
    PushKind,
    UnnamedEvent,
)
from awning.alerts.outbox import delete_alerts, load_schedules, update_alerts
from awning.alerts.pending import PendingAlert, load_pending_alerts
from awning.alerts.schemas import PushSummary
from awning.alerts.selection import Selection, select_alerts
from awning.alerts.wording import format_push_text
from awning.bulk import build_bulk_insert, is_any_of
from awning.context import Context
from awning.live.notifications import notify_changed
from awning.live.schemas import Topic
from awning.sync_sets.models import Device, SyncSet
from awning.wakeups import WakeableJob, wake_job

# A batch holds at most this many sync sets, which bounds its memory and its lock time.
CLAIM_SIZE = 500
LOCKED_SET_ATTEMPT_COUNT = 40
LOCKED_SET_RETRY_SECONDS = 0.05


async def create_pushes(context: Context) -> None:
    """Resolve every due alert, and retry briefly for the sync sets that are locked.

    A running app syncs as soon as its feed changes, so its set is often locked at this moment.
    """
    for _ in range(LOCKED_SET_ATTEMPT_COUNT):
        if not await resolve_unlocked_sets(context):
            return
        await asyncio.sleep(LOCKED_SET_RETRY_SECONDS)


async def resolve_unlocked_sets(context: Context) -> bool:
    """Return whether due alerts remain, because their sync sets are locked."""
    while True:
        now = context.services.clock.now()
        async with context.session_factory.begin() as session:
            sync_set_ids = await claim_sync_sets(session, now)
            if not sync_set_ids:
                return bool(await session.scalar(select(exists().where(Alert.due_at <= now))))
            await resolve_due_alerts(session, sync_set_ids, now)


async def claim_sync_sets(session: AsyncSession, now: datetime) -> set[str]:
    """Lock sync sets that have due alerts, so that one worker groups all alerts of a set."""
    sync_set_ids = await session.scalars(
        select(SyncSet.id)
        .join(Alert)
        .where(Alert.due_at <= now)
        # Newest first, so that a real-time alert does not queue behind a wave of digests.
        .order_by(Alert.due_at.desc())
        .limit(CLAIM_SIZE)
        .with_for_update(of=SyncSet, key_share=True, skip_locked=True)
    )
    return set(sync_set_ids)


async def resolve_due_alerts(
    session: AsyncSession, sync_set_ids: Collection[str], now: datetime
) -> None:
    """Put each due alert into a push, postpone it or drop it."""
    schedules = await load_schedules(session, sync_set_ids)
    pushes: dict[str, PushSummary] = {}
    updates: list[dict[str, Any]] = []
    dropped_keys: list[dict[str, Any]] = []
    unnamed_event_ids: set[int] = set()
    for sync_set_id, alerts in (await load_pending_alerts(session, sync_set_ids)).items():
        schedule = schedules[sync_set_id]
        selection = select_alerts(alerts, schedule, now)
        if selection.members:
            push = pushes[sync_set_id] = build_push(selection, schedule.get_local_date(now), now)
            updates += build_updates(selection.members, due_at=None, push_id=push.id)
        updates += build_updates(selection.held, due_at=selection.held_until, push_id=None)
        updates += build_updates(selection.unnamed, due_at=None, push_id=None)
        dropped_keys += [alert.key for alert in selection.dropped]
        unnamed_event_ids.update(alert.event_id for alert in selection.unnamed)

    await record_unnamed_events(session, unnamed_event_ids)
    await store_pushes(session, pushes)
    await update_alerts(session, updates)
    await delete_alerts(session, dropped_keys)


def build_updates(
    alerts: Sequence[PendingAlert], *, due_at: datetime | None, push_id: str | None
) -> list[dict[str, Any]]:
    return [alert.key | {"due_at": due_at, "push_id": push_id} for alert in alerts]


def get_push_kind(selection: Selection) -> PushKind:
    if selection.mode is not DeliveryMode.REALTIME:
        return PushKind.DIGEST
    if all(alert.kind is AlertKind.HEADS_UP for alert in selection.members):
        return PushKind.HEADS_UP
    return PushKind.OPENING


def build_push(selection: Selection, today: date, now: datetime) -> PushSummary:
    members = selection.members
    is_realtime = selection.mode is DeliveryMode.REALTIME
    title, body = format_push_text(members, selection.mode, today)
    return PushSummary(
        id=generate(),
        kind=get_push_kind(selection),
        title=title,
        body=body,
        event_id=members[0].event_id if is_realtime and len(members) == 1 else None,
        is_silent=is_realtime and all(alert.is_silent for alert in members),
        place_count=len(members),
        sent_at=now,
    )


async def store_pushes(session: AsyncSession, pushes: dict[str, PushSummary]) -> None:
    """Write `pushes`, keyed by sync set id, with a delivery for each device that has a token."""
    if not pushes:
        return
    rows = [dict(push, sync_set_id=sync_set_id) for sync_set_id, push in pushes.items()]
    await session.execute(build_bulk_insert(Push, rows))
    devices = await session.execute(
        select(Device.id, Device.sync_set_id)
        .where(is_any_of(Device.sync_set_id, pushes), Device.push_token.is_not(None))
        .with_for_update(read=True, key_share=True)
    )
    deliveries = [
        {"push_id": pushes[set_id].id, "device_id": device_id, "due_at": pushes[set_id].sent_at}
        for device_id, set_id in devices
    ]
    if deliveries:
        await session.execute(build_bulk_insert(Delivery, deliveries))
    await notify_changed(session, list(pushes), [Topic.PUSHES])
    await wake_job(session, WakeableJob.SEND_PUSHES)


async def record_unnamed_events(session: AsyncSession, event_ids: Collection[int]) -> None:
    if not event_ids:
        return
    statement = build_bulk_insert(UnnamedEvent, [{"event_id": id_} for id_ in sorted(event_ids)])
    # The update locks an existing row, so `release_named_alerts` waits for this transaction.
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[UnnamedEvent.event_id], set_={"event_id": statement.excluded.event_id}
        )
    )
