from datetime import timedelta

import pytest
from django.utils import timezone

from notifications import gateways
from notifications.delivery import MAX_ATTEMPT_COUNT, deliver_due_messages, find_due_streams
from notifications.models import PushMessage, PushStatus
from notifications.tasks import sweep_push_messages
from notifications.tests.factories import PushMessageFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("eager_tasks", "frozen_time")]


class DefectivePushGateway:
    def send_push(self, message):
        raise KeyError(message.recipient)


def get_statuses():
    return list(PushMessage.objects.order_by("id").values_list("status", flat=True))


def test_delivered_message_is_not_sent_again(receiver):
    PushMessageFactory()

    deliver_due_messages("request-1")
    deliver_due_messages("request-1")

    assert len(receiver.payloads) == 1


def test_failure_blocks_the_later_messages_of_its_stream(receiver):
    receiver.status_codes = [500]
    PushMessageFactory(event_type="en_route")
    PushMessageFactory(event_type="arriving")

    deliver_due_messages("request-1")
    deliver_due_messages("request-1")

    assert receiver.get_event_types() == ["en_route"]
    assert find_due_streams() == []


def test_failure_does_not_block_another_stream(receiver):
    receiver.status_codes = [500]
    PushMessageFactory(stream="request-1")
    deliver_due_messages("request-1")
    PushMessageFactory(stream="request-2")

    sweep_push_messages()

    assert get_statuses() == [PushStatus.PENDING, PushStatus.DELIVERED]


@pytest.mark.parametrize(("age_seconds", "delay_seconds"), [(0, 2), (60, 15), (3600, 300)])
def test_retry_delay_grows_with_the_age_up_to_five_minutes(receiver, age_seconds, delay_seconds):
    receiver.status_codes = [503]
    message = PushMessageFactory(created_at=timezone.now() - timedelta(seconds=age_seconds))

    sweep_push_messages()

    message.refresh_from_db()
    assert message.next_attempt_at == timezone.now() + timedelta(seconds=delay_seconds)


@pytest.mark.parametrize("status_code", [302, 400, 401, 404, 429, 500])
def test_each_attempt_is_recorded(receiver, time_machine, status_code):
    receiver.status_codes = [status_code]
    message = PushMessageFactory()

    sweep_push_messages()
    time_machine.shift(2)
    sweep_push_messages()

    errors = [attempt.error for attempt in message.attempts.all()]
    assert errors == [f"The receiver responded with HTTP {status_code}.", ""]


def test_unresponsive_receiver_times_out(receiver, monkeypatch):
    monkeypatch.setattr(gateways, "REQUEST_TIMEOUT_SECONDS", 0.05)
    receiver.responding.clear()
    message = PushMessageFactory()

    sweep_push_messages()

    assert "Timeout" in message.attempts.get().error
    assert get_statuses() == [PushStatus.PENDING]


def test_rejected_message_fails_without_a_retry(receiver):
    receiver.status_codes = [422]
    PushMessageFactory()

    sweep_push_messages()

    assert get_statuses() == [PushStatus.FAILED]


def test_rejected_message_is_superseded_by_the_next_delivered_one(receiver):
    receiver.status_codes = [422]
    PushMessageFactory.create_batch(2)

    sweep_push_messages()

    assert get_statuses() == [PushStatus.EXPIRED, PushStatus.DELIVERED]


def test_message_fails_after_the_last_attempt(receiver):
    receiver.status_codes = [503]
    PushMessageFactory(attempt_count=MAX_ATTEMPT_COUNT - 1)

    sweep_push_messages()

    assert get_statuses() == [PushStatus.FAILED]


def test_stale_message_expires_and_unblocks_its_stream_before_the_retry(receiver, time_machine):
    receiver.status_codes = [503]
    PushMessageFactory(expires_at=timezone.now() + timedelta(seconds=1))
    PushMessageFactory(event_type="charged")
    sweep_push_messages()

    time_machine.shift(1)
    sweep_push_messages()

    assert receiver.get_event_types() == ["en_route", "charged"]
    assert get_statuses() == [PushStatus.EXPIRED, PushStatus.DELIVERED]


def test_message_waits_while_the_webhook_is_not_configured():
    message = PushMessageFactory()

    sweep_push_messages()

    assert "PUSH_WEBHOOK_URL" in message.attempts.get().error
    assert get_statuses() == [PushStatus.PENDING]


def test_exception_in_the_configured_gateway_is_a_failed_attempt(settings):
    settings.PUSH_GATEWAY = f"{__name__}.DefectivePushGateway"
    message = PushMessageFactory()

    sweep_push_messages()

    assert message.attempts.get().error == "The gateway raised KeyError."
    assert get_statuses() == [PushStatus.PENDING]
