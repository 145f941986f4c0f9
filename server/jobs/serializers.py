from typing import Any

from django.db.models import F
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from charging.serializers import ChargeSessionSerializer, TelemetrySummarySerializer
from common.fields import InstantField, LatitudeField, LongitudeField
from common.serializers import CamelCaseSerializer
from jobs.fields import AgeField, CursorField
from jobs.models import Job
from jobs.statuses import NON_DRIVER_CANCEL_REASONS, CancelReason, JobStatus


class JobSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(JobStatus.choices)
    vehicle_make = serializers.CharField()
    vehicle_model = serializers.CharField()
    vehicle_color = serializers.CharField()
    plate_suffix = serializers.CharField()
    vehicle_capacity_kwh = serializers.DecimalField(
        max_digits=None, decimal_places=3, allow_null=True
    )
    vehicle_soc = serializers.IntegerField(allow_null=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    parking_note = serializers.CharField(help_text="Empty if there is none.")
    target_kwh = serializers.DecimalField(max_digits=None, decimal_places=3, allow_null=True)
    target_soc = serializers.IntegerField(allow_null=True)
    rate_per_kwh = serializers.DecimalField(max_digits=None, decimal_places=4)
    currency = serializers.CharField()
    offered_at = InstantField(allow_null=True)
    accepted_at = InstantField(allow_null=True)
    arrived_at = InstantField(allow_null=True)
    completed_at = InstantField(allow_null=True)
    ended_at = InstantField(
        allow_null=True, help_text="Set in every final status; decides the job's day."
    )
    cancel_reason = serializers.ChoiceField(CancelReason.choices, allow_null=True)
    energy_kwh = serializers.DecimalField(max_digits=None, decimal_places=3)
    earnings = serializers.DecimalField(max_digits=None, decimal_places=2)
    is_flagged = serializers.BooleanField()
    session = ChargeSessionSerializer(allow_null=True)


class StatusEventSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(JobStatus.choices)
    at = InstantField(help_text="By the sender's clock.")
    received_at = InstantField()
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)


class JobAdjustmentSerializer(CamelCaseSerializer):
    at = InstantField()
    reason = serializers.CharField()
    previous_earnings = serializers.DecimalField(max_digits=None, decimal_places=2)
    earnings = serializers.DecimalField(max_digits=None, decimal_places=2)


class JobDetailSerializer(JobSerializer):
    events = StatusEventSerializer(many=True)
    telemetry = serializers.SerializerMethodField()
    adjustments = serializers.SerializerMethodField()

    @extend_schema_field(TelemetrySummarySerializer(many=True))
    def get_telemetry(self, job: Job) -> Any:
        summaries = job.session.telemetry.all() if hasattr(job, "session") else []
        return TelemetrySummarySerializer(summaries, many=True).data

    @extend_schema_field(JobAdjustmentSerializer(many=True))
    def get_adjustments(self, job: Job) -> Any:
        entries = job.audit_entries.exclude(earnings=F("previous_earnings"))
        return JobAdjustmentSerializer(entries, many=True).data


class ActiveJobSerializer(CamelCaseSerializer):
    job = JobSerializer(allow_null=True)
    unit_token = serializers.CharField(allow_null=True)


class JobPageQuerySerializer(CamelCaseSerializer):
    from_ = InstantField(required=False, help_text="The earliest `endedAt`, inclusive.")
    to = InstantField(required=False, help_text="The latest `endedAt`, exclusive.")
    cursor = CursorField(required=False, help_text="The `next` value of the previous page.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "from_" in attrs and "to" in attrs and attrs["to"] < attrs["from_"]:
            raise serializers.ValidationError({"to": "Must not be before `from`."})
        return attrs


class JobPageSerializer(CamelCaseSerializer):
    results = JobSerializer(many=True)
    next = CursorField(allow_null=True)


class StatusChangeSerializer(CamelCaseSerializer):
    event_id = serializers.UUIDField(help_text="The idempotency key.")
    status = serializers.ChoiceField(JobStatus.choices)
    at = InstantField()
    age_ms = AgeField()
    lat = LatitudeField(required=False, allow_null=True)
    lng = LongitudeField(required=False, allow_null=True)
    cancel_reason = serializers.ChoiceField(CancelReason.choices, required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        reason = attrs.get("cancel_reason")
        if (attrs["status"] == JobStatus.CANCELLED) != (reason is not None):
            raise serializers.ValidationError(
                {"cancelReason": "Required if, and only if, `status` is cancelled."}
            )
        if reason in NON_DRIVER_CANCEL_REASONS:
            raise serializers.ValidationError({"cancelReason": f"A driver cannot use {reason}."})
        if (attrs.get("lat") is None) != (attrs.get("lng") is None):
            raise serializers.ValidationError({"lng": "`lat` and `lng` must be given together."})
        return attrs
