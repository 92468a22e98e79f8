import re
from dataclasses import replace

import httpx
from sqlalchemy import text

from tests.api_helpers import build_create_area, post_sync, sync_member
from tests.processes import build_environment, find_free_port, start_module, wait_until
from tests.routes.catalog import ROUTES, build_request, create_tenant
from tests.servers import open_socket

CLIENT_ADDRESS = "192.0.2.77"
WRONG_CODE = "WR0NGC0DE123"


async def wait_for_api(client):
    async def is_listening():
        try:
            return (await client.get("/health/live")).is_success
        except httpx.ConnectError:
            return False

    await wait_until(is_listening)


async def send_failing_requests(client, session, member):
    """Cause a 401, a 422 and a database error, whose text quotes the row."""
    await post_sync(client, replace(member, sync_code=WRONG_CODE))
    await post_sync(client, member, build_create_area(lat=88.8566))
    await session.execute(text("ALTER TABLE areas ADD CONSTRAINT failure CHECK (lat < 60)"))
    await session.commit()
    try:
        assert (await post_sync(client, member, build_create_area(lat=68.8566))).status_code == 500
    finally:
        await session.execute(text("ALTER TABLE areas DROP CONSTRAINT failure"))
        await session.commit()


async def test_debug_log_holds_no_credential_search_text_coordinate_or_address(
    database_url, nominatim_url, session
):
    tenants = [await create_tenant(session, "Caller") for _ in ROUTES]
    member = (await create_tenant(session, "Caller")).member
    port = find_free_port()
    environment = build_environment(
        database_url, API_PORT=port, LOG_LEVEL="DEBUG", NOMINATIM_URL=nominatim_url
    )

    async with (
        start_module(environment, "awning", "api") as api,
        httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}",
            headers={"X-Forwarded-For": CLIENT_ADDRESS},
            timeout=30,
        ) as client,
    ):
        await wait_for_api(client)
        for route, tenant in zip(ROUTES, tenants, strict=True):
            await build_request(route, tenant).send(client, tenant.member.headers)
        async with open_socket(client, member):
            await sync_member(client, member, pushToken="push-token")
        await send_failing_requests(client, session, member)
        api.process.terminate()
        await api.wait_for_exit()
        log = api.read_output()

    members = [member, *(tenant.member for tenant in tenants)]
    private_values = [
        *(value for member in members for value in (member.sync_code, member.device_token)),
        *(WRONG_CODE, "push-token", "Torstra", CLIENT_ADDRESS, "127.0.0.1"),
    ]
    assert "GET /geocode" in log
    assert "CheckViolation" in log
    # The word boundary keeps the seconds of a timestamp from matching.
    assert not re.search(r"\b([468]8\.8566|2\.3522|52\.52|13\.405)\b", log)
    assert [value for value in private_values if value in log] == []
