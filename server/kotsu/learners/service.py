from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.conditions.schemas import ConditionLogQuery
from kotsu.conditions.service import list_condition_logs
from kotsu.dashboard.service import get_dashboard_learner
from kotsu.goals.schemas import GoalQuery
from kotsu.goals.service import list_goals
from kotsu.learners.schemas import LearnerOverview
from kotsu.pagination import PageQuery
from kotsu.preparatory_checks.service import list_checks
from kotsu.progress.service import list_progress
from kotsu.quizzes.service import list_attempts

CONDITION_LOG_QUERY = ConditionLogQuery(limit=12)
GOAL_QUERY = GoalQuery(limit=50)
QUIZ_ATTEMPT_QUERY = PageQuery(limit=30)


async def get_learner_overview(
    session: AsyncSession, learner_id: UUID, time_zone: ZoneInfo
) -> LearnerOverview:
    return LearnerOverview(
        learner=await get_dashboard_learner(session, learner_id, time_zone),
        progress=await list_progress(session, learner_id),
        preparatory_checks=await list_checks(session, learner_id),
        condition_logs=(await list_condition_logs(session, learner_id, CONDITION_LOG_QUERY)).items,
        goals=(await list_goals(session, learner_id, GOAL_QUERY)).items,
        quiz_attempts=(await list_attempts(session, learner_id, QUIZ_ATTEMPT_QUERY)).items,
    )
