from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from rest_framework import serializers

from charging.models import EndReason
from common.fields import MAX_AGE_MS, InstantField
from common.serializers import CamelCaseSerializer
from jobs.fields import AgeField

MAX_METER_WH = 2**53 - 1
MAX_MEASUREMENT = Decimal(999_999_999)
MAX_SUMMARIES_PER_UPLOAD = 1440


class MeasurementField(serializers.DecimalField):
    """Rounds and clamps instead of rejecting, so that a faulty sensor loses no meter record."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=None, decimal_places=3, rounding=ROUND_HALF_UP, **kwargs)

    def validate_precision(self, value: Decimal) -> Decimal:
        return max(-MAX_MEASUREMENT, min(value, MAX_MEASUREMENT))


class ReportedSocField(serializers.IntegerField):
    def __init__(self) -> None:
        super().__init__(
            required=False, allow_null=True, help_text="A value outside 0 to 100 means unknown."
        )

    def run_validation(self, data: Any = serializers.empty) -> Any:
        soc = super().run_validation(data)
        return soc if soc in range(101) else None


class SessionStartSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="The idempotency key.")
    job_id = serializers.UUIDField()
    unit_id = serializers.CharField(max_length=64)
    started_at = InstantField()
    age_ms = AgeField()
    meter_start_wh = serializers.IntegerField(min_value=0, max_value=MAX_METER_WH)
    start_soc = ReportedSocField()


class TelemetryReportSerializer(CamelCaseSerializer):
    t = InstantField(help_text="The idempotency key within the session.")
    kw = MeasurementField()
    kwh = MeasurementField(help_text="Cumulative from the start of the session.")
    soc = ReportedSocField()


class TelemetryUploadSerializer(CamelCaseSerializer):
    summaries = serializers.ListSerializer[Any](
        child=TelemetryReportSerializer(), max_length=MAX_SUMMARIES_PER_UPLOAD
    )


class SessionEndSerializer(CamelCaseSerializer):
    ended_at = InstantField()
    age_ms = AgeField()
    end_reason = serializers.ChoiceField(EndReason.choices)
    meter_stop_wh = serializers.IntegerField(min_value=0, max_value=MAX_METER_WH)
    peak_kw = MeasurementField()
    end_soc = ReportedSocField()
    meter_signature = serializers.CharField(
        max_length=256, required=False, allow_null=True, allow_blank=True
    )


class UnitJobsSerializer(CamelCaseSerializer):
    job_ids = serializers.ListField(child=serializers.UUIDField())


class UnitRecordSerializer(CamelCaseSerializer):
    job_id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    age_ms = serializers.IntegerField(
        min_value=0, max_value=MAX_AGE_MS, help_text="Time since the start of the session."
    )
    elapsed_ms = serializers.IntegerField(
        min_value=0, max_value=MAX_AGE_MS, help_text="The duration of the session."
    )
    meter_start_wh = serializers.IntegerField(min_value=0, max_value=MAX_METER_WH)
    meter_stop_wh = serializers.IntegerField(min_value=0, max_value=MAX_METER_WH)
    start_soc = ReportedSocField()
    end_soc = ReportedSocField()
    peak_kw = MeasurementField()
    end_reason = serializers.ChoiceField(EndReason.choices)
    meter_signature = serializers.CharField(max_length=256)


class ChargeSessionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    unit_id = serializers.CharField()
    started_at = InstantField()
    ended_at = InstantField(allow_null=True)
    meter_start_wh = serializers.IntegerField()
    meter_stop_wh = serializers.IntegerField(allow_null=True)
    start_soc = serializers.IntegerField(allow_null=True)
    end_soc = serializers.IntegerField(allow_null=True)
    energy_kwh = serializers.DecimalField(max_digits=None, decimal_places=3)
    peak_kw = serializers.DecimalField(max_digits=None, decimal_places=3)
    end_reason = serializers.ChoiceField(EndReason.choices, allow_null=True)
    is_signed = serializers.BooleanField()


class TelemetrySummarySerializer(CamelCaseSerializer):
    t = serializers.DateTimeField()
    kw = serializers.DecimalField(max_digits=None, decimal_places=3)
    kwh = serializers.DecimalField(max_digits=None, decimal_places=3)
    soc = serializers.IntegerField(allow_null=True)
