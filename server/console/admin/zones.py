from typing import Any

from django.conf import settings
from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest

from console.actions.fleet import DeleteUnusedRecord
from console.admin.base import ConsoleAdmin
from console.forms.zones import OutlineForm, ZoneForm
from fleet.models import Zone


@admin.register(Zone)
class ZoneAdmin(ConsoleAdmin[Zone]):
    add_label = "Add zone"
    added_message = "Zone added."
    empty_list_message = "A zone is the area in which its drivers get requests."
    is_editable = True
    record_actions = (DeleteUnusedRecord,)

    list_display = ("name", "format_driver_counts", "currency", "time_zone", "dispatch_phone")
    ordering = ("name",)
    search_fields = ("name",)
    search_help_text = "Zone name"

    form = ZoneForm
    preview_form_class = OutlineForm
    change_form_template = "console/zone.html"
    fieldsets = (
        ("Zone", {"fields": (("name", "dispatch_phone"), ("currency", "time_zone"))}),
        (
            "Outline",
            {
                "description": "Draw the area in a map tool, such as QGIS or geojson.io, and "
                "export it as GeoJSON.",
                "fields": ("geojson_file", "geojson"),
            },
        ),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Zone]:
        return Zone.objects.defer("polygon").annotate(
            driver_count=Count("drivers"),
            on_shift_count=Count("drivers", filter=Q(drivers__on_shift=True)),
        )

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"time_zone": settings.TIME_ZONE}

    def save_model(self, request: HttpRequest, obj: Zone, form: Any, change: bool) -> None:
        """Write every column: `polygon` is not a form field, and only the admin edits zones."""
        obj.save()

    @admin.display(description="Drivers on shift", ordering="on_shift_count")
    def format_driver_counts(self, zone: Zone) -> str:
        return "{on_shift_count:,} of {driver_count:,}".format_map(vars(zone))
