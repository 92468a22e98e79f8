from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from awning.plans.models import Plan
from awning.schemas import NO_CONTROL_CHARACTERS, Schema, TimeZoneName
from awning.sync_sets.models import Platform


class DeviceRegistration(Schema):
    platform: Platform
    label: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, min_length=1, max_length=60, pattern=NO_CONTROL_CHARACTERS
        ),
    ]
    timezone: TimeZoneName


class Membership(Schema):
    sync_set_id: str
    device_id: str
    sync_code: str


class SyncSetSummary(Schema):
    """What a user sees before confirming a join."""

    area_count: int
    device_count: int
    plan: Plan


class DeviceView(Schema):
    id: str
    platform: Platform
    label: str
    last_seen_at: datetime
