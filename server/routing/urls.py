from django.urls import path

from routing import views

urlpatterns = [
    path("route", views.RouteView.as_view()),
    path("map/features", views.MapFeaturesView.as_view()),
]
