import fcntl
import hashlib
import os
import subprocess
import sys
from pathlib import Path

from django.conf import settings
from django.core.management import CommandError, call_command

from routing.road_data import RoadData, find_road_data, get_road_data

TOWN_SOURCE_DIRECTORY = Path(__file__).parent.parent / "town"
TOWN_FILE_NAME = "alderford.osm.pbf"


def prepare_road_data() -> RoadData:
    """Update the road data under a lock, because parallel test servers share its files."""
    lock_path = settings.ROAD_DATA_DIRECTORY.with_name("roads.lock")
    lock_path.parent.mkdir(parents=True, exist_ok=True)
    with lock_path.open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        return update_road_data()


def update_road_data() -> RoadData:
    """Import ROAD_DATA_FILE, or the generated town, unless it is the current road data."""
    source_path = Path(os.environ.get("ROAD_DATA_FILE") or generate_town())
    driving_side = os.environ.get("ROAD_DRIVING_SIDE", "right")
    if not source_path.is_file():
        sys.exit(f"ROAD_DATA_FILE={source_path} is not a file. Name an .osm.pbf extract.")
    with source_path.open("rb") as source_file:
        source_sha256 = hashlib.file_digest(source_file, "sha256").hexdigest()
    current = find_road_data()
    if current and (current.source_sha256, current.driving_side) == (source_sha256, driving_side):
        return current
    try:
        call_command("import_roads", source_path, "--driving-side", driving_side)
    except CommandError as error:
        sys.exit(f"{error} Check ROAD_DATA_FILE and ROAD_DRIVING_SIDE.")
    return get_road_data()


def generate_town() -> Path:
    """Return the town's file, which is rewritten only if the generator is newer."""
    town_path = settings.ROAD_DATA_DIRECTORY.with_name(TOWN_FILE_NAME)
    generator_time = max(path.stat().st_mtime for path in TOWN_SOURCE_DIRECTORY.glob("*.py"))
    if not town_path.exists() or town_path.stat().st_mtime < generator_time:
        print("Generating the town")
        subprocess.run([sys.executable, "-m", "dev.town", town_path], check=True)
    return town_path
