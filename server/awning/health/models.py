from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class Heartbeat(Base):
    """The last time that any process of a role was running."""

    __tablename__ = "heartbeats"

    role: Mapped[str] = mapped_column(primary_key=True)
    recorded_at: Mapped[datetime]
