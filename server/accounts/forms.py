from typing import Any

from django import forms
from django.conf import settings
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.password_validation import validate_password
from django.http import HttpRequest, QueryDict

from accounts.models import MAX_PASSWORD_LENGTH, User
from accounts.rate_limits import TooManyAttemptsError, limit_sign_in_failures

NEW_PASSWORD_INPUT = forms.PasswordInput(
    attrs={"autocomplete": "new-password", "autocapitalize": "none", "spellcheck": "false"}
)


class NewPasswordForm(forms.Form):
    """Unlike Django's SetPasswordForm, shows each error beside the field that caused it."""

    password = forms.CharField(
        label="New password",
        max_length=MAX_PASSWORD_LENGTH,
        strip=False,
        widget=NEW_PASSWORD_INPUT,
        help_text=f"At least {settings.PASSWORD_MIN_LENGTH} characters.",
    )
    confirmation = forms.CharField(label="Confirm password", strip=False, widget=NEW_PASSWORD_INPUT)

    def __init__(self, user: User, data: QueryDict | None) -> None:
        super().__init__(data)
        self.user = user

    def clean_password(self) -> str:
        password: str = self.cleaned_data["password"]
        validate_password(password, self.user)
        return password

    def clean_confirmation(self) -> str:
        confirmation: str = self.cleaned_data["confirmation"]
        if confirmation != self.data["password"]:
            raise forms.ValidationError("The two passwords don’t match.")
        return confirmation


class RateLimitedAdminAuthenticationForm(AdminAuthenticationForm):
    """Shares its counters with POST /auth/sign-in."""

    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        try:
            with limit_sign_in_failures(self.request, self.cleaned_data.get("username", "")):
                return super().clean()
        except TooManyAttemptsError as error:
            raise forms.ValidationError(error.detail, code=error.code) from error
