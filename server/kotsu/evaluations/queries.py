"""Reads evaluations. Only the record's owner and the owner's instructors may see them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.evaluations.models import Evaluation
from kotsu.evaluations.schemas import EvaluationPage, EvaluationQuery, EvaluationResponse
from kotsu.pagination import fetch_page
from kotsu.records.models import FeelRecord
from kotsu.records.visibility import build_owner_or_instructor_condition
from kotsu.users.models import User

EVALUATIONS_STATEMENT = (
    select(Evaluation.__table__, FeelRecord.skill_id, User.display_name.label("instructor_name"))
    .join_from(Evaluation, FeelRecord, FeelRecord.id == Evaluation.record_id)
    .outerjoin(User, User.id == Evaluation.instructor_id)
)


async def require_owner_or_instructor(
    session: AsyncSession, viewer_id: UUID, record_id: UUID
) -> None:
    record_ids = select(FeelRecord.id).where(build_owner_or_instructor_condition(viewer_id))
    if not await session.scalar(record_ids.filter_by(id=record_id)):
        raise ApiError(ErrorCode.NOT_FOUND, f"Evaluations of record {record_id} not found")


async def list_evaluations(
    session: AsyncSession, viewer_id: UUID, query: EvaluationQuery
) -> EvaluationPage:
    if query.record_id:
        await require_owner_or_instructor(session, viewer_id, query.record_id)
        statement = EVALUATIONS_STATEMENT.where(Evaluation.record_id == query.record_id)
    else:
        statement = EVALUATIONS_STATEMENT.where(Evaluation.learner_id == viewer_id)
    sort_key = (Evaluation.created_at, Evaluation.id)
    rows, next_cursor = await fetch_page(session, statement, sort_key, query)
    return EvaluationPage.model_validate({"items": rows, "next_cursor": next_cursor})


async def get_evaluation(session: AsyncSession, evaluation_id: UUID) -> EvaluationResponse:
    result = await session.execute(EVALUATIONS_STATEMENT.where(Evaluation.id == evaluation_id))
    return EvaluationResponse.model_validate(result.one())
