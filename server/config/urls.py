from django.contrib import admin
from django.urls import include, path
from django.views.generic import RedirectView

from config.health import HealthView

urlpatterns = [
    path("", include("fleet.urls")),
    path("", include("jobs.urls")),
    path("", include("charging.urls")),
    path("", include("reports.urls")),
    path("", include("routing.urls")),
    path("", include("dispatch.urls")),
    path("", include("accounts.urls")),
    path("health", HealthView.as_view()),
    path("admin/", admin.site.urls),
    path("", RedirectView.as_view(pattern_name="admin:index")),
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
