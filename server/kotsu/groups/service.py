from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.groups.models import Group, Membership
from kotsu.groups.schemas import GroupSummary
from kotsu.users.models import Role, User


def select_group_ids(user_id: UUID) -> Select[UUID]:
    return select(Membership.group_id).where(Membership.user_id == user_id)


def select_instructed_learner_ids(instructor_id: UUID) -> Select[UUID]:
    """Select the current learners of every group that `instructor_id` instructs."""
    instructed_group_ids = select_group_ids(instructor_id).where(Membership.is_instructor)
    return select(Membership.user_id).where(
        Membership.group_id.in_(instructed_group_ids), ~Membership.is_instructor
    )


async def create_group(session: AsyncSession, org_id: UUID, name: str) -> Group:
    group = Group(org_id=org_id, name=name)
    session.add(group)
    await session.flush()
    return group


async def add_member(session: AsyncSession, group_id: UUID, user: User) -> None:
    is_instructor = user.role is not Role.LEARNER
    session.add(Membership(group_id=group_id, user_id=user.id, is_instructor=is_instructor))
    await session.flush()


async def list_user_groups(session: AsyncSession, user_id: UUID) -> list[GroupSummary]:
    rows = await session.execute(
        select(Group.id, Group.name)
        .where(Group.id.in_(select_group_ids(user_id)))
        .order_by(Group.name)
    )
    return [GroupSummary.model_validate(row) for row in rows]
