"""Runs the migrations on `DATABASE_URL`, or on the `database_url` attribute of the config."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from awning.config import DatabaseSettings
from awning.database import build_database_url
from awning.models import metadata

database_url = context.config.attributes.get("database_url") or build_database_url(
    DatabaseSettings()
)

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
