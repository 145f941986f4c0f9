from http import HTTPStatus
from typing import Any

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse

from accounts.models import ApiKey
from accounts.services import issue_api_key
from console.actions.accounts import RemoveDispatcher, RevokeApiKey, SendPasswordLink
from console.admin.base import ConsoleAdmin
from console.admin.lists import TabFilter
from console.forms.accounts import ApiKeyForm, DispatcherForm
from console.links import get_record_url
from console.models import Dispatcher
from console.services import add_dispatcher
from console.templatetags.console import (
    format_time,
    format_time_ago,
    render_api_key_status,
    render_staff_role,
)


class ApiKeyStatusFilter(TabFilter):
    conditions_by_label = {
        "Active": Q(revoked_at__isnull=True),
        "Revoked": Q(revoked_at__isnull=False),
    }


@admin.register(ApiKey)
class ApiKeyAdmin(ConsoleAdmin[ApiKey]):
    add_label = "Issue API key"
    empty_list_message = "The customer app’s backend needs a key to create requests."
    record_actions = (RevokeApiKey,)

    list_display = ("name", "render_status", "format_prefix", "format_creation")
    list_filter = (ApiKeyStatusFilter,)
    ordering = ("-created_at",)
    search_fields = ("name", "prefix")
    search_help_text = "Name or the key’s first 8 characters"

    form = ApiKeyForm
    add_form_template = "admin/change_form.html"
    change_form_template = "console/api_key.html"
    fields = ("name",)

    def save_model(self, request: HttpRequest, obj: ApiKey, form: Any, change: bool) -> None:
        api_key, secret = issue_api_key(obj.name)
        obj.pk = api_key.pk
        # Passes the secret to response_add in memory. The session would store it in the database.
        vars(obj)["secret"] = secret

    def response_add(
        self, request: HttpRequest, obj: ApiKey, post_url_continue: str | None = None
    ) -> HttpResponse:
        context = {"title": "API key issued", "opts": self.opts, "api_key": obj}
        return TemplateResponse(
            request,
            "console/api_key_secret.html",
            self.admin_site.each_context(request) | context,
            status=HTTPStatus.CREATED,
            headers={"Location": get_record_url(obj)},
        )

    @admin.display(description="Status")
    def render_status(self, api_key: ApiKey) -> str:
        return render_api_key_status(api_key)

    @admin.display(description="Key")
    def format_prefix(self, api_key: ApiKey) -> str:
        return f"{api_key.prefix}…"

    @admin.display(description="Issued", ordering="created_at")
    def format_creation(self, api_key: ApiKey) -> str:
        return format_time(api_key.created_at)


@admin.register(Dispatcher)
class DispatcherAdmin(ConsoleAdmin[Dispatcher]):
    """Only a superuser passes the permission checks, because the model defines no permissions."""

    add_label = "Add dispatcher"
    added_message = "Dispatcher added. The invitation is on its way."
    empty_list_message = "A dispatcher whom you add gets an invitation by email."
    record_actions = (SendPasswordLink, RemoveDispatcher)

    list_display = ("email", "render_role", "format_last_sign_in")
    ordering = ("email",)
    search_fields = ("email",)
    search_help_text = "Email"

    form = DispatcherForm
    add_form_template = "admin/change_form.html"
    change_form_template = "console/dispatcher.html"
    fieldsets = (
        (
            None,
            {
                "description": "A dispatcher manages jobs, drivers, units, zones, pay statements "
                "and API keys, but not other dispatchers.",
                "fields": ("email_address",),
            },
        ),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Dispatcher]:
        return super().get_queryset(request).filter(is_staff=True)

    def save_model(self, request: HttpRequest, obj: Dispatcher, form: Any, change: bool) -> None:
        obj.pk = add_dispatcher(form.cleaned_data["email_address"]).pk
        obj.refresh_from_db()

    @admin.display(description="Role")
    def render_role(self, user: Dispatcher) -> str:
        return render_staff_role(user)

    @admin.display(description="Last sign-in", ordering="last_login")
    def format_last_sign_in(self, user: Dispatcher) -> str:
        return format_time_ago(user.last_login)
