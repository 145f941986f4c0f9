"""List pagination and filters whose cost does not depend on the size of the table."""

from datetime import date
from typing import Any, ClassVar
from uuid import UUID

from django import forms
from django.contrib import admin
from django.contrib.admin.options import IncorrectLookupParameters
from django.contrib.admin.views.main import PAGE_VAR, ChangeList
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils import timezone
from django.utils.text import slugify

from fleet.models import Driver, Zone
from reports.periods import DATE_VALIDATORS, Period

MAX_PAGE_NUMBER = 200


class UncountedChangeList(ChangeList):
    """Detects the next page by reading one extra row, instead of counting the table."""

    def get_results(self, request: HttpRequest) -> None:
        if not 1 <= self.page_num <= MAX_PAGE_NUMBER:
            raise IncorrectLookupParameters
        offset = (self.page_num - 1) * self.list_per_page
        rows = list(self.queryset[offset : offset + self.list_per_page + 1])
        self.result_list = rows[: self.list_per_page]
        self.result_count = len(self.result_list)
        self.first_row_number = offset + 1
        self.last_row_number = offset + self.result_count
        self.has_more_rows = len(rows) > self.list_per_page

    def get_previous_url(self) -> str | None:
        return self.get_query_string({PAGE_VAR: self.page_num - 1}) if self.page_num > 1 else None

    def get_next_url(self) -> str | None:
        has_next_page = self.has_more_rows and self.page_num < MAX_PAGE_NUMBER
        return self.get_query_string({PAGE_VAR: self.page_num + 1}) if has_next_page else None


class TabFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "show"
    template = "console/filters/tabs.html"
    conditions_by_label: ClassVar[dict[str, Q]]

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(slugify(label), label) for label in self.conditions_by_label]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        for label, condition in self.conditions_by_label.items():
            if slugify(label) == self.value():
                return queryset.filter(condition)
        return queryset


class ForeignKeyFilter(admin.SimpleListFilter):
    """Filters by the UUID foreign key that `parameter_name` names."""

    template = "console/filters/select.html"

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if not self.value():
            return queryset
        record_id = parse_uuid(self.value())
        if record_id is None:
            raise IncorrectLookupParameters
        return queryset.filter(**{f"{self.parameter_name}_id": record_id})


class ZoneFilter(ForeignKeyFilter):
    title = parameter_name = "zone"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        zones = Zone.objects.order_by("name").values_list("id", "name")
        return [(str(zone_id), name) for zone_id, name in zones]


class SelectedDriverFilter(ForeignKeyFilter):
    """Lists only the driver in the URL, because a fleet can have thousands."""

    title = parameter_name = "driver"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        driver_id = parse_uuid(self.value())
        drivers = Driver.objects.filter(id=driver_id) if driver_id else Driver.objects.none()
        return [(str(driver.id), driver.display_name) for driver in drivers]


class RequestDateFilter(admin.SimpleListFilter):
    title = "Up to"
    parameter_name = "until"
    template = "console/filters/date.html"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return []

    def has_output(self) -> bool:
        return True

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if not self.value():
            return queryset
        try:
            day: date = forms.DateField(validators=DATE_VALIDATORS).clean(self.value())
        except forms.ValidationError as error:
            raise IncorrectLookupParameters from error
        return queryset.filter(
            requested_at__lt=Period(day, day, timezone.get_default_timezone()).end
        )


def parse_uuid(text: str | None) -> UUID | None:
    try:
        return UUID(text or "")
    except ValueError:
        return None
