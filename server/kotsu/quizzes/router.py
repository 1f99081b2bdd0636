from typing import Annotated

from fastapi import APIRouter, Query

from kotsu.auth.dependencies import CurrentUser
from kotsu.dependencies import ClientTimeZone, DatabaseSession
from kotsu.pagination import PageQuery
from kotsu.quizzes import service
from kotsu.quizzes.schemas import (
    CreateQuizAttemptRequest,
    QuizAttemptPage,
    QuizResponse,
    QuizResult,
)
from kotsu.schemas import Slug

router = APIRouter(tags=["quizzes"])


@router.get("/quizzes/{skill_id}")
async def get_quiz(session: DatabaseSession, _user: CurrentUser, skill_id: Slug) -> QuizResponse:
    return await service.get_quiz(session, skill_id)


@router.post("/quizzes/{skill_id}/attempts", status_code=201)
async def create_quiz_attempt(
    session: DatabaseSession,
    user: CurrentUser,
    time_zone: ClientTimeZone,
    skill_id: Slug,
    body: CreateQuizAttemptRequest,
) -> QuizResult:
    return await service.create_attempt(session, user.id, skill_id, body, time_zone)


@router.get("/quiz-attempts")
async def list_quiz_attempts(
    session: DatabaseSession, user: CurrentUser, query: Annotated[PageQuery, Query()]
) -> QuizAttemptPage:
    """List the user's own attempts, newest first."""
    return await service.list_attempts(session, user.id, query)
