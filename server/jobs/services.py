"""The job state machine. Every status change outside the offer rounds goes through move_job."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from common.errors import ConflictError, NotFoundError
from fleet.models import Driver
from jobs.customer_pushes import queue_customer_push
from jobs.driver_pushes import queue_driver_push
from jobs.models import HAS_MISSING_EVENT, REQUEST_FIELDS, Job, StatusEvent
from jobs.statuses import (
    FINAL_STATUSES,
    FOLLOW_UP_CANCEL_REASONS,
    SOURCE_STATUSES_BY_TARGET,
    WAITING_STATUSES,
    JobStatus,
)
from jobs.timestamps import clamp_timestamp

MAX_AUTOMATIC_FOLLOW_UPS = 2
MISSING_EVENT_BATCH_SIZE = 200


class InvalidTransitionError(ConflictError):
    def __init__(self, source: str, target: str) -> None:
        super().__init__("invalid_transition", f"The job cannot move from {source} to {target}.")


def lock_job(job_id: uuid.UUID, *, driver: Driver | None = None) -> Job:
    """Lock and return a job in the caller's transaction. With `driver`, only that driver's job."""
    jobs = Job.objects.select_for_update(no_key=True)
    if driver is not None:
        jobs = driver.jobs.select_for_update(no_key=True)
    try:
        return jobs.get(id=job_id)
    except Job.DoesNotExist:
        raise NotFoundError("not_found", f"Job {job_id} does not exist.") from None


def get_request_jobs(request_id: uuid.UUID) -> QuerySet[Job]:
    """Return the first job of a customer's request and its follow-up jobs, oldest first."""
    return Job.objects.filter(Q(id=request_id) | Q(root_job=request_id)).order_by("attempt_number")


def check_transition(job: Job, status: str) -> None:
    if job.status not in SOURCE_STATUSES_BY_TARGET[status]:
        raise InvalidTransitionError(job.status, status)


def move_job(
    job: Job,
    status: str,
    *,
    at: datetime | None = None,
    age_ms: int | None = None,
    event_id: uuid.UUID | None = None,
    lat: float | None = None,
    lng: float | None = None,
    cancel_reason: str | None = None,
    force_follow_up: bool = False,
    is_vehicle_full: bool = False,
) -> Job:
    """Move a locked job to `status`, save all its fields, and write its event and push.

    `at` is the sender's timestamp: the event keeps it, and the job gets a clamped copy.
    A cancellation creates a follow-up job if `cancel_reason` calls for one or `force_follow_up`
    is set.
    """
    check_transition(job, status)
    at = at or timezone.now()
    occurred_at = clamp_job_timestamp(job, at, age_ms)

    with transaction.atomic(savepoint=False):
        write_missing_job_events(job)
        job.status = status
        job.cancel_reason = cancel_reason
        _set_timestamps(job, occurred_at)
        if status not in WAITING_STATUSES:
            event = StatusEvent(
                id=event_id or uuid.uuid4(), job=job, status=status, at=at, lat=lat, lng=lng
            )
            age = timezone.now() - occurred_at if age_ms is None else timedelta(milliseconds=age_ms)
            _publish_event(
                job,
                event,
                age=age,
                force_follow_up=force_follow_up,
                is_vehicle_full=is_vehicle_full,
            )
        job.save()
    return job


@transaction.atomic
def cancel_job(job_id: uuid.UUID, reason: str) -> Job:
    """Cancel a job that is not charging yet. A job that is already cancelled is left unchanged."""
    job = lock_job(job_id)
    if job.status == JobStatus.CANCELLED:
        return job
    return move_job(job, JobStatus.CANCELLED, cancel_reason=reason)


@transaction.atomic
def insert_job(job: Job) -> Job:
    """Insert an unsaved, waiting job with its `requested` event."""
    job.last_event_status = JobStatus.REQUESTED
    job.save(force_insert=True)
    queue_customer_push(job, job.events.create(status=JobStatus.REQUESTED))
    return job


