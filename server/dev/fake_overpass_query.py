"""Parses the subset of Overpass QL that the watch job sends."""

import re
from dataclasses import dataclass, field
from datetime import UTC, datetime

from awning.geo import get_distance_m
from awning.watch.grid import Bounds

NUMBER = r"-?\d+(?:\.\d+)?"
TAG_FILTER = r'\[~"(?P<key>[^"]+)"~"(?P<value>[^"]+)"\]'
REGION_PATTERN = re.compile(
    rf"nwr\(around:(?P<around>{NUMBER}(?:,{NUMBER}){{2}})\)"
    rf"(?:\((?P<bounds>{NUMBER}(?:,{NUMBER}){{3}})\))?{TAG_FILTER}"
    r'(?:\(newer:"(?P<newer>\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ)"\))?;'
)
CANDIDATE_PATTERN = re.compile(rf"nwr\.candidates{TAG_FILTER};")
ID_PATTERN = re.compile(r"(node|way|relation)\(id:(\d+(?:,\d+)*)\);")
# What remains of a query after its statements and whitespace are removed.
FRAME_PATTERN = re.compile(r"\[out:json\]\[timeout:\d+\];\(\)->\.candidates;\(\);outcentermeta;")

WHOLE_WORLD = Bounds(-90, -180, 90, 180)
EARLIEST_TIME = datetime.min.replace(tzinfo=UTC)


@dataclass
class TagFilter:
    key_pattern: str
    value_pattern: str
    _key_matches: dict[str, bool] = field(default_factory=dict)

    def matches(self, tags: dict[str, str]) -> bool:
        for key, value in tags.items():
            if key not in self._key_matches:
                self._key_matches[key] = re.search(self.key_pattern, key) is not None
            if self._key_matches[key] and re.search(self.value_pattern, value):
                return True
        return False


@dataclass(frozen=True)
class RegionFilter:
    radius_m: float
    lat: float
    lon: float
    bounds: Bounds
    tag_filter: TagFilter
    newer_than: datetime

    def contains(self, lat: float, lon: float) -> bool:
        south, west, north, east = self.bounds
        return (
            south <= lat <= north
            and west <= lon <= east
            and get_distance_m(self.lat, self.lon, lat, lon) <= self.radius_m
        )


@dataclass(frozen=True)
class Query:
    regions: list[RegionFilter]
    candidate_filters: list[TagFilter]
    place_ids: list[str]


def parse_region(match: re.Match[str]) -> RegionFilter:
    radius_m, lat, lon = map(float, match["around"].split(","))
    bounds = Bounds(*map(float, match["bounds"].split(","))) if match["bounds"] else WHOLE_WORLD
    if not (
        -90 <= bounds.south <= bounds.north <= 90 and -180 <= bounds.west <= bounds.east <= 180
    ):
        raise ValueError(f"The bounding box {bounds} is out of range")
    newer_than = datetime.fromisoformat(match["newer"]) if match["newer"] else EARLIEST_TIME
    tag_filter = TagFilter(match["key"], match["value"])
    return RegionFilter(radius_m, lat, lon, bounds, tag_filter, newer_than)


def parse_query(text: str) -> Query:
    """Raise `ValueError` if `text` has anything but the supported statements."""
    frame = ID_PATTERN.sub("", CANDIDATE_PATTERN.sub("", REGION_PATTERN.sub("", text)))
    if not FRAME_PATTERN.fullmatch("".join(frame.split())):
        raise ValueError(f"Unsupported Overpass QL: {frame}")
    return Query(
        regions=[parse_region(match) for match in REGION_PATTERN.finditer(text)],
        candidate_filters=[TagFilter(*groups) for groups in CANDIDATE_PATTERN.findall(text)],
        place_ids=[
            f"{element_type}/{element_id}"
            for element_type, element_ids in ID_PATTERN.findall(text)
            for element_id in element_ids.split(",")
        ],
    )
