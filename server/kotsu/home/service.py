from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.home.schemas import HomeSummary
from kotsu.records.models import FeelRecord
from kotsu.rows import execute_select
from kotsu.users.models import User

# The app derives the week and the streak from these dates, so that both are right offline.
MAX_PRACTICE_DATE_COUNT = 366

POINTS_STATEMENT = select(User.points).where(User.id == bindparam("user_id"))
PRACTICE_DATES_STATEMENT = (
    select(FeelRecord.local_date)
    .where(FeelRecord.user_id == bindparam("user_id"))
    .distinct()
    .order_by(FeelRecord.local_date.desc())
    .limit(MAX_PRACTICE_DATE_COUNT)
)


async def get_home_summary(session: AsyncSession, user_id: UUID) -> HomeSummary:
    points = await execute_select(session, POINTS_STATEMENT, user_id=user_id)
    practice_dates = await execute_select(session, PRACTICE_DATES_STATEMENT, user_id=user_id)
    return HomeSummary(points=points.scalar_one(), practice_dates=practice_dates.scalars().all())
