from sqlalchemy.orm import Mapped, mapped_column

from kotsu.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey


class DeviceSession(Base):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    # The highest refresh token generation that the device has presented.
    used_generation: Mapped[int] = mapped_column(default=0)
    refreshed_at: Mapped[Timestamp]
