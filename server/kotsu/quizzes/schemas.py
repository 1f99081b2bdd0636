from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kotsu.schemas import ApiModel, Page


class QuestionResponse(ApiModel):
    """A question without its answer."""

    prompt: str
    options: list[str]


class QuizResponse(ApiModel):
    skill_id: str
    questions: list[QuestionResponse]


class CreateQuizAttemptRequest(ApiModel):
    """`answerIndexes` has the index of the selected option for each question, in order."""

    id: UUID
    answer_indexes: list[Annotated[int, Field(ge=0, strict=True)]] = Field(max_length=10)


class QuizAttemptResponse(ApiModel):
    id: UUID
    user_id: UUID
    skill_id: str
    score: int
    total: int
    points_earned: int
    taken_at: datetime


class QuizAttemptPage(Page[QuizAttemptResponse]):
    pass


class GradedQuestion(QuestionResponse):
    answer_index: int
    correct_index: int
    reason: str


class QuizResult(QuizAttemptResponse):
    is_passed: bool
    questions: list[GradedQuestion]
