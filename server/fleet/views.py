from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.api import PublicView
from common.geo import Coordinate
from common.serializers import validate_input
from fleet import locations, services
from fleet.api import DriverView
from fleet.serializers import (
    DriverSerializer,
    LocationReportSerializer,
    PushTokenSerializer,
    ShiftChangeSerializer,
    SignOutSerializer,
    UnitPairingSerializer,
)


class SignOutView(PublicView):
    @extend_schema(operation_id="signOut", request=SignOutSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this sign-in, end the shift and clear the push token. Refused during a job."""
        services.sign_out(**validate_input(SignOutSerializer, request.data))
        return Response(status=204)


class MeView(DriverView):
    @extend_schema(operation_id="getDriver", responses=DriverSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in driver, or 403 `not_registered` if there is no active one."""
        return Response(DriverSerializer(self.driver).data)


class UnitView(DriverView):
    @extend_schema(
        operation_id="pairUnit", request=UnitPairingSerializer, responses=DriverSerializer
    )
    def put(self, request: Request) -> Response:
        """Pair a registered unit, taking it over from a driver who is off shift and has no job."""
        data = validate_input(UnitPairingSerializer, request.data)
        return Response(DriverSerializer(services.pair_unit(self.driver, data["unit_id"])).data)

    @extend_schema(operation_id="unpairUnit", responses={200: DriverSerializer})
    def delete(self, request: Request) -> Response:
        """Unpair the unit and end the shift. Refused during a job."""
        return Response(DriverSerializer(services.unpair_unit(self.driver)).data)


class ShiftView(DriverView):
    @extend_schema(
        operation_id="setShift", request=ShiftChangeSerializer, responses=DriverSerializer
    )
    def put(self, request: Request) -> Response:
        """Start or end the shift. Starting requires a paired unit."""
        data = validate_input(ShiftChangeSerializer, request.data)
        driver = services.set_shift(self.driver, on_shift=data["on_shift"])
        return Response(DriverSerializer(driver).data)


class LocationView(DriverView):
    @extend_schema(
        operation_id="reportLocation", request=LocationReportSerializer, responses={204: None}
    )
    def put(self, request: Request) -> Response:
        """Report the newest location fix and, if known, the unit's state of charge."""
        data = validate_input(LocationReportSerializer, request.data)
        if data.get("unit_soc") is not None:
            locations.record_unit_soc(self.driver, data["unit_soc"])
        locations.record_location(
            self.driver,
            Coordinate(data["lat"], data["lng"]),
            accuracy_m=data["accuracy_m"],
            age=timedelta(milliseconds=data["age_ms"]),
        )
        return Response(status=204)


class PushTokenView(DriverView):
    @extend_schema(operation_id="setPushToken", request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        """Store the phone's push token. Null clears it."""
        data = validate_input(PushTokenSerializer, request.data)
        services.set_push_token(self.driver, data["push_token"])
        return Response(status=204)
