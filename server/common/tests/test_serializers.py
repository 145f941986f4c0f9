from datetime import UTC, datetime

import pytest
from rest_framework import serializers

from common.error_handlers import handle_api_exception
from common.fields import FiniteFloatField, InstantField
from common.serializers import CamelCaseSerializer, validate_input


class SampleSerializer(CamelCaseSerializer):
    peak_kw = serializers.IntegerField()
    is_fast = serializers.SerializerMethodField()

    def get_is_fast(self, sample):
        return sample["peak_kw"] > 22

    def validate_peak_kw(self, value):
        if value < 0:
            raise serializers.ValidationError("Must not be negative.")
        return value


class BatchSerializer(CamelCaseSerializer):
    power_samples = SampleSerializer(many=True)


def test_output_keys_are_camel_case():
    data = BatchSerializer({"power_samples": [{"peak_kw": 50}]}).data

    assert data == {"powerSamples": [{"peakKw": 50, "isFast": True}]}


def test_validated_keys_are_snake_case():
    data = validate_input(BatchSerializer, {"powerSamples": [{"peakKw": 50}]})

    assert data == {"power_samples": [{"peak_kw": 50}]}


def test_error_of_a_nested_field_hook_has_a_dotted_path():
    with pytest.raises(serializers.ValidationError) as error:
        validate_input(BatchSerializer, {"powerSamples": [{"peakKw": 1}, {"peakKw": -1}]})

    assert handle_api_exception(error.value, {}).data == {
        "code": "invalid_request",
        "detail": "powerSamples.1.peakKw: Must not be negative.",
        "fields": {"powerSamples.1.peakKw": ["Must not be negative."]},
    }


@pytest.mark.parametrize(
    "value", ["NaN", "inf", float("inf"), True, pytest.param(10**400, id="huge")]
)
def test_finite_float_field_refuses(value):
    with pytest.raises(serializers.ValidationError):
        FiniteFloatField().run_validation(value)


def test_instant_field_applies_the_offset():
    instant = InstantField().run_validation("2026-10-12T00:30:00+02:00")

    assert instant == datetime(2026, 10, 11, 22, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    "value",
    ["2026-10-12T00:30:00", "2026-10-12", "0001-01-01T00:00+14:00", "9999-12-31T23:59-12:00", 5],
)
def test_instant_field_refuses(value):
    with pytest.raises(serializers.ValidationError):
        InstantField().run_validation(value)
