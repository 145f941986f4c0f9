"""Delivery by a real Celery worker process, on the file system broker, to a real HTTP receiver."""

from contextlib import ExitStack
from datetime import timedelta

import pytest
import time_machine
from django.db.models import F
from django.utils import timezone

from notifications.delivery import deliver_due_messages
from notifications.models import PushMessage, PushStatus
from notifications.tests.factories import PushMessageFactory
from tests.processes import kill_process, run_python_process, wait_until

pytestmark = pytest.mark.django_db(transaction=True)

EVENT_TYPES = ["en_route", "arriving", "charged"]
MAX_RETRY_DELAY = timedelta(minutes=5)

QUEUE_PUSHES_SCRIPT = f"""
from notifications.services import queue_push
for stream in map(str, range(10)):
    for event_type in {EVENT_TYPES}:
        queue_push(stream=stream, recipient_type="customer", recipient=stream,
                   event_type=event_type, title="Title", body="Body", data={{}})
"""


@pytest.fixture
def start_process(offline_receiver, tmp_path):
    environment = {
        "CELERY_BROKER_URL": "filesystem://",
        "DATA_DIRECTORY": str(tmp_path),
        "PUSH_WEBHOOK_URL": offline_receiver.url,
        "PUSH_WEBHOOK_SECRET": offline_receiver.secret,
    }
    with ExitStack() as stack:
        yield lambda *arguments: stack.enter_context(run_python_process(*arguments, **environment))


@pytest.fixture
def start_worker(start_process):
    command = ("-m", "celery", "-A", "config", "worker", "--concurrency=3")
    return lambda *options: start_process(*command, *options)


def create_messages_without_tasks():
    return [PushMessageFactory(event_type=event_type) for event_type in EVENT_TYPES]


def wait_until_delivered():
    wait_until(lambda: not PushMessage.objects.exclude(status=PushStatus.DELIVERED).exists())


def test_concurrent_tasks_deliver_each_stream_once_and_in_order(
    receiver, start_worker, start_process
):
    receiver.responding.clear()
    assert start_process("manage.py", "shell", "-c", QUEUE_PUSHES_SCRIPT).wait() == 0
    start_worker()
    wait_until(lambda: len(receiver.payloads) >= 3)

    receiver.responding.set()
    wait_until_delivered()

    event_types_by_stream = {}
    for payload in receiver.payloads:
        event_types_by_stream.setdefault(payload["recipient"], []).append(payload["type"])
    assert list(event_types_by_stream.values()) == [EVENT_TYPES] * 10


def test_sweep_delivers_messages_whose_tasks_were_lost(receiver, start_worker):
    create_messages_without_tasks()

    start_worker("--beat")
    wait_until_delivered()

    assert receiver.get_event_types() == EVENT_TYPES


def test_failed_message_is_retried_with_the_same_id_before_its_successors(receiver, start_worker):
    receiver.status_codes = [503]
    message_ids = [str(message.message_id) for message in create_messages_without_tasks()]

    start_worker("--beat")
    wait_until_delivered()

    assert [payload["id"] for payload in receiver.payloads] == [message_ids[0], *message_ids]


def test_message_in_flight_survives_a_killed_worker(receiver, start_worker):
    receiver.responding.clear()
    create_messages_without_tasks()
    worker = start_worker("--beat")
    wait_until(lambda: receiver.payloads)

    kill_process(worker)
    receiver.responding.set()
    start_worker("--beat")
    wait_until_delivered()

    assert receiver.get_event_types() == ["en_route", *EVENT_TYPES]


def test_receiver_that_is_down_for_an_hour_loses_nothing(offline_receiver, start_worker):
    # The first 55 minutes of attempts run in this process, on a clock that is set back.
    with time_machine.travel(timezone.now() - timedelta(hours=1)) as clock:
        first_message, *_ = create_messages_without_tasks()
        for _ in range(55):
            deliver_due_messages(first_message.stream)
            clock.shift(60)
    earlier_attempt_count = first_message.attempts.count()
    start_worker("--beat")
    wait_until(lambda: first_message.attempts.count() > earlier_attempt_count)

    offline_receiver.start_listening()
    PushMessage.objects.update(next_attempt_at=F("next_attempt_at") - MAX_RETRY_DELAY)
    wait_until_delivered()

    assert offline_receiver.get_event_types() == EVENT_TYPES
    assert [bool(payload["title"]) for payload in offline_receiver.payloads] == [False, False, True]
