from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.groups.models import Membership
from kotsu.instructors.access import select_learner_ids
from kotsu.pagination import fetch_page
from kotsu.progress.models import ProgressState, SkillProgress
from kotsu.records.models import FeelRecord
from kotsu.records.queries import READABLE_RECORDS_STATEMENT, build_record_responses
from kotsu.review_queue.schemas import ReviewItem, ReviewQueuePage, ReviewQueueQuery
from kotsu.rows import fetch_rows

LATEST_RECORD_ID_OF_MEMBER = (
    select(FeelRecord.id)
    .where(FeelRecord.user_id == Membership.user_id)
    .order_by(FeelRecord.practiced_at.desc(), FeelRecord.id.desc())
    .limit(1)
    .correlate(Membership)
    .scalar_subquery()
)
IS_SKILL_ACHIEVED = exists().where(
    SkillProgress.user_id == FeelRecord.user_id,
    SkillProgress.skill_id == FeelRecord.skill_id,
    SkillProgress.state == ProgressState.ACHIEVED,
)


def build_queue_conditions(group_id: UUID, query: ReviewQueueQuery) -> list[ColumnElement[bool]]:
    learner_ids = select_learner_ids(group_id)
    conditions = [~FeelRecord.is_evaluated]
    if query.is_latest_only:
        latest_record_ids = learner_ids.with_only_columns(LATEST_RECORD_ID_OF_MEMBER)
        conditions.append(FeelRecord.id.in_(latest_record_ids))
    else:
        conditions.append(FeelRecord.user_id.in_(learner_ids))
    if query.from_date:
        conditions.append(FeelRecord.local_date >= query.from_date)
    return conditions


async def fetch_review_items(
    session: AsyncSession, instructor_id: UUID, record_ids: list[UUID]
) -> list[ReviewItem]:
    statement = READABLE_RECORDS_STATEMENT.add_columns(
        IS_SKILL_ACHIEVED.label("is_skill_achieved")
    ).where(FeelRecord.id.in_(record_ids))
    rows = await fetch_rows(session, statement, viewer_id=instructor_id)
    rows.sort(key=lambda row: record_ids.index(row["id"]))
    return [
        ReviewItem(record=record, is_skill_achieved=row["is_skill_achieved"])
        for record, row in zip(await build_record_responses(session, rows), rows, strict=True)
    ]


async def list_review_queue(
    session: AsyncSession, instructor_id: UUID, group_id: UUID, query: ReviewQueueQuery
) -> ReviewQueuePage:
    """Sort and count ids only, so that a long backlog costs no joins."""
    queued_ids = select(FeelRecord.id).where(*build_queue_conditions(group_id, query))
    sort_key = (FeelRecord.practiced_at, FeelRecord.id)
    rows, next_cursor = await fetch_page(session, queued_ids, sort_key, query)
    counts = await session.scalars(queued_ids.with_only_columns(func.count()))
    return ReviewQueuePage(
        items=await fetch_review_items(session, instructor_id, [row["id"] for row in rows]),
        next_cursor=next_cursor,
        total_count=counts.one(),
    )
