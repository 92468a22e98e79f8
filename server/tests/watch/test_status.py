from datetime import timedelta

from awning.watch.status import get_overpass_lag
from dev.fake_overpass import Failure
from tests.watch.harness import build_cafe_tags


async def test_status_is_empty_until_the_first_check(watch):
    status = await watch.get_status(await watch.create_area())

    assert (status.place_count, status.last_checked_at, status.is_delayed) == (None, None, False)


async def test_count_covers_open_places_of_the_areas_categories_inside_its_circle(watch):
    watch.add_old_place(build_cafe_tags("Counted"))
    watch.add_old_place(build_cafe_tags("Outside"), distance_m=520)
    watch.add_old_place(build_cafe_tags("Planned", prefix="planned"))
    watch.add_old_place(build_cafe_tags("Closed", prefix="disused"))
    watch.add_old_place({"shop": "books"})

    status = await watch.get_status(await watch.watch_area(categories=["cafe"]))

    assert (status.place_count, status.last_checked_at) == (1, watch.clock.now())


async def test_count_follows_new_places_and_area_edits(watch):
    area = await watch.watch_area()
    counts = [(await watch.get_status(area)).place_count]
    watch.add_place(build_cafe_tags())
    await watch.poll()
    counts.append((await watch.get_status(area)).place_count)
    await watch.edit_area(area, radius_m=100)
    counts.append((await watch.get_status(area)).place_count)

    assert counts == [0, 1, 0]


async def test_outage_delays_the_area_until_a_check_succeeds(watch):
    area = await watch.watch_area()
    checked_at = watch.clock.now()
    watch.overpass.failure = Failure.OVERLOADED
    await watch.poll(after=timedelta(minutes=41))
    status = await watch.get_status(area)
    assert (status.last_checked_at, status.is_delayed) == (checked_at, True)

    watch.overpass.failure = None
    await watch.poll()

    assert not (await watch.get_status(area)).is_delayed


async def test_first_check_that_does_not_complete_is_delayed(watch):
    watch.overpass.failure = Failure.OVERLOADED
    area = await watch.watch_area()

    await watch.poll(after=timedelta(minutes=41))

    status = await watch.get_status(area)
    assert (status.last_checked_at, status.is_delayed) == (None, True)


async def test_lagging_instance_is_reported_although_it_answers(watch, session):
    watch.overpass.lag = timedelta(hours=3)

    area = await watch.watch_area()

    assert (await watch.get_status(area)).is_delayed
    assert await get_overpass_lag(session, watch.clock.now()) == timedelta(hours=3)


async def test_paused_area_is_not_delayed(watch, session):
    area = await watch.watch_area()
    await watch.edit_area(area, paused=True)

    await watch.refresh()

    assert not (await watch.get_status(area)).is_delayed
    assert await get_overpass_lag(session, watch.clock.now()) is None
