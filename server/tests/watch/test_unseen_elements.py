from datetime import timedelta

import pytest

from awning.worker import run_due_jobs
from tests.watch.harness import POLL_INTERVAL, build_cafe_tags


async def test_baseline_of_30_existing_cafes_is_silent(watch):
    for index in range(30):
        tags = build_cafe_tags(f"Cafe {index}")
        watch.add_old_place(tags, bearing=index * 12, version=index % 3 + 1)

    area = await watch.watch_area()
    await watch.poll()
    await watch.refresh()

    assert await watch.get_openings() == []
    assert (await watch.get_status(area)).place_count == 30


async def test_baseline_announces_only_version_1_created_after_the_request(watch):
    watch.add_place(build_cafe_tags("Before"), bearing=0)
    await watch.create_area()
    watch.add_place(build_cafe_tags("After"), bearing=90)
    watch.add_place(build_cafe_tags("Edited"), bearing=180, version=2)

    await watch.run_jobs()

    assert await watch.get_states() == [("After", "open")]


async def test_version_1_element_is_an_opening_with_an_alert(watch):
    await watch.watch_area()
    watch.add_place(build_cafe_tags("Kiln"), distance_m=243)

    await watch.poll()

    (opening,) = await watch.get_openings()
    assert (opening.name, opening.state, opening.distance_m) == ("Kiln", "open", 240)
    assert opening.debut_at == watch.clock.now()
    assert await watch.get_alert_kinds() == ["open"]


async def test_element_with_a_higher_id_than_the_baseline_is_an_opening_at_any_version(watch):
    watch.add_old_place(build_cafe_tags("Old"), element_id=500, bearing=180)
    await watch.watch_area()
    watch.add_place(build_cafe_tags("Kiln"), element_id=501, version=3)

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "open")]


async def test_older_element_that_gains_a_venue_tag_is_silent(watch):
    watch.add_old_place(build_cafe_tags("Old"), element_id=500, bearing=180)
    building_id = watch.add_old_place({"building": "yes"}, element_id=499)
    await watch.watch_area()
    watch.retag_place(building_id, build_cafe_tags("Kiln"))

    await watch.poll()

    assert await watch.get_openings() == []


async def test_only_version_1_counts_while_no_id_of_the_type_is_known(watch):
    watch.add_old_place(build_cafe_tags("Old"), element_id=500, bearing=180)
    await watch.watch_area()
    watch.add_place(build_cafe_tags("Kiln"), element_type="way", element_id=900, version=2)

    await watch.poll()

    assert await watch.get_openings() == []


async def test_element_is_new_only_to_the_areas_saved_before_its_creation(watch):
    watch.add_old_place(build_cafe_tags("Old"), element_id=500, bearing=180)
    early_area = await watch.watch_area()
    building_id = watch.add_place({"building": "yes"}, element_id=600)
    watch.add_place({"shop": "books"}, element_id=700, distance_m=700)
    await watch.poll()
    late_area = await watch.watch_area()
    watch.retag_place(building_id, build_cafe_tags("Kiln"))

    await watch.poll()

    assert await watch.get_states(early_area) == [("Kiln", "open")]
    assert await watch.get_states(late_area) == []


@pytest.mark.parametrize(
    ("tags", "expected_count"),
    [
        ({"start_date": "1998"}, 0),
        ({"opening_date": "2026-12-09"}, 0),
        ({"opening_date": "2026-12-10"}, 1),
        ({"start_date": "2026-12"}, 1),
    ],
)
async def test_element_dated_more_than_90_days_ago_is_silent(watch, tags, expected_count):
    await watch.watch_area()
    watch.add_place(build_cafe_tags(**tags))

    await watch.poll()

    assert len(await watch.get_openings()) == expected_count


async def test_unseen_closed_element_is_silent(watch):
    await watch.watch_area()
    watch.add_place({"shop": "vacant"})

    await watch.poll()

    assert await watch.get_openings() == []


@pytest.mark.parametrize(("distance_m", "expected_count"), [(499.6, 1), (500.4, 0), (520, 0)])
async def test_radius_applies_to_the_unrounded_distance(watch, distance_m, expected_count):
    await watch.watch_area(radius_m=500)
    watch.add_place(build_cafe_tags(), distance_m=distance_m, element_type="way")

    await watch.poll()

    assert len(await watch.get_openings()) == expected_count


async def test_place_of_an_unwatched_category_is_no_opening(watch):
    await watch.watch_area(categories=["bar"])
    watch.add_place(build_cafe_tags())

    await watch.poll()

    assert await watch.get_openings() == []


async def test_unnamed_place_is_in_the_feed_and_pushed_once_it_has_a_name(watch, push):
    await watch.watch_area()
    place_id = watch.add_place(build_cafe_tags(None))
    watch.clock.advance(POLL_INTERVAL)
    await run_due_jobs(watch.context)
    assert await watch.get_states() == [(None, "open")]
    assert push.sent == []

    watch.retag_place(place_id, build_cafe_tags("Kiln"))
    watch.clock.advance(timedelta(hours=1))
    await run_due_jobs(watch.context)

    assert await watch.get_states() == [("Kiln", "open")]
    assert len(push.sent) == 1
