from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from reports.metrics import MetricsPeriod
from reports.periods import DATE_VALIDATORS

# available_timezones() reads the file system on every call.
get_time_zone_names = cache(available_timezones)


class MetricsQuerySerializer(CamelCaseSerializer):
    period = serializers.ChoiceField(MetricsPeriod.choices)
    date = serializers.DateField(
        required=False,
        validators=DATE_VALIDATORS,
        help_text="Any day of the period. The default is today.",
    )
    time_zone = serializers.CharField(
        required=False, help_text="An IANA name. The default is the time zone of the driver's zone."
    )

    def validate_time_zone(self, name: str) -> ZoneInfo:
        if name not in get_time_zone_names():
            raise serializers.ValidationError("Expected an IANA name such as Europe/Berlin.")
        return ZoneInfo(name)


class MetricsDaySerializer(CamelCaseSerializer):
    date = serializers.DateField()
    job_count = serializers.IntegerField()
    energy_kwh = serializers.DecimalField(max_digits=None, decimal_places=3)
    earnings = serializers.DecimalField(max_digits=None, decimal_places=2)


class MetricsSerializer(CamelCaseSerializer):
    period = serializers.ChoiceField(MetricsPeriod.choices)
    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="Inclusive.")
    currency = serializers.CharField()
    job_count = serializers.IntegerField(help_text="Completed jobs only.")
    energy_kwh = serializers.DecimalField(max_digits=None, decimal_places=3)
    earnings = serializers.DecimalField(max_digits=None, decimal_places=2)
    average_response_seconds = serializers.FloatField(allow_null=True)
    acceptance_rate = serializers.FloatField(allow_null=True, help_text="From 0 to 1.")
    days = MetricsDaySerializer(many=True)
