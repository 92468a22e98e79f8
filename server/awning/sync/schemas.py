from datetime import datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, StringConstraints

from awning.alerts.schemas import AlertPreferences, AlertSettingsView
from awning.areas.schemas import AreaFields, AreaView
from awning.errors import ErrorCode
from awning.openings.models import ReportReason
from awning.openings.schemas import PlaceFlagView
from awning.plans.schemas import PlanStatus
from awning.schemas import NO_CONTROL_CHARACTERS, EventId, NanoId, Schema, TimeZoneName
from awning.sync_sets.schemas import DeviceView

MAX_OPERATION_COUNT = 100


class BaseOperation(Schema):
    id: NanoId
    updated_at: AwareDatetime


class CreateArea(BaseOperation):
    type: Literal["createArea"]
    area_id: NanoId
    area: AreaFields


class UpdateArea(BaseOperation):
    type: Literal["updateArea"]
    area_id: NanoId
    area: AreaFields


class DeleteArea(BaseOperation):
    type: Literal["deleteArea"]
    area_id: NanoId


class UpdatePreferences(BaseOperation):
    type: Literal["updatePreferences"]
    preferences: AlertPreferences


class SetPlaceHidden(BaseOperation):
    type: Literal["setPlaceHidden"]
    event_id: EventId
    hidden: bool


class ReportPlace(BaseOperation):
    type: Literal["reportPlace"]
    event_id: EventId
    reason: ReportReason
    note: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=500, pattern=r"^[^\x00]*$")
    ]


Operation = Annotated[
    CreateArea | UpdateArea | DeleteArea | UpdatePreferences | SetPlaceHidden | ReportPlace,
    Field(discriminator="type"),
]


class SyncRequest(Schema):
    """`timezone` and `push_token` are the device's current values; omit one to keep it."""

    operations: list[Operation] = Field(default_factory=list, max_length=MAX_OPERATION_COUNT)
    timezone: TimeZoneName | None = None
    push_token: (
        Annotated[
            str, StringConstraints(min_length=1, max_length=1024, pattern=NO_CONTROL_CHARACTERS)
        ]
        | None
    ) = None


class Rejection(Schema):
    operation_id: str
    code: ErrorCode
    message: str
    retry_after_seconds: int | None


class SyncState(Schema):
    """The whole state of a sync set. Deleted areas are absent."""

    sync_set_id: str
    device_id: str
    plan_status: PlanStatus
    areas: list[AreaView]
    alert_settings: AlertSettingsView
    devices: list[DeviceView]
    place_flags: list[PlaceFlagView]


class SyncResponse(Schema):
    """Every operation that is not in `rejections` was applied or superseded by a later write."""

    server_time: datetime
    sync_code: str
    rejections: list[Rejection]
    state: SyncState
