import json
from dataclasses import replace
from urllib.parse import quote

import pytest

from awning.errors import ErrorResponse
from tests.api_helpers import build_create_area, get_error, post_sync
from tests.routes.catalog import ROUTES, build_request, get_route_name

BODY_ROUTES = [route for route in ROUTES if route.has_body]
PARAMETER_ROUTES = [route for route in ROUTES if route.parameters]
JSON_HEADERS = {"Content-Type": "application/json"}
BOUNDARY_TEXTS = ["\x00", "-1", "1e999", "NaN", "9" * 19, "9" * 5000, "٣", "'%_\\", "a" * 3000]
INVALID_JSON_VALUES = ["\x00", "\ud800", float("nan"), float("inf"), 10**400, [[]], {"\udfff": 1}]
BOUNDARY_JSON_VALUES = [None, True, -1, 2**63, 1e308, "", "a" * 70_000, "0000-01-01T00:00:00Z"]
INVALID_BODIES = [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 100_000, b"1" * 5000]


def assert_client_error(response):
    assert response.is_client_error, response.request.content[:2000]
    assert len(ErrorResponse.model_validate_json(response.content).message) < 3000


def assert_no_server_error(response):
    if not response.is_success:
        assert_client_error(response)


def substitute_each_value(document, substitute):
    """Yield a copy of `document` for each nested value, with that value replaced."""
    if isinstance(document, dict):
        for key, value in document.items():
            for variant in [substitute, *substitute_each_value(value, substitute)]:
                yield document | {key: variant}
    elif isinstance(document, list):
        # One operation of each type is enough, and the others would only slow the request.
        items = {item["type"] if isinstance(item, dict) else item: item for item in document}
        for item in items.values():
            for variant in [substitute, *substitute_each_value(item, substitute)]:
                yield [variant]


async def post_content(client, route, tenant, content, headers=JSON_HEADERS):
    return await client.post(route.path, content=content, headers=tenant.member.headers | headers)


@pytest.mark.parametrize("route", BODY_ROUTES, ids=get_route_name)
@pytest.mark.parametrize(
    ("values", "check_response"),
    [(INVALID_JSON_VALUES, assert_client_error), (BOUNDARY_JSON_VALUES, assert_no_server_error)],
    ids=["invalid", "boundary"],
)
async def test_unexpected_value_in_any_field_gives_no_500(
    client, tenant, route, values, check_response
):
    for value in values:
        for body in substitute_each_value(build_request(route, tenant).body, value):
            check_response(await post_content(client, route, tenant, json.dumps(body)))


@pytest.mark.parametrize("route", BODY_ROUTES, ids=get_route_name)
@pytest.mark.parametrize("headers", [JSON_HEADERS, {"Content-Type": "text/plain"}])
async def test_body_that_is_not_a_json_object_is_refused(client, tenant, route, headers):
    for content in INVALID_BODIES:
        assert_client_error(await post_content(client, route, tenant, content, headers))


@pytest.mark.parametrize("route", BODY_ROUTES, ids=get_route_name)
async def test_body_over_256_kib_is_refused_with_or_without_a_length(client, tenant, route):
    content = json.dumps(build_request(route, tenant).body).encode().ljust(256 * 1024)

    async def stream_content():
        yield content
        yield b" "

    for oversized_content in (content + b" ", stream_content()):
        response = await post_content(client, route, tenant, oversized_content)
        assert get_error(response) == (413, "body_too_large")
    assert (await post_content(client, route, tenant, content)).is_success


@pytest.mark.parametrize("route", PARAMETER_ROUTES, ids=get_route_name)
async def test_unexpected_text_in_any_parameter_gives_no_500(client, tenant, route):
    request = build_request(route, tenant)
    headers = tenant.member.headers

    for text in BOUNDARY_TEXTS:
        for name in route.get_parameter_names("path"):
            variant = replace(request, path_values={name: quote(text)})
            assert_client_error(await variant.send(client, headers))
        for name in route.get_parameter_names("query"):
            variant = replace(request, query=request.query | {name: text})
            assert_no_server_error(await variant.send(client, headers))
        for name in route.get_parameter_names("header"):
            assert_no_server_error(await request.send(client, headers | {name: text.encode()}))


@pytest.mark.parametrize("value", [b"Bearer", b"Basic x", b"Bearer \xff\xfe", b"Bearer " * 900])
@pytest.mark.parametrize("name", ["Authorization", "X-Device-Token"])
async def test_malformed_credential_is_refused_without_being_echoed(client, member, name, value):
    response = await client.get("/feed", headers=member.headers | {name: value})

    assert get_error(response) == (401, "invalid_credentials")
    assert member.sync_code not in response.text
    assert member.device_token not in response.text


async def test_101_operations_are_refused(client, member):
    response = await post_sync(client, member, *(build_create_area() for _ in range(101)))

    assert get_error(response) == (422, "invalid_request")
    assert "at most 100 items" in response.json()["message"]


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [("GET", "/%00%ff", (404, "not_found")), ("PUT", "/feed", (405, "invalid_request"))],
)
async def test_unknown_route_gives_an_error_response(client, method, path, expected):
    assert get_error(await client.request(method, path)) == expected
