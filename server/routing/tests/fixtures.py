"""Road data fixtures, available to the tests of every app."""

import pytest

from routing.road_data import DrivingSide
from routing.tests.town import generate_town, import_file


@pytest.fixture(scope="session")
def town_file(tmp_path_factory):
    return generate_town(tmp_path_factory.mktemp("town") / "town.osm.pbf", DrivingSide.RIGHT)


@pytest.fixture(scope="session")
def town_road_directory(town_file, tmp_path_factory):
    """A ROAD_DATA_DIRECTORY with the town imported. Tests must not modify it."""
    root_directory = tmp_path_factory.mktemp("roads")
    import_file(town_file, root_directory)
    return root_directory


@pytest.fixture
def town_roads(town_road_directory, settings):
    """Route on the town, which is 4 km across and centred on 38.90,-77.03."""
    settings.ROAD_DATA_DIRECTORY = town_road_directory
