"""One row of totals per learner."""

from typing import Any

from sqlalchemy import ColumnElement, Numeric, Select, SQLColumnExpression, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.evaluations.models import Evaluation
from kotsu.goals.models import Goal
from kotsu.points.models import PointEvent
from kotsu.progress.models import ProgressState, SkillProgress
from kotsu.quizzes.models import QuizAttempt
from kotsu.records.models import FeelRecord
from kotsu.reports.scope import LEARNER_COLUMNS, ReportScope
from kotsu.reports.workbook import Column, Sheet
from kotsu.users.models import User


def build_rounded_mean(column: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return func.round(cast(func.avg(column), Numeric), 1)


def build_subqueries_by_title(scope: ReportScope) -> dict[str, Select[Any]]:
    """Each subquery returns one value for the `User` of the enclosing statement."""
    dates = (scope.from_date, scope.to_date)
    times = (scope.start_time, scope.end_time)
    is_record = (FeelRecord.user_id == User.id) & FeelRecord.local_date.between(*dates)
    is_attempt = (QuizAttempt.user_id == User.id) & QuizAttempt.taken_at.between(*times)
    quiz_percentage = 100 * QuizAttempt.score / QuizAttempt.total
    return {
        "Records": select(func.count()).where(is_record),
        "Days with a record": select(func.count(FeelRecord.local_date.distinct())).where(is_record),
        "Average self-rating": select(build_rounded_mean(FeelRecord.self_rating)).where(is_record),
        "Records evaluated": select(func.count()).where(is_record, FeelRecord.is_evaluated),
        "Average coach rating": select(build_rounded_mean(Evaluation.rating)).where(
            is_record, Evaluation.record_id == FeelRecord.id
        ),
        "Skills achieved": select(func.count()).where(
            SkillProgress.user_id == User.id,
            SkillProgress.state == ProgressState.ACHIEVED,
            SkillProgress.updated_at.between(*times),
        ),
        "Goals done": select(func.count()).where(
            Goal.user_id == User.id, Goal.completed_at.between(*times)
        ),
        "Quizzes taken": select(func.count()).where(is_attempt),
        "Average quiz score (%)": select(build_rounded_mean(quiz_percentage)).where(is_attempt),
        "Points earned": select(func.coalesce(func.sum(PointEvent.amount), 0)).where(
            PointEvent.user_id == User.id, PointEvent.local_date.between(*dates)
        ),
    }


async def build_summary_sheet(session: AsyncSession, scope: ReportScope) -> Sheet:
    subqueries = build_subqueries_by_title(scope)
    totals = [subquery.scalar_subquery() for subquery in subqueries.values()]
    rows = await session.execute(scope.select_learners().add_columns(*totals))
    return Sheet("Summary", [*LEARNER_COLUMNS, *map(Column, subqueries)], rows.all())
