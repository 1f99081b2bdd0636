from uuid import UUID

from sqlalchemy import func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.comments.models import Comment
from kotsu.dates import get_utc_now
from kotsu.evaluations.models import Evaluation
from kotsu.notifications.models import Notification
from kotsu.notifications.schemas import MarkReadRequest, NotificationPage
from kotsu.pagination import PageQuery, fetch_page
from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent
from kotsu.records.models import FeelRecord
from kotsu.records.visibility import build_readable_condition
from kotsu.rows import AnySelect
from kotsu.users.models import User


def send_notification(session: AsyncSession, notification: Notification) -> None:
    """Store `notification`, and make its recipient's devices fetch it after the commit."""
    session.add(notification)
    event = RealtimeEvent(type=EventType.NOTIFICATION_CREATED)
    publish_event(session, event, [notification.user_id])


def select_from_notifications(user_id: UUID) -> AnySelect:
    """Select no column yet. Notifications about a record that is no longer readable are omitted."""
    return (
        select()
        .outerjoin_from(Notification, FeelRecord, FeelRecord.id == Notification.record_id)
        .where(Notification.user_id == user_id)
        .where(or_(Notification.record_id.is_(None), build_readable_condition(user_id)))
    )


async def list_notifications(
    session: AsyncSession, user_id: UUID, page: PageQuery
) -> NotificationPage:
    notifications = select_from_notifications(user_id)
    statement = (
        notifications.add_columns(
            Notification.id,
            Notification.kind,
            Notification.record_id,
            Notification.created_at,
            Notification.read_at,
            func.coalesce(Notification.skill_id, FeelRecord.skill_id).label("skill_id"),
            User.display_name.label("actor_name"),
            func.coalesce(Comment.text, Evaluation.advice).label("text"),
        )
        .join(User, User.id == Notification.actor_id)
        .outerjoin(Comment, Comment.id == Notification.comment_id)
        .outerjoin(Evaluation, Evaluation.id == Notification.evaluation_id)
    )
    sort_key = (Notification.created_at, Notification.id)
    rows, next_cursor = await fetch_page(session, statement, sort_key, page)
    counts = await session.execute(
        notifications.add_columns(
            func.count().label("unread_count"),
            func.count(Notification.comment_id).label("unread_comment_count"),
        ).where(Notification.read_at.is_(None))
    )
    return NotificationPage.model_validate(
        {"items": rows, "next_cursor": next_cursor, **counts.mappings().one()}
    )


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, request: MarkReadRequest
) -> None:
    statement = update(Notification).filter_by(user_id=user_id, read_at=None)
    if request.notification_id:
        statement = statement.filter_by(id=request.notification_id)
    if request.record_id:
        statement = statement.filter_by(record_id=request.record_id)
    await session.execute(statement.values(read_at=get_utc_now()))
