from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class RateLimitCounter(Base):
    """One subject's usage of one limit, in a window that starts with the first use."""

    __tablename__ = "rate_limit_counters"

    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    use_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
