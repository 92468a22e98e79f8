import json
import logging

import httpx
import pytest
import structlog
from sqlalchemy.exc import IntegrityError

from awning.logs import VERBOSE_LOGGER_NAMES, configure_logging
from awning.main import create_app
from awning.request_log import RequestLogMiddleware
from tests.factories import create_area
from tests.servers import open_socket, serve_app


@pytest.fixture
def read_records(capsys, monkeypatch):
    """Configure logging at its most verbose, and restore the configuration afterwards."""
    monkeypatch.setattr(logging.root, "handlers", [])
    loggers = [logging.root, *map(logging.getLogger, VERBOSE_LOGGER_NAMES)]
    levels = {logger: logger.level for logger in loggers}
    yield lambda: [json.loads(line) for line in capsys.readouterr().err.splitlines()]
    for logger, level in levels.items():
        logger.setLevel(level)
    logging.captureWarnings(False)
    structlog.reset_defaults()


async def test_database_error_is_logged_without_its_row(session, sync_set, read_records):
    configure_logging("DEBUG")

    try:
        await create_area(session, sync_set, name=None, lat=48.858372)
    except IntegrityError:
        structlog.get_logger().exception("job_failed")

    [record] = read_records()
    assert record["exception"]["cause"]["sqlstate"] == "23502"
    assert "48.858372" not in json.dumps(record)


def test_library_error_is_logged_without_its_message(read_records):
    configure_logging("DEBUG")
    error = httpx.ConnectError("http://nominatim.test/search?q=Torstrasse")

    logging.getLogger("asyncio").error("Task failed\nfuture: %r", error, exc_info=error)

    [record] = read_records()
    assert (record["event"], record["exception"]["type"]) == ("Task failed", "httpx.ConnectError")
    assert "Torstrasse" not in json.dumps(record)


async def test_requests_are_logged_by_route_template_only(settings, services, member, read_records):
    configure_logging("DEBUG")
    app = create_app(settings, services)
    app.add_middleware(RequestLogMiddleware)

    async with serve_app(app) as client, open_socket(client, member):
        await client.get("/feed/4711?q=Torstrasse", headers=member.headers)
        await client.get("/health/live")

    records = read_records()
    assert [(record["route"], record["status"]) for record in records] == [
        ("unmatched", 404),
        ("GET /feed/{eventId}", 404),
        ("GET /health/live", 200),
    ]
    assert all(record["event"] == "request" for record in records)
