"""Searches through the cache. No database connection is held while waiting for Nominatim."""

import asyncio
import unicodedata
from datetime import timedelta

import httpx
import structlog
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from awning.context import Context
from awning.crypto import compute_digest
from awning.errors import ApiError, ErrorCode
from awning.geocoding.models import CachedSearch
from awning.geocoding.nominatim import collapse_whitespace, fetch_results, is_public_instance
from awning.geocoding.schemas import GeocodeResult
from awning.rate_limits.limits import build_public_nominatim_limit
from awning.rate_limits.service import record_usage

CACHE_LIFETIME = timedelta(days=7)

logger = structlog.get_logger()


async def search_addresses(context: Context, typed_text: str, language: str) -> list[GeocodeResult]:
    text = unicodedata.normalize("NFC", collapse_whitespace(typed_text))
    if not text:
        return []
    key_digest = compute_digest(context.settings, "search", f"{language}\n{text}".lower())
    results = await get_cached_results(context, key_digest)
    if results is None:
        results = await fetch_results_within_timeout(context, text, language)
        await cache_results(context, key_digest, results)
    return results


async def fetch_results_within_timeout(
    context: Context, text: str, language: str
) -> list[GeocodeResult]:
    try:
        async with asyncio.timeout(context.settings.nominatim_timeout_seconds):
            if is_public_instance(context.settings):
                await wait_for_request_slot(context)
            return await fetch_results(context, text, language)
    except (TimeoutError, httpx.HTTPError, ValidationError) as error:
        # The error's text can contain the URL, and with it the search text.
        cause = type(error).__name__
        if isinstance(error, httpx.HTTPStatusError):
            cause = f"status {error.response.status_code}"
        logger.warning("nominatim_failed", cause=cause)
        message = f"The geocoding service failed with {cause}"
        raise ApiError(503, ErrorCode.SEARCH_UNAVAILABLE, message) from None


async def wait_for_request_slot(context: Context) -> None:
    limit = build_public_nominatim_limit(context.settings)
    while True:
        async with context.session_factory.begin() as session:
            usage = await record_usage(session, limit, context.services.clock.now())
        if usage.remaining_count >= 0:
            return
        await asyncio.sleep(usage.seconds_until_reset)


async def get_cached_results(context: Context, key_digest: bytes) -> list[GeocodeResult] | None:
    query = select(CachedSearch.results).where(
        CachedSearch.key_digest == key_digest,
        CachedSearch.expires_at > context.services.clock.now(),
    )
    async with context.session_factory.begin() as session:
        results = await session.scalar(query)
    return None if results is None else [GeocodeResult.model_validate(item) for item in results]


async def cache_results(context: Context, key_digest: bytes, results: list[GeocodeResult]) -> None:
    # An exact time would let a reader of the database link the search to an area saved just after.
    today = context.services.clock.now().replace(hour=0, minute=0, second=0, microsecond=0)
    values = {
        "results": [result.model_dump() for result in results],
        "expires_at": today + CACHE_LIFETIME,
    }
    async with context.session_factory.begin() as session:
        await session.execute(
            insert(CachedSearch)
            .values(key_digest=key_digest, **values)
            .on_conflict_do_update(index_elements=[CachedSearch.key_digest], set_=values)
        )
