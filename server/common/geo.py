from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8


class Coordinate(NamedTuple):
    lat: float
    lng: float


def get_distance_m(a: Coordinate, b: Coordinate) -> float:
    """Return the great-circle distance in metres."""
    haversine = (
        sin(radians(b.lat - a.lat) / 2) ** 2
        + cos(radians(a.lat)) * cos(radians(b.lat)) * sin(radians(b.lng - a.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(haversine)))
