"""The centre line of every street."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from shapely import LineString, Point, affinity
from shapely.geometry.base import BaseGeometry

from dev.town import plan

RANDOM_SEED = 7
CURVE_WAVELENGTH_M = 1_300
# A grid street extends this far past its district, so that it intersects the bordering road.
OVERSHOOT_M = 2


@dataclass(frozen=True)
class Street:
    name: str
    highway: str
    line: LineString
    is_roundabout: bool = False

    @property
    def is_major(self) -> bool:
        return self.highway in ("primary", "secondary")


def create_streets(*, is_left_hand: bool) -> list[Street]:
    """Return the streets, major ones first."""
    counterclockwise_circle = LineString(plan.ROUNDABOUT.exterior)
    circle = counterclockwise_circle.reverse() if is_left_hand else counterclockwise_circle
    borders = [
        Street("Central Avenue", "primary", plan.CENTRAL_AVENUE),
        Street("Alderford Parkway", "primary", plan.RING_ROAD),
        Street("Union Boulevard", "secondary", plan.UNION_BOULEVARD),
        Street("Riverside Drive", "secondary", plan.RIVERSIDE_DRIVE),
        Street("Ferry Road", "secondary", plan.FERRY_ROAD),
    ]
    streets = [
        Street("Founders Circle", "secondary", circle, is_roundabout=True),
        Street("Market Street", "primary", plan.MARKET_STREET),
        *borders,
        Street("Liberty Avenue", "secondary", plan.LIBERTY_AVENUE),
        Street("Summit Road", "secondary", plan.SUMMIT_ROAD),
        Street("Orchard Road", "secondary", plan.ORCHARD_ROAD),
    ]
    faces = create_faces([street.line for street in borders])
    generator = random.Random(RANDOM_SEED)
    for district in plan.DISTRICTS:
        points = shapely.MultiPoint(district.interior_points)
        extent = shapely.union_all([face for face in faces if face.intersects(points)])
        streets.extend(_create_grid(district, extent.buffer(OVERSHOOT_M), generator))
    return streets


def create_faces(lines: Sequence[LineString]) -> list[BaseGeometry]:
    """Return the polygons that `lines` enclose."""
    return list(shapely.get_parts(shapely.polygonize([shapely.union_all(lines)])))


def _create_grid(
    district: plan.District, extent: BaseGeometry, generator: random.Random
) -> Iterator[Street]:
    rotation, amplitude_m = district.rotation_degrees, district.curve_amplitude_m
    rows = _create_parallels(extent, rotation, district.row_spacing_m, amplitude_m, generator)
    columns = _create_parallels(
        extent, rotation + 90, district.column_spacing_m, amplitude_m, generator
    )
    for names, lines in ((district.row_names, rows), (district.column_names, columns[::-1])):
        for index, line in enumerate(lines):
            highway = "tertiary" if names[index] in plan.TERTIARY_STREETS else "residential"
            for part in shapely.get_parts(line.intersection(extent)):
                yield Street(names[index], highway, part)


def _create_parallels(
    extent: BaseGeometry,
    rotation_degrees: float,
    spacing_m: float,
    amplitude_m: float,
    generator: random.Random,
) -> list[LineString]:
    """Return unevenly spaced sine curves that cover `extent`."""
    origin = Point(0, 0)
    min_x, min_y, max_x, max_y = affinity.rotate(extent, -rotation_degrees, origin).bounds
    xs = np.arange(min_x, max_x + plan.CURVE_STEP_M, plan.CURVE_STEP_M)
    lines = []
    for index in range(round(min_y / spacing_m) + 1, round(max_y / spacing_m)):
        y = (index + generator.uniform(-0.14, 0.14)) * spacing_m
        ys = y + amplitude_m * np.sin(2 * np.pi * (xs + y / 3) / CURVE_WAVELENGTH_M)
        lines.append(affinity.rotate(LineString(np.c_[xs, ys]), rotation_degrees, origin))
    return lines
