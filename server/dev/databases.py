"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL, make_url

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/awning_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_dev_database_url() -> URL:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(drivername="postgresql")


def connect_to_maintenance_database(url: URL) -> psycopg.Connection:
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    return psycopg.connect(maintenance_url, autocommit=True)


def create_database_if_missing(url: URL) -> None:
    with connect_to_maintenance_database(url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            name = sql.Identifier(str(url.database))
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))


def migrate_database(url: URL) -> None:
    database_url = url.set(drivername="postgresql+psycopg")
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    command.upgrade(config, "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database on the development server, then drop it."""
    name = f"awning_temporary_{secrets.token_hex(6)}"
    url = get_dev_database_url().set(database=name)
    create_database_if_missing(url)
    try:
        migrate_database(url)
        yield url.render_as_string(hide_password=False)
    finally:
        with connect_to_maintenance_database(url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            connection.execute(statement)
