from typing import Any

from accounts.models import ApiKey
from accounts.services import queue_password_reset, revoke_api_key
from console.actions.base import RecordAction
from console.links import get_list_url
from console.models import Dispatcher
from console.services import remove_dispatcher


class RevokeApiKey(RecordAction[ApiKey]):
    slug = "revoke"
    label = "Revoke"
    success_message = "API key revoked."
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.revoked_at is None

    def get_description(self) -> str:
        return (
            "Every call with this key is refused from now on. Its open requests go on, but no "
            "other key can read or cancel them. This cannot be undone."
        )

    def perform_action(self, values: dict[str, Any]) -> None:
        revoke_api_key(self.record)


class SendPasswordLink(RecordAction[Dispatcher]):
    slug = "password-link"
    label = "Send password link"
    success_message = "A password link is on its way."

    def get_description(self) -> str:
        return f"{self.record.email} gets a link to choose a new password."

    def perform_action(self, values: dict[str, Any]) -> None:
        queue_password_reset(self.record.email)


class RemoveDispatcher(RecordAction[Dispatcher]):
    slug = "remove"
    label = "Remove access"
    success_message = "Access removed."
    is_destructive = True

    def is_available(self) -> bool:
        return not self.record.is_superuser

    def get_description(self) -> str:
        return "They lose access to this site at once. The audit trail keeps their actions."

    def perform_action(self, values: dict[str, Any]) -> None:
        remove_dispatcher(self.record)

    def get_success_url(self) -> str:
        return get_list_url(Dispatcher)
