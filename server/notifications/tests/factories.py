import factory

from notifications.models import PushMessage, RecipientType


class PushMessageFactory(factory.django.DjangoModelFactory):
    """A pending message for which no task is enqueued."""

    class Meta:
        model = PushMessage

    stream = "request-1"
    recipient_type = RecipientType.CUSTOMER
    recipient = "customer-1"
    event_type = "en_route"
    title = "Your driver is on the way"
    body = "We'll be at your Kia EV6 in about 6 minutes."
