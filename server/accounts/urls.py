from django.urls import path

from accounts import pages, views

urlpatterns = [
    path("auth/sign-in", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/password-reset", views.PasswordResetView.as_view()),
    path("account/set-password", pages.open_password_link, name="set-password"),
    path("account/password", pages.handle_password_form, name="password-form"),
]
