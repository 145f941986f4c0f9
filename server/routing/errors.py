from http import HTTPStatus

from common.errors import ApiError


class RoutingUnavailableError(ApiError):
    """ROAD_DATA_DIRECTORY holds no usable road data."""

    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE, "no_road_data", "The server has no road data."
        )


class NoRoadNearbyError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "no_road_nearby",
            "The origin or the destination is too far from any road.",
        )


class NoRouteError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "no_route",
            "No road connects the origin to the destination.",
        )


class RoadImportError(Exception):
    """An import failed and left the current road data unchanged."""
