import pytest

from routing.tests.town import import_file, write_extract


@pytest.fixture
def road_directory(settings, tmp_path):
    """A ROAD_DATA_DIRECTORY with no road data."""
    settings.ROAD_DATA_DIRECTORY = tmp_path / "roads"
    return settings.ROAD_DATA_DIRECTORY


@pytest.fixture
def import_ways(road_directory, tmp_path):
    def import_extract(*ways):
        return import_file(write_extract(tmp_path / "ways.osm.pbf", ways), road_directory)

    return import_extract
