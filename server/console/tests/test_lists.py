from datetime import datetime

import pytest

from fleet.tests.factories import DriverFactory, ZoneFactory
from jobs.tests.factories import JobFactory

JOBS_URL = "/admin/jobs/job/"


def get_rows(client, url, **query):
    return client.get(url, query).context["cl"].result_list


@pytest.mark.parametrize(
    ("tab", "expected_statuses"),
    [
        ("waiting", {"requested", "offered"}),
        ("active", {"charging"}),
        ("flagged", {"failed"}),
        ("completed", {"completed"}),
        ("cancelled", {"cancelled"}),
        ("failed", {"failed"}),
    ],
)
def test_tab_filters_jobs(dispatcher_client, tab, expected_statuses):
    for status in ("requested", "offered", "charging", "completed", "cancelled", "failed"):
        JobFactory(status=status, is_flagged=status == "failed")

    jobs = get_rows(dispatcher_client, JOBS_URL, show=tab)

    assert {job.status for job in jobs} == expected_statuses


def test_job_is_found_by_plate_customer_or_id(dispatcher_client):
    job = JobFactory(plate_suffix="9XY", customer_ref="Ada Lovelace")
    JobFactory()

    for search_term in ("9xy", " Ada Lovelace ", str(job.id), str(job.id)[:8].upper()):
        assert get_rows(dispatcher_client, JOBS_URL, q=search_term) == [job]


def test_jobs_are_filtered_by_zone_or_driver(dispatcher_client):
    job = JobFactory(driver=DriverFactory(zone=ZoneFactory(name="Harbour")))
    JobFactory(status="accepted")

    assert get_rows(dispatcher_client, JOBS_URL, zone=job.zone_id) == [job]
    assert get_rows(dispatcher_client, JOBS_URL, driver=job.driver_id) == [job]


def test_date_filter_includes_its_whole_day(dispatcher_client):
    job = JobFactory(requested_at=datetime.fromisoformat("2026-10-12T23:59Z"))
    JobFactory(requested_at=datetime.fromisoformat("2026-10-13T00:00Z"))

    assert get_rows(dispatcher_client, JOBS_URL, until="2026-10-12") == [job]


def test_pages_list_each_job_once_newest_first(dispatcher_client):
    jobs = JobFactory.create_batch(51)

    first_page = dispatcher_client.get(JOBS_URL).context["cl"]
    second_page = dispatcher_client.get(JOBS_URL + first_page.get_next_url()).context["cl"]

    assert first_page.result_list + second_page.result_list == jobs[::-1]
    assert second_page.get_next_url() is None


def test_driver_is_found_by_part_of_the_email(dispatcher_client):
    driver = DriverFactory(user__email="noor@example.com")
    DriverFactory()

    assert get_rows(dispatcher_client, "/admin/fleet/driver/", q="NOOR") == [driver]


@pytest.mark.parametrize(
    "url",
    [
        "/admin/fleet/driver/?user__password__startswith=a",
        "/admin/fleet/driver/?push_token__startswith=a",
        "/admin/accounts/apikey/?secret_hash__startswith=a",
        "/admin/jobs/job/?parking_note__regex=(",
    ],
)
def test_undeclared_filter_is_refused(dispatcher_client, url):
    assert dispatcher_client.get(url).status_code == 400
