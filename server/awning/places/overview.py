"""Lists the places that are already in an area."""

from datetime import date

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.areas.models import Area
from awning.bulk import is_any_of
from awning.geo import build_distance_m, build_rounded_distance_m
from awning.places.models import Category, Place
from awning.places.schemas import AreaPlacesPage, CategoryCount, NearbyPlace
from awning.places.states import build_is_listed, build_is_preopening
from awning.text import normalize_text
from awning.watch.grid import get_circle_cell_ids

MAX_COMING_SOON_COUNT = 50


async def load_nearby_places(session: AsyncSession, query: Select[Place, int]) -> list[NearbyPlace]:
    return [
        NearbyPlace.model_validate({"place": place, "distance_m": distance_m})
        for place, distance_m in await session.execute(query)
    ]


async def get_area_places(
    session: AsyncSession,
    area: Area,
    local_date: date,
    *,
    category: Category | None,
    search_text: str,
    offset: int,
    limit: int,
) -> AreaPlacesPage:
    """Cover the categories that the area watches. Every word of `search_text` must occur."""
    distance_m = build_distance_m(Place.lat, Place.lon, area.lat, area.lon)
    is_in_area = (
        is_any_of(Place.cell_id, get_circle_cell_ids(area.lat, area.lon, area.radius_m))
        & Place.category.in_(area.categories)
        & build_is_listed()
        & (distance_m <= area.radius_m)
    )
    is_preopening = build_is_preopening(local_date)
    nearest_first = (
        select(Place, build_rounded_distance_m(distance_m))
        .where(is_in_area)
        .order_by(distance_m, Place.id)
    )

    words = normalize_text(search_text).split()
    filters = [Place.search_text.contains(word, autoescape=True) for word in words]
    if category is not None:
        filters.append(Place.category == category)
    places = await load_nearby_places(
        session, nearest_first.where(~is_preopening, *filters).offset(offset).limit(limit + 1)
    )
    coming_soon = await load_nearby_places(
        session, nearest_first.where(is_preopening).limit(MAX_COMING_SOON_COUNT)
    )
    count_rows = await session.execute(
        select(Place.category, func.count())
        .where(is_in_area, ~is_preopening)
        .group_by(Place.category)
    )
    counts = dict(count_rows.all())
    return AreaPlacesPage(
        places=places[:limit],
        next_offset=offset + limit if len(places) > limit else None,
        category_counts=[
            CategoryCount(category=member, count=counts[member])
            for member in Category
            if member in counts
        ],
        coming_soon=coming_soon,
    )
