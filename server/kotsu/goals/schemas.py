from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from kotsu.goals.models import GoalState
from kotsu.pagination import PageQuery
from kotsu.schemas import ApiModel, Page, Slug, constrain_text


class SaveGoalRequest(ApiModel):
    """A new goal is open. Saving an existing goal keeps its state."""

    skill_id: Slug
    text: Annotated[str, constrain_text(max_length=200)]
    target_date: date | None = None


class SetGoalStateRequest(ApiModel):
    state: GoalState


class GoalQuery(PageQuery):
    state: GoalState | None = None


class GoalResponse(ApiModel):
    id: UUID
    user_id: UUID
    skill_id: str
    text: str
    target_date: date | None
    state: GoalState
    created_at: datetime
    completed_at: datetime | None


class GoalPage(Page[GoalResponse]):
    pass
