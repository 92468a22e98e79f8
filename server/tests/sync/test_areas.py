import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from nanoid import generate
from sqlalchemy import select

from awning.openings.models import Opening, OpeningState
from awning.retention import delete_expired_sync_records
from tests.api_helpers import (
    build_create_area,
    build_delete_area,
    build_set_hidden,
    build_update_area,
    get_area_names,
    get_error,
    get_rejection_codes,
    join_member,
    post_sync,
    sync_member,
)
from tests.factories import START_TIME, create_area
from tests.place_factories import create_opening

AREA_ID = "home-area-id-00000001"


def get_past_time(minute_count):
    return START_TIME - timedelta(minutes=minute_count)


@pytest.fixture
async def area_id(client, member):
    """The id of an area named Home that was last written an hour ago."""
    await sync_member(client, member, build_create_area(AREA_ID, get_past_time(60)))
    return AREA_ID


async def test_created_area_is_returned_with_its_first_check_pending(client, member):
    operation = build_create_area(AREA_ID, name="  Kiez ", categories=["bar", "cafe", "bar"])

    response = await sync_member(client, member, operation)

    assert response["state"]["areas"] == [
        {
            "id": AREA_ID,
            "name": "Kiez",
            "lat": 52.52,
            "lon": 13.405,
            "radiusM": 500,
            "categories": ["bar", "cafe"],
            "createdAt": "2027-03-10T12:00:00Z",
            "updatedAt": "2027-03-10T12:00:00Z",
            "paused": False,
            "watchStatus": {"placeCount": None, "lastCheckedAt": None, "isDelayed": False},
            "recentOpeningCount": 0,
        }
    ]


@pytest.mark.parametrize("name", ["🥐" * 40, "東京の家", "البيت", "'; DROP TABLE areas; --"])
async def test_name_is_stored_as_text_in_any_script(client, member, name):
    assert get_area_names(await sync_member(client, member, build_create_area(name=name))) == [name]


@pytest.mark.parametrize(("lat", "lon"), [(85, 180), (-85, -180), (0, 179.9999)])
async def test_area_at_the_edge_of_the_map_is_accepted(client, member, lat, lon):
    response = await sync_member(client, member, build_create_area(lat=lat, lon=lon, radiusM=3000))

    assert get_area_names(response) == ["Home"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "x" * 41),
        ("name", "Two\nlines"),
        ("lat", 85.1),
        ("lon", -180.1),
        ("radiusM", 50),
        ("radiusM", 125),
        ("radiusM", 3050),
        ("categories", []),
    ],
)
async def test_invalid_field_is_named_with_its_value(client, member, field, value):
    response = await post_sync(client, member, build_create_area(**{field: value}))

    assert get_error(response) == (422, "invalid_request")
    assert f"area.{field}={value!r}" in response.json()["message"]


async def test_operations_apply_in_request_order(client, member):
    response = await sync_member(
        client, member, build_create_area(AREA_ID), build_update_area(AREA_ID, name="Work")
    )

    assert get_area_names(response) == ["Work"]


async def test_earlier_update_that_arrives_last_is_superseded(client, member, area_id):
    await sync_member(client, member, build_update_area(area_id, get_past_time(1), name="Later"))

    response = await sync_member(
        client, member, build_update_area(area_id, get_past_time(2), name="Earlier")
    )

    assert (get_area_names(response), response["rejections"]) == (["Later"], [])


@pytest.mark.parametrize(
    ("updated_at", "expected"),
    [
        (START_TIME + timedelta(days=1), "2027-03-10T12:00:00Z"),
        (datetime.fromisoformat("9999-12-31T23:59:59-23:00"), "2027-03-10T12:00:00Z"),
        (datetime.fromisoformat("0001-01-01T00:00:00+23:00"), "1970-01-01T00:00:00Z"),
    ],
)
async def test_write_time_is_clamped(client, member, updated_at, expected):
    response = await sync_member(client, member, build_create_area(updated_at=updated_at))

    assert response["state"]["areas"][0]["updatedAt"] == expected


async def test_replayed_future_write_does_not_undo_a_later_one(client, clock, member, area_id):
    future_write = build_update_area(area_id, datetime(2030, 1, 1, tzinfo=UTC), name="Fast clock")
    await sync_member(client, member, future_write)
    clock.advance(timedelta(minutes=1))
    await sync_member(client, member, build_update_area(area_id, clock.now(), name="Later"))
    clock.advance(timedelta(minutes=1))

    assert get_area_names(await sync_member(client, member, future_write)) == ["Later"]


