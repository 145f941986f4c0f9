from decimal import Decimal
from functools import partial

import pytest
from django.db import IntegrityError

from accounts.tests.factories import UserFactory
from charging import flags
from charging.tests.factories import ChargeSessionFactory, sign_meter_record
from charging.tests.helpers import get_flag_reasons, get_pay, post_end, post_telemetry
from fleet.models import Driver
from jobs.dispatcher_actions import approve_job
from jobs.tests.helpers import execute_sql, get_event_statuses, get_push_types
from tests.concurrency import run_concurrently
from tests.openapi import get_error


def test_acceptance_check_7_target_stop_moves_the_job_to_charged(driver_client, session):
    job = post_end(driver_client, session, 20_000, "target").json()

    assert job["energyKwh"] == job["targetKwh"] == "20.000"
    assert (job["status"], job["session"]["endReason"]) == ("charged", "target")


@pytest.mark.parametrize(
    ("energy_wh", "energy_kwh", "earnings"),
    [(18_370, "18.370", "8.27"), (12_500, "12.500", "5.63"), (18_900, "18.900", "8.51")],
)
def test_acceptance_check_8_earnings_are_rounded_half_up(
    driver_client, session, energy_wh, energy_kwh, earnings
):
    assert get_pay(post_end(driver_client, session, energy_wh)) == (energy_kwh, earnings, False)


def test_energy_and_earnings_from_the_client_are_ignored(driver_client, session):
    response = post_end(driver_client, session, 1000, energyKwh="90", earnings="500")

    assert get_pay(response) == ("1.000", "0.45", False)


def test_rate_change_does_not_affect_an_accepted_job(driver_client, session):
    Driver.objects.update(rate_per_kwh=Decimal("0.99"))

    assert post_end(driver_client, session, 10_000).json()["earnings"] == "4.50"


def test_vehicle_full_below_100_percent_is_charged(driver_client, session):
    job = post_end(driver_client, session, 9000, "full", endSoc=98).json()

    assert (job["status"], job["session"]["endReason"], job["session"]["endSoc"]) == (
        "charged",
        "full",
        98,
    )


@pytest.mark.parametrize("end_reason", ["fault", "link_lost"])
def test_failed_charge_is_paid(driver_client, session, end_reason):
    response = post_end(driver_client, session, 7200, end_reason)

    assert response.json()["status"] == "failed"
    assert get_pay(response) == ("7.200", "3.24", False)


@pytest.mark.parametrize("meter_stop_wh", [120, 150_001, 2**53 - 1])
def test_impossible_reading_is_stored_and_the_last_telemetry_is_paid(
    driver_client, session, meter_stop_wh
):
    post_telemetry(driver_client, session, ["3.6", "7.2"])

    response = post_end(driver_client, session, meter_stop_wh - session.meter_start_wh)

    assert response.json()["session"]["meterStopWh"] == meter_stop_wh
    assert get_pay(response) == ("7.200", "3.24", True)
    assert get_flag_reasons(session.job) == [flags.IMPLAUSIBLE_READING]


def test_implausible_telemetry_is_skipped(driver_client, session):
    post_telemetry(driver_client, session, ["7.2", "-49.88", "4000"])

    assert get_pay(post_end(driver_client, session, -1)) == ("7.200", "3.24", True)


def test_impossible_reading_without_telemetry_pays_zero(driver_client, session):
    assert get_pay(post_end(driver_client, session, -1)) == ("0.000", "0.00", True)


@pytest.mark.parametrize("energy_wh", [0, 100_000])
def test_zero_and_the_unit_capacity_are_plausible(driver_client, session, energy_wh):
    assert post_end(driver_client, session, energy_wh).json()["isFlagged"] is False


@pytest.mark.parametrize(
    ("signature", "flag_reason"),
    [
        (None, flags.MISSING_SIGNATURE),
        ("", flags.MISSING_SIGNATURE),
        ("not base64 ✗", flags.INVALID_SIGNATURE),
        ("A" * 86 + "==", flags.INVALID_SIGNATURE),
    ],
)
def test_unverified_record_keeps_its_energy_and_flags_the_job(
    driver_client, session, signature, flag_reason
):
    response = post_end(driver_client, session, 18_370, meterSignature=signature)

    assert get_pay(response) == ("18.370", "8.27", True)
    assert get_flag_reasons(session.job) == [flag_reason]


def test_signature_over_another_reading_is_invalid(driver_client, session):
    signature = sign_meter_record(session, session.meter_start_wh + 1000, "target")

    job = post_end(driver_client, session, 19_000, meterSignature=signature).json()

    assert (job["session"]["isSigned"], job["isFlagged"]) == (False, True)


