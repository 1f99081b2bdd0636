from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from kotsu.database import Base, Timestamp, UuidPrimaryKey
from kotsu.identifiers import normalize_identifier
from kotsu.organisations.models import Organisation


class Role(StrEnum):
    LEARNER = auto()
    INSTRUCTOR = auto()
    ADMIN = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("org_id", "normalized_login_id"),)

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    login_id: Mapped[str]
    normalized_login_id: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    password_hash: Mapped[str]
    must_change_password: Mapped[bool]
    active: Mapped[bool] = mapped_column(default=True)
    # The sum of the user's point events. Only the points package writes it.
    points: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[Timestamp]

    @validates("login_id")
    def update_normalized_login_id(self, _key: str, login_id: str) -> str:
        self.normalized_login_id = normalize_identifier(login_id)
        return login_id
