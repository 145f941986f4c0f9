"""A WebSocket client for a real daphne process. It validates every message against the schema."""

import json
import socket
from contextlib import contextmanager

import pytest
from jsonschema import Draft202012Validator
from websockets.exceptions import ConnectionClosed

from tests.openapi import get_schema
from tests.processes import WAIT_TIMEOUT_SECONDS, run_python_process, wait_until


@contextmanager
def run_asgi_server():
    """Yield the server's WebSocket origin. Connections queue on its socket until it has started."""
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        server_socket.setblocking(False)
        descriptor = server_socket.fileno()
        command = ("-m", "daphne", f"--fd={descriptor}", "config.asgi:application")
        with run_python_process(*command, pass_fds=[descriptor]):
            yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}"


def encode_authentication(access_token):
    return json.dumps({"type": "authenticate", "accessToken": access_token})


def receive_message(websocket):
    """Return the next message that is not a heartbeat."""

    def receive_unless_heartbeat():
        message = json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS))
        schema = {
            "$ref": "#/components/schemas/RealtimeMessage",
            "components": get_schema()["components"],
        }
        Draft202012Validator(schema).validate(message)
        return message if message["type"] != "heartbeat" else None

    return wait_until(receive_unless_heartbeat)


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(websocket)
    return closure.value.rcvd.code
