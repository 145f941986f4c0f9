"""The layout of ROAD_DATA_DIRECTORY: one directory per import, and a symlink to the current one."""

import json
import logging
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from pathlib import Path
from typing import NamedTuple

from django.conf import settings
from django.db.models import TextChoices

from routing.errors import RoutingUnavailableError

logger = logging.getLogger(__name__)

FORMAT_VERSION = 1
CURRENT_LINK_NAME = "current"
METADATA_FILE_NAME = "metadata.json"
TILE_ARCHIVE_NAME = "tiles.tar"
MAP_DATABASE_NAME = "map.sqlite"


class DrivingSide(TextChoices):
    LEFT = "left"
    RIGHT = "right"


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float


@dataclass(frozen=True)
class RoadData:
    """One finished import. Its directory never changes afterwards."""

    directory: Path
    source_name: str
    source_sha256: str
    imported_at: datetime
    driving_side: DrivingSide
    bounds: BoundingBox
    street_count: int


def write_metadata(road_data: RoadData) -> None:
    metadata = {
        "formatVersion": FORMAT_VERSION,
        "sourceName": road_data.source_name,
        "sourceSha256": road_data.source_sha256,
        "importedAt": road_data.imported_at.isoformat(),
        "drivingSide": road_data.driving_side,
        "bounds": road_data.bounds._asdict(),
        "streetCount": road_data.street_count,
    }
    (road_data.directory / METADATA_FILE_NAME).write_text(json.dumps(metadata, indent=2) + "\n")


@lru_cache(maxsize=1)
def read_metadata(directory: Path) -> RoadData:
    metadata = json.loads((directory / METADATA_FILE_NAME).read_text())
    if metadata["formatVersion"] != FORMAT_VERSION:
        raise ValueError(f"formatVersion is {metadata['formatVersion']}, expected {FORMAT_VERSION}")
    return RoadData(
        directory=directory,
        source_name=metadata["sourceName"],
        source_sha256=metadata["sourceSha256"],
        imported_at=datetime.fromisoformat(metadata["importedAt"]),
        driving_side=DrivingSide(metadata["drivingSide"]),
        bounds=BoundingBox(**metadata["bounds"]),
        street_count=metadata["streetCount"],
    )


def find_road_data() -> RoadData | None:
    """Return the current import. Every call reads the symlink, so a new import shows at once."""
    root_directory = Path(settings.ROAD_DATA_DIRECTORY)
    link = root_directory / CURRENT_LINK_NAME
    if not link.is_symlink():
        return None
    try:
        return read_metadata(root_directory / link.readlink())
    except (OSError, ValueError, KeyError, TypeError) as error:
        logger.error("Road data at %s is unreadable; run import_roads again: %r", link, error)
        return None


def get_road_data() -> RoadData:
    road_data = find_road_data()
    if road_data is None:
        raise RoutingUnavailableError
    return road_data
