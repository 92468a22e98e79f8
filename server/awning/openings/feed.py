"""Reads openings as feed items. The statements are built once, because the feed is the hot path."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Self

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, ColumnElement, Row, Select, any_, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from awning.openings.models import Opening, OpeningState
from awning.openings.schemas import FeedItem, FeedPage
from awning.places.models import Place, PlaceEvent
from awning.places.schemas import PlaceView

FEED_RETENTION = timedelta(days=90)
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9]{1,16}$"

_EPOCH = datetime.fromtimestamp(0, UTC)
_MICROSECOND = timedelta(microseconds=1)
_PLACE_FIELDS = tuple(PlaceView.model_fields)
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


def _build_item_query(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Group a sync set's openings by event, and join the places only after applying `limit`."""
    nearest_first = (Opening.distance_m, Opening.area_id)
    events = (
        select(
            Opening.event_id,
            Opening.debut_at,
            func.min(Opening.state).label("state"),
            func.array_agg(aggregate_order_by(Opening.area_id, *nearest_first)).label("area_ids"),
            func.array_agg(aggregate_order_by(Opening.distance_m, *nearest_first)).label(
                "distances_m"
            ),
        )
        .where(Opening.sync_set_id == bindparam("sync_set_id"), *conditions)
        .group_by(Opening.debut_at, Opening.event_id)
        .order_by(Opening.debut_at.desc(), Opening.event_id.desc())
        .limit(bindparam("limit"))
        .subquery()
    )
    return (
        select(events, PlaceEvent.former_name, *(getattr(Place, name) for name in _PLACE_FIELDS))
        .join_from(events, PlaceEvent, PlaceEvent.id == events.c.event_id)
        .join(Place, Place.id == PlaceEvent.place_id)
        .order_by(events.c.debut_at.desc(), events.c.event_id.desc())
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


def _build_feed_items(rows: Sequence[Row[*tuple[Any, ...]]]) -> list[FeedItem]:
    return _feed_items_adapter.validate_python(
        {
            "event_id": event_id,
            "debut_at": debut_at,
            "state": state,
            "former_name": former_name,
            "place": dict(zip(_PLACE_FIELDS, place_values, strict=True)),
            "areas": [
                {"area_id": area_id, "distance_m": distance_m}
                for area_id, distance_m in zip(area_ids, distances_m, strict=True)
            ],
        }
        for event_id, debut_at, state, area_ids, distances_m, former_name, *place_values in rows
    )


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
    rows = (await session.execute(_PAGE_QUERY, parameters)).all()
    items = _build_feed_items(rows[:limit])
    if len(rows) <= limit:
        return FeedPage(items=items, next_cursor=None)
    next_cursor = FeedCursor(items[-1].debut_at, items[-1].event_id)
    return FeedPage(items=items, next_cursor=next_cursor.format())


async def get_feed_items(
    session: AsyncSession, sync_set_id: str, event_ids: Collection[int]
) -> list[FeedItem]:
    """Return the sync set's items among `event_ids`, newest first, withdrawn ones included."""
    parameters = {"sync_set_id": sync_set_id, "event_ids": list(event_ids), "limit": len(event_ids)}
    return _build_feed_items((await session.execute(_EVENTS_QUERY, parameters)).all())
