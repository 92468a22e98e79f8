"""Lets the operator remove a place for everyone."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from awning.openings.publishing import Publication, publish_events
from awning.places.locking import lock_places
from awning.places.models import Place, PlaceEvent
from awning.watch.models import Cell


async def suppress_place(session: AsyncSession, place_id: str, now: datetime) -> bool:
    """Withdraw the place's openings and prevent new ones. Return False if it is unknown."""
    await lock_places(session)
    place = await session.get(Place, place_id)
    if place is None:
        return False
    place.suppressed_at = now
    events = await session.scalars(select(PlaceEvent).where(PlaceEvent.place_id == place_id))
    await publish_events(session, [Publication(event, place) for event in events], now)
    await session.execute(
        update(Cell).where(Cell.id == place.cell_id).values(revision=Cell.revision + 1)
    )
    return True
