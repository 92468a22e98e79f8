"""A sync set's Hide and Report choices."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.errors import ApiError, ErrorCode
from awning.openings.models import Opening, PlaceFlag, ReportReason
from awning.openings.schemas import PlaceFlagView
from awning.places.models import Place, PlaceEvent
from awning.upsert import upsert_instances

_IS_SAME_EVENT = and_(
    Opening.sync_set_id == PlaceFlag.sync_set_id, Opening.event_id == PlaceFlag.event_id
)


def build_place_not_found_error(event_id: int) -> ApiError:
    message = f"The sync set has no opening with eventId={event_id}"
    return ApiError(404, ErrorCode.PLACE_NOT_FOUND, message)


class FlagEditor:
    """Applies a batch of writes in memory, so that the query count does not depend on its size."""

    def __init__(self, flags: Collection[PlaceFlag]) -> None:
        self._flags = {flag.event_id: flag for flag in flags}

    def set_hidden(self, event_id: int, hidden: bool, updated_at: datetime) -> None:
        flag = self._get_flag(event_id)
        if flag.hidden_updated_at is None or updated_at >= flag.hidden_updated_at:
            flag.hidden = hidden
            flag.hidden_updated_at = updated_at

    def report_place(
        self, event_id: int, reason: ReportReason, note: str, updated_at: datetime
    ) -> None:
        flag = self._get_flag(event_id)
        if flag.reported_at is None or updated_at >= flag.reported_at:
            flag.report_reason = reason
            flag.report_note = note or None
            flag.reported_at = updated_at

    async def save(self, session: AsyncSession) -> None:
        await upsert_instances(session, list(self._flags.values()))

    def _get_flag(self, event_id: int) -> PlaceFlag:
        if event_id not in self._flags:
            raise build_place_not_found_error(event_id)
        return self._flags[event_id]


async def load_flag_editor(
    session: AsyncSession, sync_set_id: str, event_ids: Collection[int]
) -> FlagEditor:
    """Load a flag, blank if none is stored, for each of `event_ids` that has an opening."""
    query = (
        select(
            Opening.sync_set_id,
            Opening.event_id,
            func.coalesce(PlaceFlag.hidden, False).label("hidden"),
            PlaceFlag.hidden_updated_at,
            PlaceFlag.report_reason,
            PlaceFlag.report_note,
            PlaceFlag.reported_at,
        )
        .outerjoin(PlaceFlag, _IS_SAME_EVENT)
        .where(Opening.sync_set_id == sync_set_id, Opening.event_id.in_(event_ids))
        # Retention must not delete an event between this query and the insert of its flag.
        .with_for_update(read=True, key_share=True, of=Opening)
    )
    return FlagEditor([PlaceFlag(**row) for row in (await session.execute(query)).mappings()])


async def get_place_flag_views(session: AsyncSession, sync_set_id: str) -> list[PlaceFlagView]:
    """Return the hidden or reported places that the sync set still has an opening for."""
    is_reported = PlaceFlag.reported_at.is_not(None)
    query = (
        select(
            PlaceFlag.event_id,
            Place.name,
            Place.category,
            PlaceFlag.hidden,
            is_reported.label("reported"),
        )
        .join(PlaceEvent, PlaceEvent.id == PlaceFlag.event_id)
        .join(Place, Place.id == PlaceEvent.place_id)
        .where(
            PlaceFlag.sync_set_id == sync_set_id,
            or_(PlaceFlag.hidden, is_reported),
            exists().where(_IS_SAME_EVENT),
        )
        .order_by(PlaceFlag.event_id.desc())
    )
    return [PlaceFlagView.model_validate(row) for row in await session.execute(query)]
