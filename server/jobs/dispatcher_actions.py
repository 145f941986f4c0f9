"""A dispatcher's actions on jobs. charging.dispatcher_actions has those that change pay."""

import uuid

from django.db import transaction

from accounts.models import User
from common.errors import ConflictError
from jobs.audit import flag_job, record_audit_entry, require_reason, set_flag_reasons
from jobs.customer_requests import prepare_job
from jobs.models import MIN_TARGET_KWH, AuditAction, Job
from jobs.services import (
    create_follow_up_job,
    get_request_jobs,
    has_follow_up_job,
    insert_job,
    lock_job,
    move_job,
)
from jobs.statuses import CANCELLABLE_STATUSES, WAITING_STATUSES, CancelReason, JobStatus


@transaction.atomic
def create_job(job: Job, *, actor: User) -> Job:
    """Validate and insert an unsaved job that has the REQUEST_FIELDS set."""
    prepare_job(job)
    insert_job(job)
    record_audit_entry(job, AuditAction.CREATED, actor=actor)
    return job


@transaction.atomic
def cancel_job_as_dispatcher(job_id: uuid.UUID, *, actor: User, reason: str = "") -> Job:
    job = lock_job(job_id)
    move_job(job, JobStatus.CANCELLED, cancel_reason=CancelReason.DISPATCHER_CANCELLED)
    record_audit_entry(job, AuditAction.CANCELLED, reason, actor=actor)
    return job


def get_redispatch_error(job: Job) -> str | None:
    """Return why the job cannot be re-dispatched, or None if it can."""
    if job.status in WAITING_STATUSES:
        return "This request is already waiting for a driver."
    if job.status not in (*CANCELLABLE_STATUSES, JobStatus.CANCELLED, JobStatus.FAILED):
        return f"A job that is {job.status} cannot be re-dispatched."
    if job.cancel_reason == CancelReason.CUSTOMER_CANCELLED:
        return "The customer cancelled this request. Create a new one instead."
    if job.target_kwh is not None and job.target_kwh - job.energy_kwh < MIN_TARGET_KWH:
        return "The requested energy has already been delivered."
    if has_follow_up_job(job):
        return "This job already has a follow-up job."
    return None


@transaction.atomic
def redispatch_job(job_id: uuid.UUID, *, actor: User, reason: str = "") -> Job:
    """Offer the job's request to other drivers, and return the follow-up job."""
    job = lock_job(job_id)
    if error := get_redispatch_error(job):
        raise ConflictError("cannot_redispatch", error)
    if job.status in CANCELLABLE_STATUSES:
        move_job(
            job,
            JobStatus.CANCELLED,
            cancel_reason=CancelReason.DISPATCHER_CANCELLED,
            force_follow_up=True,
        )
    else:
        create_follow_up_job(job)
    record_audit_entry(job, AuditAction.REDISPATCHED, reason, actor=actor)
    return get_request_jobs(job.request_id).latest("attempt_number")


def has_ended_with_driver(job: Job) -> bool:
    return job.ended_at is not None and job.driver_id is not None


@transaction.atomic
def flag_job_as_dispatcher(job_id: uuid.UUID, *, actor: User, reason: str) -> Job:
    """Hold a finished job's pay for review, which allows a correction."""
    reason = require_reason(reason)
    job = lock_job(job_id)
    if not has_ended_with_driver(job):
        raise ConflictError("cannot_flag", "Only a driver's finished job can be flagged.")
    flag_job(job, " ".join(reason.split()), actor)
    return job


@transaction.atomic
def approve_job(job_id: uuid.UUID, *, actor: User, reason: str) -> Job:
    """Release a flagged job's pay, unchanged, to the next statement."""
    reason = require_reason(reason)
    job = lock_job(job_id)
    if not job.is_flagged:
        raise ConflictError("job_not_flagged", "This job is not flagged.")
    if job.status == JobStatus.CHARGING:
        raise ConflictError("job_charging", "This job is still charging, so its pay is not known.")
    set_flag_reasons(job, [])
    record_audit_entry(job, AuditAction.APPROVED, reason, actor=actor)
    return job
