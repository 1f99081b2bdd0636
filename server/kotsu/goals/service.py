"""Creates, edits and lists goals. Every write is idempotent, so the app can resend."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.dates import get_local_date, get_utc_now
from kotsu.errors import ApiError, ErrorCode
from kotsu.goals.models import Goal, GoalState
from kotsu.goals.schemas import GoalPage, GoalQuery, GoalResponse, SaveGoalRequest
from kotsu.pagination import fetch_page
from kotsu.points.ledger import award_points, reverse_awards
from kotsu.points.models import PointReason
from kotsu.skills.service import require_skill
from kotsu.users.service import lock_user


async def lock_own_goal(session: AsyncSession, learner_id: UUID, goal_id: UUID) -> Goal | None:
    """Lock the learner and load the goal. Return None for an unused id; raise for another's."""
    await lock_user(session, learner_id)
    goal = await session.get(Goal, goal_id)
    if goal is not None and goal.user_id != learner_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"Goal {goal_id} not found")
    return goal


async def save_goal(
    session: AsyncSession, learner_id: UUID, goal_id: UUID, request: SaveGoalRequest
) -> GoalResponse:
    await require_skill(session, request.skill_id)
    goal = await lock_own_goal(session, learner_id, goal_id)
    if goal is None:
        goal = Goal(id=goal_id, user_id=learner_id, state=GoalState.OPEN)
        session.add(goal)
    goal.skill_id = request.skill_id
    goal.text = request.text
    goal.target_date = request.target_date
    await session.flush()
    return GoalResponse.model_validate(goal)


async def set_goal_state(
    session: AsyncSession, learner_id: UUID, goal_id: UUID, state: GoalState, time_zone: ZoneInfo
) -> GoalResponse:
    """Change the state, keeping the goal's points awarded exactly while it is done."""
    goal = await lock_own_goal(session, learner_id, goal_id)
    if goal is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Goal {goal_id} not found")
    if state is not GoalState.DONE:
        goal.completed_at = None
        await reverse_awards(session, learner_id, PointReason.GOAL_DONE, str(goal_id))
    elif goal.state is not GoalState.DONE:
        goal.completed_at = get_utc_now()
        local_date = get_local_date(goal.completed_at, time_zone)
        await award_points(session, learner_id, PointReason.GOAL_DONE, str(goal_id), local_date)
    goal.state = state
    return GoalResponse.model_validate(goal)


async def list_goals(session: AsyncSession, learner_id: UUID, query: GoalQuery) -> GoalPage:
    statement = select(Goal.__table__).where(Goal.user_id == learner_id)
    if query.state:
        statement = statement.where(Goal.state == query.state)
    rows, next_cursor = await fetch_page(session, statement, (Goal.created_at, Goal.id), query)
    return GoalPage.model_validate({"items": rows, "next_cursor": next_cursor})
