"""Merges cells into the regions that Overpass is asked about."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from itertools import product

from awning.geo import METERS_PER_DEGREE, get_distance_m
from awning.watch.grid import ROW_STRIDE, TILE_SIZE, Bounds, get_cell_bounds, split_cell_id

# Overpass selects a way by its outline, which can lie outside the cell that holds its centre.
MARGIN_M = 100
NEIGHBOR_OFFSETS = [row * ROW_STRIDE + column for row, column in product((-1, 0, 1), repeat=2)]


@dataclass(frozen=True)
class Region:
    """Adjacent cells of one tile, with a bounding box and a circle that each contain them all."""

    cell_ids: frozenset[int]
    bounds: Bounds
    radius_m: int


def build_region(cell_ids: frozenset[int]) -> Region:
    souths, wests, norths, easts = zip(*map(get_cell_bounds, cell_ids), strict=True)
    lat_margin = MARGIN_M / METERS_PER_DEGREE
    lon_margin = lat_margin / math.cos(math.radians(min(souths)))
    bounds = Bounds(
        south=min(souths) - lat_margin,
        west=max(min(wests) - lon_margin, -180),
        north=max(norths) + lat_margin,
        east=min(max(easts) + lon_margin, 180),
    )
    corner_distances_m = (
        get_distance_m(*bounds.center, lat, bounds.west) for lat in (bounds.south, bounds.north)
    )
    return Region(cell_ids, bounds, math.ceil(max(corner_distances_m)))


def get_block_size(timeout_count: int) -> int:
    """Return the width in cells to which regions are limited. Each repeated timeout halves it."""
    return max(TILE_SIZE >> max(timeout_count - 1, 0), 1)


def find_connected_groups(cell_ids: Iterable[int]) -> Iterator[frozenset[int]]:
    remaining = set(cell_ids)
    while remaining:
        group: set[int] = set()
        frontier = {min(remaining)}
        while frontier:
            group |= frontier
            remaining -= frontier
            frontier = remaining & {
                cell_id + offset for cell_id in frontier for offset in NEIGHBOR_OFFSETS
            }
        yield frozenset(group)


def merge_cells(timeout_counts: Mapping[int, int]) -> list[Region]:
    """Partition cells, given as ids with their timeout counts, into regions."""
    blocks = defaultdict(list)
    for cell_id, timeout_count in sorted(timeout_counts.items()):
        row, column = split_cell_id(cell_id)
        size = get_block_size(timeout_count)
        blocks[size, row // size, column // size].append(cell_id)
    return [
        build_region(group) for block in blocks.values() for group in find_connected_groups(block)
    ]
