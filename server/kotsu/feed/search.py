"""Matches a search against the names of a group's learners and of the skills.

Both sets are small, so they are matched here, independently of the database's collation.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.groups.service import select_member_ids
from kotsu.identifiers import normalize_identifier
from kotsu.records.models import FeelRecord, RecordShare
from kotsu.skills.models import Skill
from kotsu.users.models import User

SKILL_NAMES_STATEMENT = select(
    Skill.id, Skill.name + " " + Skill.japanese_name + " " + Skill.japanese_reading
)


def normalize_for_search(text: str) -> str:
    return normalize_identifier(text).replace("-", "")


async def build_search_conditions(
    session: AsyncSession, group_id: UUID, search: str
) -> list[ColumnElement[bool]]:
    """Require each word of `search` in the owner's name or in a name of the skill."""
    words = normalize_for_search(search).split()
    if not words:
        return []
    members = await session.execute(
        select(User.id, User.display_name).where(User.id.in_(select_member_ids([group_id])))
    )
    member_names = {user_id: normalize_for_search(name) for user_id, name in members}
    skills = await session.execute(SKILL_NAMES_STATEMENT)
    skill_names = {skill_id: normalize_for_search(name) for skill_id, name in skills}
    return [
        or_(
            RecordShare.owner_id.in_([key for key, name in member_names.items() if word in name]),
            FeelRecord.skill_id.in_([key for key, name in skill_names.items() if word in name]),
        )
        for word in words
    ]
