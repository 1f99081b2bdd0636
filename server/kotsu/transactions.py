"""Database transactions, and side effects that must wait for the commit."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from kotsu.resources import Resources
from kotsu.tasks.queue import Task

SIDE_EFFECTS_KEY = "side_effects"

SideEffect = Callable[[Resources], Awaitable[object]]

logger = logging.getLogger(__name__)


def run_after_commit(session: AsyncSession, side_effect: SideEffect) -> None:
    """Defer `side_effect`, such as publishing an event, until `session` has committed."""
    session.info.setdefault(SIDE_EFFECTS_KEY, []).append(side_effect)


def enqueue_after_commit(session: AsyncSession, task: Task, *arguments: str) -> None:
    run_after_commit(session, lambda resources: resources.task_queue.enqueue_task(task, *arguments))


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the block ends. Deferred side effects do not run."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session
        await session.commit()


@asynccontextmanager
async def open_unit_of_work(resources: Resources) -> AsyncIterator[AsyncSession]:
    """Like `open_transaction`, then run the deferred side effects."""
    async with open_transaction(resources.engine) as session:
        yield session
    for side_effect in session.info.get(SIDE_EFFECTS_KEY, []):
        try:
            await side_effect(resources)
        except Exception:
            # The write is committed, so it must not be reported as failed.
            logger.exception("A side effect failed after the commit")
