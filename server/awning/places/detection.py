"""Decides which changes are openings. docs/detection.md has the rules as a table."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.bulk import is_any_of
from awning.openings.matching import WatchWindow
from awning.openings.publishing import Publication
from awning.places.changes import (
    PlaceChange,
    PlaceSnapshot,
    get_edit_window,
    get_unseen_window,
    is_new_business,
)
from awning.places.dates import EARLIEST_TIME_ZONE
from awning.places.duplicates import find_duplicates
from awning.places.models import Place, PlaceEvent
from awning.places.names import do_names_match, get_first_value
from awning.places.states import is_preopening, is_present


async def load_current_events(
    session: AsyncSession, place_ids: Collection[str]
) -> dict[str, PlaceEvent]:
    """Map place ids to the event of their present business. A place has one at most."""
    query = select(PlaceEvent).where(
        is_any_of(PlaceEvent.place_id, place_ids), PlaceEvent.cancelled_at.is_(None)
    )
    return {event.place_id: event for event in await session.scalars(query)}


async def detect_events(
    session: AsyncSession,
    changes: Sequence[PlaceChange],
    creation_windows: Mapping[str, WatchWindow],
    now: datetime,
) -> list[Publication]:
    """Create, move and cancel place events. Return those whose openings need an update."""
    if not changes:
        return []
    duplicates = await find_duplicates(session, [change.place for change in changes], now)
    place_ids = {change.place.id for change in changes}
    place_ids |= {place.id for places in duplicates.values() for place in places}
    detector = EventDetector(
        now=now,
        events=await load_current_events(session, place_ids),
        duplicates=duplicates,
        creation_windows=creation_windows,
    )
    detector.apply_changes(changes)
    publications = list(detector.publications.values())
    session.add_all(publication.event for publication in publications)
    return publications


@dataclass
class EventDetector:
    """Applies the changes of one response, in order, without I/O."""

    now: datetime
    events: dict[str, PlaceEvent]
    duplicates: Mapping[str, list[Place]]
    creation_windows: Mapping[str, WatchWindow]
    # Arrivals that come later in the response. They are not yet anyone's duplicate.
    unvisited_ids: set[str] = field(default_factory=set)
    publications: dict[PlaceEvent, Publication] = field(default_factory=dict)

    def apply_changes(self, changes: Sequence[PlaceChange]) -> None:
        self.unvisited_ids = {change.place.id for change in changes if self.is_arrival(change)}
        # Removals go last, so that an element that replaces a removed one takes its event first.
        for change in sorted(changes, key=lambda change: not is_present(change.place)):
            self.apply_change(change)

    def apply_change(self, change: PlaceChange) -> None:
        place, previous = change.place, change.previous
        self.unvisited_ids.discard(place.id)
        if not is_present(place):
            self.apply_removal(change)
        elif previous is None:
            self.apply_unseen(change)
        elif is_new_business(place, previous):
            self.apply_new_business(change, previous)
        else:
            if self.is_newly_named(place, previous) and self.is_known_business(place):
                self.cancel_event(place)
            self.apply_edit(change)

    def apply_edit(self, change: PlaceChange) -> None:
        self.adopt_from_duplicate(change.place)
        self.update_business(change.place, change)

    def apply_unseen(self, change: PlaceChange) -> None:
        place = change.place
        if self.get_duplicates(place):
            self.apply_edit(change)
            return
        self.update_pending_state(place)
        window = get_unseen_window(change, self.creation_windows.get(place.id), self.now)
        if window is not None:
            self.publish(Publication(self.create_event(place), place, window))

    def apply_new_business(self, change: PlaceChange, previous: PlaceSnapshot) -> None:
        place = change.place
        is_known = self.is_known_business(place)
        self.cancel_event(place)
        place.last_name = get_first_value(place.tags, "name")
        if is_known:
            self.apply_edit(change)
            return
        self.update_pending_state(place)
        if change.cell.is_baseline:
            return
        # An edit that only changes the name is often a correction, so it sends no push.
        is_rename = (
            previous.was_present and not previous.was_preopening and not place.is_opening_pending
        )
        event = self.create_event(place, former_name=previous.business_name)
        self.publish(Publication(event, place, get_edit_window(change), is_digest_only=is_rename))

    def apply_removal(self, change: PlaceChange) -> None:
        place = change.place
        successors = (
            duplicate
            for duplicate in self.get_duplicates(place)
            if is_present(duplicate) and not self.is_tracked(duplicate)
        )
        if self.is_tracked(place) and (successor := next(successors, None)):
            self.transfer_business(place, successor)
            self.update_business(successor, change)
        elif event := self.events.get(place.id):
            self.publish(Publication(event, place))

    def update_business(self, place: Place, change: PlaceChange) -> None:
        """Follow an edit that left the same business in place: it may have opened or moved."""
        event = self.events.get(place.id)
        is_postponed = event and place.opens_on and is_preopening(place, self.now)
        was_pending = place.is_opening_pending
        if was_pending or is_postponed:
            self.update_pending_state(place)
        has_opened = was_pending and not is_preopening(place, self.now, EARLIEST_TIME_ZONE)
        is_baseline = change.cell.is_baseline
        if has_opened and not is_baseline:
            event = event or self.create_event(place)
            self.publish(
                Publication(event, place, get_edit_window(change), matches_preopening=False)
            )
        elif event:
            self.publish(Publication(event, place, sends_alerts=not is_baseline))

    def is_arrival(self, change: PlaceChange) -> bool:
        place, previous = change.place, change.previous
        return (
            previous is None
            or is_new_business(place, previous)
            or self.is_newly_named(place, previous)
        )

    def is_newly_named(self, place: Place, previous: PlaceSnapshot) -> bool:
        """Return whether a tracked place got its first name, or a pre-opening one another name."""
        if not place.name or not self.is_tracked(place):
            return False
        if place.is_opening_pending:
            return not do_names_match(place.name, previous.name)
        return previous.name is None

    def is_known_business(self, place: Place) -> bool:
        """Return whether the place has the name of a duplicate, or again its former name."""
        event = self.events.get(place.id)
        former_name = event.former_name if event else None
        return do_names_match(place.name, former_name) or bool(self.get_duplicates(place))

    def adopt_from_duplicate(self, place: Place) -> None:
        """Take over from a duplicate that is gone, or that still awaits an opening shown here."""
        if self.is_tracked(place):
            return
        is_open = not is_preopening(place, self.now)
        for duplicate in self.get_duplicates(place):
            is_outdated = not is_present(duplicate) or (duplicate.is_opening_pending and is_open)
            if self.is_tracked(duplicate) and is_outdated:
                self.transfer_business(duplicate, place)
                return

    def transfer_business(self, source: Place, target: Place) -> None:
        target.is_opening_pending, source.is_opening_pending = source.is_opening_pending, False
        target.first_seen_at = min(source.first_seen_at, target.first_seen_at)
        target.suppressed_at = target.suppressed_at or source.suppressed_at
        if event := self.events.pop(source.id, None):
            event.place_id = target.id
            self.events[target.id] = event

    def get_duplicates(self, place: Place) -> list[Place]:
        return [other for other in self.duplicates[place.id] if other.id not in self.unvisited_ids]

    def is_tracked(self, place: Place) -> bool:
        return place.is_opening_pending or place.id in self.events

    def update_pending_state(self, place: Place) -> None:
        place.is_opening_pending = is_preopening(place, self.now)
        place.opening_checked_at = self.now

    def create_event(self, place: Place, former_name: str | None = None) -> PlaceEvent:
        event = PlaceEvent(place_id=place.id, former_name=former_name, detected_at=self.now)
        self.events[place.id] = event
        return event

    def cancel_event(self, place: Place) -> None:
        place.is_opening_pending = False
        if event := self.events.pop(place.id, None):
            event.cancelled_at = self.now
            self.publish(Publication(event, place))

    def publish(self, publication: Publication) -> None:
        """Replace an earlier publication of the event, but keep the areas that it was to match."""
        earlier = self.publications.get(publication.event)
        if earlier and earlier.window:
            publication = replace(earlier, place=publication.place)
        self.publications[publication.event] = publication
