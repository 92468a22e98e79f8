from datetime import datetime

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class Area(Base):
    __tablename__ = "areas"

    id: Mapped[str] = mapped_column(primary_key=True)
    sync_set_id: Mapped[str] = mapped_column(
        ForeignKey("sync_sets.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    radius_m: Mapped[int]
    categories: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    paused: Mapped[bool] = mapped_column(default=False)
