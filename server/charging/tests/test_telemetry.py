from decimal import Decimal
from functools import partial

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from charging.tests.factories import ChargeSessionFactory
from charging.tests.helpers import get_pay, post_end, post_telemetry
from jobs.dispatcher_actions import approve_job
from tests.concurrency import run_concurrently
from tests.openapi import get_error


def test_overlapping_uploads_store_each_minute_once(driver_client, session):
    post_telemetry(driver_client, session, ["1", "2"])

    response = post_telemetry(driver_client, session, ["1", "2", "3"])

    assert response.status_code == 204
    assert [summary.kwh for summary in session.telemetry.all()] == [1, 2, 3]


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicates_store_each_minute_once(driver, create_driver_client, session):
    responses = run_concurrently(
        [
            partial(post_telemetry, create_driver_client(driver), session, ["1", "2"])
            for _ in range(6)
        ]
    )

    assert [response.status_code for response in responses] == [204] * 6
    assert session.telemetry.count() == 2


def test_odd_sensor_values_are_normalized_instead_of_refused(driver_client, session):
    summary = {"t": timezone.now(), "kw": "1e40", "kwh": "0.30050000000000004", "soc": 65_535}

    driver_client.post(f"/sessions/{session.id}/telemetry", {"summaries": [summary]})

    assert session.telemetry.values_list("kw", "kwh", "soc").get() == (
        999_999_999,
        Decimal("0.301"),
        None,
    )


def test_oversized_upload_is_refused(driver_client, session):
    response = post_telemetry(driver_client, session, ["1"] * 1441)

    assert list(response.json()["fields"]) == ["summaries"]


def test_upload_beyond_the_session_limit_is_refused_whole(driver_client, session, monkeypatch):
    monkeypatch.setattr("charging.sessions.MAX_SUMMARIES_PER_SESSION", 2)

    response = post_telemetry(driver_client, session, ["1", "2", "3"])

    assert (response.status_code, session.telemetry.count()) == (400, 0)


def test_session_of_another_driver_is_not_found(driver_client):
    assert get_error(post_telemetry(driver_client, ChargeSessionFactory(), ["1"])) == (
        404,
        "not_found",
    )


def test_late_telemetry_does_not_change_metered_energy(driver_client, session):
    post_end(driver_client, session, 18_370)

    post_telemetry(driver_client, session, ["25"])

    assert get_pay(driver_client.get(f"/jobs/{session.job_id}")) == ("18.370", "8.27", False)


def test_late_telemetry_stands_in_for_an_impossible_reading(driver_client, session):
    post_end(driver_client, session, -49_880)

    post_telemetry(driver_client, session, ["7.2"])

    assert get_pay(driver_client.get(f"/jobs/{session.job_id}")) == ("7.200", "3.24", True)


def test_telemetry_that_changes_approved_pay_flags_the_job_again(driver_client, session):
    post_end(driver_client, session, -49_880)
    approve_job(session.job_id, actor=UserFactory(), reason="Nothing was delivered")

    post_telemetry(driver_client, session, ["90"])

    assert get_pay(driver_client.get(f"/jobs/{session.job_id}")) == ("90.000", "40.50", True)


def test_telemetry_that_returns_to_an_earlier_value_flags_the_job_again(driver_client, session):
    post_end(driver_client, session, -49_880)
    for kwh_values in (["90"], ["90", "1"], ["90", "1", "90"]):
        approve_job(session.job_id, actor=UserFactory(), reason="Checked")
        post_telemetry(driver_client, session, kwh_values)

    assert get_pay(driver_client.get(f"/jobs/{session.job_id}")) == ("90.000", "40.50", True)


def test_estimate_from_a_phone_without_samples_pays_the_last_telemetry(driver_client, session):
    post_telemetry(driver_client, session, ["3.6", "7.2"])

    response = post_end(driver_client, session, 0, "link_lost", meterSignature=None)

    assert response.json()["earnings"] == "3.24"
