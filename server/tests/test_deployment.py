"""Runs the commands of docs/deployment.md from the files that the Dockerfile copies."""

import re
import shutil
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx
import pytest

from awning.clock import SystemClock
from awning.plans.models import Plan
from dev.fake_overpass import INTERPRETER_PATH, FakeOverpass
from dev.fake_receipts import FakeReceipt
from dev.router import router as dev_router
from tests.api_helpers import build_create_area, get_error, register_member, sync_member
from tests.processes import (
    PROCESS_GROUP,
    SERVER_DIRECTORY,
    RunningProcess,
    build_environment,
    find_free_port,
    start_api,
    start_module,
    wait_until,
)
from tests.servers import open_socket, receive_push, serve_app

pytestmark = PROCESS_GROUP


@dataclass(frozen=True)
class Deployment:
    client: httpx.AsyncClient
    api: RunningProcess
    metrics_url: str


@pytest.fixture(scope="module")
def image_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("image")
    final_stage = (SERVER_DIRECTORY / "Dockerfile").read_text().rpartition("FROM ")[2]
    for name in re.findall(r"^COPY (\w\S*) ", final_stage, re.MULTILINE):
        source = SERVER_DIRECTORY / name
        (shutil.copytree if source.is_dir() else shutil.copy)(source, directory / name)
    return directory


@pytest.fixture
def start_command(database_url, empty_database, image_directory):
    def start_command(*arguments, **overrides):
        environment = build_environment(database_url, **overrides)
        return start_module(environment, "awning", *arguments, cwd=image_directory)

    return start_command


@pytest.fixture
async def deployment(database_url, empty_database, image_directory):
    metrics_port = find_free_port()
    environment = build_environment(database_url, METRICS_PORT=metrics_port)
    async with start_api(environment, cwd=image_directory) as api:
        yield Deployment(api.client, api, f"http://127.0.0.1:{metrics_port}/metrics")


@asynccontextmanager
async def start_worker(start_command, overpass):
    async with serve_app(overpass.create_app()) as overpass_client:
        url = overpass_client.base_url.join(INTERPRETER_PATH)
        async with start_command(
            "worker", OVERPASS_URL=url, OVERPASS_POLL_INTERVAL_SECONDS=1
        ) as worker:
            yield worker


async def test_production_api_has_no_dev_or_metrics_route(deployment):
    requests = [(method, route.path) for route in dev_router.routes for method in route.methods]
    requests += [("POST", INTERPRETER_PATH), ("GET", "/metrics"), ("GET", "/docs")]

    responses = [await deployment.client.request(method, path) for method, path in requests]

    assert {response.status_code for response in responses} == {404}
    metrics = await deployment.client.get(deployment.metrics_url)
    assert 'route="GET /health/live"' in metrics.text


async def test_production_api_forbids_caching(deployment):
    response = await deployment.client.get("/feed")

    assert response.headers["Cache-Control"] == "no-store"


async def test_production_api_refuses_a_fake_receipt(deployment):
    member = await register_member(deployment.client)
    expires_at = datetime(2200, 1, 1, tzinfo=UTC)
    receipt = FakeReceipt(
        subscription_id="s", plan=Plan.PRO, expires_at=expires_at, will_renew=True
    )

    response = await deployment.client.post(
        "/receipts", json={"receipt": receipt.model_dump_json()}, headers=member.headers
    )

    assert get_error(response) == (422, "receipt_refused")


async def test_area_created_over_http_receives_an_opening_on_its_socket(deployment, start_command):
    client = deployment.client
    overpass = FakeOverpass(SystemClock())
    async with start_command("migrate") as migration:
        assert await migration.wait_for_exit() == 0
    member = await register_member(client)
    async with start_command("grant-plan", "pro", member.sync_code, "--days", "30") as grant:
        assert await grant.wait_for_exit() == 0

    async def has_baseline():
        [area] = (await sync_member(client, member))["state"]["areas"]
        return area["watchStatus"]["lastCheckedAt"]

    async with start_worker(start_command, overpass) as worker:
        area = build_create_area(updated_at=datetime.now(UTC), lat=52.52, lon=13.405)
        await sync_member(client, member, area, pushToken="push-token")
        await wait_until(has_baseline)
        async with open_socket(client, member) as websocket:
            overpass.add_element(52.521, 13.405, {"amenity": "cafe", "name": "Kiln"})
            payload = await receive_push(websocket)
            readiness = (await client.get("/health/ready")).json()
            for running in (worker, deployment.api):
                running.process.terminate()
                assert await running.wait_for_exit() == 0
        logs = worker.read_output() + deployment.api.read_output()

    assert (payload["title"], payload["body"]) == ("Now open: Kiln", "Cafe · 110 m from Home")
    assert readiness["status"] == "ok"
    for private_text in (member.sync_code, member.device_token, "push-token", "127.0.0.1"):
        assert private_text not in logs
