import csv
import io
from datetime import date
from decimal import Decimal
from unittest.mock import Mock

import pytest
from django.core.exceptions import ValidationError
from django.db import connection, transaction

from accounts.tests.factories import UserFactory
from charging.dispatcher_actions import correct_job
from fleet.tests.factories import DriverFactory
from jobs.audit import flag_job
from jobs.dispatcher_actions import approve_job
from reports.models import Statement, StatementLine
from reports.statement_writer import write_next_statement
from reports.statements import request_statement
from reports.tasks import write_pending_statements
from reports.tests.factories import StatementFactory
from reports.tests.helpers import create_finished_job
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

NEXT_MONDAY = date(2026, 10, 19)


def write_statement(**fields):
    statement = StatementFactory(**fields)
    write_pending_statements()
    statement.refresh_from_db()
    return statement


def correct_energy(job, energy_kwh):
    job.refresh_from_db()
    flag_job(job, "The driver disputes it.")
    values = {"energy_kwh": Decimal(energy_kwh), "rate_per_kwh": job.rate_per_kwh}
    correct_job(job.id, **values, actor=UserFactory(), reason="Unit log")


def read_columns(file, *columns):
    with file.open("rb"):
        rows = csv.DictReader(io.StringIO(file.read().decode("utf-8-sig"), newline=""))
    return [tuple(row[column] for column in columns) for row in rows]


@pytest.mark.usefixtures("eager_tasks")
def test_requested_statement_is_written_by_the_task(driver, django_capture_on_commit_callbacks):
    job = create_finished_job(driver, "18.37")

    with django_capture_on_commit_callbacks(execute=True):
        request_statement(StatementFactory.build(), actor=UserFactory())

    columns = ("Job ID", "Email", "Energy (kWh)", "Rate per kWh", "Payable", "Currency")
    assert read_columns(Statement.objects.get().jobs_file, *columns) == [
        (str(job.id), driver.user.email, "18.370", "0.4500", "8.27", "USD")
    ]


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"end_date": date(2026, 10, 11)}, "before the first day"),
        ({"end_date": date(2027, 10, 13)}, "at most 366 days"),
        ({"start_date": date.max, "end_date": date.max}, "less than or equal"),
        ({"time_zone": "Mars/Olympus"}, "time zone"),
    ],
)
def test_invalid_period_is_refused(fields, message):
    with pytest.raises(ValidationError, match=message):
        request_statement(StatementFactory.build(**fields))


def test_period_follows_the_stated_time_zone(driver):
    create_finished_job(driver, "10", "2026-10-11T22:30Z")
    create_finished_job(driver, "20", "2026-10-18T22:00Z")

    assert read_columns(write_statement().jobs_file, "Ended", "Period", "Time zone") == [
        ("2026-10-12T00:30:00+02:00", "this", "Europe/Berlin")
    ]


def test_driver_totals_agree_with_the_app(driver, driver_client):
    create_finished_job(driver, "12.5")
    create_finished_job(driver, "12.5", is_flagged=True)
    create_finished_job(driver, "18.9", status="failed")

    statement = write_statement()

    metrics = driver_client.get(
        "/metrics?period=week&date=2026-10-12&timeZone=Europe/Berlin"
    ).json()
    assert read_columns(
        statement.drivers_file, "Jobs", "Energy (kWh)", "Earnings", "Held", "Payable"
    ) == [(str(metrics["jobCount"]), metrics["energyKwh"], metrics["earnings"], "5.63", "14.14")]


def test_each_driver_and_currency_has_its_own_total():
    ana, bo = DriverFactory(display_name="Ána"), DriverFactory(display_name="Bo")
    create_finished_job(ana, "10", currency="USD")
    create_finished_job(ana, "20", currency="EUR")
    create_finished_job(bo, "30", currency="USD")

    rows = read_columns(write_statement().drivers_file, "Driver", "Currency", "Payable")

    assert set(rows) == {("Ána", "USD", "4.50"), ("Ána", "EUR", "9.00"), ("Bo", "USD", "13.50")}


def test_jobs_without_pay_or_in_progress_are_not_listed(driver):
    create_finished_job(driver, "0", status="cancelled")
    create_finished_job(driver, "10", status="charged")

    assert read_columns(write_statement().jobs_file, "Job ID") == []


def test_second_statement_for_a_period_pays_nothing_again(driver):
    create_finished_job(driver, "10")
    write_statement()

    statement = write_statement()

    assert read_columns(statement.jobs_file, "Payable") == []
    assert read_columns(statement.drivers_file, "Earnings", "Stated before", "Payable") == [
        ("4.50", "4.50", "0.00")
    ]


