from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.conditions.models import ConditionLog
from kotsu.conditions.schemas import (
    ConditionLogPage,
    ConditionLogQuery,
    ConditionLogResponse,
    SaveConditionLogRequest,
)
from kotsu.dates import get_local_date, get_utc_now
from kotsu.instructors.events import publish_to_instructors
from kotsu.realtime.schemas import EventType
from kotsu.users.service import lock_user


async def save_condition_log(
    session: AsyncSession,
    learner_id: UUID,
    local_date: date,
    request: SaveConditionLogRequest,
    time_zone: ZoneInfo,
) -> ConditionLogResponse:
    """Create or update the log of `local_date`, or of today if `local_date` is in the future.

    An update keeps the higher pain and its note, so that an instructor still sees the report.
    """
    await lock_user(session, learner_id)
    log_date = min(local_date, get_local_date(get_utc_now(), time_zone))
    log = await session.scalar(select(ConditionLog).filter_by(user_id=learner_id, date=log_date))
    if log is None:
        log = ConditionLog(user_id=learner_id, date=log_date, pain=request.pain)
        session.add(log)
    log.fatigue, log.fatigue_note = request.fatigue, request.fatigue_note
    log.motivation, log.motivation_note = request.motivation, request.motivation_note
    if request.pain > log.pain or (request.pain == log.pain and request.pain_note):
        log.pain, log.pain_note = request.pain, request.pain_note
    await session.flush()
    await publish_to_instructors(session, EventType.LEARNER_UPDATED, learner_id)
    return ConditionLogResponse.model_validate(log)


async def list_condition_logs(
    session: AsyncSession, learner_id: UUID, query: ConditionLogQuery
) -> ConditionLogPage:
    statement = select(ConditionLog.__table__).where(ConditionLog.user_id == learner_id)
    if query.cursor:
        statement = statement.where(ConditionLog.date <= query.cursor)
    statement = statement.order_by(ConditionLog.date.desc()).limit(query.limit + 1)
    logs = [ConditionLogResponse.model_validate(row) for row in await session.execute(statement)]
    next_cursor = logs.pop().date.isoformat() if len(logs) > query.limit else None
    return ConditionLogPage(items=logs, next_cursor=next_cursor)
