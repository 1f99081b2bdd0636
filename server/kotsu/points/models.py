from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey


class PointReason(StrEnum):
    RECORD = "record"
    REFLECTION_BONUS = "reflectionBonus"
    DAILY_STREAK = "dailyStreak"
    QUIZ = "quiz"
    COMMENT = "comment"
    GOAL_DONE = "goalDone"


class PointEvent(Base):
    """A row of the append-only ledger: an award, or the reversal of one."""

    __tablename__ = "point_events"
    __table_args__ = (
        Index(None, "user_id", "local_date"),
        Index(None, "user_id", "source_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    reason: Mapped[PointReason]
    amount: Mapped[int]
    # The id of what earned the award: for a quiz its skill id, for a streak its first ISO date.
    source_id: Mapped[str]
    local_date: Mapped[date]
    reversed_event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("point_events.id"), unique=True
    )
    created_at: Mapped[Timestamp]
