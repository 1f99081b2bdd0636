from dataclasses import dataclass
from functools import cached_property

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from kotsu.database import create_database_engine
from kotsu.settings import Settings
from kotsu.tasks.celery_queue import CeleryTaskQueue
from kotsu.tasks.queue import TaskQueue

REDIS_TIMEOUT_SEC = 2


@dataclass(frozen=True)
class Resources:
    """The settings and connections of one process. Its entry point creates them."""

    settings: Settings
    engine: AsyncEngine
    redis: Redis
    task_queue: TaskQueue

    @cached_property
    def autocommit_engine(self) -> AsyncEngine:
        """Shares the pool of `engine`, and sends neither BEGIN nor COMMIT."""
        return self.engine.execution_options(isolation_level="AUTOCOMMIT")

    async def aclose(self) -> None:
        await self.redis.aclose()
        await self.engine.dispose()


def create_production_resources(settings: Settings) -> Resources:
    return Resources(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        redis=Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SEC,
            socket_timeout=REDIS_TIMEOUT_SEC,
        ),
        task_queue=CeleryTaskQueue(settings.redis_url),
    )
