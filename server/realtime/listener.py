"""The one LISTEN connection of an ASGI process, and the queues of the sockets that it serves."""

import asyncio
import json
import logging
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import chain
from typing import Any, NamedTuple
from uuid import UUID

import psycopg
from channels.db import database_sync_to_async
from django import db
from django.utils import timezone

from accounts.tokens import AccessIdentity
from dispatch.closing import filter_live_offers
from dispatch.notify import REALTIME_CHANNEL, get_listener_parameters
from dispatch.serializers import OfferSerializer
from realtime.access import CloseCode, find_denied_sign_ins

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1.0

type Message = dict[str, Any]
type SocketQueue = asyncio.Queue[Message | CloseCode]


class Subscription(NamedTuple):
    sign_in_id: UUID
    queue: SocketQueue


class DatabaseListener:
    """Forwards notifications to subscribed sockets. It is connected only while there are any."""

    def __init__(self) -> None:
        self.connected = asyncio.Event()
        self._subscriptions_by_user_id: dict[str, set[Subscription]] = {}
        self._task: asyncio.Task[None] | None = None
        # With its own thread, an offer does not queue behind a burst of authentications.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="realtime")

    @contextmanager
    def subscribe_socket(self, identity: AccessIdentity) -> Iterator[SocketQueue]:
        user_id = str(identity.user_id)
        subscription = Subscription(identity.sign_in_id, asyncio.Queue())
        self._subscriptions_by_user_id.setdefault(user_id, set()).add(subscription)
        if self._task is None:
            self.connected = asyncio.Event()
            self._task = asyncio.create_task(self._maintain_connection())
        try:
            yield subscription.queue
        finally:
            self._subscriptions_by_user_id[user_id].remove(subscription)
            if not self._subscriptions_by_user_id[user_id]:
                del self._subscriptions_by_user_id[user_id]
            if not self._subscriptions_by_user_id:
                self._task.cancel()
                self._task = None

    async def _maintain_connection(self) -> None:
        is_reconnection = False
        while True:
            try:
                await self._receive_notifications(is_reconnection)
            except (psycopg.Error, db.Error) as error:
                logger.warning("Database error in the realtime listener; reconnecting: %s", error)
            except Exception:
                logger.exception("The realtime listener failed; reconnecting.")
            self.connected.clear()
            is_reconnection = True
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self, is_reconnection: bool) -> None:
        parameters = get_listener_parameters("kilovan-realtime")
        async with await psycopg.AsyncConnection.connect(**parameters) as connection:
            await connection.execute(f"LISTEN {REALTIME_CHANNEL}")
            if is_reconnection:
                await self._resync_sockets()
            self.connected.set()
            while True:
                batch = [
                    json.loads(item.payload) async for item in connection.notifies(stop_after=1)
                ]
                await self._forward_notifications(batch)

    async def _resync_sockets(self) -> None:
        subscriptions = list(chain.from_iterable(self._subscriptions_by_user_id.values()))
        await self._close_denied_sockets(subscriptions)
        for subscription in subscriptions:
            subscription.queue.put_nowait({"type": "resync"})

    async def _forward_notifications(self, notifications: Sequence[Message]) -> None:
        deliveries = [
            (subscription, notification["event"])
            for notification in notifications
            for subscription in self._subscriptions_by_user_id.get(notification["userId"], ())
        ]
        offer_ids = [
            event["offerId"] for _, event in deliveries if event["type"] == "offer_created"
        ]
        offers = await self._run_query(_serialize_live_offers, offer_ids) if offer_ids else {}

        for subscription, event in deliveries:
            if event["type"] == "access_changed":
                await self._close_denied_sockets([subscription])
            elif event["type"] != "offer_created":
                subscription.queue.put_nowait(event)
            elif offer := offers.get(event["offerId"]):
                subscription.queue.put_nowait({"type": "offer_created", "offer": offer})

    async def _close_denied_sockets(self, subscriptions: Sequence[Subscription]) -> None:
        sign_in_ids = {subscription.sign_in_id for subscription in subscriptions}
        close_codes = await self._run_query(find_denied_sign_ins, sign_in_ids)
        for subscription in subscriptions:
            if close_code := close_codes.get(subscription.sign_in_id):
                subscription.queue.put_nowait(close_code)

    async def _run_query[Argument, Result](
        self, query: Callable[[Argument], Result], argument: Argument
    ) -> Result:
        run_query = database_sync_to_async(query, thread_sensitive=False, executor=self._executor)
        result: Result = await run_query(argument)
        return result


def _serialize_live_offers(offer_ids: Sequence[str]) -> dict[str, Message]:
    offers = filter_live_offers(timezone.now()).filter(id__in=offer_ids).select_related("job")
    return {offer["id"]: offer for offer in OfferSerializer(offers, many=True).data}


listener = DatabaseListener()
