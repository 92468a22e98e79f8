"""Values for the tests of the pure alert rules."""

from datetime import time

from awning.alerts.models import AlertKind, DeliveryMode
from awning.alerts.pending import PendingAlert
from awning.alerts.schedule import AlertSchedule
from awning.openings.models import OpeningState
from awning.places.models import Category
from awning.plans.models import Plan
from tests.factories import START_TIME


def build_schedule(*, timezone="UTC", digest_time="09:00", quiet_hours=None):
    quiet_start, quiet_end = (quiet_hours or "22:00-07:00").split("-")
    return AlertSchedule(
        plan=Plan.PRO,
        timezone=timezone,
        mode=DeliveryMode.REALTIME,
        digest_time=time.fromisoformat(digest_time),
        preopening=True,
        quiet_enabled=quiet_hours is not None,
        quiet_start=time.fromisoformat(quiet_start),
        quiet_end=time.fromisoformat(quiet_end),
    )


def build_alert(**overrides):
    values = {
        "sync_set_id": "set",
        "event_id": 1,
        "kind": AlertKind.OPEN,
        "mode": DeliveryMode.REALTIME,
        "due_at": START_TIME,
        "is_silent": False,
        "is_hidden": False,
        "state": OpeningState.OPEN,
        "area_name": "Home",
        "distance_m": 240,
        "name": "Kiln",
        "former_name": None,
        "category": Category.CAFE,
        "address_text": None,
        "opening_date": None,
        "opening_date_precision": None,
    }
    return PendingAlert(**values | overrides)
