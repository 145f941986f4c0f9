from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.rate_limits import get_client_address
from accounts.tests.factories import PASSWORD, UserFactory
from tests.concurrency import run_concurrently
from tests.openapi import SchemaValidatingClient

EMAIL = "sam@example.com"


@pytest.fixture(autouse=True)
def user(db):
    return UserFactory(email=EMAIL, is_staff=True)


def sign_in(password=PASSWORD, email=EMAIL, **environ):
    body = {"email": email, "password": password}
    return SchemaValidatingClient().post("/auth/sign-in", body, **environ)


def fail_sign_ins(count, **options):
    for _ in range(count):
        assert sign_in("wrong", **options).status_code == 401


def test_correct_password_is_refused_after_ten_failures(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    fail_sign_ins(10)

    response = sign_in()

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")
    assert response.headers["Retry-After"] == "900"


def test_limit_ends_with_its_window(time_machine):
    fail_sign_ins(10)
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert sign_in().status_code == 200


def test_successful_sign_ins_are_not_counted():
    assert {sign_in().status_code for _ in range(12)} == {200}


def test_changing_the_case_of_the_email_does_not_bypass_the_limit():
    fail_sign_ins(10)

    assert sign_in(email=EMAIL.upper()).status_code == 429


def test_forwarded_header_does_not_bypass_the_limit():
    fail_sign_ins(10)

    assert sign_in(HTTP_X_FORWARDED_FOR="203.0.113.9").status_code == 429


def test_failures_from_another_address_do_not_block_the_user():
    fail_sign_ins(10, REMOTE_ADDR="203.0.113.9")

    assert sign_in().status_code == 200


def test_failures_for_another_email_do_not_block_a_shared_address():
    fail_sign_ins(10, email="other@example.com")

    assert sign_in().status_code == 200


def test_failures_from_many_addresses_are_limited_per_email():
    for index in range(5):
        fail_sign_ins(10, REMOTE_ADDR=f"203.0.113.{index}")

    assert sign_in().status_code == 429


def test_failures_for_many_emails_are_limited_per_address():
    for index in range(10):
        fail_sign_ins(10, email=f"other{index}@example.com")

    assert sign_in().status_code == 429


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_cannot_exceed_the_limit():
    fail_sign_ins(7)

    status_codes = run_concurrently([lambda: sign_in("wrong").status_code] * 6)

    assert sorted(status_codes) == [401, 401, 401, 429, 429, 429]


def test_admin_sign_in_is_refused_after_api_failures(client):
    fail_sign_ins(10)

    response = client.post("/admin/login/", {"username": EMAIL, "password": PASSWORD})

    assert "Too many attempts. Try again in 15 minutes." in response.text
    assert "_auth_user_id" not in client.session


def test_admin_sign_in_failures_are_counted(client):
    for _ in range(10):
        client.post("/admin/login/", {"username": EMAIL, "password": "wrong"})

    assert sign_in().status_code == 429


def test_admin_sign_in_succeeds_below_the_limit(client):
    fail_sign_ins(9)

    response = client.post("/admin/login/", {"username": EMAIL, "password": PASSWORD})

    assert response.url == "/admin/"


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_sixth_password_reset_in_an_hour_is_refused(api_client, email):
    responses = [api_client.post("/auth/password-reset", {"email": email}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_client_address_behind_a_proxy_is_the_entry_that_the_proxy_added(rf, settings):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    request = rf.get("/", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.9"})

    assert get_client_address(request) == "203.0.113.9"


@pytest.mark.parametrize(
    ("remote_address", "expected"),
    [("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"), ("::ffff:203.0.113.9", "203.0.113.9")],
)
def test_ipv6_client_address_is_normalized(rf, remote_address, expected):
    assert get_client_address(rf.get("/", REMOTE_ADDR=remote_address)) == expected
