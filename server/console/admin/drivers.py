from typing import Any

from django.contrib import admin
from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from console.actions.fleet import ReinstateDriver, ResendInvitation, SuspendDriver
from console.admin.base import ConsoleAdmin
from console.admin.lists import TabFilter, ZoneFilter
from console.driver_states import annotate_driver_states
from console.forms.fleet import DriverForm
from console.maps import create_location_map, format_coordinate
from console.services import readdress_invitation
from console.templatetags.console import (
    format_money,
    format_time_ago,
    render_driver_state,
    render_link,
    render_unit_charge,
    render_with_caption,
)
from fleet.models import Driver, DriverStatus
from fleet.services import register_driver

LATEST_JOB_COUNT = 5


class DriverStatusFilter(TabFilter):
    conditions_by_label = {
        "On shift": Q(on_shift=True),
        "Off shift": Q(on_shift=False, status=DriverStatus.ACTIVE),
        "Invited": Q(user__password__startswith=UNUSABLE_PASSWORD_PREFIX),
        "Suspended": Q(status=DriverStatus.SUSPENDED),
    }


@admin.register(Driver)
class DriverAdmin(ConsoleAdmin[Driver]):
    add_label = "Register driver"
    added_message = "Driver registered. The invitation is on its way."
    empty_list_message = "A driver whom you register gets an invitation by email."
    is_editable = True
    record_actions = (ResendInvitation, ReinstateDriver, SuspendDriver)

    list_display = (
        "render_name",
        "render_state",
        "format_zone",
        "render_unit",
        "render_charge",
        "format_last_contact",
        "format_rate",
    )
    list_filter = (DriverStatusFilter, ZoneFilter)
    ordering = ("display_name",)
    search_fields = ("display_name", "user__email", "van_plate", "unit__serial")
    search_help_text = "Name, email, van plate or unit"

    form = DriverForm
    change_form_template = "console/driver.html"
    fieldsets = (
        ("Account", {"fields": ("display_name", "email")}),
        ("Work", {"fields": (("zone", "van_plate"), "rate_per_kwh")}),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Driver]:
        return annotate_driver_states(Driver.objects.all())

    def save_model(self, request: HttpRequest, obj: Driver, form: Any, change: bool) -> None:
        if not change:
            obj.pk = register_driver(**form.cleaned_data).pk
            return
        super().save_model(request, obj, form, change)
        if "email" in form.changed_data:
            readdress_invitation(obj.user, form.cleaned_data["email"])

    def get_record_context(self, record: Driver) -> dict[str, Any]:
        location = record.last_location if record.on_shift else None
        return {
            "latest_jobs": record.jobs.order_by("-ended_at", "-id")[:LATEST_JOB_COUNT],
            "map": location and create_location_map({"van": location}, format_coordinate(location)),
        }

    @admin.display(description="Driver", ordering="display_name")
    def render_name(self, driver: Driver) -> str:
        return render_with_caption(driver, driver.user.email)

    @admin.display(description="Status")
    def render_state(self, driver: Driver) -> str:
        return render_driver_state(driver)

    @admin.display(description="Zone", ordering="zone__name")
    def format_zone(self, driver: Driver) -> str:
        return driver.zone.name

    @admin.display(description="Unit", ordering="unit")
    def render_unit(self, driver: Driver) -> str:
        return render_link(driver.unit)

    @admin.display(description="Unit charge", ordering="unit__last_soc")
    def render_charge(self, driver: Driver) -> str:
        return render_unit_charge(driver.unit)

    @admin.display(description="Last contact", ordering="last_seen_at")
    def format_last_contact(self, driver: Driver) -> str:
        return format_time_ago(driver.last_seen_at)

    @admin.display(description="Rate per kWh", ordering="rate_per_kwh")
    def format_rate(self, driver: Driver) -> str:
        return format_money(driver.rate_per_kwh, driver.zone.currency)
