"""Reaches the sockets of every API process through PostgreSQL's NOTIFY.

A notification is delivered when its transaction commits, and never if it rolls back.
"""

import json
from collections.abc import Iterable

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from awning.errors import ErrorCode
from awning.live.schemas import ChangedMessage, Topic

CHANNEL = "awning_live"
# A payload must be shorter than 8,000 bytes.
MAX_SETS_PER_NOTIFICATION = 250

# A JSON parameter, because psycopg escapes the elements of an array one by one in Python.
_NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) "
    "FROM json_array_elements_text(CAST(:payloads AS json)) AS payload"
)


class Notification(BaseModel):
    """Sends `message` to the matching sockets, or closes them with `close_reason`.

    Without a `device_id`, every socket of the sync sets matches.
    """

    sync_set_ids: list[str]
    device_id: str | None = None
    message: str | None = None
    close_reason: ErrorCode | None = None


async def send_notifications(session: AsyncSession, notifications: Iterable[Notification]) -> None:
    payloads = [notification.model_dump_json(exclude_none=True) for notification in notifications]
    if payloads:
        parameters = {"channel": CHANNEL, "payloads": json.dumps(payloads)}
        await session.execute(_NOTIFY_STATEMENT, parameters)


async def notify_changed(
    session: AsyncSession, sync_set_ids: Iterable[str], topics: Iterable[Topic]
) -> None:
    """Tell the devices of `sync_set_ids` to refetch `topics`."""
    message = ChangedMessage(topics=sorted(topics)).model_dump_json()
    ids = list(set(sync_set_ids))
    notifications = (
        Notification(sync_set_ids=ids[start : start + MAX_SETS_PER_NOTIFICATION], message=message)
        for start in range(0, len(ids), MAX_SETS_PER_NOTIFICATION)
    )
    await send_notifications(session, notifications)
