"""Builds Valhalla's routing tiles with the command-line tools that pyvalhalla installs."""

import os
import subprocess
import sys
import sysconfig
import tempfile
from pathlib import Path

import osmium

from routing.engine import write_engine_config
from routing.errors import RoadImportError
from routing.importing.osm_reader import create_pbf_file
from routing.road_data import DrivingSide


def build_tile_archive(source_path: Path, driving_side: DrivingSide, archive_path: Path) -> None:
    """Write the tiles as one archive, which all processes share through a memory map."""
    with tempfile.TemporaryDirectory(dir=archive_path.parent) as directory_name:
        build_directory = Path(directory_name)
        # The tile builder selects its parser by the file extension.
        input_path = build_directory / "input.osm.pbf"
        if driving_side == DrivingSide.LEFT:
            _copy_with_left_hand_traffic(source_path, input_path)
        else:
            input_path.symlink_to(source_path.resolve())
        config_path = build_directory / "valhalla.json"
        write_engine_config(config_path, archive_path, str(build_directory / "tiles"))
        _run_tool("valhalla_build_tiles", "--config", config_path, input_path)
        _run_tool("valhalla_build_extract", "--config", config_path)


def _copy_with_left_hand_traffic(source_path: Path, output_path: Path) -> None:
    with osmium.SimpleWriter(output_path) as writer:
        highways = (
            osmium.FileProcessor(create_pbf_file(source_path))
            .with_filter(osmium.filter.KeyFilter("highway"))
            .handler_for_filtered(writer)
        )
        for entity in highways:
            if isinstance(entity, osmium.osm.Way):
                writer.add_way(entity.replace(tags={"driving_side": "left", **dict(entity.tags)}))
            else:
                writer.add(entity)


def _run_tool(name: str, *arguments: str | Path) -> None:
    scripts_directory = sysconfig.get_path("scripts")
    # pyvalhalla's scripts require themselves on PATH, and the virtualenv may not be activated.
    search_path = os.pathsep.join([scripts_directory, *os.get_exec_path()])
    result = subprocess.run(
        [sys.executable, Path(scripts_directory) / name, *arguments],
        env={**os.environ, "PATH": search_path},
        capture_output=True,
        text=True,
        check=False,
    )
    if result.returncode != 0:
        raise RoadImportError(
            f"{name} exited with status {result.returncode}:\n{result.stderr.strip()}"
        )
