"""Server processes that a test starts, stops and starts again."""

import asyncio
import os
import shutil
import signal
import socket
import subprocess
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.sockets import POLL_INTERVAL_SEC, TIMEOUT_SEC

HOST = "127.0.0.1"
# The end-to-end suite uses the ports below these. Each pytest-xdist worker gets its own pair.
WORKER_INDEX = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
API_PORT = int(os.environ.get("E2E_PORT", "8100")) + 4 + 2 * WORKER_INDEX
REDIS_PORT = API_PORT + 1
API_URL = f"http://{HOST}:{API_PORT}"


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SEC):
        while True:
            if await asyncio.to_thread(predicate):
                return
            await asyncio.sleep(POLL_INTERVAL_SEC)


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def require_free_port(port):
    """Raise if `port` is taken, so that a test never talks to a server that it did not start."""
    socket.create_server((HOST, port)).close()


class ServerProcess:
    """`stop_signal` goes to the whole process group, and by default allows no cleanup."""

    def __init__(self, command, is_ready=lambda: True, stop_signal=signal.SIGKILL, **options):
        self.command = command
        self.is_ready = is_ready
        self.stop_signal = stop_signal
        self.options = options
        self.process = None

    def __enter__(self):
        return self

    def __exit__(self, *_exception_info):
        self.stop()

    async def start(self):
        if self.process is not None:
            return
        self.process = await asyncio.to_thread(
            subprocess.Popen, self.command, process_group=0, **self.options
        )
        await wait_until(lambda: self.process.poll() is not None or self.is_ready())
        assert self.process.poll() is None, f"{self.command} exited with {self.process.returncode}"

    def stop(self):
        if self.process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, self.stop_signal)
        self.process.wait(TIMEOUT_SEC)
        self.process = None

    @asynccontextmanager
    async def simulate_outage(self):
        self.stop()
        try:
            yield
        finally:
            await self.start()


@asynccontextmanager
async def open_postgresql_cluster():
    """Yield the process and database URL of a new cluster that listens on a Unix socket only."""
    output = await asyncio.to_thread(subprocess.check_output, ["pg_config", "--bindir"], text=True)
    binary_directory = Path(output.strip())
    with TemporaryDirectory() as directory:
        options = {"cwd": directory}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            shutil.chown(directory, "nobody")
            options |= {"user": "nobody", "extra_groups": []}
        initdb_command = [binary_directory / "initdb", "--pgdata=data", "--username=kotsu"]
        initdb_command += ["--auth=trust", "--no-locale", "--no-sync"]
        await asyncio.to_thread(subprocess.run, initdb_command, check=True, **options)

        readiness_command = [binary_directory / "pg_isready", "--quiet", "--host", directory]
        with ServerProcess(
            [binary_directory / "postgres", "-D", "data", "-k", directory, "-h", "", "-F"],
            is_ready=lambda: subprocess.call(readiness_command) == 0,
            # An immediate shutdown, after which the next start runs crash recovery.
            stop_signal=signal.SIGQUIT,
            **options,
        ) as process:
            await process.start()
            yield process, f"postgresql://kotsu@/kotsu?host={directory}"
