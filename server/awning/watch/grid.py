"""The fixed world grid.

Rows are 0.02 degrees (2.2 km) high. Blocks of 8 by 8 cells form tiles, and each row of tiles has
as many columns as keep its cells about square. Columns start at the antimeridian, so no cell or
tile crosses it.
"""

import math
from typing import NamedTuple

from awning.geo import METERS_PER_DEGREE, get_distance_m, normalize_longitude

CELL_HEIGHT_DEGREES = 0.02
TILE_SIZE = 8
# A cell's id is `row * ROW_STRIDE + column`.
ROW_STRIDE = 100_000


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float

    @property
    def center(self) -> tuple[float, float]:
        return (self.south + self.north) / 2, (self.west + self.east) / 2


def get_row(lat: float) -> int:
    return math.floor((lat + 90) / CELL_HEIGHT_DEGREES)


def get_column_count(row: int) -> int:
    tile_height = TILE_SIZE * CELL_HEIGHT_DEGREES
    tile_center_lat = (row // TILE_SIZE + 0.5) * tile_height - 90
    tile_count = round(360 * math.cos(math.radians(tile_center_lat)) / tile_height)
    return TILE_SIZE * max(tile_count, 1)


def get_unwrapped_column(row: int, lon: float) -> int:
    """Return the column of `lon`, which is out of range if `lon` is outside [-180, 180)."""
    return math.floor((lon + 180) / 360 * get_column_count(row))


def build_cell_id(row: int, column: int) -> int:
    return row * ROW_STRIDE + column % get_column_count(row)


def split_cell_id(cell_id: int) -> tuple[int, int]:
    """Return the row and the column."""
    return divmod(cell_id, ROW_STRIDE)


def get_cell_id(lat: float, lon: float) -> int:
    row = get_row(lat)
    return build_cell_id(row, get_unwrapped_column(row, lon))


def get_cell_bounds(cell_id: int) -> Bounds:
    row, column = split_cell_id(cell_id)
    width = 360 / get_column_count(row)
    south = row * CELL_HEIGHT_DEGREES - 90
    west = column * width - 180
    return Bounds(south, west, south + CELL_HEIGHT_DEGREES, west + width)


def get_distance_to_cell_m(lat: float, lon: float, cell_id: int) -> float:
    bounds = get_cell_bounds(cell_id)
    center_lon = bounds.center[1]
    unwrapped_lon = center_lon + normalize_longitude(lon - center_lon)
    nearest_lat = min(max(lat, bounds.south), bounds.north)
    nearest_lon = min(max(unwrapped_lon, bounds.west), bounds.east)
    return get_distance_m(lat, lon, nearest_lat, nearest_lon)


def get_circle_cell_ids(lat: float, lon: float, radius_m: float) -> list[int]:
    """Return the cells that a circle touches."""
    # The extra metre covers the error of the planar approximations below.
    padded_radius_m = radius_m + 1
    lat_offset = padded_radius_m / METERS_PER_DEGREE
    lon_offset = lat_offset / math.cos(math.radians(abs(lat) + lat_offset))
    cell_ids = (
        build_cell_id(row, column)
        for row in range(get_row(lat - lat_offset), get_row(lat + lat_offset) + 1)
        for column in range(
            get_unwrapped_column(row, lon - lon_offset),
            get_unwrapped_column(row, lon + lon_offset) + 1,
        )
    )
    return [
        cell_id
        for cell_id in cell_ids
        if get_distance_to_cell_m(lat, lon, cell_id) <= padded_radius_m
    ]
