from datetime import date

import pytest

from console.links import get_record_url
from console.tests.helpers import get_text, submit_form
from fleet.tests.factories import ZoneFactory
from reports.models import Statement
from reports.tasks import write_pending_statements
from reports.tests.factories import StatementFactory
from reports.tests.helpers import create_finished_job

ADD_URL = "/admin/reports/statement/add/"
PERIOD_VALUES = {"start_date": "2026-10-12", "end_date": "2026-10-18", "time_zone": "UTC"}


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to("2026-10-21T12:00Z")


@pytest.fixture
def statement(driver):
    create_finished_job(driver, "18.37")
    StatementFactory()
    write_pending_statements()
    return Statement.objects.get()


def get_initial_values(client):
    return client.get(ADD_URL).context["adminform"].form.initial


def download_file(client, statement, kind):
    return client.get(f"/admin/reports/statement/{statement.id}/{kind}.csv", follow=True)


@pytest.mark.usefixtures("driver")
def test_form_proposes_last_week_in_the_time_zone_of_the_zone(dispatcher_client):
    assert get_initial_values(dispatcher_client) == {
        "start_date": date(2026, 10, 12),
        "end_date": date(2026, 10, 18),
        "time_zone": "America/New_York",
    }


@pytest.mark.usefixtures("driver")
def test_form_proposes_no_week_that_is_still_running_in_the_zone(dispatcher_client, time_machine):
    time_machine.move_to("2026-10-25T22:00-04:00")

    assert get_initial_values(dispatcher_client)["end_date"] == date(2026, 10, 18)


def test_form_ignores_a_zone_with_an_unknown_time_zone(dispatcher_client, settings):
    ZoneFactory(time_zone="Eastern")

    assert get_initial_values(dispatcher_client)["time_zone"] == settings.TIME_ZONE


def test_requested_statement_refreshes_until_it_is_written(dispatcher_client, dispatcher):
    response = submit_form(dispatcher_client, ADD_URL, **PERIOD_VALUES)

    assert Statement.objects.get(**PERIOD_VALUES).created_by == dispatcher
    assert "data-refresh" in response.text


@pytest.mark.parametrize(
    ("values", "message"),
    [
        ({"end_date": "2026-10-11"}, "The last day is before the first day."),
        ({"start_date": "2025-01-01"}, "at most 366 days"),
        ({"end_date": "2026-10-22"}, "The last day is in the future."),
        ({"start_date": "9999-12-31", "end_date": "9999-12-31"}, "2199"),
        ({"time_zone": "Mars/Olympus"}, "Select a valid choice"),
    ],
)
def test_invalid_period_names_its_cause(dispatcher_client, values, message):
    response = submit_form(dispatcher_client, ADD_URL, **PERIOD_VALUES | values)

    assert message in get_text(response)
    assert not Statement.objects.exists()


def test_page_shows_the_totals(dispatcher_client, statement, driver):
    text = get_text(dispatcher_client.get(get_record_url(statement)))

    assert "Payable 8.27 USD 1 job" in text
    assert f"{driver} 1 job 8.27 USD" in text


def test_page_names_the_amount_from_earlier_periods(dispatcher_client, driver):
    create_finished_job(driver, "10", "2026-10-11T12:00Z")
    create_finished_job(driver, "20")
    statement = StatementFactory()
    write_pending_statements()

    text = get_text(dispatcher_client.get(get_record_url(statement)))

    assert "Payable 13.50 USD 2 jobs · includes 4.50 USD from earlier periods" in text


@pytest.mark.parametrize("kind", ["jobs", "drivers", "flagged"])
def test_download_is_the_stored_file(dispatcher_client, statement, kind):
    response = download_file(dispatcher_client, statement, kind)

    filename = f"kilovan-2026-10-12-to-2026-10-18-{kind}.csv"
    assert response["Content-Disposition"] == f'attachment; filename="{filename}"'
    with getattr(statement, f"{kind}_file").open() as file:
        assert response.getvalue() == file.read()


def test_pending_statement_has_no_download(dispatcher_client):
    assert download_file(dispatcher_client, StatementFactory(), "jobs").status_code == 404


def test_missing_file_is_reported(dispatcher_client, statement):
    statement.jobs_file.delete(save=False)

    assert "missing from storage" in get_text(download_file(dispatcher_client, statement, "jobs"))


def test_superuser_cannot_edit_a_statement(superuser_client, statement):
    response = submit_form(superuser_client, get_record_url(statement), **PERIOD_VALUES)

    assert response.status_code == 403
