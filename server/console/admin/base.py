from collections.abc import Sequence
from functools import partial
from typing import Any, ClassVar

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.models import LogEntry
from django.contrib.admin.options import get_content_type_for_model
from django.db import IntegrityError
from django.db.models import Field, Model, Q, QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.urls import URLPattern, path
from django.utils.text import capfirst

from common.errors import ApiError
from console.actions.base import RecordAction
from console.admin.lists import UncountedChangeList
from console.links import get_record_url, get_url_name
from console.submissions import handle_submission_once
from console.views import PreviewForm, confirm_action, get_actor, render_preview

HISTORY_ROW_COUNT = 20
MAX_SEARCH_LENGTH = 128


class ConsoleAdmin[RecordT: Model](admin.ModelAdmin[RecordT]):
    """A list, an add form and a record page with `record_actions`. It has no bulk actions."""

    actions = None
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER

    add_label: ClassVar[str] = ""
    added_message: ClassVar[str] = ""
    empty_list_message: ClassVar[str]
    is_editable: ClassVar[bool] = False
    preview_form_class: ClassVar[type[PreviewForm] | None] = None
    record_actions: ClassVar[Sequence[type[RecordAction[Any]]]] = ()

    def get_urls(self) -> list[URLPattern]:
        create_name = partial(get_url_name, self.model)
        urls = [
            path(
                f"<str:object_id>/{action_class.slug}/",
                self.admin_site.admin_view(confirm_action),
                {"model_admin": self, "action_class": action_class},
                name=create_name(action_class.slug),
            )
            for action_class in self.record_actions
        ]
        if self.preview_form_class:
            view = self.admin_site.admin_view(render_preview)
            arguments = {"model_admin": self, "form_class": self.preview_form_class}
            urls.append(path("preview/", view, arguments, name=create_name("preview")))
        inherited_names = {create_name(name) for name in ("changelist", "change")}
        if self.add_label:
            inherited_names.add(create_name("add"))
        return urls + [url for url in super().get_urls() if url.name in inherited_names]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return bool(self.add_label) and super().has_add_permission(request)

    def has_change_permission(self, request: HttpRequest, obj: RecordT | None = None) -> bool:
        return self.is_editable and super().has_change_permission(request, obj)

    def has_delete_permission(self, request: HttpRequest, obj: RecordT | None = None) -> bool:
        return False

    def get_changelist(self, request: HttpRequest, **kwargs: Any) -> type[UncountedChangeList]:
        return UncountedChangeList

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        """Django's default accepts any column, which permits table scans and probing secrets."""
        return any(lookup == getattr(item, "parameter_name", None) for item in self.list_filter)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[RecordT], search_term: str
    ) -> tuple[QuerySet[RecordT], bool]:
        search_term = search_term.strip()[:MAX_SEARCH_LENGTH]
        if search_term and (condition := self.get_search_condition(search_term)):
            return queryset.filter(condition), False
        return super().get_search_results(request, queryset, search_term)

    def get_search_condition(self, search_term: str) -> Q | None:
        """Return an indexed condition for a large table, or None to use `search_fields`."""
        return None

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        return super().changelist_view(request, {"title": capfirst(self.opts.verbose_name_plural)})

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        view = partial(super().changeform_view, request, *args, **kwargs)
        try:
            return handle_submission_once(request, view)
        except (ApiError, IntegrityError):
            # A concurrent write invalidated the form after its validation. Validating it again
            # reports the conflict beside its field.
            for _, files in request.FILES.lists():
                files[-1].seek(0)
            return handle_submission_once(request, view)

    def formfield_for_dbfield(
        self, db_field: "Field[Any, Any]", request: HttpRequest, **kwargs: Any
    ) -> forms.Field | None:
        """Use the browser's own controls instead of the admin's JavaScript widgets."""
        return db_field.formfield(**kwargs)

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        """Ignore the query string, so that a link cannot prefill a form."""
        return {}

    def get_record_context(self, record: RecordT) -> dict[str, Any]:
        """Return additional context for the record's page."""
        return {}

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        record = context["original"]
        if record is None:
            context["title"] = self.add_label
        else:
            if request.method == "POST":
                # Validation has copied the rejected values into `record`.
                record = self.get_queryset(request).get(pk=record.pk)
            context |= {
                "title": str(record),
                "original": record,
                "record_actions": self._get_available_actions(request, record),
                "history_entries": self._get_history_entries(record),
                **self.get_record_context(record),
            }
        return super().render_change_form(request, context, *args, **kwargs)

    def save_model(self, request: HttpRequest, obj: RecordT, form: Any, change: bool) -> None:
        """Write only the edited columns, because the app updates the others concurrently."""
        if change:
            column_names = {field.name for field in self.opts.fields}
            obj.save(update_fields=column_names.intersection(form.changed_data))
        else:
            obj.save(force_insert=True)

    def response_add(
        self, request: HttpRequest, obj: RecordT, post_url_continue: str | None = None
    ) -> HttpResponse:
        messages.success(request, self.added_message)
        return HttpResponseRedirect(get_record_url(obj))

    def response_change(self, request: HttpRequest, obj: RecordT) -> HttpResponse:
        messages.success(request, "Changes saved.")
        return HttpResponseRedirect(get_record_url(obj))

    def _get_available_actions(
        self, request: HttpRequest, record: RecordT
    ) -> list[RecordAction[RecordT]]:
        actions = [action_class(record, get_actor(request)) for action_class in self.record_actions]
        return [action for action in actions if action.has_permission() and action.is_available()]

    def _get_history_entries(self, record: RecordT) -> QuerySet[LogEntry]:
        entries = LogEntry.objects.filter(
            content_type=get_content_type_for_model(record), object_id=str(record.pk)
        )
        return entries.select_related("user")[:HISTORY_ROW_COUNT]
