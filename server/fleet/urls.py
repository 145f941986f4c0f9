from django.urls import path

from fleet import views

urlpatterns = [
    path("driver/location", views.LocationView.as_view()),
    path("driver/push-token", views.PushTokenView.as_view()),
    path("driver/shift", views.ShiftView.as_view()),
    path("driver/unit", views.UnitView.as_view()),
    path("me", views.MeView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
