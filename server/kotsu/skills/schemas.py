from enum import StrEnum, auto
from typing import Annotated, Self

from pydantic import Field, model_validator

from kotsu.schemas import ApiModel, Page, Slug, constrain_text
from kotsu.skills.models import Apparatus, SkillKind, Stage

ContentText = Annotated[str, constrain_text(max_length=1000)]


class CameraView(StrEnum):
    SIDE = auto()
    OBLIQUE = auto()


class ModelVideo(ApiModel):
    view: CameraView
    url: str
    size_bytes: int


class ModelClip(ApiModel):
    """A skill's media. URLs are relative to the API and change when the file changes.

    `videos` starts with the default view. `keyPointTimesSec` is parallel to the key points.
    """

    videos: list[ModelVideo]
    poster_url: str
    thumbnail_url: str
    sequence_url: str
    duration_sec: float
    key_point_times_sec: list[float]


class CommonMistake(ApiModel, extra="forbid"):
    symptom: ContentText
    correction: ContentText
    remedial_skill_id: Slug | None = None


class QuizQuestion(ApiModel, extra="forbid"):
    prompt: ContentText
    options: list[ContentText] = Field(min_length=3, max_length=4)
    correct_index: int = Field(ge=0)
    reason: ContentText

    @model_validator(mode="after")
    def validate_options(self) -> Self:
        if self.correct_index >= len(self.options):
            raise ValueError(f"correctIndex {self.correct_index} is out of range")
        if len(set(self.options)) < len(self.options):
            raise ValueError("options contains a duplicate")
        return self


class SkillResponse(ApiModel):
    id: str
    apparatus: Apparatus
    kind: SkillKind
    stage: Stage
    name: str
    japanese_name: str
    japanese_reading: str
    order_index: int
    task_group: str
    task_group_safety_note: str | None
    explanation: str
    key_points: list[str]
    feel_cues: list[str]
    common_mistakes: list[CommonMistake]
    safety_note: str
    requires_instructor: bool
    model_video_url: str
    clip: ModelClip
    preparatory_skill_ids: list[str]
    follow_on_skill_ids: list[str]


class SkillPage(Page[SkillResponse]):
    pass
