"""Reads the points ledger."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.goals.models import Goal
from kotsu.pagination import PageQuery, fetch_page
from kotsu.points.models import PointEvent, PointReason
from kotsu.points.schemas import PointEventPage
from kotsu.records.models import FeelRecord
from kotsu.rows import RowDict

RECORD_AND_GOAL_REASONS = {PointReason.RECORD, PointReason.REFLECTION_BONUS, PointReason.GOAL_DONE}


async def fetch_skill_ids_by_source_id(
    session: AsyncSession, events: list[RowDict]
) -> dict[str, str]:
    row_ids = {
        UUID(event["source_id"]) for event in events if event["reason"] in RECORD_AND_GOAL_REASONS
    }
    rows = await session.execute(
        union_all(
            select(FeelRecord.id, FeelRecord.skill_id).where(FeelRecord.id.in_(row_ids)),
            select(Goal.id, Goal.skill_id).where(Goal.id.in_(row_ids)),
        )
    )
    quiz_ids = {event["source_id"] for event in events if event["reason"] is PointReason.QUIZ}
    return {str(row.id): row.skill_id for row in rows} | {quiz_id: quiz_id for quiz_id in quiz_ids}


async def list_point_events(
    session: AsyncSession, learner_id: UUID, query: PageQuery
) -> PointEventPage:
    statement = select(PointEvent.__table__).where(PointEvent.user_id == learner_id)
    events, next_cursor = await fetch_page(
        session, statement, (PointEvent.created_at, PointEvent.id), query
    )
    skill_ids = await fetch_skill_ids_by_source_id(session, events)
    items = [{**event, "skill_id": skill_ids.get(event["source_id"])} for event in events]
    return PointEventPage.model_validate({"items": items, "next_cursor": next_cursor})
