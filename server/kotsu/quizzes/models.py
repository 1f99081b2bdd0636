from uuid import UUID

from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, SkillForeignKey, Timestamp, UserForeignKey


class QuizAttempt(Base):
    __tablename__ = "quiz_attempts"
    __table_args__ = (Index(None, "user_id", "taken_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey]
    skill_id: Mapped[SkillForeignKey]
    answer_indexes: Mapped[list[int]] = mapped_column(JSON)
    score: Mapped[int]
    total: Mapped[int]
    points_earned: Mapped[int]
    taken_at: Mapped[Timestamp]
