"""The declarative base and the engine."""

from datetime import datetime
from enum import Enum as PythonEnum
from typing import Any, ClassVar

import psycopg
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from awning.config import DatabaseSettings

# A host that vanishes closes no connection. With the system's keepalive defaults, its locks
# would be held, and a query to it would wait, for more than two hours.
KEEPALIVE_PARAMETERS = {"keepalives_idle": 15, "keepalives_interval": 5, "keepalives_count": 3}
SERVER_PARAMETERS = {
    "timezone": "UTC",
    # Compiling a statement takes longer than running any of this application's.
    "jit": "off",
    # The default assumes rotating disks, and scans whole tables to join a batch of rows.
    "random_page_cost": 1.1,
    **{f"tcp_{name}": value for name, value in KEEPALIVE_PARAMETERS.items()},
}
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 5,
    "options": " ".join(f"-c {name}={value}" for name, value in SERVER_PARAMETERS.items()),
    **KEEPALIVE_PARAMETERS,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        # Comparing bytes is faster than any locale, and makes the order equal on every server.
        str: Text(collation="C"),
        datetime: DateTime(timezone=True),
        PythonEnum: Enum(
            PythonEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_database_url(settings: DatabaseSettings) -> URL:
    """Return `database_url` with the psycopg driver."""
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_database_url(settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=10,
        pool_pre_ping=True,
        # Statement parameters include coordinates and search text, which must not be logged.
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )


async def connect_outside_pool(settings: DatabaseSettings) -> psycopg.AsyncConnection:
    """Open an autocommit connection for session state: LISTEN or an advisory lock."""
    url = build_database_url(settings).set(drivername="postgresql")
    return await psycopg.AsyncConnection.connect(
        url.render_as_string(hide_password=False), autocommit=True, **CONNECTION_PARAMETERS
    )
