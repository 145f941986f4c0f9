from datetime import timedelta

import factory
from django.utils import timezone

from dispatch.models import Offer, OfferResponse
from fleet.tests.factories import DriverFactory
from jobs.models import JobStatus
from jobs.tests.factories import JobFactory


class OfferFactory(factory.django.DjangoModelFactory):
    """A live offer, or with another `response` one that was closed 5 s after its creation."""

    class Meta:
        model = Offer

    job = factory.SubFactory(JobFactory, status=JobStatus.OFFERED, driver=None)
    driver = factory.SubFactory(DriverFactory)
    created_at = factory.LazyFunction(timezone.now)
    expires_at = factory.LazyAttribute(lambda offer: offer.created_at + timedelta(seconds=30))
    response = OfferResponse.PENDING
    rate_per_kwh = factory.SelfAttribute("driver.rate_per_kwh")
    distance_m = 1200
    drive_seconds = 180

    @factory.lazy_attribute
    def responded_at(self):
        is_pending = self.response == OfferResponse.PENDING
        return None if is_pending else self.created_at + timedelta(seconds=5)
