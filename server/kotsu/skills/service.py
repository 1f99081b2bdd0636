from collections import defaultdict

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.skills.models import Skill
from kotsu.skills.schemas import SkillResponse


async def list_skills(session: AsyncSession) -> list[SkillResponse]:
    """Return the curriculum in order, with follow-on links derived from the preparatory ones."""
    result = await session.execute(select(Skill.__table__).order_by(Skill.order_index))
    rows = result.mappings().all()
    follow_on_ids: dict[str, list[str]] = defaultdict(list)
    for row in rows:
        for preparatory_id in row["preparatory_skill_ids"]:
            follow_on_ids[preparatory_id].append(row["id"])
    return [
        SkillResponse.model_validate(
            {
                **row,
                "follow_on_skill_ids": follow_on_ids[row["id"]],
                "model_video_url": row["clip"]["videos"][0]["url"],
            }
        )
        for row in rows
    ]


async def require_skill(session: AsyncSession, skill_id: str) -> None:
    if await session.scalar(select(Skill.id).where(Skill.id == skill_id)) is None:
        raise ApiError(ErrorCode.UNKNOWN_SKILL, f"skillId {skill_id!r} does not exist")
