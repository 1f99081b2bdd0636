"""Creates and edits accounts. Callers hold `lock_organisation`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.accounts.one_time_passwords import build_card_batch, generate_password, hash_passwords
from kotsu.accounts.queries import select_users
from kotsu.accounts.schemas import NewUser, SignInCardBatch, UpdateUserRequest
from kotsu.auth.service import revoke_user_devices
from kotsu.errors import ApiError, ErrorCode
from kotsu.group_management.memberships import add_memberships, remove_memberships
from kotsu.groups.models import ArchivedMembership, Membership
from kotsu.identifiers import normalize_identifier
from kotsu.mail.notices import ADMIN_ADDED_NOTICE, Notice, send_admin_notices
from kotsu.users.models import Role, User


async def require_unused_login_id(
    session: AsyncSession, org_id: UUID, login_id: str, ignored_user_id: UUID | None = None
) -> None:
    has_login_id = User.normalized_login_id == normalize_identifier(login_id)
    if await session.scalar(select_users(org_id, has_login_id, User.id != ignored_user_id)):
        raise ApiError(ErrorCode.LOGIN_ID_TAKEN, f"loginId {login_id!r} is already in use")


async def require_remaining_admin(session: AsyncSession, user: User) -> None:
    """Raise if `user` is the organisation's only active admin."""
    other_admins = select_users(
        user.org_id, User.role == Role.ADMIN, User.active.is_(True), User.id != user.id
    )
    if user.role is Role.ADMIN and not await session.scalar(other_admins):
        raise ApiError(ErrorCode.LAST_ADMIN, f"User {user.id} is the last active admin")


async def create_users(
    session: AsyncSession,
    org_id: UUID,
    new_users: Sequence[NewUser],
    admin_notice: Notice = ADMIN_ADDED_NOTICE,
) -> SignInCardBatch:
    """The login IDs of `new_users` must be distinct and unused."""
    passwords = [new_user.password or generate_password() for new_user in new_users]
    users = []
    memberships = []
    for new_user, password_hash in zip(new_users, await hash_passwords(passwords), strict=True):
        user = User(
            **new_user.model_dump(include={"login_id", "display_name", "role"}),
            org_id=org_id,
            password_hash=password_hash,
            must_change_password=True,
        )
        users.append(user)
        memberships += [(group_id, user) for group_id in new_user.group_ids]
    session.add_all(users)
    await session.flush()
    await add_memberships(session, org_id, memberships)
    await send_admin_notices(session, admin_notice, users)
    return await build_card_batch(session, org_id, users, passwords)


async def replace_groups(session: AsyncSession, user: User, group_ids: Sequence[UUID]) -> None:
    await remove_memberships(
        session, Membership.user_id == user.id, Membership.group_id.not_in(group_ids)
    )
    await add_memberships(session, user.org_id, [(group_id, user) for group_id in group_ids])


async def change_role(session: AsyncSession, user: User, role: Role) -> None:
    """Also revoke the user's devices, which then drop the cached data of the previous role.

    A change from or to learner ends every membership, archived ones included. A promoted learner
    would otherwise instruct their peers, and read their private records.
    """
    await require_remaining_admin(session, user)
    previous_role, user.role = user.role, role
    if Role.LEARNER in (previous_role, role):
        await remove_memberships(session, Membership.user_id == user.id)
        await session.execute(delete(ArchivedMembership).filter_by(user_id=user.id))
    await revoke_user_devices(session, user.id)
    await send_admin_notices(session, ADMIN_ADDED_NOTICE, [user])


async def update_user(session: AsyncSession, user: User, request: UpdateUserRequest) -> None:
    if request.login_id is not None:
        await require_unused_login_id(session, user.org_id, request.login_id, user.id)
        user.login_id = request.login_id
    if request.display_name is not None:
        user.display_name = request.display_name
    if request.role is not None and request.role is not user.role:
        await change_role(session, user, request.role)
    # Set before the revocation, whose flush then waits for a concurrent login to commit.
    if request.active is not None:
        user.active = request.active
    # After every change to `user`: a record's save also locks the user before the memberships.
    if request.group_ids is not None:
        await replace_groups(session, user, request.group_ids)
    if request.active is False:
        await require_remaining_admin(session, user)
        await revoke_user_devices(session, user.id)
