"""Opens pre-opening places when their date arrives, in each sync set's own time zone."""

from sqlalchemy import select

from awning.context import Context
from awning.openings.matching import WatchWindow
from awning.openings.publishing import Publication, publish_events
from awning.places.dates import EARLIEST_TIME_ZONE, get_local_date
from awning.places.detection import load_current_events
from awning.places.locking import lock_places
from awning.places.models import Place, PlaceEvent
from awning.places.states import build_is_listed, is_preopening


async def open_due_places(context: Context) -> None:
    """A place stays pending for the 26 hours in which its date goes around the Earth."""
    async with context.session_factory.begin() as session:
        await lock_places(session)
        now = context.services.clock.now()
        result = await session.scalars(
            select(Place).where(
                Place.is_opening_pending,
                Place.opens_on <= get_local_date(now, EARLIEST_TIME_ZONE),
                build_is_listed(),
            )
        )
        places = result.all()
        if not places:
            return
        events = await load_current_events(session, [place.id for place in places])
        publications = [
            Publication(
                events.get(place.id) or PlaceEvent(place_id=place.id, detected_at=now),
                place,
                WatchWindow(),
                matches_preopening=False,
                is_date_transition=True,
            )
            for place in places
        ]
        session.add_all(publication.event for publication in publications)
        await publish_events(session, publications, now)
        for place in places:
            place.is_opening_pending = is_preopening(place, now)
            place.opening_checked_at = now
