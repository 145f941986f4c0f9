import uuid

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from charging.unit_tokens import issue_unit_token
from common.serializers import validate_input
from fleet.api import DriverUploadView, DriverView
from jobs.history import get_job_page
from jobs.serializers import (
    ActiveJobSerializer,
    JobDetailSerializer,
    JobPageQuerySerializer,
    JobPageSerializer,
    JobSerializer,
    StatusChangeSerializer,
)
from jobs.status_changes import StatusChange, apply_status_change
from jobs.statuses import ACTIVE_STATUSES


class JobListView(DriverView):
    @extend_schema(
        operation_id="listJobs", parameters=[JobPageQuerySerializer], responses=JobPageSerializer
    )
    def get(self, request: Request) -> Response:
        """List the driver's completed, cancelled and failed jobs, newest first, 50 a page."""
        query = validate_input(JobPageQuerySerializer, request.query_params)
        page = get_job_page(self.driver, query.get("from_"), query.get("to"), query.get("cursor"))
        return Response(JobPageSerializer(page).data)


class ActiveJobView(DriverView):
    @extend_schema(operation_id="getActiveJob", responses=ActiveJobSerializer)
    def get(self, request: Request) -> Response:
        """Return the job in progress with a new unit token. Both are null if there is none."""
        job = self.driver.jobs.filter(status__in=ACTIVE_STATUSES).select_related("session").first()
        unit_token = issue_unit_token(job) if job else None
        return Response(ActiveJobSerializer({"job": job, "unit_token": unit_token}).data)


class JobDetailView(DriverUploadView):
    @extend_schema(operation_id="getJob", responses=JobDetailSerializer)
    def get(self, request: Request, id: uuid.UUID) -> Response:
        """Return one of the driver's jobs with its events, telemetry and pay adjustments."""
        job = get_object_or_404(self.driver.jobs.select_related("session"), id=id)
        return Response(JobDetailSerializer(job).data)


class JobStatusView(DriverUploadView):
    @extend_schema(
        operation_id="changeJobStatus", request=StatusChangeSerializer, responses=JobSerializer
    )
    def post(self, request: Request, id: uuid.UUID) -> Response:
        """Move a job to en_route, arriving, on_site, completed or cancelled, once per `eventId`."""
        change = StatusChange(**validate_input(StatusChangeSerializer, request.data))
        return Response(JobSerializer(apply_status_change(self.driver, id, change)).data)
