"""The messages on the WebSocket."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, RootModel

from awning.alerts.schemas import PushPayload
from awning.schemas import Schema


class Topic(StrEnum):
    STATE = "state"
    FEED = "feed"
    PUSHES = "pushes"


class LiveCredentials(Schema):
    """The first and only message from the client."""

    sync_code: str = Field(max_length=64)
    device_token: str = Field(max_length=128)


class ReadyMessage(Schema):
    """Sent after authentication. The client refetches, because it may have missed changes."""

    type: Literal["ready"] = "ready"


class ChangedMessage(Schema):
    type: Literal["changed"] = "changed"
    topics: list[Topic]


class PushMessage(Schema):
    type: Literal["push"] = "push"
    payload: PushPayload


class LiveMessage(
    RootModel[Annotated[ReadyMessage | ChangedMessage | PushMessage, Field(discriminator="type")]]
):
    """A message from the server."""
