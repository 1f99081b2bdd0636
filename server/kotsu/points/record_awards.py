"""The awards that follow from creating, editing and deleting a record."""

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.points.ledger import award_points, reverse_awards
from kotsu.points.models import PointReason
from kotsu.points.streaks import update_streak_awards
from kotsu.records.models import FeelRecord, Phase


async def award_new_record(session: AsyncSession, record: FeelRecord) -> None:
    await award_points(
        session, record.user_id, PointReason.RECORD, str(record.id), record.local_date
    )
    await update_streak_awards(session, record.user_id, record.local_date)


async def update_reflection_bonus(session: AsyncSession, record: FeelRecord) -> None:
    """Keep the bonus awarded exactly while the record has a before and an after entry."""
    reason = PointReason.REFLECTION_BONUS
    if {Phase.BEFORE, Phase.AFTER} <= {entry.phase for entry in record.entries}:
        await award_points(session, record.user_id, reason, str(record.id), record.local_date)
    else:
        await reverse_awards(session, record.user_id, reason, str(record.id))


async def reverse_record_awards(session: AsyncSession, deleted_record: FeelRecord) -> None:
    user_id = deleted_record.user_id
    for reason in (PointReason.RECORD, PointReason.REFLECTION_BONUS):
        await reverse_awards(session, user_id, reason, str(deleted_record.id))
    await update_streak_awards(session, user_id, deleted_record.local_date)
