import logging
import time
from datetime import timedelta

from django.db import transaction
from django.db.models import Exists, Max, Min, QuerySet
from django.utils import timezone

from notifications.gateways import PushDeliveryError, PushRejectedError, create_push_gateway
from notifications.models import DeliveryAttempt, PushMessage, PushStatus
from notifications.staleness import is_message_stale

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(minutes=5)
RETRY_DELAY_PER_AGE = 0.25
MAX_ATTEMPT_COUNT = 300  # About 23 hours of retries.
SWEEP_BATCH_SIZE = 500


def deliver_due_messages(stream: str) -> None:
    """Deliver the pending messages of `stream` in order, until one has to wait for a retry."""
    while _finish_first_message(stream):
        pass


def find_due_streams() -> list[str]:
    """Return the streams that have a pending message that is due, the longest overdue first."""
    due = PushMessage.objects.filter(status=PushStatus.PENDING, next_attempt_at__lte=timezone.now())
    streams = due.values("stream").annotate(due_at=Min("next_attempt_at")).order_by("due_at")
    return list(streams.values_list("stream", flat=True)[:SWEEP_BATCH_SIZE])


def _filter_pending_messages(stream: str) -> QuerySet[PushMessage]:
    return PushMessage.objects.filter(stream=stream, status=PushStatus.PENDING)


@transaction.atomic
def _finish_first_message(stream: str) -> bool:
    """Process the first pending message of `stream`; return whether it left the pending status.

    It is attempted when any message of `stream` is due, so a new message does not wait for the
    backoff of its predecessor.

    The row lock is held during the send. It excludes other workers from the stream, and
    PostgreSQL releases it when a worker exits, so no lease has to time out.
    """
    pending = _filter_pending_messages(stream)
    message = (
        pending.select_for_update(skip_locked=True)
        .filter(id__in=pending.order_by("id").values("id")[:1])
        .filter(Exists(pending.filter(next_attempt_at__lte=timezone.now())))
        .first()
    )
    if message is None:
        return False

    if message.expires_at is not None and message.expires_at <= timezone.now():
        message.status = PushStatus.EXPIRED
    else:
        _attempt_delivery(message)
    message.save(update_fields=["status", "attempt_count", "delivered_at"])
    return message.status != PushStatus.PENDING


def _attempt_delivery(message: PushMessage) -> None:
    if is_message_stale(message):
        # These fields are not saved, so only the gateway gets the message without its text.
        message.title = message.body = ""

    started_at = timezone.now()
    start_time = time.monotonic()
    error = _send_message(message)
    DeliveryAttempt.objects.create(
        message=message,
        started_at=started_at,
        duration_ms=round((time.monotonic() - start_time) * 1000),
        error="" if error is None else str(error) or type(error).__name__,
    )

    message.attempt_count += 1
    if error is None:
        message.status = PushStatus.DELIVERED
        message.delivered_at = timezone.now()
        _expire_superseded_messages(message)
    elif isinstance(error, PushRejectedError) or message.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Push message %s failed permanently: %s", message.message_id, error)
        message.status = PushStatus.FAILED
    else:
        logger.warning("Push message %s will be retried: %s", message.message_id, error)
        _postpone_stream(message)


def _send_message(message: PushMessage) -> PushDeliveryError | None:
    try:
        create_push_gateway().send_push(message)
    except PushDeliveryError as error:
        return error
    except Exception as error:
        # A defective gateway gets the same backoff as a receiver that is down.
        logger.exception("PUSH_GATEWAY raised for push message %s", message.message_id)
        return PushDeliveryError(f"The gateway raised {type(error).__name__}.")
    return None


def _expire_superseded_messages(message: PushMessage) -> None:
    """Expire the failed predecessors of `message`, which a retry would deliver out of order."""
    PushMessage.objects.filter(
        stream=message.stream, id__lt=message.id, status=PushStatus.FAILED
    ).update(status=PushStatus.EXPIRED)


def _postpone_stream(message: PushMessage) -> None:
    """Schedule the retry of `message`, with a delay in proportion to the newest message's age."""
    now = timezone.now()
    pending = _filter_pending_messages(message.stream)
    age = now - pending.aggregate(newest=Max("created_at"))["newest"]
    retry_at = now + max(MIN_RETRY_DELAY, min(age * RETRY_DELAY_PER_AGE, MAX_RETRY_DELAY))
    # A message that expires sooner must not block its stream until `retry_at`.
    pending.update(next_attempt_at=min(retry_at, message.expires_at or retry_at))
