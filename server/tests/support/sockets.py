"""A WebSocket client for tests, and a wait for servers to start."""

import asyncio
import json

TIMEOUT_SEC = 60
POLL_INTERVAL_SEC = 0.02


async def wait_until_listening(socket_path):
    async with asyncio.timeout(TIMEOUT_SEC):
        while True:
            try:
                _, writer = await asyncio.open_unix_connection(socket_path)
            except OSError:
                await asyncio.sleep(POLL_INTERVAL_SEC)
            else:
                writer.close()
                return


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SEC))


async def exchange_heartbeat(socket):
    """Return the type of the answer. After the first one, the socket receives every event."""
    await socket.send("ping")
    return (await receive_event(socket))["type"]


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SEC)
    return socket.close_code