def create_follow_up_job(job: Job) -> Job:
    """Create the next job of a request, for the energy that `job` did not deliver."""
    follow_up_job = Job(
        **{name: getattr(job, name) for name in REQUEST_FIELDS},
        root_job_id=job.request_id,
        attempt_number=job.attempt_number + 1,
        api_key_id=job.api_key_id,
        zone_id=job.zone_id,
        currency=job.currency,
        requested_at=job.requested_at,
    )
    if job.target_kwh is not None:
        follow_up_job.target_kwh = job.target_kwh - job.energy_kwh
    return insert_job(follow_up_job)


def has_follow_up_job(job: Job) -> bool:
    return Job.objects.filter(
        root_job=job.request_id, attempt_number__gt=job.attempt_number
    ).exists()


@transaction.atomic
def write_missing_events() -> int:
    """Write the events, pushes and follow-ups of jobs written in plain SQL; return the count."""
    jobs = Job.objects.filter(HAS_MISSING_EVENT).select_for_update(no_key=True, skip_locked=True)
    batch = list(jobs.order_by("requested_at")[:MISSING_EVENT_BATCH_SIZE])
    _write_missing_request_events(batch)
    for job in batch:
        write_missing_job_events(job)
    return len(batch)


def write_missing_job_events(job: Job) -> None:
    """Bring the events of a locked job up to date with its status."""
    _write_missing_request_events([job])
    if job.status not in (*WAITING_STATUSES, job.last_event_status):
        at = job.ended_at or timezone.now()
        _publish_event(job, StatusEvent(job=job, status=job.status, at=at))
        job.save(update_fields=["last_event_status"])


def clamp_job_timestamp(job: Job, at: datetime, age_ms: int | None) -> datetime:
    """Clamp `at` between the job's latest timestamp and now."""
    earliest = job.arrived_at or job.accepted_at or min(at, timezone.now())
    return clamp_timestamp(at, earliest=earliest, age_ms=age_ms)


def _write_missing_request_events(jobs: Sequence[Job]) -> None:
    """Write the `requested` event of each locked job that has no event, in two queries."""
    new_jobs = [job for job in jobs if not job.last_event_status]
    if not new_jobs:
        return
    StatusEvent.objects.bulk_create(
        StatusEvent(job=job, status=JobStatus.REQUESTED, at=job.requested_at) for job in new_jobs
    )
    new_job_ids = [job.id for job in new_jobs]
    Job.objects.filter(id__in=new_job_ids).update(last_event_status=JobStatus.REQUESTED)
    for job in new_jobs:
        job.last_event_status = JobStatus.REQUESTED


def _set_timestamps(job: Job, occurred_at: datetime) -> None:
    if job.status == JobStatus.ACCEPTED:
        job.accepted_at = occurred_at
    if job.status in (JobStatus.ON_SITE, JobStatus.CHARGING):
        job.arrived_at = job.arrived_at or occurred_at
    if job.status == JobStatus.COMPLETED:
        job.completed_at = occurred_at
    if job.status in FINAL_STATUSES:
        job.ended_at = occurred_at


def _publish_event(
    job: Job,
    event: StatusEvent,
    *,
    age: timedelta = timedelta(0),
    force_follow_up: bool = False,
    is_vehicle_full: bool = False,
) -> None:
    event.save(force_insert=True)
    job.last_event_status = event.status
    queue_driver_push(job)
    if job.status != JobStatus.CANCELLED:
        queue_customer_push(job, event, age=age, is_vehicle_full=is_vehicle_full)
    elif has_follow_up_job(job):
        # Cancelled with plain SQL, and re-dispatched before the sweep.
        return
    elif force_follow_up or _needs_automatic_follow_up(job):
        create_follow_up_job(job)
    else:
        queue_customer_push(job, event)


def _needs_automatic_follow_up(job: Job) -> bool:
    if job.cancel_reason not in FOLLOW_UP_CANCEL_REASONS or job.energy_kwh:
        return False
    earlier_jobs = get_request_jobs(job.request_id).exclude(id=job.id)
    follow_up_count = earlier_jobs.filter(cancel_reason__in=FOLLOW_UP_CANCEL_REASONS).count()
    return follow_up_count < MAX_AUTOMATIC_FOLLOW_UPS
