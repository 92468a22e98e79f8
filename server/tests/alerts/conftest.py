import pytest

from tests.alerts.scenario import create_scenario


@pytest.fixture
async def scenario(context, session):
    """A Pro set in UTC with the default settings. The clock starts at 2027-03-10T12:00Z."""
    return await create_scenario(context, session)
