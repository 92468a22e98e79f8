"""Fixed-window counters in PostgreSQL."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from awning.config import Settings
from awning.crypto import compute_digest
from awning.errors import ApiError, ErrorCode
from awning.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` uses by `subject` in each `window`."""

    settings: Settings
    name: str
    subject: str
    max_count: int
    window: timedelta

    @property
    def key_digest(self) -> bytes:
        return compute_digest(self.settings, self.name, self.subject)


@dataclass(frozen=True)
class Usage:
    """`remaining_count` is negative when the limit is exceeded."""

    limit: RateLimit
    remaining_count: int
    seconds_until_reset: float

    def build_error(self) -> ApiError:
        retry_after_seconds = math.ceil(self.seconds_until_reset)
        return ApiError(
            429,
            ErrorCode.RATE_LIMITED,
            f"The limit of {self.limit.max_count} {self.limit.name} is reached; "
            f"retry in {retry_after_seconds} s",
            retry_after_seconds=retry_after_seconds,
        )


async def get_usage(session: AsyncSession, limit: RateLimit, now: datetime) -> Usage:
    query = select(RateLimitCounter.use_count, RateLimitCounter.expires_at).where(
        RateLimitCounter.key_digest == limit.key_digest, RateLimitCounter.expires_at > now
    )
    use_count, expires_at = (await session.execute(query)).first() or (0, now + limit.window)
    return Usage(limit, limit.max_count - use_count, (expires_at - now).total_seconds())


async def record_usage(
    session: AsyncSession, limit: RateLimit, now: datetime, use_count: int = 1
) -> Usage:
    """Add `use_count` atomically and return the usage that includes it."""
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key_digest=limit.key_digest, use_count=use_count, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_digest],
            set_={
                "use_count": case((is_expired, 0), else_=RateLimitCounter.use_count) + use_count,
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.use_count, RateLimitCounter.expires_at)
    )
    total_count, expires_at = (await session.execute(statement)).one()
    return Usage(limit, limit.max_count - total_count, (expires_at - now).total_seconds())


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, now: datetime) -> None:
    """Record one use, and raise `rate_limited` if it exceeds `limit`."""
    usage = await record_usage(session, limit, now)
    if usage.remaining_count < 0:
        raise usage.build_error()
