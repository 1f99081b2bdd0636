"""One statement with a few index lookups per learner, whatever the count of records."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kotsu.conditions.models import ConditionLog
from kotsu.dashboard.schemas import Dashboard, DashboardLearner
from kotsu.dates import get_local_date, get_utc_now
from kotsu.evaluations.models import EvaluationBacklog
from kotsu.instructors.access import select_learner_ids
from kotsu.records.models import FeelRecord
from kotsu.rows import fetch_rows
from kotsu.users.models import User

MIN_FLAGGED_PAIN = 4
# Includes the same weekday of the previous week, so that a weekly class sees the flag.
PAIN_FLAG_DURATION = timedelta(days=7)

PainLog = aliased(ConditionLog)

LATEST_PAIN_LOG_ID = (
    select(ConditionLog.id)
    .where(
        ConditionLog.user_id == User.id,
        ConditionLog.date >= bindparam("earliest_pain_date"),
        ConditionLog.pain >= MIN_FLAGGED_PAIN,
    )
    .order_by(ConditionLog.date.desc())
    .limit(1)
    .correlate(User)
    .scalar_subquery()
)

# Built once, because building them costs more than executing them.
LEARNERS_STATEMENT = (
    select(
        User.id,
        User.login_id,
        User.display_name,
        User.points,
        select(func.max(FeelRecord.local_date))
        .where(FeelRecord.user_id == User.id)
        .label("latest_record_date"),
        func.coalesce(EvaluationBacklog.record_count, 0).label("unevaluated_record_count"),
        PainLog.pain,
        PainLog.pain_note,
        PainLog.date.label("pain_date"),
    )
    .outerjoin_from(User, EvaluationBacklog)
    .outerjoin(PainLog, PainLog.id == LATEST_PAIN_LOG_ID)
)
DASHBOARD_STATEMENT = LEARNERS_STATEMENT.where(
    User.id.in_(select_learner_ids(bindparam("group_id")))
).order_by(User.display_name, User.id)


def build_pain_parameters(time_zone: ZoneInfo) -> dict[str, object]:
    return {"earliest_pain_date": get_local_date(get_utc_now(), time_zone) - PAIN_FLAG_DURATION}


async def get_dashboard(session: AsyncSession, group_id: UUID, time_zone: ZoneInfo) -> Dashboard:
    parameters = {"group_id": group_id, **build_pain_parameters(time_zone)}
    rows = await fetch_rows(session, DASHBOARD_STATEMENT, **parameters)
    return Dashboard.model_validate({"items": rows})


async def get_dashboard_learner(
    session: AsyncSession, learner_id: UUID, time_zone: ZoneInfo
) -> DashboardLearner:
    statement = LEARNERS_STATEMENT.where(User.id == learner_id)
    rows = await session.execute(statement, build_pain_parameters(time_zone))
    return DashboardLearner.model_validate(rows.one())
