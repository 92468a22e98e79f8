"""Each test keeps one transaction open, so that the interleaving is the same on every run."""

import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import text

from awning.plans.models import Plan
from awning.sync_sets.authentication import AuthenticatedDevice
from awning.sync_sets.service import erase_sync_set
from awning.watch.coverage import update_coverage
from dev.fake_overpass import FakeOverpass
from dev.fake_receipts import FakeReceipt, FakeReceiptVerifier
from tests.api_helpers import build_update_area, get_area_names, get_error, sync_member
from tests.backends import IS_BLOCKED, wait_for_backends
from tests.factories import create_area
from tests.place_factories import create_opening
from tests.processes import TIMEOUT_SECONDS
from tests.watch.harness import CENTER, WatchHarness, build_cafe_tags


@pytest.fixture
def services(services):
    return replace(services, receipt_verifier=FakeReceiptVerifier())


@pytest.fixture
def watch(context, clock):
    overpass = FakeOverpass(clock)
    return WatchHarness(overpass.connect(context), overpass, clock)


async def test_area_edit_does_not_wait_for_a_poll_that_writes_to_the_area(
    client, session, sync_set, member
):
    area = await create_area(session, sync_set)
    await session.commit()
    await create_opening(session, area)

    async with asyncio.timeout(TIMEOUT_SECONDS):
        response = await sync_member(client, member, build_update_area(area.id, name="Work"))

    assert get_area_names(response) == ["Work"]


async def test_sync_set_deleted_during_a_poll_does_not_fail_the_poll(
    client, context, session, sync_set, member, watch, clock
):
    area = await create_area(session, sync_set, lat=CENTER[0], lon=CENTER[1])
    await update_coverage(session, [area.id], clock.now())
    await session.commit()
    other_area = await watch.watch_area()
    watch.add_place(build_cafe_tags("Kiln"))
    # Stops the poll between its openings and its alerts.
    await session.execute(text("LOCK alert_settings"))
    poll_task = asyncio.create_task(watch.poll())
    await wait_for_backends(context, IS_BLOCKED)

    delete_task = asyncio.create_task(client.delete("/sync-set", headers=member.headers))
    await wait_for_backends(context, IS_BLOCKED, 2)
    await session.rollback()
    _, response = await asyncio.gather(poll_task, delete_task)

    assert response.status_code == 204
    assert [alert.sync_set_id for alert in await watch.get_alerts()] == [other_area.sync_set_id]


async def test_receipt_for_a_sync_set_that_is_being_deleted_is_refused(
    client, context, session, member, clock
):
    expires_at = clock.now() + timedelta(days=30)
    receipt = FakeReceipt(
        subscription_id="s", plan=Plan.PRO, expires_at=expires_at, will_renew=True
    )
    caller = AuthenticatedDevice(member.device_id, member.sync_set_id, token_digest=b"")
    await erase_sync_set(session, caller, clock.now())

    body = {"receipt": receipt.model_dump_json()}
    request_task = asyncio.create_task(client.post("/receipts", json=body, headers=member.headers))
    await wait_for_backends(context, IS_BLOCKED)
    await session.commit()

    assert get_error(await request_task) == (401, "sync_set_deleted")
