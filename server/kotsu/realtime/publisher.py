"""Collects a transaction's events and publishes them after its commit, as one Redis message."""

import logging
from collections.abc import Iterable
from typing import cast
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.realtime.schemas import REDIS_CHANNEL, Broadcast, Delivery, RealtimeEvent
from kotsu.transactions import run_after_commit

BROADCAST_KEY = "broadcast"

logger = logging.getLogger(__name__)


async def flush_broadcast(session: AsyncSession, redis: Redis) -> None:
    """Publish what `session` has collected. Clients recover a lost event by refetching."""
    try:
        await redis.publish(REDIS_CHANNEL, session.info.pop(BROADCAST_KEY).model_dump_json())
    except RedisError as error:
        logger.warning("Events were not published: %s", type(error).__name__)


def get_or_create_broadcast(session: AsyncSession) -> Broadcast:
    if BROADCAST_KEY not in session.info:
        session.info[BROADCAST_KEY] = Broadcast()
        run_after_commit(session, lambda resources: flush_broadcast(session, resources.redis))
    return cast(Broadcast, session.info[BROADCAST_KEY])


def publish_event(session: AsyncSession, event: RealtimeEvent, user_ids: Iterable[UUID]) -> None:
    """Send `event` to the sockets of `user_ids` once `session` has committed."""
    deliveries = get_or_create_broadcast(session).deliveries
    delivery = Delivery(user_ids=set(user_ids), event=event)
    if delivery not in deliveries:
        deliveries.append(delivery)


def close_sockets(session: AsyncSession, device_session_ids: Iterable[UUID]) -> None:
    """Close the sockets of `device_session_ids` once `session` has committed."""
    get_or_create_broadcast(session).revoked_device_session_ids.update(device_session_ids)
