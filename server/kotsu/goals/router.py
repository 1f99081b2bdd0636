from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kotsu.auth.dependencies import CurrentLearner
from kotsu.dependencies import ClientTimeZone, DatabaseSession
from kotsu.goals import service
from kotsu.goals.schemas import (
    GoalPage,
    GoalQuery,
    GoalResponse,
    SaveGoalRequest,
    SetGoalStateRequest,
)

router = APIRouter(prefix="/goals", tags=["goals"])


@router.get("")
async def list_goals(
    session: DatabaseSession, user: CurrentLearner, query: Annotated[GoalQuery, Query()]
) -> GoalPage:
    """List the learner's own goals, newest first."""
    return await service.list_goals(session, user.id, query)


@router.put("/{goal_id}")
async def save_goal(
    session: DatabaseSession, user: CurrentLearner, goal_id: UUID, body: SaveGoalRequest
) -> GoalResponse:
    return await service.save_goal(session, user.id, goal_id, body)


@router.patch("/{goal_id}")
async def set_goal_state(
    session: DatabaseSession,
    user: CurrentLearner,
    time_zone: ClientTimeZone,
    goal_id: UUID,
    body: SetGoalStateRequest,
) -> GoalResponse:
    return await service.set_goal_state(session, user.id, goal_id, body.state, time_zone)
