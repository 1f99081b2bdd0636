import os
import sys
from contextlib import aclosing

import pytest
from httpx import AsyncClient

from kotsu.resources import create_production_resources
from kotsu.settings import SERVER_DIRECTORY
from tests.faults.processes import (
    API_PORT,
    API_URL,
    HOST,
    REDIS_PORT,
    ServerProcess,
    is_listening,
    require_free_port,
)
from tests.support.sockets import TIMEOUT_SEC


@pytest.fixture
def settings(settings):
    settings.redis_url = f"redis://{HOST}:{REDIS_PORT}"
    settings.media_root.mkdir()
    return settings


@pytest.fixture
async def redis_process(tmp_path):
    """Persists nothing, so a restart loses the queued tasks."""
    require_free_port(REDIS_PORT)
    command = ["redis-server", "--bind", HOST, "--port", str(REDIS_PORT), "--save", ""]
    with ServerProcess(command, lambda: is_listening(REDIS_PORT), cwd=tmp_path) as process:
        await process.start()
        yield process


@pytest.fixture
async def resources(settings, redis_process):
    """Gives `app` the connection pool, Redis client and task queue of production."""
    async with aclosing(create_production_resources(settings)) as production_resources:
        yield production_resources


@pytest.fixture
def process_options(settings, redis_process):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_ROOT": str(settings.media_root),
    }
    return {"cwd": SERVER_DIRECTORY, "env": os.environ | environment}


@pytest.fixture
async def api_process(process_options):
    require_free_port(API_PORT)
    command = [sys.executable, "-m", "uvicorn", "kotsu.main:app", "--port", str(API_PORT)]
    with ServerProcess(command, lambda: is_listening(API_PORT), **process_options) as process:
        await process.start()
        yield process


@pytest.fixture
def worker_process(process_options):
    """Not started."""
    command = [sys.executable, "-m", "celery", "--app=kotsu.worker", "worker"]
    command += ["--concurrency=1", "--without-mingle"]
    with ServerProcess(command, **process_options) as process:
        yield process


@pytest.fixture
async def remote_learner(learner, api_process):
    """A learner whose requests go to `api_process` instead of `app`."""
    async with AsyncClient(
        base_url=API_URL, headers=learner.client.headers, timeout=TIMEOUT_SEC, trust_env=False
    ) as learner.client:
        yield learner
