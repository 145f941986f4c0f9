from decimal import Decimal

import pytest

from charging.tests.factories import ChargeSessionFactory, create_end_body
from console.links import get_record_url
from console.tests.helpers import get_form_errors, get_hidden_values, get_text, submit_form
from dispatch.tests.factories import OfferFactory
from jobs.models import Job
from jobs.tests.factories import JobFactory

REASON = "Confirmed by phone"


@pytest.fixture
def flagged_job(db):
    return JobFactory(
        status="completed", energy_kwh=Decimal(20), is_flagged=True, flag_reason="No signature."
    )


def run_action(client, job, slug, **values):
    response = submit_form(client, get_record_url(job, slug), **{"reason": REASON} | values)
    job.refresh_from_db()
    return response


def correct_job(client, job, energy_kwh, rate_per_kwh="0.45"):
    return run_action(client, job, "correct", energy_kwh=energy_kwh, rate_per_kwh=rate_per_kwh)


@pytest.mark.parametrize(
    ("fields", "expected_slugs"),
    [
        ({"status": "requested"}, ["cancel"]),
        ({"status": "en_route"}, ["redispatch", "close", "cancel"]),
        ({"status": "charging"}, ["close"]),
        ({"status": "charging", "is_flagged": True}, ["close"]),
        ({"status": "completed"}, ["flag"]),
        ({"status": "completed", "is_flagged": True}, ["approve", "correct"]),
        ({"status": "failed"}, ["redispatch", "flag"]),
        ({"status": "cancelled", "cancel_reason": "customer_cancelled"}, []),
    ],
)
def test_page_offers_the_actions_of_the_status(dispatcher_client, fields, expected_slugs):
    response = dispatcher_client.get(get_record_url(JobFactory(**fields)))

    assert [action.slug for action in response.context["record_actions"]] == expected_slugs


def test_cancel_ends_the_request(dispatcher_client):
    job = JobFactory()

    run_action(dispatcher_client, job, "cancel")

    assert (job.status, job.cancel_reason) == ("cancelled", "dispatcher_cancelled")


def test_redispatch_opens_the_follow_up_job(dispatcher_client):
    job = JobFactory(status="en_route")

    response = run_action(dispatcher_client, job, "redispatch")

    assert job.status == "cancelled"
    assert response.context["job"] == Job.objects.get(root_job=job, status="requested")


def test_close_fails_and_flags_a_charging_job(dispatcher_client):
    job = ChargeSessionFactory().job

    run_action(dispatcher_client, job, "close")

    assert (job.status, job.is_flagged) == ("failed", True)


def test_approve_clears_the_flag_and_keeps_the_pay(dispatcher_client, flagged_job):
    run_action(dispatcher_client, flagged_job, "approve")

    assert (flagged_job.is_flagged, flagged_job.earnings) == (False, Decimal("9.00"))


def test_correct_recalculates_the_pay(dispatcher_client, flagged_job):
    correct_job(dispatcher_client, flagged_job, "18.37")

    assert (flagged_job.is_flagged, flagged_job.earnings) == (False, Decimal("8.27"))


def test_mistyped_rate_can_be_corrected(dispatcher_client):
    job = JobFactory(status="completed", energy_kwh=20, rate_per_kwh=45, is_flagged=True)

    response = correct_job(dispatcher_client, job, "20", rate_per_kwh="0.45")

    assert (job.rate_per_kwh, job.earnings) == (Decimal("0.45"), Decimal("9.00"))
    assert "from 20 kWh (900.00 USD) to 20 kWh (9.00 USD)" in get_text(response, "Audit trail")


def test_flag_holds_the_pay_and_records_reason_and_actor(dispatcher_client, dispatcher):
    job = JobFactory(status="completed")

    run_action(dispatcher_client, job, "flag", reason="The customer\r\ndisputes it.")

    assert (job.is_flagged, job.flag_reason) == (True, "The customer disputes it.")
    assert job.audit_entries.values_list("action", "actor").get() == ("flagged", dispatcher.id)


