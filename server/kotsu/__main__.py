"""Operator commands: `python -m kotsu --help`."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from typing import Annotated, TypeVar

import typer
from asyncpg import PostgresError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

import kotsu.routers  # noqa: F401 (registers every table)
from kotsu.accounts.schemas import SignInCardBatch
from kotsu.content.files import ContentError
from kotsu.content.loader import load_content
from kotsu.errors import ApiError
from kotsu.organisations import operations
from kotsu.resources import Resources, create_production_resources
from kotsu.settings import Settings
from kotsu.transactions import open_unit_of_work

ResultT = TypeVar("ResultT")
Operation = Callable[[AsyncSession, Resources], Awaitable[ResultT]]

ClubCode = Annotated[str, typer.Option(help="The code that members type when they sign in.")]
CONTACT_EMAIL_HELP = "Receives the welcome mail and notices about admins."

cli = typer.Typer(
    help="Operate a Kotsu server. Settings come from environment variables.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


async def run_in_transaction(operation: Operation[ResultT]) -> ResultT:
    async with (
        aclosing(create_production_resources(Settings())) as resources,
        open_unit_of_work(resources) as session,
    ):
        return await operation(session, resources)


def run_operation(operation: Operation[ResultT]) -> ResultT:
    """Run `operation` in one transaction. On an expected failure, print its cause and exit."""
    try:
        return asyncio.run(run_in_transaction(operation))
    except (ApiError, ContentError) as error:
        message = str(error)
    except ValidationError as error:
        lines = [": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors()]
        message = "\n".join(lines)
    except (OSError, PostgresError, DBAPIError) as error:
        cause = str(error).partition("\n")[0]
        message = f"{cause}\nCheck DATABASE_URL, and that `alembic upgrade head` has run."
    typer.echo(message, err=True)
    raise typer.Exit(1)


def print_card(batch: SignInCardBatch) -> None:
    [card] = batch.cards
    typer.echo(f"Club code: {batch.club_code}")
    typer.echo(f"Login ID: {card.user.login_id}")
    typer.echo(f"One-time password: {card.password}")


@cli.command()
def create_organisation(
    name: Annotated[str, typer.Option(help="The name of the club or school.")],
    club_code: ClubCode,
    admin_name: Annotated[str, typer.Option(help="The display name of the first admin.")],
    admin_login_id: Annotated[str, typer.Option(help="The login ID of the first admin.")] = "admin",
    contact_email: Annotated[str | None, typer.Option(help=CONTACT_EMAIL_HELP)] = None,
) -> None:
    """Create an organisation and its first admin, and print the admin's one-time password."""

    async def create_rows(session: AsyncSession, _resources: Resources) -> SignInCardBatch:
        request = operations.NewOrganisation(
            name=name,
            club_code=club_code,
            contact_email=contact_email,
            admin_login_id=admin_login_id,
            admin_name=admin_name,
        )
        return await operations.create_organisation_with_admin(session, request)

    print_card(run_operation(create_rows))


@cli.command()
def reset_admin(
    club_code: ClubCode, login_id: Annotated[str, typer.Option(help="The admin's login ID.")]
) -> None:
    """Enable a locked-out admin, sign out their devices and print a new one-time password."""
    batch = run_operation(lambda session, _: operations.reset_admin(session, club_code, login_id))
    print_card(batch)


@cli.command()
def set_contact_email(
    club_code: ClubCode, contact_email: Annotated[str, typer.Option(help=CONTACT_EMAIL_HELP)]
) -> None:
    """Change an organisation's contact address."""
    run_operation(
        lambda session, _: operations.set_contact_email(session, club_code, contact_email)
    )
    typer.echo(f"Contact address: {contact_email}")


@cli.command("load-content")
def run_content_loader() -> None:
    """Validate CONTENT_DIRECTORY and load its skills, quizzes and terms, new versions included."""
    skill_count = run_operation(
        lambda session, resources: load_content(session, resources.settings.content_directory)
    )
    typer.echo(f"Loaded {skill_count} skills.")


if __name__ == "__main__":
    cli(prog_name="python -m kotsu")
