"""Reads records as responses, with a constant number of queries and no ORM instances."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.pagination import fetch_page
from kotsu.records.models import FeelRecord, RecordEntry, RecordShare
from kotsu.records.schemas import RecordPage, RecordQuery, RecordResponse
from kotsu.records.visibility import build_readable_condition
from kotsu.skills.models import Skill
from kotsu.users.models import User


def select_readable_records(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(FeelRecord.__table__, User.org_id, User.display_name.label("owner_name"))
        .join_from(FeelRecord, User, User.id == FeelRecord.user_id)
        .where(build_readable_condition(viewer_id))
    )


async def fetch_rows_by_record_id(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> defaultdict[UUID, list[RowMapping]]:
    rows_by_record_id = defaultdict(list)
    for row in (await session.execute(statement)).mappings():
        rows_by_record_id[row["record_id"]].append(row)
    return rows_by_record_id


async def build_record_responses(
    session: AsyncSession, rows: Sequence[RowMapping]
) -> list[RecordResponse]:
    """Complete rows of `select_readable_records` with their entries and shares."""
    record_ids = [row["id"] for row in rows]
    entries = await fetch_rows_by_record_id(
        session,
        select(RecordEntry.__table__)
        .where(RecordEntry.record_id.in_(record_ids))
        .order_by(RecordEntry.order_index),
    )
    shares = await fetch_rows_by_record_id(
        session, select(RecordShare.__table__).where(RecordShare.record_id.in_(record_ids))
    )
    return [
        RecordResponse.model_validate(
            {
                **row,
                "entries": entries[row["id"]],
                "group_ids": [share["group_id"] for share in shares[row["id"]]],
            }
        )
        for row in rows
    ]


def build_filter_conditions(query: RecordQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if query.from_date:
        conditions.append(FeelRecord.local_date >= query.from_date)
    if query.to_date:
        conditions.append(FeelRecord.local_date <= query.to_date)
    if query.apparatus:
        skill_ids = select(Skill.id).where(Skill.apparatus == query.apparatus)
        conditions.append(FeelRecord.skill_id.in_(skill_ids))
    if query.skill_id:
        conditions.append(FeelRecord.skill_id == query.skill_id)
    if query.task_type:
        conditions.append(FeelRecord.task_type == query.task_type)
    return conditions


async def list_records(
    session: AsyncSession, viewer_id: UUID, owner_id: UUID, query: RecordQuery
) -> RecordPage:
    statement = select_readable_records(viewer_id).where(
        FeelRecord.user_id == owner_id, *build_filter_conditions(query)
    )
    rows, next_cursor = await fetch_page(
        session, statement, (FeelRecord.practiced_at, FeelRecord.id), query
    )
    return RecordPage(items=await build_record_responses(session, rows), next_cursor=next_cursor)


async def get_record(session: AsyncSession, viewer_id: UUID, record_id: UUID) -> RecordResponse:
    statement = select_readable_records(viewer_id).where(FeelRecord.id == record_id)
    rows = (await session.execute(statement)).mappings().all()
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND, f"Record {record_id} not found")
    [record] = await build_record_responses(session, rows)
    return record
