from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from kotsu.pagination import PageQuery
from kotsu.schemas import ApiModel, Page, Rating, constrain_text


class SaveEvaluationRequest(ApiModel):
    """`mediaId` and `videoTimeSec` point the advice at a moment of one of the record's videos."""

    record_id: UUID
    rating: Rating
    advice: Annotated[str, constrain_text(max_length=1000)]
    media_id: UUID | None = None
    video_time_sec: float | None = Field(default=None, ge=0, allow_inf_nan=False)
    should_mark_achieved: bool = False

    @model_validator(mode="after")
    def validate_video_moment(self) -> Self:
        if (self.media_id is None) != (self.video_time_sec is None):
            raise ValueError("mediaId and videoTimeSec must be given together")
        return self


class EvaluationQuery(PageQuery):
    """Without `recordId`, the list has the evaluations that the user has received."""

    record_id: UUID | None = None


class EvaluationResponse(ApiModel):
    """The instructor is null after that account's erasure, `mediaId` after the video's removal."""

    id: UUID
    record_id: UUID
    skill_id: str
    instructor_id: UUID | None
    instructor_name: str | None
    rating: int
    advice: str
    media_id: UUID | None
    video_time_sec: float | None
    created_at: datetime


class EvaluationPage(Page[EvaluationResponse]):
    pass
