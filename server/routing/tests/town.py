import subprocess
import sys

import osmium
from django.conf import settings

from common.geo import Coordinate
from routing.importing.importer import import_road_data
from routing.projection import get_meters_per_degree
from routing.road_data import DrivingSide

TOWN_CENTER = Coordinate(38.90, -77.03)


def generate_town(output_path, driving_side):
    command = [sys.executable, "-m", "dev.town", output_path, "--driving-side", driving_side]
    subprocess.run(command, cwd=settings.BASE_DIR.parent, check=True)
    return output_path


def import_file(source_path, root_directory, driving_side=DrivingSide.RIGHT):
    return import_road_data(source_path, root_directory, driving_side, report_progress=print)


def create_point(east_m, north_m, origin=TOWN_CENTER):
    x_scale, y_scale = get_meters_per_degree(origin.lat)
    return Coordinate(origin.lat + north_m / y_scale, origin.lng + east_m / x_scale)


def find_junction(source_path, *street_names):
    points_by_name = {name: set() for name in street_names}
    name_filter = osmium.filter.TagFilter(*(("name", name) for name in street_names))
    for way in osmium.FileProcessor(source_path).with_locations().with_filter(name_filter):
        points_by_name[way.tags["name"]].update(Coordinate(n.lat, n.lon) for n in way.nodes)
    (junction,) = set.intersection(*points_by_name.values())
    return junction


def write_extract(output_path, ways, omitted_positions=(), relation_count=1):
    """Write `ways`, which are pairs of tags and (east_m, north_m) positions, as a PBF file."""
    positions = dict.fromkeys(position for _, way_positions in ways for position in way_positions)
    node_ids = {position: node_id for node_id, position in enumerate(positions, start=1)}
    with osmium.SimpleWriter(output_path, overwrite=True) as writer:
        for position, node_id in node_ids.items():
            if position not in omitted_positions:
                lat, lng = create_point(*position)
                writer.add_node(osmium.osm.mutable.Node(id=node_id, location=(lng, lat)))
        for way_id, (tags, way_positions) in enumerate(ways, start=1):
            nodes = [node_ids[position] for position in way_positions]
            writer.add_way(osmium.osm.mutable.Way(id=way_id, nodes=nodes, tags=tags))
        for relation_id in range(1, relation_count + 1):
            writer.add_relation(osmium.osm.mutable.Relation(id=relation_id, members=[("w", 1, "")]))
    return output_path


def create_street(name, *positions, highway="residential"):
    return {"highway": highway, "name": name}, positions
