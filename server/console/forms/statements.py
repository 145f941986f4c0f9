from django import forms

from console.forms.base import TimeZoneField
from reports.models import Statement

DATE_INPUT = forms.DateInput({"type": "date"}, format="%Y-%m-%d")


class StatementForm(forms.ModelForm[Statement]):
    time_zone = TimeZoneField("A job belongs to the day on which it ended in this time zone.")

    class Meta:
        model = Statement
        fields = ("start_date", "end_date", "time_zone")
        widgets = {"start_date": DATE_INPUT, "end_date": DATE_INPUT}
