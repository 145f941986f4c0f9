import re
from typing import Any

from django.contrib import admin
from django.db.models import Prefetch, Q, QuerySet
from django.http import HttpRequest

from charging.models import ChargeSession
from charging.pay import get_session_energy_kwh
from console.actions.jobs import ApproveJob, CancelJob, CloseJob, CorrectJob, FlagJob, RedispatchJob
from console.admin.base import ConsoleAdmin
from console.admin.lists import (
    RequestDateFilter,
    SelectedDriverFilter,
    TabFilter,
    ZoneFilter,
    parse_uuid,
)
from console.forms.jobs import JobForm, LocationPreviewForm
from console.maps import create_location_map, format_coordinate
from console.templatetags.console import (
    format_energy,
    format_money,
    format_target,
    format_time,
    render_job_status,
    render_link,
    render_with_caption,
)
from console.views import get_actor
from fleet.models import Zone
from jobs.dispatcher_actions import create_job
from jobs.models import ACTIVE_STATUSES, WAITING_STATUSES, Job, JobStatus
from jobs.services import get_request_jobs
from notifications.models import PushMessage

MAX_OFFER_COUNT = 50
# The app shows drivers the first 8 characters of a job's id.
JOB_REFERENCE_PATTERN = re.compile(r"#?([0-9a-fA-F]{8})")


class JobStatusFilter(TabFilter):
    conditions_by_label = {
        "Waiting": Q(status__in=WAITING_STATUSES),
        "Active": Q(status__in=ACTIVE_STATUSES),
        "Flagged": Q(is_flagged=True),
        "Completed": Q(status=JobStatus.COMPLETED),
        "Cancelled": Q(status=JobStatus.CANCELLED),
        "Failed": Q(status=JobStatus.FAILED),
    }


@admin.register(Job)
class JobAdmin(ConsoleAdmin[Job]):
    add_label = "Create request"
    added_message = "Request created."
    empty_list_message = "Requests from the customer app and from this site appear here."
    record_actions = (ApproveJob, CorrectJob, RedispatchJob, FlagJob, CloseJob, CancelJob)

    # No column is sortable: only the orderings of get_ordering have an index.
    list_display = (
        "render_vehicle",
        "render_status",
        "render_driver",
        "format_zone",
        "format_request_time",
        "render_energy",
        "format_earnings",
    )
    list_filter = (JobStatusFilter, ZoneFilter, SelectedDriverFilter, RequestDateFilter)
    search_help_text = "Plate ending, customer or job reference"

    form = JobForm
    preview_form_class = LocationPreviewForm
    add_form_template = "console/job_form.html"
    change_form_template = "console/job.html"
    fieldsets = (
        ("Customer and location", {"fields": ("customer_ref", "location", "parking_note")}),
        (
            "Vehicle",
            {"fields": (("vehicle_make", "vehicle_model"), ("vehicle_color", "plate_suffix"))},
        ),
        (
            "Charge",
            {
                "description": "Give at least one target. With both, the charge stops at the "
                "first. The battery’s figures improve the driver’s payout estimate.",
                "fields": (("target_kwh", "target_soc"), ("vehicle_capacity_kwh", "vehicle_soc")),
            },
        ),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Job]:
        return Job.objects.prefetch_related("driver", Prefetch("zone", Zone.objects.only("name")))

    def get_ordering(self, request: HttpRequest) -> tuple[str, ...]:
        return ("-ended_at", "-id") if request.GET.get("driver") else ("-requested_at", "-id")

    def get_search_condition(self, search_term: str) -> Q:
        condition = Q(customer_ref=search_term) | Q(plate_suffix__iexact=search_term)
        if job_id := parse_uuid(search_term):
            condition |= Q(id=job_id) | Q(root_job=job_id)
        elif match := JOB_REFERENCE_PATTERN.fullmatch(search_term):
            condition |= Q(id__range=(match[1].ljust(32, "0"), match[1].ljust(32, "f")))
        return condition

    def save_model(self, request: HttpRequest, obj: Job, form: Any, change: bool) -> None:
        create_job(obj, actor=get_actor(request))

    def get_record_context(self, record: Job) -> dict[str, Any]:
        points = {"vehicle": record.location}
        if record.status in ACTIVE_STATUSES and record.driver and record.driver.last_location:
            points["van"] = record.driver.last_location
        offers = record.offers.select_related("driver").order_by("-created_at")
        session = ChargeSession.objects.filter(job=record).first()
        is_charging = record.status == JobStatus.CHARGING
        return {
            "job": record,
            "delivered_kwh": get_session_energy_kwh(session)
            if session and is_charging
            else record.energy_kwh,
            "map": create_location_map(points, format_coordinate(record.location)),
            "request_jobs": get_request_jobs(record.request_id).select_related("driver"),
            "offers": offers[:MAX_OFFER_COUNT],
            "offer_count": offers.count(),
            "session": session,
            "pushes": PushMessage.objects.filter(stream=str(record.request_id)).order_by("id"),
            "audit_entries": record.audit_entries.select_related("actor"),
            "statement_lines": record.statement_lines.select_related("statement").order_by("id"),
        }

    @admin.display(description="Vehicle")
    def render_vehicle(self, job: Job) -> str:
        return render_with_caption(job, job.customer_ref)

    @admin.display(description="Status")
    def render_status(self, job: Job) -> str:
        return render_job_status(job)

    @admin.display(description="Driver")
    def render_driver(self, job: Job) -> str:
        return render_link(job.driver)

    @admin.display(description="Zone")
    def format_zone(self, job: Job) -> str | None:
        return job.zone.name if job.zone else None

    @admin.display(description="Requested")
    def format_request_time(self, job: Job) -> str:
        return format_time(job.requested_at)

    @admin.display(description="Energy")
    def render_energy(self, job: Job) -> str:
        return render_with_caption(format_energy(job.energy_kwh), f"Target: {format_target(job)}")

    @admin.display(description="Earnings")
    def format_earnings(self, job: Job) -> str | None:
        return format_money(job.earnings, job.currency) if job.energy_kwh else None
