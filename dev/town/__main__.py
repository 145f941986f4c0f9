import argparse
from pathlib import Path

from dev.town.areas import create_areas
from dev.town.network import create_network
from dev.town.osm_writer import write_town
from dev.town.streets import create_streets


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="python -m dev.town", description="Write the fictional town as OpenStreetMap data."
    )
    parser.add_argument("output_path", type=Path, metavar="OUTPUT.osm.pbf")
    parser.add_argument("--driving-side", choices=["left", "right"], default="right")
    arguments = parser.parse_args()

    segments = create_network(create_streets(is_left_hand=arguments.driving_side == "left"))
    arguments.output_path.parent.mkdir(parents=True, exist_ok=True)
    write_town(arguments.output_path, segments, create_areas(segments))


if __name__ == "__main__":
    main()
