import asyncio

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import select, update

from awning.alerts.models import Alert
from awning.models import metadata
from awning.openings.models import Opening
from awning.places.models import Place, PlaceEvent
from awning.watch import ingestion
from awning.watch.models import Cell
from awning.watch.polling import poll_overpass
from tests.watch.harness import POLL_INTERVAL, build_cafe_tags

venue_tags = st.builds(
    lambda name, prefix, dates: build_cafe_tags(name, prefix=prefix, **dates),
    st.sampled_from([None, "Kiln", "The Kiln", "Fern"]),
    st.sampled_from([None, "planned", "disused"]),
    st.sampled_from([{}, {"opening_date": "2099-04-01"}, {"start_date": "1998"}]),
)
# Each edit is an element id with its new tags, or with None for a deletion.
edits = st.lists(st.tuples(st.integers(1, 4), venue_tags | st.just({}) | st.none()), max_size=4)


async def dump_rows(watch):
    tables = [model.__table__ for model in (Place, PlaceEvent, Opening, Alert)]
    return [await watch.fetch_rows(select(table).order_by(*table.primary_key)) for table in tables]


def apply_edits(watch, element_edits):
    for element_id, tags in element_edits:
        is_mapped = element_id in {element["id"] for element in watch.overpass.get_elements()}
        if is_mapped and tags is None:
            watch.overpass.delete_element(f"node/{element_id}")
        elif is_mapped:
            watch.retag_place(f"node/{element_id}", tags)
        elif tags is not None:
            watch.add_place(tags, element_id=element_id, distance_m=30 * element_id)


async def delete_all_data(watch):
    watch.overpass.replace_elements([])
    async with watch.context.session_factory.begin() as session:
        for table in reversed(metadata.sorted_tables):
            await session.execute(table.delete())


@seed(1)
@settings(
    max_examples=15,
    deadline=None,
    database=None,
    # Each example runs several polls, which makes shrinking take minutes.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(baseline=edits, batches=st.lists(edits, min_size=1, max_size=3))
async def test_replaying_a_response_changes_nothing(watch, baseline, batches):
    await delete_all_data(watch)
    apply_edits(watch, baseline)
    await watch.watch_area()

    for batch in batches:
        apply_edits(watch, batch)
        await watch.refresh()
        expected_rows = await dump_rows(watch)
        async with watch.context.session_factory.begin() as session:
            await session.execute(update(Cell).values(checked_at=None, refreshed_at=None))
        request_count = watch.overpass.request_count

        await watch.run_jobs()

        assert watch.overpass.request_count == request_count + 1
        assert await dump_rows(watch) == expected_rows


@pytest.mark.parametrize("error_type", [asyncio.CancelledError, ConnectionError])
async def test_poll_interrupted_before_commit_loses_and_duplicates_nothing(
    watch, monkeypatch, error_type
):
    await watch.watch_area()
    watch.add_place(build_cafe_tags())

    async def raise_error(*arguments):
        raise error_type

    with monkeypatch.context() as patch:
        patch.setattr(ingestion, "advance_cells", raise_error)
        with pytest.raises(error_type):
            await watch.poll()
    assert await watch.get_openings() == []
    await watch.poll()

    assert await watch.get_states() == [("Kiln", "open")]
    assert await watch.get_alert_kinds() == ["open"]


async def test_two_polls_at_once_write_one_opening_even_without_the_job_lock(watch):
    await watch.watch_area()
    watch.add_place(build_cafe_tags())
    watch.clock.advance(POLL_INTERVAL)

    await asyncio.gather(poll_overpass(watch.context), poll_overpass(watch.context))

    assert await watch.get_states() == [("Kiln", "open")]
    assert await watch.get_alert_kinds() == ["open"]
