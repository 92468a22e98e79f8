"""Clocks that tests and development tools control."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta


@dataclass
class ManualClock:
    """Stands still until it is advanced."""

    current_time: datetime

    def now(self) -> datetime:
        return self.current_time

    def advance(self, duration: timedelta) -> None:
        self.current_time += duration


@dataclass
class OffsetClock:
    """Runs at the speed of the system clock, `offset` ahead of it."""

    offset: timedelta = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_time(self, time: datetime) -> None:
        self.offset = time - datetime.now(UTC)
