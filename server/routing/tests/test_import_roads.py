import hashlib
import json
import shutil
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.core.management import CommandError, call_command

from routing.errors import RoadImportError
from routing.importing.importer import import_road_data
from routing.map_features import get_map_features
from routing.road_data import (
    BoundingBox,
    DrivingSide,
    find_road_data,
    get_road_data,
)
from routing.routes import compute_route
from routing.tests.town import create_point, create_street, generate_town, write_extract

NEW_ROAD = create_street("New Road", (0, 0), (1000, 0))


@pytest.fixture
def replaceable_town(town_road_directory, road_directory):
    shutil.copytree(town_road_directory, road_directory, symlinks=True)


def get_routed_street_name():
    return compute_route(create_point(580, 0), create_point(900, 0))["maneuvers"][0]["streetName"]


def remove_last_block(content):
    # A block starts with a 4-byte length, followed by a header whose first field is its type.
    return content[: content.rindex(b"\x0a\x07OSMData") - 4]


def assert_import_fails(source_path, expected_message):
    previous_data = get_road_data()

    with pytest.raises(CommandError, match=expected_message):
        call_command("import_roads", source_path)

    assert get_routed_street_name() == "Market Street"
    assert list(previous_data.directory.parent.glob("import-*")) == [previous_data.directory]


def test_the_command_reports_progress(road_directory, tmp_path, capsys):
    call_command("import_roads", write_extract(tmp_path / "new.osm.pbf", [NEW_ROAD]))

    first_words = [line.split()[0] for line in capsys.readouterr().out.splitlines()]
    assert first_words == ["[1/4]", "[2/4]", "[3/4]", "[4/4]", "Imported"]


def test_the_command_stores_the_driving_side(road_directory, tmp_path):
    source_path = write_extract(tmp_path / "new.osm.pbf", [NEW_ROAD])

    call_command("import_roads", source_path, "--driving-side", "left")

    assert get_road_data().driving_side == "left"


def test_bounds_enclose_the_streets(town_roads):
    assert get_road_data().bounds == pytest.approx((-77.053, 38.882, -77.007, 38.918), abs=0.001)


def test_the_town_is_generated_with_the_checksum_in_the_metadata(town_roads, tmp_path):
    content = generate_town(tmp_path / "town.osm.pbf", DrivingSide.RIGHT).read_bytes()

    assert get_road_data().source_sha256 == hashlib.sha256(content).hexdigest()


def test_every_route_succeeds_while_the_data_is_replaced(replaceable_town, import_ways):
    street_names = [get_routed_street_name()]

    with ThreadPoolExecutor() as executor:
        replacement = executor.submit(import_ways, NEW_ROAD)
        while not replacement.done():
            street_names.append(get_routed_street_name())
    replacement.result()
    street_names.append(get_routed_street_name())

    assert list(dict.fromkeys(street_names)) == ["Market Street", "New Road"]


def test_the_map_shows_the_replaced_data(replaceable_town, import_ways):
    bbox = BoundingBox(-77.04, 38.89, -77.02, 38.91)
    get_map_features(bbox)

    import_ways(NEW_ROAD)

    assert [street["name"] for street in get_map_features(bbox)["streets"]] == ["New Road"]


def test_only_the_last_two_imports_are_kept(replaceable_town, road_directory, import_ways):
    expected = {import_ways(NEW_ROAD).directory, import_ways(NEW_ROAD).directory}

    assert set(road_directory.glob("import-*")) == expected


def test_a_concurrent_import_is_refused(road_directory, town_file):
    def start_second_import(message):
        import_road_data(town_file, road_directory, DrivingSide.RIGHT, print)

    with pytest.raises(RoadImportError, match="Another import"):
        import_road_data(town_file, road_directory, DrivingSide.RIGHT, start_second_import)


def test_a_missing_file_keeps_the_old_data(replaceable_town, tmp_path):
    assert_import_fails(tmp_path / "missing.osm.pbf", "does not exist")


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [(b"", "is empty"), (b"<html>404 Not Found</html>", "not a complete OpenStreetMap PBF file")],
)
def test_a_wrong_file_keeps_the_old_data(replaceable_town, tmp_path, content, expected_message):
    source_path = tmp_path / "wrong.osm.pbf"
    source_path.write_bytes(content)

    assert_import_fails(source_path, expected_message)


@pytest.mark.parametrize("end_offset", [20, 5000, -1])
def test_a_truncated_file_keeps_the_old_data(replaceable_town, town_file, tmp_path, end_offset):
    source_path = tmp_path / "truncated.osm.pbf"
    source_path.write_bytes(town_file.read_bytes()[:end_offset])

    assert_import_fails(source_path, "not a complete OpenStreetMap PBF file")


def test_a_file_truncated_between_two_blocks_keeps_the_old_data(
    replaceable_town, town_file, tmp_path
):
    source_path = tmp_path / "truncated.osm.pbf"
    source_path.write_bytes(remove_last_block(town_file.read_bytes()))

    assert_import_fails(source_path, "appears to be truncated")


def test_a_file_truncated_between_two_blocks_of_relations_keeps_the_old_data(
    replaceable_town, tmp_path
):
    source_path = write_extract(tmp_path / "new.osm.pbf", [NEW_ROAD], relation_count=9_000)
    source_path.write_bytes(remove_last_block(source_path.read_bytes()))

    assert_import_fails(source_path, "appears to be truncated")


def test_assume_complete_imports_a_file_without_relations(replaceable_town, tmp_path):
    source_path = write_extract(tmp_path / "new.osm.pbf", [NEW_ROAD], relation_count=0)

    call_command("import_roads", source_path, "--assume-complete")

    assert get_routed_street_name() == "New Road"


@pytest.mark.parametrize(
    "tags", [{"highway": "footway"}, {"highway": "residential", "motor_vehicle": "no"}]
)
def test_a_file_without_drivable_roads_keeps_the_old_data(replaceable_town, tmp_path, tags):
    source_path = write_extract(tmp_path / "paths.osm.pbf", [(tags, [(0, 0), (100, 0)])])

    assert_import_fails(source_path, "no drivable roads")


@pytest.mark.parametrize("change", [{"formatVersion": 2}, {"bounds": None}])
def test_invalid_metadata_is_logged_as_missing_data(
    replaceable_town, road_directory, caplog, change
):
    metadata_path = road_directory / "current" / "metadata.json"
    metadata_path.write_text(json.dumps(json.loads(metadata_path.read_text()) | change))

    assert find_road_data() is None
    assert "run import_roads again" in caplog.text
