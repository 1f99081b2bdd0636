"""Keyset pagination over rows ordered by a timestamp and an id, newest first."""

import base64
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import RowMapping, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.schemas import ApiModel, Instant

CURSOR_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Instant, UUID])


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=200)


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(CURSOR_ADAPTER.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"cursor {cursor!r} is malformed") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    sort_key: tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]],
    page: PageQuery,
) -> tuple[Sequence[RowMapping], str | None]:
    """Return one page of `statement` in descending `sort_key` order, and the next cursor."""
    timestamp_column, id_column = sort_key
    if page.cursor is not None:
        statement = statement.where(tuple_(*sort_key) < decode_cursor(page.cursor))
    statement = (
        statement.add_columns(timestamp_column.label("cursor_time"), id_column.label("cursor_id"))
        .order_by(timestamp_column.desc(), id_column.desc())
        .limit(page.limit + 1)
    )
    rows = (await session.execute(statement)).mappings().all()
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    return rows[: page.limit], encode_cursor(last_row["cursor_time"], last_row["cursor_id"])
