"""Keyset pagination over rows ordered by a timestamp and an id, newest first."""

import base64
from datetime import UTC, datetime
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import DateTime, Integer, SQLColumnExpression, Uuid, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.rows import AnySelect, RowDict, fetch_rows
from kotsu.schemas import ApiModel, Instant

CURSOR_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Instant, UUID])
# Sorts after every row, so that the first page uses the same statement as the others.
FIRST_PAGE_CURSOR = (datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))

SortKey = tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]]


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


def build_page_statement(statement: AnySelect, sort_key: SortKey) -> AnySelect:
    """Add the descending `sort_key` order, and parameters for the cursor and the limit."""
    timestamp_column, id_column = sort_key
    cursor = tuple_(
        bindparam("before_time", type_=DateTime(timezone=True)), bindparam("before_id", type_=Uuid)
    )
    return (
        statement.add_columns(timestamp_column.label("cursor_time"), id_column.label("cursor_id"))
        .where(tuple_(*sort_key) < cursor)
        .order_by(timestamp_column.desc(), id_column.desc())
        .limit(bindparam("row_limit", type_=Integer))
    )


async def execute_page_statement(
    session: AsyncSession, page_statement: AnySelect, page: PageQuery, **parameters: object
) -> tuple[list[RowDict], str | None]:
    """Return one page of a statement from `build_page_statement`, and the next cursor."""
    before_time, before_id = (
        FIRST_PAGE_CURSOR if page.cursor is None else decode_cursor(page.cursor)
    )
    rows = await fetch_rows(
        session,
        page_statement,
        before_time=before_time,
        before_id=before_id,
        row_limit=page.limit + 1,
        **parameters,
    )
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    return rows[: page.limit], encode_cursor(last_row["cursor_time"], last_row["cursor_id"])


async def fetch_page(
    session: AsyncSession, statement: AnySelect, sort_key: SortKey, page: PageQuery
) -> tuple[list[RowDict], str | None]:
    """Build and execute a page statement. A frequent route builds its statement once instead."""
    return await execute_page_statement(session, build_page_statement(statement, sort_key), page)
