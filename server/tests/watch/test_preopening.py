import pytest

from awning.watch.retention import delete_expired_watch_data
from dev.fake_overpass import Failure
from tests.watch.harness import build_cafe_tags

DATED_TAGS = build_cafe_tags(opening_date="2027-04-01")


async def announce_place(watch, tags):
    await watch.watch_area()
    place_id = watch.add_place(tags)
    await watch.poll()
    return place_id


@pytest.mark.parametrize(
    "tags", [DATED_TAGS, build_cafe_tags(prefix="planned"), build_cafe_tags(start_date="2027-05")]
)
async def test_unseen_preopening_element_gets_a_heads_up_at_any_version(watch, tags):
    watch.add_old_place(build_cafe_tags("Old"), element_id=500, bearing=180)
    await watch.watch_area()
    watch.add_place(tags, element_id=7, version=9)

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "preopening")]
    assert await watch.get_alert_kinds() == ["heads_up"]


async def test_removing_the_prefix_opens_the_place_and_moves_its_debut(watch):
    place_id = await announce_place(watch, build_cafe_tags(prefix="construction"))
    watch.retag_place(place_id, build_cafe_tags())

    await watch.poll()

    (opening,) = await watch.get_openings()
    assert (opening.state, opening.debut_at) == ("open", watch.clock.now())
    assert [(alert.kind, alert.is_silent) for alert in await watch.get_alerts()] == [
        ("heads_up", False),
        ("open", False),
    ]


async def test_date_opens_the_place_at_midnight_with_one_silent_alert(watch):
    await announce_place(watch, DATED_TAGS)
    await watch.poll_at("2027-03-31T23:59Z")
    assert await watch.get_states() == [("Kiln", "preopening")]

    await watch.poll_at("2027-04-01T00:00Z")
    await watch.refresh()

    assert await watch.get_states() == [("Kiln", "open")]
    assert [(alert.kind, alert.is_silent) for alert in await watch.get_alerts()] == [
        ("heads_up", False),
        ("open", True),
    ]


@pytest.mark.parametrize("is_in_baseline", [True, False])
async def test_date_arrives_in_each_sync_sets_own_time_zone(watch, is_in_baseline):
    if is_in_baseline:
        watch.add_old_place(DATED_TAGS)
    tokyo_area = await watch.watch_area(timezone="Asia/Tokyo")
    denver_area = await watch.watch_area(timezone="America/Denver")
    if not is_in_baseline:
        watch.add_place(DATED_TAGS)
    await watch.poll()

    await watch.poll_at("2027-03-31T15:00Z")
    assert await watch.get_states(tokyo_area) == [("Kiln", "open")]
    assert ("Kiln", "open") not in await watch.get_states(denver_area)

    await watch.poll_at("2027-04-01T06:00Z")
    assert await watch.get_states(denver_area) == [("Kiln", "open")]
    assert (await watch.get_alert_kinds()).count("open") == 2


async def test_preopening_place_of_the_baseline_is_announced_when_it_opens(watch):
    place_id = watch.add_old_place(build_cafe_tags(prefix="proposed"), version=3)
    await watch.watch_area()
    watch.retag_place(place_id, build_cafe_tags(prefix="construction"))
    await watch.poll()
    assert await watch.get_openings() == []

    watch.retag_place(place_id, build_cafe_tags())
    await watch.poll()

    assert await watch.get_states() == [("Kiln", "open")]
    assert await watch.get_alert_kinds() == ["open"]


async def test_area_saved_after_the_heads_up_gets_the_opening(watch):
    await announce_place(watch, DATED_TAGS)
    late_area = await watch.watch_area()

    await watch.poll_at("2027-04-01T00:00Z")

    assert await watch.get_states(late_area) == [("Kiln", "open")]


async def test_area_saved_on_the_opening_day_gets_no_opening(watch):
    await announce_place(watch, DATED_TAGS)
    await watch.poll_at("2027-04-01T08:00Z")
    late_area = await watch.watch_area()

    await watch.poll()

    assert await watch.get_states(late_area) == []


