"""Runs server commands as real processes."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx
import pytest

from awning.config import Settings
from tests.factories import SECRET_KEY

SERVER_DIRECTORY = Path(__file__).parent.parent
TIMEOUT_SECONDS = 60
# These tests run one after another, which keeps `pytest -n auto` within 100 connections.
PROCESS_GROUP = pytest.mark.xdist_group("processes")


@dataclass(frozen=True)
class RunningProcess:
    process: asyncio.subprocess.Process
    output_path: Path

    def read_output(self):
        return self.output_path.read_text()

    async def wait_for_exit(self):
        return await asyncio.wait_for(self.process.wait(), TIMEOUT_SECONDS)


@dataclass(frozen=True)
class RunningApi(RunningProcess):
    client: httpx.AsyncClient


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(database_url, **overrides):
    """Replace the developer's own settings. An empty value counts as unset."""
    unused_url = f"http://127.0.0.1:{find_free_port()}"
    values = {name.upper(): "" for name in Settings.model_fields} | {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "4",
        "SECRET_KEY": SECRET_KEY,
        "OPERATOR_CONTACT": "operator@example.org",
        "OVERPASS_URL": unused_url,
        "NOMINATIM_URL": unused_url,
    }
    return os.environ | values | {name: str(value) for name, value in overrides.items()}


@asynccontextmanager
async def start_module(environment, *arguments, cwd=SERVER_DIRECTORY):
    """Run `python -m <arguments>`, and kill it on exit if it is still running."""
    with NamedTemporaryFile() as output:
        process = await asyncio.create_subprocess_exec(
            sys.executable, "-m", *arguments, env=environment, cwd=cwd, stdout=output, stderr=output
        )
        try:
            yield RunningProcess(process, Path(output.name))
        finally:
            if process.returncode is None:
                process.kill()
                await process.wait()


@asynccontextmanager
async def start_api(environment, cwd=SERVER_DIRECTORY):
    """Run the production API on a free port, and yield once it answers."""
    port = find_free_port()
    environment = environment | {"API_PORT": str(port)}
    client = httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS)
    async with start_module(environment, "awning", "api", cwd=cwd) as api, client:

        async def is_live():
            assert api.process.returncode is None, api.read_output()
            try:
                return (await client.get("/health/live")).is_success
            except httpx.ConnectError:
                return False

        await wait_until(is_live)
        yield RunningApi(api.process, api.output_path, client)


async def wait_until(get_result, *arguments):
    """Return the first truthy result of the coroutine function `get_result`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (result := await get_result(*arguments)):  # noqa: ASYNC110
            await asyncio.sleep(0.05)
    return result
