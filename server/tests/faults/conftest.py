import pytest

from dev.fake_overpass import INTERPRETER_PATH, FakeOverpass
from tests.faults.population import create_population
from tests.servers import serve_app


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"overpass_poll_interval_seconds": 1})


@pytest.fixture
def overpass(clock):
    return FakeOverpass(clock)


@pytest.fixture
async def overpass_url(overpass):
    async with serve_app(overpass.create_app()) as client:
        yield client.base_url.join(INTERPRETER_PATH)


@pytest.fixture
async def population(context, overpass):
    return await create_population(context, overpass)
