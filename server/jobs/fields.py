"""Serializer fields of the job endpoints."""

import uuid
from typing import Any

from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import MAX_AGE_MS, FiniteFloatField, InstantField
from jobs.history import Cursor


class AgeField(FiniteFloatField):
    """Clamps instead of rejecting: a change of the device clock must not lose a queued write."""

    def __init__(self) -> None:
        super().__init__(
            required=False, allow_null=True, help_text="Time that the write spent in the outbox."
        )

    def to_internal_value(self, data: Any) -> int:
        return round(max(0, min(super().to_internal_value(data), MAX_AGE_MS)))


@extend_schema_field(str)
class CursorField(serializers.Field[Cursor, str, str, Any]):
    def to_representation(self, value: Cursor) -> str:
        return urlsafe_base64_encode(f"{value.ended_at.isoformat()}|{value.job_id}".encode())

    def to_internal_value(self, data: str) -> Cursor:
        try:
            ended_at, job_id = urlsafe_base64_decode(data).decode().split("|")
            return Cursor(InstantField().run_validation(ended_at), uuid.UUID(job_id))
        except (ValueError, serializers.ValidationError) as error:
            raise serializers.ValidationError("Expected the `next` value of a page.") from error
