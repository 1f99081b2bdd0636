"""Reads records as responses, with a constant number of queries and no ORM instances."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.pagination import build_page_statement, execute_page_statement
from kotsu.records.models import FeelRecord, RecordEntry, RecordShare
from kotsu.records.schemas import RecordPage, RecordQuery, RecordResponse
from kotsu.records.visibility import build_owner_or_instructor_condition, build_readable_condition
from kotsu.rows import AnySelect, RowDict, fetch_rows, select_joined_values, split_joined_values
from kotsu.skills.models import Skill
from kotsu.users.models import User

SHARED_GROUP_IDS = (
    select_joined_values(RecordShare.group_id)
    .where(RecordShare.record_id == FeelRecord.id)
    .label("group_ids")
)
# Built once, because building a statement costs more than executing it.
READABLE_RECORDS_STATEMENT = (
    select(
        FeelRecord.__table__, SHARED_GROUP_IDS, User.org_id, User.display_name.label("owner_name")
    )
    .join_from(FeelRecord, User, User.id == FeelRecord.user_id)
    .where(build_readable_condition(bindparam("viewer_id")))
)
RECORD_STATEMENT = READABLE_RECORDS_STATEMENT.add_columns(
    build_owner_or_instructor_condition(bindparam("viewer_id")).label("can_read_evaluations")
).where(FeelRecord.id == bindparam("record_id"))
RECORD_PAGE_STATEMENT = build_page_statement(
    READABLE_RECORDS_STATEMENT.where(FeelRecord.user_id == bindparam("owner_id")),
    (FeelRecord.practiced_at, FeelRecord.id),
)
ENTRIES_STATEMENT = (
    select(RecordEntry.__table__)
    .where(RecordEntry.record_id.in_(bindparam("record_ids")))
    .order_by(RecordEntry.order_index)
)


async def fetch_rows_by_record_id(
    session: AsyncSession, statement: AnySelect, **parameters: object
) -> defaultdict[UUID, list[RowDict]]:
    rows_by_record_id = defaultdict(list)
    for row in await fetch_rows(session, statement, **parameters):
        rows_by_record_id[row["record_id"]].append(row)
    return rows_by_record_id


async def build_record_responses(
    session: AsyncSession, rows: list[RowDict]
) -> list[RecordResponse]:
    """Complete rows of `READABLE_RECORDS_STATEMENT` with their entries."""
    record_ids = [row["id"] for row in rows]
    entries = await fetch_rows_by_record_id(session, ENTRIES_STATEMENT, record_ids=record_ids)
    return [
        RecordResponse.model_validate(
            {
                **row,
                "entries": entries[row["id"]],
                "group_ids": split_joined_values(row["group_ids"]),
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
    conditions = build_filter_conditions(query)
    statement = RECORD_PAGE_STATEMENT.where(*conditions) if conditions else RECORD_PAGE_STATEMENT
    rows, next_cursor = await execute_page_statement(
        session, statement, query, viewer_id=viewer_id, owner_id=owner_id
    )
    return RecordPage(items=await build_record_responses(session, rows), next_cursor=next_cursor)


async def get_record(session: AsyncSession, viewer_id: UUID, record_id: UUID) -> RecordResponse:
    rows = await fetch_rows(session, RECORD_STATEMENT, viewer_id=viewer_id, record_id=record_id)
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND, f"Record {record_id} not found")
    [record] = await build_record_responses(session, rows)
    if not rows[0]["can_read_evaluations"]:
        record.is_evaluated = False
    return record
