from decimal import Decimal

import pytest

from accounts.tests.factories import UserFactory
from charging import dispatcher_actions, flags
from charging.tests.helpers import get_flag_reasons, get_pay, post_end, post_start, post_telemetry
from common.errors import BadRequestError, ConflictError
from jobs.tests.factories import JobFactory
from jobs.tests.helpers import get_push_types, post_status

pytestmark = pytest.mark.django_db


def close_job(job):
    return dispatcher_actions.close_job(job.id, actor=UserFactory(), reason="Phone lost")


def correct_job(job, energy_kwh, reason="Read from the unit"):
    return dispatcher_actions.correct_job(
        job.id,
        energy_kwh=Decimal(energy_kwh),
        rate_per_kwh=job.rate_per_kwh,
        actor=UserFactory(),
        reason=reason,
    )


def test_closing_before_the_charge_finds_another_driver():
    job = close_job(JobFactory(status="en_route"))

    assert (job.status, job.follow_up_jobs.get().status) == ("cancelled", "requested")


def test_closing_during_the_charge_pays_the_last_telemetry(driver_client, session):
    post_telemetry(driver_client, session, ["3.6", "7.2"])

    job = close_job(session.job)

    assert (job.status, job.earnings, get_push_types()) == ("failed", Decimal("3.24"), ["failed"])
    assert get_flag_reasons(job) == [flags.MISSING_METER_RECORD]


def test_closing_after_the_charge_completes_the_job(driver_client, session):
    post_end(driver_client, session, 18_370)

    job = close_job(session.job)

    assert (job.status, job.earnings, job.is_flagged) == ("completed", Decimal("8.27"), False)
    assert job.audit_entries.values_list("action", "reason").get() == ("closed", "Phone lost")


def test_completion_from_a_recovered_phone_is_accepted(driver, driver_client):
    job = close_job(JobFactory(driver=driver, status="charged"))

    assert post_status(driver_client, job, "completed").status_code == 200


@pytest.mark.parametrize("status", ["requested", "completed"])
def test_only_an_active_job_can_be_closed(status):
    with pytest.raises(ConflictError, match=f"is {status}"):
        close_job(JobFactory(status=status))


def test_meter_record_of_a_closed_job_is_stored_paid_and_flagged(driver_client, session):
    close_job(session.job)

    response = post_end(driver_client, session, 18_370)

    assert response.json()["status"] == "failed"
    assert get_pay(response) == ("18.370", "8.27", True)
    assert get_flag_reasons(session.job) == [flags.CHARGED_AFTER_END]


def test_whole_charge_of_a_closed_job_is_stored_paid_and_flagged(driver, driver_client):
    job = close_job(JobFactory(driver=driver, status="arriving"))
    post_start(driver_client, job)

    assert get_pay(post_end(driver_client, job.session, 18_370)) == ("18.370", "8.27", True)


def test_correction_sets_the_pay_and_keeps_the_meter_record(driver_client, session):
    post_end(driver_client, session, -49_880, "fault")

    correct_job(session.job, "12.5")

    response = driver_client.get(f"/jobs/{session.job_id}")
    assert get_pay(response) == ("12.500", "5.63", False)
    assert response.json()["session"]["meterStopWh"] == 120
    assert [adjustment["reason"] for adjustment in response.json()["adjustments"]] == [
        "Read from the unit"
    ]


def test_replayed_record_does_not_undo_a_correction(driver_client, session):
    post_end(driver_client, session, 7200, "fault", meterSignature=None)
    correct_job(session.job, "12.5")

    response = post_end(driver_client, session, 7200, "fault", meterSignature=None)

    assert get_pay(response) == ("12.500", "5.63", False)


def test_late_telemetry_does_not_undo_a_correction(driver_client, session):
    correct_job(close_job(session.job), "12.5")

    post_telemetry(driver_client, session, ["3.6"])

    assert get_pay(driver_client.get(f"/jobs/{session.job_id}")) == ("12.500", "5.63", False)


def test_signed_record_replaces_a_correction_and_flags_the_job(driver_client, session):
    post_end(driver_client, session, 7200, "link_lost", meterSignature=None)
    correct_job(session.job, "12.5")

    response = post_end(driver_client, session, 7500, "link_lost")

    assert get_pay(response) == ("7.500", "3.38", True)
    assert get_flag_reasons(session.job) == [flags.CORRECTION_REPLACED]


@pytest.mark.parametrize(
    ("energy_wh", "overrides"),
    [(-1, {}), (7200, {"meterSignature": None})],
    ids=["impossible", "unsigned"],
)
def test_unreliable_record_does_not_replace_a_correction(
    driver_client, session, energy_wh, overrides
):
    correct_job(close_job(session.job), "12.5")

    assert get_pay(post_end(driver_client, session, energy_wh, **overrides)) == (
        "12.500",
        "5.63",
        True,
    )


@pytest.mark.parametrize("energy_kwh", ["-0.001", "100.001"])
def test_correction_must_fit_the_unit(energy_kwh):
    with pytest.raises(BadRequestError, match="between 0 and 100 kWh"):
        correct_job(JobFactory(status="completed", is_flagged=True), energy_kwh)


def test_correction_requires_a_reason():
    with pytest.raises(BadRequestError, match="Give a reason"):
        correct_job(JobFactory(status="completed", is_flagged=True), "1", reason="")


@pytest.mark.parametrize("status", ["charging", "cancelled"])
def test_running_or_unassigned_job_cannot_be_corrected(status):
    with pytest.raises(ConflictError, match="finished job"):
        correct_job(JobFactory(status=status, is_flagged=True), "1")


def test_unflagged_job_cannot_be_corrected():
    with pytest.raises(ConflictError, match="flagged"):
        correct_job(JobFactory(status="completed"), "1")
