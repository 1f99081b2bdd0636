from contextlib import aclosing

import pytest
from httpx import AsyncClient

from dev.server.processes import (
    HOST,
    TIMEOUT_SEC,
    create_api_process,
    create_redis_process,
    create_worker_process,
)
from kotsu.resources import create_production_resources
from tests.faults.ports import API_PORT, API_URL, REDIS_PORT


@pytest.fixture
def settings(settings):
    settings.redis_url = f"redis://{HOST}:{REDIS_PORT}"
    settings.media_root.mkdir()
    return settings


@pytest.fixture
async def redis_process():
    with create_redis_process(REDIS_PORT) as process:
        await process.start()
        yield process


@pytest.fixture
async def resources(settings, redis_process):
    """Gives `app` the connection pool, Redis client and task queue of production."""
    async with aclosing(create_production_resources(settings)) as production_resources:
        yield production_resources


@pytest.fixture
async def api_process(settings, redis_process):
    with create_api_process(settings, API_PORT) as process:
        await process.start()
        yield process


@pytest.fixture
def worker_process(settings, redis_process):
    """Not started."""
    with create_worker_process(settings) as process:
        yield process


@pytest.fixture
async def remote_learner(learner, api_process):
    """A learner whose requests go to `api_process` instead of `app`."""
    async with AsyncClient(
        base_url=API_URL, headers=learner.client.headers, timeout=TIMEOUT_SEC, trust_env=False
    ) as learner.client:
        yield learner
