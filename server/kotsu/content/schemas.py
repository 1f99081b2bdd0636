"""Formats of the files in the content directory."""

from typing import Annotated

from pydantic import Field, NonNegativeFloat, PositiveFloat, PositiveInt

from kotsu.schemas import ApiModel, Slug, constrain_text
from kotsu.skills.models import Apparatus, SkillKind, Stage
from kotsu.skills.schemas import CameraView, CommonMistake, ContentText, QuizQuestion
from kotsu.terms.models import DocumentKind


class TaskGroupDefinition(ApiModel, extra="forbid"):
    name: ContentText
    apparatus: Apparatus
    kind: SkillKind
    safety_note: ContentText | None = None


class TaskGroupsFile(ApiModel, extra="forbid"):
    """`task-groups.yaml`: task groups by id, in library order."""

    task_groups: dict[Slug, TaskGroupDefinition]


class KeyPointDefinition(ApiModel, extra="forbid"):
    text: ContentText
    keyframe: ContentText


class SkillFile(ApiModel, extra="forbid"):
    """`skills/<id>.yaml`. `position` orders the skills of one task group."""

    name: ContentText
    japanese_name: ContentText
    japanese_reading: ContentText
    task_group: Slug
    position: PositiveInt
    stage: Stage
    preparatory_skill_ids: list[Slug] = Field(default_factory=list)
    explanation: ContentText
    key_points: list[KeyPointDefinition] = Field(min_length=3, max_length=5)
    feel_cues: list[ContentText] = Field(min_length=2, max_length=4)
    common_mistakes: list[CommonMistake] = Field(default_factory=list, max_length=3)
    safety_note: ContentText
    requires_instructor: bool
    quiz: list[QuizQuestion] = Field(min_length=3, max_length=10)


class ClipFile(ApiModel):
    """`media/<id>/clip.json`. `keyframes` maps each label to its time in seconds."""

    default_view: CameraView
    duration_sec: PositiveFloat
    keyframes: dict[str, NonNegativeFloat]


class TermsFile(ApiModel, extra="forbid"):
    """`terms/<kind>-v<version>.yaml`."""

    kind: DocumentKind
    version: PositiveInt
    body: Annotated[str, constrain_text(max_length=50_000)]
