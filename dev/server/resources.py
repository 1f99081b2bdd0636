"""Resources for development and tests, which run without a Celery worker."""

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from kotsu.resources import Resources
from kotsu.settings import Settings
from kotsu.tasks.queue import Task, get_task_name
from kotsu.tasks.registry import TASK_DEFINITIONS


class InlineTaskQueue:
    """Awaits each task at once, without retries. Scheduled tasks do not run."""

    resources: Resources

    async def enqueue_task(self, task: Task, *arguments: str) -> None:
        if all(definition.task is not task for definition in TASK_DEFINITIONS):
            raise LookupError(f"{get_task_name(task)} is not in TASK_DEFINITIONS")
        await task(self.resources, *arguments)


def create_inline_resources(settings: Settings, engine: AsyncEngine, redis: Redis) -> Resources:
    task_queue = InlineTaskQueue()
    task_queue.resources = Resources(settings, engine, redis, task_queue)
    return task_queue.resources
