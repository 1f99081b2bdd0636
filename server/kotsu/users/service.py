from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.groups.service import list_user_groups
from kotsu.organisations.models import Organisation
from kotsu.terms.service import build_missing_consent_condition
from kotsu.users.models import User
from kotsu.users.schemas import Profile


async def lock_users(
    session: AsyncSession, user_ids: Collection[UUID], *conditions: ColumnElement[bool]
) -> set[UUID]:
    """Lock those of `user_ids` that match `conditions`, and return them.

    The id order prevents a deadlock. `key_share` selects FOR NO KEY UPDATE, which does not block
    rows that reference a user.
    """
    statement = select(User.id).where(User.id.in_(user_ids), *conditions).order_by(User.id)
    return set(await session.scalars(statement.with_for_update(key_share=True)))


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialise the transactions that change the records, points or password of `user_id`."""
    if not await lock_users(session, [user_id]):
        raise ApiError(ErrorCode.INVALID_TOKEN, f"User {user_id} was erased concurrently")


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
