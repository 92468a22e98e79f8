"""Routes notifications from one LISTEN connection to this process's sockets."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field

from fastapi import status

from awning.config import Settings
from awning.errors import ErrorCode
from awning.listener import listen_to_channel
from awning.live.notifications import CHANNEL, Notification
from awning.sync_sets.authentication import AuthenticatedDevice

MAX_PENDING_MESSAGE_COUNT = 100
UNAUTHORIZED_CLOSE_CODE = 4401


@dataclass(frozen=True)
class CloseFrame:
    code: int
    reason: ErrorCode


RETRY_CLOSE_FRAME = CloseFrame(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)


@dataclass(eq=False)
class Subscription:
    device_id: str
    queue: asyncio.Queue[str | CloseFrame] = field(default_factory=asyncio.Queue)

    def send(self, message: str) -> None:
        """Queue `message`. A client that has stopped reading is disconnected instead."""
        pending_count = self.queue.qsize()
        if pending_count < MAX_PENDING_MESSAGE_COUNT:
            self.queue.put_nowait(message)
        elif pending_count == MAX_PENDING_MESSAGE_COUNT:
            self.close(RETRY_CLOSE_FRAME)

    def close(self, close_frame: CloseFrame) -> None:
        self.queue.put_nowait(close_frame)


class LiveHub:
    def __init__(self) -> None:
        self.listening = asyncio.Event()
        self._subscriptions: dict[str, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, device: AuthenticatedDevice) -> Iterator[Subscription]:
        subscription = Subscription(device.id)
        subscriptions = self._subscriptions.setdefault(device.sync_set_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[device.sync_set_id]

    def set_listening(self, is_listening: bool) -> None:
        if is_listening:
            self.listening.set()
            return
        self.listening.clear()
        # A removal can be missed while nothing listens, so each device must authenticate again.
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.close(RETRY_CLOSE_FRAME)

    def dispatch_notification(self, payload: str) -> None:
        notification = Notification.model_validate_json(payload)
        subscriptions = (
            subscription
            for sync_set_id in notification.sync_set_ids
            for subscription in self._subscriptions.get(sync_set_id, ())
        )
        for subscription in subscriptions:
            if notification.device_id not in (None, subscription.device_id):
                continue
            if notification.message is not None:
                subscription.send(notification.message)
            if notification.close_reason is not None:
                subscription.close(CloseFrame(UNAUTHORIZED_CLOSE_CODE, notification.close_reason))


@asynccontextmanager
async def open_live_hub(settings: Settings) -> AsyncIterator[LiveHub]:
    hub = LiveHub()
    listener_task = asyncio.create_task(
        listen_to_channel(settings, CHANNEL, hub.dispatch_notification, hub.set_listening)
    )
    try:
        yield hub
    finally:
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task
