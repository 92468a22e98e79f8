"""The dev server's command line: `python -m dev`."""

import signal
import socket
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Annotated

import psycopg
import typer
import uvicorn

from awning.logs import configure_logging
from awning.startup import load_settings
from dev.app import create_dev_app
from dev.databases import (
    create_database_if_missing,
    create_temporary_database,
    get_dev_database_url,
    migrate_database,
)
from dev.settings import MapSettings, build_dev_settings

LOOPBACK_HOST = "127.0.0.1"


@contextmanager
def open_dev_database() -> Iterator[str]:
    url = get_dev_database_url()
    create_database_if_missing(url)
    migrate_database(url)
    yield url.render_as_string(hide_password=False)


def bind_socket(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}: {error.strerror}")


def serve_app(listener: socket.socket, database_url: str, map_settings: MapSettings) -> None:
    host, port = listener.getsockname()
    server_url = f"http://{LOOPBACK_HOST if host == '0.0.0.0' else host}:{port}"
    settings = build_dev_settings(database_url, server_url, map_settings)
    configure_logging(settings.log_level)
    app = create_dev_app(settings, map_settings)
    # The socket already listens, so a request from now on waits for the start-up.
    print(f"Dev server: {server_url}", flush=True)
    config = uvicorn.Config(app, log_config=None, lifespan="on", timeout_keep_alive=120)
    uvicorn.Server(config).run([listener])


def run_dev_server(
    host: str = LOOPBACK_HOST,
    port: Annotated[int, typer.Option(help="0 takes a free port.")] = 8000,
    temporary: Annotated[
        bool, typer.Option(help="Use a database that is dropped on exit.")
    ] = False,
    prepare_only: Annotated[bool, typer.Option(help="Migrate the database and exit.")] = False,
) -> None:
    """Run the API, the worker and the stand-ins."""
    map_settings = load_settings(MapSettings)
    # uvicorn raises the signal again after its shutdown, and the database must still be dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    open_database = create_temporary_database if temporary else open_dev_database
    try:
        with suppress(KeyboardInterrupt), open_database() as database_url:
            if not prepare_only:
                serve_app(bind_socket(host, port), database_url, map_settings)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot use PostgreSQL at {get_dev_database_url()} ({reason}). "
            "Start it, or set DATABASE_URL."
        )


if __name__ == "__main__":
    typer.run(run_dev_server)
