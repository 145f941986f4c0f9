"""Session starts and telemetry. Every write locks the job's row first."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from django.db import IntegrityError, transaction

from charging import flags
from charging.models import ChargeSession, TelemetrySummary
from charging.pay import adjust_job_energy, get_session_energy_kwh, is_job_corrected
from common.errors import BadRequestError, ConflictError, NotFoundError
from fleet.models import Driver, Unit
from jobs.audit import flag_job, flag_job_once
from jobs.models import FINAL_STATUSES, AuditAction, Job, JobStatus
from jobs.services import clamp_job_timestamp, lock_job, move_job

MAX_SUMMARIES_PER_SESSION = 2880


@dataclass(frozen=True)
class SessionStart:
    id: uuid.UUID
    job_id: uuid.UUID
    unit_id: str
    started_at: datetime
    meter_start_wh: int
    start_soc: int | None = None
    age_ms: int | None = None


@dataclass(frozen=True)
class TelemetryReport:
    t: datetime
    kw: Decimal
    kwh: Decimal
    soc: int | None = None


def start_session(driver: Driver, start: SessionStart) -> Job:
    """Store a session start once and move its job to `charging`, unless the job has ended."""
    with transaction.atomic():
        job = lock_job(start.job_id, driver=driver)
        session = ChargeSession.objects.filter(job=job).first() or _create_session(job, start)
        if (session.id, session.meter_start_wh) != (start.id, start.meter_start_wh):
            reason = flags.CONFLICTING_START.format(id=start.id, meter_wh=start.meter_start_wh)
            flag_job_once(job, reason)
    # Raised after the commit, so that the flag is stored.
    if session.id != start.id:
        raise ConflictError("session_exists", f"Job {job.id} already has session {session.id}.")
    return job


def lock_session(driver: Driver, session_id: uuid.UUID) -> ChargeSession:
    """Lock the job of one of the driver's sessions, and return the session as of that lock."""
    sessions = ChargeSession.objects.filter(id=session_id)
    job_id = sessions.filter(job__driver=driver).values_list("job_id", flat=True).first()
    if job_id is None:
        raise NotFoundError("not_found", f"Session {session_id} does not exist.")
    job = lock_job(job_id, driver=driver)
    session = sessions.select_related("unit").get()
    session.job = job
    return session


@transaction.atomic
def store_telemetry(
    driver: Driver, session_id: uuid.UUID, reports: Sequence[TelemetryReport]
) -> None:
    """Store each summary once per timestamp."""
    session = lock_session(driver, session_id)
    summaries = [
        TelemetrySummary(
            session=session,
            t=report.t + session.clock_offset,
            kw=report.kw,
            kwh=report.kwh,
            soc=report.soc,
        )
        for report in reports
    ]
    TelemetrySummary.objects.bulk_create(summaries, ignore_conflicts=True)
    if session.telemetry.count() > MAX_SUMMARIES_PER_SESSION:
        message = f"A session holds at most {MAX_SUMMARIES_PER_SESSION} summaries."
        raise BadRequestError("invalid_request", message, {"summaries": [message]})
    if session.ended_at is not None:
        _apply_late_telemetry(session)


def _create_session(job: Job, start: SessionStart) -> ChargeSession:
    if not Unit.objects.filter(pk=start.unit_id).exists():
        raise BadRequestError("unit_not_registered", f"Unit {start.unit_id} is not registered.")
    started_at = clamp_job_timestamp(job, start.started_at, start.age_ms)
    try:
        session = ChargeSession.objects.create(
            id=start.id,
            job=job,
            unit_id=start.unit_id,
            started_at=started_at,
            clock_offset=started_at - start.started_at,
            meter_start_wh=start.meter_start_wh,
            start_soc=start.start_soc,
        )
    except IntegrityError as error:
        raise ConflictError("id_conflict", f"Session {start.id} belongs to another job.") from error

    if job.unit_id not in (None, start.unit_id):
        flag_job(job, flags.UNEXPECTED_UNIT)
    if job.status in FINAL_STATUSES:
        flag_job(job, flags.CHARGED_AFTER_END)
    else:
        move_job(job, JobStatus.CHARGING, at=start.started_at, age_ms=start.age_ms)
    return session


def _apply_late_telemetry(session: ChargeSession) -> None:
    """Update an ended session whose energy comes from telemetry instead of the meter."""
    energy_kwh = get_session_energy_kwh(session)
    if energy_kwh == session.energy_kwh:
        return
    session.energy_kwh = energy_kwh
    session.save(update_fields=["energy_kwh"])
    job = session.job
    if is_job_corrected(job):
        return
    adjust_job_energy(job, energy_kwh, AuditAction.METER_UPDATED, "More charging data arrived.")
    if not job.is_flagged:
        flag_job(job, flags.LATE_TELEMETRY)
