import pytest

from fleet.models import Driver
from fleet.tests.factories import DriverFactory


@pytest.mark.parametrize("on_shift", [True, False])
def test_sets_the_shift(create_driver_client, on_shift):
    client = create_driver_client(DriverFactory(on_shift=not on_shift))

    client.put("/driver/shift", {"onShift": on_shift})

    assert client.get("/me").json()["onShift"] is on_shift


def test_acceptance_check_2_shift_requires_a_paired_unit(create_driver_client):
    client = create_driver_client(DriverFactory(unit=None, on_shift=False))

    response = client.put("/driver/shift", {"onShift": True})

    assert (response.status_code, response.json()["code"]) == (409, "unit_required")


@pytest.mark.parametrize("values", [{"status": "suspended"}, {"unit": None}])
def test_sql_update_that_removes_a_prerequisite_ends_the_shift(driver, values):
    Driver.objects.update(**values)

    driver.refresh_from_db()
    assert not driver.on_shift
