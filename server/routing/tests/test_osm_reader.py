import pytest
import shapely

from routing.importing.osm_reader import read_features
from routing.tests.town import create_point, create_street, write_extract

DIAGONAL_STREET = create_street("Long Road", (-1000, -1000), (1000, 1000))
COASTLINE_TAGS = {"natural": "coastline"}
EASTWARD_COASTLINE = (COASTLINE_TAGS, [(-2000, 0), (0, 50), (2000, 0)])
COUNTERCLOCKWISE_SQUARE = [(0, -600), (200, -600), (200, -400), (0, -400), (0, -600)]


@pytest.fixture
def read_areas(tmp_path):
    def read_extract(*ways):
        _, areas = read_features(write_extract(tmp_path / "a.osm.pbf", [DIAGONAL_STREET, *ways]))
        return areas

    return read_extract


def get_kinds_at(areas, east_m, north_m):
    lat, lng = create_point(east_m, north_m)
    return [area.kind for area in areas if area.geometry.contains(shapely.Point(lng, lat))]


@pytest.mark.parametrize(
    ("tags", "expected_kinds"),
    [({"leisure": "park"}, ["park"]), ({"natural": "water"}, ["water"]), ({"landuse": "x"}, [])],
)
def test_a_closed_way_is_classified_by_its_tags(read_areas, tags, expected_kinds):
    areas = read_areas((tags, COUNTERCLOCKWISE_SQUARE))

    assert get_kinds_at(areas, 100, -500) == expected_kinds


def test_a_self_intersecting_area_is_omitted(read_areas):
    assert read_areas(({"leisure": "park"}, [(0, 0), (90, 90), (90, 0), (0, 90), (0, 0)])) == []


def test_a_river_mapped_as_a_line_has_a_width(read_areas):
    areas = read_areas(({"waterway": "river"}, [(0, -500), (0, 500)]))

    assert (get_kinds_at(areas, 9, 0), get_kinds_at(areas, 11, 0)) == (["water"], [])


def test_a_river_in_a_culvert_is_omitted(read_areas):
    assert read_areas(({"waterway": "river", "tunnel": "culvert"}, [(0, 0), (0, 500)])) == []


def test_the_sea_is_on_the_right_of_a_coastline(read_areas):
    areas = read_areas(EASTWARD_COASTLINE)

    assert (get_kinds_at(areas, 0, -300), get_kinds_at(areas, 0, 300)) == (["water"], [])


def test_an_island_is_excluded_from_the_sea(read_areas):
    areas = read_areas(EASTWARD_COASTLINE, (COASTLINE_TAGS, COUNTERCLOCKWISE_SQUARE))

    assert (get_kinds_at(areas, 0, -300), get_kinds_at(areas, 100, -500)) == (["water"], [])


def test_an_incomplete_coastline_yields_no_sea(read_areas):
    assert read_areas((COASTLINE_TAGS, [(-2000, 0), (0, 50)])) == []


def test_a_way_is_split_where_the_extract_omits_a_node(tmp_path):
    street = create_street("Edge Road", (0, 0), (100, 0), (200, 900), (300, 0), (400, 0))
    source_path = write_extract(tmp_path / "a.osm.pbf", [street], omitted_positions=[(200, 900)])

    streets, _ = read_features(source_path)

    assert [len(street.geometry.coords) for street in streets] == [2, 2]
