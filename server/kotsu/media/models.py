from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, Timestamp, UserForeignKey


class MediaKind(StrEnum):
    AUDIO = auto()
    VIDEO = auto()


class UploadState(StrEnum):
    UPLOADING = auto()
    DONE = auto()


class MediaAsset(Base):
    __tablename__ = "media_assets"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserForeignKey] = mapped_column(index=True)
    kind: Mapped[MediaKind]
    upload_state: Mapped[UploadState]
    # The length of the upload. The remuxed file has a different size.
    size_bytes: Mapped[int]
    # Measured when the upload completes.
    duration_sec: Mapped[int | None]
    created_at: Mapped[Timestamp]
