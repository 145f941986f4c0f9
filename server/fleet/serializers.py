from rest_framework import serializers

from accounts.serializers import RefreshTokenSerializer
from common.fields import MAX_AGE_MS, FiniteFloatField, LatitudeField, LongitudeField
from common.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from fleet.models import Driver


class PolygonSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(["Polygon"])
    coordinates = serializers.ListField(
        child=serializers.ListField(child=serializers.ListField(child=serializers.FloatField())),
        help_text="Rings of [longitude, latitude] positions: the boundary, then any holes.",
    )


class ZoneSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    polygon = PolygonSerializer()
    currency = serializers.CharField()
    time_zone = serializers.CharField()
    dispatch_phone = serializers.CharField(help_text="Empty if the zone has none.")


class UnitSerializer(CamelCaseSerializer):
    id = serializers.CharField(source="serial")
    capacity_kwh = serializers.DecimalField(max_digits=7, decimal_places=3)
    last_soc = serializers.IntegerField(allow_null=True)


class DriverSerializer(CamelCaseModelSerializer[Driver]):
    email = serializers.EmailField(source="user.email")
    zone = ZoneSerializer()
    unit = UnitSerializer(allow_null=True)

    class Meta:
        model = Driver
        fields = (
            "id",
            "display_name",
            "email",
            "status",
            "rate_per_kwh",
            "van_plate",
            "on_shift",
            "zone",
            "unit",
        )


class SignOutSerializer(RefreshTokenSerializer):
    has_unsent_writes = serializers.BooleanField(
        required=False,
        help_text="The phone keeps writes for the next sign-in, so an active job has ended there.",
    )


class UnitPairingSerializer(CamelCaseSerializer):
    unit_id = serializers.CharField(max_length=64, help_text="The unit's serial number.")


class ShiftChangeSerializer(CamelCaseSerializer):
    on_shift = serializers.BooleanField()


class LocationReportSerializer(CamelCaseSerializer):
    lat = LatitudeField()
    lng = LongitudeField()
    accuracy_m = FiniteFloatField(min_value=0, allow_null=True)
    age_ms = FiniteFloatField(
        min_value=0, max_value=MAX_AGE_MS, help_text="Time since the fix was measured."
    )
    unit_soc = serializers.IntegerField(min_value=0, max_value=100, required=False, allow_null=True)


class PushTokenSerializer(CamelCaseSerializer):
    push_token = serializers.CharField(max_length=4096, allow_null=True)
