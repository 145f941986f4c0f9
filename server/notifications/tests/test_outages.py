"""What the customer is shown after the receiver was down."""

from datetime import timedelta

import pytest
from django.utils import timezone

from notifications.models import PushMessage
from notifications.tasks import sweep_push_messages
from notifications.tests.factories import PushMessageFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("eager_tasks", "frozen_time")]

HOUR_SECONDS = 3600


def create_backlog(event_types, age_seconds):
    created_at = timezone.now() - timedelta(seconds=age_seconds)
    for event_type in event_types:
        PushMessageFactory(event_type=event_type, created_at=created_at)


def get_shown_event_types(receiver):
    return [payload["type"] for payload in receiver.payloads if payload["title"] is not None]


def test_whole_backlog_is_delivered_and_only_its_outcome_is_shown(receiver):
    create_backlog(["en_route", "arriving", "charged"], HOUR_SECONDS)

    sweep_push_messages()

    assert receiver.get_event_types() == ["en_route", "arriving", "charged"]
    assert get_shown_event_types(receiver) == ["charged"]


def test_backlog_of_two_minutes_is_shown_in_full(receiver):
    create_backlog(["en_route", "arriving"], age_seconds=120)

    sweep_push_messages()

    assert get_shown_event_types(receiver) == ["en_route", "arriving"]


@pytest.mark.parametrize("event_type", ["en_route", "arriving"])
def test_late_progress_has_no_text_even_without_a_successor(receiver, event_type):
    create_backlog([event_type], age_seconds=121)

    sweep_push_messages()

    assert [(payload["title"], payload["body"]) for payload in receiver.payloads] == [(None, None)]


def test_late_cancellation_is_not_shown_after_a_redispatch(receiver):
    create_backlog(["cancelled", "reassigning"], HOUR_SECONDS)

    sweep_push_messages()

    assert get_shown_event_types(receiver) == ["reassigning"]


def test_stale_message_keeps_its_stored_text(receiver):
    create_backlog(["en_route"], HOUR_SECONDS)

    sweep_push_messages()

    assert PushMessage.objects.get().title == "Your driver is on the way"


def test_new_message_does_not_wait_for_the_backoff_of_its_predecessor(offline_receiver):
    create_backlog(["en_route"], HOUR_SECONDS)
    sweep_push_messages()
    offline_receiver.start_listening()

    PushMessageFactory(event_type="arriving")
    sweep_push_messages()

    assert offline_receiver.get_event_types() == ["en_route", "arriving"]


def test_outage_of_ninety_seconds_makes_no_message_stale(offline_receiver, time_machine):
    PushMessageFactory(event_type="arriving")

    for elapsed_seconds in range(0, 120, 2):
        if elapsed_seconds == 90:
            offline_receiver.start_listening()
        sweep_push_messages()
        time_machine.shift(2)

    assert get_shown_event_types(offline_receiver) == ["arriving"]
