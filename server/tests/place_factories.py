"""Builds places, place events and openings without running the watch job."""

from datetime import UTC, datetime
from itertools import count

from awning.openings.models import Opening, OpeningState
from awning.places.models import Category, Lifecycle, Place, PlaceEvent
from awning.text import normalize_text
from awning.watch.grid import get_cell_id

DEFAULT_TIME = datetime(2027, 3, 10, 12, 0, tzinfo=UTC)

element_ids = count(1)


def build_place(*, name="Kiln", lat=52.5201, lon=13.4049, **values):
    defaults = {
        "id": f"node/{next(element_ids)}",
        "category": Category.CAFE,
        "first_seen_at": DEFAULT_TIME,
        "source_version": 1,
        "tags": {"amenity": "cafe"} | ({"name": name} if name else {}),
        "cell_id": get_cell_id(lat, lon),
        "lifecycle": Lifecycle.ACTIVE,
        "opens_on": values.get("opening_date"),
        "last_name": name,
        "search_text": normalize_text(name or ""),
    }
    return Place(name=name, lat=lat, lon=lon, **defaults | values)


async def create_place(session, **values):
    place = build_place(**values)
    session.add(place)
    await session.flush()
    return place


async def create_event(session, place=None, *, former_name=None, detected_at=DEFAULT_TIME):
    place = place or await create_place(session)
    event = PlaceEvent(place_id=place.id, former_name=former_name, detected_at=detected_at)
    session.add(event)
    await session.flush()
    return event


async def create_opening(
    session,
    area,
    event=None,
    *,
    state=OpeningState.OPEN,
    debut_at=DEFAULT_TIME,
    distance_m=240,
    former_name=None,
    **place_values,
):
    """Without an `event`, also create a place from `place_values` and an event for it."""
    if event is None:
        place = await create_place(session, **{"lat": area.lat, "lon": area.lon} | place_values)
        event = await create_event(session, place, former_name=former_name, detected_at=debut_at)
    opening = Opening(
        area_id=area.id,
        event_id=event.id,
        sync_set_id=area.sync_set_id,
        state=state,
        debut_at=debut_at,
        distance_m=distance_m,
    )
    session.add(opening)
    await session.flush()
    return opening
