import uuid

from django.db import connection
from django.utils import timezone

from jobs.models import JobStatus
from jobs.services import get_request_jobs, move_job
from notifications.models import PushMessage


def create_status_body(status, **overrides):
    return {"eventId": str(uuid.uuid4()), "status": status, "at": timezone.now()} | overrides


def post_status(client, job, status, **overrides):
    return client.post(f"/jobs/{job.id}/status", create_status_body(status, **overrides))


def create_request_body(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "customerRef": "customer-1",
        "vehicleMake": "Kia",
        "vehicleModel": "EV6",
        "vehicleColor": "Blue",
        "plateSuffix": "7K2",
        "lat": 38.905,
        "lng": -77.035,
        "targetKwh": "20",
    } | overrides


def assign_request(request_id, driver):
    """Accept the request's waiting job for `driver`, without an offer."""
    job = get_request_jobs(request_id).get(status=JobStatus.REQUESTED)
    move_job(job, JobStatus.OFFERED)
    job.driver, job.unit, job.rate_per_kwh = driver, driver.unit, driver.rate_per_kwh
    return move_job(job, JobStatus.ACCEPTED)


def get_event_statuses(job):
    return [event.status for event in job.events.all()]


def get_customer_pushes():
    return list(PushMessage.objects.filter(recipient_type="customer").order_by("id"))


def get_push_types():
    return [push.event_type for push in get_customer_pushes()]


def execute_sql(statement, *parameters):
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
