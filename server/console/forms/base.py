import zoneinfo
from decimal import Decimal
from functools import cache

from django import forms

from common.errors import ApiError
from common.serializers import convert_to_camel_case

MAX_REASON_LENGTH = 500


class CompactDecimalField(forms.DecimalField):
    """Omits trailing zeros, because 100.000 reads as one hundred thousand in many countries."""

    def prepare_value(self, value: object) -> object:
        return f"{value.normalize():f}" if isinstance(value, Decimal) else value

    # The stubs of the base class IntegerField declare an int result.
    def to_python(self, value: object) -> Decimal | None:  # type: ignore[override]
        number = super().to_python(value)
        # has_changed compares values before validation, and a comparison with "sNaN" raises.
        if number is not None and number.is_nan():
            raise forms.ValidationError(self.error_messages["invalid"], code="invalid")
        return number


class RateField(CompactDecimalField):
    def __init__(self, help_text: str) -> None:
        super().__init__(
            label="Rate per kWh", min_value=0, max_digits=10, decimal_places=4, help_text=help_text
        )


class ReasonField(forms.CharField):
    def __init__(self, help_text: str) -> None:
        super().__init__(
            max_length=MAX_REASON_LENGTH,
            help_text=help_text,
            widget=forms.Textarea({"rows": 3}),
            error_messages={"required": "Give a reason."},
        )


class ReasonForm(forms.Form):
    reason = ReasonField("Recorded with your email address. Only staff see it.")


class TimeZoneField(forms.ChoiceField):
    def __init__(self, help_text: str) -> None:
        super().__init__(choices=_get_time_zone_choices, help_text=help_text)


def add_service_error(
    form: forms.BaseForm, error: ApiError, default_field: str | None = None
) -> None:
    """Show `error` beside the form fields that it names, or else beside `default_field`."""
    error_names = {convert_to_camel_case(name) for name in error.fields or {}}
    field_names = [name for name in form.fields if convert_to_camel_case(name) in error_names]
    for name in field_names:
        form.add_error(name, error.detail)
    if not field_names:
        form.add_error(default_field, error.detail)


@cache
def _get_time_zone_choices() -> list[tuple[str, str]]:
    names = zoneinfo.available_timezones() - {"Factory", "localtime"}
    return [(name, name.replace("_", " ")) for name in sorted(names)]
