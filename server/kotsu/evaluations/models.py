from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, Timestamp, UserForeignKey


class Evaluation(Base):
    __tablename__ = "evaluations"
    __table_args__ = (Index(None, "learner_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(
        ForeignKey("feel_records.id", ondelete="CASCADE"), index=True
    )
    # The record's owner, so that a learner's latest advice is one index lookup.
    learner_id: Mapped[UserForeignKey]
    # None once the instructor's account is erased. The learner keeps the advice.
    instructor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    rating: Mapped[int]
    advice: Mapped[str]
    # The video that `video_time_sec` refers to. None once the learner removes that video.
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_assets.id", ondelete="SET NULL"), index=True
    )
    video_time_sec: Mapped[float | None]
    created_at: Mapped[Timestamp]


class EvaluationBacklog(Base):
    """A learner's count of records without an evaluation, so that the dashboard counts none."""

    __tablename__ = "evaluation_backlogs"

    learner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    record_count: Mapped[int]
