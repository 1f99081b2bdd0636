"""Commands with which the end-to-end tests prepare the database at `DATABASE_URL`."""

import asyncio
import json
import secrets

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.databases import create_migrated_database, drop_database
from dev.server.demo.members import ACCOUNT_MEMBERS, create_members
from kotsu.database import create_database_engine
from kotsu.organisations.service import create_organisation
from kotsu.settings import Settings
from kotsu.transactions import open_transaction

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def reset_database() -> None:
    """Replace the database with an empty, migrated one."""
    database_url = Settings().database_url
    drop_database(database_url)
    create_migrated_database(database_url)


async def insert_club(session: AsyncSession) -> dict[str, object]:
    club_code = f"club-{secrets.token_hex(4)}"
    organisation = await create_organisation(session, "Test School", club_code)
    users = await create_members(session, organisation.id, ACCOUNT_MEMBERS)
    return {"clubCode": club_code, "userIds": {key: str(user.id) for key, user in users.items()}}


@cli.command()
def create_club() -> None:
    """Create a club with the accounts of accounts.json and no other data. Print it as JSON."""

    async def run_transaction() -> None:
        engine = create_database_engine(Settings().database_url)
        async with open_transaction(engine) as session:
            typer.echo(json.dumps(await insert_club(session)))
        await engine.dispose()

    asyncio.run(run_transaction())


if __name__ == "__main__":
    cli()
