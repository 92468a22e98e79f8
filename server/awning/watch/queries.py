"""Builds Overpass QL. No text from a user or from the map enters a query."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import UTC, datetime

from awning.places.categories import (
    CATEGORY_TAGS,
    CLOSED_PREFIXES,
    PLANNED_PREFIXES,
    VACANT,
    VENUE_KEYS,
)
from awning.watch.regions import Region

QUERY_TIMEOUT_SECONDS = 120

PREFIX_PATTERN = "|".join(PLANNED_PREFIXES + CLOSED_PREFIXES)
KEY_FILTER = f'[~"^(({PREFIX_PATTERN}):)?({"|".join(VENUE_KEYS)})$"~"."]'
# Every `shop` is a venue, but only these values of the other keys are.
VALUE_PATTERN = "|".join(
    [*(value for _, key, values in CATEGORY_TAGS if key != "shop" for value in values), VACANT]
)
VENUE_FILTERS = (
    f'[~"(amenity|leisure|tourism)$"~"(^|;) *({VALUE_PATTERN}) *(;|$)"]',
    '[~"(^|:)shop$"~"."]',
)


def build_region_statement(region: Region, newer_than: datetime | None) -> str:
    lat, lon = region.bounds.center
    around = f"(around:{region.radius_m},{lat:.5f},{lon:.5f})"
    # From a radius of 2,000 m, Overpass uses its spatial index first only with a bounding box.
    box = "(" + ",".join(f"{edge:.5f}" for edge in region.bounds) + ")"
    newer = f'(newer:"{newer_than.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}")' if newer_than else ""
    return f"nwr{around}{box}{KEY_FILTER}{newer};"


def build_id_statements(place_ids: Collection[str]) -> list[str]:
    ids_by_type = defaultdict(list)
    for place_id in sorted(place_ids):
        element_type, element_id = place_id.split("/")
        ids_by_type[element_type].append(element_id)
    return [f"{element_type}(id:{','.join(ids)});" for element_type, ids in ids_by_type.items()]


def build_query(regions: Mapping[Region, datetime | None], place_ids: Collection[str]) -> str:
    """Select the venues of each region edited after its time, and `place_ids` whatever they are."""
    lines = [
        f"[out:json][timeout:{QUERY_TIMEOUT_SECONDS}];",
        "(",
        *(build_region_statement(region, newer_than) for region, newer_than in regions.items()),
        ")->.candidates;",
        "(",
        *(f"nwr.candidates{venue_filter};" for venue_filter in VENUE_FILTERS),
        *build_id_statements(place_ids),
        ");",
        "out center meta;",
    ]
    return "\n".join(lines)
