from django.urls import path

from reports import views

urlpatterns = [path("metrics", views.MetricsView.as_view())]
