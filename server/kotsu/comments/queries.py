from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.comments.models import Comment
from kotsu.comments.schemas import CommentPage, CommentQuery, CommentResponse
from kotsu.errors import ApiError, ErrorCode
from kotsu.pagination import fetch_page
from kotsu.records.models import FeelRecord
from kotsu.records.visibility import (
    build_owner_or_instructor_condition,
    build_readable_condition,
    get_readable_owner_id,
)
from kotsu.rows import AnySelect
from kotsu.users.models import User


def select_readable_comments(viewer_id: UUID) -> AnySelect:
    can_delete = or_(Comment.author_id == viewer_id, build_owner_or_instructor_condition(viewer_id))
    return (
        select(
            Comment.__table__,
            User.display_name.label("author_name"),
            User.role.label("author_role"),
            can_delete.label("can_delete"),
        )
        .join_from(Comment, User, User.id == Comment.author_id)
        .join(FeelRecord, FeelRecord.id == Comment.record_id)
        .where(build_readable_condition(viewer_id))
    )


async def list_comments(session: AsyncSession, viewer_id: UUID, query: CommentQuery) -> CommentPage:
    await get_readable_owner_id(session, viewer_id, query.record_id)
    statement = select_readable_comments(viewer_id).where(Comment.record_id == query.record_id)
    if query.kind:
        statement = statement.where(Comment.kind == query.kind)
    sort_key = (Comment.created_at, Comment.id)
    rows, next_cursor = await fetch_page(session, statement, sort_key, query)
    return CommentPage.model_validate({"items": rows, "next_cursor": next_cursor})


async def get_comment(session: AsyncSession, viewer_id: UUID, comment_id: UUID) -> CommentResponse:
    statement = select_readable_comments(viewer_id).where(Comment.id == comment_id)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Comment {comment_id} not found")
    return CommentResponse.model_validate(row)
