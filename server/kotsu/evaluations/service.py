"""Creates and corrects evaluations. A save is idempotent, so the app can resend."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.achievements.schemas import Achievement
from kotsu.achievements.service import create_achievements
from kotsu.errors import ApiError, ErrorCode
from kotsu.evaluations.backlog import update_backlog
from kotsu.evaluations.models import Evaluation
from kotsu.evaluations.schemas import SaveEvaluationRequest
from kotsu.instructors.access import lock_instructed_record
from kotsu.instructors.events import publish_to_instructors
from kotsu.notifications.models import Notification, NotificationKind
from kotsu.notifications.service import send_notification
from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent
from kotsu.records.models import EntryKind, FeelRecord, RecordEntry

# An entry's duration is rounded to whole seconds.
DURATION_TOLERANCE_SEC = 1


async def validate_video_moment(session: AsyncSession, request: SaveEvaluationRequest) -> None:
    if request.video_time_sec is None:
        return
    duration_sec = await session.scalar(
        select(RecordEntry.duration_sec).filter_by(
            record_id=request.record_id, media_id=request.media_id, kind=EntryKind.VIDEO
        )
    )
    if duration_sec is None:
        detail = f"mediaId {request.media_id} is not a video of record {request.record_id}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, detail)
    if request.video_time_sec > duration_sec + DURATION_TOLERANCE_SEC:
        detail = f"videoTimeSec {request.video_time_sec} exceeds the duration of {duration_sec} s"
        raise ApiError(ErrorCode.VALIDATION_FAILED, detail)


async def insert_evaluation(
    session: AsyncSession, evaluation: Evaluation, record: FeelRecord
) -> None:
    session.add(evaluation)
    record.is_evaluated = True
    await session.flush()
    await update_backlog(session, record.user_id)
    notification = Notification(
        user_id=record.user_id,
        kind=NotificationKind.EVALUATION,
        actor_id=evaluation.instructor_id,
        record_id=record.id,
        evaluation_id=evaluation.id,
    )
    send_notification(session, notification)


async def save_evaluation(
    session: AsyncSession, instructor_id: UUID, evaluation_id: UUID, request: SaveEvaluationRequest
) -> bool:
    """Create an evaluation, or correct one of `instructor_id`. Return True if it was created."""
    record = await lock_instructed_record(session, instructor_id, request.record_id)
    await validate_video_moment(session, request)
    stored_evaluation = await session.get(Evaluation, evaluation_id)
    evaluation = stored_evaluation or Evaluation(
        id=evaluation_id,
        record_id=record.id,
        learner_id=record.user_id,
        instructor_id=instructor_id,
    )
    if evaluation.record_id != record.id:
        raise ApiError(ErrorCode.ID_CONFLICT, f"Evaluation {evaluation_id} is of another record")
    if evaluation.instructor_id != instructor_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"Evaluation {evaluation_id} has another author")

    evaluation.rating, evaluation.advice = request.rating, request.advice
    evaluation.media_id, evaluation.video_time_sec = request.media_id, request.video_time_sec
    if stored_evaluation is None:
        await insert_evaluation(session, evaluation, record)
    if request.should_mark_achieved:
        achievement = Achievement(learner_id=record.user_id, skill_id=record.skill_id)
        await create_achievements(session, instructor_id, [achievement])

    event_type = EventType.EVALUATION_UPDATED if stored_evaluation else EventType.EVALUATION_CREATED
    publish_event(session, RealtimeEvent(type=event_type, record_id=record.id), [record.user_id])
    await publish_to_instructors(session, event_type, record.user_id, record.id)
    return stored_evaluation is None
