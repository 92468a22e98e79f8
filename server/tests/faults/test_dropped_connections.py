"""The API and the worker lose every connection while one of them is inside a transaction."""

import asyncio
from datetime import timedelta

import pytest
from pydantic import PostgresDsn
from sqlalchemy import make_url
from structlog.testing import capture_logs

from awning.context import open_context
from awning.main import create_app
from tests.api_helpers import build_create_area, get_area_names, get_error, post_sync, sync_member
from tests.backends import block_writes, build_blocked_condition, count_backends, terminate_backends
from tests.processes import wait_until
from tests.servers import serve_app, serve_worker
from tests.watch.harness import CENTER

APPLICATION_NAME = "service"
AREA_NAMES = ["Gym", "School", "Work"]


@pytest.fixture(autouse=True)
def captured_logs():
    """structlog's default renderer blocks the event loop for seconds on each job's traceback."""
    with capture_logs():
        yield


@pytest.fixture
async def service_client(settings, services, overpass, population):
    """Run the API and the worker under a name that tells their connections from the test's."""
    url = make_url(str(settings.database_url))
    url = url.update_query_dict({"application_name": APPLICATION_NAME})
    update = {"database_url": PostgresDsn(url.render_as_string(hide_password=False))}
    settings = settings.model_copy(update=update)
    async with (
        open_context(settings, services) as context,
        serve_worker(overpass.connect(context)),
        serve_app(create_app(settings, services)) as client,
    ):
        await population.wait_for_baseline()
        yield client


async def write_areas(client, member):
    """Repeat each operation after a 503, as the app's queue does."""

    async def is_accepted(operation):
        response = await post_sync(client, member, operation)
        assert response.is_success or get_error(response) == (503, "service_unavailable")
        return response.is_success

    for name in AREA_NAMES:
        operation = build_create_area(name=name, lat=CENTER[0], lon=CENTER[1])
        await wait_until(is_accepted, operation)


@pytest.mark.parametrize(
    "table_name", ["area_cells", "id_watermarks", "pushes"], ids=["sync", "poll", "push"]
)
async def test_dropped_connections_lose_and_repeat_nothing(
    service_client, context, population, clock, push, table_name
):
    async def advance_until(get_result):
        """Advancing the clock makes a poll due and ends the backoff after a failed one."""

        async def advance_and_get_result():
            clock.advance(timedelta(seconds=10))
            return await get_result()

        await wait_until(advance_and_get_result)

    async with asyncio.TaskGroup() as writers, block_writes(context, table_name):
        clock.advance(timedelta(seconds=1))
        population.add_cafe("Kiln")
        for member in population.first_members:
            writers.create_task(write_areas(service_client, member))
        await advance_until(lambda: count_backends(context, build_blocked_condition(table_name)))

        await terminate_backends(context, f"application_name = '{APPLICATION_NAME}'")

    await advance_until(lambda: population.is_delivered(1))
    # A send whose outcome was not recorded repeats with its id, which the app discards.
    sends = {(sent.token, sent.payload.id) for sent in push.sent}
    await population.assert_announced_once(["Kiln"], sends)
    for member in population.second_members:
        area_names = get_area_names(await sync_member(service_client, member))
        assert sorted(area_names) == sorted(["Home", *AREA_NAMES])
