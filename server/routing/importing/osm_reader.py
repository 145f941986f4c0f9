"""Reads the map's streets, water and parks from an OpenStreetMap extract."""

import math
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import groupby
from pathlib import Path

import osmium
import shapely
from shapely import LineString
from shapely.geometry.base import BaseGeometry

from routing.errors import RoadImportError
from routing.importing.coastlines import create_sea_polygons
from routing.map_database import Feature, FeatureKind
from routing.projection import get_meters_per_degree

# Per `highway` value: the kind, and the span in meters up to which even a short street shows.
STREET_CLASSES = {
    "motorway": (FeatureKind.MAJOR_STREET, 400_000),
    "trunk": (FeatureKind.MAJOR_STREET, 200_000),
    "primary": (FeatureKind.MAJOR_STREET, 100_000),
    "secondary": (FeatureKind.MAJOR_STREET, 40_000),
    "motorway_link": (FeatureKind.MAJOR_STREET, 10_000),
    "trunk_link": (FeatureKind.MAJOR_STREET, 10_000),
    "primary_link": (FeatureKind.MAJOR_STREET, 8_000),
    "secondary_link": (FeatureKind.MAJOR_STREET, 8_000),
    "tertiary": (FeatureKind.MINOR_STREET, 10_000),
    "tertiary_link": (FeatureKind.MINOR_STREET, 8_000),
    "unclassified": (FeatureKind.MINOR_STREET, 8_000),
    "residential": (FeatureKind.MINOR_STREET, 8_000),
    "living_street": (FeatureKind.MINOR_STREET, 8_000),
    "service": (FeatureKind.MINOR_STREET, 2_000),
}
# A street of this length or more shows at twice the span of its class.
LONG_STREET_LENGTH_M = 2_000
# An area shows while its side is at least 1/200 of the span.
AREA_SPAN_RATIO = 200

AREA_KINDS = {
    ("natural", "water"): FeatureKind.WATER,
    ("waterway", "riverbank"): FeatureKind.WATER,
    ("waterway", "dock"): FeatureKind.WATER,
    ("landuse", "reservoir"): FeatureKind.WATER,
    ("leisure", "park"): FeatureKind.PARK,
    ("leisure", "garden"): FeatureKind.PARK,
    ("leisure", "golf_course"): FeatureKind.PARK,
    ("landuse", "cemetery"): FeatureKind.PARK,
    ("landuse", "forest"): FeatureKind.PARK,
    ("landuse", "recreation_ground"): FeatureKind.PARK,
    ("landuse", "village_green"): FeatureKind.PARK,
    ("natural", "wood"): FeatureKind.PARK,
}
# The width drawn for a `waterway` that is mapped as a line.
WATERWAY_WIDTHS_M = {"river": 20, "canal": 10}

# The number of entities that PBF writers put in every block but the last of a type.
PBF_BLOCK_SIZE = 8_000


def validate_completeness(source_path: Path) -> None:
    """Raise RoadImportError if the PBF file at `source_path` appears to end between two blocks.

    PBF has no end marker. Relations, which hold the turn restrictions, come after the nodes and the
    ways, so such a file has no relations or only full blocks of them.
    """
    with _translate_read_errors(source_path):
        relations = osmium.FileProcessor(create_pbf_file(source_path), osmium.osm.RELATION)
        relation_count = sum(1 for _ in relations)
    if relation_count % PBF_BLOCK_SIZE == 0:
        raise RoadImportError(
            f"{source_path} appears to be truncated: it ends after {relation_count:,} relations. "
            "Download it again, or pass --assume-complete if its checksum is correct."
        )


def create_pbf_file(source_path: Path) -> osmium.io.File:
    """Name the format, which osmium would otherwise derive from the file extension."""
    return osmium.io.File(str(source_path), "pbf")


