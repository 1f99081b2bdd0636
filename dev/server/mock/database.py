"""An in-memory SQLite engine that behaves as the server expects PostgreSQL to."""

from collections.abc import Callable
from datetime import UTC, datetime

from sqlalchemy import AsyncAdaptedQueuePool, DateTime, Dialect
from sqlalchemy.dialects.sqlite import DATETIME
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from kotsu.database import Base


class UtcDateTime(DATETIME):
    """SQLite stores no offset, and the server writes only UTC."""

    def result_processor(
        self, dialect: Dialect, coltype: object
    ) -> Callable[[str | None], datetime | None]:
        return lambda value: datetime.fromisoformat(value).replace(tzinfo=UTC) if value else None


def create_memory_engine() -> AsyncEngine:
    # The database lives in its one connection. The pool makes requests take turns with it.
    engine = create_async_engine(
        "sqlite+aiosqlite://", poolclass=AsyncAdaptedQueuePool, pool_size=1, max_overflow=0
    )
    engine.dialect.colspecs = {**engine.dialect.colspecs, DateTime: UtcDateTime}
    return engine


async def create_schema(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        await connection.exec_driver_sql("PRAGMA foreign_keys = ON")
        await connection.run_sync(Base.metadata.create_all)
