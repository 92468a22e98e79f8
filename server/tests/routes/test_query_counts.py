import pytest
from sqlalchemy import event

from tests.routes.catalog import ROUTES, build_request, create_tenant, get_route_name


@pytest.mark.parametrize("route", ROUTES, ids=get_route_name)
async def test_query_count_is_the_same_for_2_and_12_rows(app, client, session, route):
    statements = []

    @event.listens_for(app.state.context.engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement, **arguments):
        statements.append(statement)

    query_counts = []
    for row_count in (2, 12):
        tenant = await create_tenant(session, "Caller", row_count)
        statements.clear()
        response = await build_request(route, tenant).send(client, tenant.member.headers)
        response.raise_for_status()
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
