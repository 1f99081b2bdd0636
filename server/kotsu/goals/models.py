from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, SkillForeignKey, Timestamp, UserForeignKey


class GoalState(StrEnum):
    OPEN = auto()
    DONE = auto()
    DROPPED = auto()


class Goal(Base):
    __tablename__ = "goals"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey]
    skill_id: Mapped[SkillForeignKey]
    text: Mapped[str]
    target_date: Mapped[date | None]
    state: Mapped[GoalState]
    created_at: Mapped[Timestamp]
    # Set exactly while `state` is done.
    completed_at: Mapped[datetime | None]
