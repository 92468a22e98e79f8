"""The dev server's stand-ins and worker, and the commands that change them together."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.context import Context
from awning.live.notifications import notify_changed
from awning.live.schemas import Topic
from awning.models import metadata
from awning.sync_sets.models import SyncSet
from awning.worker import run_due_jobs, run_worker
from dev.clocks import OffsetClock
from dev.fake_nominatim import FakeNominatim
from dev.fake_overpass import FakeOverpass
from dev.forwarding_push import ForwardingPush
from dev.settings import MapSettings
from dev.state import DevState, load_state, save_state
from dev.sync_set_edits import get_current_sync_set_id
from dev.venues import generate_existing_venues

# Consecutive commands run the jobs themselves, so the worker need not start between them.
WORKER_START_DELAY_SECONDS = 1

logger = structlog.get_logger()


@dataclass(frozen=True)
class StandIns:
    clock: OffsetClock
    push: ForwardingPush
    overpass: FakeOverpass
    nominatim: FakeNominatim


class DevEnvironment:
    def __init__(self, context: Context, stand_ins: StandIns, map_settings: MapSettings) -> None:
        self.context = context
        self.clock = stand_ins.clock
        self.push = stand_ins.push
        self.overpass = stand_ins.overpass
        self.nominatim = stand_ins.nominatim
        self.map_settings = map_settings
        self.state = DevState(map_source=map_settings.source)
        self._command_lock = asyncio.Lock()
        self._worker_task: asyncio.Task[None] | None = None

    async def start(self) -> None:
        """Continue from the stored state, unless the stored places came from another map."""
        state = await load_state(self.context.engine)
        if state and state.map_source != self.state.map_source:
            logger.warning("dev_data_erased", old=state.map_source, new=self.state.map_source)
            await self.reset(self.clock.now())
        else:
            self.state = state or self.state
            self.clock.offset = self.state.clock_offset
            self._load_map()
        await self.save()
        self._start_worker()

    async def stop_worker(self) -> None:
        if self._worker_task:
            self._worker_task.cancel()
            await asyncio.wait([self._worker_task])

    @asynccontextmanager
    async def pause_worker(self) -> AsyncIterator[None]:
        """Run one command at a time, with no job running beside it."""
        async with self._command_lock:
            await self.stop_worker()
            try:
                yield
            finally:
                self._start_worker()

    @asynccontextmanager
    async def apply_change(self) -> AsyncIterator[None]:
        """Pause the worker for a change, then run the jobs that the change made due."""
        async with self.pause_worker():
            yield
            await self.run_jobs()

    @asynccontextmanager
    async def change_sync_set(self) -> AsyncIterator[tuple[AsyncSession, str]]:
        """Apply a change in one transaction. Yield its session and the current set's id."""
        async with self.apply_change(), self.context.session_factory.begin() as session:
            yield session, await get_current_sync_set_id(session)

    async def run_jobs(self) -> None:
        await self.save()
        await run_due_jobs(self.context)

    async def save(self) -> None:
        self.state.clock_offset = self.clock.offset
        await save_state(self.context.engine, self.state)

    async def reset(self, time: datetime) -> None:
        """Delete every row and added place. Only then can the clock move backwards."""
        async with self.context.engine.begin() as connection:
            for table in reversed(metadata.sorted_tables):
                await connection.execute(table.delete())
        self.state = DevState(map_source=self.map_settings.source)
        self.clock.set_time(time)
        self.push.sent.clear()
        self.overpass.failure = None
        self.nominatim.is_failing = False
        self._load_map()
        await self.save()

    async def notify_apps(self) -> None:
        """Make every running app sync, which is how it learns the clock's time."""
        async with self.context.session_factory.begin() as session:
            await notify_changed(session, await session.scalars(select(SyncSet.id)), Topic)

    def _load_map(self) -> None:
        if self.map_settings.osm_file:
            self.overpass.load_file(self.map_settings.osm_file)
        else:
            self.overpass.replace_elements(generate_existing_venues())
        for element in self.state.added_elements.values():
            self.overpass.put_element(element)

    def _start_worker(self) -> None:
        async def run_after_delay() -> None:
            await asyncio.sleep(WORKER_START_DELAY_SECONDS)
            await run_worker(self.context)

        self._worker_task = asyncio.create_task(run_after_delay())
