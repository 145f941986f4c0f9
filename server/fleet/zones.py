from collections.abc import Sequence

import shapely

from common.geo import Coordinate
from fleet.models import Zone


def contains_points(zone: Zone, points: Sequence[Coordinate]) -> list[bool]:
    """Return whether each point is in `zone`. Its boundary is inside it; its holes are not."""
    lats, lngs = [point.lat for point in points], [point.lng for point in points]
    return list(map(bool, shapely.intersects_xy(zone.geometry, lngs, lats)))


def contains_point(zone: Zone, point: Coordinate) -> bool:
    return contains_points(zone, [point])[0]


def find_zones(points: Sequence[Coordinate]) -> list[Zone | None]:
    """Return the zone that contains each point, or the smallest one where zones overlap."""
    zones = sorted(Zone.objects.order_by("name"), key=lambda zone: shapely.area(zone.geometry))
    return [next((zone for zone in zones if contains_point(zone, point)), None) for point in points]


def find_zone(point: Coordinate) -> Zone | None:
    return find_zones([point])[0]
