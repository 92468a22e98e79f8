import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.requests import HTTPConnection
from nanoid import generate

from awning.main import create_app
from awning.rate_limits.limits import get_client_address
from tests.api_helpers import (
    build_create_area,
    build_delete_area,
    build_update_area,
    delete_device,
    get_error,
    get_rejection_codes,
    get_summary,
    join_member,
    post_sync,
    post_sync_set,
    sync_member,
)
from tests.factories import generate_device_token
from tests.servers import serve_app

WRONG_CODE = "000000000000"


async def exhaust_authentication_limit(client):
    for _ in range(30):
        assert (await get_summary(client, WRONG_CODE)).status_code == 401


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


async def test_31st_failed_authentication_is_refused_until_the_hour_ends(client, clock, member):
    await exhaust_authentication_limit(client)
    clock.advance(timedelta(minutes=20))

    response = await post_sync(client, replace(member, sync_code=WRONG_CODE))

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "2400"
    assert "30 failed authentications per hour" in response.json()["message"]


async def test_correct_code_is_not_confirmed_past_the_limit(client, member):
    await exhaust_authentication_limit(client)

    assert get_error(await get_summary(client, member.sync_code)) == (429, "rate_limited")


async def test_limit_resets_after_an_hour(client, clock):
    await exhaust_authentication_limit(client)
    clock.advance(timedelta(hours=1))

    await exhaust_authentication_limit(client)

    assert (await get_summary(client, WRONG_CODE)).status_code == 429


async def test_valid_device_is_never_locked_out(client, member):
    await exhaust_authentication_limit(client)

    assert (await post_sync(client, member)).status_code == 200


async def test_removed_device_learns_the_reason_past_the_limit(client, member):
    guest = await join_member(client, member.sync_code)
    await delete_device(client, member, guest.device_id)
    await exhaust_authentication_limit(client)

    assert get_error(await post_sync(client, guest)) == (401, "device_removed")


async def test_two_servers_together_create_60_sync_sets_an_hour(settings, services, empty_database):
    async with (
        serve_app(create_app(settings, services)) as first_client,
        serve_app(create_app(settings, services)) as second_client,
    ):
        responses = []
        for _ in range(16):
            responses += await asyncio.gather(
                *map(post_sync_set, 2 * [first_client, second_client])
            )

    assert get_status_codes(responses) == [200] * 60 + [429] * 4


async def test_repeated_create_succeeds_past_the_limit(client, settings):
    settings.max_new_sync_sets_per_hour = 1
    device_token = generate_device_token()

    responses = [await post_sync_set(client, device_token) for _ in range(2)]

    assert get_status_codes(responses) == [200, 200]


@pytest.mark.parametrize(
    ("forwarded_allow_ips", "expected_status_codes"),
    [(["127.0.0.1"], [200, 200]), ([], [200, 429])],
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    settings, services, empty_database, forwarded_allow_ips, expected_status_codes
):
    settings.max_new_sync_sets_per_hour = 1
    app = create_app(settings, services)

    async with serve_app(app, forwarded_allow_ips=forwarded_allow_ips) as client:
        responses = [
            await post_sync_set(client, headers={"X-Forwarded-For": address})
            for address in ("192.0.2.1", "192.0.2.2")
        ]

    assert get_status_codes(responses) == expected_status_codes


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::5", "2001:db8:0:1::/64"),
        ("unknown", "unknown"),
    ],
)
def test_client_address_identifies_one_subscriber(host, expected):
    assert get_client_address(HTTPConnection({"type": "http", "client": (host, 0)})) == expected


async def test_121st_area_move_is_rejected_until_the_hour_ends(client, clock, member):
    area_id = generate()
    moves = [build_update_area(area_id, lat=index / 10) for index in range(121)]
    await sync_member(client, member, build_create_area(area_id), *moves[:99])

    response = await sync_member(client, member, *moves[99:])
    clock.advance(timedelta(seconds=response["rejections"][0]["retryAfterSeconds"]))
    retry_response = await sync_member(client, member, moves[120])

    assert get_rejection_codes(response) == ["rate_limited"]
    assert response["state"]["areas"][0]["lat"] == 11.9
    assert retry_response["state"]["areas"][0]["lat"] == 12


async def test_deleting_an_area_does_not_refund_the_limit_of_new_areas(client, settings, member):
    settings.max_new_areas_per_hour = 1
    area_id = generate()
    await sync_member(client, member, build_create_area(area_id), build_delete_area(area_id))

    response = await sync_member(client, member, build_create_area(generate()))

    assert get_rejection_codes(response) == ["rate_limited"]


async def test_rename_is_not_a_move(client, settings, member):
    settings.max_area_moves_per_hour = 1
    area_id = generate()
    renames = [build_update_area(area_id, name=name) for name in ("Work", "Canal")]

    response = await sync_member(client, member, build_create_area(area_id), *renames)

    assert response["rejections"] == []
