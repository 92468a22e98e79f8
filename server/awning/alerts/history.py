"""Past pushes, the test notification and their retention."""

from datetime import datetime, timedelta

from nanoid import generate
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.models import Alert, Push, PushKind
from awning.alerts.pushes import store_pushes
from awning.alerts.schemas import PushDetail, PushHistoryPage, PushSummary
from awning.context import Context
from awning.errors import ApiError, ErrorCode
from awning.openings.feed import get_feed_items
from awning.openings.models import Opening

PAGE_SIZE = 30
PUSH_RETENTION = timedelta(days=90)


async def get_push_page(
    session: AsyncSession, sync_set_id: str, cursor: str | None, now: datetime
) -> PushHistoryPage:
    query = (
        select(Push)
        .where(Push.sync_set_id == sync_set_id, Push.sent_at > now - PUSH_RETENTION)
        .order_by(Push.sequence_number.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        query = query.where(Push.sequence_number < int(cursor))
    pushes = (await session.scalars(query)).all()
    page = pushes[:PAGE_SIZE]
    return PushHistoryPage(
        pushes=[PushSummary.model_validate(push) for push in page],
        next_cursor=str(page[-1].sequence_number) if len(pushes) > PAGE_SIZE else None,
    )


async def get_push_detail(session: AsyncSession, sync_set_id: str, push_id: str) -> PushDetail:
    push = await session.scalar(select(Push).filter_by(id=push_id, sync_set_id=sync_set_id))
    if push is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"pushId {push_id} does not exist")
    event_ids = await session.scalars(select(Alert.event_id).filter_by(push_id=push_id))
    items = await get_feed_items(session, sync_set_id, event_ids.all())
    return PushDetail(**dict(PushSummary.model_validate(push)), items=items)


async def create_test_push(session: AsyncSession, sync_set_id: str, now: datetime) -> PushSummary:
    """Queue a push to every device of the sync set, on any plan and during quiet hours too."""
    push = PushSummary(
        id=generate(),
        kind=PushKind.TEST,
        title="Notifications are working",
        body="This is how Awning will tell you about a new place.",
        event_id=None,
        is_silent=False,
        place_count=0,
        sent_at=now,
    )
    await store_pushes(session, {sync_set_id: push})
    return push


async def delete_expired_alerts(context: Context) -> None:
    """Delete old pushes and alerts, except those that keep an Opening from a second alert."""
    cutoff = context.services.clock.now() - PUSH_RETENTION
    has_opening = exists().where(
        Opening.sync_set_id == Alert.sync_set_id, Opening.event_id == Alert.event_id
    )
    has_alert = exists().where(Alert.push_id == Push.id)
    async with context.session_factory.begin() as session:
        await session.execute(delete(Alert).where(Alert.created_at <= cutoff, ~has_opening))
        await session.execute(delete(Push).where(Push.sent_at <= cutoff, ~has_alert))
