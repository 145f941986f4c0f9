from datetime import UTC, datetime

import pytest
from django.db import transaction

from common.errors import ConflictError
from notifications.delivery import deliver_due_messages
from notifications.models import PushMessage, PushStatus
from notifications.services import queue_push, queue_pushes, retry_push
from notifications.tests.factories import PushMessageFactory

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("eager_tasks")]


def queue_charged_push():
    return queue_push(
        stream="request-1",
        recipient_type="customer",
        recipient="customer-1",
        event_type="charged",
        title="Your battery is topped up",
        body="We added 20 kWh to your Škoda Enyaq.",
        data={"energyKwh": "20.000"},
    )


def test_receiver_gets_the_signed_payload(receiver, time_machine):
    time_machine.move_to(datetime(2026, 10, 12, 9, 30, tzinfo=UTC), tick=False)

    message = queue_charged_push()

    assert receiver.payloads == [
        {
            "id": str(message.message_id),
            "type": "charged",
            "timestamp": "2026-10-12T09:30:00Z",
            "sequence": message.id,
            "expiresAt": None,
            "recipientType": "customer",
            "recipient": "customer-1",
            "title": "Your battery is topped up",
            "body": "We added 20 kWh to your Škoda Enyaq.",
            "data": {"energyKwh": "20.000"},
        }
    ]


def test_push_is_sent_only_after_the_commit(receiver):
    with transaction.atomic():
        queue_charged_push()
        assert receiver.payloads == []

    assert receiver.get_event_types() == ["charged"]


def test_rollback_discards_the_push(receiver):
    with transaction.atomic():
        queue_charged_push()
        transaction.set_rollback(True)

    assert receiver.payloads == []
    assert not PushMessage.objects.exists()


def test_bulk_queueing_delivers_every_stream(receiver):
    queue_pushes([PushMessageFactory.build(stream=f"offer:{index}") for index in range(3)])

    assert len(receiver.payloads) == 3


def test_retry_push_delivers_a_failed_message(receiver):
    message = PushMessageFactory(status=PushStatus.FAILED)

    retry_push(message)

    assert PushMessage.objects.get().status == PushStatus.DELIVERED


@pytest.mark.parametrize("retried_index", [0, 1])
def test_retry_push_skips_the_backoff_and_keeps_the_order(receiver, retried_index):
    receiver.status_codes = [503]
    messages = [PushMessageFactory(event_type=name) for name in ("en_route", "arriving")]
    deliver_due_messages("request-1")

    retry_push(messages[retried_index])

    assert receiver.get_event_types() == ["en_route", "en_route", "arriving"]


@pytest.mark.parametrize("status", [PushStatus.DELIVERED, PushStatus.EXPIRED])
def test_retry_push_refuses_a_finished_message(status):
    with pytest.raises(ConflictError):
        retry_push(PushMessageFactory(status=status))
