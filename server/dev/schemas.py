"""The bodies of the dev routes. dev/devServerClient.ts mirrors them."""

from datetime import UTC, datetime

from pydantic import AwareDatetime, Field

from awning.alerts.schemas import PushPayload
from awning.areas.schemas import AreaFields
from awning.places.models import Category
from awning.plans.models import Plan
from awning.schemas import Schema


class ResetRequest(Schema):
    time: AwareDatetime = Field(default_factory=lambda: datetime.now(UTC))


class DemoRequest(Schema):
    sync_code: str
    time: AwareDatetime | None = None


class PlanRequest(Schema):
    plan: Plan
    expires_in_days: float = Field(default=365, gt=0, le=3650)


class ClockRequest(Schema):
    time: AwareDatetime


class Duration(Schema):
    days: float = Field(default=0, ge=0, le=3650)
    hours: float = Field(default=0, ge=0, le=87_600)
    minutes: float = Field(default=0, ge=0, le=525_600)


class Failures(Schema):
    overpass: bool | None = None
    search: bool | None = None


class PlaceRequest(Schema):
    """An omitted `name` is invented; a null one leaves the place unnamed.

    With `lat` and `lon`, `distance_m` defaults to 0 and `area_name` is ignored.
    """

    name: str | None = None
    category: Category = Category.CAFE
    area_name: str | None = None
    lat: float | None = Field(default=None, ge=-90, le=90)
    lon: float | None = Field(default=None, ge=-180, le=180)
    distance_m: float = Field(default_factory=lambda fields: 240 if fields["lat"] is None else 0)
    bearing_degrees: float = 45
    opening_date: str | None = None
    tags: dict[str, str] = Field(default_factory=dict)
    is_existing: bool = False


class AddedPlace(Schema):
    id: str
    name: str | None
    opening_date: str | None


class TimedPush(Schema):
    token: str
    payload: PushPayload
    sent_at: datetime


class DevStatus(Schema):
    now: datetime
    failures: Failures
    plan: Plan | None
    areas: list[AreaFields]
    places: list[AddedPlace]
    pushes: list[TimedPush]
