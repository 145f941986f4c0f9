from unittest import mock

import pytest

from console.forms.fleet import UnitForm
from console.links import get_record_url
from console.tests.helpers import get_form_errors, get_text, submit_form
from fleet.models import Driver, Unit
from fleet.tests.factories import UnitFactory
from jobs.tests.factories import JobFactory

ADD_URL = "/admin/fleet/unit/add/"
UNIT_VALUES = {
    "serial": "KV_2F.1",
    "capacity_kwh": "120",
    "public_key": UnitFactory.build().public_key,
}


def test_registration_opens_the_unit(dispatcher_client):
    response = submit_form(dispatcher_client, ADD_URL, **UNIT_VALUES)

    assert response.context["original"] == Unit.objects.get(**UNIT_VALUES)


@pytest.mark.parametrize("values", [{"serial": "KV|1"}, {"capacity_kwh": "0"}, {"public_key": "a"}])
def test_invalid_value_is_refused_beside_its_field(dispatcher_client, values):
    response = submit_form(dispatcher_client, ADD_URL, **UNIT_VALUES | values)

    assert get_form_errors(response).keys() == values.keys()


def test_serial_registered_after_validation_is_not_overwritten(dispatcher_client):
    UnitFactory(serial=UNIT_VALUES["serial"])
    validators = iter([lambda form: None, UnitForm.validate_unique])

    with mock.patch.object(UnitForm, "validate_unique", lambda form: next(validators)(form)):
        response = submit_form(dispatcher_client, ADD_URL, **UNIT_VALUES)

    assert "already exists" in get_form_errors(response)["serial"][0]
    assert Unit.objects.get().capacity_kwh == 100


def test_saving_keeps_the_serial_and_a_charge_reported_meanwhile(dispatcher_client):
    unit = UnitFactory()

    def report_charge():
        Unit.objects.update(last_soc=41)

    with mock.patch.object(UnitForm, "clean", side_effect=report_charge):
        submit_form(dispatcher_client, get_record_url(unit), **UNIT_VALUES)

    row = Unit.objects.values_list("serial", "capacity_kwh", "last_soc").get()
    assert row == (unit.serial, 120, 41)


def test_unpairing_ends_the_shift(dispatcher_client, driver):
    submit_form(dispatcher_client, get_record_url(driver.unit, "unpair"))

    assert Driver.objects.values_list("unit", "on_shift").get() == (None, False)


def test_unpairing_is_refused_during_a_job(dispatcher_client, driver):
    JobFactory(driver=driver)

    response = submit_form(dispatcher_client, get_record_url(driver.unit, "unpair"))

    assert "cannot be unpaired during a job" in get_text(response)


def test_superuser_deletes_an_unused_unit(superuser_client):
    submit_form(superuser_client, get_record_url(UnitFactory(), "remove"))

    assert not Unit.objects.exists()


def test_paired_unit_cannot_be_deleted(superuser_client, driver):
    response = submit_form(superuser_client, get_record_url(driver.unit, "remove"))

    assert "cannot be deleted while a driver" in get_text(response)
