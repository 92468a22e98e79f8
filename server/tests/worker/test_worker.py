import asyncio
from contextlib import asynccontextmanager, suppress
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import text

from awning.alerts.delivery import PushSender
from awning.jobs import Job, build_jobs
from awning.locks import hold_advisory_lock
from awning.wakeups import WakeableJob
from awning.worker import JobRunner, run_due_jobs, run_worker
from tests.alerts.scenario import create_scenario
from tests.processes import wait_until

OTHER_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


@asynccontextmanager
async def start_worker(context):
    worker_task = asyncio.create_task(run_worker(context))
    try:
        yield
    finally:
        worker_task.cancel()
        with suppress(asyncio.CancelledError):
            await worker_task


async def wait_for_connection(context, condition):
    async def find_connection():
        async with context.engine.connect() as connection:
            return await connection.scalar(text(f"SELECT pid FROM {OTHER_CONNECTIONS} {condition}"))

    await wait_until(find_connection)


async def wait_for_pushes(push, push_count):
    async def has_pushes():
        return len(push.sent) >= push_count

    await wait_until(has_pushes)


async def test_every_wakeable_job_exists(context):
    job_names = {job.name for job in build_jobs(context, PushSender(context))}

    assert set(WakeableJob) <= job_names


async def test_run_due_jobs_delivers_a_due_alert(context, session, push):
    scenario = await create_scenario(context, session)
    await scenario.announce()

    await run_due_jobs(context)

    assert [sent.payload.title for sent in push.sent] == ["Now open: Kiln"]


async def test_commit_of_an_alert_wakes_the_worker(context, session, push, monkeypatch):
    def build_daily_jobs(context, sender):
        return [replace(job, interval=timedelta(days=1)) for job in build_jobs(context, sender)]

    monkeypatch.setattr("awning.worker.build_jobs", build_daily_jobs)
    scenario = await create_scenario(context, session)
    async with start_worker(context):
        await wait_for_connection(context, "AND query LIKE 'LISTEN%' AND state = 'idle'")
        for push_count, name in enumerate(["Kiln", "Korn"], start=1):
            await scenario.announce(name)
            await wait_for_pushes(push, push_count)

    assert [sent.payload.title for sent in push.sent] == ["Now open: Kiln", "Now open: Korn"]


async def test_worker_continues_after_its_connections_are_dropped(context, session, push):
    scenario = await create_scenario(context, session)
    async with start_worker(context):
        await wait_for_connection(context, "AND query LIKE 'LISTEN%'")

        await session.execute(text(f"SELECT pg_terminate_backend(pid) FROM {OTHER_CONNECTIONS}"))
        await scenario.announce()

        await wait_for_pushes(push, 1)
    assert push.sent[0].payload.title == "Now open: Kiln"


async def test_cancelled_worker_leaves_no_task(context):
    tasks_before = asyncio.all_tasks()

    async with start_worker(context):
        await wait_for_connection(context, "AND query LIKE 'LISTEN%'")

    assert asyncio.all_tasks() == tasks_before


async def test_requests_during_a_failing_run_cause_another_run():
    run_count = 0

    async def run():
        nonlocal run_count
        run_count += 1
        if run_count == 1:
            runner.request_run()
            raise ConnectionError
        runner.request_stop()

    runner = JobRunner(Job("failing_job", run, timedelta(days=1)))

    await runner.run_until_stopped()

    assert run_count == 2


async def test_advisory_lock_admits_one_holder_at_a_time(context, settings):
    events = []

    async def acquire_second():
        async with hold_advisory_lock(settings, "job"):
            events.append("second acquired")

    async with hold_advisory_lock(settings, "job"):
        second_task = asyncio.create_task(acquire_second())
        await wait_for_connection(context, "AND wait_event = 'advisory'")
        events.append("first released")
    await second_task

    assert events == ["first released", "second acquired"]
