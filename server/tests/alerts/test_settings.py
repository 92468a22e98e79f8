from datetime import datetime, timedelta

from awning.alerts.models import DeliveryMode
from awning.alerts.settings import get_alert_settings_view, update_preferences
from awning.plans.models import Plan
from awning.plans.service import grant_plan
from tests.factories import START_TIME


async def test_new_free_set_has_the_defaults_and_a_monthly_digest(session, sync_set):
    view = await get_alert_settings_view(session, sync_set.id, START_TIME)

    assert dict(view.preferences) == {
        "mode": "realtime",
        "digest_time": "09:00",
        "preopening": True,
        "quiet_enabled": False,
        "quiet_start": "22:00",
        "quiet_end": "07:00",
    }
    assert view.effective_mode is DeliveryMode.MONTHLY
    assert view.next_digest_at == datetime.fromisoformat("2027-04-01T09:00Z")


async def test_older_write_loses(scenario, session):
    defaults = await get_alert_settings_view(session, scenario.sync_set.id, START_TIME)
    await scenario.set_preferences(mode="daily")

    earlier_time = START_TIME - timedelta(seconds=1)
    await update_preferences(
        session, scenario.sync_set.id, defaults.preferences, earlier_time, START_TIME
    )

    view = await get_alert_settings_view(session, scenario.sync_set.id, START_TIME)
    assert view.preferences.mode == "daily"


async def test_chosen_mode_survives_a_downgrade_and_returns_on_upgrade(scenario, session):
    await scenario.set_preferences(mode="daily")
    await scenario.run_jobs("2040-01-10T12:00Z")
    sync_set_id, now = scenario.sync_set.id, scenario.now
    downgraded_view = await get_alert_settings_view(session, sync_set_id, now)

    await grant_plan(session, sync_set_id, Plan.PRO, now + timedelta(days=30), now)

    upgraded_view = await get_alert_settings_view(session, sync_set_id, now)
    assert downgraded_view.effective_mode is DeliveryMode.MONTHLY
    assert upgraded_view.effective_mode is DeliveryMode.DAILY
