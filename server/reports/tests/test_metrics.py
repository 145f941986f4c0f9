from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from charging.tests.helpers import post_end, post_start
from dispatch.tests.factories import OfferFactory
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import post_status
from reports.tests.helpers import create_finished_job

MONDAY_NOON = datetime(2026, 10, 12, 12, tzinfo=UTC)


def get_metrics(client, **overrides):
    return client.get(
        "/metrics", {"period": "day", "date": "2026-10-12", "timeZone": "UTC"} | overrides
    ).json()


def get_totals(metrics):
    return metrics["jobCount"], metrics["energyKwh"], metrics["earnings"]


def create_offer(driver, response, response_seconds, created_at=MONDAY_NOON):
    responded_at = created_at + timedelta(seconds=response_seconds)
    OfferFactory(
        driver=driver,
        created_at=created_at,
        response=response,
        close_reason=response,
        responded_at=responded_at,
    )


def test_acceptance_check_12_daily_totals(driver, create_driver_client, time_machine):
    time_machine.move_to(MONDAY_NOON)
    client = create_driver_client(driver)
    for energy_wh in (10_000, 12_500):
        job = JobFactory(driver=driver, status="on_site")
        post_start(client, job)
        post_end(client, job.session, energy_wh, "manual")
        post_status(client, job, "completed")

    assert get_totals(client.get("/metrics?period=day").json()) == (2, "22.500", "10.13")


def test_empty_period_has_zero_totals_and_no_rates(driver_client):
    JobFactory(status="completed", ended_at=MONDAY_NOON, energy_kwh=10)

    metrics = get_metrics(driver_client)

    assert get_totals(metrics) == (0, "0.000", "0.00")
    assert (metrics["acceptanceRate"], metrics["averageResponseSeconds"], metrics["currency"]) == (
        None,
        None,
        "USD",
    )


def test_total_is_the_sum_of_rounded_jobs(driver, driver_client):
    create_finished_job(driver, "12.5")
    create_finished_job(driver, "12.5")

    assert get_metrics(driver_client)["earnings"] == "11.26"


@pytest.mark.parametrize("status", ["failed", "cancelled"])
def test_paid_but_incomplete_job_is_not_in_the_job_count(driver, driver_client, status):
    create_finished_job(driver, "7.2", status=status, is_flagged=True)

    assert get_totals(get_metrics(driver_client)) == (0, "7.200", "3.24")


@pytest.mark.parametrize(("time_zone", "job_count"), [("Europe/Berlin", 1), ("UTC", 0)])
def test_day_is_the_calendar_day_of_the_phone(driver, driver_client, time_zone, job_count):
    create_finished_job(driver, "10", "2026-10-11T22:30Z")

    assert get_metrics(driver_client, timeZone=time_zone)["jobCount"] == job_count


def test_job_belongs_to_the_day_it_ended_not_the_day_it_synced(
    driver, create_driver_client, time_machine
):
    job = JobFactory(driver=driver, status="charged", accepted_at=MONDAY_NOON)
    time_machine.move_to(MONDAY_NOON + timedelta(hours=25))
    client = create_driver_client(driver)

    post_status(client, job, "completed", at=MONDAY_NOON + timedelta(hours=1), ageMs=86_400_000)

    assert [day["jobCount"] for day in get_metrics(client, period="week")["days"]][:2] == [1, 0]


def test_day_on_which_daylight_saving_ends_has_25_hours(driver, driver_client):
    create_finished_job(driver, "1", "2026-11-01T03:59Z")
    create_finished_job(driver, "2", "2026-11-01T04:00Z")
    create_finished_job(driver, "4", "2026-11-02T04:59Z")
    create_finished_job(driver, "8", "2026-11-02T05:00Z")

    metrics = get_metrics(driver_client, date="2026-11-01", timeZone="America/New_York")

    assert metrics["energyKwh"] == "6.000"


def test_week_runs_from_monday_to_sunday(driver, driver_client):
    for day in (11, 12, 18, 18, 19):
        create_finished_job(driver, "10", f"2026-10-{day}T12:00Z")

    metrics = get_metrics(driver_client, period="week", date="2026-10-18")

    assert (metrics["startDate"], metrics["endDate"]) == ("2026-10-12", "2026-10-18")
    assert [day["jobCount"] for day in metrics["days"]] == [1, 0, 0, 0, 0, 0, 2]


def test_history_and_metrics_agree(driver, driver_client):
    for index in range(30):
        ended_at = MONDAY_NOON + timedelta(hours=7 * index - 21)
        status = ("completed", "failed", "cancelled")[index % 3]
        create_finished_job(driver, f"{index}.37", ended_at.isoformat(), status=status)

    metrics = get_metrics(driver_client, period="week", timeZone="Europe/Berlin")
    week = {"from": "2026-10-12T00:00+02:00", "to": "2026-10-19T00:00+02:00"}
    jobs = driver_client.get("/jobs", week).json()["results"]

    assert len(jobs) == 24
    assert get_totals(metrics) == (
        sum(job["status"] == "completed" for job in jobs),
        str(sum(Decimal(job["energyKwh"]) for job in jobs)),
        str(sum(Decimal(job["earnings"]) for job in jobs)),
    )


def test_currencies_are_never_added_together(driver, driver_client):
    create_finished_job(driver, "20", "2026-10-12T08:00Z", currency="USD")
    create_finished_job(driver, "10", "2026-10-12T16:00Z", currency="CAD")

    metrics = get_metrics(driver_client)

    assert (metrics["currency"], *get_totals(metrics)) == ("CAD", 2, "30.000", "4.50")


def test_acceptance_rate_counts_the_closed_offers_of_the_period(driver, driver_client):
    for response in ("accepted", "declined", "expired", "expired"):
        create_offer(driver, response, 5)
    create_offer(driver, "accepted", 5, created_at=MONDAY_NOON - timedelta(days=1))
    OfferFactory(driver=driver, created_at=MONDAY_NOON)

    assert get_metrics(driver_client)["acceptanceRate"] == 0.25


def test_response_time_is_the_average_of_accepted_offers(driver, driver_client):
    create_offer(driver, "accepted", 4)
    create_offer(driver, "accepted", 9)
    create_offer(driver, "expired", 30)

    assert get_metrics(driver_client)["averageResponseSeconds"] == 6.5


@pytest.mark.parametrize("name", ["Asia/Calcutta", "Europe/Kiev", "Asia/Saigon"])
def test_legacy_time_zone_name_from_a_phone_is_accepted(driver_client, name):
    assert get_metrics(driver_client, timeZone=name)["startDate"] == "2026-10-12"


@pytest.mark.parametrize(
    "overrides",
    [
        {"period": "year"},
        {"date": "9999-12-31"},
        {"date": "0001-01-01"},
        {"timeZone": "Mars/Olympus"},
        {"timeZone": "Europe"},
    ],
)
def test_invalid_query_names_the_parameter(driver_client, overrides):
    assert list(get_metrics(driver_client, **overrides)["fields"]) == list(overrides)


def test_week_takes_three_queries(driver, driver_client, django_assert_num_queries):
    for day in range(12, 19):
        create_finished_job(driver, "10", f"2026-10-{day}T12:00Z")

    with django_assert_num_queries(3):
        get_metrics(driver_client, period="week")
