import uuid

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from charging.serializers import (
    SessionEndSerializer,
    SessionStartSerializer,
    TelemetryUploadSerializer,
)
from charging.session_ends import SessionEnd, end_session
from charging.sessions import SessionStart, TelemetryReport, start_session, store_telemetry
from common.serializers import validate_input
from fleet.api import DriverUploadView
from jobs.serializers import JobSerializer


class SessionStartView(DriverUploadView):
    @extend_schema(
        operation_id="startSession", request=SessionStartSerializer, responses=JobSerializer
    )
    def post(self, request: Request) -> Response:
        """Store the start of a charge and move its job to `charging`, unless the job has ended."""
        start = SessionStart(**validate_input(SessionStartSerializer, request.data))
        return Response(JobSerializer(start_session(self.driver, start)).data)


class TelemetryView(DriverUploadView):
    @extend_schema(
        operation_id="uploadTelemetry", request=TelemetryUploadSerializer, responses={204: None}
    )
    def post(self, request: Request, id: uuid.UUID) -> Response:
        """Store up to 1,440 one-minute summaries. A repeated `t` is ignored."""
        summaries = validate_input(TelemetryUploadSerializer, request.data)["summaries"]
        store_telemetry(self.driver, id, [TelemetryReport(**summary) for summary in summaries])
        return Response(status=204)


class SessionEndView(DriverUploadView):
    @extend_schema(operation_id="endSession", request=SessionEndSerializer, responses=JobSerializer)
    def post(self, request: Request, id: uuid.UUID) -> Response:
        """Store the meter record, calculate the pay and move the job to `charged` or `failed`."""
        end = SessionEnd(**validate_input(SessionEndSerializer, request.data))
        return Response(JobSerializer(end_session(self.driver, id, end)).data)
