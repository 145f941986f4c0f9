from django.urls import path

from dispatch import views

urlpatterns = [
    path("offers/live", views.LiveOfferView.as_view()),
    path("offers/<uuid:offer_id>/accept", views.AcceptOfferView.as_view()),
    path("offers/<uuid:offer_id>/decline", views.DeclineOfferView.as_view()),
]
