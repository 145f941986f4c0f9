from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from dispatch.passes import run_dispatch_pass
from dispatch.services import accept_offer
from dispatch.tests.factories import OfferFactory
from dispatch.tests.helpers import create_driver_at, get_offered_drivers
from fleet.tests.factories import DriverFactory, ZoneFactory, create_square_polygon
from jobs.dispatcher_actions import redispatch_job
from jobs.models import ACTIVE_STATUSES, FINAL_STATUSES, CancelReason, Job, JobStatus
from jobs.services import cancel_job
from jobs.tests.factories import JobFactory

pytestmark = pytest.mark.usefixtures("advance_time")


def dispatch_new_job():
    job = JobFactory()
    run_dispatch_pass()
    return get_offered_drivers(job)


@pytest.mark.parametrize("fields", [{}, {"unit__last_soc": 11}, {"unit__last_soc": None}], ids=str)
def test_available_driver_gets_the_offer(fields):
    driver = DriverFactory(**fields)

    assert dispatch_new_job() == {driver}


@pytest.mark.parametrize(
    "fields",
    [
        {"on_shift": False},
        {"status": "suspended"},
        {"unit": None},
        {"unit__last_soc": 9},
        {"unit__last_soc": 10},
        {"last_lat": 39.5},
        {"last_lat": None, "last_lng": None},
        {"last_seen_at": None},
        {"zone__name": "Overlapping zone"},
    ],
    ids=str,
)
def test_unavailable_driver_is_passed_over(fields):
    DriverFactory(**fields)
    distant_driver = create_driver_at(9000, unit__last_soc=11)

    assert dispatch_new_job() == {distant_driver}


def test_location_fix_must_be_under_120_seconds_old():
    create_driver_at(100, last_seen_at=timezone.now() - timedelta(seconds=120))
    fresh_driver = create_driver_at(900, last_seen_at=timezone.now() - timedelta(seconds=119))

    assert dispatch_new_job() == {fresh_driver}


def test_zone_includes_its_boundary_and_excludes_its_holes():
    polygon = create_square_polygon()
    polygon["coordinates"] += create_square_polygon(half_side_degrees=0.001)["coordinates"]
    zone = ZoneFactory(polygon=polygon)
    corner_lng, corner_lat = polygon["coordinates"][0][0]
    DriverFactory(zone=zone)
    boundary_driver = DriverFactory(zone=zone, last_lat=corner_lat, last_lng=corner_lng)

    assert dispatch_new_job() == {boundary_driver}


@pytest.mark.parametrize("status", ACTIVE_STATUSES)
def test_driver_with_a_job_in_progress_gets_no_offer(driver, status):
    JobFactory(driver=driver, status=status)

    assert dispatch_new_job() == set()


@pytest.mark.parametrize("status", FINAL_STATUSES)
def test_driver_with_a_finished_job_gets_the_offer(driver, status):
    JobFactory(driver=driver, status=status)

    assert dispatch_new_job() == {driver}


def test_driver_with_a_pending_offer_is_passed_over(driver):
    OfferFactory(driver=driver, exclusive_until=timezone.now() + timedelta(seconds=10))
    distant_driver = create_driver_at(9000)

    assert dispatch_new_job() == {distant_driver}


def test_follow_up_jobs_go_to_drivers_who_have_not_given_the_request_up():
    drivers = [create_driver_at(distance_m) for distance_m in (100, 200, 300)]
    JobFactory()

    reasons = (CancelReason.UNIT_FAULT, CancelReason.DRIVER_UNAVAILABLE)
    for driver, reason in zip(drivers[:2], reasons, strict=True):
        run_dispatch_pass()
        cancel_job(accept_offer(driver, driver.offers.get().id).id, reason)
    run_dispatch_pass()

    assert get_offered_drivers(Job.objects.get(status=JobStatus.OFFERED)) == {drivers[2]}


def test_redispatched_job_skips_its_previous_driver_for_five_minutes(driver, advance_time):
    follow_up_job = redispatch_job(JobFactory(driver=driver).id, actor=UserFactory())

    advance_time(299)
    run_dispatch_pass()
    assert get_offered_drivers(follow_up_job) == set()

    advance_time(1)
    run_dispatch_pass()
    assert get_offered_drivers(follow_up_job) == {driver}
