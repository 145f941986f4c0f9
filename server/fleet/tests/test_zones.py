import pytest
from django.db import IntegrityError

from common.geo import Coordinate
from fleet.models import Zone
from fleet.tests.factories import ZONE_CENTER, ZoneFactory, create_square_polygon
from fleet.zones import contains_point, find_zone

OUTLINE = [[0, 0], [20, 0], [20, 10], [0, 10], [0, 0]]
HOLE = [[4, 4], [6, 4], [6, 6], [4, 6], [4, 4]]


@pytest.mark.parametrize(
    ("point", "expected"),
    [
        pytest.param(Coordinate(lat=2, lng=15), True, id="interior"),
        pytest.param(Coordinate(lat=0, lng=15), True, id="edge"),
        pytest.param(Coordinate(lat=10, lng=20), True, id="vertex"),
        pytest.param(Coordinate(lat=5, lng=5), False, id="hole"),
        pytest.param(Coordinate(lat=15, lng=2), False, id="exterior"),
    ],
)
def test_contains_point(point, expected):
    zone = Zone(polygon={"type": "Polygon", "coordinates": [OUTLINE, HOLE]})

    assert contains_point(zone, point) is expected


def test_find_zone_returns_the_smallest_of_overlapping_zones(db):
    ZoneFactory(name="City")
    district = ZoneFactory(name="District", polygon=create_square_polygon(half_side_degrees=0.01))

    assert find_zone(ZONE_CENTER) == district


def test_find_zone_returns_none_outside_every_zone(db):
    ZoneFactory()

    assert find_zone(Coordinate(0, 0)) is None


def test_database_refuses_a_geometry_that_is_not_a_polygon(db):
    with pytest.raises(IntegrityError):
        ZoneFactory(polygon={"type": "Point", "coordinates": [0, 0]})


@pytest.mark.parametrize("ring", [[[0, 0]], [[]], [["a", None]] * 4])
def test_malformed_polygon_does_not_affect_other_zones(db, ring):
    ZoneFactory(name="Malformed", polygon={"type": "Polygon", "coordinates": [ring]})
    valid_zone = ZoneFactory()

    assert find_zone(ZONE_CENTER) == valid_zone
