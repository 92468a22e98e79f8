import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import exists

from awning.alerts.delivery import RETRY_DELAYS
from awning.alerts.models import Delivery
from dev.fake_push import FakePush
from tests.processes import wait_until
from tests.servers import serve_worker


class HangingPush(FakePush):
    """Never answers for `hanging_token`."""

    hanging_token = None

    async def send(self, token, payload):
        if token == self.hanging_token:
            await asyncio.Event().wait()
        await super().send(token, payload)


@pytest.fixture
def push():
    return HangingPush()


async def test_token_that_hangs_gets_its_pushes_once_the_provider_recovers(
    context, settings, overpass, population, clock, push
):
    settings.push_timeout_seconds = 1
    push.hanging_token, *healthy_tokens = [member.device_id for member in population.members]
    names = ["Kiln", "Korn"]

    async def has_timed_out(place_count):
        is_waiting = ~exists().where(Delivery.failure_count == 0)
        is_sent = len(push.sent) >= place_count * len(healthy_tokens)
        return is_sent and await population.is_true(is_waiting)

    async with serve_worker(overpass.connect(context)):
        await population.wait_for_baseline()
        for place_count, name in enumerate(names, start=1):
            clock.advance(timedelta(seconds=1))
            population.add_cafe(name)
            clock.advance(timedelta(seconds=1))
            await wait_until(has_timed_out, place_count)
        assert sorted(sent.token for sent in push.sent) == sorted(len(names) * healthy_tokens)

        push.hanging_token = None
        clock.advance(RETRY_DELAYS[0])
        await population.wait_until_delivered(len(names))

    sends = [(sent.token, sent.payload.id) for sent in push.sent]
    await population.assert_announced_once(names, sends)
