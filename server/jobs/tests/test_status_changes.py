import uuid
from datetime import timedelta
from functools import partial
from itertools import product

import pytest
from django.utils import timezone

from fleet.tests.factories import DriverFactory
from jobs.models import JobStatus
from jobs.statuses import ACTIVE_STATUSES, FINAL_STATUSES
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import (
    create_status_body,
    get_event_statuses,
    get_push_types,
    post_status,
)
from tests.concurrency import run_concurrently
from tests.openapi import get_error

ALLOWED_MOVES = [
    ("accepted", "en_route"),
    ("en_route", "arriving"),
    ("arriving", "on_site"),
    ("charged", "completed"),
    ("accepted", "cancelled"),
    ("en_route", "cancelled"),
    ("arriving", "cancelled"),
    ("on_site", "cancelled"),
]
REFUSED_MOVES = [
    (source.value, target)
    for source, target in product(ACTIVE_STATUSES + FINAL_STATUSES, JobStatus.values)
    if source != target and (source, target) not in ALLOWED_MOVES
]


def post_move(client, job, target):
    return post_status(
        client, job, target, cancelReason="access_denied" if target == "cancelled" else None
    )


@pytest.mark.parametrize(("source", "target"), ALLOWED_MOVES)
def test_allowed_move_changes_the_status_and_writes_an_event(driver, driver_client, source, target):
    job = JobFactory(driver=driver, status=source)

    assert post_move(driver_client, job, target).json()["status"] == target
    assert get_event_statuses(job) == [target]


@pytest.mark.parametrize(("source", "target"), REFUSED_MOVES)
def test_invalid_move_is_a_conflict_that_names_both_statuses(driver, driver_client, source, target):
    response = post_move(driver_client, JobFactory(driver=driver, status=source), target)

    assert get_error(response) == (409, "invalid_transition")
    assert f"from {source} to {target}" in response.json()["detail"]


def test_acceptance_check_5_arriving_writes_a_status_event(driver, driver_client):
    job = JobFactory(driver=driver, status="en_route")
    lat_150_m_north = job.lat + 0.00135

    response = post_status(driver_client, job, "arriving", lat=lat_150_m_north, lng=job.lng)

    event = job.events.get()
    assert response.json()["status"] == "arriving"
    assert (event.status, event.lat, event.lng) == ("arriving", lat_150_m_north, job.lng)


def test_replay_after_later_writes_returns_the_current_job(driver, driver_client):
    job = JobFactory(driver=driver)
    event_id = uuid.uuid4()
    post_status(driver_client, job, "en_route", eventId=event_id)
    post_status(driver_client, job, "arriving")

    response = post_status(driver_client, job, "en_route", eventId=event_id)

    assert response.json()["status"] == "arriving"
    assert get_event_statuses(job) == ["en_route", "arriving"]


def test_move_to_the_current_status_changes_nothing(driver, driver_client):
    job = JobFactory(driver=driver, status="cancelled", cancel_reason="customer_cancelled")

    response = post_status(driver_client, job, "cancelled", cancelReason="unit_fault")

    assert response.json()["cancelReason"] == "customer_cancelled"
    assert not job.follow_up_jobs.exists()


def test_event_id_of_another_change_is_a_conflict(driver, driver_client):
    job = JobFactory(driver=driver)
    event_id = uuid.uuid4()
    post_status(driver_client, job, "en_route", eventId=event_id)

    response = post_status(driver_client, job, "arriving", eventId=event_id)

    job.refresh_from_db()
    assert get_error(response) == (409, "id_conflict")
    assert job.status == "en_route"


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicates_write_one_event_and_one_push(driver, create_driver_client):
    job = JobFactory(driver=driver)
    body = create_status_body("en_route")

    responses = run_concurrently(
        [
            partial(create_driver_client(driver).post, f"/jobs/{job.id}/status", body)
            for _ in range(6)
        ]
    )

    assert [response.status_code for response in responses] == [200] * 6
    assert get_event_statuses(job) == get_push_types() == ["en_route"]


@pytest.mark.parametrize(
    ("status", "overrides", "field"),
    [
        ("cancelled", {}, "cancelReason"),
        ("cancelled", {"cancelReason": "customer_cancelled"}, "cancelReason"),
        ("cancelled", {"cancelReason": "bored"}, "cancelReason"),
        ("en_route", {"cancelReason": "unit_fault"}, "cancelReason"),
        ("en_route", {"at": "2026-10-11T22:30:00"}, "at"),
        ("en_route", {"lat": 91, "lng": 0}, "lat"),
        ("en_route", {"lat": 38}, "lng"),
        ("en_route", {"eventId": "1"}, "eventId"),
        ("parked", {}, "status"),
    ],
)
def test_invalid_body_names_the_field(driver, driver_client, status, overrides, field):
    response = post_status(driver_client, JobFactory(driver=driver), status, **overrides)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field]


def test_job_of_another_driver_is_not_found(driver_client):
    job = JobFactory(driver=DriverFactory())

    assert get_error(post_status(driver_client, job, "en_route")) == (404, "not_found")


def test_suspended_driver_can_still_complete_a_job(create_driver_client):
    job = JobFactory(driver=DriverFactory(status="suspended"), status="charged")

    response = post_status(create_driver_client(job.driver), job, "completed")

    assert response.json()["status"] == "completed"


@pytest.mark.parametrize(
    ("device_minutes", "age_ms", "expected_minutes"),
    [
        pytest.param(-20, None, -20, id="offline write"),
        pytest.param(-20, 1_199_000, -20, id="offline write with its age"),
        pytest.param(120, None, 0, id="clock 2 h ahead"),
        pytest.param(100, 1_200_000, -20, id="clock 2 h ahead and offline"),
        pytest.param(-120, None, -60, id="clock 2 h behind"),
        pytest.param(-140, 1_200_000, -20, id="clock 2 h behind and offline"),
        pytest.param(120, -7_200_000, 0, id="clock set back while queued"),
        pytest.param(-20, 1e18, -60, id="age beyond the limit"),
    ],
)
def test_job_timestamp_lies_between_acceptance_and_receipt(
    driver, driver_client, time_machine, device_minutes, age_ms, expected_minutes
):
    now = timezone.now().replace(microsecond=0)
    time_machine.move_to(now, tick=False)
    job = JobFactory(driver=driver, status="charged", accepted_at=now - timedelta(minutes=60))

    post_status(
        driver_client, job, "completed", at=now + timedelta(minutes=device_minutes), ageMs=age_ms
    )

    job.refresh_from_db()
    assert job.completed_at == job.ended_at == now + timedelta(minutes=expected_minutes)


def test_job_never_ends_before_its_arrival(driver, driver_client):
    job = JobFactory(driver=driver, status="charged", arrived_at=timezone.now())

    post_status(driver_client, job, "completed", at=job.arrived_at - timedelta(minutes=5))

    job.refresh_from_db()
    assert job.completed_at == job.arrived_at


def test_event_keeps_the_device_timestamp(driver, driver_client):
    job = JobFactory(driver=driver)
    device_time = timezone.now() + timedelta(hours=2)

    post_status(driver_client, job, "en_route", at=device_time)

    event = job.events.get()
    assert event.at == device_time
    assert event.received_at < device_time - timedelta(hours=1)
