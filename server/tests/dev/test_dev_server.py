"""Runs `python -m dev` as a process, as `npm run dev` does."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

import httpx
import pytest

from dev.databases import ALEMBIC_CONFIG_PATH, create_temporary_database

SERVER_DIRECTORY = ALEMBIC_CONFIG_PATH.parent
COMMAND = [sys.executable, "-m", "dev"]
INVENTED_MAP = {"OSM_FILE": "", "OVERPASS_URL": "", "NOMINATIM_URL": ""}
REGISTRATION = {"platform": "ios", "label": "iPhone", "timezone": "Europe/Berlin"}


@pytest.fixture
def dev_database_url():
    with create_temporary_database() as url:
        yield url


@contextmanager
def start_server(database_url, **variables):
    """Yield a client that raises on an error status."""
    with subprocess.Popen(
        [*COMMAND, "--port", "0"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | INVENTED_MAP | {"DATABASE_URL": database_url} | variables,
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        try:
            with httpx.Client(
                base_url=process.stdout.readline().split()[-1],
                headers={"X-Device-Token": "t" * 32},
                timeout=120,
                event_hooks={"response": [httpx.Response.raise_for_status]},
            ) as client:
                yield client
        finally:
            process.terminate()


def run_until_exit(*arguments, **variables):
    return subprocess.run(
        [*COMMAND, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | INVENTED_MAP | variables,
        capture_output=True,
        text=True,
    )


def create_set_with_area(client):
    sync_code = client.post("/sync-sets", json=REGISTRATION).json()["syncCode"]
    client.headers["Authorization"] = f"Bearer {sync_code}"
    client.post("/dev/areas", json={"name": "Home"})


def get_feed_states(client):
    return [(item["place"]["name"], item["state"]) for item in client.get("/feed").json()["items"]]


def test_restart_keeps_the_clock_the_added_places_and_the_id_sequence(dev_database_url):
    with start_server(dev_database_url) as client:
        create_set_with_area(client)
        first = client.post("/dev/places", json={"openingDate": "2099-01-01"}).json()
        deleted = client.post("/dev/places", json={"openingDate": "2099-01-01"}).json()
        client.delete(f"/dev/places/{deleted['id']}")
        client.post("/dev/clock/advance", json={"days": 10})
        headers = client.headers

    with start_server(dev_database_url) as client:
        client.headers = headers
        second = client.post("/dev/places", json={}).json()
        now = datetime.fromisoformat(client.get("/dev/status").json()["now"])

        assert now > datetime.now(UTC) + timedelta(days=9)
        assert len({first["id"], deleted["id"], second["id"]}) == 3
        assert get_feed_states(client) == [(second["name"], "open"), (first["name"], "preopening")]


def test_every_demo_place_reaches_the_feed(dev_database_url):
    demo = json.loads((SERVER_DIRECTORY / "dev/data/demo.json").read_bytes())
    expected_states = {
        (place["name"], "preopening" if "opensInDays" in step else "open")
        for step in demo["openings"]
        for place in step["places"]
    }

    with start_server(dev_database_url) as client:
        client.post("/dev/demo", json={"syncCode": "0123456789AB"})
        client.headers["Authorization"] = "Bearer 0123456789AB"
        client.post("/sync-set/devices", json=REGISTRATION)

        assert set(get_feed_states(client)) == expected_states


def test_changing_to_osm_file_serves_that_file_on_an_erased_database(dev_database_url, tmp_path):
    cafe = {"type": "node", "id": 7, "lat": 52.5268, "lon": 13.3962, "version": 2}
    cafe |= {"timestamp": "2020-01-01T00:00:00Z", "tags": {"amenity": "cafe", "name": "Filed"}}
    osm_file = tmp_path / "map.json"
    osm_file.write_text(json.dumps({"elements": [cafe]}))
    with start_server(dev_database_url) as client:
        create_set_with_area(client)

    with start_server(dev_database_url, OSM_FILE=str(osm_file)) as client:
        create_set_with_area(client)
        (area,) = client.post("/sync", json={}).json()["state"]["areas"]
        places = client.get(f"/areas/{area['id']}/places").json()["places"]

    assert [entry["place"]["name"] for entry in places] == ["Filed"]


def test_clock_refuses_to_move_backwards(dev_database_url):
    with (
        start_server(dev_database_url) as client,
        pytest.raises(httpx.HTTPStatusError, match="422"),
    ):
        client.put("/dev/clock", json={"time": "2020-01-01T00:00:00Z"})


def test_unreachable_database_is_reported_in_one_line():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/awning"

        result = run_until_exit("--prepare-only", DATABASE_URL=url)

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line
