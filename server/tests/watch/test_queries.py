from datetime import UTC, datetime

from awning.watch.grid import Bounds
from awning.watch.queries import build_query
from awning.watch.regions import Region


def test_query_has_the_form_that_overpass_accepts():
    region = Region(frozenset(), Bounds(52.46, 13.29, 52.58, 13.5), radius_m=9500)
    newer_than = datetime(2027, 3, 6, 20, 0, tzinfo=UTC)

    query = build_query({region: newer_than}, ["way/7", "node/1", "relation/9", "node/2"])

    assert query.splitlines() == [
        "[out:json][timeout:120];",
        "(",
        "nwr(around:9500,52.52000,13.39500)(52.46000,13.29000,52.58000,13.50000)"
        '[~"^((construction|planned|proposed|disused|was|abandoned):)?'
        '(amenity|shop|leisure|tourism)$"~"."](newer:"2027-03-06T20:00:00Z");',
        ")->.candidates;",
        "(",
        'nwr.candidates[~"(amenity|leisure|tourism)$"~"(^|;) *(wine_bar|cafe|ice_cream|restaurant|'
        'fast_food|bar|pub|biergarten|gallery|fitness_centre|gym|vacant) *(;|$)"];',
        'nwr.candidates[~"(^|:)shop$"~"."];',
        "node(id:1,2);",
        "relation(id:9);",
        "way(id:7);",
        ");",
        "out center meta;",
    ]
