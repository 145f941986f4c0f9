from functools import partial

import pytest

from jobs.customer_requests import cancel_request
from jobs.models import REQUEST_FIELDS, Job
from jobs.services import cancel_job, write_missing_events
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import (
    assign_request,
    create_request_body,
    get_customer_pushes,
    get_push_types,
    post_status,
)
from tests.concurrency import run_concurrently


@pytest.fixture
def job(customer_client, driver):
    response = customer_client.post("/customer/requests", create_request_body(parkingNote="Bay 4"))
    return assign_request(response.json()["id"], driver)


@pytest.mark.parametrize("reason", ["unit_fault", "driver_unavailable"])
def test_follow_up_job_copies_the_request(driver_client, job, reason):
    post_status(driver_client, job, "cancelled", cancelReason=reason)

    follow_up_job = job.follow_up_jobs.get()
    assert (follow_up_job.status, follow_up_job.driver) == ("requested", None)
    for name in (*REQUEST_FIELDS, "requested_at", "zone", "currency", "api_key"):
        assert getattr(follow_up_job, name) == getattr(job, name)


def test_cancellation_caused_by_the_vehicle_has_no_follow_up_job(driver_client, job):
    post_status(driver_client, job, "cancelled", cancelReason="vehicle_not_found")

    assert list(Job.objects.values_list("status", flat=True)) == ["cancelled"]


def test_request_is_cancelled_after_two_follow_up_jobs(driver, job):
    cancel_job(job.id, "unit_fault")
    cancel_job(assign_request(job.id, driver).id, "driver_unavailable")
    cancel_job(assign_request(job.id, driver).id, "unit_fault")

    assert list(Job.objects.values_list("status", flat=True)) == ["cancelled"] * 3
    assert get_push_types() == ["reassigning", "reassigning", "cancelled"]


def test_customer_sees_no_cancellation_while_another_driver_is_found(customer_client, job):
    cancel_job(job.id, "unit_fault")

    request = customer_client.get(f"/customer/requests/{job.id}").json()

    assert (request["status"], request["cancelReason"]) == ("requested", None)
    assert [event["status"] for event in request["events"]] == [
        "requested",
        "accepted",
        "requested",
    ]
    assert [push.data["status"] for push in get_customer_pushes()] == ["requested"]


def test_pushes_of_a_follow_up_job_belong_to_the_original_request(driver, driver_client, job):
    cancel_job(job.id, "unit_fault")

    post_status(driver_client, assign_request(job.id, driver), "en_route")

    push = get_customer_pushes()[-1]
    assert (push.event_type, push.stream, push.data["requestId"]) == (
        "en_route",
        str(job.id),
        str(job.id),
    )


def test_follow_up_job_is_not_a_request_of_its_own(customer_client, job):
    cancel_job(job.id, "unit_fault")

    assert (
        customer_client.get(f"/customer/requests/{job.follow_up_jobs.get().id}").status_code == 404
    )


def test_customer_cancellation_reaches_the_follow_up_job(customer_client, job):
    cancel_job(job.id, "unit_fault")

    customer_client.post(f"/customer/requests/{job.id}/cancel")

    assert job.follow_up_jobs.get().cancel_reason == "customer_cancelled"


def test_customer_cancellation_before_the_sweep_leaves_no_open_job(customer_client, job):
    Job.objects.update(status="cancelled", cancel_reason="unit_fault")

    customer_client.post(f"/customer/requests/{job.id}/cancel")
    write_missing_events()

    assert not Job.objects.filter(ended_at__isnull=True).exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_driver_and_customer_cancellations_leave_no_open_job(customer_client, driver):
    api_key = customer_client.api_key
    for _ in range(20):
        job = JobFactory(driver=driver, api_key=api_key)

        run_concurrently(
            [partial(cancel_job, job.id, "unit_fault"), partial(cancel_request, api_key, job.id)]
        )

        assert not Job.objects.filter(ended_at__isnull=True).exists()
