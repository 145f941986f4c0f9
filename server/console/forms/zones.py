import json
from typing import Any

from django import forms
from shapely.geometry import shape

from console.forms.base import TimeZoneField
from console.maps import SvgMap, create_zone_map
from fleet.geojson import MAX_GEOJSON_BYTES, parse_zone_polygon
from fleet.models import Zone


class OutlineForm(forms.Form):
    """Sets cleaned_data["outline"] from the uploaded file or, without one, from the text."""

    geojson_file = forms.FileField(
        label="Upload a GeoJSON file",
        required=False,
        widget=forms.FileInput({"accept": ".geojson,.json,.txt"}),
    )
    geojson = forms.CharField(
        label="Or paste GeoJSON",
        required=False,
        strip=False,
        widget=forms.Textarea({"rows": 7, "class": "code", "spellcheck": "false"}),
        help_text="A Polygon, or a Feature or FeatureCollection that holds one.",
    )

    def clean(self) -> None:
        super().clean()
        if self.has_error("geojson_file"):
            return
        file = self.cleaned_data["geojson_file"]
        document = (
            file.read(MAX_GEOJSON_BYTES + 1) if file else self.cleaned_data.get("geojson", "")
        )
        if not document.strip():
            self.add_error("geojson", "Paste the zone’s GeoJSON, or upload a file.")
            return
        try:
            self.cleaned_data["outline"] = parse_zone_polygon(document)
        except forms.ValidationError as error:
            self.add_error("geojson_file" if file else "geojson", error)

    def create_map(self) -> SvgMap | None:
        return create_zone_map(shape(self.cleaned_data["outline"]))


class ZoneForm(OutlineForm, forms.ModelForm[Zone]):
    time_zone = TimeZoneField("The default for pay statements.")

    class Meta:
        model = Zone
        fields = ("name", "currency", "time_zone", "dispatch_phone")
        help_texts = {"currency": "Drivers’ rates are in this currency."}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.polygon:
            self.initial["geojson"] = json.dumps(self.instance.polygon)

    def clean_currency(self) -> str:
        currency: str = self.cleaned_data["currency"]
        return currency.upper()

    def clean(self) -> None:
        super().clean()
        if "outline" not in self.cleaned_data:
            return
        self.instance.polygon = self.cleaned_data["outline"]
        if self.cleaned_data["geojson_file"]:
            # A browser cannot refill a file input, so the text keeps the upload after an error.
            self.data = dict(self.data.items()) | {"geojson": json.dumps(self.instance.polygon)}
