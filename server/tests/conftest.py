import httpx
import pytest
from sqlalchemy import create_engine

from awning.config import Settings
from awning.context import Services, open_context
from awning.database import build_database_url
from awning.main import create_app
from awning.models import metadata
from awning.plans.receipt_verifier import RefusingReceiptVerifier
from dev.clocks import ManualClock
from dev.databases import create_temporary_database
from dev.fake_push import FakePush
from tests.factories import SECRET_KEY, START_TIME, create_member, create_sync_set
from tests.servers import serve_app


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
        secret_key=SECRET_KEY,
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


@pytest.fixture
async def app(settings, services, empty_database):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    """An HTTP client without credentials. Pass `headers=member.headers` to authenticate."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        yield client


@pytest.fixture
async def sync_set(session):
    """A committed sync set on the Free plan."""
    sync_set = await create_sync_set(session)
    await session.commit()
    return sync_set


@pytest.fixture
async def member(session, sync_set):
    """A committed device of `sync_set`."""
    member = await create_member(session, sync_set)
    await session.commit()
    return member


@pytest.fixture
async def server_client(settings, services, empty_database):
    """Like `client`, for a second instance of the API that listens on a loopback port."""
    async with serve_app(create_app(settings, services)) as client:
        yield client
