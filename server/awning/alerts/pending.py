"""Loads pending alerts together with the current state of what they announce."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime
from typing import Any, NamedTuple

from sqlalchemy import and_, false, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.models import Alert, AlertKind, DeliveryMode
from awning.areas.models import Area
from awning.bulk import is_any_of
from awning.openings.models import Opening, OpeningState, PlaceFlag
from awning.places.models import Category, DatePrecision, Place, PlaceEvent


class PendingAlert(NamedTuple):
    """`state`, `area_name` and `distance_m` come from the nearest active area.

    `state` is None if every area that contains the place is paused or deleted.
    """

    sync_set_id: str
    event_id: int
    kind: AlertKind
    mode: DeliveryMode
    due_at: datetime | None
    is_silent: bool
    is_hidden: bool
    state: OpeningState | None
    area_name: str
    distance_m: int
    name: str | None
    former_name: str | None
    category: Category
    address_text: str | None
    opening_date: date | None
    opening_date_precision: DatePrecision | None

    @property
    def key(self) -> dict[str, Any]:
        return {"sync_set_id": self.sync_set_id, "event_id": self.event_id, "kind": self.kind}


async def load_pending_alerts(
    session: AsyncSession, sync_set_ids: Collection[str]
) -> dict[str, list[PendingAlert]]:
    """Return each sync set's pending alerts, newest first."""
    nearest_opening = (
        select(Opening.state, Area.name, Opening.distance_m)
        .join(Area)
        .where(Area.sync_set_id == Alert.sync_set_id, Opening.event_id == Alert.event_id)
        .where(Area.deleted_at.is_(None), ~Area.paused)
        .order_by(Opening.distance_m, Area.id)
        .limit(1)
        .lateral()
    )
    is_flag_of_alert = and_(
        PlaceFlag.sync_set_id == Alert.sync_set_id, PlaceFlag.event_id == Alert.event_id
    )
    rows = await session.execute(
        select(
            Alert.sync_set_id,
            Alert.event_id,
            Alert.kind,
            Alert.mode,
            Alert.due_at,
            Alert.is_silent,
            func.coalesce(PlaceFlag.hidden, false()),
            nearest_opening.c.state,
            func.coalesce(nearest_opening.c.name, ""),
            func.coalesce(nearest_opening.c.distance_m, 0),
            Place.name,
            PlaceEvent.former_name,
            Place.category,
            Place.address_text,
            Place.opening_date,
            Place.opening_date_precision,
        )
        .select_from(Alert)
        .join(PlaceEvent, PlaceEvent.id == Alert.event_id)
        .join(Place, Place.id == PlaceEvent.place_id)
        .outerjoin(PlaceFlag, is_flag_of_alert)
        .outerjoin(nearest_opening, true())
        .where(is_any_of(Alert.sync_set_id, sync_set_ids), Alert.push_id.is_(None))
        .order_by(Alert.created_at.desc(), Alert.event_id.desc())
    )
    alerts = defaultdict(list)
    for alert in map(PendingAlert._make, rows.all()):
        alerts[alert.sync_set_id].append(alert)
    return alerts
