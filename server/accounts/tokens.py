"""Access and refresh tokens. Each names its SignIn row, so revocation takes effect at once."""

from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.models import SignIn, User
from common.errors import UnauthorizedError

# A phone sends the same access token with every request until it expires.
VERIFIED_TOKEN_CACHE_SIZE = 10_000


class TokenPair(NamedTuple):
    access_token: str
    refresh_token: str


class AccessIdentity(NamedTuple):
    user_id: UUID
    sign_in_id: UUID


class RefreshClaims(NamedTuple):
    sign_in_id: UUID
    refresh_count: int


class InvalidAccessTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("not_authenticated", "The access token is invalid, expired or revoked.")


class InvalidRefreshTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_refresh_token", "The refresh token is invalid, expired or revoked."
        )


def get_valid_sign_ins() -> QuerySet[SignIn]:
    return SignIn.objects.filter(revoked_at=None, user__is_active=True)


def revoke_sign_ins(sign_ins: QuerySet[SignIn]) -> None:
    sign_ins.filter(revoked_at=None).update(revoked_at=timezone.now())


def issue_token_pair(user: User) -> TokenPair:
    return _encode_token_pair(SignIn.objects.create(user=user))


def decode_access_token(token: str) -> AccessIdentity:
    """Verify the signature and expiry of `token`, but not whether its sign-in is revoked."""
    identity, expires_at = _verify_access_token(token)
    if timezone.now().timestamp() >= expires_at:
        raise InvalidAccessTokenError
    return identity


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_access_token(token: str) -> tuple[AccessIdentity, int]:
    """Return the identity and the expiry in epoch seconds. A rejected token is not cached."""
    try:
        claims = AccessToken(token)  # type: ignore[arg-type]  # Misannotated upstream.
    except (TokenError, UnicodeError) as error:
        raise InvalidAccessTokenError from error
    return AccessIdentity(UUID(claims["user_id"]), UUID(claims["sign_in_id"])), claims["exp"]


def authenticate_access_token(token: str) -> AccessIdentity:
    identity = decode_access_token(token)
    if not get_valid_sign_ins().filter(id=identity.sign_in_id).exists():
        raise InvalidAccessTokenError
    return identity


def decode_refresh_token(token: str) -> RefreshClaims:
    try:
        claims = RefreshToken(token)  # type: ignore[arg-type]  # Misannotated upstream.
    except TokenError as error:
        raise InvalidRefreshTokenError from error
    return RefreshClaims(UUID(claims["sign_in_id"]), claims["refresh_count"])


def rotate_refresh_token(token: str) -> TokenPair:
    """Exchange a refresh token for a new pair.

    A token stays usable until its successor is used, so a client can retry after a lost
    response. Use of an older token means that it was copied, and revokes the sign-in.
    """
    claims = decode_refresh_token(token)
    sign_ins = get_valid_sign_ins().filter(id=claims.sign_in_id)
    with transaction.atomic():
        sign_in = sign_ins.select_for_update(of=["self"]).first()
        if sign_in and claims.refresh_count >= sign_in.refresh_count - 1:
            sign_in.refresh_count = claims.refresh_count + 1
            sign_in.refreshed_at = timezone.now()
            sign_in.save(update_fields=["refresh_count", "refreshed_at"])
            return _encode_token_pair(sign_in)
        revoke_sign_ins(sign_ins)
    raise InvalidRefreshTokenError


def _encode_token_pair(sign_in: SignIn) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token["user_id"] = str(sign_in.user_id)
    refresh_token["sign_in_id"] = str(sign_in.id)
    refresh_token["refresh_count"] = sign_in.refresh_count
    return TokenPair(str(refresh_token.access_token), str(refresh_token))
