"""Brings the openings of place events up to date, and enqueues their alerts."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime, time
from functools import cache
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import Insert
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.models import AlertKind
from awning.alerts.outbox import AlertRequest, enqueue_alerts
from awning.bulk import build_recordset, build_unnested_insert, is_any_of
from awning.live.notifications import notify_changed
from awning.live.schemas import Topic
from awning.openings.matching import AreaMatch, WatchWindow, match_areas
from awning.openings.models import Opening, OpeningState
from awning.places.models import Place, PlaceEvent
from awning.places.states import is_preopening, is_present
from awning.sync_sets.models import SyncSet

ALERT_KINDS = {OpeningState.PREOPENING: AlertKind.HEADS_UP, OpeningState.OPEN: AlertKind.OPEN}


@dataclass(frozen=True)
class Publication:
    """An event whose existing openings are to follow the current state of its place."""

    event: PlaceEvent
    place: Place
    # The areas that get an opening if they have none. None matches no further area.
    window: WatchWindow | None = None
    # False when the place opens, which concerns only the time zones where it is open.
    matches_preopening: bool = True
    sends_alerts: bool = True
    is_digest_only: bool = False
    # True when the calendar, not an edit, opened the place.
    is_date_transition: bool = False


@dataclass(slots=True)
class SetOpening:
    """What the openings of one event in one sync set have in common."""

    state: OpeningState
    debut_at: datetime
    previous_state: OpeningState | None = None


# Keyed by event id and sync set id.
SetOpenings = dict[tuple[int, str], SetOpening]
# Keyed by the event id, state and debut time that their openings share.
MatchGroups = dict[tuple[int, OpeningState, datetime], list[AreaMatch]]


def get_opening_state(
    publication: Publication, previous_state: OpeningState | None, time_zone: str, now: datetime
) -> OpeningState:
    place = publication.place
    if publication.event.cancelled_at or place.suppressed_at:
        return OpeningState.WITHDRAWN
    was_open = previous_state is OpeningState.OPEN
    if not is_present(place):
        return OpeningState.OPEN if was_open else OpeningState.WITHDRAWN
    if not is_preopening(place, now, ZoneInfo(time_zone)):
        return OpeningState.OPEN
    # Only an edit of the place postpones an opening. A change of time zone does not.
    is_postponed = place.is_opening_pending and not publication.is_date_transition
    return OpeningState.OPEN if was_open and not is_postponed else OpeningState.PREOPENING


def is_newly_due(publication: Publication, match: AreaMatch) -> bool:
    """Return whether the local opening date began during the area's watch, since the last check."""
    place = publication.place
    if place.opens_on is None:
        return False
    midnight = datetime.combine(place.opens_on, time.min, ZoneInfo(match.time_zone))
    return max(match.watched_since, place.opening_checked_at or match.watched_since) < midnight


async def publish_events(
    session: AsyncSession, publications: Collection[Publication], now: datetime
) -> None:
    """Write openings and alerts for `publications`, with a fixed number of statements."""
    if not publications:
        return
    await session.flush()
    by_event_id = {publication.event.id: publication for publication in publications}
    unchanged, changed = await update_openings(session, by_event_id, now)
    created = await insert_openings(session, by_event_id, unchanged, changed, now)

    requests = [
        AlertRequest(
            sync_set_id,
            event_id,
            ALERT_KINDS[opening.state],
            is_digest_only=by_event_id[event_id].is_digest_only,
            is_silent=by_event_id[event_id].is_date_transition,
        )
        for (event_id, sync_set_id), opening in (changed | created).items()
        if opening.state in ALERT_KINDS
        and opening.previous_state is not OpeningState.OPEN
        and by_event_id[event_id].sends_alerts
    ]
    await enqueue_alerts(session, requests, now)

    # An edit changes the card even where it leaves the state as it was.
    edited_keys = [key for key in unchanged if not by_event_id[key[0]].is_date_transition]
    sync_set_ids = {sync_set_id for _, sync_set_id in (*changed, *created, *edited_keys)}
    await notify_changed(session, sync_set_ids, [Topic.FEED, Topic.STATE])


async def update_openings(
    session: AsyncSession, publications: Mapping[int, Publication], now: datetime
) -> tuple[SetOpenings, SetOpenings]:
    """Update the existing openings. Return the unchanged ones and the changed ones."""
    stored_rows = await session.execute(
        select(
            Opening.event_id, Opening.sync_set_id, Opening.state, Opening.debut_at, SyncSet.timezone
        )
        .join(SyncSet, SyncSet.id == Opening.sync_set_id)
        .where(is_any_of(Opening.event_id, publications))
    )
    unchanged: SetOpenings = {}
    changed: SetOpenings = {}
    for event_id, sync_set_id, previous_state, debut_at, time_zone in stored_rows:
        state = get_opening_state(publications[event_id], previous_state, time_zone, now)
        key = (event_id, sync_set_id)
        if state is previous_state:
            unchanged[key] = SetOpening(state, debut_at, previous_state)
        else:
            is_open = state is OpeningState.OPEN
            changed[key] = SetOpening(state, now if is_open else debut_at, previous_state)
    if changed:
        rows = [
            {
                "event_id": event_id,
                "sync_set_id": sync_set_id,
                "state": opening.state,
                "debut_at": opening.debut_at,
            }
            for (event_id, sync_set_id), opening in changed.items()
        ]
        change = build_recordset(Opening, rows)
        await session.execute(
            update(Opening)
            .where(Opening.event_id == change.c.event_id)
            .where(Opening.sync_set_id == change.c.sync_set_id)
            .values(state=change.c.state, debut_at=change.c.debut_at)
            .execution_options(synchronize_session=False)
        )
    return unchanged, changed


async def insert_openings(
    session: AsyncSession,
    publications: Mapping[int, Publication],
    unchanged: SetOpenings,
    changed: SetOpenings,
    now: datetime,
) -> SetOpenings:
    """Insert an opening for each matching area, except in sync sets that are up to date."""
    windows = {
        event_id: publication.window
        for event_id, publication in publications.items()
        if publication.window is not None
    }

    @cache
    def get_initial_state(event_id: int, time_zone: str) -> OpeningState:
        return get_opening_state(publications[event_id], None, time_zone, now)

    created: SetOpenings = {}
    groups: MatchGroups = defaultdict(list)
    for match in await match_areas(session, windows):
        publication = publications[match.event_id]
        key = (match.event_id, match.sync_set_id)
        state = get_initial_state(match.event_id, match.time_zone)
        if (
            key in unchanged
            or state is OpeningState.WITHDRAWN
            or (state is OpeningState.PREOPENING and not publication.matches_preopening)
            or (publication.is_date_transition and not is_newly_due(publication, match))
        ):
            continue
        opening = created[key] = changed.get(key) or SetOpening(state, now)
        groups[match.event_id, opening.state, opening.debut_at].append(match)
    if groups:
        await session.execute(build_opening_insert(groups).on_conflict_do_nothing())
    return created


def build_opening_insert(groups: MatchGroups) -> Insert:
    rows = [
        {
            "event_id": event_id,
            "state": state,
            "debut_at": debut_at,
            "area_id": [match.area_id for match in matches],
            "sync_set_id": [match.sync_set_id for match in matches],
            "distance_m": [match.distance_m for match in matches],
        }
        for (event_id, state, debut_at), matches in groups.items()
    ]
    return build_unnested_insert(Opening, rows, ["area_id", "sync_set_id", "distance_m"])
