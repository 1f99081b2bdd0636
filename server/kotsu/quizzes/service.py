"""Grades quizzes. A quiz has the id of its skill, and its answers appear only in a result."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.dates import get_local_date, get_utc_now
from kotsu.errors import ApiError, ErrorCode
from kotsu.pagination import PageQuery, fetch_page
from kotsu.points.ledger import award_points
from kotsu.points.models import PointReason
from kotsu.quizzes.models import QuizAttempt
from kotsu.quizzes.schemas import (
    CreateQuizAttemptRequest,
    GradedQuestion,
    QuizAttemptPage,
    QuizAttemptResponse,
    QuizResponse,
    QuizResult,
)
from kotsu.skills.models import Skill
from kotsu.skills.schemas import QuizQuestion
from kotsu.users.models import Role, User
from kotsu.users.service import lock_user

PASS_PERCENTAGE = 70


def is_passing_score(score: int, total: int) -> bool:
    return score * 100 >= total * PASS_PERCENTAGE


async def list_questions(session: AsyncSession, skill_id: str) -> list[QuizQuestion]:
    questions = await session.scalar(select(Skill.quiz).where(Skill.id == skill_id))
    if questions is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Quiz {skill_id!r} not found")
    return [QuizQuestion.model_validate(question) for question in questions]


async def get_quiz(session: AsyncSession, skill_id: str) -> QuizResponse:
    questions = await list_questions(session, skill_id)
    return QuizResponse.model_validate({"skill_id": skill_id, "questions": questions})


def grade_answers(questions: list[QuizQuestion], answer_indexes: list[int]) -> list[GradedQuestion]:
    if len(answer_indexes) != len(questions):
        detail = f"answerIndexes has {len(answer_indexes)} items, expected {len(questions)}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, detail)
    graded_questions = [
        GradedQuestion(**question.model_dump(), answer_index=answer_index)
        for question, answer_index in zip(questions, answer_indexes, strict=True)
    ]
    if any(question.answer_index >= len(question.options) for question in graded_questions):
        detail = f"answerIndexes {answer_indexes} contains an index that is out of range"
        raise ApiError(ErrorCode.VALIDATION_FAILED, detail)
    return graded_questions


async def award_quiz_points(
    session: AsyncSession, attempt: QuizAttempt, time_zone: ZoneInfo
) -> int:
    role = await session.scalar(select(User.role).where(User.id == attempt.user_id))
    if role is not Role.LEARNER or not is_passing_score(attempt.score, attempt.total):
        return 0
    today = get_local_date(get_utc_now(), time_zone)
    return await award_points(session, attempt.user_id, PointReason.QUIZ, attempt.skill_id, today)


async def create_attempt(
    session: AsyncSession,
    user_id: UUID,
    skill_id: str,
    request: CreateQuizAttemptRequest,
    time_zone: ZoneInfo,
) -> QuizResult:
    """Grade and store an attempt. A replayed `request.id` returns the stored result."""
    await lock_user(session, user_id)
    attempt = await session.get(QuizAttempt, request.id)
    if attempt and (attempt.user_id, attempt.skill_id) != (user_id, skill_id):
        raise ApiError(ErrorCode.ID_CONFLICT, f"Attempt id {request.id} is already in use")

    answer_indexes = attempt.answer_indexes if attempt else request.answer_indexes
    questions = grade_answers(await list_questions(session, skill_id), answer_indexes)
    if attempt is None:
        attempt = QuizAttempt(
            id=request.id,
            user_id=user_id,
            skill_id=skill_id,
            answer_indexes=answer_indexes,
            score=sum(question.answer_index == question.correct_index for question in questions),
            total=len(questions),
        )
        attempt.points_earned = await award_quiz_points(session, attempt, time_zone)
        session.add(attempt)
        await session.flush()
    return QuizResult(
        **QuizAttemptResponse.model_validate(attempt).model_dump(),
        is_passed=is_passing_score(attempt.score, attempt.total),
        questions=questions,
    )


async def list_attempts(
    session: AsyncSession, learner_id: UUID, query: PageQuery
) -> QuizAttemptPage:
    statement = select(QuizAttempt.__table__).where(QuizAttempt.user_id == learner_id)
    rows, next_cursor = await fetch_page(
        session, statement, (QuizAttempt.taken_at, QuizAttempt.id), query
    )
    return QuizAttemptPage.model_validate({"items": rows, "next_cursor": next_cursor})
