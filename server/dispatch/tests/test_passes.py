import psycopg
import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from dispatch.heartbeat import is_worker_alive
from dispatch.models import Offer
from dispatch.notify import get_listener_parameters
from dispatch.passes import run_dispatch_pass, run_sweep
from dispatch.tests.helpers import (
    create_driver_at,
    create_job_at,
    get_offered_drivers,
    run_documented_sql,
)
from fleet.tests.factories import DriverFactory, ZoneFactory
from jobs.models import Job, JobStatus
from jobs.tests.factories import JobFactory

pytestmark = pytest.mark.django_db

INVALID_POLYGON = {"type": "Polygon", "coordinates": [[[0, 0]]]}


def reject_rows_of_job(table_name, job):
    """Add a constraint, which the test's rollback removes."""
    with connection.cursor() as cursor:
        cursor.execute(f"ALTER TABLE {table_name} ADD CHECK (job_id <> %s)", [job.id])


def count_pass_queries(job_count, **job_values):
    JobFactory.create_batch(job_count, **job_values)
    DriverFactory.create_batch(job_count, push_token="device-token")
    with CaptureQueriesContext(connection) as queries:
        run_dispatch_pass()
    return len(queries)


def test_job_from_the_documented_sql_is_dispatched(driver):
    run_documented_sql("INSERT INTO jobs_job")

    run_dispatch_pass()

    job = Job.objects.get()
    assert get_offered_drivers(job) == {driver}
    assert (job.zone, job.currency) == (driver.zone, "USD")
    assert [event.status for event in job.events.all()] == ["requested"]


def test_job_outside_every_zone_waits_until_a_zone_covers_it(advance_time):
    run_documented_sql("INSERT INTO jobs_job")
    run_sweep()
    assert Job.objects.get().zone is None

    advance_time(3600)
    driver = DriverFactory()
    run_sweep()

    assert get_offered_drivers(Job.objects.get()) == {driver}


def test_offered_job_without_an_offer_is_requested_again():
    JobFactory(status=JobStatus.OFFERED)

    run_dispatch_pass()

    assert Job.objects.get().status == JobStatus.REQUESTED


def test_job_whose_offer_cannot_be_stored_does_not_stop_the_pass(caplog):
    DriverFactory.create_batch(3)
    bad_job, *other_jobs = JobFactory.create_batch(3)
    reject_rows_of_job("dispatch_offer", bad_job)

    run_dispatch_pass()

    assert {offer.job for offer in Offer.objects.all()} == set(other_jobs)
    assert str(bad_job.id) in caplog.text


def test_job_whose_event_cannot_be_stored_does_not_stop_the_pass(driver):
    job = JobFactory(last_event_status="")
    reject_rows_of_job("jobs_statusevent", job)

    run_dispatch_pass()

    assert get_offered_drivers(job) == {driver}


def test_zone_with_an_invalid_polygon_does_not_stop_other_zones(driver):
    bad_zone = ZoneFactory(name="Bad zone", polygon=INVALID_POLYGON)
    DriverFactory(zone=bad_zone)
    JobFactory(zone=bad_zone)
    run_documented_sql("INSERT INTO jobs_job")

    run_dispatch_pass()

    assert Offer.objects.get().driver == driver


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("table_name", ["jobs_job", "fleet_driver"])
def test_row_that_another_transaction_has_locked_does_not_stop_the_pass(table_name):
    create_driver_at(0)
    create_job_at(0)

    with psycopg.connect(**get_listener_parameters("kilovan-test")) as other, other.transaction():
        other.execute(f"SELECT FROM {table_name} FOR UPDATE")
        unlocked_driver, unlocked_job = create_driver_at(5000), create_job_at(5000)
        run_dispatch_pass()

    offer = Offer.objects.get()
    assert (offer.driver, offer.job) == (unlocked_driver, unlocked_job)


def test_query_count_does_not_grow_with_jobs_or_drivers(advance_time):
    assert count_pass_queries(job_count=1) == count_pass_queries(job_count=25)
    assert Offer.objects.count() == 26


def test_query_count_does_not_grow_with_jobs_inserted_with_plain_sql(advance_time):
    job_values = {"zone": None, "currency": "", "last_event_status": ""}

    assert count_pass_queries(1, **job_values) == count_pass_queries(25, **job_values)
    assert Offer.objects.count() == 26


def test_worker_is_alive_for_thirty_seconds_after_a_sweep(advance_time):
    assert not is_worker_alive()

    run_sweep()
    advance_time(29)
    assert is_worker_alive()

    advance_time(1)
    assert not is_worker_alive()
