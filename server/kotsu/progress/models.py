from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, SkillForeignKey, Timestamp, UserForeignKey


class ProgressState(StrEnum):
    NOT_STARTED = "notStarted"
    PRACTISING = "practising"
    ACHIEVED = "achieved"


class SkillProgress(Base):
    """A skill without a row is not started."""

    __tablename__ = "skill_progress"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    skill_id: Mapped[SkillForeignKey] = mapped_column(primary_key=True)
    state: Mapped[ProgressState]
    achieved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    updated_at: Mapped[Timestamp]
