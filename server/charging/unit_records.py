"""Meter records that a unit still holds after their job has ended.

The job's own phone may never reach the unit again, so any phone paired with the unit uploads them.
The unit's signature is the authorization.
"""

import uuid
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from charging.meter_signatures import verify_meter_signature
from charging.models import ChargeSession
from charging.session_ends import SessionEnd, end_session
from charging.sessions import SessionStart, start_session
from common.errors import BadRequestError, NotFoundError
from jobs.models import FINAL_STATUSES, Job

JOB_COUNT = 20


@dataclass(frozen=True)
class UnitRecord:
    job_id: uuid.UUID
    session_id: uuid.UUID
    age_ms: int
    elapsed_ms: int
    meter_start_wh: int
    meter_stop_wh: int
    end_reason: str
    peak_kw: Decimal
    meter_signature: str
    start_soc: int | None = None
    end_soc: int | None = None


def list_unit_job_ids(unit_id: str | None) -> list[uuid.UUID]:
    """Return the unit's latest finished jobs with an unsigned session, then its latest of all."""
    if unit_id is None:
        return []
    jobs = Job.objects.filter(unit=unit_id, status__in=FINAL_STATUSES).order_by("-ended_at")
    unsigned_ids = jobs.filter(session__is_signed=False).values_list("id", flat=True)[:JOB_COUNT]
    latest_ids = jobs.values_list("id", flat=True)[:JOB_COUNT]
    return list(dict.fromkeys([*unsigned_ids, *latest_ids]))


def store_unit_record(unit_id: str | None, record: UnitRecord) -> None:
    """Store `record` as the session start and end of its job's driver. Both are idempotent."""
    job = Job.objects.filter(id=record.job_id, unit=unit_id, status__in=FINAL_STATUSES).first()
    if unit_id is None or job is None or job.driver is None:
        raise NotFoundError("not_found", f"Job {record.job_id} is not a finished job of this unit.")
    _check_signature(unit_id, record)

    start = SessionStart(
        id=record.session_id,
        job_id=job.id,
        unit_id=unit_id,
        started_at=timezone.now() - timedelta(milliseconds=record.age_ms),
        meter_start_wh=record.meter_start_wh,
        start_soc=record.start_soc,
    )
    start_session(job.driver, start)
    session = ChargeSession.objects.get(id=record.session_id)
    # end_session expects the clock of the phone that reported the start.
    device_started_at = session.started_at - session.clock_offset
    end = SessionEnd(
        ended_at=device_started_at + timedelta(milliseconds=record.elapsed_ms),
        end_reason=record.end_reason,
        meter_stop_wh=record.meter_stop_wh,
        peak_kw=record.peak_kw,
        end_soc=record.end_soc,
        meter_signature=record.meter_signature,
    )
    end_session(job.driver, session.id, end)


def _check_signature(unit_id: str, record: UnitRecord) -> None:
    session = ChargeSession(
        id=record.session_id,
        job_id=record.job_id,
        unit_id=unit_id,
        meter_start_wh=record.meter_start_wh,
    )
    if not verify_meter_signature(
        session, record.meter_stop_wh, record.end_reason, record.meter_signature
    ):
        message = f"Unit {unit_id} did not sign this record."
        raise BadRequestError("invalid_request", message, {"meterSignature": [message]})
