"""Development entry point: PostgreSQL, with an in-process stand-in for Redis."""

from fakeredis import FakeAsyncRedis

from dev.server.settings import DEVELOPMENT_SETTINGS
from kotsu.app import create_app
from kotsu.database import create_database_engine
from kotsu.resources import Resources

app = create_app(
    Resources(
        settings=DEVELOPMENT_SETTINGS,
        engine=create_database_engine(DEVELOPMENT_SETTINGS.database_url),
        redis=FakeAsyncRedis(),
    )
)
