import asyncio
from collections import defaultdict
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from awning.alerts.delivery import PushSender, claim_deliveries
from awning.alerts.models import Delivery, Push
from awning.alerts.push_service import InvalidPushTokenError
from awning.alerts.pushes import create_pushes
from awning.sync_sets.models import Device
from dev.fake_push import FakePush
from tests.alerts.scenario import PUSH_TOKEN, create_scenario
from tests.api_helpers import join_member, register_member, sync_member
from tests.factories import create_device


class FaultyPush(FakePush):
    """Raises a token's queued errors one by one, and blocks on a token until its event is set."""

    def __init__(self):
        super().__init__()
        self.errors = defaultdict(list)
        self.blockers = {}
        self.attempted_ids = defaultdict(list)

    async def send(self, token, payload):
        self.attempted_ids[token].append(payload.id)
        if token in self.blockers:
            await self.blockers[token].wait()
        if self.errors[token]:
            raise self.errors[token].pop()
        await super().send(token, payload)


@pytest.fixture
def push():
    return FaultyPush()


async def get_push_token(scenario):
    query = select(Device.push_token).filter_by(id=scenario.member.device_id)
    return await scenario.session.scalar(query)


async def test_failed_send_is_retried_three_times_with_backoff_and_one_id(scenario, push, clock):
    push.errors[PUSH_TOKEN] = [ConnectionError()] * 10
    await scenario.announce()

    attempt_counts = []
    for seconds in (0, 9, 1, 59, 1, 299, 1, 86400):
        clock.advance(timedelta(seconds=seconds))
        await scenario.run_jobs()
        attempt_counts.append(len(push.attempted_ids[PUSH_TOKEN]))

    assert attempt_counts == [1, 1, 2, 2, 3, 3, 4, 4]
    assert len(set(push.attempted_ids[PUSH_TOKEN])) == 1
    assert await get_push_token(scenario) == PUSH_TOKEN


async def test_retry_goes_only_to_the_device_that_failed(scenario, session, push):
    await create_device(session, scenario.sync_set, push_token="healthy")
    push.errors[PUSH_TOKEN] = [ConnectionError()]
    await scenario.announce()

    await scenario.run_jobs()
    await scenario.run_jobs("2027-03-10T13:00Z")

    assert [sent.token for sent in push.sent] == ["healthy", PUSH_TOKEN]


async def test_retry_that_falls_inside_quiet_hours_waits_for_their_end(scenario, push):
    await scenario.set_preferences(quiet_enabled=True, quiet_start="22:00", quiet_end="07:00")
    push.errors[PUSH_TOKEN] = [ConnectionError()]
    scenario.set_time("2027-03-10T21:59:55Z")
    await scenario.announce()
    await scenario.run_jobs()

    assert await scenario.run_jobs("2027-03-10T22:00:05Z") == []
    assert await scenario.run_jobs("2027-03-11T06:59Z") == []
    assert await scenario.collect_titles("2027-03-11T07:00Z") == ["Now open: Kiln"]


async def test_held_delivery_is_sent_after_quiet_hours_are_turned_off(scenario, context):
    await scenario.set_preferences(quiet_enabled=True, quiet_start="22:00", quiet_end="07:00")
    await scenario.announce()
    await create_pushes(context)
    assert await scenario.run_jobs("2027-03-10T23:00Z") == []

    await scenario.set_preferences(quiet_enabled=False)

    assert await scenario.collect_titles("2027-03-10T23:05Z") == ["Now open: Kiln"]


async def test_invalid_token_is_dropped_without_a_retry(scenario, push):
    push.errors[PUSH_TOKEN] = [InvalidPushTokenError()]
    await scenario.announce()

    await scenario.run_jobs()
    await scenario.run_jobs("2027-03-10T13:00Z")

    assert len(push.attempted_ids[PUSH_TOKEN]) == 1
    assert await get_push_token(scenario) is None


async def test_refusal_keeps_a_token_registered_during_the_send(scenario, context, session, push):
    push.errors[PUSH_TOKEN] = [InvalidPushTokenError()]
    push.blockers[PUSH_TOKEN] = asyncio.Event()
    await scenario.announce()
    await create_pushes(context)
    sender = PushSender(context)
    await sender.send_pushes()

    await session.execute(update(Device).values(push_token="new-token"))
    await session.commit()
    push.blockers[PUSH_TOKEN].set()
    await sender.drain()

    assert await get_push_token(scenario) == "new-token"


async def test_hanging_token_delays_neither_its_batch_nor_the_next(scenario, context, push):
    other = await create_scenario(context, scenario.session, push_token="healthy")
    push.blockers[PUSH_TOKEN] = asyncio.Event()
    sender = PushSender(context)
    await scenario.announce()

    for name in ("Kiln", "Korn"):
        await other.announce(name)
        await create_pushes(context)
        await sender.send_pushes()

    assert [sent.token for sent in push.sent] == ["healthy", "healthy"]
    push.blockers[PUSH_TOKEN].set()
    await sender.drain()


async def test_send_that_times_out_is_retried(scenario, settings, push):
    settings.push_timeout_seconds = 0.01
    push.blockers[PUSH_TOKEN] = asyncio.Event()
    await scenario.announce()
    assert await scenario.run_jobs() == []

    push.blockers[PUSH_TOKEN].set()

    assert await scenario.collect_titles("2027-03-10T12:00:10Z") == ["Now open: Kiln"]


async def test_claim_of_a_crashed_worker_is_sent_when_its_lease_expires(scenario, context, session):
    await scenario.announce()
    await create_pushes(context)

    [claim] = await claim_deliveries(session, 1, scenario.now, scenario.now + timedelta(minutes=1))

    assert await scenario.run_jobs("2027-03-10T12:00:59Z") == []
    assert await scenario.run_jobs("2027-03-10T12:01:00Z") == [claim.payload]


async def test_device_that_joined_another_set_gets_no_push_of_the_old(
    client, scenario, context, session
):
    await scenario.announce()
    await create_pushes(context)

    host = await register_member(client)
    guest = await join_member(client, host.sync_code, scenario.member.device_token)
    await sync_member(client, guest, pushToken=PUSH_TOKEN)

    assert await scenario.run_jobs() == []
    assert await session.scalar(select(func.count()).select_from(Delivery)) == 0


async def test_push_is_kept_for_the_history_if_no_device_has_a_token(context, session):
    scenario = await create_scenario(context, session, push_token=None)
    await scenario.announce()

    assert await scenario.run_jobs() == []
    assert await session.scalar(select(Push.title)) == "Now open: Kiln"
