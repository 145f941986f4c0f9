"""Authentication of the driver API."""

from typing import cast

from django.db.models import F, Q, QuerySet
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.api import get_credential
from accounts.tokens import authenticate_access_token, decode_access_token
from fleet.errors import NotRegisteredError
from fleet.models import Driver

# One row per valid sign-in: both aliases use the same join. Building the joins once instead of per
# request saves a quarter of the query's CPU time.
SIGNED_IN_DRIVERS = Driver.objects.alias(
    sign_in_id=F("user__sign_ins"), revoked_at=F("user__sign_ins__revoked_at")
).filter(revoked_at=None, user__is_active=True)


class DriverAuthentication(BaseAuthentication):
    """Resolves the bearer token of a valid sign-in to its driver in one query."""

    def __init__(self, drivers: QuerySet[Driver]) -> None:
        self._drivers = drivers

    def authenticate(self, request: Request) -> tuple[None, Driver]:
        token = get_credential(request, "Bearer")
        try:
            return None, self._drivers.get(Q(sign_in_id=decode_access_token(token).sign_in_id))
        except Driver.DoesNotExist as error:
            authenticate_access_token(token)  # Raises 401 if the sign-in is the cause.
            raise NotRegisteredError from error


class DriverScheme(OpenApiAuthenticationExtension):
    target_class = DriverAuthentication
    name = "driverAccessToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class DriverUploadView(APIView):
    """Requires a driver, who may be suspended."""

    permission_classes = ()
    # A view may derive its own from SIGNED_IN_DRIVERS, to load other columns or relations.
    driver_queryset = SIGNED_IN_DRIVERS

    def get_authenticators(self) -> list[BaseAuthentication]:
        return [DriverAuthentication(self.driver_queryset)]

    @property
    def driver(self) -> Driver:
        return cast(Driver, self.request.auth)


class DriverView(DriverUploadView):
    """Requires an active driver."""

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if not self.driver.is_active:
            raise NotRegisteredError
