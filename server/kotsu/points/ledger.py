"""Writes to the points ledger. Callers hold `lock_user`, which makes the daily caps exact."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kotsu.points.models import PointEvent, PointReason
from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent
from kotsu.users.models import User

AMOUNT_BY_REASON = {
    PointReason.RECORD: 10,
    PointReason.REFLECTION_BONUS: 5,
    PointReason.DAILY_STREAK: 30,
    PointReason.QUIZ: 5,
    PointReason.COMMENT: 2,
    PointReason.GOAL_DONE: 20,
}
# The maximum count of unreversed awards per local date.
DAILY_CAP_BY_REASON = {PointReason.RECORD: 3, PointReason.COMMENT: 10}

Reversal = aliased(PointEvent)


async def list_unreversed_awards(
    session: AsyncSession, user_id: UUID, reason: PointReason, *conditions: ColumnElement[bool]
) -> Sequence[PointEvent]:
    awards = await session.scalars(
        select(PointEvent).where(
            PointEvent.user_id == user_id,
            PointEvent.reason == reason,
            PointEvent.amount > 0,
            ~exists().where(Reversal.reversed_event_id == PointEvent.id),
            *conditions,
        )
    )
    return awards.all()


async def append_event(session: AsyncSession, event: PointEvent) -> None:
    session.add(event)
    await session.execute(
        update(User).where(User.id == event.user_id).values(points=User.points + event.amount)
    )
    publish_event(session, RealtimeEvent(type=EventType.POINTS_CHANGED), [event.user_id])


async def award_points(
    session: AsyncSession, user_id: UUID, reason: PointReason, source_id: str, local_date: date
) -> int:
    """Award `source_id` once per `local_date`, within the daily cap. Return the amount awarded."""
    awards = await list_unreversed_awards(
        session, user_id, reason, PointEvent.local_date == local_date
    )
    is_awarded = any(award.source_id == source_id for award in awards)
    is_capped = reason in DAILY_CAP_BY_REASON and len(awards) >= DAILY_CAP_BY_REASON[reason]
    if is_awarded or is_capped:
        return 0
    event = PointEvent(
        user_id=user_id,
        reason=reason,
        amount=AMOUNT_BY_REASON[reason],
        source_id=source_id,
        local_date=local_date,
    )
    await append_event(session, event)
    return event.amount


async def reverse_awards(
    session: AsyncSession, user_id: UUID, reason: PointReason, source_id: str
) -> None:
    """Append a negative event for each unreversed award of `source_id`."""
    awards = await list_unreversed_awards(
        session, user_id, reason, PointEvent.source_id == source_id
    )
    for award in awards:
        reversal = PointEvent(
            user_id=user_id,
            reason=reason,
            amount=-award.amount,
            source_id=source_id,
            local_date=award.local_date,
            reversed_event_id=award.id,
        )
        await append_event(session, reversal)
