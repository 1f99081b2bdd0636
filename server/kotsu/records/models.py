from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kotsu.database import Base, SkillForeignKey, Timestamp, UserForeignKey
from kotsu.groups.models import Membership
from kotsu.media.models import MediaAsset


class TaskType(StrEnum):
    PREPARATORY_DRILL = "preparatoryDrill"
    MAIN_SKILL = "mainSkill"
    COMBINATION = "combination"
    FOLLOW_ON = "followOn"


class Visibility(StrEnum):
    PRIVATE = auto()
    GROUP = auto()


class Phase(StrEnum):
    BEFORE = auto()
    ATTEMPT = auto()
    AFTER = auto()


class EntryKind(StrEnum):
    TEXT = auto()
    AUDIO = auto()
    VIDEO = auto()


class RecordEntry(Base):
    __tablename__ = "record_entries"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(
        ForeignKey("feel_records.id", ondelete="CASCADE"), index=True
    )
    order_index: Mapped[int]
    phase: Mapped[Phase]
    kind: Mapped[EntryKind]
    text: Mapped[str | None]
    # Deferred, so that deleting a user can cascade to assets and entries in either order.
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(MediaAsset.id, deferrable=True, initially="DEFERRED"), unique=True
    )
    # Copied from the asset, so that lists need no join.
    duration_sec: Mapped[int | None]


class RecordShare(Base):
    """References the owner's membership, so the share ends when the owner leaves the group."""

    __tablename__ = "record_shares"
    __table_args__ = (
        ForeignKeyConstraint(
            ["group_id", "owner_id"], [Membership.group_id, Membership.user_id], ondelete="CASCADE"
        ),
        Index(None, "group_id", "shared_at", "record_id"),
    )

    record_id: Mapped[UUID] = mapped_column(
        ForeignKey("feel_records.id", ondelete="CASCADE"), primary_key=True
    )
    group_id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID]
    shared_at: Mapped[Timestamp]


class FeelRecord(Base):
    __tablename__ = "feel_records"
    __table_args__ = (
        Index(None, "user_id", "practiced_at", "id"),
        Index(None, "user_id", "local_date"),
        # Has every column that the review queue filters and sorts by, so that it reads no row.
        Index(
            "ix_feel_records_unevaluated",
            "user_id",
            "local_date",
            "practiced_at",
            "id",
            postgresql_where=text("NOT is_evaluated"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey]
    skill_id: Mapped[SkillForeignKey]
    task_type: Mapped[TaskType]
    practiced_at: Mapped[datetime]
    # The date of `practiced_at` in the time zone of the first save. It never changes.
    local_date: Mapped[date]
    self_rating: Mapped[int | None]
    visibility: Mapped[Visibility]
    # Set by an instructor. While it is true, the record's shares have no effect.
    is_hidden: Mapped[bool] = mapped_column(default=False, server_default=false())
    is_evaluated: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]

    entries: Mapped[list[RecordEntry]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=RecordEntry.order_index
    )
    shares: Mapped[list[RecordShare]] = relationship(lazy="raise", cascade="all, delete-orphan")


class RecordTombstone(Base):
    """Marks a deleted record id, so that a replayed save does not recreate the record."""

    __tablename__ = "record_tombstones"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
