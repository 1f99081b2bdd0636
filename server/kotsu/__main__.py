"""Operator commands: `python -m kotsu --help`."""

import asyncio

import typer

from kotsu.content.files import ContentError
from kotsu.content.loader import load_content
from kotsu.database import create_database_engine
from kotsu.settings import Settings
from kotsu.transactions import open_transaction

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.callback()
def describe_commands() -> None:
    """Operate a Kotsu server. Settings come from environment variables."""


async def load_content_directory(settings: Settings) -> int:
    engine = create_database_engine(settings.database_url)
    try:
        async with open_transaction(engine) as session:
            return await load_content(session, settings.content_directory)
    finally:
        await engine.dispose()


@cli.command("load-content")
def run_content_loader() -> None:
    """Validate CONTENT_DIRECTORY and load its skills, quizzes and terms."""
    try:
        skill_count = asyncio.run(load_content_directory(Settings()))
    except ContentError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    typer.echo(f"Loaded {skill_count} skills.")


if __name__ == "__main__":
    cli(prog_name="python -m kotsu")
