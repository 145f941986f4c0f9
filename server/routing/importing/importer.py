"""Builds road data beside the current data, then replaces that in one atomic step."""

import fcntl
import hashlib
import shutil
import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

import shapely
from django.utils import timezone

from routing.errors import RoadImportError
from routing.importing.osm_reader import read_features, validate_completeness
from routing.importing.tiles import build_tile_archive
from routing.map_database import write_features
from routing.road_data import (
    CURRENT_LINK_NAME,
    MAP_DATABASE_NAME,
    TILE_ARCHIVE_NAME,
    BoundingBox,
    DrivingSide,
    RoadData,
    write_metadata,
)

IMPORT_DIRECTORY_PREFIX = "import-"

type ProgressReporter = Callable[[str], object]


def import_road_data(
    source_path: Path,
    root_directory: Path,
    driving_side: DrivingSide,
    report_progress: ProgressReporter,
    *,
    assume_complete: bool = False,
) -> RoadData:
    """Make the PBF file at `source_path` the current road data of `root_directory`."""
    if not source_path.is_file():
        raise RoadImportError(f"{source_path} does not exist or is not a file.")
    if source_path.stat().st_size == 0:
        raise RoadImportError(f"{source_path} is empty.")
    if not assume_complete:
        validate_completeness(source_path)

    root_directory = root_directory.resolve()
    root_directory.mkdir(parents=True, exist_ok=True)
    current_link = root_directory / CURRENT_LINK_NAME
    with _lock_directory(root_directory):
        previous_directory = current_link.resolve()
        directory = root_directory / f"{IMPORT_DIRECTORY_PREFIX}{uuid.uuid4().hex}"
        directory.mkdir()
        try:
            road_data = _build_road_data(source_path, directory, driving_side, report_progress)
            report_progress("[4/4] Activating the new road data")
            _replace_link(current_link, directory)
        finally:
            # The previous import stays for requests that resolved the symlink before it changed.
            _delete_imports(root_directory, excluded={previous_directory, current_link.resolve()})
    return road_data


def _build_road_data(
    source_path: Path, directory: Path, driving_side: DrivingSide, report_progress: ProgressReporter
) -> RoadData:
    report_progress(f"[1/4] Reading {source_path.name}")
    streets, areas = read_features(source_path)

    report_progress(f"[2/4] Indexing {len(streets):,} streets and {len(areas):,} areas for the map")
    write_features(directory / MAP_DATABASE_NAME, streets + areas)

    report_progress(f"[3/4] Building the routing tiles for {driving_side}-hand traffic")
    build_tile_archive(source_path, driving_side, directory / TILE_ARCHIVE_NAME)

    with source_path.open("rb") as source_file:
        source_sha256 = hashlib.file_digest(source_file, "sha256").hexdigest()
    road_data = RoadData(
        directory=directory,
        source_name=source_path.name,
        source_sha256=source_sha256,
        imported_at=timezone.now(),
        driving_side=driving_side,
        bounds=BoundingBox(*shapely.total_bounds([street.geometry for street in streets]).tolist()),
        street_count=len(streets),
    )
    write_metadata(road_data)
    return road_data


@contextmanager
def _lock_directory(root_directory: Path) -> Iterator[None]:
    with (root_directory / "lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError as error:
            raise RoadImportError(f"Another import into {root_directory} is running.") from error
        yield


def _replace_link(link: Path, directory: Path) -> None:
    # A relative target keeps the root directory relocatable.
    new_link = directory / link.name
    new_link.symlink_to(directory.name)
    new_link.replace(link)


def _delete_imports(root_directory: Path, excluded: set[Path]) -> None:
    for directory in set(root_directory.glob(f"{IMPORT_DIRECTORY_PREFIX}*")) - excluded:
        shutil.rmtree(directory)
