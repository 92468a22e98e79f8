"""Distances on the sphere, in Python and as SQL expressions."""

import math

from sqlalchemy import ColumnElement, Double, Integer, SQLColumnExpression, cast, func

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)

Coordinate = SQLColumnExpression[float] | float


def normalize_longitude(lon: float) -> float:
    """Return the equivalent of `lon` in [-180, 180)."""
    return (lon + 180) % 360 - 180


def get_distance_m(lat_a: float, lon_a: float, lat_b: float, lon_b: float) -> float:
    """Return the haversine distance between two points."""
    haversine = (
        math.sin(math.radians(lat_b - lat_a) / 2) ** 2
        + math.cos(math.radians(lat_a))
        * math.cos(math.radians(lat_b))
        * math.sin(math.radians(lon_b - lon_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


def build_distance_m(
    lat_a: SQLColumnExpression[float],
    lon_a: SQLColumnExpression[float],
    lat_b: Coordinate,
    lon_b: Coordinate,
) -> ColumnElement[float]:
    """Return `get_distance_m` as an SQL expression."""
    lat_term = func.power(func.sin(func.radians(lat_a - lat_b) * 0.5), 2)
    lon_term = func.power(func.sin(func.radians(lon_a - lon_b) * 0.5), 2)
    haversine = lat_term + func.cos(func.radians(lat_a)) * func.cos(func.radians(lat_b)) * lon_term
    return func.asin(func.sqrt(func.least(haversine, 1)), type_=Double) * (2 * EARTH_RADIUS_M)


def build_rounded_distance_m(distance_m: ColumnElement[float]) -> ColumnElement[int]:
    """Round to the 10 m in which distances are shown."""
    return cast(distance_m * 0.1, Integer) * 10


def move_point(
    lat: float, lon: float, distance_m: float, bearing_degrees: float
) -> tuple[float, float]:
    """Return the latitude and longitude at `distance_m` along a bearing (0 is north)."""
    angle = distance_m / EARTH_RADIUS_M
    bearing = math.radians(bearing_degrees)
    sin_lat, cos_lat = math.sin(math.radians(lat)), math.cos(math.radians(lat))
    sin_end_lat = sin_lat * math.cos(angle) + cos_lat * math.sin(angle) * math.cos(bearing)
    lon_offset = math.atan2(
        math.sin(bearing) * math.sin(angle) * cos_lat, math.cos(angle) - sin_lat * sin_end_lat
    )
    return math.degrees(math.asin(sin_end_lat)), normalize_longitude(lon + math.degrees(lon_offset))
