"""Compares a roster with an organisation's accounts, and imports it. An import only adds."""

import asyncio
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.accounts.queries import select_users
from kotsu.accounts.schemas import NewUser, SignInCardBatch
from kotsu.accounts.service import create_users
from kotsu.errors import ApiError, ErrorCode
from kotsu.group_management.memberships import add_memberships
from kotsu.group_management.queries import load_groups_by_name, normalize_name
from kotsu.groups.models import Group
from kotsu.identifiers import normalize_identifier
from kotsu.rosters.parser import parse_roster
from kotsu.rosters.schemas import RosterPreview, RosterRequest, RosterRow, RowError
from kotsu.users.models import Role, User


def strip_leading_zeros(login_id: str) -> str:
    return normalize_identifier(login_id).lstrip("0")


def build_match_key(person: RosterRow | User) -> tuple[str, str]:
    """Also ignore the form of an apostrophe, which phone keyboards and word processors change."""
    name = normalize_name(person.display_name).replace("’", "'")
    return strip_leading_zeros(person.login_id), name


async def match_existing_users(
    session: AsyncSession, org_id: UUID, rows: list[RosterRow]
) -> list[tuple[RosterRow, User | None]]:
    """Match by login ID, or else by name if the IDs differ only in their leading zeros."""
    unpadded_ids = [
        strip_leading_zeros(row.login_id)
        for row in rows
        if RowError.INVALID_LOGIN_ID not in row.errors
    ]
    has_similar_id = func.ltrim(User.normalized_login_id, "0").in_(unpadded_ids)
    users = (await session.scalars(select_users(org_id, has_similar_id))).all()
    users_by_login_id = {user.normalized_login_id: user for user in users}
    users_by_key = {build_match_key(user): user for user in users}

    def find_user(row: RosterRow) -> User | None:
        exact_match = users_by_login_id.get(normalize_identifier(row.login_id))
        return exact_match or users_by_key.get(build_match_key(row))

    return [(row, find_user(row)) for row in rows]


def compare_with_user(row: RosterRow, user: User) -> None:
    row.existing_name = user.display_name
    if normalize_identifier(row.login_id) != user.normalized_login_id:
        # A spreadsheet drops leading zeros when it opens and saves a CSV file.
        row.errors.append(RowError.CONVERTED_VALUE)
    elif row.display_name and build_match_key(row) != build_match_key(user):
        row.errors.append(RowError.NAME_MISMATCH)
    elif row.role not in (None, user.role):
        row.errors.append(RowError.ROLE_MISMATCH)


async def preview_roster(
    session: AsyncSession, org_id: UUID, request: RosterRequest
) -> RosterPreview:
    roster = await asyncio.to_thread(parse_roster, request.text or request.file_base64 or b"")
    groups_by_name = await load_groups_by_name(session, org_id)
    new_group_names: dict[str, str] = {}
    for row, user in await match_existing_users(session, org_id, roster.rows):
        if user is not None:
            compare_with_user(row, user)
        row.group_name = row.group_name or request.default_group_name
        if row.group_name and normalize_name(row.group_name) not in groups_by_name:
            new_group_names.setdefault(normalize_name(row.group_name), row.group_name)
    return RosterPreview(**dict(roster), new_group_names=list(new_group_names.values()))


async def import_roster(
    session: AsyncSession, admin: User, request: RosterRequest
) -> SignInCardBatch:
    """Import every row or none, and return the cards of the new accounts."""
    org_id = admin.org_id
    preview = await preview_roster(session, org_id, request)
    for row in preview.rows:
        if row.errors:
            detail = f"Row {row.row_number} has errors: {', '.join(row.errors)}"
            raise ApiError(ErrorCode.VALIDATION_FAILED, detail)

    new_groups = [Group(org_id=org_id, name=name) for name in preview.new_group_names]
    session.add_all(new_groups)
    await session.flush()
    groups_by_name = await load_groups_by_name(session, org_id)

    new_users = []
    memberships = [(group.id, admin) for group in new_groups if request.should_instruct_new_groups]
    for row, user in await match_existing_users(session, org_id, preview.rows):
        group_ids = [groups_by_name[normalize_name(row.group_name)].id] if row.group_name else []
        if user is None:
            new_user = NewUser(
                login_id=row.login_id,
                display_name=row.display_name,
                role=row.role or Role.LEARNER,
                group_ids=group_ids,
            )
            new_users.append(new_user)
        else:
            memberships += [(group_id, user) for group_id in group_ids]
    await add_memberships(session, org_id, memberships)
    return await create_users(session, org_id, new_users)
