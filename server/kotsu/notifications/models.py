from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey
from kotsu.users.models import Role


class NotificationKind(StrEnum):
    COMMENT = "comment"
    CHEER = "cheer"
    # A comment by the owner of a record on which the recipient has commented.
    REPLY = "reply"
    EVALUATION = "evaluation"
    SKILL_ACHIEVED = "skillAchieved"


# Settings offers a user a switch for each kind that the user's role receives.
RECIPIENT_ROLES_BY_KIND = {
    NotificationKind.COMMENT: {Role.LEARNER},
    NotificationKind.CHEER: {Role.LEARNER},
    NotificationKind.REPLY: set(Role),
    NotificationKind.EVALUATION: {Role.LEARNER},
    NotificationKind.SKILL_ACHIEVED: {Role.LEARNER},
}


class Notification(Base):
    """Tells `user_id` what `actor_id` did. Its subject is either a record or a skill."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"), Index(None, "user_id", "read_at"))

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UserForeignKey] = mapped_column(index=True)
    record_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("feel_records.id", ondelete="CASCADE"), index=True
    )
    skill_id: Mapped[str | None] = mapped_column(ForeignKey("skills.id"))
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    evaluation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("evaluations.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[Timestamp]
    read_at: Mapped[datetime | None]


class MutedNotificationKind(Base):
    """A kind for which the user has switched the banner off. It is still listed and counted."""

    __tablename__ = "muted_notification_kinds"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
