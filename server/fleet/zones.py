import shapely

from common.geo import Coordinate
from fleet.models import Zone


def contains_point(zone: Zone, point: Coordinate) -> bool:
    """A zone's boundary is inside it; its holes are not."""
    return bool(shapely.intersects_xy(zone.geometry, point.lng, point.lat))


def find_zone(point: Coordinate) -> Zone | None:
    """Return the zone that contains `point`, or the smallest one where zones overlap."""
    zones = [zone for zone in Zone.objects.order_by("name") if contains_point(zone, point)]
    return min(zones, key=lambda zone: shapely.area(zone.geometry), default=None)
