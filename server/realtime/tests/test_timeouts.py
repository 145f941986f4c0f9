"""The consumer in this process, where its intervals can be shortened."""

import pytest
from channels.testing import WebsocketCommunicator

from accounts.tokens import issue_token_pair
from dispatch.tests.helpers import simulate_database_outage
from realtime import consumers
from realtime.listener import listener
from realtime.routing import websocket_application
from realtime.tests.sockets import encode_authentication

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


@pytest.fixture
def authentication(driver):
    return encode_authentication(issue_token_pair(driver.user).access_token)


@pytest.fixture
def database_outage(authentication):
    with simulate_database_outage():
        yield


@pytest.fixture
async def communicator():
    communicator = WebsocketCommunicator(websocket_application, "/realtime")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def test_socket_that_never_authenticates_is_closed(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    communicator = WebsocketCommunicator(websocket_application, "/realtime")
    await communicator.connect(TIMEOUT_SECONDS)

    output = await communicator.receive_output(TIMEOUT_SECONDS)
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)

    assert output == {"type": "websocket.close", "code": 4401}


async def test_idle_socket_gets_heartbeats(communicator, authentication, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    await communicator.send_to(authentication)

    messages = [await communicator.receive_json_from(TIMEOUT_SECONDS) for _ in range(3)]
    assert [message["type"] for message in messages] == ["ready", "heartbeat", "heartbeat"]


async def test_heartbeats_pause_while_the_listener_is_disconnected(
    communicator, authentication, monkeypatch
):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    await communicator.send_to(authentication)
    await communicator.receive_json_from(TIMEOUT_SECONDS)

    listener.connected.clear()
    while not communicator.output_queue.empty():
        communicator.output_queue.get_nowait()

    assert await communicator.receive_nothing(0.1)


@pytest.mark.usefixtures("database_outage")
async def test_new_socket_is_closed_as_unavailable_during_a_database_outage(
    communicator, authentication, monkeypatch
):
    monkeypatch.setattr(consumers, "LISTENER_TIMEOUT_SECONDS", 0.05)

    await communicator.send_to(authentication)

    output = await communicator.receive_output(TIMEOUT_SECONDS)
    assert output == {"type": "websocket.close", "code": 4503}


async def test_other_path_is_refused():
    communicator = WebsocketCommunicator(websocket_application, "/other")

    is_connected, _ = await communicator.connect(TIMEOUT_SECONDS)
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)

    assert not is_connected
