"""Fixed-window rate limits. The counters are in PostgreSQL, so all processes share them."""

import ipaddress
import math
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import NamedTuple, cast

from django.db import transaction
from django.db.models import F
from django.http import HttpRequest
from django.template.defaultfilters import pluralize
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.models import AttemptCounter
from common.errors import ApiError


class RateLimit(NamedTuple):
    key_template: str
    max_attempts: int
    window: timedelta


# The strictest limit is per email and address together, so that one remote client cannot lock a
# driver out, and one driver cannot lock out a depot that shares an address.
SIGN_IN_LIMITS = (
    RateLimit("sign-in|address|{address}", 100, timedelta(minutes=15)),
    RateLimit("sign-in|email|{email}", 50, timedelta(minutes=15)),
    RateLimit("sign-in|both|{address}|{email}", 10, timedelta(minutes=15)),
)
PASSWORD_RESET_LIMITS = (
    RateLimit("password-reset|address|{address}", 30, timedelta(hours=1)),
    RateLimit("password-reset|email|{email}", 5, timedelta(hours=1)),
)


class TooManyAttemptsError(ApiError):
    def __init__(self, retry_after: timedelta) -> None:
        seconds = math.ceil(retry_after.total_seconds())
        minutes = math.ceil(seconds / 60)
        detail = f"Too many attempts. Try again in {minutes} minute{pluralize(minutes)}."
        super().__init__(429, "too_many_attempts", detail)
        self.headers["Retry-After"] = str(seconds)


def get_client_address(request: HttpRequest) -> str:
    """Return the client's IPv4 address or IPv6 /64 network, honouring TRUSTED_PROXY_COUNT."""
    address = BaseThrottle().get_ident(cast(Request, request)) or ""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or ipaddress.IPv6Interface((address, 64)).network)


@transaction.atomic
def count_attempt(limits: tuple[RateLimit, ...], request: HttpRequest, email: str) -> list[str]:
    """Count one attempt against each of `limits` and return the counters' keys.

    Raises TooManyAttemptsError, and counts nothing, if any limit is exhausted.
    """
    address = get_client_address(request)
    keys = []
    for limit in limits:
        # Accounts are looked up by UPPER(email), so spellings of one account share a counter.
        text = limit.key_template.format(address=address, email=email.upper())
        key = salted_hmac("rate-limit", text, algorithm="sha256").hexdigest()
        _increment_counter(key, limit)
        keys.append(key)
    return keys


@contextmanager
def limit_sign_in_failures(request: HttpRequest, email: str) -> Iterator[None]:
    """Count a sign-in attempt unless the block succeeds.

    The attempt is counted before the block runs, so concurrent guesses cannot exceed a limit.
    """
    keys = count_attempt(SIGN_IN_LIMITS, request, email)
    yield
    # One statement per row: a multi-row UPDATE could deadlock with count_attempt.
    for key in keys:
        AttemptCounter.objects.filter(key=key, attempt_count__gt=0).update(
            attempt_count=F("attempt_count") - 1
        )


def _increment_counter(key: str, limit: RateLimit) -> None:
    now = timezone.now()
    counter, _ = AttemptCounter.objects.select_for_update().get_or_create(
        key=key, defaults={"expires_at": now + limit.window}
    )
    if counter.expires_at <= now:
        counter.attempt_count = 0
        counter.expires_at = now + limit.window
    if counter.attempt_count >= limit.max_attempts:
        raise TooManyAttemptsError(counter.expires_at - now)
    counter.attempt_count += 1
    counter.save()
