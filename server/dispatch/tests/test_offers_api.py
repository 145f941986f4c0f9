from decimal import Decimal

import jwt
import pytest

from dispatch.models import Offer
from dispatch.passes import run_dispatch_pass
from dispatch.tests.factories import OfferFactory
from fleet.models import Driver
from fleet.tests.factories import DriverFactory
from jobs.models import CancelReason, Job, JobStatus
from jobs.services import cancel_job
from jobs.tests.factories import JobFactory

pytestmark = pytest.mark.usefixtures("advance_time")


@pytest.fixture
def offer(driver):
    return OfferFactory(driver=driver)


def assert_conflict(response, expected_code):
    assert (response.status_code, response.json()["code"]) == (409, expected_code)


def test_live_offer_has_what_the_driver_needs_to_decide(driver_client, offer, advance_time):
    advance_time(4)

    assert driver_client.get("/offers/live").json()["offer"] == {
        "id": str(offer.id),
        "jobId": str(offer.job_id),
        "expiresInMs": 26_000,
        "vehicleMake": "Kia",
        "vehicleModel": "EV6",
        "vehicleColor": "Blue",
        "plateSuffix": "7K2",
        "lat": 38.905,
        "lng": -77.035,
        "targetKwh": "20.000",
        "targetSoc": None,
        "distanceM": 1200,
        "driveSeconds": 180,
        "estimatedKwh": "20.000",
        "estimatedPayout": "9.00",
        "isPayoutApproximate": False,
        "deliverableKwh": None,
        "ratePerKwh": "0.4500",
        "currency": "USD",
    }


@pytest.mark.parametrize(
    ("target_kwh", "capacity_kwh", "vehicle_soc", "expected"),
    [
        (None, None, None, ("36.000", "16.20", True)),
        (None, 77, 0, ("61.600", "27.72", True)),
        (None, 77, 85, ("0.000", "0.00", True)),
        (Decimal("12.5"), None, None, ("12.500", "5.63", False)),
        (50, 50, 60, ("10.000", "4.50", True)),
    ],
)
def test_payout_estimate_of_an_80_percent_target(
    driver, driver_client, target_kwh, capacity_kwh, vehicle_soc, expected
):
    OfferFactory(
        driver=driver,
        job__target_soc=80,
        job__target_kwh=target_kwh,
        job__vehicle_capacity_kwh=capacity_kwh,
        job__vehicle_soc=vehicle_soc,
    )

    body = driver_client.get("/offers/live").json()["offer"]

    assert (body["estimatedKwh"], body["estimatedPayout"], body["isPayoutApproximate"]) == expected


def test_payout_estimate_of_a_20_percent_target_assumes_an_empty_battery(driver, driver_client):
    OfferFactory(driver=driver, job__target_soc=20, job__target_kwh=None)

    assert driver_client.get("/offers/live").json()["offer"]["estimatedPayout"] == "5.40"


def test_payout_estimate_is_limited_to_the_deliverable_energy(driver, driver_client):
    OfferFactory(driver=driver, deliverable_kwh=Decimal(12))

    body = driver_client.get("/offers/live").json()["offer"]

    assert (body["deliverableKwh"], body["estimatedPayout"]) == ("12.000", "5.40")


def test_offer_of_another_driver_is_not_live(driver_client):
    OfferFactory()

    assert driver_client.get("/offers/live").json() == {"offer": None}


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_offer_of_another_driver_is_not_found(driver_client, action):
    assert driver_client.post(f"/offers/{OfferFactory().id}/{action}").status_code == 404


def test_accept_assigns_the_job(driver, driver_client, offer, advance_time):
    advance_time(7)

    response = driver_client.post(f"/offers/{offer.id}/accept")

    job = Job.objects.get()
    assert response.json()["job"]["status"] == "accepted"
    assert (job.driver, job.unit) == (driver, driver.unit)
    assert (job.accepted_at - job.offered_at).total_seconds() == 7
    assert Offer.objects.get().response == "accepted"


