"""The groups and accounts of the demo club."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.accounts import add_member, create_user
from kotsu.auth.passwords import hash_password
from kotsu.groups.service import create_group
from kotsu.terms.service import create_consent, list_current_documents
from kotsu.users.models import Role, User

ACCOUNTS_FILE = json.loads((Path(__file__).parents[2] / "accounts.json").read_text())
CLUB_CODE: str = ACCOUNTS_FILE["clubCode"]
ACCOUNTS_BY_KEY = {account["key"]: account for account in ACCOUNTS_FILE["accounts"]}

MAIN_GROUP = "Class 5A"
OTHER_GROUP = "Class 5B"

# fmt: off
CLASSMATE_NAMES = [
    "Sota Ito", "Yui Kato", "Haruto Abe", "Mio Ono", "Riku Endo", "Saki Fujii", "Yuto Goto",
    "Rin Hara", "Daiki Imai", "Emma Clarke", "Kenta Kubo", "Nana Maeda", "Leo Santos",
    "Akari Miura", "Itsuki Noda", "Koharu Ogawa", "Minato Ota", "Hina Saito", "Takumi Sano",
    "Priya Nair", "Yuna Shimizu", "Asahi Takeda", "Ema Ueda", "Hinata Wada", "Min-jun Park",
    "Sara Yano", "Kaito Arai", "Tsumugi Chiba", "Yamato Doi", "Ichika Hirano", "Linh Tran",
]
# fmt: on


@dataclass(frozen=True)
class Member:
    """`key` names an account of accounts.json, or is the login ID of a classmate."""

    key: str
    display_name: str
    role: Role = Role.LEARNER
    group_names: tuple[str, ...] = (MAIN_GROUP,)


ACCOUNT_MEMBERS = [
    Member("learner", "Hana Suzuki"),
    Member("peer", "Ren Tanaka"),
    Member("otherGroupLearner", "Mei Kobayashi", group_names=(OTHER_GROUP,)),
    Member("learnerWithoutRecords", "Kai Nakamura"),
    Member("newLearner", "Aoi Yamamoto"),
    Member("instructor", "Coach Mori", Role.INSTRUCTOR, (MAIN_GROUP, OTHER_GROUP)),
    Member("admin", "Ms Sato", Role.ADMIN, (OTHER_GROUP,)),
]
CLASSMATES = [Member(f"5a{index:02}", name) for index, name in enumerate(CLASSMATE_NAMES, start=1)]


async def consent_to_current_terms(session: AsyncSession, user_id: UUID) -> None:
    for document in await list_current_documents(session, user_id):
        await create_consent(session, user_id, document.kind, document.version)


async def create_members(
    session: AsyncSession, org_id: UUID, members: list[Member]
) -> dict[str, User]:
    """Return the users by `Member.key`. Classmates have the password of the `peer` account."""
    groups = {name: await create_group(session, org_id, name) for name in (MAIN_GROUP, OTHER_GROUP)}
    passwords = {account["password"] for account in ACCOUNTS_BY_KEY.values()}
    password_hashes = {password: await hash_password(password) for password in passwords}

    users = {}
    for member in members:
        classmate_account = {**ACCOUNTS_BY_KEY["peer"], "loginId": member.key}
        account = ACCOUNTS_BY_KEY.get(member.key, classmate_account)
        is_new = member.key == "newLearner"
        user = await create_user(
            session,
            org_id,
            login_id=account["loginId"],
            display_name=member.display_name,
            role=member.role,
            password_hash=password_hashes[account["password"]],
            must_change_password=is_new,
        )
        for group_name in member.group_names:
            await add_member(session, groups[group_name].id, user)
        if not is_new:
            await consent_to_current_terms(session, user.id)
        users[member.key] = user
    return users
