import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kotsu.schemas import ApiModel, Page, Rating, constrain_text

ConditionNote = Annotated[str, constrain_text(max_length=200)]


class SaveConditionLogRequest(ApiModel):
    fatigue: Rating
    fatigue_note: ConditionNote | None = None
    pain: Rating
    pain_note: ConditionNote | None = None
    motivation: Rating
    motivation_note: ConditionNote | None = None


class ConditionLogQuery(ApiModel):
    """`cursor` is the latest date to return."""

    cursor: datetime.date | None = None
    limit: int = Field(default=30, ge=1, le=200)


class ConditionLogResponse(SaveConditionLogRequest):
    id: UUID
    user_id: UUID
    date: datetime.date


class ConditionLogPage(Page[ConditionLogResponse]):
    pass
