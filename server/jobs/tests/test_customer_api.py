from functools import partial

import pytest

from accounts.services import issue_api_key, revoke_api_key
from jobs.models import Job
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import create_request_body, get_event_statuses, get_push_types
from tests.concurrency import run_concurrently
from tests.openapi import SchemaValidatingClient, get_error

pytestmark = pytest.mark.usefixtures("driver")


def test_request_creates_a_waiting_job_in_its_zone(customer_client, driver):
    body = create_request_body(parkingNote="Level 2, bay 14")

    response = customer_client.post("/customer/requests", body)

    job = Job.objects.get(id=body["id"])
    assert (response.status_code, response.json()["status"]) == (201, "requested")
    assert (job.zone, job.currency, job.parking_note) == (driver.zone, "USD", "Level 2, bay 14")
    assert get_event_statuses(job) == ["requested"]


def test_optional_fields_may_be_null(customer_client):
    body = create_request_body(
        targetSoc=80, targetKwh=None, parkingNote=None, vehicleSoc=None, vehicleCapacityKwh=None
    )

    assert customer_client.post("/customer/requests", body).status_code == 201


def test_server_owned_fields_in_the_body_are_ignored(customer_client):
    customer_client.post(
        "/customer/requests", create_request_body(status="completed", earnings="9")
    )

    assert list(Job.objects.values_list("status", "earnings")) == [("requested", 0)]


def test_repeated_request_returns_the_same_request(customer_client):
    body = create_request_body()
    first_response = customer_client.post("/customer/requests", body)

    second_response = customer_client.post("/customer/requests", body | {"targetKwh": "20.0"})

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_same_id_with_a_different_body_is_a_conflict(customer_client):
    body = create_request_body()
    customer_client.post("/customer/requests", body)

    response = customer_client.post("/customer/requests", body | {"targetKwh": "25"})

    assert get_error(response) == (409, "id_conflict")
    assert Job.objects.get().target_kwh == 20


def test_same_id_from_another_key_is_a_conflict(customer_client, create_customer_client):
    body = create_request_body()
    customer_client.post("/customer/requests", body)

    assert get_error(create_customer_client().post("/customer/requests", body)) == (
        409,
        "id_conflict",
    )


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicates_create_one_job():
    _, secret = issue_api_key("Customer app")
    clients = [SchemaValidatingClient(f"Api-Key {secret}") for _ in range(6)]
    body = create_request_body()

    responses = run_concurrently(
        [partial(client.post, "/customer/requests", body) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert get_event_statuses(Job.objects.get()) == ["requested"]


@pytest.mark.parametrize(
    ("overrides", "fields"),
    [
        ({"lat": 48.85, "lng": 2.35}, ["lat", "lng"]),
        ({"lat": "NaN"}, ["lat"]),
        ({"targetKwh": None}, ["targetKwh", "targetSoc"]),
        ({"targetKwh": "0"}, ["targetKwh"]),
        ({"targetKwh": "301"}, ["targetKwh"]),
        ({"targetKwh": "NaN"}, ["targetKwh"]),
        ({"targetSoc": 101}, ["targetSoc"]),
        ({"targetSoc": 50, "vehicleSoc": 60}, ["targetSoc"]),
        ({"plateSuffix": "ABCD"}, ["plateSuffix"]),
        ({"customerRef": ""}, ["customerRef"]),
        ({"parkingNote": "x" * 501}, ["parkingNote"]),
        ({"vehicleMake": "K\x00ia"}, ["vehicleMake"]),
    ],
)
def test_invalid_request_names_the_field(customer_client, overrides, fields):
    response = customer_client.post("/customer/requests", create_request_body(**overrides))

    assert response.status_code == 400
    assert list(response.json()["fields"]) == fields


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("post", "/cancel")])
def test_request_of_another_key_is_not_found(
    customer_client, create_customer_client, method, suffix
):
    job = JobFactory(api_key=create_customer_client().api_key)

    response = getattr(customer_client, method)(f"/customer/requests/{job.id}{suffix}")

    assert get_error(response) == (404, "not_found")


def test_request_created_by_a_dispatcher_is_not_found(customer_client):
    assert customer_client.get(f"/customer/requests/{JobFactory().id}").status_code == 404


def test_revoked_key_is_refused(customer_client):
    revoke_api_key(customer_client.api_key)

    assert customer_client.post("/customer/requests", create_request_body()).status_code == 401


@pytest.mark.parametrize(
    ("status", "expected_eta_seconds"),
    [("requested", None), ("accepted", 101), ("en_route", 101), ("on_site", None)],
)
def test_eta_is_given_while_a_driver_is_on_the_way(customer_client, status, expected_eta_seconds):
    job = JobFactory(api_key=customer_client.api_key, status=status)

    request = customer_client.get(f"/customer/requests/{job.id}").json()

    assert request["etaSeconds"] == expected_eta_seconds


@pytest.mark.parametrize(
    "status", ["requested", "offered", "accepted", "en_route", "arriving", "on_site"]
)
def test_request_can_be_cancelled_until_charging_starts(customer_client, status):
    job = JobFactory(api_key=customer_client.api_key, status=status)

    request = customer_client.post(f"/customer/requests/{job.id}/cancel").json()

    assert (request["status"], request["cancelReason"]) == ("cancelled", "customer_cancelled")


@pytest.mark.parametrize("status", ["charging", "charged", "completed", "failed"])
def test_cancellation_after_charging_started_is_a_conflict(customer_client, status):
    job = JobFactory(api_key=customer_client.api_key, status=status)

    response = customer_client.post(f"/customer/requests/{job.id}/cancel")

    assert get_error(response) == (409, "invalid_transition")


def test_repeated_cancellation_pushes_once(customer_client):
    path = f"/customer/requests/{JobFactory(api_key=customer_client.api_key).id}/cancel"
    customer_client.post(path)

    assert customer_client.post(path).status_code == 200
    assert get_push_types() == ["cancelled"]
