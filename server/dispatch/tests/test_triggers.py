from datetime import timedelta

import psycopg
import pytest
from django.utils import timezone

from dispatch.notify import DISPATCH_CHANNEL, REALTIME_CHANNEL, get_listener_parameters
from dispatch.tests.factories import OfferFactory
from fleet.models import Driver
from jobs.models import Job, JobStatus
from jobs.tests.factories import JobFactory

pytestmark = pytest.mark.django_db(transaction=True)

LOCATION_REPORT = {"lat": 38.91, "lng": -77.02, "accuracyM": 5, "ageMs": 0, "unitSoc": 80}


def capture_notified_channels(change_database):
    with psycopg.connect(**get_listener_parameters("kilovan-test")) as listener:
        listener.execute(f"LISTEN {DISPATCH_CHANNEL}; LISTEN {REALTIME_CHANNEL}; LISTEN sentinel")
        change_database()
        # Notifications arrive in commit order, so the sentinel is the last one.
        listener.execute("NOTIFY sentinel")
        channels = set()
        while "sentinel" not in channels:
            channels.update(item.channel for item in listener.notifies(stop_after=1))
        return channels - {"sentinel"}


def test_routine_location_report_notifies_no_channel(driver_client):
    channels = capture_notified_channels(
        lambda: driver_client.put("/driver/location", LOCATION_REPORT)
    )

    assert Driver.objects.get().last_lat == 38.91
    assert channels == set()


def test_location_report_that_replaces_a_stale_fix_notifies_the_worker(driver_client):
    Driver.objects.update(last_seen_at=timezone.now() - timedelta(seconds=121))

    channels = capture_notified_channels(
        lambda: driver_client.put("/driver/location", LOCATION_REPORT)
    )

    assert channels == {DISPATCH_CHANNEL}


def test_new_job_notifies_the_worker():
    assert capture_notified_channels(JobFactory) == {DISPATCH_CHANNEL}


def test_shift_change_notifies_the_worker(driver):
    assert DISPATCH_CHANNEL in capture_notified_channels(
        lambda: Driver.objects.update(on_shift=False)
    )


def test_end_of_a_job_notifies_the_worker():
    JobFactory(status=JobStatus.CHARGED)

    assert DISPATCH_CHANNEL in capture_notified_channels(
        lambda: Job.objects.update(status=JobStatus.COMPLETED)
    )


def test_decline_of_one_of_several_offers_notifies_the_worker(driver, driver_client):
    offer = OfferFactory(driver=driver, job=OfferFactory().job)

    assert DISPATCH_CHANNEL in capture_notified_channels(
        lambda: driver_client.post(f"/offers/{offer.id}/decline")
    )
