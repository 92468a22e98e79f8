"""Builds the demo set by running the worker's jobs over the invented history in data/demo.json."""

import secrets
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import update

from awning.places.models import Category
from awning.plans.models import Plan
from awning.plans.receipt_verifier import Purchase
from awning.plans.service import apply_purchase
from awning.schemas import Schema
from awning.sync_sets.credentials import assign_sync_code
from awning.sync_sets.models import Device, Platform
from awning.sync_sets.schemas import DeviceRegistration
from awning.sync_sets.service import insert_device, insert_sync_set
from dev.environment import DevEnvironment
from dev.map_edits import add_place, require_fake_overpass, update_place
from dev.schemas import PlaceRequest
from dev.sync_set_edits import create_area
from dev.venues import CATEGORY_TAGS

DEMO_PATH = Path(__file__).parent / "data" / "demo.json"
HISTORY_DURATION = timedelta(days=21)
REMAINING_PLAN_DURATION = timedelta(days=31)
OTHER_DEVICE = DeviceRegistration(
    platform=Platform.ANDROID, label="Pixel 8", timezone="Europe/Berlin"
)


class DemoStep(Schema):
    """Places that appear together. With `former_tags`, each replaces an existing shop."""

    hours_ago: float
    places: list[PlaceRequest]
    opens_in_days: int | None = None
    former_tags: dict[str, str] | None = None


class Demo(Schema):
    areas: list[dict[str, Any]]
    openings: list[DemoStep]

    def get_origin(self, place: PlaceRequest) -> tuple[float, float]:
        area = next(area for area in self.areas if area["name"] == place.area_name)
        return area["lat"], area["lon"]


async def load_demo(environment: DevEnvironment, sync_code: str, end_time: datetime) -> None:
    """Replace all data with the demo set, and leave the clock at `end_time`."""
    require_fake_overpass(environment)
    demo = Demo.model_validate_json(DEMO_PATH.read_bytes())
    await environment.reset(end_time - HISTORY_DURATION)

    former_place_ids = {
        place.name: add_former_shop(environment, place, step.former_tags, demo.get_origin(place))
        for step in demo.openings
        if step.former_tags
        for place in step.places
    }
    await create_demo_set(environment, demo, sync_code, end_time + REMAINING_PLAN_DURATION)
    await environment.run_jobs()

    for step in demo.openings:
        environment.clock.set_time(end_time - timedelta(hours=step.hours_ago))
        for place in step.places:
            if step.opens_in_days:
                place.opening_date = f"{end_time + timedelta(days=step.opens_in_days):%Y-%m-%d}"
            if step.former_tags:
                new_tags = {**CATEGORY_TAGS[place.category], **place.tags, "name": place.name}
                tags = dict.fromkeys(step.former_tags) | new_tags
                update_place(environment, former_place_ids[place.name], tags)
            else:
                add_place(environment, place, demo.get_origin(place))
        await environment.run_jobs()

    await retire_other_device(environment)


def add_former_shop(
    environment: DevEnvironment,
    place: PlaceRequest,
    tags: dict[str, str],
    origin: tuple[float, float],
) -> str:
    changes = {"category": Category.SHOP, "tags": tags, "is_existing": True}
    return add_place(environment, place.model_copy(update=changes), origin).id


async def create_demo_set(
    environment: DevEnvironment, demo: Demo, sync_code: str, plan_expires_at: datetime
) -> None:
    context, now = environment.context, environment.clock.now()
    async with context.session_factory.begin() as session:
        sync_set = await insert_sync_set(session, context.settings, OTHER_DEVICE.timezone, now)
        assign_sync_code(context.settings, sync_set, sync_code)
        device = await insert_device(session, sync_set.id, secrets.token_bytes(), OTHER_DEVICE, now)
        device.push_token = "demo-push-token"
        await session.flush()
        purchase = Purchase("demo", Plan.PRO, plan_expires_at, will_renew=True)
        await apply_purchase(session, sync_set.id, purchase, now)
        for area in demo.areas:
            await create_area(context, session, sync_set.id, area)


async def retire_other_device(environment: DevEnvironment) -> None:
    """It received the history's pushes. From now on only the devices that join get any."""
    last_seen_at = environment.clock.now() - timedelta(hours=2)
    async with environment.context.session_factory.begin() as session:
        await session.execute(update(Device).values(push_token=None, last_seen_at=last_seen_at))
    environment.push.sent.clear()
