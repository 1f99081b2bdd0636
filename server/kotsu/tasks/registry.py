"""Every background task, with its retry limit and schedule."""

from dataclasses import dataclass

from celery.schedules import crontab

from kotsu.auth.tasks import delete_expired_device_sessions
from kotsu.mail.tasks import send_mail
from kotsu.media.reconciliation import reconcile_media_files
from kotsu.media.retention import delete_abandoned_uploads
from kotsu.media.tasks import delete_media_files, extract_poster
from kotsu.personal_data.tasks import delete_user_files
from kotsu.points.reconciliation import recalculate_point_totals
from kotsu.tasks.queue import Task


@dataclass(frozen=True)
class TaskDefinition:
    """A task that raises is retried with exponential backoff. `schedule` is in UTC."""

    task: Task
    max_retries: int = 3
    schedule: crontab | None = None


TASK_DEFINITIONS = [
    TaskDefinition(extract_poster),
    TaskDefinition(delete_media_files),
    TaskDefinition(delete_user_files),
    TaskDefinition(send_mail, max_retries=12),
    TaskDefinition(recalculate_point_totals, schedule=crontab(hour=18, minute=0)),
    TaskDefinition(delete_abandoned_uploads, schedule=crontab(hour=18, minute=0)),
    TaskDefinition(delete_expired_device_sessions, schedule=crontab(hour=18, minute=0)),
    TaskDefinition(reconcile_media_files, schedule=crontab(hour=18, minute=30)),
]