async def test_period_stays_preopening_until_it_ends(watch):
    await announce_place(watch, build_cafe_tags(opening_date="2027-04"))
    await watch.poll_at("2027-04-30T23:00Z")
    assert await watch.get_states() == [("Kiln", "preopening")]

    await watch.poll_at("2027-05-01T00:00Z")

    assert await watch.get_states() == [("Kiln", "open")]


async def test_date_that_moves_later_delays_the_opening(watch):
    place_id = await announce_place(watch, DATED_TAGS)
    watch.retag_place(place_id, build_cafe_tags(opening_date="2027-04-15"))
    await watch.poll_at("2027-04-14T12:00Z")
    assert await watch.get_states() == [("Kiln", "preopening")]

    await watch.poll_at("2027-04-15T00:00Z")

    assert await watch.get_alert_kinds() == ["heads_up", "open"]


async def test_date_that_moves_into_the_past_opens_the_place(watch):
    place_id = await announce_place(watch, DATED_TAGS)
    watch.retag_place(place_id, build_cafe_tags(prefix="construction", opening_date="2027-03-09"))

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "open")]


async def test_future_date_on_an_announced_place_corrects_the_card_without_an_alert(watch):
    place_id = await announce_place(watch, build_cafe_tags())
    watch.retag_place(place_id, DATED_TAGS)
    await watch.poll()
    assert await watch.get_states() == [("Kiln", "preopening")]

    await watch.poll_at("2027-04-01T00:00Z")

    assert await watch.get_states() == [("Kiln", "open")]
    assert await watch.get_alert_kinds() == ["open"]


async def test_preopening_place_that_changes_its_name_keeps_its_opening(watch):
    place_id = await announce_place(watch, build_cafe_tags("Unit 4", prefix="planned"))
    watch.retag_place(place_id, build_cafe_tags("Kiln", prefix="planned"))

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "preopening")]


async def test_deleted_preopening_place_is_withdrawn_by_the_next_poll_and_never_opens(watch):
    watch.overpass.delete_element(await announce_place(watch, DATED_TAGS))
    await watch.poll()
    assert await watch.get_states() == [("Kiln", "withdrawn")]

    await watch.poll_at("2027-04-01T12:00Z")

    assert await watch.get_states() == [("Kiln", "withdrawn")]
    assert await watch.get_alert_kinds() == ["heads_up"]


@pytest.mark.parametrize(
    "tags", [build_cafe_tags(prefix="abandoned", opening_date="2027-04-01"), {"amenity": "bank"}]
)
async def test_closed_or_retagged_preopening_place_is_withdrawn(watch, tags):
    watch.retag_place(await announce_place(watch, DATED_TAGS), tags)

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "withdrawn")]


async def test_reverted_deletion_restores_the_opening(watch):
    place_id = await announce_place(watch, DATED_TAGS)
    watch.retag_place(place_id, {})
    await watch.poll()
    watch.retag_place(place_id, DATED_TAGS)

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "preopening")]


async def test_baseline_place_deleted_hours_before_its_date_is_not_announced(watch):
    place_id = watch.add_old_place(DATED_TAGS)
    await watch.watch_area()
    await watch.poll_at("2027-03-31T08:00Z")
    watch.overpass.delete_element(place_id)

    await watch.poll_at("2027-04-01T00:00Z")

    assert await watch.get_openings() == []


async def test_date_opens_the_place_during_an_outage(watch):
    await announce_place(watch, DATED_TAGS)
    watch.overpass.failure = Failure.OVERLOADED

    await watch.poll_at("2027-04-01T00:00Z")

    assert await watch.get_states() == [("Kiln", "open")]


async def test_place_returns_to_the_feed_if_it_opens_after_its_heads_up_expired(watch):
    await announce_place(watch, build_cafe_tags(opening_date="2027-09-01"))
    (heads_up,) = await watch.get_openings()
    await watch.poll_at("2027-08-01T00:00Z")
    await delete_expired_watch_data(watch.context)
    assert await watch.get_openings() == []

    await watch.poll_at("2027-09-01T00:00Z")

    (opening,) = await watch.get_openings()
    assert (opening.event_id, opening.state) == (heads_up.event_id, "open")
