from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from charging import flags
from charging.models import ChargeSession
from charging.tests.factories import ChargeSessionFactory
from charging.tests.helpers import (
    create_start_body,
    get_flag_reasons,
    get_pay,
    post_end,
    post_start,
    post_telemetry,
)
from fleet.tests.factories import UnitFactory
from jobs.dispatcher_actions import approve_job
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import get_event_statuses, get_push_types
from tests.concurrency import run_concurrently
from tests.openapi import get_error


@pytest.fixture
def job(driver):
    return JobFactory(driver=driver, status="on_site")


@pytest.mark.parametrize("status", ["accepted", "en_route", "arriving", "on_site"])
def test_start_moves_the_job_to_charging_even_if_status_writes_are_missing(
    driver, driver_client, status
):
    job = post_start(driver_client, JobFactory(driver=driver, status=status)).json()

    assert (job["status"], job["isFlagged"]) == ("charging", False)
    assert job["arrivedAt"] == job["session"]["startedAt"]


def test_start_replayed_after_the_end_changes_nothing(driver_client, session):
    ended_job = post_end(driver_client, session, 18_370).json()

    assert post_start(driver_client, session.job, id=session.id).json() == ended_job


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicates_start_one_session(driver, create_driver_client, job):
    body = create_start_body(job)

    responses = run_concurrently(
        [partial(create_driver_client(driver).post, "/sessions", body) for _ in range(6)]
    )

    assert [response.json()["session"]["id"] for response in responses] == [body["id"]] * 6
    assert get_event_statuses(job) == ["charging"]


def test_second_session_is_refused_and_its_reading_is_kept_for_review(driver_client, session):
    response = post_start(driver_client, session.job, meterStartWh=61_000)

    assert get_error(response) == (409, "session_exists")
    assert "61000 Wh" in get_flag_reasons(session.job)[0]


def test_replay_with_another_reading_keeps_the_first_and_flags_the_job(driver_client, session):
    job = post_start(driver_client, session.job, id=session.id, meterStartWh=1).json()

    assert (job["session"]["meterStartWh"], job["isFlagged"]) == (50_000, True)


def test_replayed_conflict_does_not_undo_an_approval(driver_client, session):
    post_start(driver_client, session.job, id=session.id, meterStartWh=1)
    post_end(driver_client, session, 7200)
    approve_job(session.job_id, actor=UserFactory(), reason="Checked")

    job = post_start(driver_client, session.job, id=session.id, meterStartWh=1).json()

    assert job["isFlagged"] is False


def test_session_id_of_another_job_is_a_conflict(driver_client, job):
    assert get_error(post_start(driver_client, job, id=ChargeSessionFactory().id)) == (
        409,
        "id_conflict",
    )


def test_start_on_a_job_of_another_driver_is_not_found(driver_client):
    assert get_error(post_start(driver_client, JobFactory(status="on_site"))) == (404, "not_found")


def test_unregistered_unit_is_refused(driver_client, job):
    assert get_error(post_start(driver_client, job, unitId="KV-NONE")) == (
        400,
        "unit_not_registered",
    )


def test_charge_from_another_unit_is_stored_and_flagged(driver_client, job):
    response = post_start(driver_client, job, unitId=UnitFactory().serial)

    assert response.json()["status"] == "charging"
    assert get_flag_reasons(job) == [flags.UNEXPECTED_UNIT]


def test_sentinel_soc_is_stored_as_unknown(driver_client, job):
    post_start(driver_client, job, startSoc=65_535)

    session = post_end(driver_client, job.session, 100, endSoc=65_535).json()["session"]

    assert (session["startSoc"], session["endSoc"]) == (None, None)


def test_charge_on_a_cancelled_job_is_stored_paid_and_flagged(driver, driver_client):
    job = JobFactory(driver=driver, status="cancelled", cancel_reason="customer_cancelled")
    post_start(driver_client, job)

    response = post_end(driver_client, job.session, 18_370)

    assert response.json()["status"] == "cancelled"
    assert get_pay(response) == ("18.370", "8.27", True)
    assert (get_flag_reasons(job), get_push_types()) == ([flags.CHARGED_AFTER_END], [])


@pytest.mark.parametrize("clock_error_hours", [2, -2])
def test_offline_charge_with_a_wrong_clock_is_stored_in_server_time(
    driver_client, job, time_machine, clock_error_hours
):
    now = timezone.now().replace(microsecond=0)
    time_machine.move_to(now, tick=False)
    device_now = now + timedelta(hours=clock_error_hours)

    post_start(driver_client, job, startedAt=device_now - timedelta(minutes=50), ageMs=3_000_000)
    post_telemetry(driver_client, job.session, ["0.8"])
    post_end(
        driver_client, job.session, 800, endedAt=device_now - timedelta(minutes=10), ageMs=600_000
    )

    session = ChargeSession.objects.get()
    times = (session.started_at, session.telemetry.get().t, session.ended_at)
    assert [(now - time) / timedelta(minutes=1) for time in times] == [50, 49, 10]


def test_charge_across_the_end_of_daylight_saving_lasts_40_minutes(
    driver, create_driver_client, time_machine
):
    time_machine.move_to(datetime(2026, 11, 1, 6, 30, tzinfo=UTC))
    client, job = create_driver_client(driver), JobFactory(driver=driver, status="on_site")

    post_start(client, job, startedAt="2026-11-01T01:40:00-04:00")
    post_end(client, job.session, 18_370, endedAt="2026-11-01T01:20:00-05:00")

    session = ChargeSession.objects.get()
    assert session.ended_at - session.started_at == timedelta(minutes=40)


def test_clock_that_jumps_ahead_during_the_charge_does_not_change_its_duration(
    driver_client, job, time_machine
):
    now = timezone.now().replace(microsecond=0)
    time_machine.move_to(now, tick=False)
    post_start(driver_client, job, startedAt=now - timedelta(minutes=40), ageMs=2_400_000)

    post_end(driver_client, job.session, 18_370, "fault", endedAt=now, ageMs=7_200_000)

    session = ChargeSession.objects.get()
    assert (session.ended_at, session.job.ended_at) == (now, now)
