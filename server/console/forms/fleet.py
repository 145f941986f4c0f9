from decimal import Decimal
from typing import Any

from django import forms

from accounts.models import User
from console.forms.base import CompactDecimalField, RateField
from console.services import can_change_email
from fleet.models import Driver, Unit, Zone


class DriverForm(forms.ModelForm[Driver]):
    email = forms.EmailField(
        label="Work email",
        max_length=254,
        help_text="We send an invitation to set a password to this address.",
    )
    zone = forms.ModelChoiceField(
        Zone.objects.defer("polygon").order_by("name"), empty_label="Choose a zone"
    )
    rate_per_kwh = RateField("In the zone’s currency. A change applies to new offers.")

    class Meta:
        model = Driver
        fields = ("display_name", "zone", "rate_per_kwh", "van_plate")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance._state.adding:
            return
        # Makes `changed_data` relative to the displayed values, so that a form that was open
        # during another dispatcher's edit does not revert it.
        for field in self.fields.values():
            field.show_hidden_initial = True
        user = self.instance.user
        self.initial["email"] = user.email
        if not can_change_email(user):
            self.fields["email"].disabled = True
            self.fields["email"].help_text = "The address of an account in use cannot be changed."

    def clean_email(self) -> str:
        email = User.objects.normalize_email(self.cleaned_data["email"])
        users = User.objects.filter(email__iexact=email)
        if self.instance._state.adding:
            conflicting_users = users.filter(driver__isnull=False)
        else:
            conflicting_users = users.exclude(id=self.instance.user_id)
        if conflicting_users.exists():
            raise forms.ValidationError("This email address is already registered.")
        return email


class UnitForm(forms.ModelForm[Unit]):
    capacity_kwh = CompactDecimalField(
        label="Capacity (kWh)", min_value=Decimal("0.001"), max_digits=7, decimal_places=3
    )

    class Meta:
        model = Unit
        fields = ("serial", "capacity_kwh", "public_key")
        labels = {"serial": "Serial number"}
        help_texts = {"serial": "Exactly as the unit reports it. It cannot be changed later."}
        widgets = {"public_key": forms.TextInput({"class": "code", "spellcheck": "false"})}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # The admin removes the model's fields for a user who may only view the unit.
        if "serial" in self.fields:
            self.fields["serial"].disabled = not self.instance._state.adding
