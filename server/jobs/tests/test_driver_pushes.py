import pytest

from fleet.tests.factories import DriverFactory
from jobs.models import Job
from jobs.services import cancel_job, write_missing_events
from jobs.tests.factories import JobFactory
from notifications.models import PushMessage


@pytest.fixture
def job(db):
    return JobFactory(driver=DriverFactory(push_token="device-token"))


def get_driver_pushes():
    return list(PushMessage.objects.filter(recipient_type="driver"))


def test_customer_cancellation_is_pushed_to_the_driver(job):
    cancel_job(job.id, "customer_cancelled")

    [push] = get_driver_pushes()
    assert (push.recipient, push.title) == ("device-token", "Job cancelled")
    assert push.body == "The customer cancelled the charge for the Kia EV6."
    assert push.data == {"type": "job_changed", "jobId": str(job.id)}


def test_cancellation_with_plain_sql_is_pushed_to_the_driver(job):
    Job.objects.update(status="cancelled")

    write_missing_events()

    [push] = get_driver_pushes()
    assert push.body == "Dispatch cancelled the charge for the Kia EV6."


def test_own_cancellation_is_not_pushed_to_the_driver(job):
    cancel_job(job.id, "access_denied")

    assert get_driver_pushes() == []


def test_driver_without_a_token_gets_no_push(driver):
    cancel_job(JobFactory(driver=driver).id, "customer_cancelled")

    assert get_driver_pushes() == []
