import pytest

from common.geo import Coordinate
from routing.errors import RoutingUnavailableError
from routing.routes import compute_route
from routing.tests.town import TOWN_CENTER, create_point, create_street
from routing.travel_times import estimate_travel_seconds, get_eta_seconds, get_travel_seconds

IN_TOWN = create_point(1000, 0)
OUTSIDE_TOWN = create_point(0, 5000)


def test_each_cell_is_the_duration_of_that_route(town_roads):
    origins = [create_point(-1500, -1300), create_point(580, 0)]
    destinations = [create_point(1300, 1500), create_point(-600, 1200), IN_TOWN]

    matrix = get_travel_seconds(origins, destinations)

    for origin, row in zip(origins, matrix, strict=True):
        expected = [compute_route(origin, point)["durationS"] for point in destinations]
        assert row == pytest.approx(expected, rel=0.05)


def test_a_point_far_from_any_road_affects_only_its_own_cells(town_roads):
    [[seconds]] = get_travel_seconds([TOWN_CENTER], [IN_TOWN])

    matrix = get_travel_seconds([Coordinate(0, 0), TOWN_CENTER], [IN_TOWN, OUTSIDE_TOWN])

    assert seconds > 0
    assert matrix == [[None, None], [seconds, None]]


def test_disconnected_roads_have_no_travel_time(import_ways):
    import_ways(
        create_street("West Road", (0, 0), (300, 0)),
        create_street("East Road", (3000, 0), (3300, 0)),
    )

    assert get_travel_seconds([create_point(100, 0)], [create_point(3100, 0)]) == [[None]]


def test_no_destinations_give_empty_rows(town_roads):
    assert get_travel_seconds([TOWN_CENTER], []) == [[]]


def test_equal_origins_each_have_a_row(town_roads):
    first_row, second_row = get_travel_seconds([TOWN_CENTER, TOWN_CENTER], [IN_TOWN])

    assert first_row == second_row != [None]


def test_a_matrix_above_the_engine_limit_connects_the_whole_town(town_roads):
    offsets_m = range(-1750, 1751, 500)
    points = [create_point(east_m, north_m) for east_m in offsets_m for north_m in offsets_m]

    matrix = get_travel_seconds(points, points)

    assert sum(seconds is not None for row in matrix for seconds in row) == 64 * 64


def test_travel_seconds_require_road_data(road_directory):
    with pytest.raises(RoutingUnavailableError):
        get_travel_seconds([TOWN_CENTER], [IN_TOWN])


def test_the_estimate_assumes_25_kilometers_per_hour():
    assert estimate_travel_seconds(25_000) == pytest.approx(3600)


def test_eta_is_the_drive_time_by_road(town_roads):
    assert [[get_eta_seconds(TOWN_CENTER, IN_TOWN)]] == get_travel_seconds([TOWN_CENTER], [IN_TOWN])


def test_eta_is_estimated_for_a_point_far_from_any_road(town_roads):
    assert get_eta_seconds(TOWN_CENTER, OUTSIDE_TOWN) == pytest.approx(720, abs=1)


def test_eta_is_estimated_without_road_data(road_directory):
    assert get_eta_seconds(TOWN_CENTER, IN_TOWN) == pytest.approx(144, abs=1)
