from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.accounts.schemas import UserPage, UserQuery, UserResponse, UserStatus, UserSummary
from kotsu.errors import ApiError, ErrorCode
from kotsu.groups.models import Group, Membership
from kotsu.groups.schemas import GroupSummary
from kotsu.groups.service import select_member_ids
from kotsu.identifiers import normalize_identifier
from kotsu.users.models import Role, User

CONDITION_BY_STATUS = {
    UserStatus.ACTIVE: User.active.is_(True),
    UserStatus.PENDING: and_(User.active, User.must_change_password),
    UserStatus.DISABLED: User.active.is_(False),
}


def select_users(org_id: UUID, *conditions: ColumnElement[bool]) -> Select[User]:
    return select(User).where(User.org_id == org_id, *conditions).order_by(User.normalized_login_id)


async def load_users(
    session: AsyncSession,
    org_id: UUID,
    user_ids: Collection[UUID],
    *conditions: ColumnElement[bool],
) -> Sequence[User]:
    """Raise `not_found` unless all of `user_ids` are in `org_id` and match `conditions`."""
    users = (await session.scalars(select_users(org_id, User.id.in_(user_ids), *conditions))).all()
    if missing_ids := set(user_ids) - {user.id for user in users}:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {min(missing_ids)} not found")
    return users


async def build_user_responses(session: AsyncSession, users: Sequence[User]) -> list[UserResponse]:
    rows = await session.execute(
        select(Membership.user_id, Group.id, Group.name)
        .join_from(Membership, Group)
        .where(Membership.user_id.in_([user.id for user in users]))
        .order_by(Group.name)
    )
    groups_by_user_id = defaultdict(list)
    for row in rows:
        groups_by_user_id[row.user_id].append(GroupSummary.model_validate(row))
    return [
        UserResponse(**dict(UserSummary.model_validate(user)), groups=groups_by_user_id[user.id])
        for user in users
    ]


def build_filter_conditions(query: UserQuery) -> Iterator[ColumnElement[bool]]:
    for word in query.search.split():
        normalized_word = normalize_identifier(word)
        yield or_(
            User.normalized_login_id.contains(normalized_word, autoescape=True),
            # Display names are stored as typed, so either form of the word can occur.
            User.display_name.icontains(word, autoescape=True),
            User.display_name.icontains(normalized_word, autoescape=True),
        )
    if query.role is not None:
        yield User.role == query.role
    if query.is_staff is not None:
        yield (User.role != Role.LEARNER) == query.is_staff
    if query.status is not None:
        yield CONDITION_BY_STATUS[query.status]
    if query.group_id is not None:
        yield User.id.in_(select_member_ids([query.group_id]))
    if query.has_group is not None:
        has_membership = exists().where(Membership.user_id == User.id)
        yield has_membership if query.has_group else ~has_membership
    if query.cursor is not None:
        yield User.normalized_login_id > query.cursor


async def list_users(session: AsyncSession, org_id: UUID, query: UserQuery) -> UserPage:
    """Return a page in login ID order. The cursor is the last normalized login ID of a page."""
    statement = select_users(org_id, *build_filter_conditions(query)).limit(query.limit + 1)
    users = (await session.scalars(statement)).all()
    page_users = users[: query.limit]
    return UserPage(
        items=await build_user_responses(session, page_users),
        next_cursor=page_users[-1].normalized_login_id if len(users) > query.limit else None,
    )
