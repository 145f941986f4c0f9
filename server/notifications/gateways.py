import functools
import json
from http import HTTPStatus
from typing import Protocol

import httpx
from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.utils import timezone
from django.utils.module_loading import import_string
from standardwebhooks.webhooks import Webhook

from notifications.models import PushMessage

REQUEST_TIMEOUT_SECONDS = 5.0


class PushDeliveryError(Exception):
    """The message was not delivered, and a later attempt may succeed."""


class PushRejectedError(PushDeliveryError):
    """The receiver refused the message permanently."""


class PushGateway(Protocol):
    def send_push(self, message: PushMessage) -> None:
        """Deliver `message` within a bounded time, or raise PushDeliveryError.

        A stale message has an empty `title` and `body`, and must not be shown.
        """


def create_push_gateway() -> PushGateway:
    gateway: PushGateway = import_string(settings.PUSH_GATEWAY)()
    return gateway


class WebhookPushGateway:
    """Posts each message to PUSH_WEBHOOK_URL, signed in the Standard Webhooks format."""

    def send_push(self, message: PushMessage) -> None:
        if not settings.PUSH_WEBHOOK_URL or not settings.PUSH_WEBHOOK_SECRET:
            raise PushDeliveryError("PUSH_WEBHOOK_URL or PUSH_WEBHOOK_SECRET is not set.")

        body = _encode_payload(message)
        try:
            response = _get_http_client().post(
                settings.PUSH_WEBHOOK_URL,
                content=body,
                headers=_create_headers(str(message.message_id), body),
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except httpx.HTTPError as error:
            raise PushDeliveryError(f"{type(error).__name__}: {error}") from error

        if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
            raise PushRejectedError("The receiver rejected the message with HTTP 422.")
        if not response.is_success:
            raise PushDeliveryError(f"The receiver responded with HTTP {response.status_code}.")


@functools.cache
def _get_http_client() -> httpx.Client:
    return httpx.Client()


def _encode_payload(message: PushMessage) -> str:
    payload = {
        "id": message.message_id,
        "type": message.event_type,
        "timestamp": message.created_at,
        "sequence": message.id,
        "expiresAt": message.expires_at,
        "recipientType": message.recipient_type,
        "recipient": message.recipient,
        "title": message.title or None,
        "body": message.body or None,
        "data": message.data,
    }
    return json.dumps(payload, cls=DjangoJSONEncoder)


def _create_headers(message_id: str, body: str) -> dict[str, str]:
    sent_at = timezone.now()
    return {
        "content-type": "application/json",
        "webhook-id": message_id,
        "webhook-timestamp": str(int(sent_at.timestamp())),
        "webhook-signature": Webhook(settings.PUSH_WEBHOOK_SECRET).sign(message_id, sent_at, body),
    }
