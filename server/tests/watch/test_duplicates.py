from datetime import timedelta

import pytest

from tests.watch.harness import build_cafe_tags


@pytest.mark.parametrize(
    ("tags", "distance_m", "expected_count"),
    [
        ({"amenity": "restaurant", "name": "Café KILN"}, 249, 0),
        ({"amenity": "restaurant", "name": "Café KILN"}, 251, 1),
        ({"shop": "pottery", "name": "Kiln"}, 210, 1),
        ({"amenity": "cafe", "name": "Fern"}, 210, 1),
    ],
)
async def test_duplicate_needs_a_matching_name_and_kind_within_50_m(
    watch, tags, distance_m, expected_count
):
    watch.add_old_place(build_cafe_tags("Kiln"), distance_m=200)
    await watch.watch_area()
    watch.add_place(tags, distance_m=distance_m)

    await watch.poll()

    assert len(await watch.get_openings()) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(360, 0), (370, 1)])
async def test_recreation_within_a_year_of_deletion_is_silent(watch, day_count, expected_count):
    place_id = watch.add_old_place(build_cafe_tags())
    await watch.watch_area()
    watch.overpass.delete_element(place_id)
    await watch.refresh()
    watch.clock.advance(timedelta(days=day_count))
    watch.add_place(build_cafe_tags())

    await watch.poll()

    assert len(await watch.get_openings()) == expected_count


async def test_two_elements_of_one_business_in_one_response_give_one_opening(watch):
    await watch.watch_area()
    node_id = watch.add_place(build_cafe_tags())
    watch.add_place(build_cafe_tags(), distance_m=205, element_type="way")

    await watch.poll()

    assert [opening.place_id for opening in await watch.get_openings()] == [node_id]


async def test_duplicate_of_a_place_beyond_the_cell_border_is_silent(watch):
    # The area ends 11 m short of the border at latitude 52.54.
    center = (52.539, 13.385)
    watch.add_old_place(build_cafe_tags(), center=center, distance_m=130)
    await watch.watch_area(center=center, radius_m=100)
    watch.add_place(build_cafe_tags(), center=center, distance_m=95)

    await watch.poll()

    assert await watch.get_openings() == []


@pytest.mark.parametrize("is_polled_between", [True, False])
async def test_new_node_and_renamed_old_node_give_one_opening(watch, is_polled_between):
    old_id = watch.add_old_place(build_cafe_tags("Fern"))
    await watch.watch_area()
    watch.add_place(build_cafe_tags("Kiln"), distance_m=210)
    if is_polled_between:
        await watch.poll()
    watch.retag_place(old_id, build_cafe_tags("Kiln"))

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "open")]


async def test_first_name_that_reveals_a_duplicate_withdraws_the_opening(watch):
    watch.add_old_place(build_cafe_tags("Kiln"))
    await watch.watch_area()
    place_id = watch.add_place(build_cafe_tags(None), distance_m=210)
    await watch.poll()
    watch.retag_place(place_id, build_cafe_tags("Kiln"))

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "withdrawn")]


@pytest.mark.parametrize(
    "steps",
    [
        ("delete", "draw", "poll"),
        ("delete", "poll", "draw", "poll"),
        ("draw", "poll", "delete", "poll"),
    ],
)
async def test_opening_follows_a_redrawn_place(watch, steps):
    tags = build_cafe_tags(prefix="construction")
    await watch.watch_area()
    node_id = watch.add_place(tags)
    await watch.poll()

    for step in steps:
        if step == "delete":
            watch.overpass.delete_element(node_id)
        elif step == "draw":
            way_id = watch.add_place(tags, distance_m=205, element_type="way")
        else:
            await watch.poll()

    (opening,) = await watch.get_openings()
    assert (opening.place_id, opening.state) == (way_id, "preopening")
    assert await watch.get_alert_kinds() == ["heads_up"]


async def test_open_element_beside_its_preopening_one_opens_it_once(watch):
    await watch.watch_area()
    planned_id = watch.add_place(build_cafe_tags(prefix="planned"))
    await watch.poll()
    watch.add_place(build_cafe_tags(), distance_m=205)
    await watch.poll()
    watch.retag_place(planned_id, build_cafe_tags())

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "open")]
    assert await watch.get_alert_kinds() == ["heads_up", "open"]


async def test_preopening_duplicates_in_the_baseline_open_once(watch):
    tags = build_cafe_tags(opening_date="2027-04-01")
    watch.add_old_place(tags)
    watch.add_old_place(tags, distance_m=205, element_type="way")
    await watch.watch_area()

    await watch.poll_at("2027-04-01T09:00Z")

    assert await watch.get_states() == [("Kiln", "open")]


@pytest.mark.parametrize(
    ("known_tags", "unseen_tags"),
    [
        (build_cafe_tags("かまど", **{"name:en": "Kiln"}), build_cafe_tags("Kiln")),
        (build_cafe_tags("Kiln"), build_cafe_tags("Печь", **{"name:en": "Kiln"})),
    ],
)
async def test_duplicate_in_another_language_is_silent(watch, known_tags, unseen_tags):
    watch.add_old_place(known_tags)
    await watch.watch_area()
    watch.add_place(unseen_tags, distance_m=210)

    await watch.poll()

    assert await watch.get_openings() == []


async def test_two_unnamed_places_that_gain_one_name_together_keep_one_opening(watch):
    await watch.watch_area()
    place_ids = [watch.add_place(build_cafe_tags(None), distance_m=value) for value in (200, 210)]
    await watch.poll()
    for place_id in place_ids:
        watch.retag_place(place_id, build_cafe_tags("Kiln"))

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "open"), ("Kiln", "withdrawn")]


@pytest.mark.parametrize("planned_name", [None, "Unit 4"])
async def test_planned_place_that_opens_as_a_duplicate_is_silent(watch, planned_name):
    planned_id = watch.add_old_place(build_cafe_tags(planned_name, prefix="planned"))
    await watch.watch_area()
    watch.add_place(build_cafe_tags("Kiln"), distance_m=210)
    await watch.poll()
    watch.retag_place(planned_id, build_cafe_tags("Kiln"))

    await watch.poll()

    assert await watch.get_alert_kinds() == ["open"]


async def test_opening_follows_a_redraw_that_is_named_later(watch):
    tags = build_cafe_tags(prefix="construction")
    await watch.watch_area()
    node_id = watch.add_place(tags)
    await watch.poll()
    watch.overpass.delete_element(node_id)
    way_id = watch.add_place(build_cafe_tags(None, prefix="construction"), element_type="way")
    await watch.poll()
    watch.retag_place(way_id, tags)

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "preopening"), ("Kiln", "withdrawn")]
