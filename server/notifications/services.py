from collections.abc import Mapping, Sequence
from datetime import datetime

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from common.errors import ConflictError
from common.tasks import enqueue_on_commit
from notifications.models import PushMessage, PushStatus
from notifications.tasks import deliver_stream, sweep_push_messages


def queue_push(
    *,
    stream: str,
    recipient_type: str,
    recipient: str,
    event_type: str,
    title: str,
    body: str,
    data: Mapping[str, object],
    expires_at: datetime | None = None,
) -> PushMessage:
    """Store a push in the caller's transaction, for delivery after the commit.

    Messages of one `stream` are delivered in insertion order, so concurrent writers of a stream
    must hold a common lock. A message that is undelivered at `expires_at` is dropped.
    """
    message = PushMessage(
        stream=stream,
        recipient_type=recipient_type,
        recipient=recipient,
        event_type=event_type,
        title=title,
        body=body,
        data=dict(data),
        expires_at=expires_at,
    )
    queue_pushes([message])
    return message


def queue_pushes(messages: Sequence[PushMessage]) -> None:
    """The bulk form of `queue_push`: one INSERT for all the unsaved `messages`."""
    PushMessage.objects.bulk_create(messages)
    if len(messages) == 1:
        enqueue_on_commit(deliver_stream, messages[0].stream)
    elif messages:
        # One broker call, so that an unresponsive broker delays the caller by one timeout.
        enqueue_on_commit(sweep_push_messages)


@transaction.atomic
def retry_push(message: PushMessage) -> None:
    """Make a pending or failed `message` due now, with the other pending messages of its stream."""
    messages = PushMessage.objects.filter(
        Q(status=PushStatus.PENDING) | Q(status=PushStatus.FAILED, id=message.id),
        stream=message.stream,
    )
    # A delivery also locks the first pending message before the others.
    locked_ids = list(messages.select_for_update().order_by("id").values_list("id", flat=True))
    if message.id not in locked_ids:
        raise ConflictError(
            "invalid_transition", "This notification was already delivered or has expired."
        )
    PushMessage.objects.filter(id__in=locked_ids).update(
        status=PushStatus.PENDING, next_attempt_at=timezone.now()
    )
    enqueue_on_commit(deliver_stream, message.stream)
