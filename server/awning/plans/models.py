from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"
    PREMIUM = "premium"


class Entitlement(Base):
    """A store subscription or an operator's grant. It belongs to one sync set at a time."""

    __tablename__ = "entitlements"

    subscription_id: Mapped[str] = mapped_column(primary_key=True)
    sync_set_id: Mapped[str] = mapped_column(
        ForeignKey("sync_sets.id", ondelete="CASCADE"), index=True
    )
    plan: Mapped[Plan]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
