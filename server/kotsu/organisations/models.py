from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, Timestamp, UuidPrimaryKey


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    # Stored in the form that `normalize_identifier` returns.
    club_code: Mapped[str] = mapped_column(unique=True)
    contact_email: Mapped[str | None]
    created_at: Mapped[Timestamp]
