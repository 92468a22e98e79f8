from datetime import date

import pytest

from awning.geo import move_point
from awning.places.models import Category, Lifecycle
from tests.factories import create_area, create_sync_set
from tests.place_factories import DEFAULT_TIME, create_place


@pytest.fixture
async def area(session, sync_set):
    return await create_area(session, sync_set, radius_m=500, categories=["cafe", "bar"])


@pytest.fixture
def add_place(session, area):
    async def add_place(name, distance_m=100, **values):
        lat, lon = move_point(area.lat, area.lon, distance_m, 90)
        await create_place(session, name=name, lat=lat, lon=lon, **values)

    return add_place


@pytest.fixture
def get_page(client, session, member, area):
    async def get_page(**params):
        await session.commit()
        path = f"/areas/{area.id}/places"
        return (await client.get(path, params=params, headers=member.headers)).json()

    return get_page


def get_names(nearby_places):
    return [nearby["place"]["name"] for nearby in nearby_places]


async def test_open_places_of_the_area_are_listed_nearest_first(add_place, get_page):
    await add_place("Far", 404)
    await add_place("Near", 96)
    await add_place("Outside", 501)
    await add_place("Other category", category=Category.SHOP)
    await add_place("Closed", lifecycle=Lifecycle.CLOSED)
    await add_place("Deleted", deleted_at=DEFAULT_TIME)
    await add_place("Suppressed", suppressed_at=DEFAULT_TIME)

    places = (await get_page())["places"]

    assert get_names(places) == ["Near", "Far"]
    assert [nearby["distanceM"] for nearby in places] == [100, 400]


async def test_counts_and_coming_soon_ignore_the_filters(add_place, get_page):
    await add_place("Kiln", opening_date=date(2027, 3, 10))
    await add_place("Marlin", category=Category.BAR)
    await add_place("Tomorrow", opening_date=date(2027, 3, 11))

    page = await get_page(category="bar")

    assert get_names(page["places"]) == ["Marlin"]
    assert get_names(page["comingSoon"]) == ["Tomorrow"]
    assert page["categoryCounts"] == [
        {"category": "cafe", "count": 1},
        {"category": "bar", "count": 1},
    ]


@pytest.mark.parametrize("search_text", ["creme", " BRÛLÉE  crè ", "maggies", "Maggie’s%_\x00"])
async def test_search_ignores_case_accents_and_punctuation(add_place, get_page, search_text):
    await add_place("Maggie's Crème Brûlée")
    await add_place("Kiln")

    assert get_names((await get_page(q=search_text))["places"]) == ["Maggie's Crème Brûlée"]


async def test_pages_continue_at_next_offset(add_place, get_page):
    for distance_m in (100, 200, 300):
        await add_place(f"At {distance_m}", distance_m)

    first_page = await get_page(limit=2)
    second_page = await get_page(limit=2, offset=first_page["nextOffset"])

    assert get_names(second_page["places"]) == ["At 300"]
    assert second_page["nextOffset"] is None


async def test_area_of_another_sync_set_is_not_found(client, session, member):
    area = await create_area(session, await create_sync_set(session))
    await session.commit()

    response = await client.get(f"/areas/{area.id}/places", headers=member.headers)

    assert (response.status_code, response.json()["code"]) == (404, "area_not_found")
