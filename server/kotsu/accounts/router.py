from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kotsu.accounts import one_time_passwords, queries, service
from kotsu.accounts.dependencies import ORGANISATION_LOCK, CurrentAdmin
from kotsu.accounts.schemas import (
    NewUser,
    PasswordResetRequest,
    SignInCardBatch,
    UpdateUserRequest,
    UserPage,
    UserQuery,
    UserResponse,
)
from kotsu.dependencies import DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.groups.service import select_instructed_learner_ids
from kotsu.instructors.dependencies import CurrentInstructor
from kotsu.users.models import Role, User

router = APIRouter(tags=["accounts"])


@router.get("/admin/users")
async def list_users(
    session: DatabaseSession, admin: CurrentAdmin, query: Annotated[UserQuery, Query()]
) -> UserPage:
    return await queries.list_users(session, admin.org_id, query)


@router.post("/admin/users", status_code=201, dependencies=ORGANISATION_LOCK)
async def create_user(
    session: DatabaseSession, admin: CurrentAdmin, body: NewUser
) -> SignInCardBatch:
    await service.require_unused_login_id(session, admin.org_id, body.login_id)
    return await service.create_users(session, admin.org_id, [body])


@router.get("/admin/users/{user_id}")
async def get_user(session: DatabaseSession, admin: CurrentAdmin, user_id: UUID) -> UserResponse:
    users = await queries.load_users(session, admin.org_id, [user_id])
    [response] = await queries.build_user_responses(session, users)
    return response


@router.patch("/admin/users/{user_id}", dependencies=ORGANISATION_LOCK)
async def update_user(
    session: DatabaseSession, admin: CurrentAdmin, user_id: UUID, body: UpdateUserRequest
) -> UserResponse:
    [user] = await queries.load_users(session, admin.org_id, [user_id])
    await service.update_user(session, user, body)
    [response] = await queries.build_user_responses(session, [user])
    return response


@router.post("/password-resets", dependencies=ORGANISATION_LOCK)
async def reset_passwords(
    session: DatabaseSession, staff: CurrentInstructor, body: PasswordResetRequest
) -> SignInCardBatch:
    """An admin may reset any other account, and an instructor the learners that they instruct."""
    if staff.id in body.user_ids:
        raise ApiError(ErrorCode.FORBIDDEN, "userIds includes the caller; use change-password")
    is_instructed = User.id.in_(select_instructed_learner_ids(staff.id))
    conditions = [] if staff.role is Role.ADMIN else [is_instructed]
    users = await queries.load_users(session, staff.org_id, body.user_ids, *conditions)
    return await one_time_passwords.reset_passwords(session, staff.org_id, users)
