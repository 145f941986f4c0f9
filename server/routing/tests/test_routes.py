import re
from itertools import pairwise

import pytest
from pypolyline.cutil import decode_polyline

from common.geo import Coordinate, get_distance_m
from routing.road_data import DrivingSide
from routing.routes import compute_route
from routing.tests.town import (
    TOWN_CENTER,
    create_point,
    create_street,
    find_junction,
    generate_town,
    import_file,
)

WEST_OF_ROUNDABOUT = create_point(660, 698)
SOUTHWEST_OF_ROUNDABOUT = create_point(700, 632)
EAST_OF_ROUNDABOUT = create_point(860, 704)
NORTHEAST_OF_ROUNDABOUT = create_point(820, 768)


@pytest.fixture(scope="module")
def left_hand_road_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("left-hand")
    source_path = generate_town(directory / "town.osm.pbf", DrivingSide.LEFT)
    import_file(source_path, directory, DrivingSide.LEFT)
    return directory


@pytest.fixture
def left_hand_roads(left_hand_road_directory, settings):
    settings.ROAD_DATA_DIRECTORY = left_hand_road_directory


@pytest.fixture
def crosstown_route(town_roads):
    return compute_route(create_point(-1500, -1300), create_point(1300, 1500))


def get_street_names(route):
    return [maneuver["streetName"] for maneuver in route["maneuvers"][:-1]]


def get_points(route):
    return [Coordinate(lat, lng) for lng, lat in decode_polyline(route["polyline"], 6)]


def get_roundabout_exit(route):
    (maneuver,) = [maneuver for maneuver in route["maneuvers"] if maneuver["type"] == "roundabout"]
    return maneuver["roundaboutExit"]


def test_a_turn_has_its_direction_street_and_instruction(town_roads):
    route = compute_route(create_point(-80, 0), create_point(-3, -70))

    depart, turn, arrive = route["maneuvers"]
    assert (depart["type"], turn["type"], arrive["type"]) == ("depart", "right", "arrive")
    assert turn["streetName"] == "Central Avenue"
    assert turn["instruction"] == "Turn right onto Central Avenue."


@pytest.mark.parametrize(
    ("ramp_end", "expected_type"),
    [((500, 400), "left"), ((500, -400), "right"), ((900, -100), "keep_right")],
)
def test_a_ramp_is_a_turn_or_a_fork_by_its_angle(import_ways, ramp_end, expected_type):
    import_ways(
        create_street("Main Road", (0, 0), (500, 0), (1000, 0), highway="primary"),
        ({"highway": "motorway_link", "oneway": "yes"}, [(500, 0), ramp_end]),
    )

    route = compute_route(create_point(100, 0), create_point(*ramp_end))

    assert route["maneuvers"][1]["type"] == expected_type


def test_begin_index_is_the_polyline_point_of_the_turn(town_roads):
    route = compute_route(create_point(-80, 0), create_point(-3, -70))

    turn_point = get_points(route)[route["maneuvers"][1]["beginIndex"]]
    assert get_distance_m(turn_point, TOWN_CENTER) < 1


def test_maneuvers_cover_the_polyline_without_gaps(crosstown_route):
    maneuvers = crosstown_route["maneuvers"]

    assert maneuvers[0]["beginIndex"] == 0
    assert all(first["endIndex"] == second["beginIndex"] for first, second in pairwise(maneuvers))
    assert maneuvers[-1]["endIndex"] == len(get_points(crosstown_route)) - 1


def test_distance_is_the_length_of_the_polyline(crosstown_route):
    length_m = sum(get_distance_m(a, b) for a, b in pairwise(get_points(crosstown_route)))

    assert crosstown_route["distanceM"] == pytest.approx(length_m, rel=0.01)


def test_spoken_instructions_have_no_distance_or_following_maneuver(crosstown_route):
    for maneuver in crosstown_route["maneuvers"]:
        assert not re.search("meters|Then", maneuver["spokenInstruction"])


def test_a_one_way_street_is_driven_in_its_direction(town_roads, town_file):
    west = find_junction(town_file, "Mint Street", "11th Street")
    east = find_junction(town_file, "Mint Street", "12th Street")

    assert get_street_names(compute_route(west, east)) == ["Mint Street"]


def test_a_one_way_street_is_avoided_against_its_direction(town_roads, town_file):
    west = find_junction(town_file, "Mint Street", "11th Street")
    east = find_junction(town_file, "Mint Street", "12th Street")

    assert compute_route(east, west)["distanceM"] > get_distance_m(east, west) + 200


def test_the_banned_left_turn_is_avoided(town_roads):
    route = compute_route(create_point(-50, 0), create_point(1, 50))

    assert route["distanceM"] > 300


def test_the_opposite_left_turn_at_the_same_junction_is_taken(town_roads):
    route = compute_route(create_point(50, 0), create_point(-1, -50))

    assert [maneuver["type"] for maneuver in route["maneuvers"]] == ["depart", "left", "arrive"]


def test_the_river_is_crossed_on_the_nearest_bridge(town_roads):
    route = compute_route(create_point(-990, 470), create_point(-1270, 370))

    assert get_street_names(route) == ["Riverside Drive", "Market Street", "Ferry Road"]


@pytest.mark.parametrize(("heading", "is_eastbound"), [(90, True), (270, False)])
def test_the_route_departs_in_the_direction_of_heading(town_roads, heading, is_eastbound):
    route = compute_route(create_point(580, 0), create_point(1000, 0), heading)

    first_point, second_point, *_ = get_points(route)
    assert (second_point.lng > first_point.lng) == is_eastbound


def test_heading_selects_the_road_being_driven_over_a_closer_cross_street(town_roads):
    route = compute_route(create_point(9, -14), create_point(500, 0), heading=90)

    assert get_street_names(route) == ["Market Street"]


def test_a_heading_across_the_road_still_departs_from_that_road(town_roads):
    origin = create_point(580, 0)

    route = compute_route(origin, create_point(1000, 0), heading=0)

    assert get_distance_m(get_points(route)[0], origin) < 10


def test_a_route_to_the_origin_has_no_length(town_roads):
    route = compute_route(create_point(580, 0), create_point(580, 0))

    assert route["distanceM"] == 0


@pytest.mark.parametrize(
    ("destination", "expected_exit"),
    [(SOUTHWEST_OF_ROUNDABOUT, 1), (EAST_OF_ROUNDABOUT, 2), (NORTHEAST_OF_ROUNDABOUT, 3)],
)
def test_roundabout_exits_in_right_hand_traffic(town_roads, destination, expected_exit):
    route = compute_route(WEST_OF_ROUNDABOUT, destination, heading=90)

    assert (route["drivingSide"], get_roundabout_exit(route)) == ("right", expected_exit)


@pytest.mark.parametrize(
    ("destination", "expected_exit"),
    [(NORTHEAST_OF_ROUNDABOUT, 1), (EAST_OF_ROUNDABOUT, 2), (SOUTHWEST_OF_ROUNDABOUT, 3)],
)
def test_roundabout_exits_in_left_hand_traffic(left_hand_roads, destination, expected_exit):
    route = compute_route(WEST_OF_ROUNDABOUT, destination, heading=90)

    assert (route["drivingSide"], get_roundabout_exit(route)) == ("left", expected_exit)
