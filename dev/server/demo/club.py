"""Creates the demo club through the server's own services."""

from random import Random

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.demo.comments import create_comments
from dev.server.demo.evaluations import create_evaluations
from dev.server.demo.learning import create_learning_history
from dev.server.demo.media import create_clips
from dev.server.demo.members import ACCOUNT_MEMBERS, CLASSMATES, CLUB_CODE, create_members
from dev.server.demo.records import create_records
from kotsu.organisations.models import Organisation
from kotsu.organisations.service import create_organisation

RANDOM_SEED = 5


async def create_demo_club_once(session: AsyncSession) -> None:
    if await session.scalar(select(Organisation.id).where(Organisation.club_code == CLUB_CODE)):
        return
    random = Random(RANDOM_SEED)
    organisation = await create_organisation(session, "Sakura Primary School", CLUB_CODE)
    users = await create_members(session, organisation.id, ACCOUNT_MEMBERS + CLASSMATES)
    records = await create_records(session, users, random)
    await create_clips(session, users)
    await create_comments(session, users, random)
    await create_evaluations(session, users["instructor"], records, random)
    await create_learning_history(session, users, random)
