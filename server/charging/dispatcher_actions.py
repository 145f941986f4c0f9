"""A dispatcher's actions that can change a job's pay."""

import uuid
from decimal import ROUND_HALF_UP, Decimal

from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from accounts.models import User
from charging import flags
from charging.models import ChargeSession, EndReason
from charging.pay import adjust_job_energy, get_session_energy_kwh, set_job_energy
from common.errors import BadRequestError, ConflictError
from jobs.audit import flag_job, record_audit_entry, require_reason, set_flag_reasons
from jobs.dispatcher_actions import has_ended_with_driver
from jobs.models import MAX_BATTERY_KWH, AuditAction, Job
from jobs.services import lock_job, move_job
from jobs.statuses import ACTIVE_STATUSES, CancelReason, JobStatus
from jobs.timestamps import clamp_timestamp


@transaction.atomic
def close_job(job_id: uuid.UUID, *, actor: User, reason: str) -> Job:
    """End an active job whose phone is lost. Records that arrive later are still stored and paid.

    A charged job is completed, a charging job fails with its last telemetry value, and an earlier
    job is cancelled as `driver_unavailable`, which sends the request to other drivers.
    """
    reason = require_reason(reason)
    job = lock_job(job_id)
    if job.status not in ACTIVE_STATUSES:
        raise ConflictError("job_not_active", f"A job that is {job.status} cannot be closed.")

    previous_pay = (job.energy_kwh, job.earnings)
    if job.status == JobStatus.CHARGED:
        move_job(job, JobStatus.COMPLETED)
    elif job.status == JobStatus.CHARGING:
        _close_session(job)
        flag_job(job, flags.MISSING_METER_RECORD)
        move_job(job, JobStatus.FAILED)
    else:
        move_job(job, JobStatus.CANCELLED, cancel_reason=CancelReason.DRIVER_UNAVAILABLE)
    record_audit_entry(job, AuditAction.CLOSED, reason, actor=actor, previous_pay=previous_pay)
    return job


def can_correct_job(job: Job) -> bool:
    return job.is_flagged and has_ended_with_driver(job)


@transaction.atomic
def correct_job(
    job_id: uuid.UUID, *, energy_kwh: Decimal, rate_per_kwh: Decimal, actor: User, reason: str
) -> Job:
    """Set a flagged job's energy and rate, recalculate its earnings and clear its flag.

    The session keeps the unit's readings. The driver sees `reason` in the job's details.
    """
    reason = require_reason(reason)
    job = lock_job(job_id)
    if not can_correct_job(job):
        raise ConflictError("cannot_correct", "Only a flagged, finished job can be corrected.")
    max_energy_kwh = job.unit.capacity_kwh if job.unit else MAX_BATTERY_KWH
    if not 0 <= energy_kwh <= max_energy_kwh:
        message = f"The energy must be between 0 and {max_energy_kwh.normalize():f} kWh."
        raise BadRequestError("invalid_request", message, {"energyKwh": [message]})

    job.rate_per_kwh = rate_per_kwh
    job.save(update_fields=["rate_per_kwh"])
    energy_kwh = energy_kwh.quantize(Decimal("0.001"), ROUND_HALF_UP)
    adjust_job_energy(job, energy_kwh, AuditAction.CORRECTED, reason, actor)
    set_flag_reasons(job, [])
    return job


def _close_session(job: Job) -> None:
    """End the job's session at its last telemetry summary."""
    session = ChargeSession.objects.select_related("unit").filter(job=job).first()
    if session is None:
        return
    telemetry = session.telemetry.aggregate(last_time=Max("t"), peak_kw=Max("kw", default=0))
    session.ended_at = clamp_timestamp(
        telemetry["last_time"] or timezone.now(), earliest=session.started_at
    )
    session.end_reason = EndReason.LINK_LOST
    session.peak_kw = telemetry["peak_kw"]
    session.energy_kwh = get_session_energy_kwh(session)
    session.save()
    set_job_energy(job, session.energy_kwh)
