from functools import partial

import pytest

from fleet.tests.factories import DriverFactory, UnitFactory
from jobs.tests.factories import JobFactory
from tests.concurrency import run_concurrently


def pair_unit(client, serial):
    return client.put("/driver/unit", {"unitId": serial})


def test_pairs_a_registered_unit(driver_client):
    unit = UnitFactory()

    assert pair_unit(driver_client, unit.serial).json()["unit"]["id"] == unit.serial


def test_refuses_an_unregistered_unit(driver_client):
    response = pair_unit(driver_client, "KV-UNKNOWN")

    assert (response.status_code, response.json()["code"]) == (400, "unit_not_registered")


def test_takes_a_unit_over_from_an_off_shift_driver(driver_client):
    previous_driver = DriverFactory(on_shift=False)
    serial = previous_driver.unit_id

    response = pair_unit(driver_client, serial)

    previous_driver.refresh_from_db()
    assert response.json()["unit"]["id"] == serial
    assert previous_driver.unit is None


def test_refuses_the_unit_of_an_on_shift_driver(driver_client):
    response = pair_unit(driver_client, DriverFactory().unit_id)

    assert (response.status_code, response.json()["code"]) == (409, "unit_in_use")


def test_refuses_the_unit_of_an_off_shift_driver_with_a_job(driver_client):
    job = JobFactory(driver=DriverFactory(on_shift=False))

    assert pair_unit(driver_client, job.unit_id).json()["code"] == "unit_in_use"


def test_refuses_another_unit_during_a_job(driver, driver_client):
    JobFactory(driver=driver)

    assert pair_unit(driver_client, UnitFactory().serial).json()["code"] == "job_in_progress"


def test_accepts_the_paired_unit_again_during_a_job(driver, driver_client):
    JobFactory(driver=driver)

    assert pair_unit(driver_client, driver.unit_id).status_code == 200


def test_driver_who_lost_the_pairing_during_a_job_can_pair_its_unit(create_driver_client):
    job = JobFactory(driver=DriverFactory(unit=None), unit=UnitFactory())

    assert pair_unit(create_driver_client(job.driver), job.unit_id).status_code == 200


def test_unpairing_ends_the_shift(driver_client):
    body = driver_client.delete("/driver/unit").json()

    assert (body["unit"], body["onShift"]) == (None, False)


def test_unpairing_is_refused_during_a_job(driver, driver_client):
    JobFactory(driver=driver)

    response = driver_client.delete("/driver/unit")

    assert (response.status_code, response.json()["code"]) == (409, "job_in_progress")


@pytest.mark.django_db(transaction=True)
def test_concurrent_takeovers_of_one_unit_are_serialized(create_driver_client):
    serial = UnitFactory().serial
    clients = map(create_driver_client, DriverFactory.create_batch(4, on_shift=False))

    responses = run_concurrently([partial(pair_unit, client, serial) for client in clients])

    assert {response.status_code for response in responses} == {200}


@pytest.mark.django_db(transaction=True)
def test_two_drivers_can_swap_units_concurrently(create_driver_client):
    drivers = DriverFactory.create_batch(2, on_shift=False)
    clients = [create_driver_client(driver) for driver in drivers]
    serials = [driver.unit_id for driver in reversed(drivers)]

    run_concurrently([partial(pair_unit, *pair) for pair in zip(clients, serials, strict=True)])

    assert [client.get("/me").json()["unit"]["id"] for client in clients] == serials
