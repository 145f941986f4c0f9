"""Valhalla in process: its configuration, and a pool of actors on the current road data."""

import copy
import json
import tempfile
import threading
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from functools import lru_cache
from pathlib import Path

import valhalla

from common.geo import Coordinate
from routing.road_data import TILE_ARCHIVE_NAME, RoadData

COSTING = "auto"
MAX_ACTOR_COUNT = 3
MAX_ROAD_DISTANCE_M = 500
EARTH_CIRCUMFERENCE_M = 40_075_000


def write_engine_config(config_path: Path, tile_archive: Path, tile_directory: str = "") -> None:
    """Write Valhalla's configuration. Only the tile builder needs `tile_directory`."""
    # get_config returns nested dictionaries that all of its callers share.
    config = copy.deepcopy(valhalla.get_config(tile_extract="", tile_dir=""))
    graph = config["mjolnir"]
    for unused_path in ("admin", "landmarks", "timezone", "traffic_extract", "transit_dir"):
        del graph[unused_path]
    graph.update(
        tile_extract=str(tile_archive),
        tile_dir=tile_directory,
        include_bicycle=False,
        include_pedestrian=False,
    )
    # With use_admin_db and no admin database, Valhalla assumes left-hand traffic everywhere.
    graph["data_processing"]["use_admin_db"] = False
    config["loki"]["service_defaults"]["search_cutoff"] = MAX_ROAD_DISTANCE_M
    # These checks precede the road search and would report a point off the map as "no route".
    config["loki"]["use_connectivity"] = False
    config["service_limits"][COSTING].update(
        max_distance=EARTH_CIRCUMFERENCE_M, max_matrix_distance=EARTH_CIRCUMFERENCE_M
    )
    # The default picks timedistancematrix for few locations, whose times differ from the routes'.
    config["thor"]["source_to_target_algorithm"] = "costmatrix"
    # Like a route, a matrix then retries with destination-only roads if it finds no other path.
    config["thor"]["costmatrix"]["allow_second_pass"] = True
    config_path.write_text(json.dumps(config))


class ActorPool:
    """Gives each thread exclusive use of an actor, because an actor is not thread-safe."""

    def __init__(self, tile_archive: Path) -> None:
        self._tile_archive = tile_archive
        self._idle_actors: list[valhalla.Actor] = []
        self._lock = threading.Lock()
        self._semaphore = threading.BoundedSemaphore(MAX_ACTOR_COUNT)

    @contextmanager
    def acquire_actor(self) -> Iterator[valhalla.Actor]:
        with self._semaphore:
            with self._lock:
                actor = self._idle_actors.pop() if self._idle_actors else self._create_actor()
            try:
                yield actor
            finally:
                self._idle_actors.append(actor)

    def _create_actor(self) -> valhalla.Actor:
        # Given a dictionary, Actor writes a temporary file that it never deletes.
        with tempfile.TemporaryDirectory() as config_directory:
            config_path = Path(config_directory) / "valhalla.json"
            write_engine_config(config_path, self._tile_archive)
            return valhalla.Actor(config_path)


@lru_cache(maxsize=1)
def get_actor_pool(import_directory: Path) -> ActorPool:
    """Return the pool of one import. The next import evicts it, which frees its actors."""
    return ActorPool(import_directory / TILE_ARCHIVE_NAME)


def acquire_actor(road_data: RoadData) -> AbstractContextManager[valhalla.Actor]:
    return get_actor_pool(road_data.directory).acquire_actor()


def create_location(coordinate: Coordinate) -> dict[str, float]:
    return {"lat": coordinate.lat, "lon": coordinate.lng}
