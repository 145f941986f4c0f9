import pytest

from common.geo import Coordinate, get_distance_m


@pytest.mark.parametrize(
    ("a", "b", "expected_m"),
    [
        pytest.param(Coordinate(38, -77), Coordinate(39, -77), 111_195, id="along a meridian"),
        pytest.param(Coordinate(60, 10), Coordinate(60, 10.01), 556, id="along a parallel"),
        pytest.param(Coordinate(0, 179.5), Coordinate(0, -179.5), 111_195, id="antimeridian"),
    ],
)
def test_get_distance_m(a, b, expected_m):
    assert get_distance_m(a, b) == pytest.approx(expected_m, abs=1)
