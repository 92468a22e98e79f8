import re

import pytest
from sqlalchemy import select

from awning.models import metadata
from awning.sync_sets.credentials import generate_sync_code, normalize_sync_code
from tests.api_helpers import delete_device, join_member, register_member, sync_member


def test_sync_code_has_12_crockford_characters():
    assert re.fullmatch(r"[0-9A-HJKMNP-TV-Z]{12}", generate_sync_code())


@pytest.mark.parametrize(
    "typed_code", ["K701-M9Q1-XW4T", "k701 m9q1 xw4t", " K7OI-M9QL-XW4T\n", "k7oim9qlxw4t"]
)
def test_typed_code_is_normalized(typed_code):
    assert normalize_sync_code(typed_code) == "K701M9Q1XW4T"


async def test_database_holds_no_code_token_or_client_address(client, session):
    owner = await register_member(client)
    guest = await join_member(client, owner.sync_code)
    await delete_device(client, owner, guest.device_id)
    new_code = (await sync_member(client, owner))["syncCode"]

    dump = repr([(await session.execute(select(table))).all() for table in metadata.sorted_tables])

    assert owner.sync_set_id in dump
    for secret in (owner.sync_code, new_code, owner.device_token, guest.device_token, "127.0.0.1"):
        assert secret not in dump
