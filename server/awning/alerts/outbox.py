"""Writes alerts and keeps their due times current."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, datetime
from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, TableValuedAlias, and_, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.models import Alert, AlertKind, AlertSettings, DeliveryMode, UnnamedEvent
from awning.alerts.schedule import AlertSchedule, get_due_time
from awning.bulk import build_recordset, build_unnested_insert, is_any_of
from awning.context import Context
from awning.places.models import Place, PlaceEvent
from awning.sync_sets.models import SyncSet
from awning.wakeups import WakeableJob, wake_job


class AlertRequest(NamedTuple):
    sync_set_id: str
    event_id: int
    kind: AlertKind
    is_digest_only: bool = False
    is_silent: bool = False


async def load_schedules(
    session: AsyncSession, sync_set_ids: Collection[str]
) -> dict[str, AlertSchedule]:
    columns = (
        SyncSet.plan,
        SyncSet.timezone,
        AlertSettings.mode,
        AlertSettings.digest_time,
        AlertSettings.preopening,
        AlertSettings.quiet_enabled,
        AlertSettings.quiet_start,
        AlertSettings.quiet_end,
    )
    # Most sync sets have equal schedules, so grouping leaves few rows to decode.
    rows = await session.execute(
        select(func.json_agg(SyncSet.id), *columns)
        .join(AlertSettings)
        .where(is_any_of(SyncSet.id, sync_set_ids))
        .group_by(*columns)
    )
    schedules: dict[str, AlertSchedule] = {}
    for row in rows:
        schedules |= dict.fromkeys(row[0], AlertSchedule(*row[1:]))
    return schedules


async def enqueue_alerts(
    session: AsyncSession, requests: Sequence[AlertRequest], now: datetime
) -> None:
    """Write one alert for each request whose sync set, event and kind have none yet."""
    if not requests:
        return
    schedules = await load_schedules(session, {request.sync_set_id for request in requests})
    sync_set_ids = defaultdict(list)
    for sync_set_id, event_id, kind, is_digest_only, is_silent in requests:
        key = (schedules[sync_set_id], event_id, kind, is_digest_only, is_silent)
        sync_set_ids[key].append(sync_set_id)

    get_cached_due_time = cache(get_due_time)
    groups = []
    for (schedule, event_id, kind, is_digest_only, is_silent), ids in sync_set_ids.items():
        mode = schedule.effective_mode
        due_time = get_cached_due_time(now, mode, schedule, is_digest_only=is_digest_only)
        groups.append(
            {
                "sync_set_id": ids,
                "event_id": event_id,
                "kind": kind,
                "is_digest_only": is_digest_only,
                "is_silent": is_silent,
                "mode": mode,
                "due_at": due_time.due_at,
                "digest_date": due_time.digest_date,
                "created_at": now,
            }
        )
    insertion = build_unnested_insert(Alert, groups, ["sync_set_id"])
    await session.execute(insertion.on_conflict_do_nothing())
    await wake_job(session, WakeableJob.CREATE_PUSHES)


def match_pending_alerts(recordset: TableValuedAlias) -> ColumnElement[bool]:
    return and_(
        *(column == recordset.c[column.name] for column in Alert.__table__.primary_key),
        Alert.push_id.is_(None),
    )


async def update_alerts(session: AsyncSession, rows: Sequence[dict[str, Any]]) -> None:
    """Write the other columns of `rows` to the pending alerts that their keys identify."""
    if rows:
        recordset = build_recordset(Alert, rows)
        names = [name for name in rows[0] if not Alert.__table__.c[name].primary_key]
        await session.execute(
            update(Alert)
            .where(match_pending_alerts(recordset))
            .values({name: recordset.c[name] for name in names})
            .execution_options(synchronize_session=False)
        )


async def delete_alerts(session: AsyncSession, keys: Sequence[dict[str, Any]]) -> None:
    if keys:
        await session.execute(
            delete(Alert)
            .where(match_pending_alerts(build_recordset(Alert, keys)))
            .execution_options(synchronize_session=False)
        )


async def reschedule_alerts(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> None:
    """Recompute when the pending alerts that match `condition` are due."""
    query = select(
        Alert.sync_set_id,
        Alert.event_id,
        Alert.kind,
        Alert.is_digest_only,
        Alert.mode,
        Alert.due_at,
        Alert.digest_date,
    ).where(condition, Alert.push_id.is_(None))
    alerts = (await session.execute(query)).all()
    if not alerts:
        return
    schedules = await load_schedules(session, {alert.sync_set_id for alert in alerts})
    rows = []
    for alert in alerts:
        schedule = schedules[alert.sync_set_id]
        mode = schedule.effective_mode
        latest_digest_date = date.max
        is_in_digest = alert.due_at is not None and alert.digest_date is not None
        if is_in_digest and mode in (alert.mode, DeliveryMode.REALTIME):
            # A pending digest stays a digest, so a switch to real-time pushes no backlog, and it
            # keeps its date, so a time that has already passed does not skip a period.
            mode, latest_digest_date = alert.mode, alert.digest_date
        due_time = get_due_time(
            now,
            mode,
            schedule,
            is_digest_only=alert.is_digest_only,
            latest_digest_date=latest_digest_date,
        )
        key = {"sync_set_id": alert.sync_set_id, "event_id": alert.event_id, "kind": alert.kind}
        rows.append(key | {"mode": mode} | due_time._asdict())
    await update_alerts(session, rows)
    await wake_job(session, WakeableJob.CREATE_PUSHES)


async def release_named_alerts(context: Context) -> None:
    """Schedule the alerts of places that have gained a name."""
    async with context.session_factory.begin() as session:
        result = await session.scalars(
            delete(UnnamedEvent)
            .where(UnnamedEvent.event_id == PlaceEvent.id, PlaceEvent.place_id == Place.id)
            .where(Place.name.is_not(None))
            .returning(UnnamedEvent.event_id)
        )
        if event_ids := result.all():
            now = context.services.clock.now()
            await reschedule_alerts(session, is_any_of(Alert.event_id, event_ids), now)
