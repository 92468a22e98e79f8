from datetime import timedelta

import pytest
from sqlalchemy import select

from awning.areas.models import Area
from awning.geocoding.models import CachedSearch
from awning.openings.models import PlaceFlag
from awning.rate_limits.models import RateLimitCounter
from awning.retention import (
    delete_expired_rate_limits,
    delete_expired_searches,
    delete_expired_sync_records,
)
from awning.sync.models import AppliedOperation
from tests.factories import START_TIME, create_area
from tests.place_factories import create_event, create_opening

SECOND = timedelta(seconds=1)


@pytest.mark.parametrize(
    ("model", "values", "job"),
    [
        (RateLimitCounter, {"use_count": 1}, delete_expired_rate_limits),
        (CachedSearch, {"results": []}, delete_expired_searches),
    ],
)
async def test_row_is_deleted_when_it_expires(context, session, model, values, job):
    session.add(model(key_digest=b"expired", expires_at=START_TIME, **values))
    session.add(model(key_digest=b"current", expires_at=START_TIME + SECOND, **values))
    await session.commit()

    await job(context)

    assert (await session.scalars(select(model.key_digest))).all() == [b"current"]


async def test_tombstone_is_kept_for_30_days(context, session, sync_set):
    cutoff = START_TIME - timedelta(days=30)
    await create_area(session, sync_set, name="Active")
    await create_area(session, sync_set, name="Recent", deleted_at=cutoff)
    await create_area(session, sync_set, name="Expired", deleted_at=cutoff - SECOND)
    await session.commit()

    await delete_expired_sync_records(context)

    assert set(await session.scalars(select(Area.name))) == {"Active", "Recent"}


async def test_operation_id_is_kept_for_a_year(context, session, sync_set):
    cutoff = START_TIME - timedelta(days=365)
    session.add_all(
        AppliedOperation(sync_set_id=sync_set.id, operation_id=operation_id, applied_at=applied_at)
        for operation_id, applied_at in [("recent", cutoff), ("expired", cutoff - SECOND)]
    )
    await session.commit()

    await delete_expired_sync_records(context)

    assert (await session.scalars(select(AppliedOperation.operation_id))).all() == ["recent"]


@pytest.mark.parametrize(
    ("has_opening", "reported_at", "is_kept"),
    [
        (True, None, True),
        (False, None, False),
        (False, START_TIME - timedelta(days=89), True),
        (False, START_TIME - timedelta(days=91), False),
    ],
)
async def test_flag_is_kept_with_its_opening_or_a_recent_report(
    context, session, sync_set, has_opening, reported_at, is_kept
):
    event = await create_event(session)
    if has_opening:
        await create_opening(session, await create_area(session, sync_set), event)
    session.add(PlaceFlag(sync_set_id=sync_set.id, event_id=event.id, reported_at=reported_at))
    await session.commit()

    await delete_expired_sync_records(context)

    assert (await session.scalar(select(PlaceFlag.event_id)) is not None) == is_kept
