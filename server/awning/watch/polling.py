"""The watch job."""

from datetime import datetime

import structlog
from prometheus_client import Counter

from awning.context import Context
from awning.live.notifications import notify_changed
from awning.live.schemas import Topic
from awning.places.locking import lock_places
from awning.watch.cells import (
    get_paid_cell_ids,
    get_watching_set_ids,
    load_due_cells,
    reconcile_cells,
)
from awning.watch.ingestion import apply_response, get_lookup_ids
from awning.watch.overpass import OverpassError, OverpassTimeoutError, fetch_elements
from awning.watch.planning import Fetch, FetchKind, plan_fetches
from awning.watch.queries import build_query
from awning.watch.settings import get_daily_request_budget, get_poll_interval
from awning.watch.throttling import (
    clear_backoff,
    defer_cells,
    get_backoff,
    record_failure,
    record_timeout,
    spend_budget,
)

logger = structlog.get_logger()
fetch_counter = Counter(
    "awning_overpass_fetches", "Planned Overpass requests, by what became of them.", ["outcome"]
)


async def poll_overpass(context: Context) -> None:
    """Fetch the cells that are due, one request at a time, until the first failure."""
    settings = context.settings
    started_at = context.services.clock.now()
    async with context.session_factory.begin() as session:
        await lock_places(session)
        await reconcile_cells(session, started_at)
        backoff = await get_backoff(session, settings)
        if backoff and backoff.retry_at > started_at:
            return
        cells = await load_due_cells(session, get_poll_interval(settings), started_at)
        paid_cell_ids = set()
        # Without a budget every due cell is served, so the plans of its areas do not matter.
        if cells and get_daily_request_budget(settings):
            paid_cell_ids = await get_paid_cell_ids(session, [cell.id for cell in cells])

    for fetch in plan_fetches(cells, paid_cell_ids, started_at):
        try:
            await run_fetch(context, fetch, started_at, follows_failure=backoff is not None)
        except Exception as error:
            # Any failure backs off. A response that cannot be stored would otherwise be
            # requested again on every run.
            await handle_failure(context, fetch, error)
            if not isinstance(error, OverpassError):
                raise
            logger.warning("overpass_fetch_failed", kind=fetch.kind.name, reason=str(error))
            return


async def run_fetch(
    context: Context, fetch: Fetch, poll_started_at: datetime, *, follows_failure: bool
) -> None:
    clock = context.services.clock
    budget = get_daily_request_budget(context.settings)
    async with context.session_factory.begin() as session:
        if budget and not await spend_budget(session, budget, fetch, clock.now()):
            fetch_counter.labels("over_budget").inc()
            return
        lookup_ids = await get_lookup_ids(session, fetch.cell_ids, clock.now())

    response = await fetch_elements(context, build_query(fetch.regions, lookup_ids))

    async with context.session_factory.begin() as session:
        await apply_response(
            session, fetch, lookup_ids, response, poll_started_at=poll_started_at, now=clock.now()
        )
        if follows_failure:
            await clear_backoff(session)
        if follows_failure or fetch.kind is FetchKind.BASELINE:
            # The areas' watch status is no longer delayed or pending.
            sync_set_ids = await get_watching_set_ids(session, fetch.cell_ids)
            await notify_changed(session, sync_set_ids, [Topic.STATE])
    fetch_counter.labels("applied").inc()


async def handle_failure(context: Context, fetch: Fetch, error: Exception) -> None:
    fetch_counter.labels("failed").inc()
    now = context.services.clock.now()
    async with context.session_factory.begin() as session:
        await lock_places(session)
        await record_failure(session, context.settings, now)
        if isinstance(error, OverpassError) and not isinstance(error, OverpassTimeoutError):
            await defer_cells(session, fetch, now)
        else:
            # Splitting also confines a response that cannot be stored to the cell that causes it.
            await record_timeout(session, fetch, now)
