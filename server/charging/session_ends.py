"""Session ends: which meter record is in effect, and what it means for the job."""

import uuid
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal

from django.db import transaction
from django.utils import timezone

from charging import flags
from charging.meter_signatures import verify_meter_signature
from charging.models import FAILURE_END_REASONS, ChargeSession, EndReason
from charging.pay import (
    adjust_job_energy,
    get_metered_energy_kwh,
    get_session_energy_kwh,
    is_job_corrected,
    set_job_energy,
)
from charging.sessions import lock_session
from fleet.models import Driver
from jobs.audit import flag_job, remove_flag_reasons
from jobs.models import FINAL_STATUSES, AuditAction, Job, JobStatus
from jobs.services import move_job
from jobs.timestamps import clamp_timestamp


@dataclass(frozen=True)
class SessionEnd:
    ended_at: datetime
    end_reason: str
    meter_stop_wh: int
    peak_kw: Decimal
    end_soc: int | None = None
    meter_signature: str | None = None
    age_ms: int | None = None


@transaction.atomic
def end_session(driver: Driver, session_id: uuid.UUID, end: SessionEnd) -> Job:
    """Store a meter record and return its job.

    The first record takes effect, and a signed record replaces an unsigned one. Any other record
    is kept without effect, and flags the job if it contradicts the record in effect.
    """
    session = lock_session(driver, session_id)
    end = _limit_age(session, end)
    signature = end.meter_signature or ""
    is_signed = verify_meter_signature(session, end.meter_stop_wh, end.end_reason, signature)
    _, is_new_record = session.meter_records.get_or_create(
        meter_stop_wh=end.meter_stop_wh,
        end_reason=end.end_reason,
        meter_signature=signature,
        defaults={"is_signed": is_signed},
    )

    job = session.job
    is_first_record = session.meter_stop_wh is None
    if is_first_record and job.status in FINAL_STATUSES:
        flag_job(job, flags.CHARGED_AFTER_END)
    if is_first_record or (is_signed and not session.is_signed):
        _update_session(session, end, is_signed=is_signed)
        _update_flags(session)
        _update_job(session, end)
    elif is_new_record and _is_conflicting(session, end, is_signed=is_signed):
        flag_job(job, flags.CONFLICTING_END.format(meter_wh=end.meter_stop_wh))
    return job


def _limit_age(session: ChargeSession, end: SessionEnd) -> SessionEnd:
    """Cap `age_ms`, which is too large if the phone's clock jumped ahead during the charge."""
    ended_at = end.ended_at + session.clock_offset
    if end.age_ms is None or ended_at < session.started_at:
        return end
    max_age_ms = max(0, (timezone.now() - ended_at) // timedelta(milliseconds=1))
    return replace(end, age_ms=min(end.age_ms, max_age_ms))


def _is_conflicting(session: ChargeSession, end: SessionEnd, *, is_signed: bool) -> bool:
    if session.is_signed and not is_signed and end.end_reason in FAILURE_END_REASONS:
        # The phone's last reading is a lower bound of the unit's stop reading.
        return end.meter_stop_wh > (session.meter_stop_wh or 0)
    return end.meter_stop_wh != session.meter_stop_wh


def _update_session(session: ChargeSession, end: SessionEnd, *, is_signed: bool) -> None:
    session.ended_at = clamp_timestamp(
        end.ended_at + session.clock_offset, earliest=session.started_at, age_ms=end.age_ms
    )
    session.end_reason = end.end_reason
    session.meter_stop_wh = end.meter_stop_wh
    session.meter_signature = end.meter_signature or ""
    session.is_signed = is_signed
    session.peak_kw = end.peak_kw
    if end.end_soc is not None:
        session.end_soc = end.end_soc
    session.energy_kwh = get_session_energy_kwh(session)
    session.save()


def _update_flags(session: ChargeSession) -> None:
    reasons = []
    if get_metered_energy_kwh(session) is None:
        reasons.append(flags.IMPLAUSIBLE_READING)
    if not session.is_signed:
        reasons.append(
            flags.INVALID_SIGNATURE if session.meter_signature else flags.MISSING_SIGNATURE
        )
    remove_flag_reasons(session.job, flags.METER_RECORD_FLAGS.difference(reasons))
    for reason in reasons:
        flag_job(session.job, reason)


def _update_job(session: ChargeSession, end: SessionEnd) -> None:
    job = session.job
    if job.status != JobStatus.CHARGING:
        _adjust_job(session)
        return
    set_job_energy(job, session.energy_kwh)
    move_job(
        job,
        JobStatus.FAILED if end.end_reason in FAILURE_END_REASONS else JobStatus.CHARGED,
        at=end.ended_at,
        age_ms=end.age_ms,
        is_vehicle_full=end.end_reason == EndReason.FULL,
    )


def _adjust_job(session: ChargeSession) -> None:
    """Apply a meter record to a job that is past `charging`. Its status does not change."""
    job = session.job
    if session.energy_kwh != job.energy_kwh and is_job_corrected(job):
        if not session.is_signed or get_metered_energy_kwh(session) is None:
            return
        flag_job(job, flags.CORRECTION_REPLACED)
    record_name = "signed meter record" if session.is_signed else "meter reading"
    adjust_job_energy(
        job, session.energy_kwh, AuditAction.METER_UPDATED, f"The unit's {record_name} arrived."
    )
