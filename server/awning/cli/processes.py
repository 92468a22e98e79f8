"""The production entry points."""

import asyncio
import signal
import sys
from contextlib import suppress

import structlog
import uvicorn
from alembic import command
from alembic.config import Config
from prometheus_client import start_http_server

from awning import VERSION
from awning.config import DatabaseSettings, Settings
from awning.context import Services, open_context
from awning.main import create_production_app
from awning.production import create_production_services
from awning.startup import (
    ALEMBIC_CONFIG_PATH,
    check_listen_address,
    get_schema_revision,
    load_checked_settings,
    load_settings,
    prepare_process,
)
from awning.worker import run_worker

API_SHUTDOWN_TIMEOUT_SECONDS = 8
# A client sends one message, which holds its credentials.
MAX_SOCKET_MESSAGE_BYTE_COUNT = 4096

logger = structlog.get_logger()


def migrate_schema() -> None:
    """Bring the database schema up to date."""
    settings = load_settings(DatabaseSettings)
    previous_revision = get_schema_revision(settings)
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
    print(f"Schema revision: {get_schema_revision(settings)} (was {previous_revision or 'empty'})")


def start_monitoring(settings: Settings, role: str) -> None:
    prepare_process(settings.log_level)
    if settings.metrics_port is not None:
        check_listen_address("METRICS", settings.metrics_host, settings.metrics_port)
        start_http_server(settings.metrics_port, str(settings.metrics_host))
    logger.info("process_started", role=role, version=VERSION)


def start_api() -> None:
    """Serve the HTTP API and the WebSocket."""
    settings = load_checked_settings()
    check_listen_address("API", settings.api_host, settings.api_port)
    start_monitoring(settings, "api")
    # uvicorn raises the signal again after its shutdown, which would read as a failure.
    signal.signal(signal.SIGTERM, lambda signal_number, frame: sys.exit(0))
    uvicorn.run(
        create_production_app(settings),
        host=str(settings.api_host),
        port=settings.api_port,
        log_config=None,
        access_log=False,
        server_header=False,
        # The HTTP clients of iOS and Android would write requests and responses to disk.
        headers=[("Cache-Control", "no-store")],
        ws_max_size=MAX_SOCKET_MESSAGE_BYTE_COUNT,
        timeout_graceful_shutdown=API_SHUTDOWN_TIMEOUT_SECONDS,
    )


def start_worker() -> None:
    """Watch the map and send alerts."""
    settings = load_checked_settings()
    start_monitoring(settings, "worker")
    asyncio.run(run_worker_until_signal(settings, create_production_services(settings)))


async def run_worker_until_signal(settings: Settings, services: Services) -> None:
    async with open_context(settings, services) as context:
        worker_task = asyncio.create_task(run_worker(context))
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, worker_task.cancel)
        with suppress(asyncio.CancelledError):
            await worker_task
    logger.info("process_stopped", role="worker")
