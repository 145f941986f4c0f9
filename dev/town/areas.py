"""The town's water and parks."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import shapely
from shapely import Polygon

from dev.town import plan
from dev.town.streets import Street, create_faces

PARK_SETBACK_M = 14
RIVER_HALF_WIDTH_M = 62
RIVER_WIDTH_VARIATION_M = 16
RIVER_WIDTH_PERIOD_M = 1_650


class Area(NamedTuple):
    polygon: Polygon
    tags: dict[str, str]


def create_areas(segments: Sequence[Street]) -> list[Area]:
    blocks = create_faces([segment.line for segment in segments])
    river = _create_river()
    areas = [
        Area(
            Polygon(river.exterior, [plan.ISLAND.exterior]),
            {"natural": "water", "water": "river", "name": "Alder River"},
        ),
        Area(plan.LAKE, {"natural": "water", "water": "lake", "name": "Highland Lake"}),
        Area(plan.ISLAND, {"leisure": "park", "name": "Heron Island"}),
    ]
    sites = {name: site.centroid for name, site in plan.PARK_SITES.items()}
    for name, site in [*sites.items(), ("Riverside Park", plan.RIVER)]:
        for block in filter(site.intersects, blocks):
            for polygon in shapely.get_parts(block.buffer(-PARK_SETBACK_M).difference(river)):
                areas.append(Area(polygon, {"leisure": "park", "name": name}))
    return areas


def _create_river() -> Polygon:
    center_points = shapely.get_coordinates(plan.RIVER)
    tangents = np.gradient(center_points, axis=0)
    normals = np.c_[-tangents[:, 1], tangents[:, 0]] / np.linalg.norm(tangents, axis=1)[:, None]
    phases = 2 * np.pi * np.arange(len(center_points)) * plan.CURVE_STEP_M / RIVER_WIDTH_PERIOD_M
    offsets = normals * (RIVER_HALF_WIDTH_M + RIVER_WIDTH_VARIATION_M * np.cos(phases))[:, None]
    return Polygon([*(center_points + offsets), *(center_points - offsets)[::-1]])
