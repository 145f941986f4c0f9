"""Converts the town's geometry to OpenStreetMap nodes, ways and relations."""

import math
from collections.abc import Sequence
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Relation, Way
from shapely import LineString

from dev.town import plan
from dev.town.areas import Area
from dev.town.network import get_end_points
from dev.town.plan import Position
from dev.town.streets import Street

METERS_PER_DEGREE_LAT = 111_195
METERS_PER_DEGREE_LNG = METERS_PER_DEGREE_LAT * math.cos(math.radians(plan.CENTER_LAT))
SPEED_LIMITS_MPH = {"primary": 35, "secondary": 30, "tertiary": 25, "residential": 20}


class OsmDocument:
    def __init__(self) -> None:
        self._node_ids: dict[tuple[float, float], int] = {}
        self._ways: list[Way] = []
        self._relations: list[Relation] = []

    def add_node(self, position: Position) -> int:
        """Return the id of the node at `position`, which is created if necessary."""
        x, y = position
        lng = round(plan.CENTER_LNG + x / METERS_PER_DEGREE_LNG, 7)
        lat = round(plan.CENTER_LAT + y / METERS_PER_DEGREE_LAT, 7)
        return self._node_ids.setdefault((lng, lat), len(self._node_ids) + 1)

    def add_way(self, line: LineString, tags: dict[str, str]) -> int:
        way_id = len(self._ways) + 1
        node_ids = [self.add_node((x, y)) for x, y in line.coords]
        self._ways.append(Way(id=way_id, nodes=node_ids, tags=tags))
        return way_id

    def add_relation(self, members: list[tuple[str, int, str]], tags: dict[str, str]) -> None:
        self._relations.append(Relation(id=len(self._relations) + 1, members=members, tags=tags))

    def write_pbf(self, output_path: Path) -> None:
        with osmium.SimpleWriter(osmium.io.File(str(output_path), "pbf"), overwrite=True) as writer:
            for location, node_id in self._node_ids.items():
                writer.add_node(Node(id=node_id, location=location))
            for way in self._ways:
                writer.add_way(way)
            for relation in self._relations:
                writer.add_relation(relation)


def write_town(output_path: Path, segments: Sequence[Street], areas: Sequence[Area]) -> None:
    document = OsmDocument()
    way_ids = {segment: document.add_way(segment.line, _get_tags(segment)) for segment in segments}
    _add_left_turn_ban(document, way_ids, from_name="Market Street", to_name="Central Avenue")
    for area in areas:
        _add_area(document, area)
    document.write_pbf(output_path)


def _get_tags(segment: Street) -> dict[str, str]:
    tags = {
        "highway": segment.highway,
        "name": segment.name,
        "maxspeed": f"{SPEED_LIMITS_MPH[segment.highway]} mph",
    }
    if segment.name in plan.ONE_WAY_STREETS:
        tags["oneway"] = plan.ONE_WAY_STREETS[segment.name]
    if segment.is_roundabout:
        tags["junction"] = "roundabout"
    if segment.line.intersects(plan.RIVER):
        tags |= {"bridge": "yes", "layer": "1"}
    return tags


def _add_left_turn_ban(
    document: OsmDocument, way_ids: dict[Street, int], *, from_name: str, to_name: str
) -> None:
    """Ban the turn between two streets, each taken in the direction in which it is drawn."""
    arriving_ids, leaving_ids = {}, {}
    for segment, way_id in way_ids.items():
        start, end = get_end_points(segment)
        if segment.name == from_name:
            arriving_ids[end] = way_id
        elif segment.name == to_name:
            leaving_ids[start] = way_id
    (junction,) = arriving_ids.keys() & leaving_ids.keys()
    members = [
        ("w", arriving_ids[junction], "from"),
        ("n", document.add_node(junction), "via"),
        ("w", leaving_ids[junction], "to"),
    ]
    document.add_relation(members, {"type": "restriction", "restriction": "no_left_turn"})


def _add_area(document: OsmDocument, area: Area) -> None:
    if not area.polygon.interiors:
        document.add_way(area.polygon.exterior, area.tags)
        return
    members = [("w", document.add_way(area.polygon.exterior, {}), "outer")]
    members += [("w", document.add_way(ring, {}), "inner") for ring in area.polygon.interiors]
    document.add_relation(members, {"type": "multipolygon", **area.tags})
