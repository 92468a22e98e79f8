"""Decides, at send time, which of a sync set's pending alerts go into a push."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from awning.alerts.models import AlertKind, DeliveryMode
from awning.alerts.pending import PendingAlert
from awning.alerts.schedule import AlertSchedule, get_delivery_time
from awning.openings.models import OpeningState


@dataclass
class Selection:
    """What happens to each due alert. Alerts that are not due appear in no list."""

    mode: DeliveryMode = DeliveryMode.REALTIME
    members: list[PendingAlert] = field(default_factory=list)
    dropped: list[PendingAlert] = field(default_factory=list)
    unnamed: list[PendingAlert] = field(default_factory=list)
    held: list[PendingAlert] = field(default_factory=list)
    held_until: datetime | None = None


def is_announceable(alert: PendingAlert, schedule: AlertSchedule) -> bool:
    if alert.is_hidden:
        return False
    if alert.kind is AlertKind.HEADS_UP:
        # Once the place is open, its open alert supersedes the heads-up.
        return schedule.allows_heads_ups and alert.state is OpeningState.PREOPENING
    return alert.state is OpeningState.OPEN


def select_alerts(
    alerts: Sequence[PendingAlert], schedule: AlertSchedule, now: datetime
) -> Selection:
    due_alerts = [alert for alert in alerts if alert.due_at is not None and alert.due_at <= now]
    # Alerts are overdue inside quiet hours after the worker was down.
    delivery_time = get_delivery_time(now, schedule)
    if delivery_time > now:
        return Selection(held=due_alerts, held_until=delivery_time)

    digest_modes = (alert.mode for alert in due_alerts if alert.mode is not DeliveryMode.REALTIME)
    selection = Selection(mode=next(digest_modes, DeliveryMode.REALTIME))
    # A digest takes everything that is not announced yet.
    for alert in due_alerts if selection.mode is DeliveryMode.REALTIME else alerts:
        if not is_announceable(alert, schedule):
            selection.dropped.append(alert)
        elif alert.name is None:
            selection.unnamed.append(alert)
        else:
            selection.members.append(alert)
    return selection
