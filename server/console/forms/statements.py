from zoneinfo import ZoneInfo

from django import forms
from django.utils import timezone

from console.forms.base import TimeZoneField
from reports.models import Statement

DATE_INPUT = forms.DateInput({"type": "date"}, format="%Y-%m-%d")


class StatementForm(forms.ModelForm[Statement]):
    time_zone = TimeZoneField("A job belongs to the day on which it ended in this time zone.")

    class Meta:
        model = Statement
        fields = ("start_date", "end_date", "time_zone")
        widgets = {"start_date": DATE_INPUT, "end_date": DATE_INPUT}

    def clean(self) -> None:
        super().clean()
        end_date, time_zone = self.cleaned_data.get("end_date"), self.cleaned_data.get("time_zone")
        if end_date and time_zone and end_date > timezone.localdate(timezone=ZoneInfo(time_zone)):
            self.add_error("end_date", "The last day is in the future.")
