from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class CachedSearch(Base):
    """The results for one search text and language. It has no link to a sync set."""

    __tablename__ = "cached_searches"

    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    results: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    expires_at: Mapped[datetime] = mapped_column(index=True)
