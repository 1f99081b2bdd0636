import pytest
from sqlalchemy.ext.asyncio import create_async_engine

from dev.server.resources import create_inline_resources
from tests.support.api import get_error


@pytest.fixture
async def resources(settings, engine, redis):
    """A pool of one connection, for which a request does not wait."""
    small_engine = create_async_engine(engine.url, pool_size=1, max_overflow=0, pool_timeout=0)
    yield create_inline_resources(settings, small_engine, redis)
    await small_engine.dispose()


async def test_request_gets_503_while_the_pool_is_exhausted(learner, resources):
    async with resources.engine.connect():
        response = await learner.client.get("/records")

    assert get_error(response) == (503, "service_unavailable")
