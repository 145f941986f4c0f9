import logging

from django.db import Error as DatabaseError
from django.db.models import TextChoices
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from common.api import PublicView
from common.serializers import CamelCaseSerializer
from dispatch.heartbeat import is_worker_alive
from routing.road_data import find_road_data

logger = logging.getLogger(__name__)


class ComponentStatus(TextChoices):
    OK = "ok"
    UNAVAILABLE = "unavailable"


class HealthSerializer(CamelCaseSerializer):
    is_healthy = serializers.BooleanField(help_text="True when every component is `ok`.")
    database = serializers.ChoiceField(ComponentStatus.choices)
    dispatch_worker = serializers.ChoiceField(ComponentStatus.choices)
    road_data = serializers.ChoiceField(ComponentStatus.choices)


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        """Report each component. Only a database failure gives 503: jobs go on without the rest."""
        results = _check_components()
        health = {
            name: ComponentStatus.OK if is_available else ComponentStatus.UNAVAILABLE
            for name, is_available in results.items()
        }
        serializer = HealthSerializer({"is_healthy": all(results.values()), **health})
        return Response(serializer.data, status=200 if results["database"] else 503)


def _check_components() -> dict[str, bool]:
    has_road_data = find_road_data() is not None
    try:
        return {"database": True, "dispatch_worker": is_worker_alive(), "road_data": has_road_data}
    except DatabaseError as error:
        logger.error("Database unavailable: %s", error)
        return {"database": False, "dispatch_worker": False, "road_data": has_road_data}
