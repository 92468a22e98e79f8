import asyncio
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import func, select

from awning.plans.models import Plan
from awning.sync_sets.models import SyncSet
from awning.watch.models import AreaCell
from tests.api_helpers import (
    build_create_area,
    get_area_names,
    get_error,
    get_summary,
    join_member,
    post_join,
    post_sync,
    post_sync_set,
    register_member,
    sync_member,
)
from tests.factories import (
    START_TIME,
    create_area,
    create_member,
    create_sync_set,
    generate_device_token,
)


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))


async def test_new_sync_set_is_free_and_empty_in_the_device_time_zone(client):
    member = await register_member(client)

    state = (await sync_member(client, member))["state"]

    assert state["planStatus"]["plan"] == "free"
    assert state["areas"] == []
    assert state["alertSettings"]["timezone"] == "Europe/Berlin"
    assert [device["label"] for device in state["devices"]] == ["Pixel 9"]


async def test_concurrent_creates_with_one_token_give_one_sync_set(client, session):
    device_token = generate_device_token()

    responses = await asyncio.gather(*(post_sync_set(client, device_token) for _ in range(4)))

    assert len({response.raise_for_status().text for response in responses}) == 1
    assert await count_rows(session, SyncSet) == 1


async def test_short_device_token_is_refused(client):
    response = await post_sync_set(client, "x" * 31)

    assert get_error(response) == (401, "invalid_credentials")


async def test_summary_counts_undeleted_areas_and_devices(client, session):
    sync_set = await create_sync_set(session, plan=Plan.PRO)
    member = await create_member(session, sync_set)
    await create_area(session, sync_set)
    await create_area(session, sync_set, deleted_at=START_TIME)
    await session.commit()

    response = await get_summary(client, member.sync_code)

    assert response.json() == {"areaCount": 1, "deviceCount": 1, "plan": "pro"}


async def test_device_that_joins_with_a_typed_code_lists_the_areas(client, member):
    await sync_member(client, member, build_create_area(name="Canal"))
    typed_code = f"{member.sync_code[:6]} - {member.sync_code[6:]}".lower()

    guest = await join_member(client, typed_code)

    assert guest.sync_code == member.sync_code
    assert get_area_names(await sync_member(client, guest)) == ["Canal"]


async def test_repeated_join_returns_the_same_membership(client, member):
    guest = await join_member(client, member.sync_code)

    assert await join_member(client, member.sync_code, guest.device_token) == guest


async def test_create_after_a_lost_join_reply_returns_the_joined_membership(client, member):
    guest = await join_member(client, member.sync_code)

    response = await post_sync_set(client, guest.device_token)

    assert response.json()["syncSetId"] == member.sync_set_id


async def test_wrong_code_leaves_the_membership_unchanged(client, member):
    response = await post_join(client, "000000000000", member.device_token)

    assert get_error(response) == (401, "invalid_credentials")
    assert (await sync_member(client, member))["state"]["deviceId"] == member.device_id


async def test_join_ends_the_previous_membership(client, member):
    host = await register_member(client)

    await join_member(client, host.sync_code, member.device_token)

    assert get_error(await post_sync(client, member)) == (401, "invalid_credentials")
    assert (await get_summary(client, member.sync_code)).json()["deviceCount"] == 0


async def test_sync_set_without_devices_is_not_watched(client, session, member):
    await sync_member(client, member, build_create_area())
    host = await register_member(client)

    await join_member(client, host.sync_code, member.device_token)

    assert await count_rows(session, AreaCell) == 0


async def test_code_restores_a_sync_set_without_devices(client, session, member):
    await sync_member(client, member, build_create_area(name="Canal"))
    await join_member(client, (await register_member(client)).sync_code, member.device_token)

    restored = await join_member(client, member.sync_code)

    assert get_area_names(await sync_member(client, restored)) == ["Canal"]
    assert await count_rows(session, AreaCell) > 0


async def test_two_devices_swap_sync_sets_concurrently(client, member):
    other = await register_member(client)

    first, second = await asyncio.gather(
        join_member(client, other.sync_code, member.device_token),
        join_member(client, member.sync_code, other.device_token),
    )

    assert (first.sync_set_id, second.sync_set_id) == (other.sync_set_id, member.sync_set_id)


async def test_21st_device_evicts_the_least_recently_seen(client, session, sync_set):
    members = [
        await create_member(session, sync_set, last_seen_at=START_TIME - timedelta(days=day_count))
        for day_count in range(1, 21)
    ]
    await session.commit()
    await sync_member(client, members[-1])

    guest = await join_member(client, members[0].sync_code)

    assert len((await sync_member(client, guest))["state"]["devices"]) == 20
    assert get_error(await post_sync(client, members[-2])) == (401, "device_removed")


async def test_concurrent_joins_never_exceed_20_devices(client, member):
    await asyncio.gather(*(join_member(client, member.sync_code) for _ in range(24)))

    assert (await get_summary(client, member.sync_code)).json()["deviceCount"] == 20


async def test_token_is_refused_with_the_code_of_another_sync_set(client, member):
    other = await register_member(client)

    response = await post_sync(client, replace(member, sync_code=other.sync_code))

    assert get_error(response) == (401, "invalid_credentials")
