"""Sends tasks to the Celery worker through Redis."""

import asyncio

from celery import Celery

from kotsu.tasks.queue import Task, get_task_name

BROKER_TIMEOUT_SEC = 2


def create_celery_app(redis_url: str) -> Celery:
    app = Celery("kotsu", broker=redis_url)
    # Late acknowledgement redelivers a task whose worker was stopped.
    app.conf.update(task_acks_late=True, task_ignore_result=True, worker_prefetch_multiplier=1)
    return app


class CeleryTaskQueue:
    def __init__(self, redis_url: str) -> None:
        self.app = create_celery_app(redis_url)
        # A request waits for the publication, so a Redis outage must fail quickly.
        self.app.conf.update(
            task_publish_retry_policy={"max_retries": 1},
            broker_transport_options={
                "max_retries": 0,
                "socket_connect_timeout": BROKER_TIMEOUT_SEC,
                "socket_timeout": BROKER_TIMEOUT_SEC,
            },
        )

    async def enqueue_task(self, task: Task, *arguments: str) -> None:
        # `argsrepr` keeps the arguments, which can be personal data, out of the worker's log.
        await asyncio.to_thread(
            self.app.send_task, get_task_name(task), arguments, argsrepr="(...)"
        )