def read_features(source_path: Path) -> tuple[list[Feature], list[Feature]]:
    """Return the streets and the areas of the PBF file at `source_path`."""
    collector = FeatureCollector()
    keys = {"highway", *(key for key, _ in AREA_KINDS)}
    processor = (
        osmium.FileProcessor(create_pbf_file(source_path))
        .with_areas(osmium.filter.TagFilter(*AREA_KINDS))
        .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY | osmium.osm.AREA))
        .with_filter(osmium.filter.KeyFilter(*keys))
    )
    with _translate_read_errors(source_path):
        for entity in processor:
            if isinstance(entity, osmium.osm.Way):
                collector.add_way(entity)
            elif isinstance(entity, osmium.osm.Area):
                collector.add_area(entity)
    streets = list(collector.merge_streets())
    if not collector.has_drivable_road:
        raise RoadImportError(f"{source_path} contains no drivable roads.")
    bounds = shapely.total_bounds([street.geometry for street in streets])
    sea_polygons = create_sea_polygons(collector.coastlines, shapely.box(*bounds))
    sea = [_create_area(FeatureKind.WATER, polygon) for polygon in sea_polygons]
    return streets, collector.areas + sea


class FeatureCollector:
    def __init__(self) -> None:
        self.areas: list[Feature] = []
        self.coastlines: list[LineString] = []
        self.has_drivable_road = False
        self._street_lines: dict[tuple[str, str], list[LineString]] = defaultdict(list)
        self._wkb_factory = osmium.geom.WKBFactory()

    def add_way(self, way: osmium.osm.Way) -> None:
        tags = way.tags
        if tags.get("highway") in STREET_CLASSES and tags.get("area") != "yes":
            name = tags.get("name") or tags.get("ref") or ""
            for line in _create_lines(way):
                self._street_lines[tags["highway"], name].append(line)
                self.has_drivable_road |= tags.get("motor_vehicle", tags.get("access")) != "no"
        elif tags.get("waterway") in WATERWAY_WIDTHS_M and tags.get("tunnel", "no") == "no":
            for line in _create_lines(way):
                polygon = _buffer_line(line, WATERWAY_WIDTHS_M[tags["waterway"]])
                self.areas.append(_create_area(FeatureKind.WATER, polygon))
        elif tags.get("natural") == "coastline":
            self.coastlines.extend(_create_lines(way))

    def add_area(self, area: osmium.osm.Area) -> None:
        kinds = (kind for (key, value), kind in AREA_KINDS.items() if area.tags.get(key) == value)
        kind = next(kinds, None)
        outer_ring_count, _ = area.num_rings()  # 0 if the rings are invalid
        if kind is not None and outer_ring_count > 0:
            multipolygon = shapely.from_wkb(self._wkb_factory.create_multipolygon(area))
            self.areas.extend(_create_area(kind, part) for part in shapely.get_parts(multipolygon))

    def merge_streets(self) -> Iterator[Feature]:
        """Join the ways of each street, so that the app draws and labels it as one line."""
        for (highway, name), lines in self._street_lines.items():
            kind, span_m = STREET_CLASSES[highway]
            for line in shapely.get_parts(shapely.line_merge(shapely.MultiLineString(lines))):
                length_ratio = min(_project_to_meters(line).length / LONG_STREET_LENGTH_M, 1)
                yield Feature(kind, name, line, span_m * (1 + length_ratio))


@contextmanager
def _translate_read_errors(source_path: Path) -> Iterator[None]:
    try:
        yield
    except RuntimeError as error:
        raise RoadImportError(
            f"{source_path} is not a complete OpenStreetMap PBF file ({error})."
        ) from error


def _create_lines(way: osmium.osm.Way) -> Iterator[LineString]:
    """Yield a line per run of nodes present in the extract, which may omit those past its edge."""
    locations = (node.location for node in way.nodes)
    for is_valid, run in groupby(locations, key=osmium.osm.Location.valid):
        if is_valid:
            coordinates = [(location.lon, location.lat) for location in run]
            if len(set(coordinates)) > 1:
                yield LineString(coordinates)


def _create_area(kind: FeatureKind, polygon: BaseGeometry) -> Feature:
    return Feature(kind, "", polygon, math.sqrt(_project_to_meters(polygon).area) * AREA_SPAN_RATIO)


def _get_scale(geometry: BaseGeometry) -> tuple[float, float]:
    _, south, _, _ = geometry.bounds
    return get_meters_per_degree(south)


def _project_to_meters(geometry: BaseGeometry) -> BaseGeometry:
    return shapely.transform(geometry, lambda points: points * _get_scale(geometry))


def _buffer_line(line: LineString, width_m: float) -> BaseGeometry:
    polygon = _project_to_meters(line).buffer(width_m / 2, quad_segs=2)
    return shapely.transform(polygon, lambda points: points / _get_scale(line))
