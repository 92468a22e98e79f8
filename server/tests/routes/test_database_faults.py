import socket

import httpx
import pytest

from awning.main import create_app
from tests.api_helpers import get_error, post_sync
from tests.servers import connect_socket, receive_close_frame, send_credentials, serve_app


@pytest.fixture
async def client_without_database(settings, services):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{refusing_socket.getsockname()[1]}/awning"
        app = create_app(settings.model_copy(update={"database_url": database_url}), services)
        async with serve_app(app) as client:
            yield client


async def test_unreachable_database_gives_a_503(client_without_database, member):
    response = await post_sync(client_without_database, member)

    assert get_error(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "5"


async def test_unreachable_database_closes_a_socket_for_a_retry(client_without_database, member):
    async with connect_socket(client_without_database) as websocket:
        await send_credentials(websocket, member)

        assert await receive_close_frame(websocket) == (1013, "service_unavailable")


async def test_unexpected_exception_gives_an_error_response_without_its_text(app):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        response = await client.get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
