"""Several sync sets that watch the same point, and what each of them was told."""

from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import exists, func, select

from awning.alerts.models import Alert, Delivery, Push
from awning.context import Context
from awning.geo import move_point
from awning.openings.models import Opening
from awning.places.models import Place, PlaceEvent
from awning.plans.models import Plan
from awning.sync_sets.models import Device
from awning.watch.coverage import update_coverage
from awning.watch.models import Cell
from dev.fake_overpass import FakeOverpass
from tests.factories import Member, create_area, create_member, create_sync_set
from tests.processes import wait_until
from tests.watch.harness import CENTER, build_cafe_tags

SYNC_SET_COUNT = 8
PLAN_EXPIRY = datetime(2200, 1, 1, tzinfo=UTC)


@dataclass
class Population:
    """Each Pro sync set has one area and two devices. A device's push token is its id."""

    context: Context
    overpass: FakeOverpass
    first_members: list[Member]
    second_members: list[Member]

    @property
    def members(self):
        return self.first_members + self.second_members

    def add_cafe(self, name, **metadata):
        """Cafes are 60 m apart, so that none is the duplicate of another."""
        distance_m = 60 * len(self.overpass.get_elements())
        position = move_point(*CENTER, distance_m, 0)
        self.overpass.add_element(*position, build_cafe_tags(name), **metadata)

    async def fetch_rows(self, query):
        async with self.context.engine.connect() as connection:
            return sorted(tuple(row) for row in await connection.execute(query))

    async def is_true(self, condition):
        return await self.fetch_rows(select(condition)) == [(True,)]

    async def wait_for_baseline(self):
        await wait_until(self.is_true, exists().where(Cell.cursor.is_not(None)))

    async def is_delivered(self, place_count):
        """Return whether each sync set has `place_count` alerts in pushes that have been sent."""
        alert_count = select(func.count(Alert.push_id)).scalar_subquery()
        has_deliveries = exists().select_from(Delivery)
        return await self.is_true((alert_count >= place_count * SYNC_SET_COUNT) & ~has_deliveries)

    async def wait_until_delivered(self, place_count):
        await wait_until(self.is_delivered, place_count)

    async def assert_announced_once(self, names, sends):
        """Each set has one card and one push for each name. `sends` are (token, push id)."""
        expected = sorted((each.sync_set_id, name) for each in self.first_members for name in names)
        cards = (
            select(Opening.sync_set_id, Place.name)
            .join_from(Opening, PlaceEvent)
            .join(Place)
            .group_by(Opening.sync_set_id, PlaceEvent.id, Place.name)
        )
        assert await self.fetch_rows(cards) == expected
        pushes = await self.fetch_rows(select(Push.sync_set_id, Push.title))
        assert pushes == [(sync_set_id, f"Now open: {name}") for sync_set_id, name in expected]
        recipients = select(Device.push_token, Push.id).where(
            Device.sync_set_id == Push.sync_set_id
        )
        assert sorted(sends) == await self.fetch_rows(recipients)


async def create_population(context, overpass):
    population = Population(context, overpass, [], [])
    async with context.session_factory.begin() as session:
        for index in range(SYNC_SET_COUNT):
            sync_set = await create_sync_set(session, plan=Plan.PRO, plan_expires_at=PLAN_EXPIRY)
            for prefix, members in [
                ("a", population.first_members),
                ("b", population.second_members),
            ]:
                device_id = f"{prefix}{index}"
                members.append(
                    await create_member(session, sync_set, id=device_id, push_token=device_id)
                )
            area = await create_area(session, sync_set, lat=CENTER[0], lon=CENTER[1])
            await update_coverage(session, [area.id], context.services.clock.now())
    return population
