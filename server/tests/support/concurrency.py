"""Overlaps a request with an open transaction, in a fixed order."""

import asyncio

from sqlalchemy import text

from dev.server.processes import POLL_INTERVAL_SEC, TIMEOUT_SEC
from kotsu.transactions import open_unit_of_work

BLOCKED_COUNT_STATEMENT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def count_blocked_queries(engine):
    async with engine.connect() as connection:
        return await connection.scalar(BLOCKED_COUNT_STATEMENT)


async def start_request(engine, request):
    """Return the task of `request` once it has finished or waits for a lock."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(TIMEOUT_SEC):
        while not task.done() and not await count_blocked_queries(engine):
            await asyncio.wait([task], timeout=POLL_INTERVAL_SEC)
    return task


async def send_before_commit(resources, apply_change, request):
    """Start `request` between `apply_change` and its commit, and return the response."""
    async with open_unit_of_work(resources) as session:
        await apply_change(session)
        await session.flush()
        task = await start_request(resources.engine, request)
    return await task
