"""Deletes openings that left the feed, and map data that nothing needs."""

from datetime import timedelta

from sqlalchemy import delete, exists, or_

from awning.context import Context
from awning.openings.feed import FEED_RETENTION
from awning.openings.models import Opening, PlaceFlag
from awning.places.duplicates import DELETED_PLACE_RETENTION
from awning.places.locking import lock_places
from awning.places.models import Place, PlaceEvent
from awning.places.states import build_is_listed
from awning.watch.models import Cell, OverpassRequest
from awning.watch.throttling import BUDGET_WINDOW

UNWATCHED_CELL_RETENTION = timedelta(days=7)


async def delete_expired_watch_data(context: Context) -> None:
    now = context.services.clock.now()
    has_cell = exists().where(Cell.id == Place.cell_id).correlate(Place)
    # Its event keeps the former name and the Hide flags for when the place returns to the feed.
    is_awaited = exists().where(
        Place.id == PlaceEvent.place_id, Place.is_opening_pending, build_is_listed(), has_cell
    )
    statements = [
        delete(OverpassRequest).where(OverpassRequest.sent_at <= now - BUDGET_WINDOW),
        delete(Cell).where(Cell.unwatched_at < now - UNWATCHED_CELL_RETENTION),
        delete(Opening).where(Opening.debut_at < now - FEED_RETENTION),
        delete(PlaceEvent).where(
            PlaceEvent.detected_at < now - FEED_RETENTION,
            ~exists().where(Opening.event_id == PlaceEvent.id),
            ~exists().where(
                PlaceFlag.event_id == PlaceEvent.id, PlaceFlag.reported_at.is_not(None)
            ),
            ~is_awaited,
        ),
        delete(Place).where(
            or_(~has_cell, Place.deleted_at < now - DELETED_PLACE_RETENTION),
            Place.suppressed_at.is_(None),
            ~exists().where(PlaceEvent.place_id == Place.id),
        ),
    ]
    for statement in statements:
        async with context.session_factory.begin() as session:
            await lock_places(session)
            await session.execute(statement.execution_options(synchronize_session=False))
