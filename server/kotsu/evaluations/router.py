from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kotsu.auth.dependencies import CurrentUser
from kotsu.dependencies import DatabaseSession
from kotsu.evaluations import queries, service
from kotsu.evaluations.schemas import (
    EvaluationPage,
    EvaluationQuery,
    EvaluationResponse,
    SaveEvaluationRequest,
)
from kotsu.instructors.dependencies import CurrentInstructor

router = APIRouter(prefix="/evaluations", tags=["evaluations"])


@router.get("")
async def list_evaluations(
    session: DatabaseSession, user: CurrentUser, query: Annotated[EvaluationQuery, Query()]
) -> EvaluationPage:
    """List evaluations, newest first."""
    return await queries.list_evaluations(session, user.id, query)


@router.put("/{evaluation_id}", responses={201: {"model": EvaluationResponse}})
async def save_evaluation(
    session: DatabaseSession,
    user: CurrentInstructor,
    evaluation_id: UUID,
    body: SaveEvaluationRequest,
    response: Response,
) -> EvaluationResponse:
    is_created = await service.save_evaluation(session, user.id, evaluation_id, body)
    response.status_code = 201 if is_created else 200
    return await queries.get_evaluation(session, evaluation_id)
