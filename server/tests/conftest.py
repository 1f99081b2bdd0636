import os
from contextlib import AsyncExitStack

import pytest
from fakeredis import FakeAsyncRedis
from httpx import ASGITransport, AsyncClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.server.databases import open_temporary_database
from dev.server.resources import create_inline_resources
from kotsu.app import create_app
from kotsu.database import Base, create_database_engine
from kotsu.settings import Settings
from tests.support.clubs import Club
from tests.support.content import ContentDirectory

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=int(os.environ.get("HYPOTHESIS_EXAMPLE_COUNT", "15")),
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def engine(shared_engine):
    """The engine of a migrated database whose tables are empty."""
    async with shared_engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    return shared_engine


@pytest.fixture
async def content(tmp_path, engine):
    """A small, linked curriculum and version 1 of both documents, already loaded."""
    directory = ContentDirectory(tmp_path / "content", engine)
    await directory.load_into_database()
    return directory


@pytest.fixture
def settings(database_url, content, tmp_path):
    return Settings(
        database_url=database_url,
        redis_url="",
        secret_key="test-secret-key-with-at-least-32-characters",
        media_root=tmp_path / "media",
        content_directory=content.path,
    )


@pytest.fixture
async def redis():
    client = FakeAsyncRedis()
    await client.flushall()
    return client


@pytest.fixture
def resources(settings, engine, redis):
    return create_inline_resources(settings, engine, redis)


@pytest.fixture
def app(resources):
    return create_app(resources)


@pytest.fixture
async def create_client(app):
    async with AsyncExitStack() as stack:

        async def open_client():
            client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")
            return await stack.enter_async_context(client)

        yield open_client


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
def create_club(engine, settings, create_client):
    return lambda club_code: Club.create(engine, settings, create_client, club_code)


@pytest.fixture
async def club(create_club):
    return await create_club("maple")


@pytest.fixture
async def learner(club):
    return await club.add_account("hana")


@pytest.fixture
async def peer(club):
    return await club.add_account("ren")


@pytest.fixture
async def instructor(club):
    return await club.add_account("mori", role="instructor")


@pytest.fixture
async def admin(club):
    return await club.add_account("sato", role="admin")
