"""Inserts sync sets, devices and areas. Each factory flushes; the test commits."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from nanoid import generate

from awning.alerts.settings import create_alert_settings
from awning.areas.models import Area
from awning.config import Settings
from awning.places.models import Category
from awning.plans.models import Entitlement, Plan
from awning.sync_sets.credentials import (
    assign_sync_code,
    compute_token_digest,
    decrypt_sync_code,
    generate_sync_code,
)
from awning.sync_sets.models import Device, Platform, SyncSet

START_TIME = datetime(2027, 3, 10, 12, 0, tzinfo=UTC)
SECRET_KEY = "test-secret-key-of-32-characters"

_KEY_SETTINGS = Settings(
    database_url="postgresql://localhost/unused",
    secret_key=SECRET_KEY,
    operator_contact="operator@example.org",
)


@dataclass(frozen=True)
class Member:
    """A device with the credentials that it holds."""

    sync_set_id: str
    device_id: str
    sync_code: str
    device_token: str

    @property
    def headers(self):
        return build_headers(self.sync_code, self.device_token)


def build_headers(sync_code, device_token):
    return {"Authorization": f"Bearer {sync_code}", "X-Device-Token": device_token}


def generate_device_token():
    return secrets.token_urlsafe(32)


async def create_sync_set(session, *, plan=Plan.FREE, plan_expires_at=None, timezone="UTC"):
    """A paid plan gets an entitlement that lasts ten years unless `plan_expires_at` is given."""
    sync_set = SyncSet(plan=plan, timezone=timezone, created_at=START_TIME)
    assign_sync_code(_KEY_SETTINGS, sync_set, generate_sync_code())
    session.add(sync_set)
    await session.flush()
    if plan != Plan.FREE:
        sync_set.plan_expires_at = plan_expires_at or START_TIME + timedelta(days=3650)
        entitlement = Entitlement(
            subscription_id=generate(),
            sync_set_id=sync_set.id,
            plan=plan,
            expires_at=sync_set.plan_expires_at,
            will_renew=False,
        )
        session.add(entitlement)
    await create_alert_settings(session, sync_set.id)
    return sync_set


async def create_device(session, sync_set, *, device_token=None, **overrides):
    values = {
        "sync_set_id": sync_set.id,
        "token_digest": compute_token_digest(
            _KEY_SETTINGS, device_token or generate_device_token()
        ),
        "push_token": f"push-{generate()}",
        "platform": Platform.IOS,
        "label": "iPhone",
        "timezone": sync_set.timezone,
        "last_seen_at": START_TIME,
    }
    device = Device(**values | overrides)
    session.add(device)
    await session.flush()
    return device


async def create_member(session, sync_set, **overrides):
    device_token = generate_device_token()
    device = await create_device(session, sync_set, device_token=device_token, **overrides)
    return Member(sync_set.id, device.id, decrypt_sync_code(_KEY_SETTINGS, sync_set), device_token)


async def create_area(session, sync_set, **overrides):
    """The area is not watched until the test calls `update_coverage`."""
    values = {
        "id": generate(),
        "sync_set_id": sync_set.id,
        "name": "Home",
        "lat": 52.52,
        "lon": 13.405,
        "radius_m": 500,
        "categories": [category.value for category in Category],
        "created_at": START_TIME,
        "updated_at": START_TIME,
    }
    area = Area(**values | overrides)
    session.add(area)
    await session.flush()
    return area
