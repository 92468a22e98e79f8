"""Writes go through `client` and sockets through `server_client`: two instances of the API."""

from dataclasses import replace

import pytest

from awning.live.notifications import notify_changed
from awning.live.schemas import Topic
from tests.api_helpers import (
    build_create_area,
    build_delete_area,
    delete_device,
    join_member,
    register_member,
    sync_member,
)
from tests.factories import create_area
from tests.servers import (
    connect_socket,
    open_socket,
    receive_close_frame,
    receive_message,
    send_credentials,
)

STATE_CHANGED = {"type": "changed", "topics": ["state"]}
PUSHES_CHANGED = {"type": "changed", "topics": ["pushes"]}


async def notify_pushes_changed(session, member):
    """Messages arrive in order, so receiving this one proves that none came before it."""
    await notify_changed(session, [member.sync_set_id], [Topic.PUSHES])
    await session.commit()


async def test_write_reaches_the_other_device(client, server_client, member):
    guest = await join_member(client, member.sync_code)

    async with open_socket(server_client, guest) as websocket:
        await sync_member(client, member, build_create_area())

        assert await receive_message(websocket) == STATE_CHANGED


async def test_deleting_an_area_also_changes_the_feed(
    client, server_client, session, sync_set, member
):
    area = await create_area(session, sync_set)
    await session.commit()

    async with open_socket(server_client, member) as websocket:
        await sync_member(client, member, build_delete_area(area.id))

        assert (await receive_message(websocket))["topics"] == ["feed", "state"]


async def test_sync_that_changes_nothing_sends_no_message(client, server_client, session, member):
    operation = build_create_area()
    await sync_member(client, member, operation)

    async with open_socket(server_client, member) as websocket:
        await sync_member(client, member, operation, timezone="UTC", pushToken="push-token")
        await notify_pushes_changed(session, member)

        assert await receive_message(websocket) == PUSHES_CHANGED


async def test_write_of_another_sync_set_sends_no_message(client, server_client, session, member):
    async with open_socket(server_client, member) as websocket:
        await sync_member(client, await register_member(client), build_create_area())
        await notify_pushes_changed(session, member)

        assert await receive_message(websocket) == PUSHES_CHANGED


async def test_removal_closes_only_the_removed_socket(client, server_client, member):
    guest = await join_member(client, member.sync_code)

    async with (
        open_socket(server_client, member) as member_socket,
        open_socket(server_client, guest) as guest_socket,
    ):
        await delete_device(client, member, guest.device_id)

        assert await receive_close_frame(guest_socket) == (4401, "device_removed")
        assert await receive_message(member_socket) == STATE_CHANGED


async def test_removed_device_cannot_open_a_socket(client, server_client, member):
    guest = await join_member(client, member.sync_code)
    await delete_device(client, member, guest.device_id)

    async with connect_socket(server_client) as websocket:
        await send_credentials(websocket, guest)

        assert await receive_close_frame(websocket) == (4401, "device_removed")


async def test_deleting_the_sync_set_closes_its_sockets(client, server_client, member):
    async with open_socket(server_client, member) as websocket:
        await client.delete("/sync-set", headers=member.headers)

        assert await receive_close_frame(websocket) == (4401, "sync_set_deleted")


async def test_joining_another_sync_set_closes_the_socket(client, server_client, member):
    async with open_socket(server_client, member) as websocket:
        await join_member(client, (await register_member(client)).sync_code, member.device_token)

        assert await receive_close_frame(websocket) == (4401, "invalid_credentials")


async def test_wrong_codes_count_against_the_authentication_limit(server_client, settings, member):
    settings.max_failed_authentications_per_hour = 1
    close_frames = []

    for _ in range(2):
        async with connect_socket(server_client) as websocket:
            await send_credentials(websocket, replace(member, sync_code="000000000000"))
            close_frames.append(await receive_close_frame(websocket))

    assert close_frames == [(4401, "invalid_credentials"), (1013, "rate_limited")]


@pytest.mark.parametrize(
    "message",
    [
        "",
        "[]",
        b"\xff\x00",
        r'{"syncCode": "\u0000", "deviceToken": "\u0000"}',
        r'{"syncCode": "\ud800", "deviceToken": ""}',
    ],
)
async def test_malformed_first_message_closes_the_socket(server_client, message):
    async with connect_socket(server_client) as websocket:
        await websocket.send(message)

        assert await receive_close_frame(websocket) == (4401, "invalid_credentials")


async def test_socket_that_sends_no_credentials_is_closed(server_client, monkeypatch):
    monkeypatch.setattr("awning.live.router.HANDSHAKE_TIMEOUT_SECONDS", 0.05)

    async with connect_socket(server_client) as websocket:
        assert await receive_close_frame(websocket) == (1013, "service_unavailable")


async def test_second_client_message_closes_the_socket(server_client, member):
    async with open_socket(server_client, member) as websocket:
        await websocket.send("{}")

        assert await receive_close_frame(websocket) == (1008, "invalid_request")


async def test_change_of_more_sets_than_fit_one_payload_reaches_each(
    server_client, session, member
):
    sync_set_ids = [member.sync_set_id, *(f"{index:021}" for index in range(1000))]

    async with open_socket(server_client, member) as websocket:
        await notify_changed(session, sync_set_ids, [Topic.STATE])
        await session.commit()

        assert await receive_message(websocket) == STATE_CHANGED
