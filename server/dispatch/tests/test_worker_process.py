"""Real `manage.py run_dispatch` processes."""

from contextlib import ExitStack

import pytest
from django.db import connection
from django.utils import timezone

from dispatch.heartbeat import is_worker_alive
from dispatch.models import Offer
from dispatch.tests.helpers import create_driver_at, get_offered_drivers, simulate_database_outage
from fleet.tests.factories import DriverFactory
from jobs.models import Job, JobStatus
from jobs.tests.factories import JobFactory
from tests.processes import (
    WAIT_TIMEOUT_SECONDS,
    kill_process,
    run_python_process,
    wait_until,
)

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def start_worker():
    with ExitStack() as stack:

        def start_process(exclusive_seconds=600, lifetime_seconds=600):
            worker = run_python_process(
                "manage.py",
                "run_dispatch",
                OFFER_EXCLUSIVE_SECONDS=str(exclusive_seconds),
                OFFER_LIFETIME_SECONDS=str(lifetime_seconds),
            )
            return stack.enter_context(worker)

        yield start_process


def count_connected_workers():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'kilovan-dispatch'"
        )
        return cursor.fetchone()[0]


def test_worker_widens_and_expires_unanswered_offers(start_worker):
    DriverFactory.create_batch(2)
    job = JobFactory()

    start_worker(exclusive_seconds=0.2, lifetime_seconds=1)
    wait_until(lambda: job.offers.filter(response="expired").count() == 2)

    assert Job.objects.get().status == JobStatus.REQUESTED


def test_two_workers_offer_each_job_once(start_worker, capfd):
    start_worker()
    start_worker()
    wait_until(lambda: count_connected_workers() == 2)

    for index in range(40):
        create_driver_at(4000 - 100 * index)
        create_driver_at(3950 - 100 * index)
        JobFactory()
    wait_until(lambda: not Job.objects.filter(status=JobStatus.REQUESTED).exists())

    assert [job.offers.count() for job in Job.objects.all()] == [1] * 40
    assert "ERROR" not in capfd.readouterr().err


def test_restarted_worker_closes_overdue_offers_and_dispatches_missed_jobs(driver, start_worker):
    first_job = JobFactory()
    worker = start_worker()
    wait_until(Offer.objects.exists)
    kill_process(worker)
    Offer.objects.update(expires_at=timezone.now())
    missed_job = JobFactory()

    start_worker()

    assert wait_until(lambda: get_offered_drivers(missed_job)) == {driver}
    assert first_job.offers.get().response == "expired"


def test_worker_dispatches_a_job_that_it_missed_in_a_database_outage(start_worker, capfd):
    start_worker()
    wait_until(is_worker_alive)

    with simulate_database_outage():
        driver, job = DriverFactory(), JobFactory()
        wait_until(lambda: "connection failed" in capfd.readouterr().err)

    assert wait_until(lambda: get_offered_drivers(job)) == {driver}


def test_worker_exits_cleanly_on_sigterm(start_worker):
    worker = start_worker()
    wait_until(is_worker_alive)

    worker.terminate()

    assert worker.wait(WAIT_TIMEOUT_SECONDS) == 0
