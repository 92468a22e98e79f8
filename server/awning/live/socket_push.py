"""The push service of a deployment without a push vendor."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from awning.alerts.push_service import InvalidPushTokenError
from awning.alerts.schemas import PushPayload
from awning.live.notifications import Notification, send_notifications
from awning.live.schemas import PushMessage
from awning.sync_sets.models import Device


class SocketPushService:
    """Delivers to apps that are running. Others find the push in their alert history.

    `engine` must not share the caller's pool, which can be exhausted while it waits for a send.
    """

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine

    async def send(self, token: str, payload: PushPayload) -> None:
        message = PushMessage(payload=payload).model_dump_json()
        query = select(Device.id, Device.sync_set_id).where(Device.push_token == token)
        async with AsyncSession(self._engine) as session, session.begin():
            notifications = [
                Notification(sync_set_ids=[sync_set_id], device_id=device_id, message=message)
                for device_id, sync_set_id in await session.execute(query)
            ]
            if not notifications:
                raise InvalidPushTokenError("No device has registered the push token")
            await send_notifications(session, notifications)
