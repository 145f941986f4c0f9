"""Projects zones, points and the server's own street data into SVG paths."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import shapely
from pypolyline.cutil import decode_polyline

from common.geo import Coordinate
from routing.errors import RoutingUnavailableError
from routing.map_features import POLYLINE_PRECISION, get_map_features
from routing.projection import get_meters_per_degree
from routing.road_data import BoundingBox

WIDTH = 640
HEIGHT = 440
PADDING_FACTOR = 1.2
MIN_METERS_PER_PIXEL = 2.0

type Line = Iterable[Sequence[float]]


@dataclass(frozen=True)
class SvgMap:
    """The keys of `paths` and `markers` are CSS class suffixes, in drawing order."""

    paths: dict[str, str]
    markers: dict[str, tuple[float, float]]
    caption: str
    width = WIDTH
    height = HEIGHT

    @property
    def has_streets(self) -> bool:
        return bool(self.paths.get("major") or self.paths.get("minor"))


class Viewport:
    """An equirectangular projection that fits `bounds` into WIDTH × HEIGHT."""

    def __init__(self, bounds: tuple[float, float, float, float]) -> None:
        west, south, east, north = bounds
        self.center = Coordinate((south + north) / 2, (west + east) / 2)
        x_meters, y_meters = get_meters_per_degree(self.center.lat)
        meters_per_pixel = max(
            (east - west) * x_meters * PADDING_FACTOR / WIDTH,
            (north - south) * y_meters * PADDING_FACTOR / HEIGHT,
            MIN_METERS_PER_PIXEL,
        )
        self._x_scale = x_meters / meters_per_pixel
        self._y_scale = y_meters / meters_per_pixel

    def get_bounding_box(self) -> BoundingBox:
        lat, lng = self.center
        half_width, half_height = WIDTH / 2 / self._x_scale, HEIGHT / 2 / self._y_scale
        return BoundingBox(
            max(lng - half_width, -180),
            max(lat - half_height, -90),
            min(lng + half_width, 180),
            min(lat + half_height, 90),
        )

    def project_point(self, lng: float, lat: float) -> tuple[float, float]:
        return (
            round(WIDTH / 2 + (lng - self.center.lng) * self._x_scale, 1),
            round(HEIGHT / 2 - (lat - self.center.lat) * self._y_scale, 1),
        )

    def create_path(self, lines: Iterable[Line]) -> str:
        projected_lines = ([self.project_point(*point[:2]) for point in line] for line in lines)
        return "".join("M" + " ".join(f"{x},{y}" for x, y in line) for line in projected_lines)


def create_zone_map(geometry: shapely.Geometry) -> SvgMap | None:
    """Return None for the empty geometry of a malformed polygon."""
    if not isinstance(geometry, shapely.Polygon) or geometry.is_empty:
        return None
    viewport = Viewport(geometry.bounds)
    rings = [ring.coords for ring in (geometry.exterior, *geometry.interiors)]
    area_km2 = geometry.area * math.prod(get_meters_per_degree(viewport.center.lat)) / 1e6
    return SvgMap(
        paths=_create_background_paths(viewport) | {"zone": viewport.create_path(rings)},
        markers={},
        caption=f"{area_km2:,.1f} km² around {format_coordinate(viewport.center)}",
    )


def create_location_map(points: dict[str, Coordinate], caption: str) -> SvgMap:
    viewport = Viewport(shapely.MultiPoint([(lng, lat) for lat, lng in points.values()]).bounds)
    markers = {kind: viewport.project_point(lng, lat) for kind, (lat, lng) in points.items()}
    return SvgMap(_create_background_paths(viewport), markers, caption)


def format_coordinate(point: Coordinate) -> str:
    """Name the hemispheres, which reveals swapped axes or a missing minus sign."""
    latitude = f"{abs(point.lat):.4f}° {'N' if point.lat >= 0 else 'S'}"
    return f"{latitude}, {abs(point.lng):.4f}° {'E' if point.lng >= 0 else 'W'}"


def _create_background_paths(viewport: Viewport) -> dict[str, str]:
    try:
        features = get_map_features(viewport.get_bounding_box())
    except RoutingUnavailableError:
        return {}
    streets = features["streets"]
    polylines_by_kind = {
        "park": [ring for area in features["parks"] for ring in area["rings"]],
        "water": [ring for area in features["water"] for ring in area["rings"]],
        "minor": [street["polyline"] for street in streets if street["kind"] == "minor"],
        "major": [street["polyline"] for street in streets if street["kind"] == "major"],
    }
    return {
        kind: viewport.create_path(
            decode_polyline(polyline.encode(), POLYLINE_PRECISION) for polyline in polylines
        )
        for kind, polylines in polylines_by_kind.items()
    }
