"""Learners by skills as of the report's last date. A skill that nobody had started is omitted."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.instructors.access import select_learner_ids
from kotsu.progress.models import ProgressState, SkillProgress
from kotsu.records.models import FeelRecord
from kotsu.reports.scope import LEARNER_COLUMNS, ReportScope
from kotsu.reports.workbook import Column, Sheet
from kotsu.skills.models import Skill
from kotsu.users.models import User


async def fetch_state_labels(
    session: AsyncSession, scope: ReportScope
) -> dict[tuple[UUID, str], str]:
    """Return the cell text by learner id and skill id."""
    learner_ids = select_learner_ids(scope.group_id)
    practised_keys = await session.execute(
        select(FeelRecord.user_id, FeelRecord.skill_id)
        .where(FeelRecord.user_id.in_(learner_ids), FeelRecord.local_date <= scope.to_date)
        .distinct()
    )
    achieved_keys = await session.execute(
        select(SkillProgress.user_id, SkillProgress.skill_id)
        .filter_by(state=ProgressState.ACHIEVED)
        .where(SkillProgress.user_id.in_(learner_ids), SkillProgress.updated_at <= scope.end_time)
    )
    labels = dict.fromkeys(practised_keys, "Practising")
    return labels | dict.fromkeys(achieved_keys, "Achieved")


async def build_skills_sheet(session: AsyncSession, scope: ReportScope) -> Sheet:
    labels = await fetch_state_labels(session, scope)
    skill_rows = await session.execute(
        select(Skill.id, Skill.apparatus, Skill.name)
        .where(Skill.id.in_({skill_id for _, skill_id in labels}))
        .order_by(Skill.order_index)
    )
    skills = skill_rows.all()
    learners = await session.execute(scope.select_learners().add_columns(User.id))
    skill_columns = [Column(f"{skill.apparatus.title()}: {skill.name}") for skill in skills]
    rows = [
        [login_id, display_name, *(labels.get((learner_id, skill.id)) for skill in skills)]
        for login_id, display_name, learner_id in learners
    ]
    return Sheet("Skills", [*LEARNER_COLUMNS, *skill_columns], rows)
