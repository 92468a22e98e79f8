"""Clocks that tests and development tools control."""

from dataclasses import dataclass
from datetime import datetime, timedelta


@dataclass
class ManualClock:
    """Stands still until it is advanced."""

    current_time: datetime

    def now(self) -> datetime:
        return self.current_time

    def advance(self, duration: timedelta) -> None:
        self.current_time += duration
