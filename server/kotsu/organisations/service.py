from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.identifiers import normalize_identifier
from kotsu.organisations.models import Organisation


async def create_organisation(session: AsyncSession, name: str, club_code: str) -> Organisation:
    organisation = Organisation(name=name, club_code=normalize_identifier(club_code))
    session.add(organisation)
    await session.flush()
    return organisation
