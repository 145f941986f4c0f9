from decimal import Decimal

import pytest

from console.tests.helpers import get_form_errors, get_hidden_values, get_text, submit_form
from fleet.tests.factories import ZoneFactory
from jobs.models import Job

ADD_URL = "/admin/jobs/job/add/"
REQUEST_VALUES = {
    "customer_ref": "customer-7",
    "vehicle_make": "Kia",
    "vehicle_model": "EV6",
    "vehicle_color": "Blue",
    "plate_suffix": "7k2",
    "location": "38.905, -77.035",
    "target_kwh": "20",
}


@pytest.fixture(autouse=True)
def zone(db):
    return ZoneFactory()


def test_request_is_created_in_its_zone(dispatcher_client, zone):
    submit_form(dispatcher_client, ADD_URL, **REQUEST_VALUES)

    job = Job.objects.get()
    assert (job.status, job.zone, job.currency) == ("requested", zone, "USD")
    assert (job.plate_suffix, job.target_kwh) == ("7K2", Decimal(20))


def test_request_has_an_event_and_an_audit_entry(dispatcher_client, dispatcher):
    submit_form(dispatcher_client, ADD_URL, **REQUEST_VALUES)

    job = Job.objects.get()
    assert job.events.get().status == "requested"
    assert job.audit_entries.get().actor == dispatcher


@pytest.mark.parametrize(
    "location", ["38.905,-77.035", "38.905 -77.035", " (38.905°, \N{MINUS SIGN}77.035°) "]
)
def test_location_is_read_as_map_apps_copy_it(dispatcher_client, location):
    submit_form(dispatcher_client, ADD_URL, **REQUEST_VALUES | {"location": location})

    assert Job.objects.get().location == (38.905, -77.035)


@pytest.mark.parametrize(
    ("values", "field_name", "message"),
    [
        ({"location": "48.1, 11.5"}, "location", "outside every service zone"),
        ({"location": "38,905, -77,035"}, "location", "decimal degrees"),
        ({"location": "nan, inf"}, "location", "decimal degrees"),
        ({"location": "98, -77"}, "location", "-90 to 90"),
        ({"target_kwh": ""}, "target_kwh", "Give a target"),
        ({"target_kwh": "", "vehicle_make": ""}, "target_kwh", "Give a target"),
        ({"target_kwh": "", "location": ""}, "__all__", "Give a target in kWh or in %."),
        ({"target_kwh": "NaN"}, "target_kwh", "Enter a number"),
        ({"target_soc": "40", "vehicle_soc": "60"}, "target_soc", "above the battery"),
    ],
)
def test_invalid_request_names_its_cause(dispatcher_client, values, field_name, message):
    response = submit_form(dispatcher_client, ADD_URL, **REQUEST_VALUES | values)

    assert message in get_form_errors(response)[field_name][0]
    assert not Job.objects.exists()


def test_form_cannot_set_status_or_pay(dispatcher_client):
    submit_form(dispatcher_client, ADD_URL, **REQUEST_VALUES, status="completed", earnings="99")

    assert Job.objects.values_list("status", "earnings").get() == ("requested", 0)


@pytest.mark.parametrize(
    ("location", "caption"),
    [
        ("38.905, -77.035", "Downtown · 38.9050° N, 77.0350° W"),
        ("90, 180", "Outside every service zone · 90.0000° N, 180.0000° E"),
    ],
)
@pytest.mark.usefixtures("town_roads")
def test_location_preview_names_the_zone(dispatcher_client, location, caption):
    values = get_hidden_values(dispatcher_client, ADD_URL) | {"location": location}

    assert caption in get_text(dispatcher_client.post("/admin/jobs/job/preview/", values))
