import asyncio
import os
import shutil
import signal
import subprocess
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.server.processes import ServerProcess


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
