from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from awning.alerts.models import DeliveryMode, PushKind
from awning.openings.schemas import FeedItem
from awning.schemas import Schema

LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class AlertPreferences(Schema):
    """What the user chose. The choices outlive a downgrade to a plan that ignores them."""

    mode: Literal["realtime", "daily"]
    digest_time: LocalTime
    preopening: bool
    quiet_enabled: bool
    quiet_start: LocalTime
    quiet_end: LocalTime

    @model_validator(mode="after")
    def validate_quiet_hours(self) -> Self:
        if self.quiet_start == self.quiet_end:
            raise ValueError(f"quietStart and quietEnd must differ; both are {self.quiet_start}")
        return self


class AlertSettingsView(Schema):
    preferences: AlertPreferences
    effective_mode: DeliveryMode
    timezone: str
    next_digest_at: datetime | None
    updated_at: datetime


class PushPayload(Schema):
    """A notification. Its `id` is the same on every delivery attempt."""

    id: str
    kind: PushKind
    title: str
    body: str
    event_id: int | None = Field(description="Set when the push announces exactly one place.")
    is_silent: bool


class PushSummary(PushPayload):
    place_count: int
    sent_at: datetime


class PushHistoryPage(Schema):
    pushes: list[PushSummary]
    next_cursor: str | None


class PushDetail(PushSummary):
    items: list[FeedItem]
