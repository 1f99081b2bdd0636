"""Distributes broadcasts from Redis to the WebSockets of one API process."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis

from kotsu.realtime.schemas import REDIS_CHANNEL, Broadcast, CloseCode, encode_event

MAX_QUEUED_MESSAGE_COUNT = 1000
RESUBSCRIBE_DELAY_SEC = 1

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Subscriber:
    """The outgoing queue of one socket, so that a slow client delays no other."""

    device_session_id: UUID
    queue: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)

    def enqueue_message(self, message: str) -> None:
        is_full = self.queue.qsize() >= MAX_QUEUED_MESSAGE_COUNT
        self.queue.put_nowait(CloseCode.TRY_AGAIN_LATER if is_full else message)


class EventHub:
    def __init__(self) -> None:
        self.subscribers_by_user_id: dict[UUID, set[Subscriber]] = {}
        self.subscribed = asyncio.Event()

    @contextmanager
    def register_subscriber(self, user_id: UUID, device_session_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber(device_session_id)
        subscribers = self.subscribers_by_user_id.setdefault(user_id, set())
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self.subscribers_by_user_id[user_id]

    def iterate_subscribers(self) -> Iterator[Subscriber]:
        for subscribers in self.subscribers_by_user_id.values():
            yield from subscribers

    def dispatch_broadcast(self, broadcast: Broadcast) -> None:
        if broadcast.revoked_device_session_ids:
            for subscriber in self.iterate_subscribers():
                if subscriber.device_session_id in broadcast.revoked_device_session_ids:
                    subscriber.queue.put_nowait(CloseCode.INVALID_TOKEN)
        for delivery in broadcast.deliveries:
            message = encode_event(delivery.event)
            for user_id in delivery.user_ids:
                for subscriber in self.subscribers_by_user_id.get(user_id, ()):
                    subscriber.enqueue_message(message)

    async def read_channel(self, redis: Redis) -> None:
        async with redis.pubsub() as pubsub:
            await pubsub.subscribe(REDIS_CHANNEL)
            async for message in pubsub.listen():
                if message["type"] == "message":
                    self.dispatch_broadcast(Broadcast.model_validate_json(message["data"]))
                elif message["type"] == "subscribe":
                    # The Redis client also resubscribes by itself, after a gap.
                    self.disconnect_subscribers()
                    self.subscribed.set()

    def disconnect_subscribers(self) -> None:
        """Make clients reconnect, which replaces any event or revocation that was missed."""
        for subscriber in self.iterate_subscribers():
            subscriber.queue.put_nowait(CloseCode.TRY_AGAIN_LATER)

    async def maintain_subscription(self, redis: Redis) -> None:
        while True:
            try:
                await self.read_channel(redis)
            except (RedisError, ValidationError) as error:
                # During a rolling upgrade, a newer process may publish an unknown event type.
                logger.warning("The event subscription was interrupted: %s", type(error).__name__)
            self.subscribed.clear()
            self.disconnect_subscribers()
            await asyncio.sleep(RESUBSCRIBE_DELAY_SEC)
