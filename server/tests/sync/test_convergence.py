"""Seeded runs in which the network reorders and repeats the writes of two devices."""

import random
from datetime import timedelta

import pytest
from nanoid import generate

from awning.plans.models import Plan
from tests.api_helpers import (
    build_create_area,
    build_delete_area,
    build_update_area,
    sync_member,
)
from tests.factories import START_TIME, create_member, create_sync_set


def build_random_write(generator, area_ids, index):
    area_id = generator.choice(area_ids)
    updated_at = START_TIME - timedelta(minutes=60 - index)
    if generator.random() < 0.3:
        return build_delete_area(area_id, updated_at)
    return build_update_area(area_id, updated_at, name=f"Edit {index}")


@pytest.mark.parametrize("seed", range(5))
async def test_state_is_the_latest_write_of_each_area(client, session, seed):
    generator = random.Random(seed)
    sync_set = await create_sync_set(session, plan=Plan.PRO)
    members = [await create_member(session, sync_set) for _ in range(2)]
    await session.commit()
    area_ids = [generate() for _ in range(4)]
    creations = [build_create_area(area_id, START_TIME - timedelta(days=1)) for area_id in area_ids]
    await sync_member(client, members[0], *creations)
    writes = [build_random_write(generator, area_ids, index) for index in range(24)]
    deliveries = writes + generator.choices(creations + writes, k=24)
    generator.shuffle(deliveries)

    for offset in range(0, len(deliveries), 4):
        batch = deliveries[offset : offset + 4]
        response = await sync_member(client, generator.choice(members), *batch)

    latest_writes = {write["areaId"]: write for write in creations + writes}
    assert {area["id"]: area["name"] for area in response["state"]["areas"]} == {
        area_id: write["area"]["name"]
        for area_id, write in latest_writes.items()
        if write["type"] != "deleteArea"
    }
