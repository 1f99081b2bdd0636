from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey


class DocumentKind(StrEnum):
    """In the order in which a user reads them."""

    TERMS = auto()
    PRIVACY = auto()


class TermsDocument(Base):
    __tablename__ = "terms_documents"
    __table_args__ = (UniqueConstraint("kind", "version"),)

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[DocumentKind]
    version: Mapped[int]
    body: Mapped[str]
    # True for the highest version of each kind.
    is_current: Mapped[bool] = mapped_column(default=False)


class Consent(Base):
    __tablename__ = "consents"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    document_id: Mapped[UUID] = mapped_column(ForeignKey(TermsDocument.id), primary_key=True)
    agreed_at: Mapped[Timestamp]
