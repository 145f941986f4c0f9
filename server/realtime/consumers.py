import asyncio
import json
import logging
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django import db

from accounts.tokens import AccessIdentity, InvalidAccessTokenError
from realtime.access import CloseCode, decode_authentication_message, find_denied_sign_ins
from realtime.listener import SocketQueue, listener

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
LISTENER_TIMEOUT_SECONDS = 5.0
HEARTBEAT_INTERVAL_SECONDS = 10.0
MAX_MESSAGE_LENGTH = 4096


class RealtimeConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]  # Channels has no types.
    """A driver's socket. The client sends one message; the server ignores any others."""

    async def __call__(self, *args: Any) -> None:
        self._first_message: asyncio.Future[str] = asyncio.get_running_loop().create_future()
        self._session_task: asyncio.Task[None] | None = None
        # The task group reports the session's exceptions and ends it together with the consumer.
        async with asyncio.TaskGroup() as self._task_group:
            await super().__call__(*args)
            self._cancel_session()

    async def connect(self) -> None:
        await self.accept()
        self._session_task = self._task_group.create_task(self._run_session())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if len(text_data or bytes_data or "") > MAX_MESSAGE_LENGTH:
            self._cancel_session()
            await self.close(CloseCode.MESSAGE_TOO_LARGE.value)
        elif not self._first_message.done():
            self._first_message.set_result(text_data or "")

    def _cancel_session(self) -> None:
        if self._session_task is not None:
            self._session_task.cancel()

    async def _run_session(self) -> None:
        try:
            text = await asyncio.wait_for(self._first_message, AUTHENTICATION_TIMEOUT_SECONDS)
            identity = decode_authentication_message(text)
        except (TimeoutError, InvalidAccessTokenError):
            await self.close(CloseCode.NOT_AUTHENTICATED.value)
            return

        # Subscribing before the access check leaves no gap in which a sign-out is missed.
        with listener.subscribe_socket(identity) as queue:
            close_code = await _check_access(identity) or await self._send_messages(queue)
        await self.close(close_code.value)

    async def _send_messages(self, queue: SocketQueue) -> CloseCode:
        """Send `ready`, then heartbeats and the items of `queue` up to its first close code."""
        await self.send(json.dumps({"type": "ready"}))
        loop = asyncio.get_running_loop()
        heartbeat_time = loop.time() + HEARTBEAT_INTERVAL_SECONDS
        while True:
            try:
                item = await asyncio.wait_for(queue.get(), heartbeat_time - loop.time())
            except TimeoutError:
                heartbeat_time = loop.time() + HEARTBEAT_INTERVAL_SECONDS
                # No offer can arrive without the listener, so the app must see itself offline.
                if not listener.connected.is_set():
                    continue
                item = {"type": "heartbeat"}
            if isinstance(item, CloseCode):
                return item
            await self.send(json.dumps(item))


async def _check_access(identity: AccessIdentity) -> CloseCode | None:
    try:
        await asyncio.wait_for(listener.connected.wait(), LISTENER_TIMEOUT_SECONDS)
        close_codes = await database_sync_to_async(find_denied_sign_ins)([identity.sign_in_id])
    except (TimeoutError, db.Error) as error:
        logger.warning("Closing a socket because the database is unavailable: %r", error)
        return CloseCode.UNAVAILABLE
    close_code: CloseCode | None = close_codes.get(identity.sign_in_id)
    return close_code