def test_charge_that_a_lost_phone_never_reported_can_be_paid(dispatcher_client):
    job = JobFactory(status="arriving")
    run_action(dispatcher_client, job, "close")

    run_action(dispatcher_client, job, "flag")
    correct_job(dispatcher_client, job, "18.37")

    assert (job.is_flagged, job.earnings) == (False, Decimal("8.27"))


def test_correction_can_be_corrected(dispatcher_client, flagged_job):
    correct_job(dispatcher_client, flagged_job, "1")
    run_action(dispatcher_client, flagged_job, "flag")

    correct_job(dispatcher_client, flagged_job, "10")

    assert flagged_job.earnings == Decimal("4.50")


def test_audit_trail_shows_change_reason_and_actor(dispatcher_client, dispatcher, flagged_job):
    response = correct_job(dispatcher_client, flagged_job, "18.37")

    text = get_text(response, "Audit trail")
    assert f"Corrected from 20 kWh (9.00 USD) to 18.37 kWh (8.27 USD) {REASON}" in text
    assert dispatcher.email in text


def test_service_error_is_shown_beside_its_field(dispatcher_client, flagged_job):
    response = correct_job(dispatcher_client, flagged_job, "101")

    assert get_form_errors(response) == {
        "energy_kwh": ["The energy must be between 0 and 100 kWh."]
    }


@pytest.mark.parametrize("slug", ["cancel", "redispatch", "close", "approve"])
def test_action_requires_a_reason(dispatcher_client, slug):
    job = JobFactory(status="en_route", is_flagged=True)

    response = run_action(dispatcher_client, job, slug, reason=" ")

    assert get_form_errors(response) == {"reason": ["Give a reason."]}
    assert (job.status, job.is_flagged) == ("en_route", True)


def test_approval_is_refused_if_the_pay_changed_meanwhile(dispatcher_client, flagged_job):
    url = get_record_url(flagged_job, "approve")
    values = get_hidden_values(dispatcher_client, url) | {"reason": REASON}
    Job.objects.update(energy_kwh=80, earnings=36)

    response = dispatcher_client.post(url, values)

    assert "has just changed" in get_text(response)
    assert Job.objects.get().is_flagged


@pytest.mark.parametrize("slug", ["cancel", "redispatch", "close", "approve", "correct"])
def test_unflagged_completed_job_cannot_be_changed(dispatcher_client, slug):
    job = JobFactory(status="completed", energy_kwh=Decimal(20))

    response = run_action(dispatcher_client, job, slug, energy_kwh="1")

    assert "is not possible for this job now" in get_text(response)
    assert not job.audit_entries.exists()


def test_superuser_cannot_edit_a_job(superuser_client):
    response = submit_form(superuser_client, get_record_url(JobFactory()), vehicle_make="Audi")

    assert response.status_code == 403


def test_superuser_cannot_delete_a_job(superuser_client):
    job = JobFactory(status="completed")
    selection = {"action": "delete_selected", "_selected_action": job.id, "post": "yes"}

    submit_form(superuser_client, "/admin/jobs/job/", **selection)
    submit_form(superuser_client, f"/admin/jobs/job/{job.id}/delete/", post="yes")

    assert Job.objects.get() == job


def test_page_shows_offers_events_meter_record_and_notifications(
    dispatcher_client, create_driver_client
):
    session = ChargeSessionFactory()
    driver = session.job.driver
    OfferFactory(job=session.job, driver=driver, response="accepted")
    create_driver_client(driver).post(
        f"/sessions/{session.id}/end", create_end_body(session, 18_370)
    )

    response = dispatcher_client.get(get_record_url(session.job))

    assert "3 min away Accepted" in get_text(response, "Offers")
    assert "Charged" in get_text(response, "Events")
    assert "Stop 68,370 Wh" in get_text(response, "Meter record")
    assert "Verified" in get_text(response, "Meter record")
    assert "Pending" in get_text(response, "Notifications")
