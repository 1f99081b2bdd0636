"""Reads a group's feed. One statement returns a whole page, with excerpts and counts."""

from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, SQLColumnExpression, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.comments.models import Comment, CommentKind
from kotsu.feed.schemas import FeedPage, FeedQuery
from kotsu.feed.search import build_search_conditions
from kotsu.groups.service import require_membership
from kotsu.pagination import build_page_statement, execute_page_statement
from kotsu.records.models import EntryKind, FeelRecord, Phase, RecordEntry, RecordShare
from kotsu.users.models import User

EXCERPT_LENGTH = 240


def select_last_entry(column: SQLColumnExpression[Any], kind: EntryKind) -> Select[Any]:
    return (
        select(column)
        .where(RecordEntry.record_id == FeelRecord.id, RecordEntry.kind == kind)
        .order_by(RecordEntry.order_index.desc())
        .limit(1)
    )


def select_excerpt(phase: Phase) -> ScalarSelect[Any]:
    excerpts = select_last_entry(func.substr(RecordEntry.text, 1, EXCERPT_LENGTH), EntryKind.TEXT)
    return excerpts.where(RecordEntry.phase == phase).scalar_subquery()


def select_comments(column: SQLColumnExpression[Any], kind: CommentKind) -> Select[Any]:
    return select(column).where(Comment.record_id == FeelRecord.id, Comment.kind == kind)


# Built once, because building it costs more than executing it.
FEED_STATEMENT = (
    select(
        FeelRecord.id,
        FeelRecord.user_id,
        FeelRecord.skill_id,
        FeelRecord.task_type,
        RecordShare.shared_at,
        User.display_name.label("owner_name"),
        select_excerpt(Phase.BEFORE).label("before_text"),
        select_excerpt(Phase.AFTER).label("after_text"),
        select_last_entry(RecordEntry.media_id, EntryKind.VIDEO).label("video_media_id"),
        # Not EXISTS, which PostgreSQL may answer by hashing the audio entries of all records.
        select_last_entry(RecordEntry.id, EntryKind.AUDIO)
        .scalar_subquery()
        .is_not(None)
        .label("has_audio"),
        select_comments(func.count(), CommentKind.COMMENT).label("comment_count"),
        select_comments(func.count(), CommentKind.CHEER).label("cheer_count"),
        select_comments(Comment.id, CommentKind.CHEER)
        .where(Comment.author_id == bindparam("viewer_id"))
        .label("own_cheer_id"),
    )
    .join_from(RecordShare, FeelRecord, FeelRecord.id == RecordShare.record_id)
    .join(User, User.id == RecordShare.owner_id)
    .where(RecordShare.group_id == bindparam("group_id"), ~FeelRecord.is_hidden)
)
FEED_PAGE_STATEMENT = build_page_statement(
    FEED_STATEMENT, (RecordShare.shared_at, RecordShare.record_id)
)


async def list_feed(
    session: AsyncSession, viewer_id: UUID, group_id: UUID, query: FeedQuery
) -> FeedPage:
    """Members read every share that is not hidden, so membership is the only check."""
    await require_membership(session, viewer_id, group_id)
    conditions = await build_search_conditions(session, group_id, query.search)

    has_newer_items = False
    if query.shared_until:
        if query.cursor is None:
            newer_ids = FEED_STATEMENT.with_only_columns(FeelRecord.id).where(
                RecordShare.shared_at > query.shared_until, *conditions
            )
            newer_id = await session.scalar(newer_ids.limit(1), {"group_id": group_id})
            has_newer_items = newer_id is not None
        conditions.append(RecordShare.shared_at <= query.shared_until)

    statement = FEED_PAGE_STATEMENT.where(*conditions) if conditions else FEED_PAGE_STATEMENT
    rows, next_cursor = await execute_page_statement(
        session, statement, query, viewer_id=viewer_id, group_id=group_id
    )
    return FeedPage.model_validate(
        {"items": rows, "next_cursor": next_cursor, "has_newer_items": has_newer_items}
    )
