from datetime import timedelta
from decimal import Decimal
from unittest.mock import Mock

import pytest
from django.db import OperationalError, transaction
from django.utils import timezone

from charging.tests.factories import ChargeSessionFactory
from charging.tests.helpers import post_end
from fleet.tests.factories import DriverFactory
from jobs.services import move_job
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import get_customer_pushes, get_event_statuses, get_push_types, post_status


@pytest.fixture
def session(driver):
    return ChargeSessionFactory(job__driver=driver)


def test_en_route_push_gives_the_eta_from_the_reported_location(driver, driver_client):
    job = JobFactory(driver=driver)

    post_status(driver_client, job, "en_route", lat=job.lat + 0.02, lng=job.lng)

    [push] = get_customer_pushes()
    assert (push.stream, push.recipient) == (str(job.id), job.customer_ref)
    assert push.title == "Your driver is on the way"
    assert push.body == "We'll be at your Kia EV6 in about 6 minutes."
    assert push.data == {
        "requestId": str(job.id),
        "eventId": str(job.events.get().id),
        "status": "en_route",
        "etaSeconds": 320,
        "energyKwh": "0.000",
        "cancelReason": None,
    }


def test_en_route_push_has_no_eta_without_a_recent_location(create_driver_client):
    driver = DriverFactory(last_seen_at=timezone.now() - timedelta(minutes=10))

    post_status(create_driver_client(driver), JobFactory(driver=driver), "en_route")

    assert get_customer_pushes()[0].body == "We'll be at your Kia EV6 as soon as we can."


@pytest.mark.parametrize(("source", "target"), [("arriving", "on_site"), ("charged", "completed")])
def test_internal_move_has_no_push(driver, driver_client, source, target):
    response = post_status(driver_client, JobFactory(driver=driver, status=source), target)

    assert response.json()["status"] == target
    assert get_push_types() == []


@pytest.mark.parametrize(("source", "target"), [("accepted", "en_route"), ("en_route", "arriving")])
@pytest.mark.parametrize(("age_ms", "push_count"), [(120_000, 1), (120_001, 0)])
def test_stale_progress_is_stored_but_not_pushed(
    driver, driver_client, source, target, age_ms, push_count
):
    job = JobFactory(driver=driver, status=source)

    post_status(driver_client, job, target, ageMs=age_ms)

    assert get_event_statuses(job) == [target]
    assert get_push_types() == [target] * push_count


def test_staleness_follows_the_timestamp_if_the_age_is_missing(driver, driver_client):
    job = JobFactory(driver=driver)

    post_status(driver_client, job, "en_route", at=timezone.now() - timedelta(minutes=10))

    assert get_event_statuses(job) == ["en_route"]
    assert get_push_types() == []


def test_slow_device_clock_does_not_make_a_write_stale(driver, driver_client):
    device_time = timezone.now() - timedelta(minutes=10)

    post_status(driver_client, JobFactory(driver=driver), "en_route", at=device_time, ageMs=40)

    assert get_push_types() == ["en_route"]


def test_late_charged_write_is_still_pushed(driver_client, session):
    post_end(driver_client, session, 18_370, ageMs=1_800_000)

    assert get_push_types() == ["charged"]


@pytest.mark.parametrize(
    ("end_reason", "title", "body"),
    [
        ("full", "Your battery is topped up", "We added 18.37 kWh to your Kia EV6."),
        ("target", "Your charge is complete", "We added 18.37 kWh to your Kia EV6."),
        ("manual", "Your charge is complete", "We added 18.37 kWh to your Kia EV6."),
        (
            "fault",
            "Charging stopped early",
            "Sorry, charging your Kia EV6 stopped after 18.37 kWh.",
        ),
    ],
)
def test_session_end_push_follows_the_end_reason(driver_client, session, end_reason, title, body):
    post_end(driver_client, session, 18_370, end_reason)

    assert [(push.title, push.body) for push in get_customer_pushes()] == [(title, body)]


def test_whole_energy_has_no_exponent_or_trailing_zeros(db):
    move_job(JobFactory(status="charging", energy_kwh=Decimal(20)), "charged")

    assert get_customer_pushes()[0].body == "We added 20 kWh to your Kia EV6."


def test_cancellation_push_tells_the_customer_what_to_do(driver, driver_client):
    job = JobFactory(driver=driver, vehicle_model="{0}")

    post_status(driver_client, job, "cancelled", cancelReason="charge_port_locked")

    assert get_customer_pushes()[0].body == (
        "The charge port of your Kia {0} is locked. Unlock it and request a new charge."
    )


def test_push_is_rolled_back_with_its_event(driver):
    job = JobFactory(driver=driver)

    with transaction.atomic():
        move_job(job, "en_route")
        transaction.set_rollback(True)

    assert get_event_statuses(job) == get_push_types() == []


def test_status_is_rolled_back_if_its_push_cannot_be_queued(driver, driver_client, monkeypatch):
    job = JobFactory(driver=driver)
    monkeypatch.setattr("jobs.customer_pushes.queue_push", Mock(side_effect=OperationalError))

    response = post_status(driver_client, job, "en_route")

    job.refresh_from_db()
    assert (response.status_code, job.status, get_event_statuses(job)) == (503, "accepted", [])
