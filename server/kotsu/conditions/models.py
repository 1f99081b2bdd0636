import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from kotsu.database import Base, UserForeignKey, UuidPrimaryKey


class ConditionLog(Base):
    """How a learner felt on one local date. Each scale runs from 1 to 5; pain 1 is none."""

    __tablename__ = "condition_logs"
    __table_args__ = (UniqueConstraint("user_id", "date"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    date: Mapped[datetime.date]
    fatigue: Mapped[int]
    fatigue_note: Mapped[str | None]
    pain: Mapped[int]
    pain_note: Mapped[str | None]
    motivation: Mapped[int]
    motivation_note: Mapped[str | None]
