from django.urls import path

from jobs import customer_views, views

urlpatterns = [
    path("jobs", views.JobListView.as_view()),
    path("jobs/active", views.ActiveJobView.as_view()),
    path("jobs/<uuid:id>", views.JobDetailView.as_view()),
    path("jobs/<uuid:id>/status", views.JobStatusView.as_view()),
    path("customer/requests", customer_views.CustomerRequestListView.as_view()),
    path("customer/requests/<uuid:id>", customer_views.CustomerRequestDetailView.as_view()),
    path("customer/requests/<uuid:id>/cancel", customer_views.CustomerRequestCancelView.as_view()),
]
