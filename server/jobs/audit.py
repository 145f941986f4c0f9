"""The audit trail and review flags. Callers hold the job's row lock."""

from collections.abc import Collection
from decimal import Decimal

from accounts.models import User
from common.errors import BadRequestError
from jobs.models import AuditAction, AuditEntry, Job


def require_reason(reason: str) -> str:
    if not reason.strip():
        raise BadRequestError("invalid_request", "Give a reason.", {"reason": ["Give a reason."]})
    return reason.strip()


def record_audit_entry(
    job: Job,
    action: AuditAction,
    reason: str = "",
    *,
    actor: User | None = None,
    previous_pay: tuple[Decimal, Decimal] | None = None,
) -> AuditEntry:
    """Append to the job's audit trail. `previous_pay` is (energy_kwh, earnings) before a change."""
    previous_energy_kwh, previous_earnings = previous_pay or (job.energy_kwh, job.earnings)
    return job.audit_entries.create(
        action=action,
        reason=reason,
        actor=actor,
        previous_energy_kwh=previous_energy_kwh,
        energy_kwh=job.energy_kwh,
        previous_earnings=previous_earnings,
        earnings=job.earnings,
    )


def flag_job(job: Job, reason: str, actor: User | None = None) -> None:
    """Hold the job's pay for review. `reason` is one line of text."""
    if reason in job.flag_reason.splitlines():
        return
    record_audit_entry(job, AuditAction.FLAGGED, reason, actor=actor)
    set_flag_reasons(job, [*job.flag_reason.splitlines(), reason])


def flag_job_once(job: Job, reason: str) -> None:
    """Flag the job unless `reason` was raised before, so that a replay cannot undo an approval."""
    if not job.audit_entries.filter(action=AuditAction.FLAGGED, reason=reason).exists():
        flag_job(job, reason)


def remove_flag_reasons(job: Job, reasons: Collection[str]) -> None:
    current_reasons = job.flag_reason.splitlines()
    remaining_reasons = [reason for reason in current_reasons if reason not in reasons]
    if remaining_reasons != current_reasons:
        set_flag_reasons(job, remaining_reasons)


def set_flag_reasons(job: Job, reasons: list[str]) -> None:
    job.is_flagged = bool(reasons)
    job.flag_reason = "\n".join(reasons)
    job.save(update_fields=["is_flagged", "flag_reason"])
