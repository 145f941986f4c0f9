from concurrent.futures import ThreadPoolExecutor

import pytest

from common.geo import Coordinate
from routing.engine import acquire_actor
from routing.errors import NoRoadNearbyError
from routing.road_data import get_road_data
from routing.routes import compute_route
from routing.tests.town import TOWN_CENTER, create_point

pytestmark = pytest.mark.usefixtures("town_roads")


def test_an_actor_in_use_is_not_shared():
    with acquire_actor(get_road_data()) as first, acquire_actor(get_road_data()) as second:
        assert first is not second


def test_an_actor_is_reused_after_an_error():
    with acquire_actor(get_road_data()) as expected_actor:
        pass
    with pytest.raises(NoRoadNearbyError):
        compute_route(TOWN_CENTER, Coordinate(0, 0))

    with acquire_actor(get_road_data()) as actor:
        assert actor is expected_actor


def test_concurrent_routes_equal_sequential_routes():
    destinations = [create_point(east_m, 1200) for east_m in range(-1500, 1500, 50)]
    expected = [compute_route(TOWN_CENTER, destination) for destination in destinations]

    with ThreadPoolExecutor(max_workers=8) as executor:
        routes = executor.map(lambda point: compute_route(TOWN_CENTER, point), destinations)

    assert list(routes) == expected
