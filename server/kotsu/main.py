"""Production entry point: `uvicorn kotsu.main:app`."""

from redis.asyncio import Redis

from kotsu.app import create_app
from kotsu.database import create_database_engine
from kotsu.settings import Settings

REDIS_TIMEOUT_SEC = 2

settings = Settings()
app = create_app(
    settings,
    engine=create_database_engine(settings.database_url),
    redis=Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
        socket_timeout=REDIS_TIMEOUT_SEC,
    ),
)
