"""The push that tells a driver of a cancellation when the phone's socket is closed."""

from datetime import timedelta

from django.utils import timezone

from jobs.models import CancelReason, Job
from notifications.models import RecipientType
from notifications.services import queue_push

CANCELLATION_PUSH_LIFETIME = timedelta(minutes=30)

CANCELLERS_BY_REASON: dict[str | None, str] = {
    CancelReason.CUSTOMER_CANCELLED: "The customer",
    CancelReason.DISPATCHER_CANCELLED: "Dispatch",
}


def queue_driver_push(job: Job) -> None:
    """Queue a push if someone else cancelled `job` and its driver has a push token."""
    canceller = CANCELLERS_BY_REASON.get(job.cancel_reason)
    if canceller is None or job.driver is None or not job.driver.push_token:
        return
    queue_push(
        stream=f"job:{job.id}",
        recipient_type=RecipientType.DRIVER,
        recipient=job.driver.push_token,
        event_type="job_changed",
        title="Job cancelled",
        body=f"{canceller} cancelled the charge for the {job.vehicle_make} {job.vehicle_model}.",
        data={"type": "job_changed", "jobId": str(job.id)},
        expires_at=timezone.now() + CANCELLATION_PUSH_LIFETIME,
    )
