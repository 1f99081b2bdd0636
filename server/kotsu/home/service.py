from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.home.schemas import HomeSummary
from kotsu.records.models import FeelRecord
from kotsu.users.models import User

# The app derives the week and the streak from these dates, so that both are right offline.
MAX_PRACTICE_DATE_COUNT = 366


async def get_home_summary(session: AsyncSession, user_id: UUID) -> HomeSummary:
    points = (await session.scalars(select(User.points).where(User.id == user_id))).one()
    practice_dates = await session.scalars(
        select(FeelRecord.local_date)
        .where(FeelRecord.user_id == user_id)
        .distinct()
        .order_by(FeelRecord.local_date.desc())
        .limit(MAX_PRACTICE_DATE_COUNT)
    )
    return HomeSummary(points=points, practice_dates=list(practice_dates))
