import json
from datetime import timedelta

import httpx
import pytest
import respx
from pydantic import HttpUrl

from awning.watch.overpass import (
    OverpassError,
    OverpassTimeoutError,
    fetch_elements,
    parse_response,
)
from awning.watch.settings import get_daily_request_budget, get_poll_interval

METADATA = {"version": 1, "timestamp": "2027-03-02T09:00:00Z"}
NODE = {"type": "node", "id": 1, "lat": 52.5, "lon": 13.4} | METADATA


def build_body(*elements):
    document = {"osm3s": {"timestamp_osm_base": "2027-03-10T12:00:00Z"}, "elements": elements}
    return json.dumps(document).encode()


@pytest.mark.parametrize("element_type", ["way", "relation"])
def test_way_or_relation_is_located_at_its_center(element_type):
    raw = {"type": element_type, "id": 7, "center": {"lat": 1.5, "lon": 2.5}} | METADATA

    element = parse_response(build_body(raw)).elements[f"{element_type}/7"]

    assert (element.lat, element.lon) == (1.5, 2.5)


@pytest.mark.parametrize(
    "malformed",
    [
        None,
        {"type": "way", "id": 2} | METADATA,
        NODE | {"id": 2, "lat": float("nan")},
        NODE | {"id": 2, "version": 2**40},
        NODE | {"id": 2, "timestamp": "yesterday"},
        NODE | {"id": 2, "tags": {"name": 5}},
        NODE | {"id": 2, "tags": {"name": "\ud800"}},
        NODE | {"id": "2);out;"},
    ],
)
def test_malformed_element_is_skipped_and_the_rest_is_used(malformed):
    assert list(parse_response(build_body(malformed, NODE)).elements) == ["node/1"]


@pytest.mark.parametrize(
    "body", [b"", b"\xff\xff\xff", b"[]", b'{"elements": []}', build_body()[:-9]]
)
def test_body_that_is_no_complete_document_is_a_failure(body):
    with pytest.raises(OverpassError, match="not an Overpass JSON document"):
        parse_response(body)


def test_instance_without_metadata_is_a_failure_and_not_an_empty_map():
    elements = [{"type": "node", "id": index, "lat": 52.5, "lon": 13.4} for index in range(1, 11)]

    with pytest.raises(OverpassError, match="All 10 elements"):
        parse_response(build_body(*elements))


@respx.mock
async def test_request_that_exceeds_its_deadline_counts_as_a_timeout(context):
    respx.post(str(context.settings.overpass_url)).mock(side_effect=TimeoutError)

    with pytest.raises(OverpassTimeoutError):
        await fetch_elements(context, "out;")


@respx.mock
async def test_request_identifies_the_app_and_its_operator(context):
    route = respx.post(str(context.settings.overpass_url)).respond(content=build_body())

    await fetch_elements(context, "out;")

    assert route.calls.last.request.headers["User-Agent"] == "Awning/1.0.0 (operator@example.org)"


@respx.mock
async def test_unreachable_instance_is_a_failure(context):
    respx.post(str(context.settings.overpass_url)).mock(side_effect=httpx.ConnectError)

    with pytest.raises(OverpassError, match="ConnectError"):
        await fetch_elements(context, "out;")


@pytest.mark.parametrize(
    ("host", "expected_seconds", "expected_budget"),
    [("overpass-api.de", 900, 1000), ("z.overpass-api.de", 900, 1000), ("osm.test", 60, None)],
)
def test_defaults_depend_on_the_instance(settings, host, expected_seconds, expected_budget):
    update = {"overpass_url": HttpUrl(f"https://{host}"), "overpass_poll_interval_seconds": None}
    settings = settings.model_copy(update=update)

    assert get_poll_interval(settings) == timedelta(seconds=expected_seconds)
    assert get_daily_request_budget(settings) == expected_budget
