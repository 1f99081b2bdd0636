"""Database transactions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session
        await session.commit()
