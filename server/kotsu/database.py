"""The declarative base, the engine factory and shared column types."""

import enum
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Dialect, Enum, ForeignKey, MetaData, Text, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from kotsu.dates import get_utc_now

# Below the app's request timeout of 15 s, so that the app receives the 503.
CONNECT_TIMEOUT_SEC = 10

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


def open_connection(
    dialect: Dialect, _record: object, arguments: list[Any], options: dict[str, Any]
) -> DBAPIConnection:
    """Raise `ConnectionError` for any failure: DNS, a timeout, or a server in crash recovery."""
    try:
        return dialect.connect(*arguments, **options, timeout=CONNECT_TIMEOUT_SEC)
    except Exception as error:
        raise ConnectionError(str(error) or type(error).__name__) from error


def discard_closed_connection(connection: DBAPIConnection, _record: object, _proxy: object) -> None:
    """Make the pool replace a closed connection, without the round trip of `pool_pre_ping`."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the pooled connection")


def create_database_engine(database_url: str) -> AsyncEngine:
    """Create an asyncpg engine for a `postgresql://` URL."""
    engine = create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=20,
        max_overflow=0,
        pool_timeout=CONNECT_TIMEOUT_SEC,
        # Statement parameters contain learners' text, which must not reach the logs.
        hide_parameters=True,
        # Determines the text of a date that a statement casts.
        connect_args={"server_settings": {"DateStyle": "ISO"}},
    )
    event.listen(engine.sync_engine, "do_connect", open_connection)
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)
    return engine
