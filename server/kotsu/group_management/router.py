from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from kotsu.accounts.dependencies import ORGANISATION_LOCK, CurrentAdmin, get_current_admin
from kotsu.accounts.queries import load_users
from kotsu.dependencies import DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.group_management import queries, service
from kotsu.group_management.memberships import remove_memberships
from kotsu.group_management.schemas import (
    AddMembersRequest,
    CreateGroupRequest,
    GroupDetail,
    GroupPage,
    RenameGroupRequest,
    TransferRequest,
)
from kotsu.groups.models import Group, Membership
from kotsu.instructors.dependencies import CurrentInstructor
from kotsu.users.models import Role

router = APIRouter(prefix="/groups", tags=["groups"])

ADMIN_WRITE = [Depends(get_current_admin), *ORGANISATION_LOCK]


async def load_requested_group(
    session: DatabaseSession, staff: CurrentInstructor, group_id: UUID
) -> Group:
    return await queries.load_managed_group(session, staff, group_id)


ManagedGroup = Annotated[Group, Depends(load_requested_group)]


@router.get("")
async def list_groups(session: DatabaseSession, admin: CurrentAdmin) -> GroupPage:
    return GroupPage(items=await queries.list_groups(session, admin.org_id))


@router.post("", status_code=201, dependencies=ADMIN_WRITE)
async def create_group(
    session: DatabaseSession, admin: CurrentAdmin, body: CreateGroupRequest
) -> GroupDetail:
    instructor_ids = [admin.id] if body.instructor_ids is None else body.instructor_ids
    instructors = await load_users(session, admin.org_id, instructor_ids, ~queries.IS_LEARNER)
    group = await service.create_instructed_group(session, admin.org_id, body.name, instructors)
    return await queries.build_group_detail(session, group)


@router.get("/{group_id}")
async def get_group(session: DatabaseSession, group: ManagedGroup) -> GroupDetail:
    return await queries.build_group_detail(session, group)


@router.patch("/{group_id}", status_code=204, dependencies=ORGANISATION_LOCK)
async def rename_group(
    session: DatabaseSession, group: ManagedGroup, body: RenameGroupRequest
) -> None:
    await service.rename_group(session, group, body.name)


@router.post("/{group_id}/members", status_code=204, dependencies=ADMIN_WRITE)
async def add_group_members(
    session: DatabaseSession, group: ManagedGroup, body: AddMembersRequest
) -> None:
    """Admins only, because a membership opens the learner's records to the group's instructors."""
    users = await load_users(session, group.org_id, body.user_ids)
    await service.add_members(session, group, users)


@router.delete("/{group_id}/members/{user_id}", status_code=204, dependencies=ORGANISATION_LOCK)
async def remove_group_member(
    session: DatabaseSession, staff: CurrentInstructor, group: ManagedGroup, user_id: UUID
) -> None:
    membership = await session.get(Membership, {"group_id": group.id, "user_id": user_id})
    if membership and membership.is_instructor and staff.role is not Role.ADMIN:
        raise ApiError(ErrorCode.FORBIDDEN, f"Removing instructor {user_id} requires role admin")
    await remove_memberships(
        session, Membership.group_id == group.id, Membership.user_id == user_id
    )


@router.post("/{group_id}/transfers", dependencies=ADMIN_WRITE)
async def transfer_learners(
    session: DatabaseSession, group: ManagedGroup, body: TransferRequest
) -> GroupDetail:
    """Move every learner to another group, and return that group."""
    target = await service.transfer_learners(session, group, body.target_name)
    if body.should_archive_source:
        await service.archive_group(session, group)
    return await queries.build_group_detail(session, target)


@router.put("/{group_id}/archive", status_code=204, dependencies=ADMIN_WRITE)
async def archive_group(session: DatabaseSession, group: ManagedGroup) -> None:
    await service.archive_group(session, group)


@router.delete("/{group_id}/archive", status_code=204, dependencies=ADMIN_WRITE)
async def restore_group(session: DatabaseSession, group: ManagedGroup) -> None:
    await service.restore_group(session, group)
