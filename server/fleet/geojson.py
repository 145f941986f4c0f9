"""Reads a zone's polygon from GeoJSON as map tools export it. Messages are for the dispatcher."""

import json
import re
from collections.abc import Iterator
from itertools import pairwise
from typing import Any

import shapely
from django.core.exceptions import ValidationError

MAX_GEOJSON_BYTES = 2_000_000
MAX_VERTEX_COUNT = 10_000
MIN_RING_POSITION_COUNT = 4

CHILD_MEMBERS = {
    "Feature": "geometry",
    "FeatureCollection": "features",
    "GeometryCollection": "geometries",
}
INVALID_POLYGON_CAUSES = {
    "Self-intersection": "The outline crosses itself or one of its holes",
    "Ring Self-intersection": "The outline touches itself",
    "Hole lies outside shell": "A hole lies outside the outline",
    "Holes are nested": "A hole lies inside another hole",
    "Interior is disconnected": "The holes cut the zone in two",
    "Too few points in geometry component": "A ring has fewer than three different points",
}


def parse_zone_polygon(document: str | bytes) -> dict[str, Any]:
    """Return the one polygon in `document` as a two-dimensional GeoJSON Polygon.

    Points and lines beside it are ignored. Raises ValidationError with the cause otherwise.
    """
    rings = _find_only_polygon(document)
    if not (isinstance(rings, list) and rings and all(isinstance(ring, list) for ring in rings)):
        raise ValidationError("The polygon’s coordinates must be a list of rings of points.")
    vertex_count = sum(len(ring) - 1 for ring in rings)
    if vertex_count > MAX_VERTEX_COUNT:
        raise ValidationError(
            f"The polygon has {vertex_count:,} points; the limit is {MAX_VERTEX_COUNT:,}. "
            "Simplify it in your map tool."
        )

    outline = _parse_ring(rings[0], "the outline")
    holes = [_parse_ring(ring, f"hole {number}") for number, ring in enumerate(rings[1:], 1)]
    _validate_topology(shapely.Polygon(outline, holes))
    return {"type": "Polygon", "coordinates": [outline, *holes]}


def _find_only_polygon(document: str | bytes) -> object:
    content = document.encode(errors="replace") if isinstance(document, str) else document
    if len(content) > MAX_GEOJSON_BYTES:
        raise ValidationError(f"The GeoJSON is larger than {MAX_GEOJSON_BYTES // 1_000_000} MB.")
    try:
        polygons = list(_iterate_polygons(json.loads(content, parse_int=float)))
    except json.JSONDecodeError as error:
        raise ValidationError(
            f"This is not valid JSON. Line {error.lineno}, column {error.colno}: {error.msg}."
        ) from error
    except UnicodeDecodeError as error:
        raise ValidationError("This is not a UTF-8 text file. Export it as GeoJSON.") from error
    except RecursionError as error:
        raise ValidationError("The JSON is nested too deeply to be GeoJSON.") from error

    if not polygons:
        raise ValidationError(
            "No polygon was found. Draw the zone as an area, not a line, and export it as a "
            "GeoJSON Polygon, Feature or FeatureCollection."
        )
    if len(polygons) > 1:
        raise ValidationError(
            f"The GeoJSON holds {len(polygons)} polygons, and a zone has one. "
            "Merge them, or add a zone for each."
        )
    return polygons[0]


def _iterate_polygons(node: object) -> Iterator[object]:
    """Yield the unvalidated coordinates of each polygon under `node`."""
    match node:
        case list():
            for item in node:
                yield from _iterate_polygons(item)
        case {"type": "Polygon", **members}:
            yield members.get("coordinates")
        case {"type": "MultiPolygon", "coordinates": list(polygons)}:
            yield from polygons
        case {"type": str(node_type), **members} if node_type in CHILD_MEMBERS:
            yield from _iterate_polygons(members.get(CHILD_MEMBERS[node_type]))


def _parse_ring(ring: list[object], ring_name: str) -> list[list[float]]:
    positions = [
        _parse_position(position, f"Point {number} of {ring_name}")
        for number, position in enumerate(ring, 1)
    ]
    if positions and positions[0] != positions[-1]:
        raise ValidationError(
            f"{ring_name.capitalize()} is open: its last point must repeat its first, "
            f"{positions[0]}."
        )
    if len(positions) < MIN_RING_POSITION_COUNT:
        raise ValidationError(f"{ring_name.capitalize()} needs at least three different points.")
    if any(abs(start[0] - end[0]) > 180 for start, end in pairwise(positions)):
        raise ValidationError(
            f"{ring_name.capitalize()} crosses the 180th meridian. Add a zone for each side."
        )
    return positions


def _parse_position(position: object, position_name: str) -> list[float]:
    match position:
        case [float(lng), float(lat), *_] if -180 <= lng <= 180 and -90 <= lat <= 90:
            return [lng, lat]
        case [float(lng), float(lat), *_]:
            raise ValidationError(
                f"{position_name}, [{lng}, {lat}], is out of range. A point is a longitude "
                "(-180 to 180), then a latitude (-90 to 90), in WGS 84 degrees (EPSG:4326)."
            )
    raise ValidationError(f"{position_name} must be two numbers: [longitude, latitude].")


def _validate_topology(polygon: shapely.Polygon) -> None:
    # GEOS describes an invalid polygon as "Cause[x y]" and a valid one as "Valid Geometry".
    if match := re.fullmatch(r"(.+)\[(\S+) (\S+)\]", shapely.is_valid_reason(polygon)):
        cause, lng, lat = match.groups()
        description = INVALID_POLYGON_CAUSES.get(cause, cause)
        raise ValidationError(
            f"{description} near longitude {float(lng):.5f}, latitude {float(lat):.5f}."
        )
