import pytest
from sqlalchemy import select

from awning.models import metadata
from tests.api_helpers import delete_device, get_error, join_member
from tests.routes.catalog import (
    PUBLIC_ROUTE_NAMES,
    ROUTES,
    build_request,
    create_tenant,
    get_route_name,
)

HEADER_NAMES = {"syncCode": "Authorization", "deviceToken": "X-Device-Token"}
PRIVATE_ROUTES = [route for route in ROUTES if route.name not in PUBLIC_ROUTE_NAMES]
CODE_ROUTES = [route for route in ROUTES if "syncCode" in route.security_schemes]


async def read_all_rows(session):
    return {
        (table.name, repr(row))
        for table in metadata.sorted_tables
        for row in await session.execute(select(table))
    }


def test_only_health_routes_are_public():
    assert {route.name for route in ROUTES if not route.security_schemes} == PUBLIC_ROUTE_NAMES


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=get_route_name)
async def test_route_refuses_a_request_that_lacks_any_credential(client, tenant, route):
    request = build_request(route, tenant)
    errors = {get_error(await request.send(client, {}))}

    for scheme in route.security_schemes:
        headers = tenant.member.headers
        del headers[HEADER_NAMES[scheme]]
        errors.add(get_error(await request.send(client, headers)))

    assert errors == {(401, "invalid_credentials")}


@pytest.mark.parametrize("route", CODE_ROUTES, ids=get_route_name)
async def test_route_refuses_a_removed_device(client, tenant, route):
    guest = await join_member(client, tenant.member.sync_code)
    await delete_device(client, tenant.member, guest.device_id)

    response = await build_request(route, tenant).send(client, guest.headers)

    assert response.status_code == 401


@pytest.mark.parametrize("route", ROUTES, ids=get_route_name)
async def test_route_neither_exposes_nor_changes_another_sync_set(client, session, route):
    other = await create_tenant(session, "Private")
    other_rows = await read_all_rows(session)
    caller = await create_tenant(session, "Caller")

    foreign_response = await build_request(route, other).send(client, caller.member.headers)
    own_response = await build_request(route, caller).send(client, caller.member.headers)

    assert own_response.is_success or get_error(own_response) == (401, "sync_set_deleted")
    assert other_rows <= await read_all_rows(session)
    for private_value in ("Private", other.member.sync_set_id, other.member.sync_code):
        assert private_value not in foreign_response.text + own_response.text


@pytest.mark.parametrize(
    "route",
    [route for route in ROUTES if route.method == "GET" and route.get_parameter_names("path")],
    ids=get_route_name,
)
async def test_id_of_another_sync_set_is_not_found(client, session, tenant, route):
    other = await create_tenant(session, "Private")

    response = await build_request(route, other).send(client, tenant.member.headers)

    assert response.status_code == 404
