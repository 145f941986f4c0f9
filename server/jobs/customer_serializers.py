from rest_framework import serializers

from common.fields import InstantField, LatitudeField, LongitudeField
from common.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from jobs.models import REQUEST_FIELDS, CancelReason, Job, JobStatus
from jobs.serializers import StatusEventSerializer


class CustomerRequestCreateSerializer(CamelCaseModelSerializer[Job]):
    id = serializers.UUIDField(
        help_text="The request's id and idempotency key, chosen by the caller."
    )
    lat = LatitudeField()
    lng = LongitudeField()

    class Meta:
        model = Job
        fields = ("id", *REQUEST_FIELDS)
        extra_kwargs = {"parking_note": {"allow_null": True}}

    def validate_parking_note(self, note: str | None) -> str:
        return note or ""


class CustomerRequestSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="first_job.id")
    customer_ref = serializers.CharField(source="first_job.customer_ref")
    requested_at = InstantField(source="first_job.requested_at")
    status = serializers.ChoiceField(JobStatus.choices, source="current_job.status")
    cancel_reason = serializers.ChoiceField(
        CancelReason.choices, source="current_job.cancel_reason", allow_null=True
    )
    eta_seconds = serializers.IntegerField(
        allow_null=True, help_text="Null unless a driver is on the way."
    )
    energy_kwh = serializers.DecimalField(max_digits=None, decimal_places=3)
    events = StatusEventSerializer(many=True)
