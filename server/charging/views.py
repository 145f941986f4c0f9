import uuid

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from charging.serializers import (
    SessionEndSerializer,
    SessionStartSerializer,
    TelemetryUploadSerializer,
    UnitJobsSerializer,
    UnitRecordSerializer,
)
from charging.session_ends import SessionEnd, end_session
from charging.sessions import SessionStart, TelemetryReport, start_session, store_telemetry
from charging.unit_records import UnitRecord, list_unit_job_ids, store_unit_record
from common.serializers import validate_input
from fleet.api import DriverUploadView, DriverView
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


class UnitRecordsView(DriverView):
    @extend_schema(operation_id="listUnitJobs", responses=UnitJobsSerializer)
    def get(self, request: Request) -> Response:
        """List the finished jobs, of any driver, whose meter record the paired unit may hold."""
        job_ids = list_unit_job_ids(self.driver.unit_id)
        return Response(UnitJobsSerializer({"job_ids": job_ids}).data)

    @extend_schema(
        operation_id="uploadUnitRecord", request=UnitRecordSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Store the paired unit's signed meter record of a finished job, and pay its driver."""
        record = UnitRecord(**validate_input(UnitRecordSerializer, request.data))
        store_unit_record(self.driver.unit_id, record)
        return Response(status=204)
