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
from tests.place_factories import create_event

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


@pytest.mark.parametrize(("age_in_days", "expected_note"), [(90, "Closed"), (91, None)])
async def test_report_is_erased_after_90_days_and_the_place_stays_hidden(
    context, session, sync_set, age_in_days, expected_note
):
    flag = PlaceFlag(
        sync_set_id=sync_set.id,
        event_id=(await create_event(session)).id,
        hidden=True,
        report_note="Closed",
        reported_at=START_TIME - timedelta(days=age_in_days),
    )
    session.add(flag)
    await session.commit()

    await delete_expired_sync_records(context)

    await session.refresh(flag)
    assert (flag.report_note, flag.hidden) == (expected_note, True)
