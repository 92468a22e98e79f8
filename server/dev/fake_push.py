"""A push service that records what it sends."""

from dataclasses import dataclass, field

from awning.alerts.schemas import PushPayload


@dataclass(frozen=True)
class SentPush:
    token: str
    payload: PushPayload


@dataclass
class FakePush:
    sent: list[SentPush] = field(default_factory=list)

    async def send(self, token: str, payload: PushPayload) -> None:
        self.sent.append(SentPush(token, payload))
