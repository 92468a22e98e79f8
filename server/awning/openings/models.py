from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class OpeningState(StrEnum):
    PREOPENING = "preopening"
    OPEN = "open"
    WITHDRAWN = "withdrawn"


class ReportReason(StrEnum):
    NOT_NEW = "not_new"
    CLOSED = "closed"
    WRONG_PLACE = "wrong_place"
    WRONG_CATEGORY = "wrong_category"
    OTHER = "other"


class Opening(Base):
    """A place event inside one area.

    The rows of one sync set and event share their `state` and `debut_at`.
    """

    __tablename__ = "openings"
    __table_args__ = (Index(None, "sync_set_id", "debut_at", "event_id"),)

    area_id: Mapped[str] = mapped_column(
        ForeignKey("areas.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("place_events.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sync_set_id: Mapped[str]
    state: Mapped[OpeningState]
    debut_at: Mapped[datetime]
    distance_m: Mapped[int]


class PlaceFlag(Base):
    """A sync set's Hide and Report choices for a place event, in all of its areas."""

    __tablename__ = "place_flags"

    sync_set_id: Mapped[str] = mapped_column(
        ForeignKey("sync_sets.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("place_events.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    hidden: Mapped[bool] = mapped_column(default=False)
    hidden_updated_at: Mapped[datetime | None]
    report_reason: Mapped[ReportReason | None]
    report_note: Mapped[str | None]
    reported_at: Mapped[datetime | None]
