from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from charging.dispatcher_actions import close_job
from charging.models import ChargeSession
from charging.tests.factories import ChargeSessionFactory, sign_meter_record
from charging.tests.helpers import post_end
from fleet.services import pair_unit, unpair_unit
from fleet.tests.factories import DriverFactory
from jobs.tests.factories import JobFactory
from tests.openapi import get_error

PATH = "/driver/unit/records"


@pytest.fixture
def take_over_unit(driver, create_driver_client):
    def create_next_driver_client():
        unit_id = driver.unit_id
        unpair_unit(driver)
        return create_driver_client(pair_unit(DriverFactory(), unit_id))

    return create_next_driver_client


def post_record(client, session, energy_wh, **overrides):
    meter_stop_wh = session.meter_start_wh + energy_wh
    body = {
        "jobId": str(session.job_id),
        "sessionId": str(session.id),
        "ageMs": 1_800_000,
        "elapsedMs": 600_000,
        "meterStartWh": session.meter_start_wh,
        "meterStopWh": meter_stop_wh,
        "endReason": "link_lost",
        "peakKw": "44",
        "meterSignature": sign_meter_record(session, meter_stop_wh, "link_lost"),
    }
    return client.post(PATH, body | overrides)


def get_stored_pay(job):
    job.refresh_from_db()
    return str(job.earnings), job.is_flagged


def test_list_has_the_finished_jobs_of_the_paired_unit_only(driver, driver_client):
    finished_job = JobFactory(driver=driver, status="completed")
    JobFactory(driver=driver, status="charging")
    JobFactory(driver=DriverFactory(), status="completed")

    assert driver_client.get(PATH).json() == {"jobIds": [str(finished_job.id)]}


def test_list_is_empty_without_a_unit(create_driver_client, db):
    JobFactory(status="cancelled", driver=None, unit=None)

    assert create_driver_client(DriverFactory(unit=None)).get(PATH).json() == {"jobIds": []}


def test_list_keeps_an_old_job_only_while_its_session_is_unsigned(
    driver, driver_client, session, monkeypatch
):
    monkeypatch.setattr("charging.unit_records.JOB_COUNT", 1)
    JobFactory(driver=driver, status="completed")
    post_end(driver_client, session, 7200, "link_lost", meterSignature=None)
    newest_job = JobFactory(driver=driver, status="completed", ended_at=timezone.now())

    job_ids = driver_client.get(PATH).json()["jobIds"]

    assert job_ids == [str(session.job_id), str(newest_job.id)]


def test_record_from_the_next_driver_corrects_the_pay_once(driver_client, session, take_over_unit):
    post_end(driver_client, session, 7200, "link_lost", meterSignature=None)
    next_client = take_over_unit()

    responses = [post_record(next_client, session, 7500) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert get_stored_pay(session.job) == ("3.38", False)
    assert len(driver_client.get(f"/jobs/{session.job_id}").json()["adjustments"]) == 1


def test_record_of_a_charge_that_a_lost_phone_never_reported_is_paid(driver, take_over_unit):
    job = JobFactory(driver=driver, status="on_site")
    close_job(job.id, actor=UserFactory(), reason="Phone lost")

    post_record(take_over_unit(), ChargeSessionFactory.build(job=job), 18_370)

    session = ChargeSession.objects.get()
    assert get_stored_pay(job) == ("8.27", True)
    assert session.ended_at - session.started_at == timedelta(minutes=10)


def test_altered_record_is_refused_and_changes_nothing(driver, take_over_unit):
    session = ChargeSessionFactory.build(job=JobFactory(driver=driver, status="cancelled"))

    response = post_record(take_over_unit(), session, 7500, meterStopWh=90_000)

    assert get_error(response) == (400, "invalid_request")
    assert not ChargeSession.objects.exists()


def test_record_of_an_active_job_is_not_found(driver_client, session):
    assert post_record(driver_client, session, 7500).status_code == 404


def test_late_estimate_from_the_first_phone_is_no_conflict(driver_client, session):
    post_end(driver_client, session, 7500, "link_lost")

    post_end(driver_client, session, 7200, "fault", meterSignature=None)

    assert get_stored_pay(session.job) == ("3.38", False)
