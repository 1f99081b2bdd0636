"""Serves one WebSocket, from authentication to its close code."""

import asyncio
from datetime import datetime

from fastapi import WebSocket

from kotsu.auth.principal import load_principal, require_consent, require_password_change
from kotsu.auth.tokens import AccessClaims, decode_token
from kotsu.dates import get_utc_now
from kotsu.realtime.hub import EventHub, Subscriber
from kotsu.realtime.schemas import PONG_MESSAGE, CloseCode
from kotsu.resources import Resources
from kotsu.transactions import open_transaction

SUBSCRIPTION_TIMEOUT_SEC = 2


class SocketClaims(AccessClaims):
    exp: datetime


async def answer_heartbeats(websocket: WebSocket, subscriber: Subscriber) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        subscriber.enqueue_message(PONG_MESSAGE)
    subscriber.queue.put_nowait(CloseCode.TRY_AGAIN_LATER)


async def forward_messages(
    websocket: WebSocket, subscriber: Subscriber, expires_at: datetime
) -> CloseCode:
    heartbeat_task = asyncio.create_task(answer_heartbeats(websocket, subscriber))
    try:
        async with asyncio.timeout((expires_at - get_utc_now()).total_seconds()):
            while isinstance(message := await subscriber.queue.get(), str):
                await websocket.send_text(message)
            return message
    except TimeoutError:
        return CloseCode.INVALID_TOKEN
    finally:
        heartbeat_task.cancel()


async def serve_connection(
    websocket: WebSocket, token: str, hub: EventHub, resources: Resources
) -> CloseCode:
    """Send the user's events until the socket must close. Raise `ApiError` to refuse `token`."""
    claims = decode_token(token, SocketClaims, resources.settings)
    try:
        await asyncio.wait_for(hub.subscribed.wait(), SUBSCRIPTION_TIMEOUT_SEC)
    except TimeoutError:
        return CloseCode.TRY_AGAIN_LATER

    # Registered before the check, so that a concurrent revocation cannot be missed.
    with hub.register_subscriber(claims.user_id, claims.device_session_id) as subscriber:
        async with open_transaction(resources.engine) as session:
            user = await load_principal(session, claims)
        require_consent(user)
        require_password_change(user)
        return await forward_messages(websocket, subscriber, claims.exp)
