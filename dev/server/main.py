"""Development entry point: PostgreSQL, with in-process fakes for Redis and the worker."""

from fakeredis import FakeAsyncRedis

from dev.server.resources import create_inline_resources
from dev.server.settings import DEVELOPMENT_SETTINGS
from kotsu.app import create_app
from kotsu.database import create_database_engine

engine = create_database_engine(DEVELOPMENT_SETTINGS.database_url)
app = create_app(create_inline_resources(DEVELOPMENT_SETTINGS, engine, FakeAsyncRedis()))
