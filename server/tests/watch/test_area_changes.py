from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from awning.geo import move_point
from awning.sync_sets.models import Device
from awning.watch.models import AreaCell
from dev.fake_overpass import Failure
from tests.watch.harness import CENTER, build_cafe_tags

FAR_CENTER = move_point(*CENTER, 30_000, 90)


async def test_area_in_a_shared_cell_matches_only_what_is_mapped_after_it_was_saved(watch):
    first_area = await watch.watch_area()
    watch.add_place(build_cafe_tags("Before"), bearing=0)
    second_area = await watch.create_area()
    watch.add_place(build_cafe_tags("After"), bearing=180)

    await watch.poll()

    assert await watch.get_states(first_area) == [("Before", "open"), ("After", "open")]
    assert await watch.get_states(second_area) == [("After", "open")]


async def test_area_in_a_shared_cell_needs_no_request_and_has_a_status_at_once(watch):
    watch.add_old_place(build_cafe_tags())
    await watch.watch_area()

    area = await watch.watch_area()

    assert watch.overpass.request_count == 1
    assert (await watch.get_status(area)).place_count == 1


async def test_moved_area_gets_no_backlog_and_no_gap(watch):
    await watch.watch_area(center=FAR_CENTER)
    area = await watch.watch_area()
    watch.add_place(build_cafe_tags("Detected"), center=FAR_CENTER, bearing=0)
    await watch.poll()
    watch.add_place(build_cafe_tags("Before"), center=FAR_CENTER, bearing=90)
    await watch.edit_area(area, lat=FAR_CENTER[0], lon=FAR_CENTER[1])
    watch.add_place(build_cafe_tags("After"), center=FAR_CENTER, bearing=180)

    await watch.poll()

    assert await watch.get_states(area) == [("After", "open")]


async def test_moved_area_keeps_the_openings_inside_it_with_new_distances(watch):
    area = await watch.watch_area()
    watch.add_place(build_cafe_tags("North"), distance_m=400, bearing=0)
    watch.add_place(build_cafe_tags("South"), distance_m=400, bearing=180)
    await watch.poll()

    await watch.edit_area(area, lat=move_point(*CENTER, 300, 0)[0])

    (opening,) = await watch.get_openings()
    assert (opening.name, opening.distance_m) == ("North", 100)


async def test_enlarged_area_gets_no_backlog_and_no_gap(watch):
    area = await watch.watch_area(radius_m=500)
    watch.add_place(build_cafe_tags("Same cell"), distance_m=700)
    await watch.poll()
    watch.add_place(build_cafe_tags("New cell"), distance_m=2500)
    watch.add_place(build_cafe_tags("Unpolled"), distance_m=100)
    await watch.edit_area(area, radius_m=3000)
    watch.add_place(build_cafe_tags("After"), distance_m=2900)

    await watch.poll()

    assert sorted(await watch.get_states()) == [("After", "open"), ("Unpolled", "open")]


async def test_added_category_brings_no_backlog(watch):
    area = await watch.watch_area(categories=["bar"])
    earlier_id = watch.add_place(build_cafe_tags("Before"), bearing=0)
    await watch.poll()
    await watch.edit_area(area, categories=["bar", "cafe"])
    watch.retag_place(earlier_id, build_cafe_tags("Before", wheelchair="yes"))
    watch.add_place(build_cafe_tags("After"), bearing=180)

    await watch.refresh()

    assert await watch.get_states() == [("After", "open")]


@pytest.mark.parametrize("is_cell_shared", [True, False])
async def test_resumed_area_gets_no_backlog_and_no_gap(watch, is_cell_shared):
    renamed_id = watch.add_old_place(build_cafe_tags("Fern"), bearing=90)
    area = await watch.watch_area()
    if is_cell_shared:
        await watch.watch_area()
    await watch.edit_area(area, paused=True)
    await watch.poll()
    watch.add_place(build_cafe_tags("While paused"), bearing=0)
    watch.retag_place(renamed_id, build_cafe_tags("Marlin"))
    watch.clock.advance(timedelta(days=3))
    await watch.edit_area(area, paused=False)
    watch.add_place(build_cafe_tags("After"), bearing=180)

    await watch.poll()

    assert await watch.get_states(area) == [("After", "open")]


async def test_cell_that_nobody_watches_is_not_polled(watch):
    area = await watch.watch_area()
    await watch.edit_area(area, deleted_at=watch.clock.now())

    await watch.poll()

    assert watch.overpass.request_count == 1


async def test_area_of_a_sync_set_without_devices_is_not_watched(watch, session):
    area = await watch.watch_area()
    await session.execute(delete(Device))
    await session.commit()

    await watch.edit_area(area)

    assert await watch.fetch_rows(select(AreaCell)) == []


async def test_area_saved_during_an_outage_finds_what_opened_meanwhile(watch):
    watch.add_old_place(build_cafe_tags("Old"), bearing=180)
    watch.overpass.failure = Failure.OVERLOADED
    await watch.watch_area()
    watch.add_place(build_cafe_tags("Meanwhile"))
    await watch.refresh()
    watch.overpass.failure = None

    await watch.poll()

    assert await watch.get_states() == [("Meanwhile", "open")]


async def test_area_saved_while_a_request_is_in_flight_gets_no_backlog_and_no_gap(watch):
    await watch.watch_area()
    watch.add_place(build_cafe_tags("Before"), bearing=0)
    saved_areas = []

    async def save_area(response):
        saved_areas.append(await watch.create_area(radius_m=3000))
        watch.add_place(build_cafe_tags("After"), bearing=180)

    watch.context.http_client.event_hooks["response"] = [save_area]
    await watch.poll()
    watch.context.http_client.event_hooks["response"] = []
    await watch.poll()

    assert await watch.get_states(saved_areas[0]) == [("After", "open")]


@pytest.mark.parametrize("center", [(-16.8, 179.999), (-16.8, -180), (85, 20), (-85, 180), (0, 0)])
async def test_whole_circle_is_watched_at_extreme_coordinates(watch, center):
    await watch.watch_area(center=center, radius_m=3000)
    for bearing in range(0, 360, 30):
        tags = build_cafe_tags(f"Cafe {bearing}")
        watch.add_place(tags, center=center, distance_m=2999, bearing=bearing)

    await watch.poll()

    assert [opening.distance_m for opening in await watch.get_openings()] == [3000] * 12


async def test_place_that_moves_across_a_cell_border_keeps_its_opening(watch):
    center = (52.54, 13.385)
    await watch.watch_area(center=center)
    place_id = watch.add_place(build_cafe_tags(prefix="planned"), center=center, bearing=180)
    await watch.poll()
    watch.overpass.edit_element(place_id, lat=52.542)

    await watch.refresh()

    assert await watch.get_states() == [("Kiln", "preopening")]
