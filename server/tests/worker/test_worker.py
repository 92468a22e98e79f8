import asyncio
from dataclasses import replace
from datetime import timedelta

from awning.alerts.delivery import PushSender
from awning.jobs import Job, build_jobs
from awning.locks import hold_advisory_lock
from awning.wakeups import WakeableJob
from awning.worker import JobRunner, run_due_jobs
from tests.alerts.scenario import create_scenario
from tests.backends import IS_BLOCKED, IS_LISTENING, wait_for_backends
from tests.processes import wait_until
from tests.servers import serve_worker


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
    async with serve_worker(context):
        await wait_for_backends(context, IS_LISTENING)
        for push_count, name in enumerate(["Kiln", "Korn"], start=1):
            await scenario.announce(name)
            await wait_for_pushes(push, push_count)

    assert [sent.payload.title for sent in push.sent] == ["Now open: Kiln", "Now open: Korn"]


async def test_cancelled_worker_leaves_no_task(context):
    tasks_before = asyncio.all_tasks()

    async with serve_worker(context):
        await wait_for_backends(context, IS_LISTENING)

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
        await wait_for_backends(context, IS_BLOCKED)
        events.append("first released")
    await second_task

    assert events == ["first released", "second acquired"]