def test_job_that_syncs_late_is_in_the_next_statement(driver):
    create_finished_job(driver, "10")
    write_statement()
    create_finished_job(driver, "20")

    statement = write_statement(start_date=NEXT_MONDAY)

    assert read_columns(statement.jobs_file, "Period", "Payable") == [("earlier", "9.00")]
    assert read_columns(statement.drivers_file, "Earnings", "From earlier periods", "Payable") == [
        ("0.00", "9.00", "9.00")
    ]


@pytest.mark.parametrize(("energy_kwh", "difference"), [("7.5", "0.14"), ("0", "-3.24")])
def test_correction_is_in_the_next_statement_as_the_difference(driver, energy_kwh, difference):
    job = create_finished_job(driver, "7.2")
    write_statement()
    correct_energy(job, energy_kwh)

    statement = write_statement(start_date=NEXT_MONDAY)

    assert read_columns(statement.jobs_file, "Stated before", "Payable") == [("3.24", difference)]


def test_lines_of_a_job_add_up_to_its_earnings_after_several_corrections(driver):
    job = create_finished_job(driver, "7.2")

    for energy_kwh in ("10", "20", "20", "10", "12.5"):
        correct_energy(job, energy_kwh)
        write_statement()

    amounts = [str(line.amount) for line in job.statement_lines.order_by("id")]
    assert amounts == ["4.50", "4.50", "-4.50", "1.13"]


def test_flagged_job_is_listed_apart_in_every_statement(driver):
    flag_job(create_finished_job(driver, "7.2"), "No signature.")

    for statement in (write_statement(), write_statement(start_date=NEXT_MONDAY)):
        assert read_columns(statement.flagged_file, "Held", "Reason") == [("3.24", "No signature.")]
        assert read_columns(statement.jobs_file, "Payable") == []
        assert read_columns(statement.drivers_file, "Payable") == [("0.00",)]


def test_approved_job_is_in_the_next_statement(driver):
    job = create_finished_job(driver, "7.2", is_flagged=True)
    write_statement()
    approve_job(job.id, actor=UserFactory(), reason="Checked")

    statement = write_statement(start_date=NEXT_MONDAY)

    assert read_columns(statement.jobs_file, "Payable") == [("3.24",)]
    assert read_columns(statement.flagged_file, "Held") == []


@pytest.mark.parametrize(
    "name", ["=1+1", "+1", "-1+2", "@SUM(A1)", "\t=1", "\r=1", " =1", "\uff1d1"]
)
def test_no_cell_can_run_as_a_formula(name):
    driver = DriverFactory(display_name=name)
    create_finished_job(driver, "1")
    create_finished_job(driver, "1", is_flagged=True)

    statement = write_statement()

    for file in (statement.jobs_file, statement.drivers_file, statement.flagged_file):
        assert read_columns(file, "Driver") == [(f"'{name}",)]


def test_storage_failure_states_nothing_and_the_next_run_recovers(driver, monkeypatch):
    create_finished_job(driver, "10")
    StatementFactory()
    monkeypatch.setattr(
        "django.core.files.storage.FileSystemStorage.save", Mock(side_effect=OSError("Disk full"))
    )
    with pytest.raises(OSError, match="Disk full"):
        write_pending_statements()
    monkeypatch.undo()

    write_pending_statements()

    assert read_columns(Statement.objects.get().jobs_file, "Payable") == [("4.50",)]


def test_files_have_no_public_url(driver, client):
    create_finished_job(driver, "10")

    assert client.get(write_statement().jobs_file.url).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_state_each_amount_once(driver):
    for _ in range(10):
        create_finished_job(driver, "10")
    StatementFactory.create_batch(3)

    run_concurrently([write_pending_statements] * 4)

    files = [statement.jobs_file for statement in Statement.objects.order_by("created_at")]
    assert [len(read_columns(file, "Payable")) for file in files] == [10, 0, 0]
    assert StatementLine.objects.count() == 10


@pytest.mark.django_db(transaction=True)
def test_second_run_does_not_wait_for_a_slow_writer():
    def write_with_timeout():
        connection.cursor().execute("SET statement_timeout = '10s'")
        return write_next_statement()

    StatementFactory.create_batch(2)

    with transaction.atomic():
        write_next_statement()
        assert run_concurrently([write_with_timeout]) == [None]
