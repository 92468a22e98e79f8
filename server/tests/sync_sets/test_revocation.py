import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from awning.models import metadata
from awning.sync_sets.models import Device
from awning.worker import run_due_jobs
from tests.api_helpers import (
    build_create_area,
    build_report,
    delete_device,
    get_area_names,
    get_error,
    get_summary,
    join_member,
    post_join,
    post_sync,
    post_sync_set,
    sync_member,
)
from tests.factories import create_area, generate_device_token
from tests.place_factories import create_opening


@pytest.fixture
async def guest(client, member):
    return await join_member(client, member.sync_code)


async def test_removed_device_cannot_read(client, member, guest):
    await delete_device(client, member, guest.device_id)

    assert get_error(await client.get("/feed", headers=guest.headers)) == (401, "device_removed")


async def test_removed_device_cannot_write(client, member, guest):
    await delete_device(client, member, guest.device_id)

    response = await post_sync(client, guest, build_create_area())

    assert get_error(response) == (401, "device_removed")
    assert get_area_names(await sync_member(client, member)) == []


async def test_removed_device_cannot_rejoin_with_its_old_code(client, member, guest):
    await delete_device(client, member, guest.device_id)

    responses = [
        await get_summary(client, guest.sync_code),
        await post_join(client, guest.sync_code, guest.device_token),
        await post_join(client, guest.sync_code, generate_device_token()),
    ]

    assert [get_error(response) for response in responses] == [(401, "invalid_credentials")] * 3


async def test_removed_device_that_starts_over_gets_a_new_sync_set(client, member, guest):
    await delete_device(client, member, guest.device_id)

    response = await post_sync_set(client, guest.device_token)

    assert response.json()["syncSetId"] != member.sync_set_id


async def test_removed_device_can_be_invited_again_with_the_new_code(client, member, guest):
    await delete_device(client, member, guest.device_id)
    new_code = (await sync_member(client, member))["syncCode"]

    rejoined = await join_member(client, new_code, guest.device_token)

    assert (await sync_member(client, rejoined))["state"]["syncSetId"] == member.sync_set_id


async def test_removal_deletes_the_push_token(client, session, member, guest):
    await sync_member(client, guest, pushToken="guest-push-token")

    await delete_device(client, member, guest.device_id)

    assert "guest-push-token" not in (await session.scalars(select(Device.push_token))).all()


async def test_device_offline_through_three_removals_receives_the_current_code(
    client, member, guest
):
    current_code = member.sync_code
    for _ in range(3):
        visitor = await join_member(client, current_code)
        await delete_device(client, member, visitor.device_id)
        current_code = (await sync_member(client, member))["syncCode"]

    response = await sync_member(client, guest)

    assert response["syncCode"] == current_code != guest.sync_code


async def test_code_that_was_replaced_before_its_first_use_is_accepted(client, member, guest):
    await delete_device(client, member, guest.device_id)
    second_code = (await sync_member(client, member))["syncCode"]
    visitor = await join_member(client, second_code)
    await delete_device(client, member, visitor.device_id)

    response = await sync_member(client, replace(member, sync_code=second_code))

    assert response["syncCode"] not in (member.sync_code, second_code)


async def test_removed_device_learns_the_reason_two_years_later(
    client, context, clock, member, guest
):
    await delete_device(client, member, guest.device_id)
    clock.advance(timedelta(days=730))
    await run_due_jobs(context)

    assert get_error(await post_sync(client, guest)) == (401, "device_removed")


async def test_device_cannot_remove_itself(client, member):
    response = await delete_device(client, member, member.device_id)

    assert get_error(response) == (422, "cannot_remove_self")


async def test_repeated_removal_keeps_the_new_code(client, member, guest):
    await delete_device(client, member, guest.device_id)
    new_code = (await sync_member(client, member))["syncCode"]

    response = await delete_device(client, member, guest.device_id)

    assert response.status_code == 204
    assert (await sync_member(client, member))["syncCode"] == new_code


async def test_one_of_two_devices_that_remove_each_other_remains(client, member, guest):
    responses = await asyncio.gather(
        delete_device(client, member, guest.device_id),
        delete_device(client, guest, member.device_id),
    )

    assert sorted(response.status_code for response in responses) == [204, 401]


async def test_every_device_learns_that_the_sync_set_was_deleted(client, member, guest):
    await client.delete("/sync-set", headers=member.headers)

    assert get_error(await post_sync(client, member)) == (401, "sync_set_deleted")
    assert get_error(await post_sync(client, guest)) == (401, "sync_set_deleted")


async def test_deleting_the_sync_set_leaves_only_map_data_and_token_digests(
    client, session, sync_set, member, guest
):
    opening = await create_opening(session, await create_area(session, sync_set))
    await session.commit()
    await sync_member(client, member, build_create_area(), build_report(opening.event_id))
    await client.post("/pushes/test", headers=member.headers)
    await delete_device(client, member, guest.device_id)

    await client.delete("/sync-set", headers=member.headers)

    populated_table_names = {
        table.name
        for table in metadata.sorted_tables
        if (await session.execute(select(table))).first()
    }
    expected_names = {"places", "place_events", "revoked_tokens", "rate_limit_counters"}
    assert populated_table_names == expected_names
