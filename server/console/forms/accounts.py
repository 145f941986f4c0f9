from django import forms
from django.contrib.auth.forms import PasswordChangeForm

from accounts.forms import NewPasswordForm, RateLimitedAdminAuthenticationForm
from accounts.models import ApiKey, User
from accounts.services import change_password
from console.models import Dispatcher


class StaffSignInForm(RateLimitedAdminAuthenticationForm):
    error_messages = {
        **RateLimitedAdminAuthenticationForm.error_messages,
        "invalid_login": "The email or password is incorrect, or this is not a staff account.",
    }


class ApiKeyForm(forms.ModelForm[ApiKey]):
    class Meta:
        model = ApiKey
        fields = ("name",)
        help_texts = {"name": "Who uses the key, such as “Customer app, production”."}


class DispatcherForm(forms.ModelForm[Dispatcher]):
    # Not the model's `email`, whose uniqueness check would refuse a driver's address.
    email_address = forms.EmailField(
        max_length=254, help_text="We send an invitation to set a password to this address."
    )

    class Meta:
        model = Dispatcher
        fields = ()

    def clean_email_address(self) -> str:
        email: str = self.cleaned_data["email_address"]
        if User.objects.filter(email__iexact=email, is_staff=True).exists():
            raise forms.ValidationError("This person already has access.")
        return email


class StaffPasswordChangeForm(PasswordChangeForm):
    user: User

    def __init__(self, user: User, **kwargs: object) -> None:
        super().__init__(user, **kwargs)
        self.fields["old_password"].label = "Current password"
        self.fields["new_password1"].help_text = NewPasswordForm.base_fields["password"].help_text
        self.fields["new_password2"].label = "Confirm new password"
        self.fields["new_password2"].help_text = ""

    def save(self, commit: bool = True) -> User:
        change_password(self.user, self.cleaned_data["new_password1"])
        return self.user
