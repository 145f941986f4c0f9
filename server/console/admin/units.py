from django.contrib import admin
from django.db.models import Q

from console.actions.fleet import DeleteUnusedRecord, UnpairUnit
from console.admin.base import ConsoleAdmin
from console.admin.lists import TabFilter
from console.forms.fleet import UnitForm
from console.templatetags.console import format_energy, render_link, render_unit_charge
from dispatch.energy import UNIT_RESERVE_SOC
from fleet.models import Unit


class UnitStatusFilter(TabFilter):
    conditions_by_label = {
        "Paired": Q(driver__isnull=False),
        "Not paired": Q(driver__isnull=True),
        "Low charge": Q(last_soc__lte=UNIT_RESERVE_SOC),
    }


@admin.register(Unit)
class UnitAdmin(ConsoleAdmin[Unit]):
    add_label = "Register unit"
    added_message = "Unit registered. A driver can now pair it in the app."
    empty_list_message = "Drivers can pair only the charging units that you register."
    is_editable = True
    record_actions = (UnpairUnit, DeleteUnusedRecord)

    list_display = ("serial", "render_driver", "render_charge", "format_capacity")
    list_filter = (UnitStatusFilter,)
    list_select_related = ("driver",)
    ordering = ("serial",)
    search_fields = ("serial", "driver__display_name")
    search_help_text = "Serial number or driver"

    form = UnitForm
    change_form_template = "console/unit.html"
    fieldsets = (("Charging unit", {"fields": (("serial", "capacity_kwh"), "public_key")}),)

    @admin.display(description="Paired with", ordering="driver__display_name")
    def render_driver(self, unit: Unit) -> str:
        return render_link(getattr(unit, "driver", None))

    @admin.display(description="Charge", ordering="last_soc")
    def render_charge(self, unit: Unit) -> str:
        return render_unit_charge(unit)

    @admin.display(description="Capacity", ordering="capacity_kwh")
    def format_capacity(self, unit: Unit) -> str:
        return format_energy(unit.capacity_kwh)
