"""Splits streets into segments that share their end points at junctions."""

import math
import random
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise

import shapely
from shapely import LineString
from shapely.ops import substring

from dev.town import plan
from dev.town.plan import Position
from dev.town.streets import RANDOM_SEED, Street, create_faces

JUNCTION_MERGE_DISTANCE_M = 22
MIN_BLOCK_DEPTH_M = 55
REMOVED_SEGMENT_RATIO = 0.14
ROUNDABOUT_ISLAND = plan.ROUNDABOUT.buffer(-10)


def create_network(streets: Sequence[Street]) -> list[Street]:
    """Return one Street per segment between two junctions."""
    segments = [
        segment
        for street, junctions in zip(streets, _find_junctions(streets), strict=True)
        for segment in _split_street(street, junctions)
        if not segment.line.intersects(ROUNDABOUT_ISLAND)
    ]
    return _remove_random_segments(_remove_park_segments(_remove_redundant_segments(segments)))


def get_end_points(segment: Street) -> tuple[Position, Position]:
    (start_x, start_y), *_, (end_x, end_y) = segment.line.coords
    return (start_x, start_y), (end_x, end_y)


def _find_junctions(streets: Sequence[Street]) -> list[dict[Position, float]]:
    """Return each street's junctions, with their distances along it."""
    lines = [street.line for street in streets]
    junctions: list[dict[Position, float]] = [{} for _ in streets]
    index_pairs = shapely.STRtree(lines).query(lines, predicate="intersects").T.tolist()
    # In this order a minor street moves to a major street's junction, and not the reverse.
    for index, earlier_index in sorted(pair for pair in index_pairs if pair[0] > pair[1]):
        for point in shapely.get_parts(lines[index].intersection(lines[earlier_index])):
            nearby_junctions = (
                position
                for position in [*junctions[earlier_index], *junctions[index]]
                if math.dist(position, (point.x, point.y)) < JUNCTION_MERGE_DISTANCE_M
            )
            position = next(nearby_junctions, (point.x, point.y))
            for line_index in (index, earlier_index):
                junctions[line_index][position] = lines[line_index].project(shapely.Point(position))
    return junctions


def _split_street(street: Street, junctions: dict[Position, float]) -> Iterator[Street]:
    """Yield the segments between `junctions`. The dead ends of an open street are dropped."""
    line = street.line
    stops = sorted((distance, position) for position, distance in junctions.items())
    if line.is_closed:
        stops.append((stops[0][0] + line.length, stops[0][1]))
        line = LineString([*line.coords, *line.coords[1:]])
    for (start_m, start), (end_m, end) in pairwise(stops):
        # A minor street's junction may have moved, so its vertices near the ends are omitted.
        margin_m = 1 if street.is_major else (end_m - start_m) / 3
        vertices = substring(line, start_m + margin_m, end_m - margin_m).coords[1:-1]
        yield replace(street, line=LineString([start, *vertices, end]))


def _remove_redundant_segments(segments: Sequence[Street]) -> list[Street]:
    """Remove the minor segments that run alongside a major road or touch the roundabout."""
    major_roads = shapely.union_all([segment.line for segment in segments if segment.is_major])

    def is_redundant(line: LineString) -> bool:
        midpoint_distance_m = major_roads.distance(line.interpolate(0.5, normalized=True))
        is_alongside = midpoint_distance_m < min(MIN_BLOCK_DEPTH_M, line.length / 4)
        return is_alongside or line.dwithin(plan.ROUNDABOUT, JUNCTION_MERGE_DISTANCE_M)

    return [segment for segment in segments if segment.is_major or not is_redundant(segment.line)]


def _remove_park_segments(segments: Sequence[Street]) -> list[Street]:
    blocks = create_faces([segment.line for segment in segments])
    sites = shapely.union_all(list(plan.PARK_SITES.values()))
    parks = shapely.union_all([block for block in blocks if sites.contains(block.centroid)])
    return [segment for segment in segments if segment.is_major or not parks.contains(segment.line)]


def _remove_random_segments(segments: Sequence[Street]) -> list[Street]:
    """Turn some pairs of crossroads into T-junctions, which leaves no dead end."""
    generator = random.Random(RANDOM_SEED)
    degrees = Counter(point for segment in segments for point in get_end_points(segment))
    remaining_segments = []
    for segment in segments:
        end_points = get_end_points(segment)
        is_removable = (
            segment.highway == "residential"
            and segment.name not in plan.ONE_WAY_STREETS
            and all(degrees[point] >= 4 for point in end_points)
        )
        if is_removable and generator.random() < REMOVED_SEGMENT_RATIO:
            degrees.subtract(end_points)
        else:
            remaining_segments.append(segment)
    return remaining_segments
