from unittest.mock import patch

import pytest
from django.db import OperationalError

from common.parsers import MAX_BODY_BYTES
from tests.openapi import get_error

MALFORMED_BODIES = {
    "syntax error": b"{",
    "array": b"[]",
    "null": b"null",
    "NaN": b'{"email": NaN}',
    "huge integer": b'{"email": ' + b"9" * 5000 + b"}",
    "deep nesting": b"[" * 200_000,
    "invalid UTF-8": b'{"email": "\xff"}',
    "NUL": rb'{"email": "a@example.com", "password": "\u0000"}',
    "lone surrogate": rb'{"email": "a@example.com", "password": "\ud800"}',
}


@pytest.mark.parametrize("name", MALFORMED_BODIES)
def test_malformed_body(api_client, name):
    response = api_client.generic(
        "POST", "/auth/sign-in", MALFORMED_BODIES[name], "application/json"
    )

    assert get_error(response) == (400, "invalid_request")


def test_oversized_body(api_client):
    response = api_client.post("/auth/sign-in", {"email": "a" * MAX_BODY_BYTES})

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(
    "content_type",
    ["text/plain", "application/x-www-form-urlencoded", "multipart/form-data; boundary=a"],
)
def test_unsupported_content_type(api_client, content_type):
    response = api_client.generic("POST", "/auth/sign-in", "email=a", content_type)

    assert get_error(response) == (415, "unsupported_media_type")


def test_unsupported_method(api_client):
    assert get_error(api_client.get("/auth/sign-in")) == (405, "method_not_allowed")


@pytest.mark.parametrize("path", ["/unknown", "/me/", "/jobs/not-a-uuid", "/%ff"])
def test_unknown_path(api_client, path):
    assert get_error(api_client.get(path)) == (404, "not_found")


@pytest.mark.parametrize("path", ["/admin/%00", "/admin/?q=%00", "/static/%00"])
def test_null_character_in_url(api_client, path):
    assert get_error(api_client.get(path)) == (400, "invalid_request")


def test_null_character_in_admin_form(client):
    response = client.post("/admin/login/", {"next": "\0"})

    assert get_error(response) == (400, "invalid_request")


def test_null_character_in_cookie(api_client):
    response = api_client.get("/admin/", headers={"Cookie": r'sessionid="aaaaaaaaaa\000"'})

    assert get_error(response) == (400, "invalid_request")


def test_charset_that_is_not_a_text_encoding_is_ignored(api_client):
    response = api_client.get("/me?a=b", CONTENT_TYPE="application/json; charset=rot13")

    assert get_error(response) == (401, "not_authenticated")


def test_oversized_admin_form(client, settings):
    response = client.post("/admin/login/", {"next": "a" * settings.DATA_UPLOAD_MAX_MEMORY_SIZE})

    assert get_error(response) == (413, "request_too_large")


def test_unknown_host(api_client):
    response = api_client.get("/me", headers={"Host": "other.example"})

    assert get_error(response) == (400, "invalid_request")


def test_browser_gets_an_error_page(client):
    response = client.get("/unknown", headers={"Accept": "text/html"})

    assert response.status_code == 404
    assert "<h1>Page not found</h1>" in response.text


@pytest.mark.parametrize(
    ("exception", "expected_error"),
    [(OperationalError, (503, "service_unavailable")), (RuntimeError, (500, "server_error"))],
)
def test_server_failure(api_client, exception, expected_error):
    api_client.raise_request_exception = False

    with patch("accounts.views.rotate_refresh_token", side_effect=exception):
        response = api_client.post("/auth/refresh", {"refreshToken": "token"})

    assert get_error(response) == expected_error
