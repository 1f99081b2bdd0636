"""Creates, migrates and drops the PostgreSQL databases of development and tests."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from kotsu.database import create_database_engine
from kotsu.settings import SERVER_DIRECTORY

DEVELOPMENT_DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///kotsu_dev")


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def set_database_existence(database_url: str, *, should_exist: bool) -> None:
    """Create or drop the database that `database_url` names."""
    name = str(make_url(database_url).database)
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    quoted_name = engine.dialect.identifier_preparer.quote(name)
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        exists = await connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"), {"name": name}
        )
        if should_exist and not exists:
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
        elif exists and not should_exist:
            await connection.execute(text(f"DROP DATABASE {quoted_name} WITH (FORCE)"))
    await engine.dispose()


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def create_migrated_database(database_url: str) -> None:
    asyncio.run(set_database_existence(database_url, should_exist=True))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    asyncio.run(set_database_existence(database_url, should_exist=False))


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the development server."""
    database_url = replace_database_name(DEVELOPMENT_DATABASE_URL, f"kotsu_test_{uuid4().hex}")
    try:
        create_migrated_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
