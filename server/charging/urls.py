from django.urls import path

from charging import views

urlpatterns = [
    path("sessions", views.SessionStartView.as_view()),
    path("sessions/<uuid:id>/telemetry", views.TelemetryView.as_view()),
    path("sessions/<uuid:id>/end", views.SessionEndView.as_view()),
    path("driver/unit/records", views.UnitRecordsView.as_view()),
]
