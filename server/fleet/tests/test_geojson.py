import json
import math

import pytest
from django.core.exceptions import ValidationError

from fleet.geojson import MAX_GEOJSON_BYTES, MAX_VERTEX_COUNT, parse_zone_polygon

OUTLINE = [[0, 0], [10, 0], [10, 10], [0, 10], [0, 0]]
HOLE = [[4, 4], [6, 4], [6, 6], [4, 4]]


def create_polygon(*rings):
    return {"type": "Polygon", "coordinates": list(rings)}


def create_feature(geometry):
    return {"type": "Feature", "properties": {"name": "Gràcia"}, "geometry": geometry}


def create_collection(*geometries):
    return {"type": "FeatureCollection", "features": list(map(create_feature, geometries))}


def create_circle(vertex_count):
    angles = [math.tau * index / vertex_count for index in range(vertex_count)]
    return create_polygon([[math.cos(angle), math.sin(angle)] for angle in [*angles, 0]])


POLYGON = create_polygon(OUTLINE, HOLE)
POINT = {"type": "Point", "coordinates": [1, 1]}

EQUIVALENT_DOCUMENTS = {
    "Polygon": POLYGON | {"bbox": [0, 0, 10, 10]},
    "Feature": create_feature(POLYGON),
    "FeatureCollection": create_collection(POLYGON),
    "FeatureCollection with other features": create_collection(POINT, None, POLYGON),
    "MultiPolygon": create_collection({"type": "MultiPolygon", "coordinates": [[OUTLINE, HOLE]]}),
    "GeometryCollection": {"type": "GeometryCollection", "geometries": [POLYGON]},
    "altitudes": create_polygon([[*position, 12.5] for position in OUTLINE], HOLE),
}

INVALID_DOCUMENTS = [
    ("The outline is open", create_polygon(OUTLINE[:-1])),
    ("Hole 1 is open", create_polygon(OUTLINE, HOLE[:-1])),
    (
        "crosses itself.* near longitude 5.00000, latitude 5.00000",
        create_polygon([[0, 0], [10, 10], [10, 0], [0, 10], [0, 0]]),
    ),
    ("A hole lies outside", create_polygon(OUTLINE, [[20, 20], [21, 20], [21, 21], [20, 20]])),
    ("Point 2 of the outline.* out of range", create_polygon([[0, 0], [37.7, -122.4]])),
    ("WGS 84 degrees", create_polygon([[-8575605.4, 4707174.0]])),
    ("out of range", create_polygon([[math.nan, 0]])),
    ("out of range", create_polygon([[10**400, 0]])),
    ("must be two numbers", create_polygon([["0", "0"]])),
    ("must be two numbers", create_polygon([[True, False]])),
    ("at least three different points", create_polygon([[0, 0], [1, 1], [0, 0]])),
    ("at least three different points", create_polygon([])),
    ("fewer than three different points", create_polygon([[0, 0]] * 4)),
    ("180th meridian", create_polygon([[179, 0], [-179, 0], [-179, 1], [179, 0]])),
    ("list of rings", {"type": "Polygon"}),
    ("holds 2 polygons", create_collection(POLYGON, POLYGON)),
    ("No polygon was found", {"type": "LineString", "coordinates": OUTLINE}),
    ("No polygon was found", {"type": ["Polygon"]}),
    ("No polygon was found", None),
    ("10,001 points; the limit is 10,000", create_circle(MAX_VERTEX_COUNT + 1)),
]


@pytest.mark.parametrize("name", EQUIVALENT_DOCUMENTS)
def test_extracts_the_polygon(name):
    assert parse_zone_polygon(json.dumps(EQUIVALENT_DOCUMENTS[name])) == POLYGON


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_reads_uploaded_bytes(encoding):
    assert parse_zone_polygon(json.dumps(POLYGON).encode(encoding)) == POLYGON


def test_reads_pasted_text_with_a_byte_order_mark():
    assert parse_zone_polygon("\ufeff" + json.dumps(POLYGON)) == POLYGON


def test_accepts_a_polygon_at_the_vertex_limit():
    circle = create_circle(MAX_VERTEX_COUNT)

    assert parse_zone_polygon(json.dumps(circle)) == circle


@pytest.mark.parametrize(("message", "document"), INVALID_DOCUMENTS)
def test_invalid_geojson_gets_a_message_with_the_cause(message, document):
    with pytest.raises(ValidationError, match=message):
        parse_zone_polygon(json.dumps(document))


@pytest.mark.parametrize(
    ("message", "content"),
    [
        pytest.param("not valid JSON. Line 2, column 1", b'{"type":\n}', id="syntax"),
        pytest.param("not a UTF-8 text file", b"PK\x03\x04\xff\xfe", id="binary"),
        pytest.param("nested too deeply", b"[" * 500_000, id="nesting"),
        pytest.param("larger than 2 MB", b" " * (MAX_GEOJSON_BYTES + 1), id="size"),
    ],
)
def test_unreadable_content_gets_a_message_with_the_cause(message, content):
    with pytest.raises(ValidationError, match=message):
        parse_zone_polygon(content)
