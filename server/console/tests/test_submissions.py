from functools import partial

import pytest

from accounts.models import ApiKey
from console.links import get_list_url, get_record_url
from console.tests.helpers import create_client, get_hidden_values, submit_form
from console.tests.test_job_creation import ADD_URL, REQUEST_VALUES
from console.tests.test_statements import PERIOD_VALUES
from fleet.tests.factories import ZoneFactory
from jobs.models import Job
from jobs.tests.factories import JobFactory
from reports.models import Statement
from tests.concurrency import run_concurrently


@pytest.mark.parametrize(
    ("model", "values"),
    [(Job, REQUEST_VALUES), (Statement, PERIOD_VALUES), (ApiKey, {"name": "Customer app"})],
)
def test_repeated_submission_leads_to_the_first_record(dispatcher_client, model, values):
    ZoneFactory()
    url = f"{get_list_url(model)}add/"
    data = get_hidden_values(dispatcher_client, url) | values

    dispatcher_client.post(url, data)
    response = dispatcher_client.post(url, data)

    assert response.url == get_record_url(model.objects.get())


@pytest.mark.django_db(transaction=True)
def test_concurrent_submissions_create_one_request(dispatcher):
    ZoneFactory()
    clients = [create_client(dispatcher) for _ in range(2)]
    data = get_hidden_values(clients[0], ADD_URL) | REQUEST_VALUES
    clients[1].cookies.update(clients[0].cookies)

    responses = run_concurrently([partial(client.post, ADD_URL, data) for client in clients])

    assert {response.url for response in responses} == {get_record_url(Job.objects.get())}


def test_repeated_action_has_one_audit_entry(dispatcher_client):
    job = JobFactory(status="completed", is_flagged=True)
    url = get_record_url(job, "correct")
    data = {"energy_kwh": "0", "rate_per_kwh": "0.45", "reason": "No charge"}
    data |= get_hidden_values(dispatcher_client, url)

    dispatcher_client.post(url, data)
    dispatcher_client.post(url, data)

    assert job.audit_entries.count() == 1


def test_repeated_deletion_leads_to_the_list(superuser_client):
    url = get_record_url(ZoneFactory(), "remove")
    data = get_hidden_values(superuser_client, url)

    superuser_client.post(url, data)

    assert superuser_client.post(url, data).url == "/admin/fleet/zone/"


def test_reopened_form_creates_an_identical_request(dispatcher_client):
    ZoneFactory()

    submit_form(dispatcher_client, ADD_URL, **REQUEST_VALUES)
    submit_form(dispatcher_client, ADD_URL, **REQUEST_VALUES)

    assert Job.objects.count() == 2


def test_refused_submission_can_be_repeated(dispatcher_client):
    data = get_hidden_values(dispatcher_client, ADD_URL) | REQUEST_VALUES
    dispatcher_client.post(ADD_URL, data)
    ZoneFactory()

    dispatcher_client.post(ADD_URL, data)

    assert Job.objects.count() == 1
