"""Production processes that tests and benchmarks start, stop and start again."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
from collections.abc import AsyncIterator, Callable, Sequence
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from typing import Any, Self

from kotsu.settings import SERVER_DIRECTORY, Settings

HOST = "127.0.0.1"
TIMEOUT_SEC = 120
POLL_INTERVAL_SEC = 0.02

# A TCP port on `HOST`, or the path of a Unix socket.
Address = int | str


async def wait_until(predicate: Callable[[], object]) -> None:
    async with asyncio.timeout(TIMEOUT_SEC):
        while True:
            if await asyncio.to_thread(predicate):
                return
            await asyncio.sleep(POLL_INTERVAL_SEC)


def is_listening(address: Address) -> bool:
    is_port = isinstance(address, int)
    with socket.socket(socket.AF_INET if is_port else socket.AF_UNIX) as client:
        return client.connect_ex((HOST, address) if is_port else str(address)) == 0


class ServerProcess:
    """Stops when its `with` block ends. `options` are passed to `subprocess.Popen`.

    `stop_signal` goes to the whole process group, and by default allows no cleanup.
    """

    def __init__(
        self,
        command: Sequence[str | Path],
        is_ready: Callable[[], bool] = lambda: True,
        stop_signal: signal.Signals = signal.SIGKILL,
        **options: Any,
    ) -> None:
        self.command = command
        self.is_ready = is_ready
        self.stop_signal = stop_signal
        self.options = options
        self.process: subprocess.Popen[bytes] | None = None

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.stop()

    async def start(self) -> None:
        if self.process is not None:
            return
        self.process = process = await asyncio.to_thread(
            lambda: subprocess.Popen(self.command, process_group=0, **self.options)
        )
        await wait_until(lambda: process.poll() is not None or self.is_ready())
        if process.returncode is not None:
            raise RuntimeError(f"{self.command} exited with status {process.returncode}")

    def stop(self) -> None:
        if self.process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, self.stop_signal)
        self.process.wait(TIMEOUT_SEC)
        self.process = None

    @asynccontextmanager
    async def simulate_outage(self) -> AsyncIterator[None]:
        self.stop()
        try:
            yield
        finally:
            await self.start()


def create_listening_process(command: list[str], address: Address, **options: Any) -> ServerProcess:
    """Raise if the port is taken, so that the caller never uses a server that it did not start."""
    if isinstance(address, int):
        socket.create_server((HOST, address)).close()
    return ServerProcess(command, lambda: is_listening(address), **options)


def build_environment(settings: Settings) -> dict[str, str]:
    return os.environ | {
        "PYTHONPATH": str(SERVER_DIRECTORY),
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_ROOT": str(settings.media_root),
    }


def create_redis_process(address: Address, **options: Any) -> ServerProcess:
    """Persists nothing, so a restart loses the queued tasks."""
    command = ["redis-server", "--save", ""]
    if isinstance(address, int):
        command += ["--bind", HOST, "--port", str(address)]
    else:
        command += ["--port", "0", "--unixsocket", address]
    return create_listening_process(command, address, **options)


def create_api_process(
    settings: Settings, address: Address, application: str = "kotsu.main:app", **options: Any
) -> ServerProcess:
    """One uvicorn worker."""
    command = [sys.executable, "-m", "uvicorn", application, "--log-level=warning"]
    command.append(f"--port={address}" if isinstance(address, int) else f"--uds={address}")
    return create_listening_process(command, address, env=build_environment(settings), **options)


def create_worker_process(settings: Settings) -> ServerProcess:
    command = [sys.executable, "-m", "celery", "--app=kotsu.worker", "worker"]
    command += ["--concurrency=1", "--without-mingle"]
    return ServerProcess(command, env=build_environment(settings))
