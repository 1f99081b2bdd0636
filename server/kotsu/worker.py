"""Production entry point of the worker: `celery --app kotsu.worker worker --beat`."""

import asyncio
from contextlib import aclosing

import kotsu.routers  # noqa: F401 (registers every table)
from kotsu.resources import create_production_resources
from kotsu.settings import Settings
from kotsu.tasks.celery_queue import create_celery_app
from kotsu.tasks.queue import Task, get_task_name
from kotsu.tasks.registry import TASK_DEFINITIONS, TaskDefinition

INITIAL_BACKOFF_SEC = 10

settings = Settings()
app = create_celery_app(settings.redis_url)


async def run_task(task: Task, *arguments: str) -> None:
    # Connections belong to one event loop, and each task runs in a new one.
    async with aclosing(create_production_resources(settings)) as resources:
        await task(resources, *arguments)


def register_task(definition: TaskDefinition) -> None:
    @app.task(
        name=get_task_name(definition.task),
        autoretry_for=(Exception,),
        max_retries=definition.max_retries,
        retry_backoff=INITIAL_BACKOFF_SEC,
    )
    def run_in_event_loop(*arguments: str) -> None:
        asyncio.run(run_task(definition.task, *arguments))

    if definition.schedule is not None:
        app.add_periodic_task(definition.schedule, run_in_event_loop.s())


for task_definition in TASK_DEFINITIONS:
    register_task(task_definition)
