from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.home.schemas import HomeSummary
from kotsu.records.models import FeelRecord
from kotsu.rows import execute_select, select_joined_values, split_joined_values
from kotsu.users.models import User

# The app derives the week and the streak from these dates, so that both are right offline.
MAX_PRACTICE_DATE_COUNT = 366

PRACTICE_DATES = (
    select(FeelRecord.local_date)
    .where(FeelRecord.user_id == bindparam("user_id"))
    .distinct()
    .order_by(FeelRecord.local_date.desc())
    .limit(MAX_PRACTICE_DATE_COUNT)
    .subquery()
)
# One row, because a row for each date would make Home slower as the history grows.
SUMMARY_STATEMENT = select(
    User.points, select_joined_values(PRACTICE_DATES.c.local_date).scalar_subquery()
).where(User.id == bindparam("user_id"))


async def get_home_summary(session: AsyncSession, user_id: UUID) -> HomeSummary:
    result = await execute_select(session, SUMMARY_STATEMENT, user_id=user_id)
    points, joined_dates = result.one()
    iso_dates = sorted(split_joined_values(joined_dates), reverse=True)
    return HomeSummary.model_validate({"points": points, "practice_dates": iso_dates})
