"""Applies one Overpass response. Places, openings, alerts and cursors commit together."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from awning.bulk import is_any_of
from awning.openings.models import Opening
from awning.openings.publishing import publish_events
from awning.openings.relocation import update_distances
from awning.places.changes import CellHistory, PlaceChange
from awning.places.dates import get_local_date
from awning.places.detection import detect_events
from awning.places.locking import lock_places
from awning.places.models import Place, PlaceEvent
from awning.places.states import build_is_listed
from awning.places.storage import store_elements
from awning.watch.cells import get_request_times
from awning.watch.models import Cell
from awning.watch.overpass import OverpassError, OverpassResponse
from awning.watch.planning import Fetch, FetchKind
from awning.watch.watermarks import get_creation_windows, record_watermarks

IMMINENT_OPENING_PERIOD = timedelta(days=2)


async def get_lookup_ids(
    session: AsyncSession, cell_ids: Collection[int], now: datetime
) -> Sequence[str]:
    """Return the places to ask for by id, because `newer:` would not report their deletion.

    These are the pre-opening places that were announced or are about to be.
    """
    place_ids = await session.scalars(
        select(Place.id).where(
            Place.is_opening_pending,
            is_any_of(Place.cell_id, cell_ids),
            build_is_listed(),
            or_(
                exists().where(PlaceEvent.place_id == Place.id),
                Place.opens_on <= get_local_date(now + IMMINENT_OPENING_PERIOD, UTC),
            ),
        )
    )
    return place_ids.all()


async def apply_response(
    session: AsyncSession,
    fetch: Fetch,
    lookup_ids: Collection[str],
    response: OverpassResponse,
    *,
    poll_started_at: datetime,
    now: datetime,
) -> None:
    """Raise `OverpassError` if the response is older than what the cells already hold.

    The baselines and id watermarks of one poll all carry `poll_started_at`, so an area that spans
    several regions has one baseline time.
    """
    await lock_places(session)
    cells = await load_cell_histories(session, fetch, poll_started_at)
    newest_cursor = max(cell.cursor or response.base_time for cell in cells.values())
    if response.base_time < newest_cursor:
        raise OverpassError(
            f"timestamp_osm_base {response.base_time} is older than the cursor {newest_cursor}"
        )

    expected_ids = await get_expected_ids(session, fetch, lookup_ids)
    absent_ids = expected_ids - response.elements.keys() - response.malformed_ids
    changes = await store_elements(session, response.elements, absent_ids, cells, now)
    unseen_elements = [
        response.elements[change.place.id] for change in changes if change.previous is None
    ]
    creation_windows = await get_creation_windows(session, unseen_elements)
    publications = await detect_events(session, changes, creation_windows, now)
    await publish_events(session, publications, now)
    # An edit or a redraw may have moved the place of an earlier event.
    if event_ids := [item.event.id for item in publications if item.event.detected_at < now]:
        await update_distances(session, is_any_of(Opening.event_id, event_ids))
    await record_watermarks(session, response.elements.values(), poll_started_at)
    await advance_cells(session, fetch, changes, response.base_time, poll_started_at)


async def load_cell_histories(
    session: AsyncSession, fetch: Fetch, poll_started_at: datetime
) -> dict[int, CellHistory]:
    is_baseline = fetch.kind is FetchKind.BASELINE
    request_times = await get_request_times(session, fetch.cell_ids) if is_baseline else {}
    rows = await session.execute(
        select(Cell.id, Cell.cursor, Cell.baselined_at).where(is_any_of(Cell.id, fetch.cell_ids))
    )
    return {
        cell_id: CellHistory(
            cursor, baselined_at or poll_started_at, request_times.get(cell_id, poll_started_at)
        )
        for cell_id, cursor, baselined_at in rows
    }


async def get_expected_ids(
    session: AsyncSession, fetch: Fetch, lookup_ids: Collection[str]
) -> set[str]:
    """Return the places that the response contains unless they were deleted."""
    query = select(Place.id).where(
        is_any_of(Place.cell_id, fetch.cell_ids), Place.deleted_at.is_(None)
    )
    if fetch.kind is FetchKind.INCREMENTAL:
        if not lookup_ids:
            return set()
        query = query.where(is_any_of(Place.id, lookup_ids))
    return set(await session.scalars(query))


async def advance_cells(
    session: AsyncSession,
    fetch: Fetch,
    changes: Sequence[PlaceChange],
    cursor: datetime,
    checked_at: datetime,
) -> None:
    values = {"cursor": cursor, "checked_at": checked_at, "timeout_count": 0, "retry_at": None}
    changed_cell_ids = {change.place.cell_id for change in changes}
    if fetch.kind is not FetchKind.INCREMENTAL:
        values["refreshed_at"] = checked_at
        changed_cell_ids |= fetch.cell_ids
    if fetch.kind is FetchKind.BASELINE:
        values["baselined_at"] = checked_at
    statement = update(Cell).execution_options(synchronize_session=False)
    await session.execute(statement.where(is_any_of(Cell.id, fetch.cell_ids)).values(values))
    if changed_cell_ids:
        await session.execute(
            statement.where(is_any_of(Cell.id, changed_cell_ids)).values(revision=Cell.revision + 1)
        )
