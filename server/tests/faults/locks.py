import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.processes import POLL_INTERVAL_SEC, TIMEOUT_SEC
from kotsu.users.service import lock_user
from tests.support.api import put_record


async def wait_for_blocked_query(session):
    statement = text(
        "SELECT true FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(TIMEOUT_SEC):
        while True:
            if await session.scalar(statement):
                return
            await asyncio.sleep(POLL_INTERVAL_SEC)


@asynccontextmanager
async def open_blocked_save(engine, account, record):
    """Yield the task of a save that waits in mid-transaction until the block ends."""
    session = AsyncSession(engine)
    try:
        await lock_user(session, account.id)
        request = asyncio.create_task(put_record(account, record))
        await wait_for_blocked_query(session)
        yield request
    finally:
        # Unlike a rollback, this also works after PostgreSQL has stopped.
        await session.invalidate()
