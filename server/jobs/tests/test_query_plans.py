"""The frequent queries must not read more rows as finished jobs accumulate."""

from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from jobs.services import write_missing_events
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import execute_sql

INSERT_HOURLY_JOBS = """
    INSERT INTO jobs_job
        (customer_ref, vehicle_make, vehicle_model, vehicle_color, plate_suffix, lat, lng,
         target_kwh, driver_id, rate_per_kwh, status, last_event_status, accepted_at, ended_at)
    SELECT 'customer', 'Kia', 'EV6', 'Blue', '7K2', 38.9, -77.03,
        20, %s, 0.45, 'completed', 'completed', ended_at, ended_at
    FROM generate_series(now() - interval '5000 hours', now(), '1 hour') AS ended_at
"""
HOURS_PER_WEEK = 168


def count_job_rows_read(plan):
    row_count = sum(count_job_rows_read(child) for child in plan.get("Plans", []))
    if plan.get("Relation Name") == "jobs_job":
        row_count += (plan["Actual Rows"] + plan.get("Rows Removed by Filter", 0)) * plan[
            "Actual Loops"
        ]
    return row_count


def measure_job_rows_read(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    statements = [query["sql"] for query in queries if 'FROM "jobs_job"' in query["sql"]]
    assert statements
    with connection.cursor() as cursor:
        plans = [
            cursor.execute(f"EXPLAIN (ANALYZE, FORMAT JSON) {statement}").fetchone()[0][0]["Plan"]
            for statement in statements
        ]
    return sum(map(count_job_rows_read, plans))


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
