"""Adds and removes memberships, in a constant number of queries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.groups.models import Group, Membership
from kotsu.groups.service import select_member_ids
from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent
from kotsu.users.models import Role, User


def require_unarchived_group(group: Group) -> None:
    if group.archived_at is not None:
        raise ApiError(ErrorCode.GROUP_ARCHIVED, f"Group {group.id} is archived")


async def add_memberships(
    session: AsyncSession, org_id: UUID, memberships: Sequence[tuple[UUID, User]]
) -> None:
    """Add each pair of group id and user, unless it exists. Staff join as instructors."""
    if not memberships:
        return
    missing_ids = {group_id for group_id, _ in memberships}
    for group in await session.scalars(
        select(Group).where(Group.org_id == org_id, Group.id.in_(missing_ids))
    ):
        require_unarchived_group(group)
        missing_ids.remove(group.id)
    if missing_ids:
        raise ApiError(ErrorCode.NOT_FOUND, f"Group {min(missing_ids)} not found")

    rows = [
        {"group_id": group_id, "user_id": user.id, "is_instructor": user.role is not Role.LEARNER}
        for group_id, user in memberships
    ]
    await session.execute(insert(Membership).on_conflict_do_nothing(), rows)


async def remove_memberships(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching memberships. This cascades to the shares of their users' records."""
    removed_rows = (
        await session.execute(
            delete(Membership).where(*conditions).returning(Membership.group_id, Membership.user_id)
        )
    ).all()
    if removed_rows:
        group_ids = {row.group_id for row in removed_rows}
        remaining_ids = await session.scalars(select_member_ids(group_ids))
        event = RealtimeEvent(type=EventType.RECORD_UNSHARED)
        publish_event(session, event, [*remaining_ids, *(row.user_id for row in removed_rows)])
