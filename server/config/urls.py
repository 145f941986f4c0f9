from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("fleet.urls")),
    path("", include("routing.urls")),
    path("", include("accounts.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
