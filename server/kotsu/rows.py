"""Query results as plain dictionaries, which Pydantic validates much faster than `Row` objects."""

from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, Select
from sqlalchemy.ext.asyncio import AsyncSession

AnySelect = Select[*tuple[Any, ...]]
RowDict = dict[str, Any]
# An id, or the parameter that stands for it in a statement that is built once.
IdParameter = UUID | BindParameter[UUID]


async def fetch_rows(
    session: AsyncSession, statement: AnySelect, **parameters: object
) -> list[RowDict]:
    result = await session.execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
