from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.evaluations.models import EvaluationBacklog
from kotsu.records.models import FeelRecord


async def update_backlog(session: AsyncSession, learner_id: UUID) -> None:
    """Recount after a record is created, evaluated or deleted. The caller holds `lock_user`."""
    record_count = (
        select(func.count())
        .where(FeelRecord.user_id == learner_id, ~FeelRecord.is_evaluated)
        .scalar_subquery()
    )
    statement = insert(EvaluationBacklog).values(learner_id=learner_id, record_count=record_count)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[EvaluationBacklog.learner_id],
            set_={"record_count": statement.excluded.record_count},
        )
    )
