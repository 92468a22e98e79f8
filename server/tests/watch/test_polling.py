import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from awning.geo import move_point
from awning.places.models import Place
from awning.plans.models import Plan
from awning.watch.models import Cell
from awning.worker import run_due_jobs
from dev.fake_overpass import Failure
from tests.watch.harness import CENTER, build_cafe_tags

CITY_CENTERS = [move_point(*CENTER, 50_000 * index, 90) for index in range(3)]


async def test_many_areas_share_one_incremental_request(watch):
    for center in CITY_CENTERS * 2:
        await watch.watch_area(center=center, radius_m=1000)
    request_count = watch.overpass.request_count

    await watch.poll()

    assert watch.overpass.request_count == request_count + 1


async def test_no_request_is_sent_before_the_interval_ends(watch):
    await watch.watch_area()

    await watch.poll(after=timedelta(minutes=14))

    assert watch.overpass.request_count == 1


async def test_two_workers_send_a_due_request_once(watch):
    await watch.create_area()

    await asyncio.gather(run_due_jobs(watch.context), run_due_jobs(watch.context))

    assert watch.overpass.request_count == 1


async def test_newer_filter_is_the_instances_time_less_ten_minutes(watch):
    watch.overpass.lag = timedelta(minutes=5)
    await watch.watch_area()

    await watch.poll()

    assert '(newer:"2027-03-10T11:45:01Z")' in watch.overpass.recent_queries[-1]


async def test_query_does_not_depend_on_the_pin(watch):
    area = await watch.watch_area(radius_m=100)
    await watch.edit_area(area, paused=True)
    await watch.poll()

    await watch.watch_area(center=move_point(*CENTER, 300, 45), radius_m=200)

    first_query, second_query = watch.overpass.recent_queries
    assert first_query == second_query


async def test_daily_refresh_notices_a_deletion(watch):
    place_id = watch.add_old_place(build_cafe_tags())
    area = await watch.watch_area()
    watch.overpass.delete_element(place_id)
    await watch.poll()
    assert (await watch.get_status(area)).place_count == 1

    await watch.refresh()

    assert (await watch.get_status(area)).place_count == 0


@pytest.mark.parametrize("failure", list(Failure))
async def test_failure_changes_nothing_and_the_next_success_catches_up(watch, failure):
    await watch.watch_area()
    watch.add_place(build_cafe_tags("Planned", prefix="planned"), bearing=0, element_type="way")
    await watch.poll()
    cursors = await watch.fetch_rows(select(Cell.cursor))
    watch.add_place(build_cafe_tags("Kiln"), bearing=180)
    watch.overpass.failure = failure

    await watch.poll()
    assert await watch.get_states() == [("Planned", "preopening")]
    assert await watch.fetch_rows(select(Cell.cursor)) == cursors

    watch.overpass.failure = None
    await watch.poll()
    assert await watch.get_states() == [("Planned", "preopening"), ("Kiln", "open")]


async def test_partial_response_is_no_baseline(watch):
    for index in range(4):
        watch.add_old_place(build_cafe_tags(f"Cafe {index}"))
    watch.overpass.failure = Failure.TIMEOUT
    area = await watch.watch_area()
    assert (await watch.get_status(area)).place_count is None
    watch.overpass.failure = None

    await watch.poll()

    assert await watch.get_openings() == []


async def test_backoff_starts_at_30_seconds_and_doubles(watch):
    watch.overpass.failure = Failure.RATE_LIMITED
    await watch.watch_area()
    request_counts = []

    for seconds in (29, 9, 59, 17, 119, 32):
        await watch.poll(after=timedelta(seconds=seconds))
        request_counts.append(watch.overpass.request_count)

    assert request_counts == [1, 2, 2, 3, 3, 4]


async def test_region_that_keeps_timing_out_is_split_until_it_fits(watch):
    for bearing in range(0, 360, 30):
        watch.add_old_place(build_cafe_tags(f"Cafe {bearing}"), distance_m=2900, bearing=bearing)
    watch.overpass.max_element_count = 2
    area = await watch.watch_area(radius_m=3000)

    for _ in range(20):
        await watch.poll()

    assert (await watch.get_status(area)).place_count == 12


async def test_cell_that_always_times_out_does_not_block_the_others(watch):
    for index in range(3):
        watch.add_old_place(build_cafe_tags(f"Cafe {index}"))
    watch.overpass.max_element_count = 2
    await watch.watch_area()
    await watch.watch_area(center=CITY_CENTERS[1])
    watch.add_place(build_cafe_tags(), center=CITY_CENTERS[1])

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "open")]


async def test_data_older_than_the_cursor_is_not_applied(watch):
    await watch.watch_area()
    watch.add_place(build_cafe_tags(prefix="planned"))
    await watch.poll()
    watch.overpass.lag = timedelta(hours=2)

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "preopening")]


async def test_lagging_instance_brings_no_backlog_to_a_new_area(watch):
    watch.add_place(build_cafe_tags())
    watch.clock.advance(timedelta(days=1))
    watch.overpass.lag = timedelta(days=2)
    await watch.watch_area()
    watch.overpass.lag = timedelta()

    await watch.poll()

    assert await watch.get_openings() == []


async def test_malformed_element_is_neither_applied_nor_taken_for_deleted(watch):
    await watch.watch_area()
    place_id = watch.add_place(build_cafe_tags("Planned", prefix="planned"), bearing=0)
    await watch.poll()
    watch.retag_place(place_id, build_cafe_tags("NUL \x00"))
    watch.add_place(build_cafe_tags("Kiln"), bearing=180)

    await watch.refresh()

    assert await watch.get_states() == [("Planned", "preopening"), ("Kiln", "open")]


async def test_editor_fields_are_not_stored(watch):
    place_id = watch.add_old_place(build_cafe_tags())
    watch.overpass.get_element(place_id).update(user="mapper", uid=987654, changeset=987654)

    await watch.watch_area()

    (row,) = await watch.fetch_rows(select(Place.__table__))
    assert "mapper" not in str(row)
    assert "987654" not in str(row)


class TestBudget:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"overpass_daily_request_budget": 10})

    @pytest.mark.parametrize(("plan", "expected_count"), [(Plan.PRO, 10), (Plan.FREE, 8)])
    async def test_last_fifth_is_reserved_for_paid_areas(self, watch, plan, expected_count):
        await watch.watch_area(plan=plan)

        for _ in range(12):
            await watch.poll()

        assert watch.overpass.request_count == expected_count

    async def test_what_opened_while_it_was_exhausted_is_found_a_day_later(self, watch):
        await watch.watch_area()
        for _ in range(10):
            await watch.poll()
        watch.add_place(build_cafe_tags())

        await watch.refresh()

        assert await watch.get_states() == [("Kiln", "open")]

    async def test_baselines_use_half_of_it_and_paid_areas_go_first(self, watch):
        for index in range(1, 7):
            await watch.create_area(center=move_point(*CENTER, 50_000 * index, 180), plan=Plan.FREE)

        paid_area = await watch.watch_area(plan=Plan.PRO)

        assert watch.overpass.request_count == 5
        assert (await watch.get_status(paid_area)).place_count == 0
