"""Background tasks. A task is an async function of `Resources` and string arguments."""

from collections.abc import Callable, Coroutine
from typing import TYPE_CHECKING, Concatenate, Protocol

if TYPE_CHECKING:
    from kotsu.resources import Resources

Task = Callable[Concatenate["Resources", ...], Coroutine[None, None, None]]


class TaskQueue(Protocol):
    async def enqueue_task(self, task: Task, *arguments: str) -> None:
        """Run `task`, which must be listed in `kotsu.tasks.registry`, at least once."""


def get_task_name(task: Task) -> str:
    return f"{task.__module__}.{task.__name__}"
