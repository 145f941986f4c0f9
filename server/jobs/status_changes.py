"""Status writes from a driver's outbox."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from django.db import IntegrityError, transaction

from common.errors import ConflictError
from fleet.models import Driver
from jobs.models import Job, StatusEvent
from jobs.services import InvalidTransitionError, lock_job, move_job
from jobs.statuses import DRIVER_SETTABLE_STATUSES


@dataclass(frozen=True)
class StatusChange:
    event_id: uuid.UUID
    status: str
    at: datetime
    age_ms: int | None = None
    lat: float | None = None
    lng: float | None = None
    cancel_reason: str | None = None


def apply_status_change(driver: Driver, job_id: uuid.UUID, change: StatusChange) -> Job:
    """Apply `change` once per `event_id` and return the job in its current state."""
    try:
        return _move_driver_job(driver, job_id, change)
    except IntegrityError:
        if not StatusEvent.objects.filter(id=change.event_id).exists():
            raise
        raise ConflictError(
            "id_conflict", f"eventId {change.event_id} belongs to a different status change."
        ) from None


@transaction.atomic
def _move_driver_job(driver: Driver, job_id: uuid.UUID, change: StatusChange) -> Job:
    job = lock_job(job_id, driver=driver)
    if job.status == change.status:
        return job
    if job.events.filter(id=change.event_id, status=change.status).exists():
        return job
    if change.status not in DRIVER_SETTABLE_STATUSES:
        raise InvalidTransitionError(job.status, change.status)
    return move_job(
        job,
        change.status,
        at=change.at,
        age_ms=change.age_ms,
        event_id=change.event_id,
        lat=change.lat,
        lng=change.lng,
        cancel_reason=change.cancel_reason,
    )
