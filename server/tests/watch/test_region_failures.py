"""One region's failure must not stop the others."""

from contextlib import suppress

import pytest

from awning.geo import move_point
from awning.watch import polling
from awning.watch.grid import get_cell_id
from dev.fake_overpass import Failure, build_html_response
from dev.fake_overpass_query import parse_query
from tests.watch.harness import CENTER, build_cafe_tags

FAILING_CENTER = move_point(*CENTER, 50_000, 90)


async def test_region_that_is_always_refused_does_not_block_the_others(watch, monkeypatch):
    build_response = watch.overpass.build_response

    def refuse_region(query_text, user_agent):
        if any(region.contains(*FAILING_CENTER) for region in parse_query(query_text).regions):
            return build_html_response(Failure.OVERLOADED)
        return build_response(query_text, user_agent)

    monkeypatch.setattr(watch.overpass, "build_response", refuse_region)
    await watch.watch_area()
    await watch.watch_area(center=FAILING_CENTER)
    watch.add_place(build_cafe_tags())

    await watch.poll()

    assert await watch.get_states() == [("Kiln", "open")]


async def test_region_that_cannot_be_stored_leaves_the_shared_request(watch, monkeypatch):
    apply_response = polling.apply_response

    async def fail_for_region(session, fetch, *args, **kwargs):
        if get_cell_id(*FAILING_CENTER) in fetch.cell_ids:
            raise RuntimeError("The response cannot be stored")
        await apply_response(session, fetch, *args, **kwargs)

    await watch.watch_area()
    await watch.watch_area(center=FAILING_CENTER)
    monkeypatch.setattr(polling, "apply_response", fail_for_region)
    watch.add_place(build_cafe_tags())

    with pytest.raises(RuntimeError):
        await watch.poll()
    for _ in range(2):
        with suppress(RuntimeError):
            await watch.poll()

    assert await watch.get_states() == [("Kiln", "open")]
