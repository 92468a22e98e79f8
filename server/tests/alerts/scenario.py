"""One sync set with a device and an area, driven through the outbox and the alert jobs."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.delivery import PushSender
from awning.alerts.models import AlertKind
from awning.alerts.outbox import AlertRequest, enqueue_alerts, release_named_alerts
from awning.alerts.pushes import create_pushes
from awning.alerts.schemas import AlertPreferences
from awning.alerts.settings import get_alert_settings_view, update_preferences
from awning.areas.models import Area
from awning.context import Context
from awning.openings.models import OpeningState
from awning.plans.models import Plan
from awning.plans.service import expire_plans
from awning.sync_sets.models import SyncSet
from tests.factories import Member, create_area, create_member, create_sync_set
from tests.place_factories import create_opening

PUSH_TOKEN = "push-token"


@dataclass
class Scenario:
    context: Context
    session: AsyncSession
    sync_set: SyncSet
    member: Member
    area: Area

    @property
    def now(self):
        return self.context.services.clock.now()

    def set_time(self, time):
        self.context.services.clock.current_time = datetime.fromisoformat(time)

    async def set_preferences(self, **changes):
        view = await get_alert_settings_view(self.session, self.sync_set.id, self.now)
        preferences = AlertPreferences(**dict(view.preferences) | changes)
        await update_preferences(self.session, self.sync_set.id, preferences, self.now, self.now)
        await self.session.commit()

    async def enqueue(self, opening, kind=AlertKind.OPEN, **options):
        request = AlertRequest(self.sync_set.id, opening.event_id, kind, **options)
        await enqueue_alerts(self.session, [request], self.now)
        await self.session.commit()

    async def announce(self, name="Kiln", *, area=None, kind=AlertKind.OPEN, **options):
        """Write an opening with its alert, as the watch job does."""
        state = OpeningState.OPEN if kind is AlertKind.OPEN else OpeningState.PREOPENING
        opening = await create_opening(
            self.session, area or self.area, name=name, state=state, debut_at=self.now
        )
        await self.enqueue(opening, kind, **options)
        return opening

    async def run_jobs(self, time=None):
        """Commit, move the clock to `time`, run the jobs and return the payloads that they sent."""
        await self.session.commit()
        if time:
            self.set_time(time)
        sent = self.context.services.push.sent
        previous_count = len(sent)
        await expire_plans(self.context)
        await release_named_alerts(self.context)
        await create_pushes(self.context)
        sender = PushSender(self.context)
        await sender.send_pushes()
        await sender.drain()
        return [push.payload for push in sent[previous_count:]]

    async def collect_titles(self, time=None):
        return [payload.title for payload in await self.run_jobs(time)]


async def create_scenario(context, session, *, plan=Plan.PRO, push_token=PUSH_TOKEN, **values):
    sync_set = await create_sync_set(session, plan=plan, **values)
    member = await create_member(session, sync_set, push_token=push_token)
    area = await create_area(session, sync_set)
    await session.commit()
    return Scenario(context, session, sync_set, member, area)
