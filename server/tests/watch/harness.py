"""Runs the watch jobs against the fake Overpass, on invented records."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from awning.alerts.models import Alert
from awning.areas.models import Area
from awning.geo import move_point
from awning.openings.models import Opening
from awning.openings.transitions import open_due_places
from awning.places.models import Place, PlaceEvent
from awning.plans.models import Plan
from awning.watch.coverage import update_coverage
from awning.watch.polling import poll_overpass
from awning.watch.status import get_watch_statuses
from tests.factories import create_area, create_device, create_sync_set

# The middle of a cell, so that an area of 500 m touches no other.
CENTER = (52.53, 13.385)
POLL_INTERVAL = timedelta(minutes=15)
OLD_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def build_cafe_tags(name="Kiln", *, prefix=None, **tags):
    key = f"{prefix}:amenity" if prefix else "amenity"
    return {key: "cafe"} | ({"name": name} if name else {}) | tags


@dataclass
class WatchHarness:
    context: object
    overpass: object
    clock: object

    async def create_area(self, *, center=CENTER, plan=Plan.PRO, timezone="UTC", **values):
        """Save an area in a new sync set, without polling."""
        self.clock.advance(timedelta(seconds=1))
        async with self.context.session_factory.begin() as session:
            sync_set = await create_sync_set(session, plan=plan, timezone=timezone)
            await create_device(session, sync_set)
            area = await create_area(session, sync_set, lat=center[0], lon=center[1], **values)
            await update_coverage(session, [area.id], self.clock.now())
        return area

    async def watch_area(self, **values):
        """Save an area and fetch its baseline."""
        area = await self.create_area(**values)
        await self.run_jobs()
        return area

    async def edit_area(self, area, **values):
        self.clock.advance(timedelta(seconds=1))
        async with self.context.session_factory.begin() as session:
            stored_area = await session.get(Area, area.id)
            for name, value in values.items():
                setattr(stored_area, name, value)
            await update_coverage(session, [area.id], self.clock.now())

    def add_place(self, tags, *, distance_m=200, bearing=0, center=CENTER, **metadata):
        self.clock.advance(timedelta(seconds=1))
        return self.overpass.add_element(
            *move_point(*center, distance_m, bearing), tags, **metadata
        )

    def add_old_place(self, tags, **values):
        return self.add_place(tags, **{"timestamp": OLD_TIME} | values)

    def retag_place(self, place_id, tags):
        self.clock.advance(timedelta(seconds=1))
        self.overpass.edit_element(place_id, tags=tags)

    async def run_jobs(self):
        await poll_overpass(self.context)
        await open_due_places(self.context)

    async def poll(self, after=POLL_INTERVAL):
        self.clock.advance(after)
        await self.run_jobs()

    async def refresh(self):
        await self.poll(after=timedelta(days=1) + POLL_INTERVAL)

    async def poll_at(self, time):
        await self.poll(after=datetime.fromisoformat(time) - self.clock.now())

    async def fetch_rows(self, query):
        async with self.context.session_factory() as session:
            return (await session.execute(query)).all()

    async def get_openings(self, area=None):
        columns = (Opening.state, Opening.debut_at, Opening.distance_m, Opening.event_id)
        query = (
            select(Place.name, PlaceEvent.place_id, PlaceEvent.former_name, *columns)
            .join_from(Opening, PlaceEvent)
            .join(Place)
            .order_by(PlaceEvent.id, Opening.area_id)
        )
        return await self.fetch_rows(query.where(Opening.area_id == area.id) if area else query)

    async def get_states(self, area=None):
        """Return the name and the state of each opening, oldest first."""
        return [(opening.name, opening.state) for opening in await self.get_openings(area)]

    async def get_alerts(self):
        query = select(Alert).order_by(Alert.created_at, Alert.event_id)
        return [alert for (alert,) in await self.fetch_rows(query)]

    async def get_alert_kinds(self):
        return [alert.kind for alert in await self.get_alerts()]

    async def get_status(self, area):
        settings, now = self.context.settings, self.clock.now()
        async with self.context.session_factory.begin() as session:
            return (await get_watch_statuses(session, settings, [area.id], now))[area.id]
