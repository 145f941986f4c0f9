import pytest

from routing.tests.town import create_point, create_street
from tests.openapi import get_error

ROUTE_QUERY = {"from": "38.89,-77.045", "to": "38.912,-77.015"}
MAP_QUERY = {"bbox": "-77.055,38.88,-77.005,38.92"}
REQUESTS = [("/route", ROUTE_QUERY), ("/map/features", MAP_QUERY)]


def test_route_returns_maneuvers_from_departure_to_arrival(driver_client, town_roads):
    response = driver_client.get("/route", ROUTE_QUERY | {"heading": "359.7"})

    first, *_, last = response.json()["maneuvers"]
    assert (first["type"], last["type"]) == ("depart", "arrive")


def test_map_features_returns_streets_water_and_parks(driver_client, town_roads):
    features = driver_client.get("/map/features", MAP_QUERY).json()

    assert all(features[layer] for layer in ("streets", "water", "parks"))


@pytest.mark.parametrize(("path", "query"), REQUESTS)
def test_the_only_database_query_is_authentication(
    driver_client, town_roads, django_assert_num_queries, path, query
):
    with django_assert_num_queries(1):
        assert driver_client.get(path, query).status_code == 200


@pytest.mark.parametrize(("path", "query"), REQUESTS)
def test_an_access_token_is_required(api_client, path, query):
    assert get_error(api_client.get(path, query)) == (401, "not_authenticated")


@pytest.mark.parametrize(("path", "query"), REQUESTS)
def test_missing_road_data_is_reported(driver_client, road_directory, path, query):
    assert get_error(driver_client.get(path, query)) == (503, "no_road_data")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("from", ""),
        ("from", "38.9"),
        ("from", "38.9,-77,0"),
        ("from", "91,0"),
        ("to", "0,181"),
        ("to", "nan,0"),
        ("to", "north,west"),
        ("heading", "361"),
        ("heading", "inf"),
    ],
)
def test_route_names_the_invalid_parameter(driver_client, name, value):
    response = driver_client.get("/route", ROUTE_QUERY | {name: value})

    assert get_error(response) == (400, "invalid_coordinates")
    assert list(response.json()["fields"]) == [name]


@pytest.mark.parametrize("bbox", ["", "1,2,3", "2,1,1,2", "1,2,2,2", "1,1,2,91", "1,1,2,nan"])
def test_map_features_rejects_an_invalid_bbox(driver_client, bbox):
    response = driver_client.get("/map/features", {"bbox": bbox})

    assert get_error(response) == (400, "invalid_coordinates")


@pytest.mark.parametrize("name", ["from", "to"])
@pytest.mark.parametrize("point", ["38.925,-77.03", "0,0", "90,180", "-90,-180"])
def test_route_reports_a_point_far_from_any_road(driver_client, town_roads, name, point):
    response = driver_client.get("/route", ROUTE_QUERY | {name: point})

    assert get_error(response) == (422, "no_road_nearby")


def test_route_reports_disconnected_roads(driver_client, import_ways):
    import_ways(
        create_street("West Road", (0, 0), (300, 0)),
        create_street("East Road", (3000, 0), (3300, 0)),
    )
    lat, lng = create_point(3100, 0)

    response = driver_client.get("/route", {"from": "38.9,-77.029", "to": f"{lat},{lng}"})

    assert get_error(response) == (422, "no_route")
