from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import PendingMail
from console.overview import MAX_BACKLOG_COUNT
from console.tests.helpers import get_text
from dispatch.heartbeat import record_heartbeat
from fleet.tests.factories import DriverFactory, ZoneFactory
from jobs.tests.factories import JobFactory
from notifications.tests.factories import PushMessageFactory


def get_panel(client, name):
    return client.get("/admin/").context[name]


def test_waiting_requests_are_listed_oldest_first(dispatcher_client):
    new_job = JobFactory()
    old_job = JobFactory(status="offered", requested_at=timezone.now() - timedelta(minutes=12))
    JobFactory(status="cancelled")

    response = dispatcher_client.get("/admin/")

    assert response.context["waiting_jobs"].rows == [old_job, new_job]
    assert "Longest: 12 min" in get_text(response)


def test_active_jobs_exclude_waiting_and_finished_jobs(dispatcher_client):
    jobs = [JobFactory(status=status) for status in ("charging", "requested", "completed")]

    assert get_panel(dispatcher_client, "active_jobs").rows == jobs[:1]


def test_driver_on_shift_has_unit_charge_and_last_contact(dispatcher_client):
    DriverFactory(unit__last_soc=64, last_seen_at=timezone.now() - timedelta(minutes=5))
    off_shift_driver = DriverFactory(on_shift=False)

    text = get_text(dispatcher_client.get("/admin/"), "Drivers on shift")

    assert "No location 64% 5 min ago" in text
    assert off_shift_driver.display_name not in text


@pytest.mark.parametrize(
    ("fields", "expected_state"),
    [
        ({}, "Available"),
        ({"unit__last_soc": 10}, "Unit low"),
        ({"last_lat": 40}, "Outside zone"),
        ({"last_seen_at": None}, "No location"),
    ],
)
def test_driver_state_explains_missing_offers(dispatcher_client, fields, expected_state):
    DriverFactory(**fields)

    assert expected_state in get_text(dispatcher_client.get("/admin/"), "Drivers on shift")


def test_driver_without_a_recent_fix_is_listed_first(dispatcher_client):
    drivers = [
        DriverFactory(display_name="Zoe", last_seen_at=None),
        DriverFactory(display_name="Al"),
    ]

    assert get_panel(dispatcher_client, "drivers").rows == drivers


def test_flagged_job_shows_its_reason(dispatcher_client):
    JobFactory(status="completed", is_flagged=True, flag_reason="No signature.")

    assert "No signature." in get_text(dispatcher_client.get("/admin/"), "Flagged jobs")


def test_undelivered_notifications_are_pending_or_failed(dispatcher_client):
    statuses = ("pending", "failed", "delivered", "expired")
    messages = [PushMessageFactory(status=status) for status in statuses]

    assert get_panel(dispatcher_client, "pushes").rows == messages[:2]


def test_backlog_count_stops_at_its_limit(dispatcher_client):
    PushMessageFactory.create_batch(MAX_BACKLOG_COUNT + 1)

    assert get_panel(dispatcher_client, "pushes").count_label == "99+"


def test_stopped_dispatch_worker_is_reported(dispatcher_client):
    assert "dispatch worker is not running" in get_text(dispatcher_client.get("/admin/"))

    record_heartbeat()

    assert "dispatch worker is not running" not in get_text(dispatcher_client.get("/admin/"))


def test_empty_fleet_lists_the_remaining_setup_steps(dispatcher_client):
    ZoneFactory()

    assert "Add a zone Done Register a unit Its serial" in get_text(
        dispatcher_client.get("/admin/")
    )


@pytest.mark.parametrize(("age_minutes", "is_expected"), [(1, False), (10, True)])
def test_delayed_invitation_is_reported(dispatcher_client, age_minutes, is_expected):
    created_at = timezone.now() - timedelta(minutes=age_minutes)
    PendingMail.objects.create(email="sam@example.com", kind="invitation", created_at=created_at)

    text = get_text(dispatcher_client.get("/admin/"))

    assert ("The invitation to sam@example.com has not been sent" in text) is is_expected
