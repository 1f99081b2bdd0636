from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.identifiers import normalize_identifier
from kotsu.organisations.models import Organisation


async def create_organisation(
    session: AsyncSession, name: str, club_code: str, contact_email: str | None = None
) -> Organisation:
    organisation = Organisation(
        name=name, club_code=normalize_identifier(club_code), contact_email=contact_email
    )
    session.add(organisation)
    await session.flush()
    return organisation


async def find_organisation(session: AsyncSession, club_code: str) -> Organisation | None:
    statement = select(Organisation).filter_by(club_code=normalize_identifier(club_code))
    return (await session.scalars(statement)).one_or_none()


async def lock_organisation(session: AsyncSession, org_id: UUID) -> None:
    """Serialise changes to accounts and groups, so that uniqueness and last-admin checks hold.

    `key_share` selects FOR NO KEY UPDATE, which does not block rows that reference `org_id`.
    """
    statement = select(Organisation.id).filter_by(id=org_id).with_for_update(key_share=True)
    await session.execute(statement)
