"""Collects a learner's rows. It reads the table metadata, so a new table is covered by default."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Table, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.database import Base
from kotsu.groups.models import Group
from kotsu.records.models import FeelRecord
from kotsu.skills.models import Skill
from kotsu.users.models import User

OWNER_COLUMN_NAMES = ("user_id", "learner_id", "owner_id", "author_id")
ACCOUNT_COLUMN_NAMES = ("id", "login_id", "display_name", "role", "active", "points", "created_at")

Row = dict[str, Any]


@dataclass(frozen=True)
class LearnerData:
    account: Row
    tables: dict[str, list[Row]]
    # The names of the users, groups and skills that the rows refer to.
    names_by_id: dict[object, str]


def build_ownership_conditions(table: Table, user_id: UUID) -> list[ColumnElement[bool]]:
    """Match the learner's own rows, and rows on their records that are not another user's."""
    conditions = [table.c[name] == user_id for name in OWNER_COLUMN_NAMES if name in table.c]
    if "record_id" in table.c and "user_id" not in table.c:
        conditions.append(table.c.record_id.in_(select(FeelRecord.id).filter_by(user_id=user_id)))
    return conditions


def collect_referenced_ids(tables: dict[str, list[Row]], target_table_name: str) -> set[object]:
    return {
        row[foreign_key.parent.name]
        for table_name, rows in tables.items()
        for foreign_key in Base.metadata.tables[table_name].foreign_keys
        if foreign_key.column.table.name == target_table_name
        for row in rows
    }


async def collect_learner_data(session: AsyncSession, learner: User) -> LearnerData:
    tables = {}
    for table in Base.metadata.sorted_tables:
        if conditions := build_ownership_conditions(table, learner.id):
            result = await session.execute(select(table).where(or_(*conditions)))
            tables[table.name] = [dict(row) for row in result.mappings()]

    names_by_id: dict[object, str] = {}
    for model, name in ((User, User.display_name), (Group, Group.name), (Skill, Skill.name)):
        referenced_ids = collect_referenced_ids(tables, model.__tablename__)
        rows = await session.execute(select(model.id, name).where(model.id.in_(referenced_ids)))
        names_by_id.update((row_id, row_name) for row_id, row_name in rows)

    account = {name: getattr(learner, name) for name in ACCOUNT_COLUMN_NAMES}
    return LearnerData(account, tables, names_by_id)
