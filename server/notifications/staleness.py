"""When the text of a message no longer describes the present."""

from datetime import timedelta

from django.utils import timezone

from notifications.models import PushMessage

MAX_FRESH_AGE = timedelta(minutes=2)
PROGRESS_EVENT_TYPES = ("en_route", "arriving")


def is_message_stale(message: PushMessage) -> bool:
    """After MAX_FRESH_AGE, progress is stale, and so is any message that has a successor."""
    if timezone.now() - message.created_at <= MAX_FRESH_AGE:
        return False
    successors = PushMessage.objects.filter(stream=message.stream, id__gt=message.id)
    return message.event_type in PROGRESS_EVENT_TYPES or successors.exists()
