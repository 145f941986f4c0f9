from typing import Any

from django.db.models import ProtectedError

from accounts.services import queue_invitation
from common.errors import ConflictError
from console.actions.base import RecordAction
from console.forms.base import ReasonForm
from console.links import get_list_url
from console.services import suspend_driver_and_release_job
from fleet.models import Driver, Unit, Zone
from fleet.services import reinstate_driver, unpair_unit


class SuspendDriver(RecordAction[Driver]):
    slug = "suspend"
    label = "Suspend"
    success_message = "Driver suspended."
    form_class = ReasonForm
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.is_active

    def get_description(self) -> str:
        return (
            "The shift ends and the app signs the driver out. A job that is not charging yet goes "
            "to other drivers. A running charge can be finished and is paid."
        )

    def perform_action(self, values: dict[str, Any]) -> None:
        suspend_driver_and_release_job(self.record, actor=self.actor, **values)


class ReinstateDriver(RecordAction[Driver]):
    slug = "reinstate"
    label = "Reinstate"
    success_message = "Driver reinstated."

    def is_available(self) -> bool:
        return not self.record.is_active

    def get_description(self) -> str:
        return "The driver can sign in and go on shift again."

    def perform_action(self, values: dict[str, Any]) -> None:
        reinstate_driver(self.record)


class ResendInvitation(RecordAction[Driver]):
    slug = "invite"
    label = "Resend invitation"
    success_message = "A new invitation is on its way."

    def is_available(self) -> bool:
        return self.record.is_active and not self.record.user.has_usable_password()

    def get_description(self) -> str:
        return f"{self.record.user.email} gets a new link to set a password."

    def perform_action(self, values: dict[str, Any]) -> None:
        queue_invitation(self.record.user)


class UnpairUnit(RecordAction[Unit]):
    slug = "unpair"
    label = "Unpair"
    success_message = "Unit unpaired."
    is_destructive = True

    def is_available(self) -> bool:
        return hasattr(self.record, "driver")

    def get_record_state(self) -> str:
        return str(self.record.driver.id)

    def get_description(self) -> str:
        return f"{self.record.driver} goes off shift and must pair a unit before the next one."

    def perform_action(self, values: dict[str, Any]) -> None:
        unpair_unit(self.record.driver)


class DeleteUnusedRecord(RecordAction[Unit | Zone]):
    slug = "remove"
    label = "Delete"
    success_message = "Deleted."
    permission_verb = "delete"
    is_destructive = True

    def is_available(self) -> bool:
        return not self.record.jobs.exists()

    def get_description(self) -> str:
        return "No job has used it. Deleting it cannot be undone."

    def perform_action(self, values: dict[str, Any]) -> None:
        try:
            type(self.record).objects.filter(pk=self.record.pk).delete()
        except ProtectedError as error:
            detail = f"{self.record} cannot be deleted while a driver or a charge refers to it."
            raise ConflictError("record_in_use", detail) from error

    def get_success_url(self) -> str:
        return get_list_url(type(self.record))
