import asyncio

import pytest
from typer.testing import CliRunner

from awning.__main__ import app
from tests.processes import build_environment


@pytest.fixture
def run_command(database_url):
    async def run_command(*arguments, **overrides):
        environment = build_environment(database_url, COLUMNS=200) | overrides
        # A command starts its own event loop.
        return await asyncio.to_thread(CliRunner().invoke, app, arguments, env=environment)

    return run_command
