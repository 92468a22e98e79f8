from typing import Annotated

from fastapi import APIRouter, Header, Query

from awning.dependencies import AppContext, RequestTime
from awning.geocoding.nominatim import is_public_instance
from awning.geocoding.schemas import GeocodeResponse
from awning.geocoding.service import search_addresses
from awning.rate_limits.limits import build_search_limit
from awning.rate_limits.service import enforce_rate_limit
from awning.sync_sets.authentication import DetachedDevice

router = APIRouter(tags=["geocoding"])


@router.get("/geocode")
async def geocode_address(
    context: AppContext,
    device: DetachedDevice,
    now: RequestTime,
    q: Annotated[str, Query(min_length=1, max_length=200)],
    submitted: bool = False,
    accept_language: Annotated[str, Header(max_length=256)] = "en",
) -> GeocodeResponse:
    """Search for an address. Set `submitted` if the user asked for it rather than typed a key."""
    if not submitted and is_public_instance(context.settings):
        return GeocodeResponse(results=[], requires_submit=True)
    async with context.session_factory.begin() as session:
        limit = build_search_limit(context.settings, device.sync_set_id)
        await enforce_rate_limit(session, limit, now)
    results = await search_addresses(context, q, accept_language)
    return GeocodeResponse(results=results, requires_submit=False)
