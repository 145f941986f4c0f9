from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/sign-in", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/password-reset", views.PasswordResetView.as_view()),
]
