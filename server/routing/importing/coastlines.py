"""OpenStreetMap has no sea polygons, only coastlines drawn with the land on their left."""

from collections.abc import Sequence

import shapely
from shapely import LineString, Point, Polygon

# About 1 cm, the resolution of OpenStreetMap's coordinates.
SIDE_OFFSET_DEGREES = 1e-7


def create_sea_polygons(coastlines: Sequence[LineString], extent: Polygon) -> list[Polygon]:
    """Return the parts of `extent` that lie to the right of a coastline and to the left of none.

    A coastline that ends inside `extent` has the same part on both sides, so it yields no sea.
    """
    clipped_lines = shapely.get_parts(shapely.clip_by_rect(coastlines, *extent.bounds))
    land_points = [_create_side_point(line, SIDE_OFFSET_DEGREES) for line in clipped_lines]
    sea_points = [_create_side_point(line, -SIDE_OFFSET_DEGREES) for line in clipped_lines]
    edges = shapely.get_parts(shapely.union_all([extent.boundary, *coastlines]))
    faces = shapely.get_parts(shapely.polygonize(edges))
    shapely.prepare(faces)
    return [
        face
        for face in faces
        if shapely.contains(face, sea_points).any()
        and not shapely.contains(face, land_points).any()
    ]


def _create_side_point(line: LineString, left_offset: float) -> Point:
    return LineString(line.coords[:2]).offset_curve(left_offset).centroid
