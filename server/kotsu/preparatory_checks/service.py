from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.preparatory_checks.models import PreparatoryCheck
from kotsu.preparatory_checks.schemas import PreparatoryCheckResponse
from kotsu.skills.service import require_skill


async def add_check(session: AsyncSession, learner_id: UUID, skill_id: str) -> None:
    await require_skill(session, skill_id)
    await session.execute(
        insert(PreparatoryCheck)
        .values(user_id=learner_id, skill_id=skill_id)
        .on_conflict_do_nothing()
    )


async def remove_check(session: AsyncSession, learner_id: UUID, skill_id: str) -> None:
    await session.execute(delete(PreparatoryCheck).filter_by(user_id=learner_id, skill_id=skill_id))


async def list_checks(session: AsyncSession, learner_id: UUID) -> list[PreparatoryCheckResponse]:
    rows = await session.execute(
        select(PreparatoryCheck.__table__)
        .where(PreparatoryCheck.user_id == learner_id)
        .order_by(PreparatoryCheck.skill_id)
    )
    return [PreparatoryCheckResponse.model_validate(row) for row in rows]
