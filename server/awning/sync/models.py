from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class AppliedOperation(Base):
    """An operation that a replay must skip.

    Comparing `updated_at` is not enough: a future value is clamped to a later time on each replay.
    """

    __tablename__ = "applied_operations"

    sync_set_id: Mapped[str] = mapped_column(
        ForeignKey("sync_sets.id", ondelete="CASCADE"), primary_key=True
    )
    operation_id: Mapped[str] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime] = mapped_column(index=True)
