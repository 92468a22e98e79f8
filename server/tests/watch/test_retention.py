from datetime import timedelta

import pytest
from sqlalchemy import select

from awning.openings.models import PlaceFlag, ReportReason
from awning.places.models import Place, PlaceEvent
from awning.places.suppression import suppress_place
from awning.watch.models import Cell
from awning.watch.retention import delete_expired_watch_data
from tests.watch.harness import build_cafe_tags


async def run_retention(watch, day_count):
    watch.clock.advance(timedelta(days=day_count))
    await delete_expired_watch_data(watch.context)


async def get_place_names(watch):
    return [name for (name,) in await watch.fetch_rows(select(Place.name).order_by(Place.name))]


@pytest.mark.parametrize(("day_count", "expected_count"), [(90, 1), (91, 0)])
async def test_opening_and_event_are_deleted_after_90_days(watch, day_count, expected_count):
    await watch.watch_area()
    watch.add_place(build_cafe_tags())
    await watch.poll()

    await run_retention(watch, day_count)

    assert len(await watch.get_openings()) == expected_count
    assert len(await watch.fetch_rows(select(PlaceEvent))) == expected_count
    assert await get_place_names(watch) == ["Kiln"]


async def test_report_outlives_its_opening(watch, session):
    area = await watch.watch_area()
    watch.add_place(build_cafe_tags())
    await watch.poll()
    (opening,) = await watch.get_openings()
    report = {"report_reason": ReportReason.NOT_NEW, "reported_at": watch.clock.now()}
    session.add(PlaceFlag(sync_set_id=area.sync_set_id, event_id=opening.event_id, **report))
    await session.commit()

    await run_retention(watch, 91)

    assert len(await watch.fetch_rows(select(PlaceFlag))) == 1


async def test_unwatched_cell_keeps_only_announced_and_suppressed_places(watch, session):
    watch.add_old_place(build_cafe_tags("Old"))
    suppressed_id = watch.add_old_place(build_cafe_tags("Suppressed"))
    area = await watch.watch_area()
    watch.add_place(build_cafe_tags("Announced"))
    await watch.poll()
    await suppress_place(session, suppressed_id, watch.clock.now())
    await session.commit()
    await watch.edit_area(area, paused=True)
    await watch.poll()

    await run_retention(watch, 8)

    assert await watch.fetch_rows(select(Cell)) == []
    assert await get_place_names(watch) == ["Announced", "Suppressed"]


@pytest.mark.parametrize(("day_count", "expected_names"), [(365, ["Kiln"]), (366, [])])
async def test_deleted_place_is_kept_for_a_year(watch, day_count, expected_names):
    place_id = watch.add_old_place(build_cafe_tags())
    await watch.watch_area()
    watch.overpass.delete_element(place_id)
    await watch.refresh()

    await run_retention(watch, day_count)

    assert await get_place_names(watch) == expected_names
