from zoneinfo import ZoneInfo

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.serializers import validate_input
from fleet.api import DriverView
from reports.metrics import calculate_metrics
from reports.serializers import MetricsQuerySerializer, MetricsSerializer


class MetricsView(DriverView):
    @extend_schema(
        operation_id="getMetrics", parameters=[MetricsQuerySerializer], responses=MetricsSerializer
    )
    def get(self, request: Request) -> Response:
        """Return the driver's totals for a calendar day, or for a week that starts on Monday."""
        query = validate_input(MetricsQuerySerializer, request.query_params)
        time_zone = query.get("time_zone") or ZoneInfo(self.driver.zone.time_zone)
        day = query.get("date") or timezone.localdate(timezone=time_zone)
        metrics = calculate_metrics(self.driver, query["period"], day, time_zone)
        return Response(MetricsSerializer(metrics).data)
