from console.links import get_record_url
from console.tests.helpers import submit_form
from notifications.models import PushMessage
from notifications.tests.factories import PushMessageFactory


def test_retry_queues_a_failed_notification(dispatcher_client):
    message = PushMessageFactory(status="failed")

    submit_form(dispatcher_client, get_record_url(message, "retry"))

    assert PushMessage.objects.get().status == "pending"


def test_push_token_is_not_shown(dispatcher_client):
    message = PushMessageFactory(recipient_type="driver", recipient="device-token")

    for url in ("/admin/", "/admin/notifications/pushmessage/", get_record_url(message)):
        assert "device-token" not in dispatcher_client.get(url).text
