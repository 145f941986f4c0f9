import pytest
import shapely
from pypolyline.cutil import decode_polyline

from routing import map_features
from routing.map_features import get_map_features
from routing.road_data import BoundingBox
from routing.tests.town import create_point

pytestmark = pytest.mark.usefixtures("town_roads")


def create_bbox(span_m, east_m=0, north_m=0):
    south, west = create_point(east_m - span_m / 2, north_m - span_m / 2)
    north, east = create_point(east_m + span_m / 2, north_m + span_m / 2)
    return BoundingBox(west, south, east, north)


def get_points(features):
    polylines = [street["polyline"] for street in features["streets"]]
    polylines += [ring for area in features["water"] + features["parks"] for ring in area["rings"]]
    return [point for polyline in polylines for point in decode_polyline(polyline, 6)]


def test_streets_have_names_and_kinds():
    streets = get_map_features(create_bbox(1000))["streets"]

    kinds = {street["name"]: street["kind"] for street in streets}
    assert (kinds["Market Street"], kinds["Mint Street"]) == ("major", "minor")


def test_the_ways_of_a_street_are_merged():
    streets = get_map_features(create_bbox(3000))["streets"]

    assert [street["name"] for street in streets].count("Market Street") == 1


def test_features_are_clipped_to_the_bbox():
    bbox = create_bbox(800, east_m=-900)

    points = shapely.MultiPoint(get_points(get_map_features(bbox)))

    assert points.bounds == pytest.approx(bbox, abs=1e-6)


def test_an_island_is_a_hole_in_the_river():
    (river,) = get_map_features(create_bbox(1000, east_m=480, north_m=-945))["water"]

    outer, hole = (shapely.Polygon(decode_polyline(ring, 6)) for ring in river["rings"])
    assert outer.contains(hole)


def test_a_large_bbox_has_only_major_streets():
    streets = get_map_features(create_bbox(25_000))["streets"]

    assert {street["kind"] for street in streets} == {"major"}


def test_a_larger_bbox_has_simpler_lines():
    detailed, simplified = (get_map_features(create_bbox(span_m)) for span_m in (5000, 7900))

    assert len(simplified["streets"]) == len(detailed["streets"])
    assert len(get_points(simplified)) < len(get_points(detailed))


@pytest.mark.parametrize("bbox", [BoundingBox(1, 1, 1.01, 1.01), BoundingBox(-180, -90, 180, 90)])
def test_a_distant_or_global_bbox_is_empty(bbox):
    assert get_map_features(bbox) == {"streets": [], "water": [], "parks": []}


def test_the_feature_limit_drops_minor_streets_first(monkeypatch):
    monkeypatch.setattr(map_features, "MAX_FEATURE_COUNT", 20)

    features = get_map_features(create_bbox(4500))

    assert {street["kind"] for street in features["streets"]} == {"major"}


def test_the_point_count_is_limited(monkeypatch):
    monkeypatch.setattr(map_features, "MAX_POINT_COUNT", 500)

    assert 400 < len(get_points(get_map_features(create_bbox(4500)))) <= 500
