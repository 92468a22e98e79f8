import asyncio

import pytest

from awning.alerts.models import AlertKind, PushKind
from awning.alerts.outbox import AlertRequest, enqueue_alerts
from awning.alerts.pushes import create_pushes
from awning.openings.models import OpeningState, PlaceFlag
from awning.places.models import Place, PlaceEvent
from awning.sync_sets.models import SyncSet
from tests.alerts.scenario import PUSH_TOKEN, create_scenario
from tests.factories import create_area, create_device
from tests.place_factories import create_event, create_opening


async def test_opening_gives_one_push_that_opens_the_place(scenario):
    opening = await scenario.announce("Kiln")

    [payload] = await scenario.run_jobs()

    assert (payload.title, payload.body) == ("Now open: Kiln", "Cafe · 240 m from Home")
    assert (payload.kind, payload.event_id) == (PushKind.OPENING, opening.event_id)
    assert not payload.is_silent


async def test_push_follows_a_sync_that_locks_the_set(scenario, context):
    await scenario.announce("Kiln")

    async with context.session_factory.begin() as sync_session:
        await sync_session.get(SyncSet, scenario.sync_set.id, with_for_update={"key_share": True})
        job_task = asyncio.create_task(scenario.collect_titles())
        await asyncio.wait([job_task], timeout=0.3)

    assert await job_task == ["Now open: Kiln"]


async def test_alert_that_was_sent_is_not_enqueued_again(scenario):
    opening = await scenario.announce()
    await scenario.run_jobs()

    await scenario.enqueue(opening)

    assert await scenario.run_jobs("2027-03-11T12:00Z") == []


async def test_alert_of_a_transaction_that_rolls_back_is_not_sent(scenario, context, session):
    opening = await create_opening(session, scenario.area)
    await session.commit()

    async with context.session_factory() as uncommitted_session:
        request = AlertRequest(scenario.sync_set.id, opening.event_id, AlertKind.OPEN)
        await enqueue_alerts(uncommitted_session, [request], scenario.now)

    assert await scenario.run_jobs() == []


async def test_place_in_three_areas_gives_one_push_per_device_and_one_feed_item(
    scenario, session, push, client
):
    await create_device(session, scenario.sync_set, push_token="second-token")
    event = await create_event(session)
    work = await create_area(session, scenario.sync_set, name="Work")
    canal = await create_area(session, scenario.sync_set, name="Canal")
    for area, distance_m in [(scenario.area, 400), (work, 90), (canal, 250)]:
        await scenario.enqueue(await create_opening(session, area, event, distance_m=distance_m))

    payloads = await scenario.run_jobs()
    feed = (await client.get("/feed", headers=scenario.member.headers)).json()

    assert sorted(sent.token for sent in push.sent) == [PUSH_TOKEN, "second-token"]
    assert payloads[0] == payloads[1]
    assert payloads[0].body == "Cafe · 90 m from Work"
    [item] = feed["items"]
    assert [area["areaId"] for area in item["areas"]] == [work.id, canal.id, scenario.area.id]


async def test_alerts_due_together_go_out_as_one_push(scenario):
    for name in ("Kiln", "Korn", "Verre"):
        await scenario.announce(name)

    [payload] = await scenario.run_jobs()

    assert (payload.title, payload.event_id) == ("3 new places in Home", None)


async def test_concurrent_workers_put_each_sync_set_in_one_push(context, session, monkeypatch):
    monkeypatch.setattr("awning.alerts.pushes.CLAIM_SIZE", 3)
    for index in range(10):
        scenario = await create_scenario(context, session, push_token=f"token-{index}")
        await scenario.announce("Kiln")
        await scenario.announce("Korn")

    await asyncio.gather(*(create_pushes(context) for _ in range(3)))

    assert await scenario.collect_titles() == ["2 new places in Home"] * 10


async def test_heads_up_is_followed_by_one_silent_alert_on_the_opening_date(scenario):
    opening = await scenario.announce(kind=AlertKind.HEADS_UP)
    [heads_up] = await scenario.run_jobs()

    opening.state = OpeningState.OPEN
    await scenario.enqueue(opening, is_silent=True)
    [open_alert] = await scenario.run_jobs()

    assert (heads_up.kind, heads_up.is_silent) == (PushKind.HEADS_UP, False)
    assert (open_alert.kind, open_alert.is_silent) == (PushKind.OPENING, True)


async def test_group_has_sound_if_any_member_has(scenario):
    await scenario.announce("Kiln", is_silent=True)
    await scenario.announce("Korn")

    [payload] = await scenario.run_jobs()

    assert not payload.is_silent


async def test_heads_up_is_not_sent_with_the_toggle_off(scenario):
    await scenario.set_preferences(preopening=False)
    await scenario.announce(kind=AlertKind.HEADS_UP)

    assert await scenario.run_jobs() == []


async def test_open_alert_supersedes_its_unsent_heads_up(scenario):
    opening = await scenario.announce(kind=AlertKind.HEADS_UP)
    opening.state = OpeningState.OPEN
    await scenario.enqueue(opening)

    assert await scenario.collect_titles() == ["Now open: Kiln"]


async def test_open_alert_is_sent_later_if_the_opening_date_moved_before_send_time(scenario):
    opening = await scenario.announce()
    opening.state = OpeningState.PREOPENING
    assert await scenario.run_jobs() == []

    opening.state = OpeningState.OPEN
    await scenario.enqueue(opening)

    assert await scenario.collect_titles() == ["Now open: Kiln"]


@pytest.mark.parametrize("change", ["hidden", "withdrawn", "paused", "deleted"])
async def test_alert_is_dropped_if_its_item_changed_before_send_time(scenario, session, change):
    opening = await scenario.announce()

    match change:
        case "hidden":
            flag_key = {"sync_set_id": opening.sync_set_id, "event_id": opening.event_id}
            session.add(PlaceFlag(**flag_key, hidden=True))
        case "withdrawn":
            opening.state = OpeningState.WITHDRAWN
        case "paused":
            scenario.area.paused = True
        case "deleted":
            scenario.area.deleted_at = scenario.now

    assert await scenario.run_jobs() == []


async def test_alert_names_the_remaining_area_if_the_nearest_is_paused(scenario, session):
    event = await create_event(session)
    paused_area = await create_area(session, scenario.sync_set, name="Work", paused=True)
    await create_opening(session, paused_area, event, distance_m=10)
    await scenario.enqueue(await create_opening(session, scenario.area, event, distance_m=400))

    [payload] = await scenario.run_jobs()

    assert payload.body == "Cafe · 400 m from Home"


async def test_alert_of_an_unnamed_place_waits_for_its_name(scenario, session):
    opening = await scenario.announce(name=None)
    assert await scenario.run_jobs() == []

    event = await session.get_one(PlaceEvent, opening.event_id)
    (await session.get_one(Place, event.place_id)).name = "Kiln"

    assert await scenario.collect_titles("2027-03-15T12:00Z") == ["Now open: Kiln"]
    assert await scenario.run_jobs("2027-03-16T12:00Z") == []


async def test_rename_gives_no_realtime_push(scenario):
    await scenario.announce("Renamed", is_digest_only=True)
    await scenario.announce("Kiln")

    assert await scenario.collect_titles() == ["Now open: Kiln"]
    assert await scenario.run_jobs("2027-04-02T12:00Z") == []
