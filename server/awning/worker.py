"""Runs the jobs on their intervals and on wake-ups."""

import asyncio
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from prometheus_client import Counter, Histogram

from awning.alerts.delivery import PushSender
from awning.context import Context
from awning.jobs import Job, build_jobs
from awning.listener import listen_to_channel
from awning.wakeups import WAKEUP_CHANNEL

# Jobs that run longer after a stop request are cancelled, which rolls their transaction back.
SHUTDOWN_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()
job_duration = Histogram(
    "awning_job_duration_seconds",
    "Duration of a job run, including the wait for its lock.",
    ["job_name"],
    buckets=(0.01, 0.1, 1, 5, 30, 120),
)
job_failure_counter = Counter("awning_job_failures", "Job runs that raised.", ["job_name"])


class JobRunner:
    """Runs one job at start and on request. Requests during a run cause one more run."""

    def __init__(self, job: Job) -> None:
        self.job = job
        self._run_requested = asyncio.Event()
        self._is_stopping = False

    def request_run(self) -> None:
        self._run_requested.set()

    async def handle_tick(self) -> None:
        """A coroutine, because APScheduler would call a plain function on another thread."""
        self.request_run()

    def request_stop(self) -> None:
        self._is_stopping = True
        self._run_requested.set()

    async def run_until_stopped(self) -> None:
        while not self._is_stopping:
            self._run_requested.clear()
            try:
                with job_duration.labels(self.job.name).time():
                    await self.job.run()
            except Exception:
                job_failure_counter.labels(self.job.name).inc()
                logger.exception("job_failed", job_name=self.job.name)
            await self._run_requested.wait()


def create_scheduler(runners: dict[str, JobRunner]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for name, runner in runners.items():
        seconds = runner.job.interval.total_seconds()
        scheduler.add_job(runner.handle_tick, "interval", seconds=seconds, id=name)
    return scheduler


async def run_worker(context: Context) -> None:
    """Run until cancelled. Running jobs and sends then get a few seconds to finish."""
    sender = PushSender(context)
    runners = {job.name: JobRunner(job) for job in build_jobs(context, sender)}
    tasks = [asyncio.create_task(runner.run_until_stopped()) for runner in runners.values()]
    scheduler = create_scheduler(runners)
    scheduler.start()
    try:
        # A wake-up that is missed while reconnecting delays its job by one interval at most.
        await listen_to_channel(
            context.settings, WAKEUP_CHANNEL, lambda name: runners[name].request_run()
        )
    finally:
        scheduler.pause()
        for runner in runners.values():
            runner.request_stop()
        await asyncio.wait(tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await sender.drain()


async def run_due_jobs(context: Context) -> None:
    """Run every job once, in order, and wait for the sends. A job's exception propagates."""
    sender = PushSender(context)
    for job in build_jobs(context, sender):
        await job.run()
    await sender.drain()
