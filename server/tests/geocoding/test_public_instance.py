import asyncio
from datetime import timedelta

import pytest

from awning.context import open_context
from awning.errors import ApiError
from awning.geocoding import service
from awning.geocoding.service import search_addresses


@pytest.fixture(autouse=True)
def treat_mock_as_public(monkeypatch):
    monkeypatch.setattr("awning.geocoding.nominatim.PUBLIC_HOST", "nominatim.test")


async def test_typed_search_is_not_forwarded(nominatim, search_address):
    assert (await search_address()).json() == {"results": [], "requiresSubmit": True}
    assert not nominatim.called


async def test_submitted_search_is_forwarded(nominatim, search_address):
    assert len((await search_address(submitted=True)).json()["results"]) == 1


async def test_second_process_sends_no_request_within_the_same_second(
    nominatim, context, settings, services
):
    await search_addresses(context, "First", "en")
    settings.nominatim_timeout_seconds = 0.2

    async with open_context(settings, services) as second_context:
        with pytest.raises(ApiError, match="TimeoutError"):
            await search_addresses(second_context, "Second", "en")

    assert nominatim.call_count == 1


async def test_search_waits_for_the_next_second(nominatim, context, clock, monkeypatch):
    await search_addresses(context, "First", "en")
    start_time = clock.now()
    yield_to_event_loop = asyncio.sleep

    async def advance_clock(seconds):
        clock.advance(timedelta(seconds=seconds))
        await yield_to_event_loop(0)

    monkeypatch.setattr(service.asyncio, "sleep", advance_clock)

    await search_addresses(context, "Second", "en")

    assert nominatim.call_count == 2
    assert clock.now() - start_time >= timedelta(seconds=1)
