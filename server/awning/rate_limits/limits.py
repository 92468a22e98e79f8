"""The API's rate limits and their subjects."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from fastapi.requests import HTTPConnection

from awning.config import Settings
from awning.rate_limits.service import RateLimit

HOUR = timedelta(hours=1)
MINUTE = timedelta(minutes=1)


def get_client_address(connection: HTTPConnection) -> str:
    """Return the client's IPv4 address or IPv6 /64 network, which one subscriber controls.

    Behind a proxy in `FORWARDED_ALLOW_IPS`, uvicorn has already applied `X-Forwarded-For`.
    """
    host = connection.client.host if connection.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)


def build_failed_authentication_limit(settings: Settings, client_address: str) -> RateLimit:
    max_count = settings.max_failed_authentications_per_hour
    return RateLimit(settings, "failed authentications per hour", client_address, max_count, HOUR)


def build_new_sync_set_limit(settings: Settings, client_address: str) -> RateLimit:
    max_count = settings.max_new_sync_sets_per_hour
    return RateLimit(settings, "new sync sets per hour", client_address, max_count, HOUR)


def build_search_limit(settings: Settings, sync_set_id: str) -> RateLimit:
    max_count = settings.max_searches_per_minute
    return RateLimit(settings, "searches per minute", sync_set_id, max_count, MINUTE)


def build_public_nominatim_limit(settings: Settings) -> RateLimit:
    """One request a second for the whole deployment, with a margin for network jitter."""
    return RateLimit(settings, "Nominatim requests per second", "", 1, timedelta(seconds=1.1))


def build_new_area_limit(settings: Settings, sync_set_id: str) -> RateLimit:
    max_count = settings.max_new_areas_per_hour
    return RateLimit(settings, "new areas per hour", sync_set_id, max_count, HOUR)


def build_area_move_limit(settings: Settings, sync_set_id: str) -> RateLimit:
    max_count = settings.max_area_moves_per_hour
    return RateLimit(settings, "area moves per hour", sync_set_id, max_count, HOUR)


def build_test_push_limit(settings: Settings, sync_set_id: str) -> RateLimit:
    max_count = settings.max_test_pushes_per_hour
    return RateLimit(settings, "test pushes per hour", sync_set_id, max_count, HOUR)
