from datetime import datetime
from enum import StrEnum

from nanoid import generate
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base
from awning.plans.models import Plan


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class SyncSet(Base):
    __tablename__ = "sync_sets"

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: generate())
    code_digest: Mapped[bytes] = mapped_column(unique=True)
    encrypted_code: Mapped[bytes]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    timezone: Mapped[str]
    created_at: Mapped[datetime]


class Device(Base):
    """A current member of a sync set."""

    __tablename__ = "devices"

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: generate())
    sync_set_id: Mapped[str] = mapped_column(
        ForeignKey("sync_sets.id", ondelete="CASCADE"), index=True
    )
    token_digest: Mapped[bytes] = mapped_column(unique=True)
    # The sync code that the device last presented. It differs from the set's after a rotation.
    code_digest: Mapped[bytes]
    push_token: Mapped[str | None]
    platform: Mapped[Platform]
    label: Mapped[str]
    timezone: Mapped[str]
    last_seen_at: Mapped[datetime]
