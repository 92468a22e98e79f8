from datetime import date, timedelta

import pytest

from awning.openings.models import OpeningState
from awning.places.models import DatePrecision
from tests.api_helpers import build_set_hidden, get_error, sync_member
from tests.factories import START_TIME, create_area
from tests.place_factories import create_event, create_opening


@pytest.fixture
async def area(session, sync_set):
    return await create_area(session, sync_set)


@pytest.fixture
def get_page(client, session, member):
    async def get_page(**params):
        await session.commit()
        response = await client.get("/feed", params=params, headers=member.headers)
        return response.raise_for_status().json()

    return get_page


def get_names(page):
    return [item["place"]["name"] for item in page["items"]]


async def test_item_holds_the_opening_and_its_place(session, area, get_page):
    opening = await create_opening(
        session,
        area,
        state=OpeningState.PREOPENING,
        former_name="Old Oven",
        id="node/123",
        address_text="Torstraße 12",
        opening_date=date(2027, 5, 1),
        opening_date_precision=DatePrecision.MONTH,
    )

    assert (await get_page())["items"] == [
        {
            "eventId": opening.event_id,
            "state": "preopening",
            "debutAt": "2027-03-10T12:00:00Z",
            "formerName": "Old Oven",
            "areas": [{"areaId": area.id, "distanceM": 240}],
            "place": {
                "id": "node/123",
                "name": "Kiln",
                "category": "cafe",
                "lat": 52.52,
                "lon": 13.405,
                "addressText": "Torstraße 12",
                "openingDate": "2027-05-01",
                "openingDatePrecision": "month",
                "firstSeenAt": "2027-03-10T12:00:00Z",
                "tags": {"amenity": "cafe", "name": "Kiln"},
            },
        }
    ]


async def test_newest_item_comes_first(session, area, get_page):
    await create_opening(session, area, name="Today")
    await create_opening(session, area, name="Yesterday", debut_at=START_TIME - timedelta(days=1))

    assert get_names(await get_page()) == ["Today", "Yesterday"]


async def test_place_in_three_areas_is_one_item_with_the_nearest_area_first(
    session, sync_set, get_page
):
    event = await create_event(session)
    area_ids = {}
    for distance_m in (300, 100, 200):
        area = await create_area(session, sync_set)
        area_ids[distance_m] = area.id
        await create_opening(session, area, event, distance_m=distance_m)

    page = await get_page(limit=1)

    assert page["nextCursor"] is None
    assert page["items"][0]["areas"] == [
        {"areaId": area_ids[distance_m], "distanceM": distance_m} for distance_m in (100, 200, 300)
    ]


async def test_withdrawn_and_expired_openings_are_omitted(session, area, get_page):
    await create_opening(session, area, name="Withdrawn", state=OpeningState.WITHDRAWN)
    await create_opening(session, area, name="Day 91", debut_at=START_TIME - timedelta(days=91))
    await create_opening(session, area, name="Day 89", debut_at=START_TIME - timedelta(days=89))

    assert get_names(await get_page()) == ["Day 89"]


async def test_opening_written_to_a_deleted_area_is_omitted(session, sync_set, get_page):
    await create_opening(session, await create_area(session, sync_set, deleted_at=START_TIME))

    assert get_names(await get_page()) == []


async def test_hidden_item_is_included(client, session, member, area, get_page):
    opening = await create_opening(session, area)
    await session.commit()
    await sync_member(client, member, build_set_hidden(opening.event_id))

    assert get_names(await get_page()) == ["Kiln"]


async def test_pages_skip_and_repeat_nothing_when_an_item_arrives(session, area, get_page):
    debut_at = START_TIME - timedelta(microseconds=1)
    for name in "ABCD":
        await create_opening(session, area, name=name, debut_at=debut_at)
    first_page = await get_page(limit=2)
    await create_opening(session, area, name="New")

    second_page = await get_page(limit=2, cursor=first_page["nextCursor"])

    assert get_names(first_page) + get_names(second_page) == ["D", "C", "B", "A"]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("name", "value"), [("cursor", "abc"), ("cursor", "9" * 18 + "_1"), ("limit", "201")]
)
async def test_invalid_parameter_is_named_with_its_value(client, member, name, value):
    response = await client.get("/feed", params={name: value}, headers=member.headers)

    assert get_error(response) == (422, "invalid_request")
    assert f"query.{name}={value!r}" in response.json()["message"]


async def test_largest_valid_cursor_gives_the_first_page(session, area, get_page):
    await create_opening(session, area)

    assert get_names(await get_page(cursor="9" * 17 + "_" + "9" * 16)) == ["Kiln"]


async def test_withdrawn_item_can_be_read_by_id(client, session, member, area):
    opening = await create_opening(session, area, state=OpeningState.WITHDRAWN)
    await session.commit()

    response = await client.get(f"/feed/{opening.event_id}", headers=member.headers)

    assert response.json()["state"] == "withdrawn"


async def test_unknown_item_is_not_found(client, member):
    response = await client.get("/feed/999999999999", headers=member.headers)

    assert get_error(response) == (404, "place_not_found")
