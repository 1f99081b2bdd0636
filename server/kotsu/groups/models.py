from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey
from kotsu.organisations.models import Organisation


class Group(Base):
    __tablename__ = "groups"

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    name: Mapped[str]
    created_at: Mapped[Timestamp]


class Membership(Base):
    """A user's current membership of a group. Leaving the group deletes the row."""

    __tablename__ = "memberships"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey(Group.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
    is_instructor: Mapped[bool]
