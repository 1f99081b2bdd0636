"""Which learners an instructor may act on."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.groups.models import Membership
from kotsu.groups.service import select_instructed_learner_ids
from kotsu.records.models import FeelRecord
from kotsu.records.visibility import get_readable_owner_id
from kotsu.rows import IdParameter
from kotsu.users.models import User
from kotsu.users.service import lock_users


def select_learner_ids(group_id: IdParameter) -> Select[UUID]:
    return select(Membership.user_id).filter_by(group_id=group_id, is_instructor=False)


async def lock_instructed_learners(
    session: AsyncSession, instructor_id: UUID, learner_ids: Collection[UUID]
) -> None:
    """Lock `learner_ids`. Raise `not_found` unless `instructor_id` instructs all of them."""
    is_instructed = User.id.in_(select_instructed_learner_ids(instructor_id))
    if missing_ids := set(learner_ids) - await lock_users(session, learner_ids, is_instructed):
        raise ApiError(ErrorCode.NOT_FOUND, f"Learner {min(missing_ids)} not found")


async def lock_instructed_record(
    session: AsyncSession, instructor_id: UUID, record_id: UUID
) -> FeelRecord:
    """Lock the owner, who must be a learner of `instructor_id`, and load the record."""
    owner_id = await get_readable_owner_id(session, instructor_id, record_id)
    await lock_instructed_learners(session, instructor_id, [owner_id])
    record = await session.get(FeelRecord, record_id)
    if record is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Record {record_id} was deleted concurrently")
    return record
