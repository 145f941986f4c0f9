"""An equirectangular projection, accurate enough for sizes within a city."""

import math

METERS_PER_DEGREE = 111_195


def get_meters_per_degree(latitude: float) -> tuple[float, float]:
    """Return the length of one degree of longitude and of latitude at `latitude`."""
    return METERS_PER_DEGREE * math.cos(math.radians(latitude)), METERS_PER_DEGREE
