from datetime import UTC, datetime, timedelta

import pytest

from charging.tests.factories import ChargeSessionFactory
from charging.tests.helpers import post_end, post_telemetry
from fleet.tests.factories import DriverFactory
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import post_status
from tests.openapi import get_error

NOON = datetime(2026, 10, 12, 12, tzinfo=UTC)


def get_job_ids(page):
    return [job["id"] for job in page["results"]]


def test_history_of_a_new_driver_is_empty(driver_client):
    JobFactory(status="completed")

    assert driver_client.get("/jobs").json() == {"results": [], "next": None}


def test_history_lists_finished_jobs_newest_first(driver, driver_client):
    for hours, status in enumerate(["completed", "cancelled", "failed", "charged"]):
        JobFactory(driver=driver, status=status, ended_at=NOON + timedelta(hours=hours))

    jobs = driver_client.get("/jobs").json()["results"]

    assert [job["status"] for job in jobs] == ["failed", "cancelled", "completed"]


def test_range_includes_its_start_and_excludes_its_end(driver, driver_client):
    _, included_job, excluded_job = (
        JobFactory(driver=driver, status="completed", ended_at=NOON + timedelta(seconds=seconds))
        for seconds in (-1, 0, 1)
    )

    page = driver_client.get("/jobs", {"from": NOON, "to": excluded_job.ended_at}).json()

    assert get_job_ids(page) == [str(included_job.id)]


def test_pages_hold_each_job_once_despite_ties_and_inserts(driver, driver_client):
    jobs = JobFactory.create_batch(53, driver=driver, status="completed", ended_at=NOON)

    first_page = driver_client.get("/jobs").json()
    JobFactory(driver=driver, status="completed", ended_at=NOON + timedelta(hours=1))
    last_page = driver_client.get("/jobs", {"cursor": first_page["next"]}).json()

    assert (len(first_page["results"]), last_page["next"]) == (50, None)
    assert sorted(get_job_ids(first_page) + get_job_ids(last_page)) == sorted(
        str(job.id) for job in jobs
    )


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"cursor": "nonsense"}, "cursor"),
        ({"cursor": "YXxi"}, "cursor"),
        ({"from": "yesterday"}, "from"),
        ({"from": NOON, "to": NOON - timedelta(days=1)}, "to"),
    ],
)
def test_invalid_query_names_the_parameter(driver_client, query, field):
    assert list(driver_client.get("/jobs", query).json()["fields"]) == [field]


def test_history_page_takes_two_queries(driver, driver_client, django_assert_num_queries):
    ChargeSessionFactory.create_batch(5, job__driver=driver, job__status="completed")

    with django_assert_num_queries(2):
        driver_client.get("/jobs")


def test_active_job_is_null_without_one(driver, driver_client):
    JobFactory(driver=driver, status="completed")

    assert driver_client.get("/jobs/active").json() == {"job": None, "unitToken": None}


def test_active_job_includes_its_running_session(driver, driver_client):
    session = ChargeSessionFactory(job__driver=driver)

    job = driver_client.get("/jobs/active").json()["job"]

    assert (job["session"]["id"], job["session"]["endedAt"]) == (str(session.id), None)


def test_detail_has_what_a_pay_question_needs(driver, driver_client):
    session = ChargeSessionFactory(job__driver=driver)
    post_telemetry(driver_client, session, ["0.8", "1.6"])
    post_end(driver_client, session, 18_370)
    post_status(driver_client, session.job, "completed")

    job = driver_client.get(f"/jobs/{session.job_id}").json()

    assert [event["status"] for event in job["events"]] == ["charged", "completed"]
    assert [summary["kwh"] for summary in job["telemetry"]] == ["0.800", "1.600"]
    assert (job["session"]["meterStartWh"], job["session"]["meterStopWh"]) == (50_000, 68_370)
    assert (job["ratePerKwh"], job["earnings"], job["adjustments"]) == ("0.4500", "8.27", [])


def test_detail_of_a_job_without_a_charge_has_no_session(driver, driver_client):
    job = driver_client.get(f"/jobs/{JobFactory(driver=driver, status='cancelled').id}").json()

    assert (job["session"], job["telemetry"]) == (None, [])


def test_detail_of_another_driver_is_not_found(driver_client):
    assert get_error(driver_client.get(f"/jobs/{JobFactory(status='completed').id}")) == (
        404,
        "not_found",
    )


def test_suspended_driver_reads_single_jobs_but_no_history(create_driver_client):
    job = JobFactory(driver=DriverFactory(status="suspended"))
    client = create_driver_client(job.driver)

    assert client.get(f"/jobs/{job.id}").status_code == 200
    assert get_error(client.get("/jobs")) == (403, "not_registered")
