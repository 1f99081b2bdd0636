"""Every background task, with its retry limit and schedule."""

from dataclasses import dataclass

from celery.schedules import crontab

from kotsu.auth.tasks import delete_expired_device_sessions
from kotsu.tasks.queue import Task


@dataclass(frozen=True)
class TaskDefinition:
    """A task that raises is retried with exponential backoff. `schedule` is in UTC."""

    task: Task
    max_retries: int = 3
    schedule: crontab | None = None


TASK_DEFINITIONS = [
    TaskDefinition(delete_expired_device_sessions, schedule=crontab(hour=18, minute=0)),
]
