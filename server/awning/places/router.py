from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Path, Query
from sqlalchemy import select

from awning.areas.models import Area
from awning.dependencies import RequestTime, Transaction
from awning.errors import ApiError, ErrorCode
from awning.places.dates import get_local_date
from awning.places.models import Category
from awning.places.overview import get_area_places
from awning.places.schemas import AreaPlacesPage
from awning.schemas import NanoId
from awning.sync_sets.authentication import CurrentDevice
from awning.sync_sets.models import SyncSet

router = APIRouter(tags=["places"])


@router.get("/areas/{areaId}/places")
async def list_area_places(
    session: Transaction,
    device: CurrentDevice,
    now: RequestTime,
    area_id: Annotated[NanoId, Path(alias="areaId")],
    category: Category | None = None,
    search_text: Annotated[str, Query(alias="q", max_length=200)] = "",
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> AreaPlacesPage:
    """List the places in an area. `q` ignores case, accents and punctuation."""
    result = await session.execute(
        select(Area, SyncSet.timezone)
        .join(SyncSet)
        .where(Area.id == area_id, SyncSet.id == device.sync_set_id, Area.deleted_at.is_(None))
    )
    row = result.first()
    if row is None:
        raise ApiError(404, ErrorCode.AREA_NOT_FOUND, f"No area has areaId {area_id}")
    area, time_zone = row
    return await get_area_places(
        session,
        area,
        get_local_date(now, ZoneInfo(time_zone)),
        category=category,
        search_text=search_text,
        offset=offset,
        limit=limit,
    )
