import pytest
from django.utils import timezone

from notifications.tests.receiver import WebhookReceiver


@pytest.fixture
def offline_receiver(settings):
    receiver = WebhookReceiver()
    settings.PUSH_WEBHOOK_URL = receiver.url
    settings.PUSH_WEBHOOK_SECRET = receiver.secret
    yield receiver
    receiver.stop_listening()


@pytest.fixture
def receiver(offline_receiver):
    offline_receiver.start_listening()
    return offline_receiver


@pytest.fixture
def frozen_time(time_machine):
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
