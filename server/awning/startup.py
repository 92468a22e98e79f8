"""Prepares a process. A failed check stops it with the name of the setting to correct."""

import gc
import socket
from ipaddress import IPv4Address, IPv6Address
from pathlib import Path
from typing import TypeVar

from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import DBAPIError

from awning.config import DatabaseSettings, Settings
from awning.database import CONNECTION_PARAMETERS, build_database_url
from awning.logs import configure_logging

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """The message omits the values, because some are secrets."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None


def get_schema_revision(settings: DatabaseSettings) -> str | None:
    try:
        engine = create_engine(
            build_database_url(settings),
            poolclass=NullPool,
            connect_args=CONNECTION_PARAMETERS,
        )
        with engine.connect() as connection:
            return MigrationContext.configure(connection).get_current_revision()
    except DBAPIError as error:
        reason = str(error.orig).partition("\n")[0]
        raise SystemExit(f"DATABASE_URL: {reason}") from None


def load_checked_settings() -> Settings:
    """Return the settings, once their database is reachable and migrated.

    A revision that this release does not know is newer, as during a rolling deployment.
    """
    settings = load_settings(Settings)
    revision = get_schema_revision(settings)
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH))
    old_revisions = [script.revision for script in scripts.walk_revisions() if not script.is_head]
    if revision is None or revision in old_revisions:
        raise SystemExit(
            f"DATABASE_URL: The schema is at revision {revision}, not "
            f"{scripts.get_current_head()}; run `python -m awning migrate`"
        )
    return settings


def check_listen_address(prefix: str, host: IPv4Address | IPv6Address, port: int) -> None:
    family = socket.AF_INET6 if isinstance(host, IPv6Address) else socket.AF_INET
    try:
        socket.create_server((str(host), port), family=family).close()
    except OSError as error:
        raise SystemExit(f"{prefix}_HOST, {prefix}_PORT: {error.strerror}") from None


def prepare_process(log_level: str) -> None:
    """Configure a long-running process. Call it after the imports."""
    configure_logging(log_level)
    # Every full collection would otherwise traverse the imported modules and stall the event loop.
    gc.freeze()
