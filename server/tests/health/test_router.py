from datetime import timedelta

import httpx
from pydantic import PostgresDsn

from awning.health.heartbeat import record_heartbeat
from awning.main import create_app
from awning.watch.cells import reconcile_cells
from awning.watch.coverage import update_coverage
from awning.watch.models import Cell
from tests.factories import create_area, create_device
from tests.processes import find_free_port


async def test_service_is_degraded_until_a_worker_has_run(client):
    response = await client.get("/health/ready")

    assert response.status_code == 200
    assert response.json() == {
        "status": "degraded",
        "workerHeartbeatAgeSeconds": None,
        "overpassLagSeconds": None,
    }


async def test_heartbeat_is_fresh_for_a_minute(client, context, clock):
    await record_heartbeat(context)

    clock.advance(timedelta(seconds=60))
    fresh = (await client.get("/health/ready")).json()
    clock.advance(timedelta(seconds=1))
    stale = (await client.get("/health/ready")).json()

    assert (fresh["status"], fresh["workerHeartbeatAgeSeconds"]) == ("ok", 60)
    assert stale["status"] == "degraded"


async def test_lagging_overpass_degrades_the_service(client, context, session, clock):
    await record_heartbeat(context)
    session.add(Cell(id=1, cursor=clock.now() - timedelta(hours=2), checked_at=clock.now()))
    await session.commit()

    readiness = (await client.get("/health/ready")).json()

    assert (readiness["status"], readiness["overpassLagSeconds"]) == ("degraded", 7200)


async def test_overpass_that_has_never_answered_degrades_the_service(
    client, context, session, sync_set, clock
):
    area = await create_area(session, sync_set)
    await create_device(session, sync_set)
    await update_coverage(session, [area.id], clock.now())
    await reconcile_cells(session, clock.now())
    await session.commit()
    clock.advance(timedelta(hours=2))
    await record_heartbeat(context)

    readiness = (await client.get("/health/ready")).json()

    assert (readiness["status"], readiness["overpassLagSeconds"]) == ("degraded", 7200)


async def test_without_a_database_the_api_is_live_but_not_ready(settings, services):
    settings.database_url = PostgresDsn(f"postgresql://127.0.0.1:{find_free_port()}/awning")
    app = create_app(settings, services)
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api.test")

    async with app.router.lifespan_context(app), client:
        assert (await client.get("/health/live")).status_code == 200
        assert (await client.get("/health/ready")).status_code == 503
