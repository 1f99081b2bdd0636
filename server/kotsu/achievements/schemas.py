from uuid import UUID

from pydantic import Field

from kotsu.schemas import ApiModel, Page, Slug


class Achievement(ApiModel):
    learner_id: UUID
    skill_id: Slug


class CreateAchievementsRequest(ApiModel):
    achievements: list[Achievement] = Field(min_length=1, max_length=3000)


class LearnerProgress(ApiModel):
    """A learner, whose `id` this is. A skill that is in neither list is not started."""

    id: UUID
    display_name: str
    practising_skill_ids: list[str]
    achieved_skill_ids: list[str]


class LearnerProgressPage(Page[LearnerProgress]):
    pass
