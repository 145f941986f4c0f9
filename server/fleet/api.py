"""Authentication of the driver API."""

from typing import cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.api import get_credential
from accounts.models import SignIn, User
from accounts.tokens import InvalidAccessTokenError, decode_access_token, get_valid_sign_ins
from fleet.errors import NotRegisteredError
from fleet.models import Driver


class DriverAuthentication(BaseAuthentication):
    """Resolves a bearer token to its sign-in, user and driver in one query."""

    def authenticate(self, request: Request) -> tuple[User, Driver]:
        identity = decode_access_token(get_credential(request, "Bearer"))
        sign_ins = get_valid_sign_ins().select_related("user__driver")
        try:
            user = sign_ins.get(id=identity.sign_in_id).user
            return user, user.driver
        except SignIn.DoesNotExist as error:
            raise InvalidAccessTokenError from error
        except Driver.DoesNotExist as error:
            raise NotRegisteredError from error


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
