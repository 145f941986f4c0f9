from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo, available_timezones

from django.conf import settings
from django.contrib import admin
from django.db.models import Count, F, Q, Sum
from django.http import HttpRequest
from django.urls import URLPattern, path
from django.utils import timezone

from console.admin.base import ConsoleAdmin
from console.forms.statements import StatementForm
from console.templatetags.console import format_period, format_time, render_statement_status
from console.views import download_statement, get_actor
from fleet.models import Zone
from reports.models import Statement
from reports.statements import request_statement

MAX_DRIVER_COUNT = 100


@admin.register(Statement)
class StatementAdmin(ConsoleAdmin[Statement]):
    add_label = "Request statement"
    added_message = "Statement requested."
    empty_list_message = "A statement lists what each driver is owed for a period, as CSV files."

    list_display = ("format_days", "render_status", "time_zone", "format_creation", "created_by")
    list_select_related = ("created_by",)

    form = StatementForm
    add_form_template = "admin/change_form.html"
    change_form_template = "console/statement.html"
    fieldsets = (
        (
            "Period",
            {
                "description": "A statement is final, and each amount is stated once. It also "
                "pays earlier jobs that no statement has paid. A job that syncs, is approved or is "
                "corrected later appears in the next statement.",
                "fields": (("start_date", "end_date"), "time_zone"),
            },
        ),
    )

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(download_statement)
        return [
            path("<uuid:statement_id>/<slug:kind>.csv", view, name="reports_statement_download"),
            *super().get_urls(),
        ]

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        """Propose last week, in the time zone of the latest statement or else of a zone."""
        # A zone that was written with plain SQL may name an unknown time zone.
        zones = Zone.objects.filter(time_zone__in=available_timezones()).order_by("name")
        source = Statement.objects.first() or zones.first()
        time_zone = source.time_zone if source else settings.TIME_ZONE
        today = timezone.localdate(timezone=ZoneInfo(time_zone))
        last_sunday = today - timedelta(days=today.isoweekday())
        return {
            "start_date": last_sunday - timedelta(days=6),
            "end_date": last_sunday,
            "time_zone": time_zone,
        }

    def save_model(self, request: HttpRequest, obj: Statement, form: Any, change: bool) -> None:
        request_statement(obj, actor=get_actor(request))

    def get_record_context(self, record: Statement) -> dict[str, Any]:
        sums = {"total": Sum("amount"), "job_count": Count("id")}
        carried_amount = Sum("amount", filter=Q(job__ended_at__lt=record.period.start))
        totals = record.lines.values("currency").annotate(**sums, carried_amount=carried_amount)
        driver_lines = record.lines.values(
            "currency", driver_id=F("job__driver"), name=F("job__driver__display_name")
        )
        return {
            "title": format_period(record),
            "totals": totals.order_by("currency"),
            "driver_totals": driver_lines.annotate(**sums).order_by("name")[:MAX_DRIVER_COUNT],
            "max_driver_count": MAX_DRIVER_COUNT,
        }

    @admin.display(description="Period", ordering="start_date")
    def format_days(self, statement: Statement) -> str:
        return format_period(statement)

    @admin.display(description="Status")
    def render_status(self, statement: Statement) -> str:
        return render_statement_status(statement)

    @admin.display(description="Created", ordering="created_at")
    def format_creation(self, statement: Statement) -> str:
        return format_time(statement.created_at)
