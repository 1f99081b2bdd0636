from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from kotsu.auth.dependencies import CurrentLearner
from kotsu.conditions import service
from kotsu.conditions.schemas import (
    ConditionLogPage,
    ConditionLogQuery,
    ConditionLogResponse,
    SaveConditionLogRequest,
)
from kotsu.dependencies import ClientTimeZone, DatabaseSession

router = APIRouter(prefix="/conditions", tags=["conditions"])


@router.get("")
async def list_condition_logs(
    session: DatabaseSession, user: CurrentLearner, query: Annotated[ConditionLogQuery, Query()]
) -> ConditionLogPage:
    """List the learner's own logs, newest first."""
    return await service.list_condition_logs(session, user.id, query)


@router.put("/{local_date}")
async def save_condition_log(
    session: DatabaseSession,
    user: CurrentLearner,
    time_zone: ClientTimeZone,
    local_date: date,
    body: SaveConditionLogRequest,
) -> ConditionLogResponse:
    return await service.save_condition_log(session, user.id, local_date, body, time_zone)
