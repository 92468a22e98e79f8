"""Input that only a real connection can carry, sent to the production API.

tests/routes/test_malformed_input.py covers the values of well-formed HTTP requests.
"""

import asyncio
import json
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from dataclasses import replace

import pytest

from tests.api_helpers import build_create_area, get_area_names, sync_member
from tests.processes import PROCESS_GROUP, TIMEOUT_SECONDS, build_environment, start_api
from tests.routes.catalog import ROUTES, build_request, create_tenant, get_route_name
from tests.servers import connect_socket, open_socket, receive_close_frame, send_credentials

pytestmark = PROCESS_GROUP


@pytest.fixture(scope="module")
async def running_api(database_url):
    async with start_api(build_environment(database_url)) as api:
        yield api


@pytest.fixture
async def api(running_api):
    """After each test the API still answers and has logged no error."""
    log_offset = len(running_api.read_output())
    yield running_api
    assert (await running_api.client.get("/health/ready")).is_success
    assert '"level": "error"' not in running_api.read_output()[log_offset:]


def encode_head(method, target, headers):
    lines = [f"{method} {target} HTTP/1.1", "Host: api.test"]
    lines += [f"{name}: {value}" for name, value in headers.items()]
    return "\r\n".join([*lines, "", ""]).encode()


@asynccontextmanager
async def send_bytes(api, content):
    """Yield the reader of a connection that has sent `content` and stays open."""
    reader, writer = await asyncio.open_connection("127.0.0.1", api.client.base_url.port)
    try:
        writer.write(content)
        yield reader
    finally:
        writer.close()
        with suppress(ConnectionError):
            await writer.wait_closed()


async def get_status_code(api, content):
    async with send_bytes(api, content) as reader, asyncio.timeout(TIMEOUT_SECONDS):
        return int((await reader.readline()).split()[1])


@pytest.mark.parametrize("route", ROUTES, ids=get_route_name)
async def test_malformed_or_oversized_request_is_refused(api, session, route):
    tenant = await create_tenant(session, "Caller")
    path = route.path.format(**build_request(route, tenant).path_values)

    async def send_head(headers, query=""):
        head = encode_head(route.method, path + query, tenant.member.headers | headers)
        return await get_status_code(api, head)

    assert await send_head({"Content-Length": 2**40}) == 413
    assert await send_head({"Content-Length": -1}) == 400
    assert await send_head({"Content-Length": 1, "Transfer-Encoding": "chunked"}) == 400
    assert await send_head({"X-Note": "a\x00"}) == 400
    assert await send_head({}, query="?q=" + "a" * 2**16) == 400


async def test_tls_handshake_on_the_http_port_is_refused(api):
    assert await get_status_code(api, b"\x16\x03\x01\x02\x00\x01\x00\x01\xfc\x03\x03") == 400


async def test_stalled_uploads_hold_no_database_connection_and_write_nothing(api, member):
    body = json.dumps({"operations": [build_create_area()]}).encode()
    headers = {"Content-Type": "application/json", "Content-Length": len(body) + 1}
    request = encode_head("POST", "/sync", member.headers | headers) + body

    async with AsyncExitStack() as stack:
        for _ in range(50):
            await stack.enter_async_context(send_bytes(api, request))

        assert get_area_names(await sync_member(api.client, member)) == []
    assert get_area_names(await sync_member(api.client, member)) == []


async def test_oversized_socket_message_closes_the_socket(api):
    async with connect_socket(api.client) as websocket:
        await websocket.send("a" * 4097)

        close_code, _ = await receive_close_frame(websocket)

    assert close_code == 1009


@pytest.mark.parametrize("is_valid", [True, False], ids=["valid_code", "wrong_code"])
async def test_socket_that_vanishes_during_authentication_is_no_error(api, member, is_valid):
    credentials = member if is_valid else replace(member, sync_code="000000000000")
    for _ in range(10):
        async with connect_socket(api.client) as websocket:
            await send_credentials(websocket, credentials)
            websocket.transport.abort()

    async with open_socket(api.client, member) as websocket:
        assert websocket.close_code is None
