import asyncio
from contextlib import AsyncExitStack
from tempfile import TemporaryDirectory

import pytest
import uvicorn
from websockets.asyncio.client import unix_connect

from dev.server.processes import wait_until
from tests.support.sockets import exchange_heartbeat


@pytest.fixture
def socket_directory():
    """Unlike `tmp_path`, short enough for the path of a Unix socket."""
    with TemporaryDirectory() as directory:
        yield directory


@pytest.fixture
async def api_socket_path(app, socket_directory):
    """Serves `app` from the test's own event loop."""
    path = f"{socket_directory}/api.sock"
    server = uvicorn.Server(uvicorn.Config(app, uds=path, log_config=None))
    server_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield path
    server.should_exit = True
    await server_task


@pytest.fixture
async def open_socket(api_socket_path):
    async with AsyncExitStack() as stack:
        yield lambda token: stack.enter_async_context(
            unix_connect(api_socket_path, f"ws://localhost/ws?token={token}")
        )


@pytest.fixture
def connect_account(open_socket):
    async def open_ready_socket(account):
        socket = await open_socket(account.access_token)
        await exchange_heartbeat(socket)
        return socket

    return open_ready_socket
