from datetime import timedelta

import jwt
import pytest
from django.utils import timezone

from accounts.models import SignIn
from accounts.tasks import delete_expired_records
from accounts.tests.factories import UserFactory
from accounts.tokens import (
    InvalidAccessTokenError,
    InvalidRefreshTokenError,
    authenticate_access_token,
    issue_token_pair,
    rotate_refresh_token,
)
from tests.concurrency import run_concurrently


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def tokens(user):
    return issue_token_pair(user)


def test_refresh_endpoint_returns_a_new_pair(api_client, user, tokens):
    body = api_client.post("/auth/refresh", {"refreshToken": tokens.refresh_token}).json()

    assert body["refreshToken"] != tokens.refresh_token
    assert authenticate_access_token(body["accessToken"]).user_id == user.id


def test_refresh_endpoint_refuses_an_access_token(api_client, tokens):
    response = api_client.post("/auth/refresh", {"refreshToken": tokens.access_token})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_refresh_token")


def test_refresh_with_lost_responses_can_be_retried_days_later(user, tokens, time_machine):
    rotate_refresh_token(tokens.refresh_token)
    rotate_refresh_token(tokens.refresh_token)
    time_machine.move_to(timezone.now() + timedelta(days=2))

    retried_tokens = rotate_refresh_token(tokens.refresh_token)
    next_tokens = rotate_refresh_token(retried_tokens.refresh_token)

    assert authenticate_access_token(next_tokens.access_token).user_id == user.id


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_all_return_valid_tokens(user, tokens):
    pairs = run_concurrently([lambda: rotate_refresh_token(tokens.refresh_token)] * 5)

    assert {authenticate_access_token(pair.access_token).user_id for pair in pairs} == {user.id}


def test_reuse_after_the_successor_was_used_revokes_the_sign_in(tokens):
    successor = rotate_refresh_token(tokens.refresh_token)
    latest_tokens = rotate_refresh_token(successor.refresh_token)

    with pytest.raises(InvalidRefreshTokenError):
        rotate_refresh_token(tokens.refresh_token)
    with pytest.raises(InvalidAccessTokenError):
        authenticate_access_token(latest_tokens.access_token)


def test_access_token_expires_after_15_minutes(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))

    with pytest.raises(InvalidAccessTokenError):
        authenticate_access_token(tokens.access_token)


def test_access_token_expires_although_its_verification_is_cached(tokens, time_machine):
    authenticate_access_token(tokens.access_token)
    time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))

    with pytest.raises(InvalidAccessTokenError):
        authenticate_access_token(tokens.access_token)


def test_refresh_token_expires_after_30_days(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30, seconds=1))

    with pytest.raises(InvalidRefreshTokenError):
        rotate_refresh_token(tokens.refresh_token)


def test_refresh_token_is_not_an_access_token(tokens):
    with pytest.raises(InvalidAccessTokenError):
        authenticate_access_token(tokens.refresh_token)


def test_unsigned_access_token_is_refused(tokens):
    claims = jwt.decode(tokens.access_token, options={"verify_signature": False})

    with pytest.raises(InvalidAccessTokenError):
        authenticate_access_token(jwt.encode(claims, None, algorithm="none"))


@pytest.mark.parametrize("token", ["", "a.b.c", "\0", "\ud800", "é"], ids=ascii)
def test_malformed_access_token_is_refused(token):
    with pytest.raises(InvalidAccessTokenError):
        authenticate_access_token(token)


def test_deactivating_a_user_invalidates_both_tokens(user, tokens):
    user.is_active = False
    user.save()

    with pytest.raises(InvalidAccessTokenError):
        authenticate_access_token(tokens.access_token)
    with pytest.raises(InvalidRefreshTokenError):
        rotate_refresh_token(tokens.refresh_token)


def test_cleanup_deletes_only_sign_ins_whose_refresh_token_expired(user, tokens, time_machine):
    refreshed_sign_in_id = authenticate_access_token(tokens.access_token).sign_in_id
    issue_token_pair(user)
    time_machine.move_to(timezone.now() + timedelta(days=20))
    rotate_refresh_token(tokens.refresh_token)
    time_machine.shift(timedelta(days=20))

    delete_expired_records()

    assert SignIn.objects.get().id == refreshed_sign_in_id
