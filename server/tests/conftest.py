from datetime import UTC, datetime

import pytest
from sqlalchemy import create_engine

from awning.config import Settings
from awning.context import Services, open_context
from awning.database import build_database_url
from awning.models import metadata
from awning.plans.receipt_verifier import RefusingReceiptVerifier
from dev.clocks import ManualClock
from dev.databases import create_temporary_database
from dev.fake_push import FakePush

START_TIME = datetime(2027, 3, 10, 12, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url):
    """Override this fixture in a test module to change a setting."""
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        secret_key="test-secret-key-of-32-characters",
        operator_contact="operator@example.org",
        overpass_url="http://overpass.test/api/interpreter",
        nominatim_url="http://nominatim.test",
    )


@pytest.fixture
def clock():
    return ManualClock(START_TIME)


@pytest.fixture
def push():
    return FakePush()


@pytest.fixture
def services(clock, push):
    return Services(clock=clock, push=push, receipt_verifier=RefusingReceiptVerifier())


@pytest.fixture
def empty_database(settings):
    engine = create_engine(build_database_url(settings))
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
async def context(settings, services, empty_database):
    async with open_context(settings, services) as context:
        yield context


@pytest.fixture
async def session(context):
    """A session for arranging and inspecting rows. Commit it before running a job or request."""
    async with context.session_factory() as session:
        yield session
