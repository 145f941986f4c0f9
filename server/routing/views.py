from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.errors import BadRequestError
from common.serializers import CamelCaseSerializer
from fleet.api import DriverView
from routing.map_features import get_map_features
from routing.routes import compute_route
from routing.serializers import (
    MapFeaturesQuerySerializer,
    MapFeaturesSerializer,
    RouteQuerySerializer,
    RouteSerializer,
)


def validate_query(serializer_class: type[CamelCaseSerializer], request: Request) -> dict[str, Any]:
    serializer = serializer_class(data=request.query_params)
    if not serializer.is_valid():
        raise BadRequestError(
            "invalid_coordinates",
            f"Invalid query parameters: {', '.join(serializer.errors)}.",
            serializer.errors,
        )
    return dict(serializer.validated_data)


class RouteView(DriverView):
    @extend_schema(
        operation_id="getRoute", parameters=[RouteQuerySerializer], responses=RouteSerializer
    )
    def get(self, request: Request) -> Response:
        """Return the fastest route, with manoeuvres.

        Errors: 400 `invalid_coordinates`, 422 `no_road_nearby`, 422 `no_route`, 503 `no_road_data`.
        """
        return Response(compute_route(**validate_query(RouteQuerySerializer, request)))


class MapFeaturesView(DriverView):
    @extend_schema(
        operation_id="getMapFeatures",
        parameters=[MapFeaturesQuerySerializer],
        responses=MapFeaturesSerializer,
    )
    def get(self, request: Request) -> Response:
        """Return streets, water and parks, clipped to `bbox`. A larger `bbox` has less detail.

        Errors: 400 `invalid_coordinates`, 503 `no_road_data`.
        """
        return Response(get_map_features(**validate_query(MapFeaturesQuerySerializer, request)))
