from datetime import date, datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base


class AreaCell(Base):
    """A grid cell that an active area touches. A cell is watched while it has such a row.

    There is no foreign key to `cells`: the API writes this table and the worker writes that one,
    so saving an area never waits for a poll.
    """

    __tablename__ = "area_cells"
    __table_args__ = (
        Index(
            None,
            "cell_id",
            postgresql_include=[
                *("area_id", "watched_since", "sync_set_id"),
                *("lat", "lon", "radius_m", "categories"),
            ],
        ),
    )

    area_id: Mapped[str] = mapped_column(
        ForeignKey("areas.id", ondelete="CASCADE"), primary_key=True
    )
    cell_id: Mapped[int] = mapped_column(primary_key=True)
    watched_since: Mapped[datetime]
    # Copied from the area, so that matching reads nothing but one range of the cell index.
    sync_set_id: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    radius_m: Mapped[int]
    categories: Mapped[list[str]] = mapped_column(ARRAY(Text))


class Cell(Base):
    """The polling state of a grid cell."""

    __tablename__ = "cells"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # The `timestamp_osm_base` of the last applied response. Null until the baseline is fetched.
    cursor: Mapped[datetime | None]
    baselined_at: Mapped[datetime | None]
    refreshed_at: Mapped[datetime | None]
    checked_at: Mapped[datetime | None]
    unwatched_at: Mapped[datetime | None]
    # Incremented whenever one of the cell's places changes.
    revision: Mapped[int] = mapped_column(default=0)
    # Consecutive queries for this cell that ran out of time or memory.
    timeout_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime | None]


class AreaPlaceCount(Base):
    """A cached count, valid for one day and one sum of the area's cell revisions."""

    __tablename__ = "area_place_counts"

    area_id: Mapped[str] = mapped_column(
        ForeignKey("areas.id", ondelete="CASCADE"), primary_key=True
    )
    place_count: Mapped[int]
    revision_sum: Mapped[int] = mapped_column(BigInteger)
    counted_on: Mapped[date]


class IdWatermark(Base):
    """The highest id of an element type that the server knew at `recorded_at`."""

    __tablename__ = "id_watermarks"

    element_type: Mapped[str] = mapped_column(primary_key=True)
    element_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    recorded_at: Mapped[datetime]


class OverpassRequest(Base):
    """A request that counts against the daily budget."""

    __tablename__ = "overpass_requests"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    sent_at: Mapped[datetime] = mapped_column(index=True)
    is_baseline: Mapped[bool]


class OverpassBackoff(Base):
    """Exists while the last request to the instance at `host` is a failed one."""

    __tablename__ = "overpass_backoffs"

    host: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    retry_at: Mapped[datetime]
