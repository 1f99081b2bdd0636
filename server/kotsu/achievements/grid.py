from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.achievements.schemas import LearnerProgress
from kotsu.instructors.access import select_learner_ids
from kotsu.progress.models import ProgressState, SkillProgress
from kotsu.users.models import User


async def list_group_progress(session: AsyncSession, group_id: UUID) -> list[LearnerProgress]:
    learner_ids = select_learner_ids(group_id)
    progress_rows = await session.execute(
        select(SkillProgress.user_id, SkillProgress.state, SkillProgress.skill_id)
        .where(SkillProgress.user_id.in_(learner_ids))
        .order_by(SkillProgress.skill_id)
    )
    skill_ids = defaultdict(list)
    for learner_id, state, skill_id in progress_rows:
        skill_ids[learner_id, state].append(skill_id)

    learners = await session.execute(
        select(User.id, User.display_name)
        .where(User.id.in_(learner_ids))
        .order_by(User.display_name, User.id)
    )
    return [
        LearnerProgress(
            id=learner_id,
            display_name=display_name,
            practising_skill_ids=skill_ids[learner_id, ProgressState.PRACTISING],
            achieved_skill_ids=skill_ids[learner_id, ProgressState.ACHIEVED],
        )
        for learner_id, display_name in learners
    ]
