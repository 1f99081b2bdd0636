"""The declarative base, the engine factory and shared column types."""

import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from kotsu.dates import get_utc_now

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
SkillForeignKey = Annotated[str, mapped_column(ForeignKey("skills.id"))]
Timestamp = Annotated[datetime, mapped_column(default=get_utc_now)]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # VARCHAR instead of a native enum type, so that a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
            ),
        },
    )


def create_database_engine(database_url: str) -> AsyncEngine:
    """Create an asyncpg engine for a `postgresql://` URL."""
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=20,
        max_overflow=0,
        # Statement parameters contain learners' text, which must not reach the logs.
        hide_parameters=True,
    )
