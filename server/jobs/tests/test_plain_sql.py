import pytest
from django.db import IntegrityError

from fleet.tests.factories import ZoneFactory
from jobs.audit import flag_job
from jobs.models import Job
from jobs.services import cancel_job, move_job, write_missing_events
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import execute_sql, get_event_statuses, get_push_types
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

INSERT_JOB = """
    INSERT INTO jobs_job
        (customer_ref, vehicle_make, vehicle_model, vehicle_color, plate_suffix,
         lat, lng, target_kwh)
    VALUES ('customer-1', 'Kia', 'EV6', 'Blue', '7K2', 38.905, -77.035, 20)
"""


def test_inserted_job_gets_its_requested_event_once():
    execute_sql(INSERT_JOB)

    assert [write_missing_events(), write_missing_events()] == [1, 0]
    assert get_event_statuses(Job.objects.get()) == ["requested"]


def test_inserted_job_takes_the_currency_of_its_zone():
    execute_sql(INSERT_JOB)

    Job.objects.update(zone=ZoneFactory(currency="EUR"))

    assert Job.objects.get().currency == "EUR"


def test_move_before_the_sweep_writes_the_missing_event_first():
    execute_sql(INSERT_JOB)

    job = cancel_job(Job.objects.get().id, "dispatcher_cancelled")

    assert get_event_statuses(job) == ["requested", "cancelled"]


def test_offer_rounds_have_no_events():
    JobFactory()

    execute_sql("UPDATE jobs_job SET status = 'offered'")

    assert write_missing_events() == 0


def test_cancellation_sets_the_end_time_and_a_reason(driver):
    job = JobFactory(driver=driver)

    execute_sql("UPDATE jobs_job SET status = 'cancelled'")

    job.refresh_from_db()
    assert job.ended_at > job.accepted_at
    assert job.cancel_reason == "dispatcher_cancelled"


@pytest.mark.django_db(transaction=True)
def test_concurrent_sweeps_write_a_cancellation_once(driver):
    job = JobFactory(driver=driver)
    execute_sql("UPDATE jobs_job SET status = 'cancelled'")

    run_concurrently([write_missing_events] * 4)

    assert get_event_statuses(job) == get_push_types() == ["cancelled"]


def test_cancellation_for_a_unit_fault_gets_a_follow_up_job(driver):
    job = JobFactory(driver=driver)
    execute_sql("UPDATE jobs_job SET status = 'cancelled', cancel_reason = 'unit_fault'")

    write_missing_events()

    assert job.follow_up_jobs.get().status == "requested"


@pytest.mark.parametrize(
    ("source", "target"),
    [
        ("completed", "cancelled"),
        ("cancelled", "requested"),
        ("charging", "cancelled"),
        ("failed", "charged"),
    ],
)
def test_database_refuses_to_reopen_a_job_or_cancel_a_charge(source, target):
    JobFactory(status=source)

    with pytest.raises(IntegrityError, match=f"cannot move from {source} to {target}"):
        execute_sql("UPDATE jobs_job SET status = %s", target)


@pytest.mark.parametrize("status", ["completed", "cancelled", "failed"])
def test_finished_job_cannot_be_deleted(status):
    JobFactory(status=status)

    with pytest.raises(IntegrityError, match="audit data"):
        execute_sql("DELETE FROM jobs_job")


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM jobs_statusevent",
        "UPDATE jobs_statusevent SET at = now()",
        "DELETE FROM jobs_auditentry",
        "UPDATE jobs_auditentry SET reason = ''",
    ],
)
def test_records_of_a_finished_job_cannot_be_changed(statement):
    flag_job(move_job(JobFactory(status="charged"), "completed"), "A reason.")

    with pytest.raises(IntegrityError, match="audit data"):
        execute_sql(statement)


def test_waiting_job_can_be_deleted():
    execute_sql(INSERT_JOB)

    execute_sql("DELETE FROM jobs_job")

    assert not Job.objects.exists()


@pytest.mark.parametrize(
    ("assignment", "constraint"),
    [
        ("lat = 'NaN'", "job_location_in_range"),
        ("lng = 181", "job_location_in_range"),
        ("requested_at = '-infinity'", "job_timestamps_in_range"),
        ("status = 'cancelled', ended_at = 'infinity'", "job_timestamps_in_range"),
        ("target_kwh = NULL", "job_has_target"),
        ("target_kwh = 0", "job_target_in_range"),
        ("target_kwh = 'NaN'", "job_target_in_range"),
        ("target_soc = 101", "job_target_in_range"),
        ("vehicle_soc = 101", "job_vehicle_battery_in_range"),
        ("status = 'accepted'", "job_assignment_matches_status"),
        ("cancel_reason = 'unit_fault'", "job_cancel_reason_valid"),
        ("status = 'cancelled', cancel_reason = 'rain'", "job_cancel_reason_valid"),
        ("earnings = -1", "job_pay_not_negative"),
    ],
)
def test_constraint_refuses_an_invalid_row(assignment, constraint):
    JobFactory()

    with pytest.raises(IntegrityError, match=constraint):
        execute_sql(f"UPDATE jobs_job SET {assignment}")


def test_driver_has_at_most_one_active_job(driver):
    JobFactory(driver=driver, status="charged")

    with pytest.raises(IntegrityError, match="one_active_job_per_driver"):
        JobFactory(driver=driver)
