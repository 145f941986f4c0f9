from typing import Any

from charging.dispatcher_actions import can_correct_job, close_job, correct_job
from console.actions.base import RecordAction
from console.forms.base import ReasonForm
from console.forms.jobs import ClosureForm, CorrectionForm
from console.links import get_record_url
from console.templatetags.console import format_energy, format_money
from jobs.dispatcher_actions import (
    approve_job,
    cancel_job_as_dispatcher,
    flag_job_as_dispatcher,
    get_redispatch_error,
    has_ended_with_driver,
    redispatch_job,
)
from jobs.models import Job
from jobs.services import get_request_jobs
from jobs.statuses import ACTIVE_STATUSES, CANCELLABLE_STATUSES, JobStatus

STATEMENT_NOTE = "If a statement already paid it, the next one has the difference."
CLOSE_DESCRIPTIONS: dict[str, str] = {
    JobStatus.CHARGING: "The job fails with the last energy that the phone reported, and is "
    "flagged for review. This does not stop the unit.",
    JobStatus.CHARGED: "The job is completed with its metered energy.",
}


class CancelJob(RecordAction[Job]):
    slug = "cancel"
    label = "Cancel request"
    success_message = "Request cancelled."
    form_class = ReasonForm
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.status in CANCELLABLE_STATUSES

    def get_description(self) -> str:
        return "Nobody will charge this car. The customer and any assigned driver are told at once."

    def perform_action(self, values: dict[str, Any]) -> None:
        cancel_job_as_dispatcher(self.record.id, actor=self.actor, **values)


class RedispatchJob(RecordAction[Job]):
    slug = "redispatch"
    label = "Re-dispatch"
    success_message = "Request re-dispatched. This is its new job."
    form_class = ReasonForm

    def is_available(self) -> bool:
        return get_redispatch_error(self.record) is None

    def get_description(self) -> str:
        description = (
            "The request is offered again as a new job, for the energy that is still missing. "
            "It keeps its place in the queue."
        )
        return description if self.record.ended_at else f"This job is cancelled. {description}"

    def perform_action(self, values: dict[str, Any]) -> None:
        redispatch_job(self.record.id, actor=self.actor, **values)

    def get_success_url(self) -> str:
        return get_record_url(get_request_jobs(self.record.request_id).latest("attempt_number"))


class CloseJob(RecordAction[Job]):
    slug = "close"
    label = "Close job"
    success_message = "Job closed."
    form_class = ClosureForm
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.status in ACTIVE_STATUSES

    def get_record_state(self) -> str:
        return self.record.status

    def get_description(self) -> str:
        outcome = CLOSE_DESCRIPTIONS.get(
            self.record.status, "The job is cancelled and the request goes to other drivers."
        )
        return (
            f"Use this when the driver’s phone is lost or broken. {outcome} "
            "Records that the phone sends later are still stored and paid."
        )

    def perform_action(self, values: dict[str, Any]) -> None:
        close_job(self.record.id, actor=self.actor, **values)


class FlagJob(RecordAction[Job]):
    slug = "flag"
    label = "Flag for review"
    success_message = "Job flagged. You can now correct or approve it."
    form_class = ReasonForm

    def is_available(self) -> bool:
        return has_ended_with_driver(self.record) and not self.record.is_flagged

    def get_description(self) -> str:
        return (
            "Use this when the job’s pay may be wrong. Statements leave it out until it is "
            "approved or corrected, and the driver sees that it is under review."
        )

    def perform_action(self, values: dict[str, Any]) -> None:
        flag_job_as_dispatcher(self.record.id, actor=self.actor, **values)


class ApproveJob(RecordAction[Job]):
    slug = "approve"
    label = "Approve"
    success_message = "Job approved."
    form_class = ReasonForm

    def is_available(self) -> bool:
        return self.record.is_flagged and self.record.status != JobStatus.CHARGING

    def get_record_state(self) -> str:
        return " ".join([_format_pay(self.record), *self.record.flag_reason.splitlines()])

    def get_description(self) -> str:
        return f"The flag is cleared and the job pays {_format_pay(self.record)}. {STATEMENT_NOTE}"

    def perform_action(self, values: dict[str, Any]) -> None:
        approve_job(self.record.id, actor=self.actor, **values)


class CorrectJob(RecordAction[Job]):
    slug = "correct"
    label = "Correct pay"
    success_message = "Pay corrected."
    form_class = CorrectionForm

    def is_available(self) -> bool:
        return can_correct_job(self.record)

    def get_record_state(self) -> str:
        return _format_pay(self.record)

    def get_initial_values(self) -> dict[str, Any]:
        return {"energy_kwh": self.record.energy_kwh, "rate_per_kwh": self.record.rate_per_kwh}

    def get_description(self) -> str:
        return (
            f"The job now pays {_format_pay(self.record)}. Its earnings are recalculated and its "
            f"flag is cleared. {STATEMENT_NOTE}"
        )

    def perform_action(self, values: dict[str, Any]) -> None:
        correct_job(self.record.id, actor=self.actor, **values)


def _format_pay(job: Job) -> str:
    return f"{format_money(job.earnings, job.currency)} for {format_energy(job.energy_kwh)}"
