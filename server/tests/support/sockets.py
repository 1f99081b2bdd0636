"""A WebSocket client for tests."""

import asyncio
import json

from dev.server.processes import TIMEOUT_SEC


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SEC))


async def exchange_heartbeat(socket):
    """Return the type of the answer. After the first one, the socket receives every event."""
    await socket.send("ping")
    return (await receive_event(socket))["type"]


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SEC)
    return socket.close_code
