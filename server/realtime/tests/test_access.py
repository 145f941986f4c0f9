from datetime import timedelta

import pytest
import time_machine
from django.db import connection
from django.utils import timezone

from accounts.models import SignIn, User
from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token_pair
from dispatch.tests.factories import OfferFactory
from dispatch.tests.helpers import run_documented_sql
from fleet.tests.factories import DriverFactory
from realtime.tests.sockets import encode_authentication, receive_close_code, receive_message


@pytest.mark.parametrize(
    "first_message",
    [
        "",
        "not JSON",
        b"\xff\x00",
        "[]",
        pytest.param("[" * 4000, id="deeply nested"),
        '{"type": "authenticate"}',
        encode_authentication(None),
        encode_authentication(""),
        encode_authentication("not-a-token"),
        encode_authentication("\ud800"),
    ],
)
def test_invalid_first_message_closes_the_socket(open_socket, first_message):
    assert receive_close_code(open_socket(first_message)) == 4401


def test_refresh_token_is_refused(open_socket, driver):
    refresh_token = issue_token_pair(driver.user).refresh_token

    assert receive_close_code(open_socket(encode_authentication(refresh_token))) == 4401


def test_expired_token_is_refused(open_socket, driver):
    with time_machine.travel(timezone.now() - timedelta(days=1)):
        access_token = issue_token_pair(driver.user).access_token

    assert receive_close_code(open_socket(encode_authentication(access_token))) == 4401


def test_token_of_a_revoked_sign_in_is_refused(open_socket, driver):
    access_token = issue_token_pair(driver.user).access_token
    SignIn.objects.update(revoked_at=timezone.now())

    assert receive_close_code(open_socket(encode_authentication(access_token))) == 4401


@pytest.mark.parametrize(
    "create_user",
    [UserFactory, lambda: DriverFactory(status="suspended").user],
    ids=["unregistered", "suspended"],
)
def test_user_without_an_active_driver_is_refused(open_socket, create_user):
    access_token = issue_token_pair(create_user()).access_token

    assert receive_close_code(open_socket(encode_authentication(access_token))) == 4403


def test_oversized_message_closes_the_socket(open_socket):
    assert receive_close_code(open_socket("x" * 4097)) == 4413


def test_second_authentication_is_ignored(connect_driver, driver):
    websocket = connect_driver(driver)
    other_driver = DriverFactory()

    websocket.send(encode_authentication(issue_token_pair(other_driver.user).access_token))
    OfferFactory(driver=other_driver)
    offer = OfferFactory(driver=driver)

    assert receive_message(websocket)["offer"]["id"] == str(offer.id)


def test_sign_out_closes_only_the_socket_of_that_sign_in(connect_driver, api_client):
    driver = DriverFactory(on_shift=False)
    tokens = issue_token_pair(driver.user)
    signed_out_socket = connect_driver(driver, tokens.access_token)
    other_socket = connect_driver(driver)

    api_client.post("/auth/sign-out", {"refreshToken": tokens.refresh_token})
    assert receive_close_code(signed_out_socket) == 4401

    driver.on_shift = True
    driver.save()
    assert receive_message(other_socket) == {"type": "driver_changed"}


def test_deactivating_the_user_closes_the_socket(connect_driver, driver):
    websocket = connect_driver(driver)

    User.objects.update(is_active=False)

    assert receive_close_code(websocket) == 4401


def test_suspension_with_plain_sql_is_announced_and_closes_the_socket(connect_driver, driver):
    websocket = connect_driver(driver)

    run_documented_sql("UPDATE fleet_driver")

    assert receive_message(websocket) == {"type": "driver_changed"}
    assert receive_close_code(websocket) == 4403


def test_sockets_hold_no_database_connections(connect_driver, driver):
    for _ in range(30):
        connect_driver(driver)

    with connection.cursor() as cursor:
        cursor.execute("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()")
        assert cursor.fetchone()[0] < 10
