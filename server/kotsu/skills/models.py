from enum import StrEnum, auto
from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base


class Apparatus(StrEnum):
    MAT = auto()
    VAULT = auto()
    BAR = auto()


class SkillKind(StrEnum):
    SKILL = auto()
    DRILL = auto()


class Stage(StrEnum):
    ELEMENTARY_1_2 = "elementary-1-2"
    ELEMENTARY_3_4 = "elementary-3-4"
    ELEMENTARY_5_6 = "elementary-5-6"
    SECONDARY = "secondary"


class Skill(Base):
    """A library entry. Only the content loader writes this table."""

    __tablename__ = "skills"

    id: Mapped[str] = mapped_column(primary_key=True)
    apparatus: Mapped[Apparatus]
    kind: Mapped[SkillKind]
    stage: Mapped[Stage]
    name: Mapped[str]
    japanese_name: Mapped[str]
    japanese_reading: Mapped[str]
    order_index: Mapped[int]
    task_group: Mapped[str]
    task_group_safety_note: Mapped[str | None]
    explanation: Mapped[str]
    safety_note: Mapped[str]
    requires_instructor: Mapped[bool]
    key_points: Mapped[list[str]] = mapped_column(JSON)
    feel_cues: Mapped[list[str]] = mapped_column(JSON)
    preparatory_skill_ids: Mapped[list[str]] = mapped_column(JSON)
    # Serialised `CommonMistake`, `QuizQuestion` and `ModelClip` of `kotsu.skills.schemas`.
    common_mistakes: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    quiz: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    clip: Mapped[dict[str, Any]] = mapped_column(JSON)
