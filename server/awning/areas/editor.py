"""Creates, updates and deletes areas. The last write wins, and a delete is a write."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import and_, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.areas.schemas import AreaFields
from awning.config import Settings
from awning.errors import ApiError, ErrorCode
from awning.openings.models import Opening
from awning.plans.service import apply_area_limit
from awning.rate_limits.limits import build_area_move_limit, build_new_area_limit
from awning.rate_limits.service import Usage, get_usage, record_usage
from awning.upsert import upsert_instances
from awning.watch.coverage import update_coverage

MAX_AREA_COUNT = 50


class AreaEditor:
    """Applies a batch of writes in memory, so that the query count does not depend on its size.

    The caller holds the sync set's row lock, and calls `save` after the last write.
    """

    def __init__(
        self, sync_set_id: str, areas: Collection[Area], creation_usage: Usage, move_usage: Usage
    ) -> None:
        self._sync_set_id = sync_set_id
        self._areas = {area.id: area for area in areas if area.sync_set_id == sync_set_id}
        self._foreign_ids = {area.id for area in areas} - self._areas.keys()
        self._initial_active_count = sum(
            area.deleted_at is None and not area.paused for area in self._areas.values()
        )
        self._creation_usage = creation_usage
        self._creation_count = 0
        self._move_usage = move_usage
        self._move_count = 0
        self._changed_ids: set[str] = set()
        self._deleted_ids: set[str] = set()

    @property
    def changes_feed(self) -> bool:
        return bool(self._move_count or self._deleted_ids)

    def create_area(self, area_id: str, fields: AreaFields, updated_at: datetime) -> None:
        if area_id in self._areas:
            self.update_area(area_id, fields, updated_at)
            return
        if area_id in self._foreign_ids:
            raise ApiError(422, ErrorCode.INVALID_REQUEST, f"areaId={area_id} is not available")
        self._check_area_count(area_id)
        if self._creation_count >= self._creation_usage.remaining_count:
            raise self._creation_usage.build_error()
        self._creation_count += 1
        area = Area(id=area_id, sync_set_id=self._sync_set_id, created_at=updated_at, paused=False)
        self._areas[area_id] = area
        self._assign_fields(area, fields, updated_at)

    def update_area(self, area_id: str, fields: AreaFields, updated_at: datetime) -> None:
        area = self._areas.get(area_id)
        if area is None:
            message = f"The sync set has no area with areaId={area_id}"
            raise ApiError(404, ErrorCode.AREA_NOT_FOUND, message)
        if updated_at < area.updated_at:
            return
        if area.deleted_at is not None:
            self._check_area_count(area_id)
        elif self._is_paused(area):
            message = f"The area with areaId={area_id} is paused and can only be deleted"
            raise ApiError(422, ErrorCode.AREA_PAUSED, message)
        if (area.lat, area.lon, area.radius_m) != (fields.lat, fields.lon, fields.radius_m):
            if self._move_count >= self._move_usage.remaining_count:
                raise self._move_usage.build_error()
            self._move_count += 1
        self._assign_fields(area, fields, updated_at)

    def delete_area(self, area_id: str, updated_at: datetime, now: datetime) -> None:
        area = self._areas.get(area_id)
        if area is None or updated_at < area.updated_at:
            return
        area.updated_at = updated_at
        area.deleted_at = area.deleted_at or now
        self._changed_ids.add(area_id)
        self._deleted_ids.add(area_id)

    async def save(self, session: AsyncSession, now: datetime) -> None:
        if not self._changed_ids:
            return
        await upsert_instances(session, [self._areas[area_id] for area_id in self._changed_ids])
        if self._deleted_ids:
            await session.execute(delete(Opening).where(Opening.area_id.in_(self._deleted_ids)))
        if self._creation_count:
            await record_usage(session, self._creation_usage.limit, now, self._creation_count)
        if self._move_count:
            await record_usage(session, self._move_usage.limit, now, self._move_count)
        await apply_area_limit(session, [self._sync_set_id], now)
        await update_coverage(session, self._changed_ids, now)

    def _is_paused(self, area: Area) -> bool:
        """A delete earlier in the batch resumes the oldest paused area, before `save` stores it."""
        older_count = sum(
            other.deleted_at is None and (other.created_at, other.id) < (area.created_at, area.id)
            for other in self._areas.values()
        )
        return area.paused and older_count >= self._initial_active_count

    def _check_area_count(self, area_id: str) -> None:
        if sum(area.deleted_at is None for area in self._areas.values()) >= MAX_AREA_COUNT:
            message = f"areaId={area_id} exceeds the limit of {MAX_AREA_COUNT} areas per sync set"
            raise ApiError(422, ErrorCode.AREA_LIMIT_REACHED, message)

    def _assign_fields(self, area: Area, fields: AreaFields, updated_at: datetime) -> None:
        area.name = fields.name
        area.lat = fields.lat
        area.lon = fields.lon
        area.radius_m = fields.radius_m
        area.categories = [category.value for category in dict.fromkeys(fields.categories)]
        area.updated_at = updated_at
        area.deleted_at = None
        self._changed_ids.add(area.id)


async def load_area_editor(
    session: AsyncSession,
    settings: Settings,
    sync_set_id: str,
    area_ids: Collection[str],
    now: datetime,
) -> AreaEditor:
    """Load the sync set's undeleted areas and every area in `area_ids`, whoever owns it."""
    is_undeleted = and_(Area.sync_set_id == sync_set_id, Area.deleted_at.is_(None))
    query = select(Area.__table__).where(or_(is_undeleted, Area.id.in_(area_ids)))
    areas = [Area(**row) for row in (await session.execute(query)).mappings()]
    creation_usage = await get_usage(session, build_new_area_limit(settings, sync_set_id), now)
    move_usage = await get_usage(session, build_area_move_limit(settings, sync_set_id), now)
    return AreaEditor(sync_set_id, areas, creation_usage, move_usage)
