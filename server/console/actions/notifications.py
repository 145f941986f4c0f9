from typing import Any

from console.actions.base import RecordAction
from console.overview import UNDELIVERED_STATUSES
from notifications.models import PushMessage
from notifications.services import retry_push


class RetryPush(RecordAction[PushMessage]):
    slug = "retry"
    label = "Retry now"
    success_message = "The notification is queued for delivery."

    def is_available(self) -> bool:
        return self.record.status in UNDELIVERED_STATUSES

    def get_description(self) -> str:
        return "It is sent again with its original text, after any earlier one that is waiting."

    def perform_action(self, values: dict[str, Any]) -> None:
        retry_push(self.record)
