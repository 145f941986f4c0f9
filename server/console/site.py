import uuid
from typing import Any, NamedTuple

from django.apps import apps
from django.conf import settings
from django.contrib import admin, messages
from django.contrib.auth.views import PasswordChangeView
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.urls import URLPattern, URLResolver, path, reverse, reverse_lazy
from django.utils.text import capfirst

from console.forms.accounts import StaffPasswordChangeForm, StaffSignInForm
from console.links import get_list_url
from console.overview import get_overview

NAVIGATION_ICONS = {
    "jobs.Job": "zap",
    "fleet.Driver": "truck",
    "fleet.Unit": "battery",
    "fleet.Zone": "map",
    "reports.Statement": "file",
    "notifications.PushMessage": "bell",
    "accounts.ApiKey": "key",
    "console.Dispatcher": "users",
}
UNUSED_URL_NAMES = {
    "app_list",
    "autocomplete",
    "password_change",
    "password_change_done",
    "view_on_site",
}


class NavigationItem(NamedTuple):
    label: str
    icon: str
    url: str
    is_current: bool


class StaffPasswordChangeView(PasswordChangeView):
    form_class = StaffPasswordChangeForm
    template_name = "console/password_change.html"
    title = "Change password"
    success_url = reverse_lazy("admin:index")

    def form_valid(self, form: Any) -> HttpResponse:
        messages.success(self.request, "Password changed.")
        return super().form_valid(form)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return admin.site.each_context(self.request) | super().get_context_data(**kwargs)


class ConsoleSite(admin.AdminSite):
    site_title = site_header = "Kilovan Dispatch"
    index_title = "Overview"
    login_form = StaffSignInForm
    empty_value_display = "–"

    def get_urls(self) -> list[URLResolver | URLPattern]:
        password_view = self.admin_view(StaffPasswordChangeView.as_view())
        return [
            path("password/", password_view, name="password_change"),
            *(
                url
                for url in super().get_urls()
                if getattr(url, "name", "") not in UNUSED_URL_NAMES
            ),
        ]

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        return super().each_context(request) | {
            "navigation_items": self._get_navigation_items(request),
            "submission_id": uuid.uuid4(),
            "time_zone_name": settings.TIME_ZONE,
        }

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        """The templates use `navigation_items`, which is not grouped by app."""
        return []

    def index(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> TemplateResponse:
        return super().index(request, get_overview())

    def _get_navigation_items(self, request: HttpRequest) -> list[NavigationItem]:
        index_url = reverse("admin:index")
        items = [NavigationItem("Overview", "activity", index_url, request.path == index_url)]
        for model_label, icon in NAVIGATION_ICONS.items():
            model = apps.get_model(model_label)
            if self.get_model_admin(model).has_view_permission(request):
                url = get_list_url(model)
                label = str(capfirst(model._meta.verbose_name_plural))
                items.append(NavigationItem(label, icon, url, request.path.startswith(url)))
        return items
