"""The streets, water and parks of a bounding box, clipped, simplified and bounded in size."""

from itertools import pairwise
from typing import TypedDict

import numpy as np
import shapely
from numpy.typing import NDArray
from pypolyline.cutil import encode_coordinates

from routing.map_database import FeatureKind, select_features
from routing.projection import METERS_PER_DEGREE, get_meters_per_degree
from routing.road_data import MAP_DATABASE_NAME, BoundingBox, get_road_data

POLYLINE_PRECISION = 6
MAX_FEATURE_COUNT = 3_000
MAX_POINT_COUNT = 30_000
# Simplification moves a line by at most this fraction of the bounding box's longer side.
TOLERANCE_RATIO = 1 / 2_000


class MapStreet(TypedDict):
    name: str
    kind: str
    polyline: str


class MapArea(TypedDict):
    rings: list[str]


class MapFeatures(TypedDict):
    streets: list[MapStreet]
    water: list[MapArea]
    parks: list[MapArea]


def get_map_features(bbox: BoundingBox) -> MapFeatures:
    """Return the features of `bbox`. Past a size limit, the least prominent ones are omitted."""
    span_m = _get_span_m(bbox)
    database_path = get_road_data().directory / MAP_DATABASE_NAME
    rows = select_features(database_path, bbox, span_m, MAX_FEATURE_COUNT)

    geometries = shapely.clip_by_rect(shapely.from_wkb([wkb for _, _, wkb in rows]), *bbox)
    tolerance = span_m * TOLERANCE_RATIO / METERS_PER_DEGREE
    geometries = shapely.simplify(geometries, tolerance, preserve_topology=False)
    parts, row_indexes = shapely.get_parts(geometries, return_index=True)
    point_counts = shapely.get_num_coordinates(parts)
    is_included = (point_counts > 0) & (point_counts.cumsum() <= MAX_POINT_COUNT)
    is_street = is_included & (shapely.get_dimensions(parts) == 1)
    is_area = is_included & (shapely.get_dimensions(parts) == 2)

    features: MapFeatures = {"streets": [], "water": [], "parks": []}
    for row_index, polyline in zip(
        row_indexes[is_street], _encode_lines(parts[is_street]), strict=True
    ):
        kind, name, _ = rows[row_index]
        features["streets"].append({"name": name, "kind": kind, "polyline": polyline})
    for row_index, area in zip(row_indexes[is_area], _encode_areas(parts[is_area]), strict=True):
        kind, _, _ = rows[row_index]
        features["water" if kind == FeatureKind.WATER else "parks"].append(area)
    return features


def _get_span_m(bbox: BoundingBox) -> float:
    x_scale, y_scale = get_meters_per_degree((bbox.south + bbox.north) / 2)
    return max((bbox.east - bbox.west) * x_scale, (bbox.north - bbox.south) * y_scale)


def _encode_lines(lines: NDArray[np.object_]) -> list[str]:
    coordinates = shapely.get_coordinates(lines)
    offsets = [0, *shapely.get_num_coordinates(lines).cumsum()]
    return [
        encode_coordinates(coordinates[start:end], POLYLINE_PRECISION).decode()
        for start, end in pairwise(offsets)
    ]


def _encode_areas(polygons: NDArray[np.object_]) -> list[MapArea]:
    rings, polygon_indexes = shapely.get_rings(polygons, return_index=True)
    areas: list[MapArea] = [{"rings": []} for _ in polygons]
    for polygon_index, polyline in zip(polygon_indexes, _encode_lines(rings), strict=True):
        areas[polygon_index]["rings"].append(polyline)
    return areas
