"""1,000 devices, each with a socket to one API whose pool has 5 connections."""

import asyncio
import resource
from contextlib import AsyncExitStack

import pytest

from tests.api_helpers import build_create_area, sync_member
from tests.backends import IS_LISTENING, terminate_backends
from tests.factories import create_member, create_sync_set
from tests.servers import open_socket, receive_close_frame, receive_message

SYNC_SET_COUNT = 50
DEVICES_PER_SET = 20
OPEN_FILE_LIMIT = 4096
STATE_CHANGED = {"type": "changed", "topics": ["state"]}


@pytest.fixture(autouse=True)
def open_file_limit():
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, OPEN_FILE_LIMIT), hard_limit))


@pytest.fixture
async def members_by_set(session):
    members_by_set = []
    for _ in range(SYNC_SET_COUNT):
        sync_set = await create_sync_set(session)
        members_by_set.append(
            [await create_member(session, sync_set) for _ in range(DEVICES_PER_SET)]
        )
    await session.commit()
    return members_by_set


async def open_sockets(stack, client, members_by_set):
    websockets = []
    for members in members_by_set:
        sockets = (open_socket(client, member) for member in members)
        websockets += await asyncio.gather(*map(stack.enter_async_context, sockets))
    return websockets


async def assert_changes_arrive(client, members_by_set, websockets):
    for members in members_by_set:
        await sync_member(client, members[0], build_create_area())
    messages = await asyncio.gather(*map(receive_message, websockets))
    assert messages == len(websockets) * [STATE_CHANGED]


async def test_1000_sockets_receive_changes_and_are_told_to_reconnect_after_a_dropped_listener(
    server_client, context, members_by_set
):
    async with AsyncExitStack() as stack:
        websockets = await open_sockets(stack, server_client, members_by_set)
        await assert_changes_arrive(server_client, members_by_set, websockets)

        await terminate_backends(context, IS_LISTENING)

        # A repeated message, or one for another sync set, would arrive before the close frame.
        close_frames = await asyncio.gather(*map(receive_close_frame, websockets))
        assert close_frames == 1000 * [(1013, "service_unavailable")]
        websockets = await open_sockets(stack, server_client, members_by_set[:2])
        await assert_changes_arrive(server_client, members_by_set[:2], websockets)