def test_duplicate_record_is_paid_once(driver_client, session):
    responses = [post_end(driver_client, session, 18_370) for _ in range(3)]

    assert [get_pay(response) for response in responses] == [("18.370", "8.27", False)] * 3
    assert get_event_statuses(session.job) == get_push_types() == ["charged"]


@pytest.mark.parametrize("overrides", [{"meterSignature": None}, {}], ids=["unsigned", "signed"])
def test_conflicting_record_changes_no_earnings_and_flags_the_job(
    driver_client, session, overrides
):
    for _ in range(3):
        post_end(driver_client, session, 18_370)

    response = post_end(driver_client, session, 19_000, **overrides)

    assert get_pay(response) == ("18.370", "8.27", True)
    assert [record.meter_stop_wh for record in session.meter_records.all()] == [68_370, 69_000]


def test_unsigned_copy_of_the_signed_reading_is_no_conflict(driver_client, session):
    post_end(driver_client, session, 18_370)

    job = post_end(driver_client, session, 18_370, meterSignature=None).json()

    assert (job["session"]["isSigned"], job["isFlagged"]) == (True, False)


def test_signed_record_corrects_a_link_loss_with_an_audit_entry(driver_client, session):
    unsigned_response = post_end(driver_client, session, 7200, "link_lost", meterSignature=None)

    signed_response = post_end(driver_client, session, 7500, "link_lost")

    assert get_pay(unsigned_response) == ("7.200", "3.24", True)
    assert get_pay(signed_response) == ("7.500", "3.38", False)
    [adjustment] = driver_client.get(f"/jobs/{session.job_id}").json()["adjustments"]
    assert (adjustment["previousEarnings"], adjustment["earnings"]) == ("3.24", "3.38")


def test_signed_record_leaves_a_failed_job_failed_on_the_same_day(driver_client, session):
    failed_job = post_end(driver_client, session, 19_900, "link_lost", meterSignature=None).json()

    job = post_end(driver_client, session, 20_000, "target").json()

    assert (job["status"], job["endedAt"]) == ("failed", failed_job["endedAt"])


def test_replay_of_the_replaced_record_changes_nothing(driver_client, session):
    post_end(driver_client, session, 7200, "link_lost", meterSignature=None)
    corrected_job = post_end(driver_client, session, 7500, "link_lost").json()

    response = post_end(driver_client, session, 7200, "link_lost", meterSignature=None)

    assert response.json() == corrected_job


def test_link_loss_estimate_that_arrives_after_the_signed_record_is_no_conflict(
    driver_client, session
):
    post_end(driver_client, session, 7500, "link_lost")

    response = post_end(driver_client, session, 7200, "link_lost", meterSignature=None)

    assert get_pay(response) == ("7.500", "3.38", False)


def test_replay_does_not_undo_an_approval(driver_client, session):
    post_end(driver_client, session, 7200, meterSignature=None)
    approve_job(session.job_id, actor=UserFactory(), reason="Checked")

    assert post_end(driver_client, session, 7200, meterSignature=None).json()["isFlagged"] is False


@pytest.mark.django_db(transaction=True)
def test_concurrent_signed_and_unsigned_records_settle_on_the_signed_one(
    driver, create_driver_client, session
):
    records = [(7200, {"meterSignature": None}), (7500, {})] * 3

    responses = run_concurrently(
        [
            partial(
                post_end, create_driver_client(driver), session, energy_wh, "link_lost", **overrides
            )
            for energy_wh, overrides in records
        ]
    )

    assert [response.status_code for response in responses] == [200] * 6
    assert get_pay(create_driver_client(driver).get(f"/jobs/{session.job_id}")) == (
        "7.500",
        "3.38",
        False,
    )
    assert get_event_statuses(session.job) == get_push_types() == ["failed"]


def test_record_is_verified_after_suspension_and_unpairing(driver_client, session):
    Driver.objects.update(status="suspended", unit=None)

    assert get_pay(post_end(driver_client, session, 18_370)) == ("18.370", "8.27", False)


def test_session_of_another_driver_is_not_found(driver_client):
    assert get_error(post_end(driver_client, ChargeSessionFactory(), 1000)) == (404, "not_found")


@pytest.mark.parametrize(
    "overrides",
    [
        {"meterStopWh": -1},
        {"meterStopWh": 2**53},
        {"meterStopWh": 1.5},
        {"endReason": "done"},
        {"peakKw": "NaN"},
    ],
)
def test_malformed_record_names_the_field(driver_client, session, overrides):
    assert list(post_end(driver_client, session, 1000, **overrides).json()["fields"]) == list(
        overrides
    )


@pytest.mark.parametrize("table", ["charging_chargesession", "charging_meterrecord"])
def test_meter_data_cannot_be_deleted(driver_client, session, table):
    post_end(driver_client, session, 1000)

    with pytest.raises(IntegrityError, match="audit data"):
        execute_sql(f"DELETE FROM {table}")
