from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.groups.service import list_user_groups
from kotsu.organisations.models import Organisation
from kotsu.terms.service import build_missing_consent_condition
from kotsu.users.models import Role, User
from kotsu.users.schemas import Profile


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


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialise the transactions that change the records or points of `user_id`.

    `key_share` selects FOR NO KEY UPDATE, which does not block rows that reference the user.
    """
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


async def get_profile(session: AsyncSession, user_id: UUID) -> Profile:
    result = await session.execute(
        select(
            User.__table__,
            Organisation.name.label("organisation_name"),
            build_missing_consent_condition().label("must_consent"),
        )
        .join_from(User, Organisation)
        .where(User.id == user_id)
    )
    groups = await list_user_groups(session, user_id)
    return Profile.model_validate(
        {**result.mappings().one(), "groups": groups, "group_ids": [group.id for group in groups]}
    )
