import pytest

from awning.geo import move_point
from awning.places.suppression import suppress_place
from tests.watch.harness import CENTER, build_cafe_tags


async def replay_edits(watch, baseline_tags, *edits):
    place_id = watch.add_old_place(baseline_tags, version=4)
    await watch.watch_area()
    for tags in edits:
        watch.retag_place(place_id, tags)
        await watch.refresh()
    return place_id


@pytest.mark.parametrize(
    "closed_tags",
    [
        build_cafe_tags("Fern", prefix="disused"),
        build_cafe_tags(None, prefix="was"),
        {"shop": "vacant", "name": "To let"},
        {"addr:housenumber": "4"},
    ],
)
async def test_closed_place_that_opens_under_another_name_is_alerted(watch, closed_tags):
    await replay_edits(watch, build_cafe_tags("Fern"), closed_tags, build_cafe_tags("Kiln"))

    (opening,) = await watch.get_openings()
    (alert,) = await watch.get_alerts()
    assert (opening.name, opening.former_name, opening.state) == ("Kiln", "Fern", "open")
    assert not alert.is_digest_only


async def test_closed_place_that_becomes_preopening_under_another_name_gets_a_heads_up(watch):
    closed_tags = {"shop": "vacant", "old_name": "Fern"}
    await replay_edits(watch, closed_tags, build_cafe_tags("Kiln", prefix="construction"))

    (opening,) = await watch.get_openings()
    assert (opening.former_name, opening.state) == ("Fern", "preopening")
    assert await watch.get_alert_kinds() == ["heads_up"]


async def test_open_place_that_takes_another_name_is_digest_only(watch):
    await replay_edits(watch, build_cafe_tags("Fern"), build_cafe_tags("Kiln"))

    (opening,) = await watch.get_openings()
    (alert,) = await watch.get_alerts()
    assert (opening.name, opening.former_name) == ("Kiln", "Fern")
    assert alert.is_digest_only


@pytest.mark.parametrize("stale_tags", [{"brand": "Fern"}, {"name:en": "Fern"}])
async def test_stale_tag_does_not_hide_a_rename(watch, stale_tags):
    await replay_edits(
        watch, build_cafe_tags("Fern", **stale_tags), build_cafe_tags("Kiln", **stale_tags)
    )

    assert await watch.get_states() == [("Kiln", "open")]


@pytest.mark.parametrize(
    "versions",
    [
        pytest.param([build_cafe_tags(None), build_cafe_tags("Kiln")], id="first name"),
        pytest.param([build_cafe_tags(None, brand="Fern"), build_cafe_tags()], id="after brand"),
        pytest.param([build_cafe_tags("kiln"), build_cafe_tags("The Kiln Café")], id="respelled"),
        pytest.param(
            [build_cafe_tags("Печь"), build_cafe_tags("Kiln", **{"name:ru": "Печь"})],
            id="translated",
        ),
        pytest.param(
            [build_cafe_tags(), build_cafe_tags(None), build_cafe_tags()], id="name restored"
        ),
        pytest.param([build_cafe_tags(prefix="disused"), build_cafe_tags()], id="reopened"),
        pytest.param(
            [build_cafe_tags(), build_cafe_tags(prefix="construction"), build_cafe_tags()],
            id="renovated",
        ),
        pytest.param([build_cafe_tags(None), {}, build_cafe_tags(None)], id="reverted"),
        pytest.param([build_cafe_tags(), {"amenity": "bar", "name": "Kiln"}], id="recategorized"),
    ],
)
async def test_edits_that_keep_the_business_give_no_opening(watch, versions):
    await replay_edits(watch, *versions)

    assert await watch.get_openings() == []


async def test_next_tenant_that_is_named_later_gives_one_opening(watch):
    vacant_tags = {"shop": "vacant", "old_name": "Fern"}
    await replay_edits(watch, vacant_tags, build_cafe_tags(None), build_cafe_tags("Kiln"))

    assert await watch.get_states() == [("Kiln", "open")]


async def test_unnamed_reopening_is_withdrawn_when_its_old_name_returns(watch):
    vacant_tags = {"shop": "vacant", "old_name": "Kiln"}
    await replay_edits(watch, vacant_tags, build_cafe_tags(None), build_cafe_tags("Kiln"))

    assert await watch.get_states() == [("Kiln", "withdrawn")]


async def test_next_business_withdraws_the_card_of_the_previous_one(watch):
    await replay_edits(watch, *(build_cafe_tags(name) for name in ("Fern", "Kiln", "Marlin")))

    openings = await watch.get_openings()

    assert [(opening.former_name, opening.state) for opening in openings] == [
        ("Fern", "withdrawn"),
        ("Kiln", "open"),
    ]


async def test_suppression_withdraws_openings_and_prevents_new_ones(watch, session):
    place_id = await replay_edits(watch, build_cafe_tags("Fern"), build_cafe_tags("Kiln"))

    assert await suppress_place(session, place_id, watch.clock.now())
    await session.commit()
    assert await watch.get_states() == [("Kiln", "withdrawn")]
    watch.retag_place(place_id, build_cafe_tags("Marlin"))
    await watch.poll()

    assert await watch.get_states() == [("Marlin", "withdrawn")]


async def test_suppression_of_an_unknown_place_returns_false(session, clock):
    assert not await suppress_place(session, "node/404", clock.now())


@pytest.mark.parametrize("interim_tags", [[], [{"shop": "vacant"}]])
async def test_reverted_rename_withdraws_its_opening_and_gives_no_other(watch, interim_tags):
    fern_tags = build_cafe_tags("Fern")
    await replay_edits(watch, fern_tags, build_cafe_tags("Kiln"), *interim_tags, fern_tags)

    assert await watch.get_states() == [("Fern", "withdrawn")]


async def test_generic_name_that_is_completed_gives_no_opening(watch):
    await replay_edits(watch, build_cafe_tags("Bakery"), build_cafe_tags("Kiln Bakery"))

    assert await watch.get_openings() == []


async def test_corrected_position_corrects_the_distance_of_an_opening(watch):
    await watch.watch_area()
    place_id = watch.add_place(build_cafe_tags(), distance_m=200)
    await watch.poll()
    lat, lon = move_point(*CENTER, 320, 0)
    watch.overpass.edit_element(place_id, lat=lat, lon=lon)

    await watch.poll()

    assert [opening.distance_m for opening in await watch.get_openings()] == [320]
