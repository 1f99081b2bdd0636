from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.accounts.queries import select_users
from kotsu.accounts.schemas import UserSummary
from kotsu.auth.principal import Principal
from kotsu.errors import ApiError, ErrorCode
from kotsu.group_management.schemas import GroupDetail, GroupResponse
from kotsu.groups.models import ArchivedMembership, Group, Membership
from kotsu.groups.service import require_membership
from kotsu.identifiers import normalize_identifier
from kotsu.users.models import Role, User

# A group has rows in only one of the two tables.
ALL_MEMBERSHIPS = union_all(
    select(Membership.group_id, Membership.user_id),
    select(ArchivedMembership.group_id, ArchivedMembership.user_id),
).subquery()
IS_LEARNER = User.role == Role.LEARNER


def normalize_name(name: str) -> str:
    """Return the form in which names are compared: without case, width or spaces."""
    return "".join(normalize_identifier(name).split())


async def load_managed_group(session: AsyncSession, staff: Principal, group_id: UUID) -> Group:
    """An admin manages every group of the organisation, and an instructor their own groups."""
    if staff.role is not Role.ADMIN:
        await require_membership(session, staff.id, group_id)
    group = await session.scalar(select(Group).filter_by(id=group_id, org_id=staff.org_id))
    if group is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Group {group_id} not found")
    return group


async def load_groups_by_name(session: AsyncSession, org_id: UUID) -> dict[str, Group]:
    """Return the unarchived groups by `normalize_name`. An archived group's name is reusable."""
    groups = await session.scalars(select(Group).filter_by(org_id=org_id, archived_at=None))
    return {normalize_name(group.name): group for group in groups}


async def list_members(
    session: AsyncSession, group: Group, *conditions: ColumnElement[bool]
) -> Sequence[User]:
    member_ids = select(ALL_MEMBERSHIPS.c.user_id).where(ALL_MEMBERSHIPS.c.group_id == group.id)
    members = await session.scalars(
        select_users(group.org_id, User.id.in_(member_ids), *conditions)
    )
    return members.all()


async def build_group_responses(
    session: AsyncSession, groups: Sequence[Group]
) -> list[GroupResponse]:
    memberships = (
        select(ALL_MEMBERSHIPS.c.group_id)
        .join_from(ALL_MEMBERSHIPS, User, User.id == ALL_MEMBERSHIPS.c.user_id)
        .where(ALL_MEMBERSHIPS.c.group_id.in_([group.id for group in groups]))
    )
    count_rows = await session.execute(
        memberships.add_columns(func.count().label("learner_count"))
        .where(IS_LEARNER)
        .group_by(ALL_MEMBERSHIPS.c.group_id)
    )
    learner_counts = {row.group_id: row.learner_count for row in count_rows}
    instructors_by_group_id = defaultdict(list)
    for row in await session.execute(
        memberships.add_columns(User).where(~IS_LEARNER).order_by(User.normalized_login_id)
    ):
        instructors_by_group_id[row.group_id].append(UserSummary.model_validate(row.User))
    return [
        GroupResponse(
            id=group.id,
            name=group.name,
            is_archived=group.archived_at is not None,
            instructor_ids=[instructor.id for instructor in instructors_by_group_id[group.id]],
            instructors=instructors_by_group_id[group.id],
            learner_count=learner_counts.get(group.id, 0),
        )
        for group in groups
    ]


async def list_groups(session: AsyncSession, org_id: UUID) -> list[GroupResponse]:
    """Return the current groups by name, then the archived ones, most recently archived first."""
    groups = await session.scalars(
        select(Group)
        .filter_by(org_id=org_id)
        .order_by(Group.archived_at.desc().nulls_first(), Group.name)
    )
    return await build_group_responses(session, groups.all())


async def build_group_detail(session: AsyncSession, group: Group) -> GroupDetail:
    [response] = await build_group_responses(session, [group])
    learners = await list_members(session, group, IS_LEARNER)
    return GroupDetail.model_validate({**dict(response), "learners": learners})
