"""The frequent queries must not read more rows as finished jobs accumulate."""

from functools import partial

import pytest

from jobs.services import write_missing_events
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import execute_sql
from jobs.tests.query_plans import measure_job_rows_read

INSERT_HOURLY_JOBS = """
    INSERT INTO jobs_job
        (customer_ref, vehicle_make, vehicle_model, vehicle_color, plate_suffix, lat, lng,
         target_kwh, driver_id, rate_per_kwh, status, last_event_status, accepted_at, ended_at)
    SELECT 'customer', 'Kia', 'EV6', 'Blue', '7K2', 38.9, -77.03,
        20, %s, 0.45, 'completed', 'completed', ended_at, ended_at
    FROM generate_series(now() - interval '5000 hours', now(), '1 hour') AS ended_at
"""
HOURS_PER_WEEK = 168


@pytest.fixture(autouse=True)
def stored_jobs(driver):
    execute_sql(INSERT_HOURLY_JOBS, driver.id)
    execute_sql("ANALYZE jobs_job")


@pytest.mark.parametrize(
    ("path", "max_row_count"),
    [("/jobs", 51), ("/jobs/active", 0), ("/metrics?period=week&timeZone=UTC", HOURS_PER_WEEK)],
)
def test_driver_endpoint_reads_only_the_jobs_that_it_reports(driver_client, path, max_row_count):
    assert measure_job_rows_read(partial(driver_client.get, path)) <= max_row_count


def test_customer_request_reads_only_its_jobs(customer_client):
    job = JobFactory(api_key=customer_client.api_key)

    assert measure_job_rows_read(partial(customer_client.get, f"/customer/requests/{job.id}")) == 1


def test_idle_sweep_reads_no_jobs():
    assert measure_job_rows_read(write_missing_events) == 0
