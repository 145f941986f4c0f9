"""Derivation of a job's energy and earnings from its session. Callers hold the job's row lock."""

from decimal import Decimal
from typing import cast

from accounts.models import User
from charging.earnings import calculate_earnings, calculate_energy_kwh
from charging.models import FAILURE_END_REASONS, ChargeSession
from jobs.audit import record_audit_entry
from jobs.models import AuditAction, Job


def get_metered_energy_kwh(session: ChargeSession) -> Decimal | None:
    """Return the meter difference, or None if the stop reading is missing or implausible."""
    if session.meter_stop_wh is None:
        return None
    energy_kwh = calculate_energy_kwh(session.meter_start_wh, session.meter_stop_wh)
    return energy_kwh if 0 <= energy_kwh <= session.unit.capacity_kwh else None


def get_session_energy_kwh(session: ChargeSession) -> Decimal:
    """Return the metered energy, else the last plausible telemetry value, else zero.

    An unsigned end of a failed charge is only one phone's last reading, so telemetry can exceed it.
    """
    metered_energy_kwh = get_metered_energy_kwh(session)
    is_estimate = not session.is_signed and session.end_reason in FAILURE_END_REASONS
    if metered_energy_kwh is not None and not is_estimate:
        return metered_energy_kwh
    summary = session.telemetry.filter(kwh__range=(0, session.unit.capacity_kwh)).last()
    telemetry_kwh = summary.kwh if summary else Decimal("0.000")
    return max(telemetry_kwh, metered_energy_kwh or telemetry_kwh)


def is_job_corrected(job: Job) -> bool:
    return job.audit_entries.filter(action=AuditAction.CORRECTED).exists()


def set_job_energy(job: Job, energy_kwh: Decimal) -> None:
    job.energy_kwh = energy_kwh
    # job_assignment_matches_status guarantees a rate for every job that has a driver.
    job.earnings = calculate_earnings(energy_kwh, cast(Decimal, job.rate_per_kwh))
    job.save(update_fields=["energy_kwh", "earnings"])


def adjust_job_energy(
    job: Job, energy_kwh: Decimal, action: AuditAction, reason: str, actor: User | None = None
) -> None:
    """Change the energy of a job that already has a result, with an audit entry."""
    previous_pay = (job.energy_kwh, job.earnings)
    set_job_energy(job, energy_kwh)
    record_audit_entry(job, action, reason, actor=actor, previous_pay=previous_pay)
