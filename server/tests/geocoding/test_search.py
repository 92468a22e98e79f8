import asyncio
from datetime import timedelta

import httpx
import pytest

from tests.api_helpers import get_error


async def test_result_has_numeric_coordinates_and_a_short_label(nominatim, search_address):
    assert (await search_address()).json() == {
        "requiresSubmit": False,
        "results": [
            {
                "label": "Torstraße, Mitte, Berlin, 10119, Deutschland",
                "shortLabel": "Torstraße",
                "lat": 52.5291,
                "lon": 13.4012,
            }
        ],
    }


async def test_request_names_the_app_and_the_language_but_not_the_user(nominatim, search_address):
    await search_address("Rue & Co #1", language="fr-CH")

    request = nominatim.calls.last.request
    assert dict(request.url.params) == {
        "q": "Rue & Co #1",
        "format": "jsonv2",
        "limit": "8",
        "accept-language": "fr-CH",
    }
    assert request.headers["User-Agent"] == "Awning/1.0.0 (operator@example.org)"
    assert not {"authorization", "x-device-token", "x-forwarded-for"} & set(request.headers)


async def test_case_spacing_and_unicode_form_share_a_cache_entry(nominatim, search_address):
    first_response = await search_address("Café Kiln")

    second_response = await search_address("  cafe\u0301\n KILN ")

    assert second_response.json() == first_response.json()
    assert nominatim.call_count == 1


async def test_empty_result_is_cached(nominatim, search_address):
    nominatim.respond(json=[])

    await search_address()
    await search_address()

    assert nominatim.call_count == 1


async def test_each_language_has_its_own_cache_entry(nominatim, search_address):
    await search_address(language="de")
    await search_address(language="en")

    assert nominatim.call_count == 2


async def test_cache_entry_expires_after_a_week(nominatim, search_address, clock):
    await search_address()
    clock.advance(timedelta(days=7))

    await search_address()
    await search_address()

    assert nominatim.call_count == 2


async def test_blank_text_finds_nothing_without_a_request(nominatim, search_address):
    assert (await search_address("   ")).json()["results"] == []
    assert not nominatim.called


async def test_text_of_201_characters_is_refused(search_address):
    assert get_error(await search_address("x" * 201)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(403, html="<h1>Access blocked</h1>"),
        httpx.Response(429),
        httpx.Response(200, html="<h1>Maintenance</h1>"),
        httpx.Response(200, json=[{"display_name": "Berlin", "lat": "NaN", "lon": "13"}]),
        httpx.ConnectError("refused"),
    ],
)
async def test_failure_is_reported_and_not_cached(nominatim, search_address, failure):
    nominatim.side_effect = [failure, httpx.Response(200, json=[])]

    assert get_error(await search_address()) == (503, "search_unavailable")
    assert (await search_address()).status_code == 200


async def test_slow_instance_is_abandoned(nominatim, search_address, settings):
    settings.nominatim_timeout_seconds = 0.05

    async def wait_forever(request):
        await asyncio.Event().wait()

    nominatim.side_effect = wait_forever

    assert get_error(await search_address()) == (503, "search_unavailable")


async def test_search_holds_no_database_connection_while_it_waits(nominatim, search_address, app):
    checked_out_counts = []

    def record_checked_out_count(request):
        checked_out_counts.append(app.state.context.engine.pool.checkedout())
        return httpx.Response(200, json=[])

    nominatim.side_effect = record_checked_out_count

    await search_address()

    assert checked_out_counts == [0]


async def test_61st_search_in_a_minute_is_refused(nominatim, search_address):
    responses = [await search_address() for _ in range(61)]

    assert [response.status_code for response in responses] == [200] * 60 + [429]
    assert responses[-1].headers["Retry-After"] == "60"
