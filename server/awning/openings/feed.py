"""Reads openings as feed items.

This is the API's hot path. The statements are built once, and PostgreSQL returns the items as one
JSON text, so that no Python code runs per row.
"""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import chain
from typing import Any, Self

from pydantic import TypeAdapter
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.openings.models import Opening, OpeningState
from awning.openings.schemas import FeedItem, FeedPage
from awning.places.models import Place, PlaceEvent
from awning.places.schemas import PlaceView

FEED_RETENTION = timedelta(days=90)
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9]{1,16}$"

_EPOCH = datetime.fromtimestamp(0, UTC)
_MICROSECOND = timedelta(microseconds=1)
_feed_items_adapter = TypeAdapter(list[FeedItem])


@dataclass(frozen=True)
class FeedCursor:
    """The sort key of the last item of the previous page."""

    debut_at: datetime
    event_id: int

    @classmethod
    def parse(cls, text: str) -> Self:
        """`text` must match `CURSOR_PATTERN`."""
        microseconds, event_id = text.split("_")
        return cls(_EPOCH + int(microseconds) * _MICROSECOND, int(event_id))

    def format(self) -> str:
        return f"{(self.debut_at - _EPOCH) // _MICROSECOND}_{self.event_id}"


_FIRST_PAGE_CURSOR = FeedCursor(datetime.max.replace(tzinfo=UTC), 0)


def _build_json_object(**values: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    pairs = ((literal_column(f"'{key}'", Text), value) for key, value in values.items())
    return func.json_build_object(*chain.from_iterable(pairs))


def _build_item_query(*conditions: ColumnElement[bool]) -> Select[str]:
    """Group a sync set's openings by event, and join the places only after applying `limit`."""
    area = _build_json_object(area_id=Opening.area_id, distance_m=Opening.distance_m)
    areas = func.json_agg(aggregate_order_by(area, Opening.distance_m, Opening.area_id))
    # A poll that runs while an area is being deleted can still write openings to it.
    deleted_area_ids = select(Area.id).where(
        Area.sync_set_id == bindparam("sync_set_id"), Area.deleted_at.is_not(None)
    )
    events = (
        select(
            Opening.event_id,
            Opening.debut_at,
            func.min(Opening.state).label("state"),
            areas.label("areas"),
        )
        .where(Opening.sync_set_id == bindparam("sync_set_id"), *conditions)
        .where(Opening.area_id.not_in(deleted_area_ids))
        .group_by(Opening.debut_at, Opening.event_id)
        .order_by(Opening.debut_at.desc(), Opening.event_id.desc())
        .limit(bindparam("limit"))
        .subquery()
    )
    place = _build_json_object(**{name: getattr(Place, name) for name in PlaceView.model_fields})
    item = _build_json_object(
        **dict(events.c.items()), former_name=PlaceEvent.former_name, place=place
    )
    items = func.json_agg(
        aggregate_order_by(item, events.c.debut_at.desc(), events.c.event_id.desc())
    )
    return (
        select(func.coalesce(cast(items, Text), "[]"))
        .select_from(events)
        .join(PlaceEvent, PlaceEvent.id == events.c.event_id)
        .join(Place, Place.id == PlaceEvent.place_id)
    )


_PAGE_QUERY = _build_item_query(
    Opening.state != OpeningState.WITHDRAWN,
    Opening.debut_at >= bindparam("oldest_debut_at"),
    tuple_(Opening.debut_at, Opening.event_id)
    < tuple_(
        bindparam("cursor_debut_at", type_=Opening.debut_at.type),
        bindparam("cursor_event_id", type_=BigInteger),
    ),
)
_EVENTS_QUERY = _build_item_query(
    Opening.event_id == any_(bindparam("event_ids", type_=ARRAY(BigInteger)))
)


async def _load_items(
    session: AsyncSession, query: Select[str], parameters: dict[str, Any]
) -> list[FeedItem]:
    result = await session.execute(query, parameters)
    return _feed_items_adapter.validate_json(result.scalar_one())


async def get_feed_page(
    session: AsyncSession, sync_set_id: str, cursor: FeedCursor | None, limit: int, now: datetime
) -> FeedPage:
    cursor = cursor or _FIRST_PAGE_CURSOR
    parameters = {
        "sync_set_id": sync_set_id,
        "oldest_debut_at": now - FEED_RETENTION,
        "cursor_debut_at": cursor.debut_at,
        "cursor_event_id": cursor.event_id,
        "limit": limit + 1,
    }
    items = await _load_items(session, _PAGE_QUERY, parameters)
    if len(items) <= limit:
        return FeedPage(items=items, next_cursor=None)
    items.pop()
    next_cursor = FeedCursor(items[-1].debut_at, items[-1].event_id)
    return FeedPage(items=items, next_cursor=next_cursor.format())


async def get_feed_items(
    session: AsyncSession, sync_set_id: str, event_ids: Collection[int]
) -> list[FeedItem]:
    """Return the sync set's items among `event_ids`, newest first, withdrawn ones included."""
    parameters = {"sync_set_id": sync_set_id, "event_ids": list(event_ids), "limit": len(event_ids)}
    return await _load_items(session, _EVENTS_QUERY, parameters)
