"""Summarizes "Report wrong" submissions for the operator."""

import unicodedata
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.openings.models import PlaceFlag, ReportReason
from awning.places.models import Place, PlaceEvent


@dataclass(frozen=True)
class ReportedPlace:
    place: Place
    last_reported_at: datetime | None
    reasons: Sequence[ReportReason | None]
    notes: Sequence[str | None]


async def list_reported_places(session: AsyncSession, limit: int) -> list[ReportedPlace]:
    """Return the places with the most reports first, and suppressed places last."""
    last_reported_at = func.max(PlaceFlag.reported_at)
    rows = await session.execute(
        select(
            Place,
            last_reported_at,
            func.array_agg(PlaceFlag.report_reason),
            func.array_agg(PlaceFlag.report_note),
        )
        .join(PlaceEvent, PlaceEvent.place_id == Place.id)
        .join(PlaceFlag, PlaceFlag.event_id == PlaceEvent.id)
        .where(PlaceFlag.report_reason.is_not(None))
        .group_by(Place.id)
        .order_by(Place.suppressed_at.is_not(None), func.count().desc(), last_reported_at.desc())
        .limit(limit)
    )
    return [ReportedPlace(*row) for row in rows]


def escape_control_characters(text: str) -> str:
    """Keep names and notes from moving the cursor or recolouring the terminal."""
    return "".join(
        ascii(character)[1:-1] if unicodedata.category(character) == "Cc" else character
        for character in text
    )


def format_reported_place(reported: ReportedPlace) -> str:
    place = reported.place
    suffix = "  [suppressed]" if place.suppressed_at else ""
    counts = Counter(reported.reasons).most_common()
    lines = [
        f"{place.id}  {place.name or '(unnamed)'}  {place.category}{suffix}",
        f"  reasons: {', '.join(f'{reason} ({count})' for reason, count in counts)}",
        f"  last report: {reported.last_reported_at:%Y-%m-%d %H:%M} UTC",
        *(f"  note: {note}" for note in reported.notes if note),
    ]
    return "\n".join(escape_control_characters(line) for line in lines)
