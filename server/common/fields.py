import math
from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

# The lower bound admits a device whose clock was reset to the Unix epoch.
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)
MAX_AGE_MS = 365 * 24 * 3600 * 1000


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class InstantField(serializers.DateTimeField):
    """An ISO 8601 date and time with a UTC offset, from MIN_INSTANT to MAX_INSTANT."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            raise serializers.ValidationError("A UTC offset such as Z or +02:00 is required.")
        if not MIN_INSTANT <= value < MAX_INSTANT:
            raise serializers.ValidationError(
                f"The year must be from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}."
            )
        return value.astimezone(UTC)
