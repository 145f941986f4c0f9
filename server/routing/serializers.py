"""The query serializers validate. The response serializers only describe the OpenAPI schema."""

from rest_framework import serializers

from common.fields import FiniteFloatField, LatitudeField, LongitudeField
from common.geo import Coordinate
from common.serializers import CamelCaseSerializer
from routing.maneuvers import ManeuverType
from routing.map_database import FeatureKind
from routing.road_data import BoundingBox, DrivingSide

LATITUDE_FIELD = LatitudeField()
LONGITUDE_FIELD = LongitudeField()
STREET_KINDS = [FeatureKind.MAJOR_STREET.value, FeatureKind.MINOR_STREET.value]
POLYLINE_HELP = "An encoded polyline of precision 6."


def split_values(text: str, expected_count: int) -> list[str]:
    values = text.split(",")
    if len(values) != expected_count:
        raise serializers.ValidationError(f"Expected {expected_count} comma-separated numbers.")
    return values


def parse_coordinate(lat: str, lng: str) -> Coordinate:
    return Coordinate(LATITUDE_FIELD.run_validation(lat), LONGITUDE_FIELD.run_validation(lng))


class RouteQuerySerializer(CamelCaseSerializer):
    from_ = serializers.CharField(source="origin", help_text="LAT,LNG")
    to = serializers.CharField(source="destination", help_text="LAT,LNG")
    heading = FiniteFloatField(
        required=False,
        min_value=0,
        max_value=360,
        help_text="The direction of travel at `from`, in degrees clockwise from north.",
    )

    def validate_from_(self, text: str) -> Coordinate:
        return parse_coordinate(*split_values(text, 2))

    validate_to = validate_from_


class MapFeaturesQuerySerializer(CamelCaseSerializer):
    bbox = serializers.CharField(help_text="WEST,SOUTH,EAST,NORTH")

    def validate_bbox(self, text: str) -> BoundingBox:
        west, south, east, north = split_values(text, 4)
        minimum, maximum = parse_coordinate(south, west), parse_coordinate(north, east)
        if minimum.lng >= maximum.lng or minimum.lat >= maximum.lat:
            raise serializers.ValidationError("Expected WEST < EAST and SOUTH < NORTH.")
        return BoundingBox(minimum.lng, minimum.lat, maximum.lng, maximum.lat)


class ManeuverSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(ManeuverType.choices)
    instruction = serializers.CharField()
    spoken_instruction = serializers.CharField(help_text="For speech synthesis; has no distance.")
    street_name = serializers.CharField(allow_blank=True)
    distance_m = serializers.FloatField(help_text="From this manoeuvre to the next.")
    duration_s = serializers.FloatField()
    begin_index = serializers.IntegerField(help_text="The polyline point of the manoeuvre.")
    end_index = serializers.IntegerField()
    roundabout_exit = serializers.IntegerField(allow_null=True)


class RouteSerializer(CamelCaseSerializer):
    distance_m = serializers.FloatField()
    duration_s = serializers.FloatField()
    polyline = serializers.CharField(help_text=POLYLINE_HELP)
    maneuvers = ManeuverSerializer(many=True)
    driving_side = serializers.ChoiceField(DrivingSide.choices)


class MapStreetSerializer(CamelCaseSerializer):
    name = serializers.CharField(allow_blank=True)
    kind = serializers.ChoiceField(STREET_KINDS)
    polyline = serializers.CharField(help_text=POLYLINE_HELP)


class MapAreaSerializer(CamelCaseSerializer):
    rings = serializers.ListField(
        child=serializers.CharField(help_text=POLYLINE_HELP),
        help_text="The outer ring, then the holes.",
    )


class MapFeaturesSerializer(CamelCaseSerializer):
    streets = MapStreetSerializer(many=True)
    water = MapAreaSerializer(many=True)
    parks = MapAreaSerializer(many=True)
