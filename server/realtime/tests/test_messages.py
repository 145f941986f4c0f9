from decimal import Decimal

from django.utils import timezone

from accounts.models import SignIn
from dispatch.passes import run_dispatch_pass
from dispatch.tests.factories import OfferFactory
from dispatch.tests.helpers import run_documented_sql, simulate_database_outage
from fleet.models import Driver, Zone
from jobs.models import Job, JobStatus
from jobs.tests.factories import JobFactory
from realtime.tests.sockets import receive_close_code, receive_message, run_asgi_server
from tests.processes import run_python_process


def create_closed_message(offer_id, reason):
    return {"type": "offer_closed", "offerId": str(offer_id), "reason": reason}


def create_job_message(job_id, status):
    return {"type": "job_changed", "jobId": str(job_id), "status": status}


def test_acceptance_check_3_worker_offers_a_plain_sql_job_and_expires_it(connect_driver, driver):
    websocket = connect_driver(driver)

    with run_python_process("manage.py", "run_dispatch", OFFER_LIFETIME_SECONDS="3"):
        run_documented_sql("INSERT INTO jobs_job")
        offer = receive_message(websocket)["offer"]
        closed_message = receive_message(websocket)

    assert (offer["vehicleModel"], offer["estimatedPayout"], offer["currency"]) == (
        "EV6",
        "9.00",
        "USD",
    )
    assert closed_message == create_closed_message(offer["id"], "expired")
    assert Job.objects.get().status == JobStatus.REQUESTED


def test_acceptance_check_4_loser_on_another_server_sees_the_job_taken(
    connect_driver, driver, driver_client
):
    winning_offer = OfferFactory(driver=driver)
    losing_offer = OfferFactory(job=winning_offer.job)

    with run_asgi_server() as second_origin:
        winner_socket = connect_driver(driver)
        loser_socket = connect_driver(losing_offer.driver, origin=second_origin)
        driver_client.post(f"/offers/{winning_offer.id}/accept")

        assert receive_message(loser_socket) == create_closed_message(losing_offer.id, "taken")
        assert receive_message(winner_socket) == create_closed_message(winning_offer.id, "accepted")
        assert receive_message(winner_socket) == create_job_message(
            winning_offer.job_id, "accepted"
        )


def test_offer_reaches_every_socket_of_its_driver(connect_driver, driver):
    websockets = [connect_driver(driver), connect_driver(driver)]

    offer = OfferFactory(driver=driver)

    assert [receive_message(item)["offer"]["id"] for item in websockets] == [str(offer.id)] * 2


def test_cancellation_with_plain_sql_closes_the_offer(connect_driver, driver):
    offer = OfferFactory(driver=driver, job__customer_ref="customer-1042")
    websocket = connect_driver(driver)

    run_documented_sql("UPDATE jobs_job")
    run_dispatch_pass()

    assert receive_message(websocket) == create_closed_message(offer.id, "cancelled")


def test_cancellation_with_plain_sql_reaches_the_assigned_driver(connect_driver, driver):
    job = JobFactory(driver=driver, status=JobStatus.EN_ROUTE, customer_ref="customer-1042")
    websocket = connect_driver(driver)

    run_documented_sql("UPDATE jobs_job")

    assert receive_message(websocket) == create_job_message(job.id, "cancelled")


def test_pay_correction_reaches_the_driver(connect_driver, driver):
    job = JobFactory(driver=driver, status=JobStatus.COMPLETED)
    websocket = connect_driver(driver)

    Job.objects.update(earnings=Decimal("3.38"))

    assert receive_message(websocket) == create_job_message(job.id, "completed")


def test_energy_correction_below_one_cent_reaches_the_driver(connect_driver, driver):
    job = JobFactory(driver=driver, status=JobStatus.COMPLETED, energy_kwh=Decimal("12.309"))
    websocket = connect_driver(driver)

    Job.objects.update(energy_kwh=Decimal("12.320"))

    assert receive_message(websocket) == create_job_message(job.id, "completed")


def test_change_to_the_zone_reaches_its_drivers(connect_driver, driver):
    websocket = connect_driver(driver)

    Zone.objects.update(name="Riverside")

    assert receive_message(websocket) == {"type": "driver_changed"}


def test_socket_gets_resync_after_a_database_outage_and_keeps_working(connect_driver, driver):
    websocket = connect_driver(driver)

    with simulate_database_outage():
        Driver.objects.update(van_plate="KV 2001")
    assert receive_message(websocket) == {"type": "resync"}

    offer = OfferFactory(driver=driver)
    assert receive_message(websocket)["offer"]["id"] == str(offer.id)


def test_sign_out_during_a_database_outage_closes_the_socket_afterwards(connect_driver, driver):
    websocket = connect_driver(driver)

    with simulate_database_outage():
        SignIn.objects.update(revoked_at=timezone.now())

    assert receive_close_code(websocket) == 4401