def test_accept_returns_a_unit_token_for_the_job_and_unit(driver, driver_client, offer):
    unit_token = driver_client.post(f"/offers/{offer.id}/accept").json()["unitToken"]

    claims = jwt.decode(unit_token, options={"verify_signature": False})
    assert (claims["jobId"], claims["unitId"]) == (str(offer.job_id), driver.unit_id)


def test_job_keeps_the_rate_that_was_offered(driver_client, offer):
    Driver.objects.update(rate_per_kwh=Decimal("0.10"))

    response = driver_client.post(f"/offers/{offer.id}/accept")

    assert response.json()["job"]["ratePerKwh"] == "0.4500"


def test_winner_can_repeat_the_accept_after_the_deadline(driver_client, offer, advance_time):
    first_response = driver_client.post(f"/offers/{offer.id}/accept")
    advance_time(60)

    second_response = driver_client.post(f"/offers/{offer.id}/accept")

    assert second_response.json()["job"] == first_response.json()["job"]
    assert offer.job.events.filter(status="accepted").count() == 1


def test_acceptance_check_4_second_accept_gets_job_taken(create_driver_client, advance_time):
    winner, loser = DriverFactory.create_batch(2)
    JobFactory()
    run_dispatch_pass()
    advance_time(10)
    run_dispatch_pass()

    winner_response, loser_response = (
        create_driver_client(driver).post(f"/offers/{driver.offers.get().id}/accept")
        for driver in (winner, loser)
    )

    assert winner_response.status_code == 200
    assert_conflict(loser_response, "job_taken")
    assert loser_response.json()["detail"] == "Job taken by another driver"
    assert loser.offers.values_list("response", "close_reason").get() == ("expired", "taken")
    assert Job.objects.get().driver == winner


def test_overdue_offer_is_refused_before_the_worker_closes_it(driver_client, offer, advance_time):
    advance_time(30)

    assert driver_client.get("/offers/live").json() == {"offer": None}
    assert_conflict(driver_client.post(f"/offers/{offer.id}/accept"), "offer_expired")


def test_accept_of_a_cancelled_job_is_refused(driver_client, offer):
    cancel_job(offer.job_id, CancelReason.CUSTOMER_CANCELLED)

    assert_conflict(driver_client.post(f"/offers/{offer.id}/accept"), "job_cancelled")


def test_repeated_accept_of_a_job_that_was_cancelled_since_is_refused(driver_client, offer):
    driver_client.post(f"/offers/{offer.id}/accept")
    cancel_job(offer.job_id, CancelReason.CUSTOMER_CANCELLED)

    assert_conflict(driver_client.post(f"/offers/{offer.id}/accept"), "job_cancelled")


def test_accept_after_the_shift_ended_is_refused(driver_client, offer):
    driver_client.put("/driver/shift", {"onShift": False})

    assert_conflict(driver_client.post(f"/offers/{offer.id}/accept"), "offer_expired")


def test_accept_during_another_job_is_refused(driver, driver_client, offer):
    JobFactory(driver=driver)

    assert_conflict(driver_client.post(f"/offers/{offer.id}/accept"), "job_in_progress")


def test_accept_after_a_decline_is_refused(driver_client, offer):
    driver_client.post(f"/offers/{offer.id}/decline")

    assert_conflict(driver_client.post(f"/offers/{offer.id}/accept"), "offer_expired")


def test_decline_of_the_last_offer_releases_the_job_and_can_be_repeated(driver_client, offer):
    responses = [driver_client.post(f"/offers/{offer.id}/decline") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert Offer.objects.get().response == "declined"
    assert Job.objects.get().status == JobStatus.REQUESTED


def test_decline_leaves_the_job_offered_to_other_drivers(driver_client, offer):
    OfferFactory(job=offer.job)

    driver_client.post(f"/offers/{offer.id}/decline")

    assert Job.objects.get().status == JobStatus.OFFERED


def test_decline_after_an_accept_is_refused(driver_client, offer):
    driver_client.post(f"/offers/{offer.id}/accept")

    assert_conflict(driver_client.post(f"/offers/{offer.id}/decline"), "invalid_transition")
