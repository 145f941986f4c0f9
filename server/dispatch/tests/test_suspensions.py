import pytest

from dispatch.passes import run_sweep
from dispatch.tests.helpers import get_offered_drivers, run_documented_sql
from fleet.tests.factories import DriverFactory
from jobs.models import Job
from jobs.tests.factories import JobFactory

pytestmark = pytest.mark.usefixtures("advance_time")


def create_job_and_suspend_driver(status):
    job = JobFactory(driver=DriverFactory(van_plate="KV 1042"), status=status)
    run_documented_sql("UPDATE fleet_driver")
    return job


def test_job_of_a_driver_suspended_with_plain_sql_goes_to_another_driver(time_machine):
    job = create_job_and_suspend_driver("en_route")
    time_machine.shift(120)
    other_driver = DriverFactory()

    run_sweep()

    assert get_offered_drivers(job.follow_up_jobs.get()) == {other_driver}


def test_suspended_driver_has_time_to_upload_a_session_start(time_machine):
    create_job_and_suspend_driver("on_site")
    time_machine.shift(119)

    run_sweep()

    assert Job.objects.get().status == "on_site"


def test_suspended_driver_keeps_a_running_charge(time_machine):
    create_job_and_suspend_driver("charging")
    time_machine.shift(3600)

    run_sweep()

    assert Job.objects.get().status == "charging"


def test_active_driver_keeps_the_job_without_a_recent_location(driver, time_machine):
    JobFactory(driver=driver, status="en_route")
    time_machine.shift(3600)

    run_sweep()

    assert Job.objects.get().status == "en_route"
