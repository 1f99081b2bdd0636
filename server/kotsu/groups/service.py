from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.groups.models import Group, Membership
from kotsu.groups.schemas import GroupSummary
from kotsu.rows import IdParameter

# A foreign key has no type until the table that it references is imported.
MEMBERSHIP_STATEMENT = select(Membership.user_id).filter_by(
    user_id=bindparam("user_id", type_=Uuid), group_id=bindparam("group_id")
)


def select_group_ids(user_id: IdParameter) -> Select[UUID]:
    return select(Membership.group_id).where(Membership.user_id == user_id)


def select_instructed_learner_ids(instructor_id: IdParameter) -> Select[UUID]:
    """Select the current learners of every group that `instructor_id` instructs."""
    instructed_group_ids = select_group_ids(instructor_id).where(Membership.is_instructor)
    return select(Membership.user_id).where(
        Membership.group_id.in_(instructed_group_ids), ~Membership.is_instructor
    )


def select_member_ids(group_ids: Collection[UUID] | Select[UUID]) -> Select[UUID]:
    return select(Membership.user_id).where(Membership.group_id.in_(group_ids))


def select_instructor_ids(learner_ids: Collection[UUID] | Select[UUID]) -> Select[UUID]:
    """The inverse of `select_instructed_learner_ids`. A promoted learner has no instructors."""
    group_ids = select(Membership.group_id).where(
        Membership.user_id.in_(learner_ids), ~Membership.is_instructor
    )
    return select_member_ids(group_ids).where(Membership.is_instructor)


async def require_membership(session: AsyncSession, user_id: UUID, group_id: UUID) -> None:
    """Raise `not_found` unless `user_id` is a learner or an instructor of `group_id`."""
    if not await session.scalar(MEMBERSHIP_STATEMENT, {"user_id": user_id, "group_id": group_id}):
        raise ApiError(ErrorCode.NOT_FOUND, f"Group {group_id} not found")


async def create_group(session: AsyncSession, org_id: UUID, name: str) -> Group:
    group = Group(org_id=org_id, name=name)
    session.add(group)
    await session.flush()
    return group


async def list_user_groups(session: AsyncSession, user_id: UUID) -> list[GroupSummary]:
    rows = await session.execute(
        select(Group.id, Group.name)
        .where(Group.id.in_(select_group_ids(user_id)))
        .order_by(Group.name)
    )
    return [GroupSummary.model_validate(row) for row in rows]
