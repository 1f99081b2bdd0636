from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.dates import get_utc_now
from kotsu.progress.models import ProgressState, SkillProgress
from kotsu.progress.schemas import SkillProgressResponse
from kotsu.records.models import FeelRecord


async def derive_state_from_records(
    session: AsyncSession, user_id: UUID, skill_id: str
) -> ProgressState:
    has_record = await session.scalar(
        select(exists().where(FeelRecord.user_id == user_id, FeelRecord.skill_id == skill_id))
    )
    return ProgressState.PRACTISING if has_record else ProgressState.NOT_STARTED


async def update_progress_from_records(session: AsyncSession, user_id: UUID, skill_id: str) -> None:
    """Move a skill between not started and practising. An achieved skill stays achieved."""
    state = await derive_state_from_records(session, user_id, skill_id)
    await session.execute(
        insert(SkillProgress)
        .values(user_id=user_id, skill_id=skill_id, state=state)
        .on_conflict_do_update(
            index_elements=[SkillProgress.user_id, SkillProgress.skill_id],
            set_={"state": state, "updated_at": get_utc_now()},
            where=(SkillProgress.state != ProgressState.ACHIEVED) & (SkillProgress.state != state),
        )
    )


async def list_progress(session: AsyncSession, user_id: UUID) -> list[SkillProgressResponse]:
    rows = await session.execute(
        select(SkillProgress.__table__)
        .where(SkillProgress.user_id == user_id)
        .order_by(SkillProgress.skill_id)
    )
    return [SkillProgressResponse.model_validate(row) for row in rows]
