from contextlib import suppress
from decimal import Decimal

import pytest

from accounts.tests.factories import UserFactory
from common.errors import BadRequestError, ConflictError
from jobs.audit import flag_job
from jobs.dispatcher_actions import (
    approve_job,
    cancel_job_as_dispatcher,
    create_job,
    redispatch_job,
)
from jobs.models import Job
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import get_event_statuses, get_push_types
from tests.concurrency import run_concurrently


@pytest.fixture
def dispatcher(db):
    return UserFactory(is_staff=True)


def get_audit_trail(job):
    return [(entry.action, entry.actor, entry.reason) for entry in job.audit_entries.all()]


def test_created_job_has_a_zone_an_event_and_an_audit_entry(dispatcher, driver):
    job = create_job(Job(lat=38.9, lng=-77.03, target_soc=80), actor=dispatcher)

    assert (job.zone, get_event_statuses(job)) == (driver.zone, ["requested"])
    assert get_audit_trail(job) == [("created", dispatcher, "")]


def test_job_outside_every_zone_is_refused(dispatcher):
    with pytest.raises(BadRequestError, match="outside every service zone"):
        create_job(Job(lat=0, lng=0, target_soc=80), actor=dispatcher)


def test_cancellation_notifies_the_customer_and_is_audited(dispatcher, driver):
    job = cancel_job_as_dispatcher(JobFactory(driver=driver).id, actor=dispatcher, reason="Storm")

    assert (job.cancel_reason, get_push_types()) == ("dispatcher_cancelled", ["cancelled"])
    assert get_audit_trail(job) == [("cancelled", dispatcher, "Storm")]


def test_redispatch_of_an_active_job_frees_its_driver(dispatcher, driver):
    job = JobFactory(driver=driver, status="en_route")

    follow_up_job = redispatch_job(job.id, actor=dispatcher)

    job.refresh_from_db()
    assert (job.status, follow_up_job.status, follow_up_job.root_job) == (
        "cancelled",
        "requested",
        job,
    )
    assert get_push_types() == ["reassigning"]


def test_redispatch_of_a_failed_job_requests_the_remaining_energy(dispatcher):
    job = JobFactory(status="failed", target_kwh=20, energy_kwh=Decimal("7.2"))

    assert redispatch_job(job.id, actor=dispatcher).target_kwh == Decimal("12.8")


def test_redispatch_of_a_failed_job_tells_the_customer(dispatcher):
    redispatch_job(JobFactory(status="failed").id, actor=dispatcher)

    assert get_push_types() == ["reassigning"]


def test_customer_sees_the_energy_of_all_jobs_of_a_request(dispatcher, customer_client):
    job = JobFactory(api_key=customer_client.api_key, status="failed", energy_kwh=Decimal("7.2"))
    redispatch_job(job.id, actor=dispatcher)

    request = customer_client.get(f"/customer/requests/{job.id}").json()

    assert (request["status"], request["energyKwh"]) == ("requested", "7.200")


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"status": "requested"}, "already waiting"),
        ({"status": "charging"}, "is charging"),
        ({"status": "completed"}, "is completed"),
        ({"status": "cancelled", "cancel_reason": "customer_cancelled"}, "customer cancelled"),
        ({"status": "failed", "energy_kwh": 20}, "already been delivered"),
    ],
)
def test_redispatch_is_refused_with_the_cause(dispatcher, fields, message):
    with pytest.raises(ConflictError, match=message):
        redispatch_job(JobFactory(**fields).id, actor=dispatcher)


@pytest.mark.django_db(transaction=True)
def test_concurrent_redispatches_create_one_follow_up_job(dispatcher):
    job = JobFactory(status="failed")

    def try_redispatch():
        with suppress(ConflictError):
            redispatch_job(job.id, actor=dispatcher)

    run_concurrently([try_redispatch] * 4)

    assert job.follow_up_jobs.count() == 1


def test_approval_clears_the_flag_and_keeps_both_reasons(dispatcher):
    job = JobFactory(status="completed")
    flag_job(job, "No signature.")

    job = approve_job(job.id, actor=dispatcher, reason="Matches the unit's log")

    assert (job.is_flagged, job.flag_reason) == (False, "")
    assert get_audit_trail(job) == [
        ("flagged", None, "No signature."),
        ("approved", dispatcher, "Matches the unit's log"),
    ]


def test_approval_requires_a_reason(dispatcher):
    with pytest.raises(BadRequestError, match="Give a reason"):
        approve_job(
            JobFactory(status="completed", is_flagged=True).id, actor=dispatcher, reason=" "
        )


def test_approval_requires_a_flag(dispatcher):
    with pytest.raises(ConflictError, match="not flagged"):
        approve_job(JobFactory(status="completed").id, actor=dispatcher, reason="Checked")


def test_approval_waits_until_the_energy_is_known(dispatcher):
    job = JobFactory(status="charging", is_flagged=True)

    with pytest.raises(ConflictError, match="still charging"):
        approve_job(job.id, actor=dispatcher, reason="Checked")
