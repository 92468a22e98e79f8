from datetime import date, datetime, time
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class DeliveryMode(StrEnum):
    REALTIME = "realtime"
    DAILY = "daily"
    MONTHLY = "monthly"


class AlertKind(StrEnum):
    HEADS_UP = "heads_up"
    OPEN = "open"


class PushKind(StrEnum):
    OPENING = "opening"
    HEADS_UP = "heads_up"
    DIGEST = "digest"
    TEST = "test"


class AlertSettings(Base):
    """The user's choices, whatever the plan allows. Times are in the sync set's time zone."""

    __tablename__ = "alert_settings"

    sync_set_id: Mapped[str] = mapped_column(
        ForeignKey("sync_sets.id", ondelete="CASCADE"), primary_key=True
    )
    mode: Mapped[DeliveryMode] = mapped_column(default=DeliveryMode.REALTIME)
    digest_time: Mapped[time] = mapped_column(default=time(9))
    preopening: Mapped[bool] = mapped_column(default=True)
    quiet_enabled: Mapped[bool] = mapped_column(default=False)
    quiet_start: Mapped[time] = mapped_column(default=time(22))
    quiet_end: Mapped[time] = mapped_column(default=time(7))
    updated_at: Mapped[datetime]


class Alert(Base):
    """An outbox row. It is pending until `push_id` is set.

    `due_at` is null once the alert is in a push, while its place has no name, and while a
    digest-only alert has no digest to join.
    """

    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),
        Index(None, "push_id", postgresql_where=text("push_id IS NOT NULL")),
    )

    sync_set_id: Mapped[str] = mapped_column(
        ForeignKey("sync_sets.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("place_events.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    kind: Mapped[AlertKind] = mapped_column(primary_key=True)
    is_digest_only: Mapped[bool]
    is_silent: Mapped[bool]
    mode: Mapped[DeliveryMode]
    due_at: Mapped[datetime | None]
    # The local date of the alert's digest, which quiet hours can hold until the next day.
    digest_date: Mapped[date | None]
    push_id: Mapped[str | None] = mapped_column(ForeignKey("pushes.id", ondelete="CASCADE"))
    created_at: Mapped[datetime]


class UnnamedEvent(Base):
    """A place event whose alerts wait until the place has a name."""

    __tablename__ = "unnamed_events"

    event_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("place_events.id", ondelete="CASCADE"), primary_key=True
    )


class Push(Base):
    """One notification to every device of a sync set. Its members are the alerts that name it."""

    __tablename__ = "pushes"
    __table_args__ = (Index(None, "sync_set_id", "sequence_number"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    sync_set_id: Mapped[str] = mapped_column(ForeignKey("sync_sets.id", ondelete="CASCADE"))
    kind: Mapped[PushKind]
    title: Mapped[str]
    body: Mapped[str]
    event_id: Mapped[int | None] = mapped_column(BigInteger)
    is_silent: Mapped[bool]
    place_count: Mapped[int]
    sent_at: Mapped[datetime] = mapped_column(index=True)


class Delivery(Base):
    """A push that one device has yet to receive.

    A worker claims the row by moving `due_at` forward, so the row falls due again if it crashes.
    """

    __tablename__ = "deliveries"

    push_id: Mapped[str] = mapped_column(
        ForeignKey("pushes.id", ondelete="CASCADE"), primary_key=True
    )
    device_id: Mapped[str] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    failure_count: Mapped[int] = mapped_column(server_default="0")
    due_at: Mapped[datetime] = mapped_column(index=True)
