"""Creates and deletes comments and cheers, with their points, notifications and events."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.comments.models import Comment, CommentKind
from kotsu.comments.queries import get_comment
from kotsu.dates import get_local_date
from kotsu.errors import ApiError, ErrorCode
from kotsu.notifications.models import Notification, NotificationKind
from kotsu.notifications.service import send_notification
from kotsu.points.ledger import award_points, reverse_awards
from kotsu.points.models import PointReason
from kotsu.realtime.schemas import EventType
from kotsu.records.events import publish_to_readers
from kotsu.records.visibility import (
    get_readable_owner_id,
    select_reader_ids,
    select_shared_group_ids,
)
from kotsu.users.models import Role, User
from kotsu.users.service import lock_users


async def lock_author_and_owner(
    session: AsyncSession, viewer_id: UUID, record_id: UUID, author_id: UUID
) -> None:
    """The owner's lock serialises a comment with hiding, unsharing and deleting the record."""
    owner_id = await get_readable_owner_id(session, viewer_id, record_id)
    await lock_users(session, [author_id, owner_id])


async def authorize_comment(session: AsyncSession, comment: Comment) -> UUID:
    """Lock the author and the record's owner, and return the owner. Raise to refuse `comment`."""
    record_id = comment.record_id
    await lock_author_and_owner(session, comment.author_id, record_id, comment.author_id)
    # Checked again, because the visibility can change while the locks are awaited.
    owner_id = await get_readable_owner_id(session, comment.author_id, record_id)
    if comment.author_id == owner_id:
        if comment.kind is CommentKind.CHEER:
            raise ApiError(ErrorCode.FORBIDDEN, f"The owner cannot cheer record {record_id}")
    elif not await session.scalar(select_shared_group_ids(record_id)):
        raise ApiError(ErrorCode.FORBIDDEN, f"Record {record_id} is not shared")
    return owner_id


async def find_duplicate_id(session: AsyncSession, comment: Comment) -> UUID | None:
    """Return the id of a stored copy of `comment`, or of its author's earlier cheer."""
    if stored := await session.get(Comment, comment.id):
        stored_content = (stored.author_id, stored.record_id, stored.text)
        if stored_content != (comment.author_id, comment.record_id, comment.text):
            raise ApiError(ErrorCode.ID_CONFLICT, f"id {comment.id} belongs to another comment")
        return stored.id
    if comment.kind is CommentKind.COMMENT:
        return None
    cheer_ids = await session.scalars(
        select(Comment.id).filter_by(
            author_id=comment.author_id, record_id=comment.record_id, kind=CommentKind.CHEER
        )
    )
    return cheer_ids.first()


async def create_notifications(session: AsyncSession, comment: Comment, owner_id: UUID) -> None:
    """Notify the owner or, if the owner is the author, the readers who have commented."""
    if comment.author_id == owner_id:
        kind = NotificationKind.REPLY
        author_ids = select(Comment.author_id).filter_by(
            record_id=comment.record_id, kind=CommentKind.COMMENT
        )
        # Locked, so that a concurrent erasure cannot delete a user that a notification references.
        reader_ids = await session.scalars(
            select(User.id)
            .where(User.id.in_(author_ids), User.id.in_(select_reader_ids(comment.record_id)))
            .with_for_update(read=True, key_share=True)
        )
        recipient_ids = set(reader_ids) - {owner_id}
    else:
        kind = NotificationKind(comment.kind)
        recipient_ids = {owner_id}
    for recipient_id in recipient_ids:
        notification = Notification(
            user_id=recipient_id,
            kind=kind,
            actor_id=comment.author_id,
            record_id=comment.record_id,
            comment_id=comment.id,
            created_at=comment.created_at,
        )
        send_notification(session, notification)


async def create_comment(
    session: AsyncSession, comment: Comment, author_role: Role, time_zone: ZoneInfo
) -> tuple[UUID, bool]:
    """Store `comment` unless it is a duplicate. Return the stored id and whether it is new."""
    owner_id = await authorize_comment(session, comment)
    if duplicate_id := await find_duplicate_id(session, comment):
        return duplicate_id, False

    session.add(comment)
    await session.flush()
    await publish_to_readers(session, EventType.COMMENT_CREATED, comment.record_id, comment.id)
    await create_notifications(session, comment, owner_id)
    if author_role is Role.LEARNER:
        local_date = get_local_date(comment.created_at, time_zone)
        await award_points(
            session, comment.author_id, PointReason.COMMENT, str(comment.id), local_date
        )
    return comment.id, True


async def delete_comment(session: AsyncSession, user_id: UUID, comment_id: UUID) -> None:
    comment = await get_comment(session, user_id, comment_id)
    if not comment.can_delete:
        raise ApiError(ErrorCode.FORBIDDEN, f"User {user_id} may not delete comment {comment_id}")
    await lock_author_and_owner(session, user_id, comment.record_id, comment.author_id)
    await session.execute(delete(Comment).where(Comment.id == comment_id))
    await reverse_awards(session, comment.author_id, PointReason.COMMENT, str(comment_id))
    await publish_to_readers(session, EventType.COMMENT_DELETED, comment.record_id, comment_id)
