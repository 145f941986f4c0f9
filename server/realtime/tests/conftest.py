from contextlib import ExitStack

import pytest
from websockets.sync.client import connect

from accounts.tokens import issue_token_pair
from realtime.tests.sockets import encode_authentication, receive_message, run_asgi_server
from tests.processes import WAIT_TIMEOUT_SECONDS


@pytest.fixture(scope="module")
def server_origin(django_db_setup):
    with run_asgi_server() as origin:
        yield origin


@pytest.fixture
def open_socket(transactional_db, server_origin):
    with ExitStack() as stack:

        def open_and_send(first_message, origin=server_origin):
            websocket = stack.enter_context(
                connect(f"{origin}/realtime", open_timeout=WAIT_TIMEOUT_SECONDS, proxy=None)
            )
            websocket.send(first_message)
            return websocket

        yield open_and_send


@pytest.fixture
def connect_driver(open_socket):
    def connect_and_authenticate(driver, access_token=None, **options):
        access_token = access_token or issue_token_pair(driver.user).access_token
        websocket = open_socket(encode_authentication(access_token), **options)
        assert receive_message(websocket) == {"type": "ready"}
        return websocket

    return connect_and_authenticate
