from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, Timestamp, UserForeignKey


class CommentKind(StrEnum):
    COMMENT = auto()
    CHEER = auto()


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "record_id", "kind", "created_at", "id"),
        Index(None, "author_id", "record_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(ForeignKey("feel_records.id", ondelete="CASCADE"))
    author_id: Mapped[UserForeignKey]
    kind: Mapped[CommentKind]
    # None for a cheer.
    text: Mapped[str | None]
    created_at: Mapped[Timestamp]
