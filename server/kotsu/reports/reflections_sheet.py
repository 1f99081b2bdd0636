"""One row per record, with its entries and the advice that it received."""

from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.evaluations.models import Evaluation
from kotsu.evaluations.queries import EVALUATIONS_STATEMENT
from kotsu.instructors.access import select_learner_ids
from kotsu.records.models import FeelRecord, Phase, RecordEntry
from kotsu.records.queries import fetch_rows_by_record_id
from kotsu.reports.scope import LEARNER_COLUMNS, ReportScope
from kotsu.reports.workbook import CellValue, Column, Sheet
from kotsu.rows import RowDict
from kotsu.skills.models import Skill
from kotsu.users.models import User

COLUMNS = [
    *LEARNER_COLUMNS,
    Column("Date"),
    Column("Skill", width=22),
    *(Column(phase.title(), width=40) for phase in Phase),
    Column("Self-rating"),
    Column("Latest coach rating"),
    Column("Advice", width=50),
]


def format_entries(entries: list[RowDict], phase: Phase) -> str:
    return "\n".join(
        entry["text"] or f"[{entry['kind']}, {entry['duration_sec']} s]"
        for entry in entries
        if entry["phase"] is phase
    )


def format_advice(evaluation: RowDict) -> str:
    return f"{evaluation['instructor_name'] or 'Coach'}: {evaluation['advice']}"


def build_row(
    record: Row[*tuple[Any, ...]], entries: list[RowDict], evaluations: list[RowDict]
) -> list[CellValue]:
    return [
        record.login_id,
        record.display_name,
        record.local_date,
        record.name,
        *(format_entries(entries, phase) for phase in Phase),
        record.self_rating,
        evaluations[-1]["rating"] if evaluations else None,
        "\n".join(map(format_advice, evaluations)),
    ]


async def build_reflections_sheet(session: AsyncSession, scope: ReportScope) -> Sheet:
    is_in_scope = FeelRecord.local_date.between(scope.from_date, scope.to_date) & (
        FeelRecord.user_id.in_(select_learner_ids(scope.group_id))
    )
    records = await session.execute(
        scope.select_learners()
        .add_columns(FeelRecord.id, FeelRecord.local_date, FeelRecord.self_rating, Skill.name)
        .join_from(User, FeelRecord)
        .join(Skill)
        .where(is_in_scope)
        .order_by(FeelRecord.practiced_at)
    )
    entries = await fetch_rows_by_record_id(
        session,
        select(RecordEntry.__table__)
        .join(FeelRecord)
        .where(is_in_scope)
        .order_by(RecordEntry.order_index),
    )
    evaluations = await fetch_rows_by_record_id(
        session, EVALUATIONS_STATEMENT.where(is_in_scope).order_by(Evaluation.created_at)
    )
    rows = [build_row(record, entries[record.id], evaluations[record.id]) for record in records]
    return Sheet("Reflections", COLUMNS, rows)
