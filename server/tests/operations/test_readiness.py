from unittest.mock import AsyncMock

import pytest
from redis import RedisError
from sqlalchemy import delete

from kotsu.terms.models import TermsDocument


@pytest.fixture(autouse=True)
def media_root(settings):
    settings.media_root.mkdir()
    return settings.media_root


async def get_readiness(client):
    response = await client.get("/ready")
    return response.status_code, response.json().get("detail")


async def test_prepared_server_is_ready(anonymous_client):
    assert await get_readiness(anonymous_client) == (200, None)


async def test_server_without_content_is_not_ready(anonymous_client, club):
    await club.execute_statement(delete(TermsDocument))

    assert await get_readiness(anonymous_client) == (503, "Failed checks: database")


async def test_server_without_redis_is_not_ready(anonymous_client, redis):
    redis.ping = AsyncMock(side_effect=RedisError)

    assert await get_readiness(anonymous_client) == (503, "Failed checks: redis")


async def test_server_without_its_media_volume_is_not_ready(anonymous_client, media_root):
    media_root.rmdir()

    assert await get_readiness(anonymous_client) == (503, "Failed checks: media")
