from datetime import datetime
from uuid import UUID

from kotsu.progress.models import ProgressState
from kotsu.schemas import ApiModel, Page


class SkillProgressResponse(ApiModel):
    skill_id: str
    state: ProgressState
    achieved_by: UUID | None
    updated_at: datetime


class SkillProgressPage(Page[SkillProgressResponse]):
    pass
