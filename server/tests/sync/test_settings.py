from datetime import timedelta

import pytest
from sqlalchemy import select

from awning.sync_sets.models import Device
from tests.api_helpers import (
    PREFERENCES,
    build_operation,
    get_error,
    join_member,
    post_sync,
    register_member,
    sync_member,
)
from tests.factories import START_TIME


def build_update_preferences(updated_at, **overrides):
    return build_operation("updatePreferences", updated_at, preferences=PREFERENCES | overrides)


def get_timezone(sync_response):
    return sync_response["state"]["alertSettings"]["timezone"]


async def test_preferences_chosen_before_the_sync_set_existed_are_stored(client):
    member = await register_member(client)

    response = await sync_member(
        client, member, build_update_preferences(START_TIME - timedelta(1))
    )

    assert response["state"]["alertSettings"]["preferences"] == PREFERENCES


async def test_latest_preferences_of_a_batch_win(client, member):
    response = await sync_member(
        client,
        member,
        build_update_preferences(START_TIME, digestTime="07:00"),
        build_update_preferences(START_TIME - timedelta(minutes=1), digestTime="08:00"),
    )

    assert response["state"]["alertSettings"]["preferences"]["digestTime"] == "07:00"


async def test_time_zone_follows_the_device_whose_zone_changed_last(client, member):
    guest = await join_member(client, member.sync_code)
    await sync_member(client, guest, timezone="Asia/Tokyo")

    assert get_timezone(await sync_member(client, member, timezone="UTC")) == "Asia/Tokyo"


async def test_joining_from_another_zone_keeps_the_time_zone(client, member):
    guest = await join_member(client, member.sync_code)

    assert get_timezone(await sync_member(client, guest, timezone="Europe/Berlin")) == "UTC"


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "Europe", "../zone", ""])
async def test_unknown_time_zone_is_refused(client, member, timezone):
    response = await post_sync(client, member, timezone=timezone)

    assert get_error(response) == (422, "invalid_request")
    assert f"body.timezone={timezone!r}" in response.json()["message"]


async def test_omitted_push_token_is_kept(client, session, member):
    longest_token = "".join(chr(0x4E00 + index * 7) for index in range(1024))
    await sync_member(client, member, pushToken=longest_token)

    await sync_member(client, member)

    assert await session.scalar(select(Device.push_token)) == longest_token


async def test_push_token_belongs_to_the_device_that_registered_it_last(client, session, member):
    await sync_member(client, member, pushToken="push-token")
    reinstalled = await register_member(client)

    await sync_member(client, reinstalled, pushToken="push-token")

    device_ids = await session.scalars(select(Device.id).filter_by(push_token="push-token"))
    assert device_ids.all() == [reinstalled.device_id]


async def test_sync_reports_the_server_time_and_marks_the_device_as_seen(client, clock, member):
    clock.advance(timedelta(hours=3))

    response = await sync_member(client, member)

    assert response["serverTime"] == "2027-03-10T15:00:00Z"
    assert response["state"]["devices"][0]["lastSeenAt"] == "2027-03-10T15:00:00Z"
