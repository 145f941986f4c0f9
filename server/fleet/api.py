"""Authentication of the driver API."""

from typing import cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.api import get_credential
from accounts.tokens import authenticate_access_token, decode_access_token
from fleet.errors import NotRegisteredError
from fleet.models import Driver

# Every driver request runs this query, and compiling it from a QuerySet costs more CPU time than
# running it. Its conditions are those of accounts.tokens.get_valid_sign_ins.
SIGNED_IN_DRIVER_QUERY = """
    SELECT driver.*, (SELECT last_soc FROM fleet_unit WHERE serial = driver.unit_id) AS unit_soc
    FROM accounts_signin AS sign_in
    JOIN accounts_user AS account ON account.id = sign_in.user_id
    JOIN fleet_driver AS driver ON driver.user_id = account.id
    WHERE sign_in.id = %s AND sign_in.revoked_at IS NULL AND account.is_active
"""


class DriverAuthentication(BaseAuthentication):
    """Resolves the bearer token of a valid sign-in to its driver in one query."""

    def authenticate(self, request: Request) -> tuple[None, Driver]:
        token = get_credential(request, "Bearer")
        sign_in_id = decode_access_token(token).sign_in_id
        drivers = list(Driver.objects.raw(SIGNED_IN_DRIVER_QUERY, [sign_in_id]))
        if not drivers:
            authenticate_access_token(token)  # Raises 401 if the sign-in is the cause.
            raise NotRegisteredError
        return None, drivers[0]


class DriverScheme(OpenApiAuthenticationExtension):
    target_class = DriverAuthentication
    name = "driverAccessToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class DriverUploadView(APIView):
    """Requires a driver, who may be suspended."""

    authentication_classes = (DriverAuthentication,)
    permission_classes = ()

    @property
    def driver(self) -> Driver:
        return cast(Driver, self.request.auth)


class DriverView(DriverUploadView):
    """Requires an active driver."""

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if not self.driver.is_active:
            raise NotRegisteredError
