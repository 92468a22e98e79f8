"""Real worker processes on the system clock."""

import signal
from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from awning.alerts.models import Alert, AlertKind, Delivery
from awning.alerts.outbox import AlertRequest, enqueue_alerts
from awning.plans.models import Plan
from awning.sync_sets.models import Device
from tests.factories import create_area, create_device, create_sync_set
from tests.place_factories import create_opening
from tests.processes import PROCESS_GROUP, build_environment, start_module, wait_until
from tests.worker.recording_worker import read_sends

pytestmark = PROCESS_GROUP

SYNC_SET_COUNT = 20
PLAN_EXPIRY = datetime(2200, 1, 1, tzinfo=UTC)


@pytest.fixture
def start_worker(database_url):
    def start_worker(output_path, *, send_seconds):
        output_path.touch()
        environment = build_environment(database_url, PUSH_TIMEOUT_SECONDS=2)
        module = "tests.worker.recording_worker"
        return start_module(environment, module, str(output_path), str(send_seconds))

    return start_worker


@pytest.fixture
async def areas(session):
    """One area in each of several Pro sets with two devices."""
    areas = []
    for _ in range(SYNC_SET_COUNT):
        sync_set = await create_sync_set(session, plan=Plan.PRO, plan_expires_at=PLAN_EXPIRY)
        await create_device(session, sync_set)
        await create_device(session, sync_set)
        areas.append(await create_area(session, sync_set))
    await session.commit()
    return areas


async def announce_place(session, areas):
    now = datetime.now(UTC)
    openings = [await create_opening(session, area, debut_at=now) for area in areas]
    requests = [AlertRequest(each.sync_set_id, each.event_id, AlertKind.OPEN) for each in openings]
    await enqueue_alerts(session, requests, now)
    await session.commit()


async def wait_for_send(path):
    async def read_output():
        return read_sends(path)

    await wait_until(read_output)


async def count_deliveries(session):
    return await session.scalar(select(func.count()).select_from(Delivery))


async def wait_until_delivered(session):
    async def is_outbox_empty():
        pending_alert = await session.scalar(select(Alert.event_id).filter_by(push_id=None))
        return pending_alert is None and await count_deliveries(session) == 0

    await wait_until(is_outbox_empty)


async def get_expected_sends(session):
    """Return one (token, push id) for each alert and device."""
    query = select(Device.push_token, Alert.push_id).where(Device.sync_set_id == Alert.sync_set_id)
    return sorted(tuple(row) for row in await session.execute(query))


async def test_worker_killed_during_delivery_loses_no_alert_and_repeats_only_ids(
    start_worker, session, areas, tmp_path
):
    killed_path, survivor_path = tmp_path / "killed", tmp_path / "survivor"
    async with start_worker(survivor_path, send_seconds=0) as survivor:
        await announce_place(session, areas)
        await wait_until_delivered(session)
        # Suspending the survivor makes the other worker claim the next deliveries.
        survivor.process.send_signal(signal.SIGSTOP)
        async with start_worker(killed_path, send_seconds=3600) as killed:
            await announce_place(session, areas)
            await wait_for_send(killed_path)
            survivor.process.send_signal(signal.SIGCONT)
            killed.process.kill()
        await wait_until_delivered(session)

    expected_sends = await get_expected_sends(session)
    assert len(expected_sends) == 2 * 2 * SYNC_SET_COUNT
    assert sorted(read_sends(survivor_path)) == expected_sends
    # The app discards a push whose id it has already shown.
    assert set(read_sends(killed_path)) <= set(expected_sends)


async def test_two_workers_send_each_push_once(start_worker, session, areas, tmp_path):
    paths = [tmp_path / "first", tmp_path / "second"]
    async with start_worker(paths[0], send_seconds=0), start_worker(paths[1], send_seconds=0):

        async def deliver_one_round():
            await announce_place(session, areas)
            await wait_until_delivered(session)
            return all(read_sends(path) for path in paths)

        await wait_until(deliver_one_round)

    assert sorted(read_sends(*paths)) == await get_expected_sends(session)


async def test_sigterm_finishes_the_sends_in_flight(start_worker, session, areas, tmp_path):
    output_path = tmp_path / "sends"
    await announce_place(session, areas)
    async with start_worker(output_path, send_seconds=1) as worker:
        await wait_for_send(output_path)

        worker.process.terminate()

        assert await worker.wait_for_exit() == 0
    assert await count_deliveries(session) == 0
    assert sorted(read_sends(output_path)) == await get_expected_sends(session)
