"""Drive times for dispatch and for the customer's ETA."""

import json
from collections.abc import Sequence
from itertools import batched, product

from valhalla import Actor

from common.geo import Coordinate, get_distance_m
from routing.engine import COSTING, acquire_actor, create_location
from routing.errors import RoutingUnavailableError
from routing.road_data import get_road_data

# The speed at which a van in a city covers the straight-line distance: 25 km/h.
STRAIGHT_LINE_SPEED_MPS = 25 / 3.6
# Valhalla accepts 2,500 pairs in one matrix request.
MATRIX_BATCH_SIZE = 50

type SecondsByPair = dict[tuple[Coordinate, Coordinate], float | None]


def get_travel_seconds(
    origins: Sequence[Coordinate], destinations: Sequence[Coordinate]
) -> list[list[float | None]]:
    """Return the drive times, with a row per origin and a column per destination.

    A cell is None if either point is far from any road or no road connects them.
    Raises RoutingUnavailableError if there is no road data.
    """
    seconds_by_pair: SecondsByPair = {}
    with acquire_actor(get_road_data()) as actor:
        for origin_batch, destination_batch in product(
            batched(_filter_near_roads(actor, origins), MATRIX_BATCH_SIZE),
            batched(_filter_near_roads(actor, destinations), MATRIX_BATCH_SIZE),
        ):
            seconds_by_pair |= _compute_matrix(actor, origin_batch, destination_batch)
    return [
        [seconds_by_pair.get((origin, destination)) for destination in destinations]
        for origin in origins
    ]


def estimate_travel_seconds(distance_m: float) -> float:
    """Estimate the drive time from the straight-line distance."""
    return distance_m / STRAIGHT_LINE_SPEED_MPS


def get_eta_seconds(origin: Coordinate, destination: Coordinate) -> float:
    """Return the drive time by road, or the straight-line estimate if there is none."""
    try:
        [[seconds]] = get_travel_seconds([origin], [destination])
    except RoutingUnavailableError:
        seconds = None
    if seconds is None:
        return estimate_travel_seconds(get_distance_m(origin, destination))
    return seconds


def _filter_near_roads(actor: Actor, coordinates: Sequence[Coordinate]) -> list[Coordinate]:
    """Drop the coordinates with no road nearby, any of which would fail a whole matrix request."""
    if not coordinates:
        return []
    request = {"locations": [create_location(point) for point in coordinates], "costing": COSTING}
    matches = json.loads(actor.locate(json.dumps(request)))
    return [point for point, match in zip(coordinates, matches, strict=True) if match["edges"]]


def _compute_matrix(
    actor: Actor, origins: Sequence[Coordinate], destinations: Sequence[Coordinate]
) -> SecondsByPair:
    request = {
        "sources": [create_location(origin) for origin in origins],
        "targets": [create_location(destination) for destination in destinations],
        "costing": COSTING,
        "verbose": False,
    }
    rows = json.loads(actor.matrix(json.dumps(request)))["sources_to_targets"]["durations"]
    return {
        (origin, destination): seconds
        for origin, row in zip(origins, rows, strict=True)
        for destination, seconds in zip(destinations, row, strict=True)
    }