@pytest.mark.parametrize("is_delete_first", [True, False])
@pytest.mark.parametrize(
    ("delete_age", "update_age", "expected_names"), [(1, 2, []), (2, 1, ["Edited"])]
)
async def test_later_of_delete_and_update_wins_in_either_order(
    client, member, area_id, is_delete_first, delete_age, update_age, expected_names
):
    operations = [
        build_delete_area(area_id, get_past_time(delete_age)),
        build_update_area(area_id, get_past_time(update_age), name="Edited"),
    ]

    for operation in operations if is_delete_first else reversed(operations):
        response = await sync_member(client, member, operation)

    assert get_area_names(response) == expected_names


async def test_delete_of_an_unknown_area_succeeds(client, member):
    assert (await sync_member(client, member, build_delete_area(generate())))["rejections"] == []


async def test_create_that_arrives_after_its_delete_is_ignored(client, member):
    await sync_member(client, member, build_delete_area(AREA_ID))

    response = await sync_member(client, member, build_create_area(AREA_ID))

    assert (get_area_names(response), response["rejections"]) == ([], [])


async def test_device_offline_for_31_days_does_not_restore_a_deleted_area(
    client, context, clock, member
):
    creation = build_create_area(AREA_ID)
    await sync_member(client, member, creation, build_delete_area(AREA_ID))
    clock.advance(timedelta(days=31))
    await delete_expired_sync_records(context)

    response = await sync_member(client, member, creation, build_update_area(AREA_ID, clock.now()))

    assert (get_area_names(response), get_rejection_codes(response)) == ([], ["area_not_found"])


async def test_rejection_names_its_operation_and_spares_the_others(client, member):
    rejected = build_update_area(AREA_ID)

    response = await sync_member(client, member, rejected, build_create_area(name="Work"))

    assert get_area_names(response) == ["Work"]
    assert [rejection["operationId"] for rejection in response["rejections"]] == [rejected["id"]]
    assert AREA_ID in response["rejections"][0]["message"]


async def test_newest_area_over_the_plan_limit_is_paused(client, member, area_id):
    await sync_member(client, member, build_create_area(None, get_past_time(1), name="Newest"))

    response = await sync_member(
        client, member, build_create_area(None, get_past_time(30), name="Offline")
    )

    paused_by_name = {area["name"]: area["paused"] for area in response["state"]["areas"]}
    assert paused_by_name == {"Home": False, "Offline": False, "Newest": True}


async def test_paused_area_cannot_be_edited(client, member, area_id):
    paused_id = generate()
    await sync_member(
        client, member, build_create_area(None, get_past_time(2)), build_create_area(paused_id)
    )

    response = await sync_member(client, member, build_update_area(paused_id, name="Edited"))

    assert get_rejection_codes(response) == ["area_paused"]


async def test_deleting_an_area_resumes_a_paused_one(client, member, area_id):
    await sync_member(client, member, build_create_area(), build_create_area())

    response = await sync_member(client, member, build_delete_area(area_id))

    assert [area["paused"] for area in response["state"]["areas"]] == [False, False]


async def test_edit_of_an_area_that_the_same_batch_resumed_is_applied(client, member, area_id):
    paused_id = generate()
    await sync_member(
        client, member, build_create_area(None, get_past_time(2)), build_create_area(paused_id)
    )

    response = await sync_member(
        client, member, build_delete_area(area_id), build_update_area(paused_id, name="Edited")
    )

    assert get_area_names(response) == ["Home", "Edited"]


async def test_concurrent_devices_together_store_at_most_50_areas(client, member):
    guest = await join_member(client, member.sync_code)

    responses = await asyncio.gather(
        sync_member(client, member, *(build_create_area() for _ in range(26))),
        sync_member(client, guest, *(build_create_area() for _ in range(26))),
    )

    codes = [code for response in responses for code in get_rejection_codes(response)]
    assert codes == ["area_limit_reached"] * 2
    assert len(get_area_names(await sync_member(client, member))) == 50


async def test_deleting_an_area_removes_its_openings(client, session, sync_set, member):
    area = await create_area(session, sync_set)
    await create_opening(session, area)
    await session.commit()

    await sync_member(client, member, build_delete_area(area.id))

    assert await session.scalar(select(Opening)) is None


async def test_recent_opening_count_omits_old_withdrawn_and_hidden_openings(
    client, session, sync_set, member
):
    area = await create_area(session, sync_set)
    await create_opening(session, area, debut_at=START_TIME - timedelta(days=6))
    await create_opening(session, area, debut_at=START_TIME - timedelta(days=8))
    await create_opening(session, area, state=OpeningState.WITHDRAWN)
    hidden_opening = await create_opening(session, area)
    await session.commit()

    response = await sync_member(client, member, build_set_hidden(hidden_opening.event_id))

    assert response["state"]["areas"][0]["recentOpeningCount"] == 1
