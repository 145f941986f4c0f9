import secrets
from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from django.utils import timezone

from accounts.password_links import create_password_link
from accounts.tests.factories import UserFactory
from accounts.tokens import InvalidAccessTokenError, authenticate_access_token, issue_token_pair

NEW_PASSWORD = secrets.token_urlsafe()
INVALID_LINK_HEADING = "This link no longer works"


@pytest.fixture
def user(db):
    return UserFactory(password=None)


@pytest.fixture
def token(user):
    return urlsplit(create_password_link(user)).fragment


def submit_password(client, token, password=NEW_PASSWORD, confirmation=None):
    data = {"token": token, "password": password, "confirmation": confirmation or password}
    return client.post("/account/password", data)


def test_link_has_no_token_in_the_part_that_servers_log(user):
    assert create_password_link(user).partition("#")[0] == "http://testserver/account/set-password"


def test_link_page_posts_to_the_password_form(client):
    assert 'action="/account/password"' in client.get("/account/set-password").text


def test_valid_token_opens_the_form_without_errors(client, user, token):
    response = client.post("/account/password", {"token": token})

    assert user.email in response.text
    assert not response.context["form"].errors


def test_form_saves_the_password(client, user, token):
    response = submit_password(client, token)

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)
    assert "Password saved" in response.text


def test_saving_a_password_revokes_existing_sign_ins(client, user, token):
    access_token = issue_token_pair(user).access_token

    submit_password(client, token)

    with pytest.raises(InvalidAccessTokenError):
        authenticate_access_token(access_token)


@pytest.mark.parametrize("password", ["short", "password123", "84920175638", "x" * 257])
def test_unacceptable_password_gets_an_error_on_its_field(client, token, password):
    assert list(submit_password(client, token, password).context["form"].errors) == ["password"]


def test_mismatch_gets_an_error_on_the_confirmation(client, token):
    response = submit_password(client, token, confirmation="different")

    assert list(response.context["form"].errors) == ["confirmation"]


def test_link_works_once(client, token):
    submit_password(client, token)

    assert INVALID_LINK_HEADING in submit_password(client, token).text


def test_link_expires_after_three_days(client, token, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=3, minutes=1))

    assert INVALID_LINK_HEADING in submit_password(client, token).text


def test_link_does_not_work_for_another_user(client, token):
    signature = token.partition(".")[2]

    response = submit_password(client, f"{UserFactory().id.hex}.{signature}")

    assert INVALID_LINK_HEADING in response.text


@pytest.mark.parametrize("length", [0, 10, 33, -1])
def test_truncated_link_is_refused(client, token, length):
    assert INVALID_LINK_HEADING in submit_password(client, token[:length]).text
