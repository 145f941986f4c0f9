"""Authentication of the customer API."""

from typing import cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import ApiKey
from accounts.services import find_api_key
from common.errors import UnauthorizedError


def get_credential(request: Request, scheme: str) -> str:
    """Return the credential of the header `Authorization: <scheme> <credential>`."""
    actual_scheme, _, credential = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
    if actual_scheme.lower() != scheme.lower():
        detail = f"An Authorization header with the {scheme} scheme is required."
        raise UnauthorizedError("not_authenticated", detail, scheme)
    return str(credential.strip())


class ApiKeyAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[None, ApiKey]:
        api_key = find_api_key(get_credential(request, "Api-Key"))
        if api_key is None:
            detail = "The API key is unknown or revoked."
            raise UnauthorizedError("not_authenticated", detail, "Api-Key")
        return None, api_key


class ApiKeyScheme(OpenApiAuthenticationExtension):
    target_class = ApiKeyAuthentication
    name = "customerApiKey"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {
            "type": "apiKey",
            "in": "header",
            "name": "Authorization",
            "description": "`Api-Key KEY`",
        }


class CustomerView(APIView):
    """Requires a customer API key."""

    authentication_classes = (ApiKeyAuthentication,)
    permission_classes = ()

    @property
    def api_key(self) -> ApiKey:
        return cast(ApiKey, self.request.auth)
