import re
from typing import Any

from django import forms

from common.errors import ApiError
from common.geo import Coordinate
from console.forms.base import CompactDecimalField, RateField, ReasonField, add_service_error
from console.maps import SvgMap, create_location_map, format_coordinate
from fleet.zones import find_zone
from jobs.customer_requests import prepare_job
from jobs.models import REQUEST_FIELDS, Job

DEGREES_PATTERN = r"([-+]?\d+(?:\.\d+)?)°?"
COORDINATE_PATTERN = re.compile(rf"\(?{DEGREES_PATTERN}[,;\s]+{DEGREES_PATTERN}\)?")
FORM_FIELDS = tuple(name for name in REQUEST_FIELDS if name not in ("lat", "lng"))


class CoordinateField(forms.CharField):
    def __init__(self) -> None:
        super().__init__(
            max_length=64,
            help_text="Latitude, longitude, as a map app copies them: 38.9051, -77.0352",
        )

    def clean(self, value: Any) -> Coordinate:
        match = COORDINATE_PATTERN.fullmatch(super().clean(value).replace("\N{MINUS SIGN}", "-"))
        if match is None:
            raise forms.ValidationError("Enter a latitude and a longitude in decimal degrees.")
        point = Coordinate(float(match[1]), float(match[2]))
        if abs(point.lat) > 90 or abs(point.lng) > 180:
            raise forms.ValidationError("A latitude is -90 to 90, and a longitude -180 to 180.")
        return point


class LocationPreviewForm(forms.Form):
    location = CoordinateField()

    def create_map(self) -> SvgMap:
        location = self.cleaned_data["location"]
        zone_name = find_zone(location) or "Outside every service zone"
        caption = f"{zone_name} · {format_coordinate(location)}"
        return create_location_map({"vehicle": location}, caption)


class JobForm(forms.ModelForm[Job]):
    location = CoordinateField()

    class Meta:
        model = Job
        fields = FORM_FIELDS
        labels = {
            "vehicle_make": "Make",
            "vehicle_model": "Model",
            "vehicle_color": "Colour",
            "plate_suffix": "Plate ending",
        }
        help_texts = {
            "customer_ref": "The customer’s ID in the customer app. Notifications go to it.",
            "parking_note": "The driver sees this on the way, such as “Level 2, bay 14”.",
        }
        widgets = {"parking_note": forms.Textarea({"rows": 2})}

    def clean_plate_suffix(self) -> str:
        plate_suffix: str = self.cleaned_data["plate_suffix"]
        return plate_suffix.upper()

    def clean(self) -> None:
        if self.errors.keys() & {"location", "target_kwh", "target_soc"}:
            return
        self.instance.lat, self.instance.lng = location = self.cleaned_data["location"]
        values = {name: self.cleaned_data.get(name) for name in FORM_FIELDS}
        try:
            prepare_job(Job(lat=location.lat, lng=location.lng, **values))
        except ApiError as error:
            add_service_error(self, error, default_field="location")


class ClosureForm(forms.Form):
    reason = ReasonField("Kept in the audit trail. If the job was charging, the driver sees it.")


class CorrectionForm(forms.Form):
    energy_kwh = CompactDecimalField(
        label="Energy (kWh)", min_value=0, max_digits=9, decimal_places=3
    )
    rate_per_kwh = RateField("For this job only.")
    reason = ReasonField("Kept in the audit trail. The driver sees it in the app.")
