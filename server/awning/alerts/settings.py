"""Reads and changes a sync set's alert settings. Callers hold the sync set's row lock."""

from datetime import datetime, time

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.models import Alert, AlertSettings, DeliveryMode
from awning.alerts.outbox import load_schedules, reschedule_alerts
from awning.alerts.schedule import get_next_digest_time
from awning.alerts.schemas import AlertPreferences, AlertSettingsView
from awning.sync_sets.models import SyncSet

# The defaults predate every write, including one made offline before the sync set existed.
DEFAULTS_UPDATED_AT = datetime.fromisoformat("1970-01-01T00:00:00Z")


async def create_alert_settings(session: AsyncSession, sync_set_id: str) -> None:
    session.add(AlertSettings(sync_set_id=sync_set_id, updated_at=DEFAULTS_UPDATED_AT))
    await session.flush()


async def update_preferences(
    session: AsyncSession,
    sync_set_id: str,
    preferences: AlertPreferences,
    updated_at: datetime,
    now: datetime,
) -> None:
    """Store `preferences` and reschedule held alerts, unless a later write is stored."""
    alert_settings = await session.get_one(AlertSettings, sync_set_id)
    if updated_at < alert_settings.updated_at:
        return
    alert_settings.mode = DeliveryMode(preferences.mode)
    alert_settings.digest_time = time.fromisoformat(preferences.digest_time)
    alert_settings.preopening = preferences.preopening
    alert_settings.quiet_enabled = preferences.quiet_enabled
    alert_settings.quiet_start = time.fromisoformat(preferences.quiet_start)
    alert_settings.quiet_end = time.fromisoformat(preferences.quiet_end)
    alert_settings.updated_at = updated_at
    await reschedule_alerts(session, Alert.sync_set_id == sync_set_id, now)


async def change_timezone(
    session: AsyncSession, sync_set_id: str, timezone: str, now: datetime
) -> None:
    """Set `SyncSet.timezone` and reschedule held alerts."""
    await session.execute(
        update(SyncSet).where(SyncSet.id == sync_set_id).values(timezone=timezone)
    )
    await reschedule_alerts(session, Alert.sync_set_id == sync_set_id, now)


async def get_alert_settings_view(
    session: AsyncSession, sync_set_id: str, now: datetime
) -> AlertSettingsView:
    alert_settings = await session.get_one(AlertSettings, sync_set_id)
    schedule = (await load_schedules(session, [sync_set_id]))[sync_set_id]
    mode = schedule.effective_mode
    return AlertSettingsView(
        preferences=AlertPreferences(
            mode="realtime" if schedule.mode is DeliveryMode.REALTIME else "daily",
            digest_time=f"{schedule.digest_time:%H:%M}",
            preopening=schedule.preopening,
            quiet_enabled=schedule.quiet_enabled,
            quiet_start=f"{schedule.quiet_start:%H:%M}",
            quiet_end=f"{schedule.quiet_end:%H:%M}",
        ),
        effective_mode=mode,
        timezone=schedule.timezone,
        next_digest_at=(
            None if mode is DeliveryMode.REALTIME else get_next_digest_time(now, mode, schedule)
        ),
        updated_at=alert_settings.updated_at,
    )
