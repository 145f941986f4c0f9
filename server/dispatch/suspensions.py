"""Jobs whose driver was suspended with plain SQL. A suspension in the admin releases its own."""

from django.db import transaction
from django.utils import timezone

from dispatch.eligibility import MAX_LOCATION_AGE
from fleet.models import DriverStatus
from jobs.models import CancelReason, Job, JobStatus
from jobs.services import move_job
from jobs.statuses import DRIVING_STATUSES


@transaction.atomic
def release_jobs_of_suspended_drivers() -> None:
    """Send each such job that is not charging yet to other drivers.

    A suspended driver cannot report a location, so the wait for a stale one is a grace period in
    which the phone can upload the start of a running charge.
    """
    jobs = Job.objects.filter(
        status__in=(*DRIVING_STATUSES, JobStatus.ON_SITE), driver__status=DriverStatus.SUSPENDED
    ).exclude(driver__last_seen_at__gt=timezone.now() - MAX_LOCATION_AGE)
    for job in jobs.select_for_update(skip_locked=True, no_key=True, of=["self"]):
        move_job(job, JobStatus.CANCELLED, cancel_reason=CancelReason.DRIVER_UNAVAILABLE)
