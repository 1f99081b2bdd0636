"""Frequent reads, which select columns and so need none of the ORM's loading."""

from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, Result, Select, SQLColumnExpression, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

AnySelect = Select[*tuple[Any, ...]]
RowDict = dict[str, Any]
# An id, or the parameter that stands for it in a statement that is built once.
IdParameter = UUID | BindParameter[UUID]


def select_joined_values(column: SQLColumnExpression[Any]) -> Select[str]:
    """Select the values of `column` as one string, in any order. An array would not be portable."""
    return select(func.aggregate_strings(cast(column, Text), ","))


def split_joined_values(joined_values: str | None) -> list[str]:
    return joined_values.split(",") if joined_values else []


async def execute_select(
    session: AsyncSession, statement: AnySelect, **parameters: object
) -> Result[*tuple[Any, ...]]:
    """Execute `statement` on the connection of `session`, after its pending changes."""
    await session.flush()
    connection = await session.connection()
    return await connection.execute(statement, parameters)


async def fetch_rows(
    session: AsyncSession, statement: AnySelect, **parameters: object
) -> list[RowDict]:
    """Return dictionaries, which Pydantic validates much faster than `Row` objects."""
    result = await execute_select(session, statement, **parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
