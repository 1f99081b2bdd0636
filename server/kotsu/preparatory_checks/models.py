from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, SkillForeignKey, Timestamp, UserForeignKey


class PreparatoryCheck(Base):
    """A learner's statement that they can do the movement `skill_id`.

    It applies to every skill for which that movement is preparatory, and changes no progress.
    """

    __tablename__ = "preparatory_checks"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    skill_id: Mapped[SkillForeignKey] = mapped_column(primary_key=True)
    checked_at: Mapped[Timestamp]
