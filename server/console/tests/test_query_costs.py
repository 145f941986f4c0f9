"""The start page and the job list must not do more work as finished jobs accumulate."""

from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from fleet.tests.factories import ZoneFactory
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import execute_sql
from jobs.tests.query_plans import measure_job_rows_read
from notifications.tests.factories import PushMessageFactory

# One job in 100 failed, and one in 100 is in the second zone.
INSERT_FINISHED_JOBS = """
    INSERT INTO jobs_job
        (customer_ref, vehicle_make, vehicle_model, vehicle_color, plate_suffix, lat, lng,
         target_kwh, driver_id, rate_per_kwh, zone_id, status, requested_at, accepted_at, ended_at)
    SELECT 'stored-' || number, 'Kia', 'EV6', 'Blue', mod(number, 1000), 38.9, -77.03, 20, %s, 0.45,
        CASE mod(number, 100) WHEN 1 THEN %s::uuid ELSE %s::uuid END,
        CASE mod(number, 100) WHEN 0 THEN 'failed' ELSE 'completed' END, instant, instant, instant
    FROM generate_series(10000, 1, -1) AS number,
        LATERAL (SELECT now() - number * interval '1 hour' AS instant) AS times
"""
PAGE_ROW_COUNT = 51


def count_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        client.get(url)
    return len(queries)


def create_activity(count):
    JobFactory.create_batch(count)
    JobFactory.create_batch(count, status="en_route", is_flagged=True)
    PushMessageFactory.create_batch(count)


@pytest.mark.parametrize(
    "path", ["", "jobs/job/", "fleet/driver/", "fleet/unit/", "notifications/pushmessage/"]
)
def test_query_count_does_not_depend_on_the_row_count(dispatcher_client, path):
    create_activity(1)
    query_count = count_queries(dispatcher_client, f"/admin/{path}")

    create_activity(5)

    assert count_queries(dispatcher_client, f"/admin/{path}") == query_count


def test_pages_read_at_most_two_pages_of_stored_jobs(dispatcher_client, driver, subtests):
    small_zone = ZoneFactory(name="Harbour")
    execute_sql(INSERT_FINISHED_JOBS, driver.id, small_zone.id, driver.zone_id)
    create_activity(10)
    execute_sql("ANALYZE jobs_job")
    tabs = ("waiting", "active", "flagged", "completed", "cancelled", "failed")
    queries = [
        *("", "q=123", "q=stored-9000", "q=unknown", "q=0a1b2c3d", "until=2000-01-01"),
        *(f"zone={small_zone.id}", f"zone={driver.zone_id}", f"driver={driver.id}"),
        *(f"show={tab}" for tab in tabs),
    ]

    for url in ["/admin/", *(f"/admin/jobs/job/?{query}" for query in queries)]:
        with subtests.test(url):
            assert measure_job_rows_read(partial(dispatcher_client.get, url)) <= 2 * PAGE_ROW_COUNT
