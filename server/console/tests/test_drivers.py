from decimal import Decimal
from unittest import mock

import pytest

from accounts.models import PendingMail
from accounts.password_links import create_password_link, find_link_user
from console.forms.fleet import DriverForm
from console.links import get_record_url
from console.tests.helpers import get_form_errors, get_hidden_values, get_text, submit_form
from fleet.models import Driver
from fleet.tests.factories import DriverFactory, UnitFactory, ZoneFactory
from jobs.models import Job
from jobs.tests.factories import JobFactory

ADD_URL = "/admin/fleet/driver/add/"
EMAIL = "sam@example.com"


def submit_driver(client, url, **overrides):
    values = {
        "display_name": "Sam",
        "email": EMAIL,
        "zone": ZoneFactory().id,
        "rate_per_kwh": "0.5",
    }
    return submit_form(client, url, **values | overrides)


def get_queued_mail():
    return list(PendingMail.objects.values_list("email", "kind"))


def test_registration_invites_the_driver(dispatcher_client):
    response = submit_driver(dispatcher_client, ADD_URL)

    assert response.context["original"] == Driver.objects.get(user__email=EMAIL)
    assert get_queued_mail() == [(EMAIL, "invitation")]


def test_registration_refuses_a_registered_address_in_any_case(dispatcher_client, driver):
    response = submit_driver(dispatcher_client, ADD_URL, email=driver.user.email.upper())

    assert get_form_errors(response) == {"email": ["This email address is already registered."]}


def test_saving_keeps_the_columns_that_the_app_changes_meanwhile(dispatcher_client, driver):
    app_values = {"on_shift": False, "last_lat": 38.95, "unit_id": UnitFactory().serial}

    def update_driver():
        Driver.objects.update(**app_values)

    with mock.patch.object(DriverForm, "clean", side_effect=update_driver):
        submit_driver(dispatcher_client, get_record_url(driver))

    assert Driver.objects.get(**app_values).rate_per_kwh == Decimal("0.5")


def test_stale_form_keeps_the_rate_that_another_dispatcher_set(dispatcher_client, driver):
    url = get_record_url(driver)
    values = {"display_name": "Sam", "zone": driver.zone_id, "rate_per_kwh": driver.rate_per_kwh}
    values |= get_hidden_values(dispatcher_client, url)
    Driver.objects.update(rate_per_kwh=2)

    dispatcher_client.post(url, values)

    assert Driver.objects.values_list("display_name", "rate_per_kwh").get() == ("Sam", 2)


def test_unreadable_initial_rate_counts_as_changed(dispatcher_client, driver):
    submit_driver(dispatcher_client, get_record_url(driver), **{"initial-rate_per_kwh": "sNaN"})

    assert Driver.objects.get().rate_per_kwh == Decimal("0.5")


def test_corrected_address_gets_a_new_invitation(dispatcher_client):
    driver = DriverFactory(user__password=None)

    submit_driver(dispatcher_client, get_record_url(driver))

    assert get_queued_mail() == [(EMAIL, "invitation")]


def test_corrected_address_invalidates_the_earlier_link(dispatcher_client):
    driver = DriverFactory(user__password=None)
    token = create_password_link(driver.user).partition("#")[2]

    submit_driver(dispatcher_client, get_record_url(driver))

    assert find_link_user(token) is None


@pytest.mark.parametrize(
    "user_fields",
    [
        {},
        {"user__password": None, "user__is_staff": True},
        {"user__password": None, "user__is_superuser": True},
    ],
)
def test_address_of_a_used_or_privileged_account_is_fixed(dispatcher_client, user_fields):
    driver = DriverFactory(**user_fields)

    submit_driver(dispatcher_client, get_record_url(driver))

    assert Driver.objects.get().user.email == driver.user.email
    assert get_queued_mail() == []


def test_invitation_can_be_sent_again(dispatcher_client):
    driver = DriverFactory(user__password=None)

    submit_form(dispatcher_client, get_record_url(driver, "invite"))

    assert get_queued_mail() == [(driver.user.email, "invitation")]


def test_suspension_ends_the_shift_and_records_the_reason(dispatcher_client, driver):
    response = submit_form(dispatcher_client, get_record_url(driver, "suspend"), reason="Licence")

    assert Driver.objects.values_list("status", "on_shift").get() == ("suspended", False)
    assert "Suspend: Licence" in get_text(response)


def test_history_appears_only_on_its_own_record(dispatcher_client, driver):
    submit_form(dispatcher_client, get_record_url(driver, "suspend"), reason="Licence")

    for url in (ADD_URL, get_record_url(DriverFactory())):
        assert "Licence" not in dispatcher_client.get(url).text


def test_suspension_sends_an_unstarted_job_to_other_drivers(dispatcher_client, driver):
    JobFactory(driver=driver, status="en_route")

    submit_form(dispatcher_client, get_record_url(driver, "suspend"), reason="Licence")

    jobs = Job.objects.order_by("attempt_number").values_list("status", "cancel_reason")
    assert list(jobs) == [("cancelled", "driver_unavailable"), ("requested", None)]


def test_suspension_leaves_a_running_charge(dispatcher_client, driver):
    JobFactory(driver=driver, status="charging")

    submit_form(dispatcher_client, get_record_url(driver, "suspend"), reason="Licence")

    assert Job.objects.get(driver__status="suspended").status == "charging"


def test_reinstatement_activates_the_driver(dispatcher_client):
    driver = DriverFactory(status="suspended")

    submit_form(dispatcher_client, get_record_url(driver, "reinstate"))

    assert Driver.objects.get().is_active
