from datetime import datetime
from typing import Annotated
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
    # An archived group has no `Membership` rows, so it grants no access.
    archived_at: Mapped[datetime | None]


GroupForeignKey = Annotated[UUID, mapped_column(ForeignKey(Group.id, ondelete="CASCADE"))]


class Membership(Base):
    """A user's current membership of a group. Leaving the group deletes the row."""

    __tablename__ = "memberships"

    group_id: Mapped[GroupForeignKey] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
    is_instructor: Mapped[bool]


class ArchivedMembership(Base):
    """A member of a group at the time when it was archived. Restoring the group readmits them."""

    __tablename__ = "archived_memberships"

    group_id: Mapped[GroupForeignKey] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
