"""The polling settings, whose defaults depend on the Overpass instance."""

from datetime import timedelta

from awning.config import Settings

PUBLIC_DOMAIN = "overpass-api.de"
PUBLIC_POLL_INTERVAL_SECONDS = 900
PUBLIC_DAILY_REQUEST_BUDGET = 1000
PRIVATE_POLL_INTERVAL_SECONDS = 60


def is_public_instance(settings: Settings) -> bool:
    return f".{settings.overpass_url.host}".endswith(f".{PUBLIC_DOMAIN}")


def get_poll_interval(settings: Settings) -> timedelta:
    is_public = is_public_instance(settings)
    default_seconds = PUBLIC_POLL_INTERVAL_SECONDS if is_public else PRIVATE_POLL_INTERVAL_SECONDS
    return timedelta(seconds=settings.overpass_poll_interval_seconds or default_seconds)


def get_daily_request_budget(settings: Settings) -> int | None:
    """Return the number of requests allowed in any 24 hours, or None if it is unlimited."""
    if settings.overpass_daily_request_budget is not None:
        return settings.overpass_daily_request_budget or None
    return PUBLIC_DAILY_REQUEST_BUDGET if is_public_instance(settings) else None


def get_poll_job_interval(settings: Settings) -> timedelta:
    """Return how often to run `poll_overpass`, which bounds the wait for a new cell's baseline."""
    return min(get_poll_interval(settings), timedelta(seconds=5))


def get_delay_threshold(settings: Settings) -> timedelta:
    """Return the age of a cell's data beyond which its checks count as delayed."""
    return 2 * get_poll_interval(settings) + timedelta(minutes=10)
