from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts import services
from accounts.rate_limits import PASSWORD_RESET_LIMITS, count_attempt, limit_sign_in_failures
from accounts.serializers import (
    CredentialsSerializer,
    PasswordResetSerializer,
    RefreshTokenSerializer,
    TokenPairSerializer,
)
from accounts.tokens import rotate_refresh_token
from common.api import PublicView
from common.serializers import validate_input


class SignInView(PublicView):
    @extend_schema(
        operation_id="signIn", request=CredentialsSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchange credentials for tokens. `GET /me` tells whether the user is a driver."""
        data = validate_input(CredentialsSerializer, request.data)
        with limit_sign_in_failures(request, data["email"]):
            tokens = services.sign_in(data["email"], data["password"])
        return Response(TokenPairSerializer(tokens).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens", request=RefreshTokenSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchange a refresh token for a new pair. Retries work until its successor is used."""
        data = validate_input(RefreshTokenSerializer, request.data)
        return Response(TokenPairSerializer(rotate_refresh_token(data["refresh_token"])).data)


class PasswordResetView(PublicView):
    @extend_schema(
        operation_id="requestPasswordReset", request=PasswordResetSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Mail a link to set a new password. The response is the same for an unknown address."""
        email = validate_input(PasswordResetSerializer, request.data)["email"]
        count_attempt(PASSWORD_RESET_LIMITS, request, email)
        services.queue_password_reset(email)
        return Response(status=204)
