"""The town's layout. Coordinates are metres east and north of its centre."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from scipy.interpolate import CubicSpline
from shapely import LineString, Polygon, affinity

type Position = tuple[float, float]

CENTER_LAT, CENTER_LNG = 38.90, -77.03
CURVE_STEP_M = 20


def create_curve(*control_points: Position) -> LineString:
    """Return a spline through `control_points`, closed if the first and last are equal."""
    chord_lengths = np.linalg.norm(np.diff(control_points, axis=0), axis=1)
    distances = np.concatenate([[0], chord_lengths.cumsum()])
    is_closed = control_points[0] == control_points[-1]
    spline = CubicSpline(distances, control_points, bc_type="periodic" if is_closed else "natural")
    point_count = round(distances[-1] / CURVE_STEP_M) + 1
    return LineString(spline(np.linspace(0, distances[-1], point_count)).round(2))


def create_ellipse(center: Position, width_m: float, height_m: float) -> Polygon:
    """Return an ellipse whose ring is counterclockwise."""
    angles = np.linspace(0, 2 * np.pi, 32, endpoint=False)
    return Polygon(np.c_[np.cos(angles) * width_m / 2, np.sin(angles) * height_m / 2] + center)


@dataclass(frozen=True)
class District:
    """A street grid over the parts of town that contain `interior_points`."""

    interior_points: Sequence[Position]
    rotation_degrees: float
    curve_amplitude_m: float
    row_spacing_m: float
    column_spacing_m: float
    row_names: Sequence[str]
    column_names: Sequence[str]


def create_names(suffix: str, words: str) -> list[str]:
    return [f"{word} {suffix}" for word in words.split()]


# fmt: off
RIVER = create_curve(
    (-3400, 1750), (-2400, 1500), (-1600, 1080), (-1130, 420), (-820, -380), (-150, -860),
    (680, -980), (1350, -1380), (1800, -2300), (2500, -3300),
)
RING_ROAD = create_curve(
    (1960, 300), (1900, 1300), (1580, 1840), (600, 1970), (-600, 1900), (-1500, 1860),
    (-1900, 1380), (-1980, 200), (-1900, -1100), (-1600, -1780), (-600, -1960), (600, -1900),
    (1480, -1740), (1910, -1150), (1960, 300),
)
CENTRAL_AVENUE = create_curve(
    (-330, -2100), (-230, -1300), (-40, -620), (0, 0), (0, 700), (-110, 1350), (-80, 2100)
)
MARKET_STREET = create_curve(
    (-2100, -330), (-1400, -190), (-700, -10), (0, 0), (900, 0), (1500, -40), (2100, -170)
)
UNION_BOULEVARD = create_curve((-1160, 680), (-500, 720), (0, 710), (760, 700), (2100, 830))
LIBERTY_AVENUE = create_curve((-400, -620), (380, 250), (760, 700), (1250, 1230), (1900, 1870))
SUMMIT_ROAD = create_curve((-330, -12), (-640, 700), (-860, 1300), (-1250, 2050))
ORCHARD_ROAD = create_curve(
    (-1580, -205), (-1380, -850), (-900, -1330), (-240, -1490), (900, -1890)
)
# fmt: on

RIVERSIDE_DRIVE = LineString(shapely.get_coordinates(RIVER.offset_curve(150)))
FERRY_ROAD = LineString(shapely.get_coordinates(RIVER.offset_curve(-150)))
ROUNDABOUT = create_ellipse((760, 700), 84, 84)
ISLAND = affinity.rotate(create_ellipse((480, -945), 300, 46), -8)
LAKE = Polygon(
    create_curve((330, 1330), (430, 1290), (560, 1370), (520, 1450), (430, 1400), (330, 1330))
)

# A park takes the blocks whose centroid is inside its ellipse.
PARK_SITES = {
    "Highland Park": create_ellipse((470, 1370), 680, 470),
    "Courthouse Square": create_ellipse((-240, 390), 210, 260),
    "Foundry Green": create_ellipse((1160, -520), 380, 300),
    "Orchard Common": create_ellipse((-950, -980), 460, 400),
    "Beacon Field": create_ellipse((-1270, 1520), 300, 280),
    "Eastgate Gardens": create_ellipse((1560, 400), 260, 220),
    "Ferry Meadow": create_ellipse((-1660, 330), 260, 320),
}

# The `oneway` tag by street name. Rows are drawn eastwards and columns northwards.
ONE_WAY_STREETS = {
    "Mint Street": "yes",
    "Court Street": "-1",
    "Bank Street": "yes",
    "7th Street": "yes",
    "8th Street": "-1",
}
TERTIARY_STREETS = {"Foundry Street", "13th Street", "Linden Street", "Prospect Avenue"}

DISTRICTS = [
    District(
        interior_points=[(-400, 300), (900, 200)],
        rotation_degrees=0,
        curve_amplitude_m=7,
        row_spacing_m=130,
        column_spacing_m=165,
        row_names=create_names(
            "Street",
            "Dock Wharf Cooper Tanner Canal Foundry Depot Water Exchange Mint Granary Court Bank "
            "Chapel Library College Armory",
        ),
        column_names=create_names(
            "Street",
            "1st 2nd 3rd 4th 5th 6th 7th 8th 9th 10th 11th 12th 13th 14th 15th 16th 17th 18th",
        ),
    ),
    District(
        interior_points=[(-600, 1300)],
        rotation_degrees=21,
        curve_amplitude_m=20,
        row_spacing_m=135,
        column_spacing_m=195,
        row_names=create_names(
            "Lane", "Finch Heron Kestrel Lark Oriole Plover Robin Sparrow Swift Tern Wren"
        ),
        column_names=create_names(
            "Road", "Beacon Crest Granite Hillside Overlook Quarry Ridge Vista"
        ),
    ),
    District(
        interior_points=[(600, 1300)],
        rotation_degrees=-9,
        curve_amplitude_m=26,
        row_spacing_m=140,
        column_spacing_m=185,
        row_names=create_names("Street", "Ash Birch Cedar Dogwood Elm Hazel Juniper Linden Maple"),
        column_names=create_names(
            "Avenue",
            "Ashby Belmont Clifton Dover Fairview Highland Prospect Kenwood Langley Norwood "
            "Pembroke",
        ),
    ),
    District(
        interior_points=[(-1400, -600)],
        rotation_degrees=27,
        curve_amplitude_m=34,
        row_spacing_m=145,
        column_spacing_m=190,
        row_names=create_names(
            "Way",
            "Aster Bluebell Clover Dahlia Fern Foxglove Heather Iris Jasmine Laurel Lilac Lupine "
            "Marigold Myrtle Poppy Primrose Sage Thistle Tulip Violet Willow Yarrow Zinnia",
        ),
        column_names=create_names(
            "Drive", "Apple Cherry Chestnut Mulberry Olive Peach Plum Quince"
        ),
    ),
    District(
        interior_points=[(400, -1500)],
        rotation_degrees=-14,
        curve_amplitude_m=22,
        row_spacing_m=135,
        column_spacing_m=175,
        row_names=create_names("Terrace", "Anchor Compass Harbor Keel Lantern Mariner Pilot"),
        column_names=create_names(
            "Place", "Baker Carter Draper Fletcher Mason Potter Sawyer Weaver"
        ),
    ),
]
