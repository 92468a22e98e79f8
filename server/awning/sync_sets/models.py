from datetime import datetime
from enum import StrEnum

from nanoid import generate
from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base
from awning.plans.models import Plan


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class RevocationReason(StrEnum):
    """Each value is also the `ErrorCode` that the device receives."""

    DEVICE_REMOVED = "device_removed"
    SYNC_SET_DELETED = "sync_set_deleted"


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
    # A push token can exceed the size limit of a B-tree entry.
    __table_args__ = (Index(None, "push_token", postgresql_using="hash"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: generate())
    sync_set_id: Mapped[str] = mapped_column(
        ForeignKey("sync_sets.id", ondelete="CASCADE"), index=True
    )
    token_digest: Mapped[bytes] = mapped_column(unique=True)
    push_token: Mapped[str | None]
    platform: Mapped[Platform]
    label: Mapped[str]
    timezone: Mapped[str]
    last_seen_at: Mapped[datetime]


class RetiredSyncCode(Base):
    """A former code of a sync set. It is valid only with the token of a current member."""

    __tablename__ = "retired_sync_codes"

    sync_set_id: Mapped[str] = mapped_column(
        ForeignKey("sync_sets.id", ondelete="CASCADE"), primary_key=True
    )
    code_digest: Mapped[bytes] = mapped_column(primary_key=True)


class RevokedToken(Base):
    """Why a device's membership ended. It never expires and does not refer to the sync set."""

    __tablename__ = "revoked_tokens"

    token_digest: Mapped[bytes] = mapped_column(primary_key=True)
    reason: Mapped[RevocationReason]
