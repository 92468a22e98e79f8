import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from awning.plans.models import Plan
from awning.sync_sets.models import SyncSet
from dev.fake_receipts import FakeReceipt, FakeReceiptVerifier
from tests.factories import START_TIME, create_member, create_sync_set


@pytest.fixture
def services(services):
    return replace(services, receipt_verifier=FakeReceiptVerifier())


@pytest.fixture
async def other_member(session):
    member = await create_member(session, await create_sync_set(session))
    await session.commit()
    return member


def build_receipt(plan=Plan.PRO, *, days_left=30):
    expires_at = START_TIME + timedelta(days=days_left)
    receipt = FakeReceipt(subscription_id="s1", plan=plan, expires_at=expires_at, will_renew=True)
    return receipt.model_dump_json()


async def submit_receipt(client, member, receipt):
    return await client.post("/receipts", json={"receipt": receipt}, headers=member.headers)


async def get_stored_plan(session, member):
    return await session.scalar(select(SyncSet.plan).filter_by(id=member.sync_set_id))


async def test_accepted_receipt_changes_the_plan(client, member, session):
    response = await submit_receipt(client, member, build_receipt(Plan.PRO))

    status = response.json()
    assert (status["plan"], status["areaLimit"], status["willRenew"]) == ("pro", 10, True)
    assert await get_stored_plan(session, member) is Plan.PRO


async def test_refused_receipt_leaves_the_plan(client, member, session):
    await submit_receipt(client, member, build_receipt(Plan.PRO))

    response = await submit_receipt(client, member, "premium")

    assert (response.status_code, response.json()["code"]) == (422, "receipt_refused")
    assert await get_stored_plan(session, member) is Plan.PRO


async def test_renewal_moves_the_expiry(client, member):
    await submit_receipt(client, member, build_receipt(days_left=1))

    response = await submit_receipt(client, member, build_receipt(days_left=31))

    assert response.json()["expiresAt"] == "2027-04-10T12:00:00Z"


async def test_expired_receipt_gives_no_plan(client, member):
    response = await submit_receipt(client, member, build_receipt(days_left=-1))

    assert response.json()["plan"] == "free"


async def test_restoring_in_another_set_moves_the_receipt(client, member, other_member, session):
    await submit_receipt(client, member, build_receipt(Plan.PREMIUM))

    await submit_receipt(client, other_member, build_receipt(Plan.PREMIUM))

    assert await get_stored_plan(session, member) is Plan.FREE
    assert await get_stored_plan(session, other_member) is Plan.PREMIUM


async def test_concurrent_submissions_leave_one_paid_set(client, member, other_member, session):
    members = [member, other_member]

    await asyncio.gather(*(submit_receipt(client, each, build_receipt()) for each in members))

    assert {await get_stored_plan(session, each) for each in members} == {Plan.FREE, Plan.PRO}


async def test_vendor_outage_is_not_a_refusal(client, member, services, monkeypatch):
    async def raise_connection_error(receipt):
        raise ConnectionError

    monkeypatch.setattr(services.receipt_verifier, "verify", raise_connection_error)

    response = await submit_receipt(client, member, build_receipt())

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
