import json
from typing import TypedDict

from valhalla import ValhallaError

from common.geo import Coordinate
from routing.engine import COSTING, acquire_actor, create_location
from routing.errors import NoRoadNearbyError, NoRouteError
from routing.maneuvers import Maneuver, convert_maneuver
from routing.road_data import DrivingSide, get_road_data

# With a heading, every road this close to the origin is a candidate, so that a fix that drifted
# to the opposite carriageway or a cross street still starts on the road being driven.
HEADING_SEARCH_RADIUS_M = 20

NO_SUITABLE_EDGES_CODE = 171
NO_PATH_CODES = {441, 442}


class Route(TypedDict):
    distanceM: float
    durationS: float
    polyline: str
    maneuvers: list[Maneuver]
    drivingSide: DrivingSide


def create_route_request(
    origin: Coordinate, destination: Coordinate, heading: float | None = None
) -> str:
    origin_location = create_location(origin)
    if heading is not None:
        origin_location |= {"heading": round(heading) % 360, "radius": HEADING_SEARCH_RADIUS_M}
    return json.dumps(
        {"locations": [origin_location, create_location(destination)], "costing": COSTING}
    )


def compute_route(
    origin: Coordinate, destination: Coordinate, heading: float | None = None
) -> Route:
    """Return the fastest route. `heading` is the direction of travel, in degrees from north."""
    road_data = get_road_data()
    try:
        with acquire_actor(road_data) as actor:
            response = actor.route(create_route_request(origin, destination, heading))
    except ValhallaError as error:
        if error.code == NO_SUITABLE_EDGES_CODE:
            raise NoRoadNearbyError from error
        if error.code in NO_PATH_CODES:
            raise NoRouteError from error
        raise
    (leg,) = json.loads(response)["trip"]["legs"]
    return {
        "distanceM": round(leg["summary"]["length"] * 1000, 1),
        "durationS": round(leg["summary"]["time"], 1),
        "polyline": leg["shape"],
        "maneuvers": [convert_maneuver(maneuver) for maneuver in leg["maneuvers"]],
        "drivingSide": road_data.driving_side,
    }
