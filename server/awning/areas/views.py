"""Reads a sync set's areas as the app shows them."""

from datetime import datetime, timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.areas.schemas import AreaView
from awning.config import Settings
from awning.openings.models import Opening, OpeningState, PlaceFlag
from awning.places.models import Category
from awning.watch.status import get_watch_statuses

RECENT_PERIOD = timedelta(days=7)


async def get_area_views(
    session: AsyncSession, settings: Settings, sync_set_id: str, now: datetime
) -> list[AreaView]:
    """Return the undeleted areas, oldest first."""
    query = select(Area).filter_by(sync_set_id=sync_set_id, deleted_at=None)
    areas = (await session.scalars(query.order_by(Area.created_at, Area.id))).all()
    statuses = await get_watch_statuses(session, settings, [area.id for area in areas], now)
    opening_counts = await count_recent_openings(session, sync_set_id, now)
    return [
        AreaView(
            id=area.id,
            name=area.name,
            lat=area.lat,
            lon=area.lon,
            radius_m=area.radius_m,
            categories=[Category(category) for category in area.categories],
            created_at=area.created_at,
            updated_at=area.updated_at,
            paused=area.paused,
            watch_status=statuses[area.id],
            recent_opening_count=opening_counts.get(area.id, 0),
        )
        for area in areas
    ]


async def count_recent_openings(
    session: AsyncSession, sync_set_id: str, now: datetime
) -> dict[str, int]:
    is_hidden = exists().where(
        PlaceFlag.sync_set_id == sync_set_id,
        PlaceFlag.event_id == Opening.event_id,
        PlaceFlag.hidden,
    )
    query = (
        select(Opening.area_id, func.count())
        .where(
            Opening.sync_set_id == sync_set_id,
            Opening.debut_at >= now - RECENT_PERIOD,
            Opening.state != OpeningState.WITHDRAWN,
            ~is_hidden,
        )
        .group_by(Opening.area_id)
    )
    return dict((await session.execute(query)).all())
