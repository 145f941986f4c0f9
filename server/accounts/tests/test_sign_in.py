import pytest
from django.db import IntegrityError

from accounts.models import User
from accounts.tests.factories import PASSWORD, UserFactory


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", {"email": email, "password": password})


def test_access_token_identifies_the_driver(api_client, driver):
    access_token = sign_in(api_client, driver.user.email).json()["accessToken"]

    response = api_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["id"] == str(driver.id)


def test_email_ignores_case_and_surrounding_whitespace(api_client):
    UserFactory(email="sam@example.com")

    assert sign_in(api_client, " Sam@Example.COM ").status_code == 200


def test_password_keeps_surrounding_whitespace(api_client):
    user = UserFactory(password=f" {PASSWORD} ")

    assert sign_in(api_client, user.email, f" {PASSWORD} ").status_code == 200


def test_wrong_password_is_refused(api_client):
    response = sign_in(api_client, UserFactory().email, "wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(api_client):
    expected_body = sign_in(api_client, UserFactory().email, "wrong").json()

    assert sign_in(api_client, "unknown@example.com").json() == expected_body


def test_inactive_user_is_refused(api_client):
    assert sign_in(api_client, UserFactory(is_active=False).email).status_code == 401


def test_database_refuses_an_email_that_differs_only_in_case(db):
    User.objects.create_user("sam@example.com")

    with pytest.raises(IntegrityError):
        User.objects.create_user("SAM@example.com")
