from typing import Annotated

from fastapi import APIRouter, Path, Query

from awning.dependencies import RequestTime, Transaction
from awning.openings.feed import CURSOR_PATTERN, FeedCursor, get_feed_items, get_feed_page
from awning.openings.flags import build_place_not_found_error
from awning.openings.schemas import FeedItem, FeedPage
from awning.schemas import EventId
from awning.sync_sets.authentication import CurrentDevice

router = APIRouter(tags=["feed"])


@router.get("/feed")
async def get_feed(
    session: Transaction,
    device: CurrentDevice,
    now: RequestTime,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> FeedPage:
    """List the openings of the last 90 days. `cursor` is the previous page's `nextCursor`."""
    parsed_cursor = FeedCursor.parse(cursor) if cursor else None
    return await get_feed_page(session, device.sync_set_id, parsed_cursor, limit, now)


@router.get("/feed/{eventId}")
async def get_feed_item(
    session: Transaction,
    device: CurrentDevice,
    event_id: Annotated[EventId, Path(alias="eventId")],
) -> FeedItem:
    """Return one item, even if it is withdrawn."""
    items = await get_feed_items(session, device.sync_set_id, [event_id])
    if not items:
        raise build_place_not_found_error(event_id)
    return items[0]
