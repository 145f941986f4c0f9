"""Races between threads, each with a database connection of its own."""

from functools import partial

import pytest
from django.db import IntegrityError

from dispatch import planning
from dispatch.models import Offer
from dispatch.passes import run_dispatch_pass
from dispatch.tests.factories import OfferFactory
from dispatch.tests.helpers import create_driver_at
from fleet.models import Driver
from fleet.tests.factories import DriverFactory
from jobs.models import CancelReason, Job, JobStatus
from jobs.services import cancel_job
from jobs.tests.factories import JobFactory
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def run_interleaved_pass(monkeypatch):
    """Run a pass, and `concurrent_function` between the pass's reads and its writes."""

    def run_pass(concurrent_function):
        pending_functions = [concurrent_function]

        def get_travel_seconds(origins, destinations):
            if pending_functions:
                run_concurrently([pending_functions.pop()])
            return [[None] * len(destinations) for _ in origins]

        monkeypatch.setattr(planning, "get_travel_seconds", get_travel_seconds)
        run_dispatch_pass()
        assert not pending_functions

    return run_pass


def test_concurrent_accepts_have_exactly_one_winner_in_each_of_200_rounds(create_driver_client):
    clients = {driver: create_driver_client(driver) for driver in DriverFactory.create_batch(3)}

    for _ in range(200):
        job = JobFactory(status=JobStatus.OFFERED)
        offers = [OfferFactory(job=job, driver=driver) for driver in clients]

        responses = run_concurrently(
            [partial(clients[offer.driver].post, f"/offers/{offer.id}/accept") for offer in offers]
        )

        outcomes = [response.json().get("code", "accepted") for response in responses]
        assert sorted(outcomes) == ["accepted", "job_taken", "job_taken"]
        winning_offer = offers[outcomes.index("accepted")]
        assert job.offers.exclude(response="expired").get() == winning_offer
        assert cancel_job(job.id, CancelReason.DISPATCHER_CANCELLED).driver == winning_offer.driver


def test_accept_that_races_with_a_cancellation_has_a_consistent_result(driver, driver_client):
    for _ in range(20):
        offer = OfferFactory(driver=driver)

        response, *_ = run_concurrently(
            [
                partial(driver_client.post, f"/offers/{offer.id}/accept"),
                partial(cancel_job, offer.job_id, CancelReason.CUSTOMER_CANCELLED),
                run_dispatch_pass,
            ]
        )
        run_dispatch_pass()

        offer = Offer.objects.get(id=offer.id)
        assert (response.status_code, offer.close_reason, offer.job.status, offer.job.driver) in [
            (200, "accepted", "cancelled", driver),
            (409, "cancelled", "cancelled", None),
        ]


def test_second_worker_skips_a_zone_that_is_being_matched(driver, run_interleaved_pass):
    JobFactory()

    def dispatch_with_nearer_driver():
        create_driver_at(0)
        run_dispatch_pass()

    run_interleaved_pass(dispatch_with_nearer_driver)

    assert Offer.objects.get().driver == driver


def test_job_cancelled_during_matching_is_not_offered(driver, run_interleaved_pass):
    job = JobFactory()

    run_interleaved_pass(partial(cancel_job, job.id, CancelReason.CUSTOMER_CANCELLED))

    assert not Offer.objects.exists()
    assert Job.objects.get().status == JobStatus.CANCELLED


def test_driver_who_ends_the_shift_during_matching_gets_no_offer(driver, run_interleaved_pass):
    JobFactory()

    run_interleaved_pass(partial(Driver.objects.update, on_shift=False))

    assert not Offer.objects.exists()
    assert Job.objects.get().status == JobStatus.REQUESTED


def test_database_allows_one_pending_offer_per_driver(driver):
    OfferFactory(driver=driver)

    with pytest.raises(IntegrityError, match="offer_one_pending_per_driver"):
        OfferFactory(driver=driver)


def test_database_allows_one_accepted_offer_per_job():
    job = OfferFactory(response="accepted").job

    with pytest.raises(IntegrityError, match="offer_one_accepted_per_job"):
        OfferFactory(job=job, response="accepted")
