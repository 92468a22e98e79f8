"""The dev server's push service."""

from awning.alerts.push_service import PushService
from awning.alerts.schemas import PushPayload
from awning.clock import Clock
from dev.schemas import TimedPush


class ForwardingPush:
    """Records each push with the clock's time, then hands it to `transport`."""

    def __init__(self, transport: PushService, clock: Clock) -> None:
        self.sent: list[TimedPush] = []
        self._transport = transport
        self._clock = clock

    async def send(self, token: str, payload: PushPayload) -> None:
        self.sent.append(TimedPush(token=token, payload=payload, sent_at=self._clock.now()))
        await self._transport.send(token, payload)
