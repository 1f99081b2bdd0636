"""Creates, renames and archives groups. Callers hold `lock_organisation`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.dates import get_utc_now
from kotsu.errors import ApiError, ErrorCode
from kotsu.group_management.memberships import (
    add_memberships,
    remove_memberships,
    require_unarchived_group,
)
from kotsu.group_management.queries import (
    IS_LEARNER,
    list_members,
    load_groups_by_name,
    normalize_name,
)
from kotsu.groups.models import ArchivedMembership, Group, Membership
from kotsu.groups.service import create_group
from kotsu.users.models import User


async def find_group_by_name(session: AsyncSession, org_id: UUID, name: str) -> Group | None:
    return (await load_groups_by_name(session, org_id)).get(normalize_name(name))


async def require_unused_name(
    session: AsyncSession, org_id: UUID, name: str, ignored_group: Group | None = None
) -> None:
    if await find_group_by_name(session, org_id, name) not in (None, ignored_group):
        raise ApiError(ErrorCode.GROUP_NAME_TAKEN, f"Group name {name!r} is already in use")


async def create_instructed_group(
    session: AsyncSession, org_id: UUID, name: str, instructors: Sequence[User]
) -> Group:
    await require_unused_name(session, org_id, name)
    group = await create_group(session, org_id, name)
    await add_members(session, group, instructors)
    return group


async def add_members(session: AsyncSession, group: Group, users: Sequence[User]) -> None:
    await add_memberships(session, group.org_id, [(group.id, user) for user in users])


async def rename_group(session: AsyncSession, group: Group, name: str) -> None:
    await require_unused_name(session, group.org_id, name, ignored_group=group)
    group.name = name


async def archive_group(session: AsyncSession, group: Group) -> None:
    """End every membership, and with it every share and instructor right, but note the members."""
    if group.archived_at is not None:
        return
    members = await list_members(session, group)
    session.add_all(ArchivedMembership(group_id=group.id, user_id=user.id) for user in members)
    await remove_memberships(session, Membership.group_id == group.id)
    group.archived_at = get_utc_now()


async def restore_group(session: AsyncSession, group: Group) -> None:
    """Bring the members back. Their shares stay ended."""
    await require_unused_name(session, group.org_id, group.name, ignored_group=group)
    group.archived_at = None
    await add_members(session, group, await list_members(session, group))
    await session.execute(delete(ArchivedMembership).filter_by(group_id=group.id))


async def transfer_learners(session: AsyncSession, source: Group, target_name: str) -> Group:
    """Move every learner of `source` to the group named `target_name`, and return that group."""
    require_unarchived_group(source)
    target = await find_group_by_name(session, source.org_id, target_name)
    if target is source:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"targetName {target_name!r} names the source")
    if target is None:
        instructors = await list_members(session, source, ~IS_LEARNER)
        target = await create_instructed_group(session, source.org_id, target_name, instructors)
    await add_members(session, target, await list_members(session, source, IS_LEARNER))
    await remove_memberships(session, Membership.group_id == source.id, ~Membership.is_instructor)
    return target
