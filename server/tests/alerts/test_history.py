from datetime import timedelta

import pytest
from sqlalchemy import select

from awning.alerts.history import delete_expired_alerts
from awning.alerts.models import Alert, AlertKind, Push


@pytest.fixture
def get_json(client, scenario):
    async def get_json(url):
        response = await client.get(url, headers=scenario.member.headers)
        return response.raise_for_status().json()

    return get_json


async def test_history_pages_newest_first(scenario, get_json, monkeypatch):
    monkeypatch.setattr("awning.alerts.history.PAGE_SIZE", 2)
    for name in ("A", "B", "C"):
        await scenario.announce(name)
        await scenario.run_jobs()

    first_page = await get_json("/pushes")
    second_page = await get_json(f"/pushes?cursor={first_page['nextCursor']}")

    assert [push["title"] for push in first_page["pushes"]] == ["Now open: C", "Now open: B"]
    assert [push["title"] for push in second_page["pushes"]] == ["Now open: A"]
    assert second_page["nextCursor"] is None


async def test_detail_lists_every_place_of_the_push(scenario, get_json):
    for index in range(22):
        await scenario.announce(f"Cafe {index}")
    [payload] = await scenario.run_jobs()

    detail = await get_json(f"/pushes/{payload.id}")

    assert detail["placeCount"] == len(detail["items"]) == 22


async def test_push_of_another_sync_set_is_not_found(scenario, client, member):
    await scenario.announce()
    [payload] = await scenario.run_jobs()

    response = await client.get(f"/pushes/{payload.id}", headers=member.headers)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_test_push_is_sent_during_quiet_hours(scenario, client):
    await scenario.set_preferences(quiet_enabled=True)
    scenario.set_time("2027-03-10T23:00Z")

    response = await client.post("/pushes/test", headers=scenario.member.headers)

    [payload] = await scenario.run_jobs()
    assert (payload.id, payload.kind) == (response.json()["id"], "test")


async def test_test_pushes_are_rate_limited(client, member, settings):
    settings.max_test_pushes_per_hour = 1

    responses = [await client.post("/pushes/test", headers=member.headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


async def test_old_push_is_deleted_after_its_opening(scenario, context, session, clock):
    opening = await scenario.announce()
    await scenario.run_jobs()
    await session.delete(opening)
    await session.commit()

    clock.advance(timedelta(days=90))
    await delete_expired_alerts(context)

    assert await session.scalar(select(Push)) is None
    assert await session.scalar(select(Alert)) is None


async def test_retention_allows_no_second_heads_up(scenario, context, clock, get_json):
    opening = await scenario.announce(kind=AlertKind.HEADS_UP)
    await scenario.run_jobs()

    clock.advance(timedelta(days=90))
    await delete_expired_alerts(context)
    await scenario.enqueue(opening, AlertKind.HEADS_UP)

    assert await scenario.run_jobs() == []
    assert (await get_json("/pushes"))["pushes"] == []
