"""A customer's request: its first job and the follow-up jobs, seen as one."""

import uuid
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

from django.db import IntegrityError, transaction

from accounts.models import ApiKey
from common.errors import BadRequestError, ConflictError, NotFoundError
from fleet.zones import find_zone
from jobs.eta import get_job_eta_seconds
from jobs.models import REQUEST_FIELDS, CancelReason, Job, JobStatus, StatusEvent
from jobs.services import (
    cancel_job,
    get_request_jobs,
    has_follow_up_job,
    insert_job,
    lock_job,
    write_missing_job_events,
)


@dataclass(frozen=True)
class CustomerRequest:
    jobs: list[Job]

    @property
    def first_job(self) -> Job:
        return self.jobs[0]

    @property
    def current_job(self) -> Job:
        return self.jobs[-1]

    @property
    def events(self) -> list[StatusEvent]:
        """The events of all jobs, without the cancellations that led to a follow-up job."""
        return [
            event
            for job in self.jobs
            for event in job.events.all()
            if job is self.current_job or event.status != JobStatus.CANCELLED
        ]

    @property
    def energy_kwh(self) -> Decimal:
        return sum((job.energy_kwh for job in self.jobs), Decimal(0))

    @property
    def eta_seconds(self) -> int | None:
        return get_job_eta_seconds(self.current_job)


def prepare_job(job: Job) -> None:
    """Validate an unsaved job's target and location, and set its zone and currency."""
    if job.target_kwh is None and job.target_soc is None:
        raise _create_field_error("Give a target in kWh or in %.", "targetKwh", "targetSoc")
    if job.target_soc is not None and job.target_soc <= (job.vehicle_soc or 0):
        raise _create_field_error("The target must be above the battery's level.", "targetSoc")
    zone = find_zone(job.location)
    if zone is None:
        raise _create_field_error("The location is outside every service zone.", "lat", "lng")
    job.zone = zone
    job.currency = zone.currency


def create_request(api_key: ApiKey, request_id: uuid.UUID, fields: Mapping[str, object]) -> bool:
    """Create a request from the REQUEST_FIELDS in `fields`. Return False for a repeated call."""
    job = Job(id=request_id, api_key=api_key, **fields)
    if _is_duplicate(job):
        return False
    prepare_job(job)
    try:
        insert_job(job)
    except IntegrityError:
        if _is_duplicate(job):
            return False
        raise
    return True


def get_request(api_key: ApiKey, request_id: uuid.UUID) -> CustomerRequest:
    jobs = list(get_request_jobs(request_id).select_related("driver").prefetch_related("events"))
    if not jobs or jobs[0].api_key_id != api_key.id or jobs[0].root_job_id is not None:
        raise NotFoundError("not_found", f"Request {request_id} does not exist.")
    return CustomerRequest(jobs)


@transaction.atomic
def cancel_request(api_key: ApiKey, request_id: uuid.UUID) -> None:
    cancel_job(_lock_current_job(api_key, request_id).id, CancelReason.CUSTOMER_CANCELLED)


def _lock_current_job(api_key: ApiKey, request_id: uuid.UUID) -> Job:
    while True:
        job = lock_job(get_request(api_key, request_id).current_job.id)
        write_missing_job_events(job)
        # A cancellation may have created a follow-up job while this call waited for the lock.
        if not has_follow_up_job(job):
            return job


def _is_duplicate(job: Job) -> bool:
    """Return whether `job` is already stored. Raise if its id is stored with different content."""
    stored_job = Job.objects.filter(id=job.id).first()
    if stored_job is None:
        return False
    compared_fields = (*REQUEST_FIELDS, "api_key_id", "root_job_id")
    if any(getattr(stored_job, name) != getattr(job, name) for name in compared_fields):
        detail = f"id {job.id} is already used by a request with a different body or API key."
        raise ConflictError("id_conflict", detail)
    return True


def _create_field_error(message: str, *field_names: str) -> BadRequestError:
    return BadRequestError("invalid_request", message, {name: [message] for name in field_names})
