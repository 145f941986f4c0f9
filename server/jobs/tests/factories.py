from datetime import timedelta
from decimal import Decimal

import factory
from django.utils import timezone

from charging.earnings import calculate_earnings
from fleet.tests.factories import DriverFactory, ZoneFactory
from jobs.models import ACTIVE_STATUSES, Job, JobStatus

STATUSES_WITH_DRIVER = (*ACTIVE_STATUSES, JobStatus.COMPLETED, JobStatus.FAILED)


class JobFactory(factory.django.DjangoModelFactory):
    """A waiting job or, with `driver`, an accepted one. Other fields follow from `status`."""

    class Meta:
        model = Job
        skip_postgeneration_save = True

    customer_ref = factory.Sequence(lambda index: f"customer-{index}")
    vehicle_make = "Kia"
    vehicle_model = "EV6"
    vehicle_color = "Blue"
    plate_suffix = "7K2"
    lat = 38.905
    lng = -77.035
    target_kwh = Decimal(20)
    energy_kwh = Decimal(0)
    ended_at = None
    driver = None
    status = factory.Maybe("driver", JobStatus.ACCEPTED, JobStatus.REQUESTED)
    last_event_status = factory.SelfAttribute("status")
    currency = factory.LazyAttribute(lambda job: job.zone.currency if job.zone else "")
    zone = factory.LazyAttribute(lambda job: job.driver.zone if job.driver else ZoneFactory())
    unit = factory.LazyAttribute(lambda job: job.driver and job.driver.unit)
    rate_per_kwh = factory.LazyAttribute(lambda job: job.driver and job.driver.rate_per_kwh)
    offered_at = factory.LazyAttribute(
        lambda job: job.accepted_at and job.accepted_at - timedelta(seconds=8)
    )

    @factory.lazy_attribute
    def accepted_at(self):
        return self.driver and (self.ended_at or timezone.now()) - timedelta(hours=1)

    @factory.lazy_attribute
    def earnings(self):
        return calculate_earnings(Decimal(self.energy_kwh), Decimal(self.rate_per_kwh or 0))

    @classmethod
    def create(cls, **fields):
        """Add a driver if `status` requires one. A SubFactory must pass `driver` itself."""
        if "driver" not in fields and fields.get("status") in STATUSES_WITH_DRIVER:
            fields["driver"] = DriverFactory()
        return super().create(**fields)

    @factory.post_generation
    def load_trigger_values(self, is_saved, extracted):
        if is_saved:
            self.refresh_from_db(fields=["ended_at", "completed_at", "cancel_reason", "energy_kwh"])
