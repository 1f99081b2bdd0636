"""Creates accounts from a ready password hash, for demo data, tests and benchmarks."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.group_management.memberships import add_memberships
from kotsu.users.models import Role, User


async def create_user(
    session: AsyncSession,
    org_id: UUID,
    *,
    login_id: str,
    display_name: str,
    role: Role,
    password_hash: str,
    must_change_password: bool = True,
) -> User:
    user = User(
        org_id=org_id,
        login_id=login_id,
        display_name=display_name,
        role=role,
        password_hash=password_hash,
        must_change_password=must_change_password,
    )
    session.add(user)
    await session.flush()
    return user


async def add_member(session: AsyncSession, group_id: UUID, user: User) -> None:
    await add_memberships(session, user.org_id, [(group_id, user)])
