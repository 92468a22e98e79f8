from datetime import timedelta

import pytest
from sqlalchemy import select

from awning.openings.models import PlaceFlag
from tests.api_helpers import (
    build_report,
    build_set_hidden,
    get_error,
    get_rejection_codes,
    join_member,
    post_sync,
    sync_member,
)
from tests.factories import START_TIME, create_area
from tests.place_factories import create_event, create_opening


@pytest.fixture
async def event_id(session, sync_set):
    """The event of a cafe named Kiln that lies in two areas."""
    event = await create_event(session)
    for _ in range(2):
        await create_opening(session, await create_area(session, sync_set), event)
    await session.commit()
    return event.id


async def test_hidden_place_syncs_to_the_other_device(client, member, event_id):
    guest = await join_member(client, member.sync_code)

    await sync_member(client, member, build_set_hidden(event_id))

    assert (await sync_member(client, guest))["state"]["placeFlags"] == [
        {"eventId": event_id, "name": "Kiln", "category": "cafe", "hidden": True, "reported": False}
    ]


async def test_undo_in_the_same_batch_restores_the_place(client, member, event_id):
    response = await sync_member(
        client, member, build_set_hidden(event_id), build_set_hidden(event_id, False)
    )

    assert response["state"]["placeFlags"] == []


async def test_earlier_hide_does_not_override_a_later_undo(client, member, event_id):
    await sync_member(client, member, build_set_hidden(event_id, False))

    response = await sync_member(
        client, member, build_set_hidden(event_id, True, START_TIME - timedelta(minutes=1))
    )

    assert response["state"]["placeFlags"] == []


async def test_report_is_stored_without_hiding_the_place(client, session, member, event_id):
    await sync_member(client, member, build_report(event_id, "not_new", " Here since 2019 "))

    flag = await session.scalar(select(PlaceFlag))
    assert (flag.report_reason, flag.report_note) == ("not_new", "Here since 2019")
    assert not flag.hidden


async def test_note_of_501_characters_is_refused(client, member, event_id):
    response = await post_sync(client, member, build_report(event_id, note="x" * 501))

    assert get_error(response) == (422, "invalid_request")


async def test_flag_on_an_unknown_event_is_rejected(client, member):
    response = await sync_member(client, member, build_set_hidden(2**53 - 1), build_report(7**15))

    assert get_rejection_codes(response) == ["place_not_found"] * 2
