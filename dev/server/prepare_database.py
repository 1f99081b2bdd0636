"""Creates and migrates the development database, loads content and adds the demo club once."""

import asyncio
import sys

from asyncpg import PostgresError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.server.databases import create_migrated_database
from dev.server.demo.club import create_demo_club_once
from dev.server.settings import DEVELOPMENT_SETTINGS
from kotsu.content.files import ContentError
from kotsu.content.loader import load_content
from kotsu.database import create_database_engine
from kotsu.transactions import open_transaction


async def populate_database(engine: AsyncEngine) -> None:
    async with open_transaction(engine) as session:
        await load_content(session, DEVELOPMENT_SETTINGS.content_directory)
        await create_demo_club_once(session)


async def populate_and_disconnect(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        await populate_database(engine)
    finally:
        await engine.dispose()


def main() -> None:
    database_url = DEVELOPMENT_SETTINGS.database_url
    try:
        create_migrated_database(database_url)
    except (OSError, PostgresError, DBAPIError) as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            f"PostgreSQL is not usable at {make_url(database_url)} ({cause}). "
            "Start it, or set DATABASE_URL."
        )
    try:
        asyncio.run(populate_and_disconnect(database_url))
    except ContentError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
