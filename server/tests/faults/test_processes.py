"""Real API and worker processes on the system clock."""

import asyncio
from contextlib import AsyncExitStack
from datetime import UTC, datetime

import pytest

from awning.clock import SystemClock
from tests.api_helpers import (
    build_create_area,
    get_area_names,
    post_sync_set,
    sync_member,
)
from tests.backends import (
    IS_LISTENING,
    block_writes,
    build_blocked_condition,
    wait_for_backends,
)
from tests.processes import PROCESS_GROUP, build_environment, start_api, start_module
from tests.servers import open_socket, receive_push
from tests.watch.harness import OLD_TIME
from tests.worker.recording_worker import read_sends

pytestmark = PROCESS_GROUP


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def environment(database_url, overpass_url):
    return build_environment(
        database_url,
        DATABASE_POOL_SIZE=3,
        OVERPASS_URL=overpass_url,
        OVERPASS_POLL_INTERVAL_SECONDS=1,
        # No send may time out and repeat on a slow machine.
        PUSH_TIMEOUT_SECONDS=60,
        MAX_NEW_SYNC_SETS_PER_HOUR=5,
    )


@pytest.mark.parametrize("is_baseline", [True, False], ids=["baseline", "incremental"])
async def test_poll_of_a_killed_worker_is_repeated_and_announced_once(
    environment, context, population, tmp_path, is_baseline
):
    output_path = tmp_path / "sends"
    arguments = ["tests.worker.recording_worker", str(output_path), "0"]
    population.add_cafe("Established", timestamp=OLD_TIME)
    async with AsyncExitStack() as stack:
        if is_baseline:
            await stack.enter_async_context(block_writes(context, "id_watermarks"))
        worker = await stack.enter_async_context(start_module(environment, *arguments))
        if not is_baseline:
            await population.wait_for_baseline()
            await stack.enter_async_context(block_writes(context, "id_watermarks"))
        population.add_cafe("Kiln")
        # The poll has written its places, openings and alerts, but not its cursor.
        await wait_for_backends(context, build_blocked_condition("id_watermarks"))

        worker.process.kill()
        await worker.wait_for_exit()

    async with start_module(environment, *arguments):
        await population.wait_until_delivered(1)
    await population.assert_announced_once(["Kiln"], read_sends(output_path))


async def test_two_apis_and_two_workers_announce_each_place_once(environment, context, population):
    names = ["Kiln", "Korn", "Verre", "Raum"]
    sends = []
    async with AsyncExitStack() as stack:
        workers = [
            await stack.enter_async_context(start_module(environment, "awning", "worker"))
            for _ in range(2)
        ]
        websockets = {}
        for members in (population.first_members, population.second_members):
            api = await stack.enter_async_context(start_api(environment))
            for member in members:
                websocket = await stack.enter_async_context(open_socket(api.client, member))
                websockets[member.device_id] = websocket
        await wait_for_backends(context, IS_LISTENING, 4)
        await population.wait_for_baseline()

        for place_count, name in enumerate(names, start=1):
            if name == names[-1]:
                workers[0].process.kill()
            population.add_cafe(name)
            for token, websocket in websockets.items():
                sends.append((token, (await receive_push(websocket))["id"]))
            await population.wait_until_delivered(place_count)

    await population.assert_announced_once(names, sends)


async def test_two_apis_apply_a_repeated_write_once_and_share_their_limits(environment, member):
    names = [f"Area {index}" for index in range(5)]
    async with start_api(environment) as first, start_api(environment) as second:
        clients = [first.client, second.client]

        for name in names:
            operation = build_create_area(name=name, updated_at=datetime.now(UTC))
            await asyncio.gather(*(sync_member(client, member, operation) for client in clients))
        responses = await asyncio.gather(*(post_sync_set(client) for client in 5 * clients))

        state = await sync_member(first.client, member)
    assert get_area_names(state) == names
    assert [area["paused"] for area in state["state"]["areas"]].count(False) == 2
    assert sorted(response.status_code for response in responses) == 5 * [200] + 5 * [429]
