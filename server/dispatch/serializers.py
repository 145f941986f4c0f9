from typing import Any

from django.utils import timezone
from rest_framework import serializers

from charging.earnings import calculate_earnings
from common.serializers import CamelCaseSerializer
from dispatch.energy import estimate_job_energy
from dispatch.models import Offer
from jobs.serializers import JobSerializer


class OfferSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="offer.id")
    job_id = serializers.UUIDField(source="job.id")
    expires_in_ms = serializers.IntegerField(
        help_text="Relative, so that the phone's clock does not matter."
    )
    vehicle_make = serializers.CharField(source="job.vehicle_make")
    vehicle_model = serializers.CharField(source="job.vehicle_model")
    vehicle_color = serializers.CharField(source="job.vehicle_color")
    plate_suffix = serializers.CharField(source="job.plate_suffix")
    lat = serializers.FloatField(source="job.lat")
    lng = serializers.FloatField(source="job.lng")
    target_kwh = serializers.DecimalField(None, 3, source="job.target_kwh", allow_null=True)
    target_soc = serializers.IntegerField(source="job.target_soc", allow_null=True)
    distance_m = serializers.IntegerField(source="offer.distance_m", help_text="Straight line.")
    drive_seconds = serializers.IntegerField(source="offer.drive_seconds")
    estimated_kwh = serializers.DecimalField(None, 3, help_text="What the vehicle needs.")
    estimated_payout = serializers.DecimalField(
        None, 2, help_text="For deliverableKwh if it is set, else for estimatedKwh."
    )
    is_payout_approximate = serializers.BooleanField()
    deliverable_kwh = serializers.DecimalField(
        None,
        3,
        source="offer.deliverable_kwh",
        allow_null=True,
        help_text="Set only if the unit holds less than estimatedKwh.",
    )
    rate_per_kwh = serializers.DecimalField(None, 4, source="offer.rate_per_kwh")
    currency = serializers.CharField(source="job.currency")

    def to_representation(self, instance: Offer) -> dict[str, Any]:
        estimate = estimate_job_energy(instance.job)
        paid_kwh = estimate.kwh if instance.deliverable_kwh is None else instance.deliverable_kwh
        remaining_seconds = (instance.expires_at - timezone.now()).total_seconds()
        values = {
            "offer": instance,
            "job": instance.job,
            "expires_in_ms": max(round(remaining_seconds * 1000), 0),
            "estimated_kwh": estimate.kwh,
            "estimated_payout": calculate_earnings(paid_kwh, instance.rate_per_kwh),
            "is_payout_approximate": estimate.is_approximate or paid_kwh != estimate.kwh,
        }
        return super().to_representation(values)


class LiveOfferSerializer(CamelCaseSerializer):
    offer = OfferSerializer(allow_null=True)


class AcceptedOfferSerializer(CamelCaseSerializer):
    job = JobSerializer()
    unit_token = serializers.CharField()
