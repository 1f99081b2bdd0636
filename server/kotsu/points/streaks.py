"""The award for 7 consecutive dates with a record.

An award's `source_id` is the first of its dates, and its `local_date` is the date that completed
it. A date counts towards one unreversed award only.
"""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.points.ledger import award_points, list_unreversed_awards, reverse_awards
from kotsu.points.models import PointEvent, PointReason
from kotsu.records.models import FeelRecord

STREAK_DAY_COUNT = 7
STREAK_DURATION = timedelta(days=STREAK_DAY_COUNT)


def list_streak_dates(first_date: date) -> list[date]:
    return [first_date + timedelta(days=offset) for offset in range(STREAK_DAY_COUNT)]


def find_streaks(unawarded_dates: set[date]) -> list[list[date]]:
    """Return disjoint runs of 7 consecutive dates, earliest first."""
    remaining_dates = set(unawarded_dates)
    streaks = []
    for first_date in sorted(unawarded_dates):
        streak = list_streak_dates(first_date)
        if remaining_dates.issuperset(streak):
            streaks.append(streak)
            remaining_dates.difference_update(streak)
    return streaks


async def update_streak_awards(session: AsyncSession, user_id: UUID, changed_date: date) -> None:
    """Award or reverse streaks after a record of `changed_date` was created or deleted."""
    # A reversal frees dates up to one streak away, and those can join a run one streak further.
    first_date = changed_date - 2 * STREAK_DURATION
    last_date = changed_date + 2 * STREAK_DURATION
    record_dates = set(
        await session.scalars(
            select(FeelRecord.local_date)
            .where(FeelRecord.user_id == user_id)
            .where(FeelRecord.local_date.between(first_date, last_date))
            .distinct()
        )
    )
    awards = await list_unreversed_awards(
        session,
        user_id,
        PointReason.DAILY_STREAK,
        PointEvent.local_date.between(first_date - STREAK_DURATION, last_date + STREAK_DURATION),
    )

    unawarded_dates = set(record_dates)
    for award in awards:
        if award.local_date == changed_date and changed_date not in record_dates:
            await reverse_awards(session, user_id, PointReason.DAILY_STREAK, award.source_id)
        else:
            unawarded_dates -= set(list_streak_dates(date.fromisoformat(award.source_id)))

    for streak in find_streaks(unawarded_dates):
        completion_date = changed_date if changed_date in streak else streak[-1]
        await award_points(
            session, user_id, PointReason.DAILY_STREAK, streak[0].isoformat(), completion_date
        )
